import { obstructedBy, Refusal } from '@earmark/contract';
import type { Dispatcher } from 'undici';
import { challengeWording } from '../phrases/barrierPhrases';

export type Reply = Dispatcher.ResponseData;

/** A failure that another attempt may not meet. */
export class Setback extends Error {
  readonly waitMs: number;

  constructor(message: string, waitMs = 0) {
    super(message);
    this.waitMs = waitMs;
  }
}

const brokenConnection =
  /^(ECONNRESET|EPIPE|EAI_AGAIN|UND_ERR_(SOCKET|INFO|RES_CONTENT_LENGTH_MISMATCH)|ERR_HTTP2_.+)$/;
const signInWording = /subscri|sign[ -]in|log[ -]?in|members|abonn/;

/** How long to wait, at the least, before asking again. Infinity when that cannot help. */
export function waitAfter(error: unknown): number {
  if (error instanceof Setback) return error.waitMs;
  return brokenConnection.test((error as NodeJS.ErrnoException).code ?? '') ? 0 : Infinity;
}

export function headerOf({ headers }: Reply, name: string): string | undefined {
  return [headers[name]].flat().at(-1);
}

/** Headers arrive as Latin-1, but sites write non-Latin addresses into them as raw bytes. */
export function addressIn(reply: Reply, name: string): string | undefined {
  return headerOf(reply, name)?.replace(/[\x80-\xff]/g, (byte) => `%${byte.charCodeAt(0).toString(16).toUpperCase()}`);
}

export function charsetOf(reply: Reply): string | undefined {
  return /charset\s*=\s*["']?([\w:.-]+)/i.exec(headerOf(reply, 'content-type') ?? '')?.[1];
}

export function checkIsHtml(type: string | undefined, path: string): void {
  if (!type || /^(text\/html|application\/xhtml\+xml)\b/i.test(type)) return;
  throw obstructedBy(/pdf/i.test(type) || /\.pdf$/i.test(path) ? 'pdf' : 'file');
}

/** The header holds seconds or a date. */
function retryAfterMs(reply: Reply): number {
  const value = headerOf(reply, 'retry-after') ?? '0';
  return (Number.isNaN(Number(value)) ? Date.parse(value) - Date.now() : Number(value) * 1000) || 0;
}

export async function whyRefused(reply: Reply, readBody: () => Promise<Buffer>): Promise<Refusal | Setback> {
  const { statusCode: status } = reply;
  if (status === 404 || status === 410) return new Refusal('PAGE_NOT_FOUND');
  if (status === 408) return new Refusal('PAGE_TOO_SLOW');
  if (status === 402) return obstructedBy('paywall');

  // Bot checks answer with the same statuses as members' pages and busy sites.
  const opening = (await readBody()).toString('utf8', 0, 65536).toLowerCase();
  const isBusy = status === 429 || status >= 500;
  const promisesReturn = isBusy && headerOf(reply, 'retry-after') !== undefined;
  if (!promisesReturn && opening.match(challengeWording)) return obstructedBy('bot-check');
  if (isBusy) return new Setback(`Status ${status}`, retryAfterMs(reply));
  if (status === 401) return obstructedBy('paywall');
  if (status === 403) return obstructedBy(signInWording.test(opening) ? 'paywall' : 'bot-check');
  return new Refusal('UNREADABLE_PAGE');
}
