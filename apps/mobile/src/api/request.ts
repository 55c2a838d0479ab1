import { readAnswer, readRefusal, Refusal, type ErrorCode } from '@earmark/contract';
import type { z } from 'zod';
import { after } from '../services/clock';
import { apiAddress } from './address';
import { Unreachable } from './failures';

export const ANSWER_WITHIN_MS = 8000;
// A long article's text on a slow line.
const BODY_WITHIN_MS = 60_000;

type Method = 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';

interface RequestOptions {
  body?: object;
  query?: Record<string, string | number | undefined>;
  signal?: AbortSignal;
  timeoutMs?: number;
  /** Calls as a session that the app has left. */
  formerToken?: string;
}

interface Answer {
  status: number;
  ok: boolean;
  content: unknown;
}

interface ApiOwner {
  token(): string | null;
  onTokenRefused(code: ErrorCode): void;
  /** After each call: whether it went without an answer from the server. */
  onOffline(offline: boolean): void;
}

let owner: ApiOwner;

/** Comes before the first call. */
export function connectApi(to: ApiOwner): void {
  owner = to;
}

function withQuery(path: string, query: RequestOptions['query'] = {}): string {
  const given = Object.entries(query).flatMap(([name, value]) => (value === undefined ? [] : [[name, `${value}`]]));
  return given.length > 0 ? `${path}?${new URLSearchParams(given).toString()}` : path;
}

async function exchange(method: Method, path: string, token: string | null, options: RequestOptions): Promise<Answer> {
  const { body, query, signal, timeoutMs = ANSWER_WITHIN_MS } = options;
  const deadline = new AbortController();
  let stopTimer = after(timeoutMs, () => deadline.abort());
  try {
    const response = await fetch(apiAddress(withQuery(path, query)), {
      method,
      headers: {
        ...(token && { Authorization: `Bearer ${token}` }),
        ...(body && { 'Content-Type': 'application/json' }),
      },
      body: body && JSON.stringify(body),
      // A deletion may be sent just as a browser closes the page.
      keepalive: method === 'DELETE',
      signal: signal ? AbortSignal.any([signal, deadline.signal]) : deadline.signal,
    });
    stopTimer();
    stopTimer = after(BODY_WITHIN_MS, () => deadline.abort());
    const text = await response.text();
    return { status: response.status, ok: response.ok, content: text ? JSON.parse(text) : undefined };
  } catch (error) {
    if (signal?.aborted) throw error;
    owner.onOffline(true);
    throw new Unreachable(error);
  } finally {
    stopTimer();
  }
}

/** Rejects with a Refusal when the server says no, and with Unreachable when it says nothing. */
export async function send(method: Method, path: string, options: RequestOptions = {}): Promise<Answer> {
  const token = options.formerToken ?? owner.token();
  const answer = await exchange(method, path, token, options);
  const refusal = answer.ok ? undefined : readRefusal(answer.content);
  const fromServer = answer.ok || refusal !== undefined;
  owner.onOffline(!fromServer);
  if (!fromServer) throw new Unreachable();
  if (refusal && answer.status === 401 && token && token === owner.token()) owner.onTokenRefused(refusal.code);
  // An answer meant for an earlier session must not reach whoever is signed in now.
  if (token !== owner.token() && !options.formerToken) throw new Refusal('UNAUTHORIZED');
  if (refusal) throw new Refusal(refusal.code, { message: refusal.message });
  return answer;
}

export async function request<Result>(
  method: Method,
  path: string,
  schema: z.ZodType<Result>,
  options?: RequestOptions,
): Promise<Result> {
  return readAnswer(schema, (await send(method, path, options)).content);
}
