import { MAX_PAGE_BYTES, Refusal, type ErrorCode } from '@earmark/contract';
import { fetch, getSetCookies, type Dispatcher, type Response } from 'undici';
import { FETCH_DEADLINE_MS, MAX_REDIRECTS } from '../limits';
import { challengeWording } from '../phrases/barrierPhrases';

export interface FetchedPage {
  url: string;
  bytes: Uint8Array;
  /** The encoding named in the Content-Type header. */
  charset?: string;
}

interface FetchOptions {
  dispatcher: Dispatcher;
  signal?: AbortSignal;
  deadlineMs?: number;
}

const requestHeaders = {
  accept: 'text/html,application/xhtml+xml;q=0.9,*/*;q=0.1',
  'user-agent': 'Mozilla/5.0 (compatible; Earmark/1.0)',
};
const redirectStatuses = new Set([301, 302, 303, 307, 308]);

async function followRedirects(start: string, dispatcher: Dispatcher, signal: AbortSignal): Promise<Response> {
  // Some sites redirect until the cookie they have just set comes back. None outlives this fetch.
  const cookiesByOrigin = new Map<string, Map<string, string>>();
  let url = new URL(start);
  for (let redirects = 0; redirects <= MAX_REDIRECTS; redirects += 1) {
    if (!/^https?:$/.test(url.protocol)) throw new Refusal('UNREADABLE_PAGE');
    const cookies = cookiesByOrigin.get(url.origin) ?? new Map<string, string>();
    const response = await fetch(url.origin + url.pathname + url.search, {
      dispatcher,
      signal,
      redirect: 'manual',
      headers: cookies.size > 0 ? { ...requestHeaders, cookie: [...cookies.values()].join('; ') } : requestHeaders,
    });
    const location = response.headers.get('location');
    if (!redirectStatuses.has(response.status) || location === null) return response;
    await response.body?.cancel();
    for (const { name, value } of getSetCookies(response.headers)) cookies.set(name, `${name}=${value}`);
    cookiesByOrigin.set(url.origin, cookies);
    // Headers arrive as Latin-1, but sites write non-Latin addresses into them as UTF-8.
    url = new URL(Buffer.from(location, 'latin1').toString(), url);
  }
  throw new Refusal('TOO_MANY_REDIRECTS');
}

async function readBody({ headers, body }: Response): Promise<Buffer> {
  if (Number(headers.get('content-length')) > MAX_PAGE_BYTES) throw new Refusal('PAGE_TOO_LARGE');
  const chunks: Uint8Array[] = [];
  let size = 0;
  for await (const chunk of (body ?? []) as AsyncIterable<Uint8Array>) {
    size += chunk.length;
    if (size > MAX_PAGE_BYTES) throw new Refusal('PAGE_TOO_LARGE');
    chunks.push(chunk);
  }
  return Buffer.concat(chunks);
}

async function causeOf(response: Response): Promise<ErrorCode> {
  const { status } = response;
  if (status === 404 || status === 410) return 'PAGE_NOT_FOUND';
  if (status === 408 || status === 504) return 'PAGE_TOO_SLOW';
  if (status !== 429 && status !== 503) return status >= 500 ? 'PAGE_UNREACHABLE' : 'UNREADABLE_PAGE';
  // Busy sites and bot checks answer with the same statuses.
  const opening = (await readBody(response)).toString('utf8', 0, 65536).toLowerCase();
  return opening.match(challengeWording) ? 'UNREADABLE_PAGE' : 'PAGE_UNREACHABLE';
}

async function receive(response: Response): Promise<FetchedPage> {
  if (!response.ok) throw new Refusal(await causeOf(response));
  const type = response.headers.get('content-type') || 'text/html';
  if (!/^(text\/html|application\/xhtml\+xml)\b/i.test(type) || !response.body) throw new Refusal('UNREADABLE_PAGE');
  const charset = /charset\s*=\s*["']?([\w:.-]+)/i.exec(type)?.[1];
  return { url: response.url, bytes: await readBody(response), charset };
}

export async function fetchPage(
  url: string,
  { dispatcher, signal, deadlineMs = FETCH_DEADLINE_MS }: FetchOptions,
): Promise<FetchedPage> {
  const ending = new AbortController();
  const deadline = setTimeout(() => ending.abort(new Refusal('PAGE_TOO_SLOW')), deadlineMs);
  const stop = signal ? AbortSignal.any([signal, ending.signal]) : ending.signal;
  try {
    return await receive(await followRedirects(url, dispatcher, stop));
  } catch (error) {
    stop.throwIfAborted();
    if (error instanceof Refusal) throw error;
    if (error instanceof Error && error.cause instanceof Refusal) throw error.cause;
    throw new Refusal('PAGE_UNREACHABLE', { cause: error });
  } finally {
    clearTimeout(deadline);
    // Frees the connection of a reply whose body was refused unread.
    ending.abort();
  }
}
