import { errorMessages, httpStatusOf, Refusal } from '@earmark/contract';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';

const POSTGRES_DISK_FULL = '53100';

function toRefusal(error: FastifyError | Refusal, request: FastifyRequest): Refusal {
  if (error instanceof Refusal) return error;
  if (error.validationContext === 'params') return new Refusal('NOT_FOUND');
  if (error.statusCode === 413 && request.routeOptions.url === '/articles') return new Refusal('PAGE_TOO_LARGE');
  if (error.statusCode !== undefined && error.statusCode < 500) {
    return new Refusal('INVALID_REQUEST', { message: `${errorMessages.INVALID_REQUEST}: ${error.message}` });
  }
  const { code } = Object(error.cause) as { code?: string };
  return new Refusal(code === POSTGRES_DISK_FULL ? 'SERVER_FULL' : 'SERVER_ERROR', { cause: error });
}

/** Gives every failure the shape `{ code, message }`. */
export function answerWithRefusal(error: FastifyError | Refusal, request: FastifyRequest, reply: FastifyReply): void {
  const { code, message, cause } = toRefusal(error, request);
  if (cause) request.log[code === 'SERVER_ERROR' ? 'error' : 'warn']({ err: cause, code }, 'request failed');
  reply.code(httpStatusOf(code)).send({ code, message });
}
