import { obstructedBy, Refusal, type Obstacle } from '@earmark/contract';
import type { Page } from '../page/dom';
import { parsePage } from '../page/parsePage';
import { readPage, type ReadPage } from '../readPage';
import { decodePage } from './decodePage';
import { isEmptyShell } from './emptyShell';
import { findCopies } from './leads/copies';
import { findOtherPages, type NextPage } from './leads/otherPages';
import { findRefresh } from './leads/refresh';
import { findScriptRedirect } from './leads/scriptRedirect';
import type { FetchedPage } from './visit';

/** A page with this many words is no mere notice that the reader is being sent on. */
const WORDS_OF_A_DESTINATION = 200;

export interface ArticleSoFar {
  article: ReadPage;
  /** Set when this is a later page of its article. */
  first?: string;
  next?: NextPage;
}

/** A page sends the browser on, or is an empty shell with copies elsewhere, or holds the article. */
export type Survey = { forward: string } | { obstacle: Obstacle; copies: string[] } | ArticleSoFar;

function read(page: Page, url: string): ArticleSoFar {
  return { article: readPage(page, url), ...findOtherPages(page, url) };
}

export function readPosted({ url, html }: { url: string; html: string }): ArticleSoFar {
  return read(parsePage(html), url);
}

/** A page that refreshes itself is loaded once more, since it may only be waiting for its cookie to come back. */
export function surveyPage({ fetched, isReload }: { fetched: FetchedPage; isReload: boolean }): Survey {
  const { url } = fetched;
  const html = decodePage(fetched);
  if (html.startsWith('%PDF')) throw obstructedBy('pdf');
  if (html.slice(0, 256).includes('\0')) throw obstructedBy('file');

  const page = parsePage(html);
  const refresh = findRefresh(page, url, fetched.refresh);
  const findForward = (): string | undefined => refresh?.target ?? findScriptRedirect(page, url);
  try {
    const found = read(page, url);
    if (found.article.wordCount >= WORDS_OF_A_DESTINATION && refresh?.afterSec !== 0) return found;
    const forward = findForward();
    return forward && !isSamePath(forward, url) ? { forward } : found;
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    const forward = findForward();
    if (forward && !(isReload && forward === url)) return { forward };
    if (!error.obstacle || !isEmptyShell(error)) throw error;
    return { obstacle: error.obstacle, copies: findCopies(page, url) };
  }
}

function isSamePath(first: string, second: string): boolean {
  return first.split(/[?#]/)[0] === second.split(/[?#]/)[0];
}
