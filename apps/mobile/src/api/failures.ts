import { errorMessages, Refusal, type ErrorCode } from '@earmark/contract';
import { reportError } from '../services/crashReports';

export const NEEDS_CONNECTION = 'Needs connection';

/** No answer came from the server: no network, a time-out, or someone else's page in its place. */
export class Unreachable extends Error {
  override readonly name = 'Unreachable';

  constructor(cause?: unknown) {
    super(NEEDS_CONNECTION, { cause });
  }
}

export function isRefusal(error: unknown, ...codes: ErrorCode[]): boolean {
  return error instanceof Refusal && codes.includes(error.code);
}

/** The sentence a listener sees for a failure. Unexpected ones are also reported. */
export function explainFailure(error: unknown): string {
  if (error instanceof Refusal || error instanceof Unreachable) return error.message;
  reportError(error);
  return errorMessages.SERVER_ERROR;
}

/** For background work that is tried again later: only the unexpected is worth a report. */
export function reportUnexpected(error: unknown): void {
  if (!(error instanceof Refusal || error instanceof Unreachable)) reportError(error);
}
