import { Refusal } from '@earmark/contract';
import type { FastifyRequest } from 'fastify';
import type { Api } from '../http/api';
import type { Platform } from '../platform/platform';
import type { UserRow } from '../platform/schema';
import type { Settings } from '../platform/settings';
import { resumeSession } from './sessions';

export function bearerToken({ headers }: Pick<FastifyRequest, 'headers'>): string {
  const token = /^Bearer +(\S+)$/i.exec(headers.authorization ?? '')?.[1];
  if (!token) throw new Refusal('UNAUTHORIZED');
  return token;
}

export function authenticate({ db, clock }: Platform, request: Pick<FastifyRequest, 'headers'>): Promise<UserRow> {
  return resumeSession(db, bearerToken(request), clock());
}

/** For calls that have no account to be counted against, and are counted by network address. */
export function signedOutLimit({ REQUESTS_PER_MINUTE }: Settings): { max: number } {
  return { max: Math.ceil(REQUESTS_PER_MINUTE / 20) };
}

/** Only refused calls count against an address, so dead tokens never lock out a live session beside them. */
export function requireSession(api: Api, platform: Platform): void {
  const limitRefusals = api.rateLimit(signedOutLimit(platform.settings));
  api.addHook('onRequest', async (request, reply) => {
    try {
      request.user = await authenticate(platform, request);
    } catch (error) {
      if (error instanceof Refusal) await limitRefusals.call(api, request, reply);
      throw error;
    }
  });
}
