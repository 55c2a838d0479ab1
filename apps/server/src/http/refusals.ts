import { errorMessages, Refusal, type ErrorCode } from '@earmark/contract';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';

const statuses: Partial<Record<ErrorCode, number>> = {
  UNAUTHORIZED: 401,
  SIGN_IN_FAILED: 401,
  WRONG_CODE: 401,
  PLAYLIST_FULL: 403,
  QUOTA_EXCEEDED: 403,
  VOICE_LOCKED: 403,
  INVALID_SIGNATURE: 403,
  NOT_FOUND: 404,
  VOICE_UNAVAILABLE: 404,
  AUDIO_NOT_READY: 409,
  ALREADY_SUBSCRIBED: 409,
  NOT_SUBSCRIBED: 409,
  PAGE_TOO_LARGE: 413,
  RATE_LIMITED: 429,
  SERVER_ERROR: 500,
  BILLING_UNAVAILABLE: 503,
  MAIL_UNAVAILABLE: 503,
};

function toRefusal(error: FastifyError | Refusal, request: FastifyRequest): Refusal {
  if (error instanceof Refusal) return error;
  if (error.validationContext === 'params') return new Refusal('NOT_FOUND');
  if (error.statusCode === 413 && request.routeOptions.url === '/articles') return new Refusal('PAGE_TOO_LARGE');
  if (error.statusCode !== undefined && error.statusCode < 500) {
    return new Refusal('INVALID_REQUEST', { message: `${errorMessages.INVALID_REQUEST}: ${error.message}` });
  }
  return new Refusal('SERVER_ERROR', { cause: error });
}

/** Gives every failure the shape `{ code, message }`. */
export function answerWithRefusal(error: FastifyError | Refusal, request: FastifyRequest, reply: FastifyReply): void {
  const { code, message, cause } = toRefusal(error, request);
  if (cause) request.log[code === 'SERVER_ERROR' ? 'error' : 'warn']({ err: cause, code }, 'request failed');
  reply.code(statuses[code] ?? 400).send({ code, message });
}
