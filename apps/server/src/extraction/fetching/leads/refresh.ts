import { attribute, type Element, type Page } from '../../page/dom';
import { resolveAddress } from '../resolveAddress';
import { baseOf, elementsNamed, isInNoscript } from './markup';

/** A later refresh keeps a page up to date, and is no redirect. */
const PROMPT_SEC = 15;
const instruction = /^\s*(?<seconds>[\d.]+)[\s;,]*(?:url\s*=\s*)?(?:"(?<double>[^"]*)|'(?<single>[^']*)|(?<bare>.*))/is;

export interface Refresh {
  target: string;
  afterSec: number;
}

function firstOf(contents: (string | undefined)[], page: Page, url: string): Refresh | undefined {
  const parts = contents.map((content) => instruction.exec(content ?? '')?.groups).find(Boolean);
  if (!parts || Number(parts.seconds) > PROMPT_SEC) return undefined;
  const link = parts.double ?? parts.single ?? parts.bare;
  const target = link ? resolveAddress(link, baseOf(page, url)) : url;
  return target ? { target, afterSec: Number(parts.seconds) } : undefined;
}

function refreshesWhere(page: Page, applies: (meta: Element) => boolean): (string | undefined)[] {
  return elementsNamed(page, 'meta')
    .filter((meta) => attribute(meta, 'http-equiv')?.toLowerCase() === 'refresh' && applies(meta))
    .map((meta) => attribute(meta, 'content'));
}

/** Where a Refresh header or a meta refresh promptly sends the browser. */
export function findRefresh(page: Page, url: string, header: string | undefined): Refresh | undefined {
  return firstOf([header, ...refreshesWhere(page, (meta) => !isInNoscript(meta))], page, url);
}

export function findRefreshWithoutScripts(page: Page, url: string): string | undefined {
  return firstOf(refreshesWhere(page, isInNoscript), page, url)?.target;
}
