import { DrizzleQueryError } from 'drizzle-orm';
import type { FastifyRequest } from 'fastify';
import { pino, type DestinationStream, type Logger } from 'pino';
import type { Settings } from './settings';

interface LoggedError {
  type: string;
  message: string;
  stack?: string[];
  cause?: LoggedError;
}

const withoutAddresses = (text: string): string =>
  text.slice(0, 500).replace(/\S+/g, (word) => (/:\/\/|\w@\w/.test(word) ? '[address]' : word));

function describeError(error: unknown): LoggedError {
  // A failed query's own message lists its parameters, which hold listeners' text.
  if (error instanceof DrizzleQueryError) return describeError(error.cause);
  const { name, message, stack, cause } = Object(error) as Partial<Error>;
  return {
    type: name ?? 'Error',
    message: withoutAddresses(message ?? String(error)),
    stack: stack?.match(/(?<=^ {4})at .+/gm) ?? undefined,
    cause: cause === undefined ? undefined : describeError(cause),
  };
}

/** Logs JSON lines. Requests appear by route pattern, since their addresses can carry signatures. */
export function createLog(level: Settings['LOG_LEVEL'], destination?: DestinationStream): Logger {
  const req = (request: FastifyRequest): object => ({ method: request.method, route: request.routeOptions.url });
  return pino(
    {
      level,
      serializers: { err: describeError, req },
    },
    destination,
  );
}
