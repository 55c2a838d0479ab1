import { errorMessages, readRefusal, Refusal } from '@earmark/contract';
import { serverAddress, session, type FormerSession } from './stored';

// Browsers stop an extension's background worker when a request takes thirty seconds.
const ANSWER_WITHIN_MS = 25_000;

/** Nothing answered, or something that is not Earmark did. */
export class Unreachable extends Error {
  override readonly name = 'Unreachable';

  constructor(cause?: unknown) {
    super("Couldn't reach Earmark", { cause });
  }
}

interface Answer {
  status: number;
  content: unknown;
}

async function fetchJson(address: string, request: RequestInit): Promise<Answer> {
  try {
    const response = await fetch(address, { ...request, signal: AbortSignal.timeout(ANSWER_WITHIN_MS) });
    const text = await response.text();
    return { status: response.status, content: text ? JSON.parse(text) : undefined };
  } catch (error) {
    throw new Unreachable(error);
  }
}

/** Rejects with a Refusal or with Unreachable. A session that the server no longer accepts is forgotten. */
export async function callServer(
  method: 'GET' | 'POST' | 'DELETE',
  path: string,
  { body, former }: { body?: object; former?: FormerSession } = {},
): Promise<Answer> {
  const server = former?.server ?? (await serverAddress.getValue());
  const bearer = former?.token ?? (await session.getValue())?.token;
  const headers = new Headers();
  if (bearer) headers.set('Authorization', `Bearer ${bearer}`);
  if (body) headers.set('Content-Type', 'application/json');

  const answer = await fetchJson(server + path, { method, headers, body: JSON.stringify(body) });
  if (answer.status < 400) return answer;

  const refusal = readRefusal(answer.content);
  if (!refusal) throw new Unreachable();
  if (answer.status !== 401 || !bearer) throw new Refusal(refusal.code, refusal);
  if (!former) await session.removeValue();
  throw new Refusal('UNAUTHORIZED');
}

/** The sentence to show for a failure. */
export function messageFor(error: unknown): string {
  if (error instanceof Refusal || error instanceof Unreachable) return error.message;
  console.error(error);
  return errorMessages.SERVER_ERROR;
}
