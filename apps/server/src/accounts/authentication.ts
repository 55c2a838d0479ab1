import { Refusal } from '@earmark/contract';
import type { FastifyRequest } from 'fastify';
import type { Api } from '../http/api';
import type { Platform } from '../platform/platform';
import type { Settings } from '../platform/settings';
import { resumeSession } from './sessions';

export function bearerToken({ headers }: Pick<FastifyRequest, 'headers'>): string {
  const token = /^Bearer +(\S+)$/i.exec(headers.authorization ?? '')?.[1];
  if (!token) throw new Refusal('UNAUTHORIZED');
  return token;
}

/** For calls that have no account to be counted against, and are counted by network address. */
export function signedOutLimit({ REQUESTS_PER_MINUTE }: Settings): { max: number } {
  return { max: Math.ceil(REQUESTS_PER_MINUTE / 20) };
}

/** Only refused calls count against an address, so dead tokens never lock out a live session beside them. */
export function addSessionCheck(api: Api, { db, clock, settings }: Platform): void {
  const limitRefusals = api.rateLimit(signedOutLimit(settings));
  api.decorate('requireSession', async (request, reply) => {
    try {
      request.user = await resumeSession(db, bearerToken(request), clock());
    } catch (error) {
      if (error instanceof Refusal) await limitRefusals.call(api, request, reply);
      throw error;
    }
  });
}
