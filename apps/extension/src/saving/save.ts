import { type Article, articleSchema, MAX_PAGE_BYTES, readAnswer, Refusal, type SaveRequest } from '@earmark/contract';
import { browser } from 'wxt/browser';
import { callServer, messageFor, Unreachable } from '../api';
import { copyOpenPage } from './copyOpenPage';

export interface SaveTarget {
  url: string;
  /** The tab that shows the page. A link has none. */
  tabId?: number;
}

export type SaveOutcome =
  | { kind: 'saved' | 'alreadySaved'; article: Article }
  | { kind: 'playlistFull' | 'unreachable' | 'signedOut' }
  | { kind: 'unsavable' | 'failed'; reason: string };

async function readTab(tabId: number): Promise<string | undefined> {
  try {
    const [frame] = await browser.scripting.executeScript({ target: { tabId }, func: copyOpenPage });
    return frame?.result ?? undefined;
  } catch (error) {
    // Browsers keep extensions out of some public sites, which the server can still fetch.
    console.warn('The page could not be read, so only its address is sent', error);
    return undefined;
  }
}

function toOutcome(error: unknown): SaveOutcome {
  if (error instanceof Unreachable) return { kind: 'unreachable' };
  const code = error instanceof Refusal ? error.code : undefined;
  if (code === 'UNAUTHORIZED') return { kind: 'signedOut' };
  if (code === 'PLAYLIST_FULL') return { kind: 'playlistFull' };
  return {
    kind: code === 'INVALID_URL' || code?.startsWith('PAGE_') ? 'unsavable' : 'failed',
    reason: messageFor(error),
  };
}

export async function save({ url, tabId }: SaveTarget): Promise<SaveOutcome> {
  if (!/^https?:/.test(url)) return { kind: 'unsavable', reason: 'Earmark saves articles from web sites' };
  try {
    const html = tabId === undefined ? undefined : await readTab(tabId);
    if (html && new Blob([html]).size > MAX_PAGE_BYTES) throw new Refusal('PAGE_TOO_LARGE');
    const body: SaveRequest = { url, source: 'extension', html };
    const { status, content } = await callServer('POST', '/articles', { body });
    const article = readAnswer(articleSchema, content);
    // A known article is prepared anew if it had failed, or if this page has more of its text.
    return { kind: status === 200 && article.state === 'ready' ? 'alreadySaved' : 'saved', article };
  } catch (error) {
    return toOutcome(error);
  }
}
