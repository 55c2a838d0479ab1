import type {
  FastifyBaseLogger,
  FastifyInstance,
  RawReplyDefaultExpression,
  RawRequestDefaultExpression,
  RawServerDefault,
} from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';
import { z } from 'zod';
import type { UserRow } from '../platform/schema';

declare module 'fastify' {
  interface FastifyInstance {
    /** For `onRequest`: a call meets only one rate limit, and that on dead tokens must come before the route's. */
    requireSession: (request: FastifyRequest, reply: FastifyReply) => Promise<void>;
  }
  interface FastifyRequest {
    /** Set on signed-in routes only. */
    user: UserRow;
  }
}

export type Api = FastifyInstance<
  RawServerDefault,
  RawRequestDefaultExpression,
  RawReplyDefaultExpression,
  FastifyBaseLogger,
  ZodTypeProvider
>;

export const noContent = z.undefined().describe('No content');
export const idParams = z.object({ id: z.uuid() });
