import { setTimeout as sleep } from 'node:timers/promises';
import { MAX_PAGE_BYTES, Refusal } from '@earmark/contract';
import { CookieJar } from 'tough-cookie';
import type { Dispatcher } from 'undici';
import { MAX_REDIRECTS, VISIT_DEADLINE_MS } from './limits';
import { readBody } from './readBody';
import { addressIn, charsetOf, checkIsHtml, headerOf, waitAfter, whyRefused, type Reply } from './replies';
import { resolveAddress } from './resolveAddress';

export interface FetchedPage {
  url: string;
  bytes: Uint8Array;
  /** The encoding named in the Content-Type header. */
  charset?: string;
  /** The Refresh header. */
  refresh?: string;
}

export interface VisitOptions {
  signal?: AbortSignal;
  deadlineMs?: number;
}

const requestHeaders = {
  accept: 'text/html,application/xhtml+xml;q=0.9,*/*;q=0.1',
  'accept-encoding': 'gzip, br',
  'accept-language': '*',
  'user-agent': 'Mozilla/5.0 (compatible; Earmark/1.0)',
};
const redirectStatuses = new Set([301, 302, 303, 307, 308]);
const RETRY_PAUSES_MS = [100, 500, 1500];
const MAX_COOKIES_PER_REPLY = 50;

/** Makes all the requests for one link, with one cookie jar and one budget of time, bytes and redirects. */
export class Visit {
  /** Every address asked for so far, in order. */
  readonly route: string[] = [];

  private readonly dispatcher: Dispatcher;
  private readonly cookies = new CookieJar(undefined, { looseMode: true });
  private readonly ending = new AbortController();
  private readonly signal: AbortSignal;
  private readonly timer: NodeJS.Timeout;
  private readonly endsAt: number;
  private bytesLeft = MAX_PAGE_BYTES;
  private redirectsLeft = MAX_REDIRECTS;

  constructor(dispatcher: Dispatcher, { signal, deadlineMs = VISIT_DEADLINE_MS }: VisitOptions) {
    this.dispatcher = dispatcher;
    this.signal = signal ? AbortSignal.any([signal, this.ending.signal]) : this.ending.signal;
    this.timer = setTimeout(() => this.ending.abort(new Refusal('PAGE_TOO_SLOW')), deadlineMs);
    this.endsAt = performance.now() + deadlineMs;
  }

  /** The page at the end of an address's redirects. Rejects with a Refusal that names the cause. */
  async open(address: string): Promise<FetchedPage> {
    this.route.push(address);
    const answer = await this.persist(() => this.ask(address));
    if ('bytes' in answer) return answer;
    const target = resolveAddress(answer.location, address);
    if (!target) throw new Refusal('UNREADABLE_PAGE');
    return this.redirect(target);
  }

  async redirect(address: string): Promise<FetchedPage> {
    this.redirectsLeft -= 1;
    if (this.redirectsLeft < 0) throw new Refusal('TOO_MANY_REDIRECTS');
    return this.open(address);
  }

  end(): void {
    clearTimeout(this.timer);
  }

  private async persist<Result>(attempt: () => Promise<Result>, pauses = RETRY_PAUSES_MS): Promise<Result> {
    try {
      return await attempt();
    } catch (error) {
      this.signal.throwIfAborted();
      if (error instanceof Refusal) throw error;
      const [pauseMs = Infinity, ...later] = pauses;
      const waitMs = Math.max(pauseMs, waitAfter(error));
      if (performance.now() + waitMs >= this.endsAt) throw new Refusal('PAGE_UNREACHABLE', { cause: error });
      await sleep(waitMs, undefined, { signal: this.signal }).catch(() => this.signal.throwIfAborted());
      return this.persist(attempt, later);
    }
  }

  private async ask(address: string): Promise<FetchedPage | { location: string }> {
    const { origin, pathname, search } = new URL(address);
    const cookie = this.cookies.getCookieStringSync(address) || undefined;
    const reply = await this.dispatcher.request({
      method: 'GET',
      origin,
      path: pathname + search,
      headers: { ...requestHeaders, cookie },
      signal: this.signal,
    });
    try {
      for (const line of [reply.headers['set-cookie'] ?? []].flat().slice(0, MAX_COOKIES_PER_REPLY)) {
        this.cookies.setCookieSync(line, address, { ignoreError: true });
      }
      const location = addressIn(reply, 'location');
      if (redirectStatuses.has(reply.statusCode) && location !== undefined) return { location };
      if (reply.statusCode >= 300) throw await whyRefused(reply, () => this.read(reply));
      const refresh = addressIn(reply, 'refresh');
      if (!/url/i.test(refresh ?? '')) checkIsHtml(headerOf(reply, 'content-type'), pathname);
      const bytes = await this.read(reply);
      return { url: address, bytes, charset: charsetOf(reply), refresh };
    } finally {
      // Frees the connection of a body that was left unread.
      reply.body.on('error', () => undefined).destroy();
    }
  }

  private async read(reply: Reply): Promise<Buffer> {
    const bytes = await readBody(reply, this.bytesLeft);
    this.bytesLeft -= bytes.length;
    return bytes;
  }
}
