import { Refusal } from '@earmark/contract';
import type { FastifyRequest } from 'fastify';
import type { Platform } from '../platform/platform';
import type { UserRow } from '../platform/schema';
import { resumeSession } from './sessions';

export function bearerToken({ headers }: Pick<FastifyRequest, 'headers'>): string {
  const token = /^Bearer +(\S+)$/i.exec(headers.authorization ?? '')?.[1];
  if (!token) throw new Refusal('UNAUTHORIZED');
  return token;
}

export function authenticate({ db, clock }: Platform, request: Pick<FastifyRequest, 'headers'>): Promise<UserRow> {
  return resumeSession(db, bearerToken(request), clock());
}
