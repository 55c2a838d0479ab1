import { MAX_ADDRESS_LENGTH } from '@earmark/contract';
import { attribute, textOf, type Element, type Page } from './dom';
import { readLinkedData, type LinkedData } from './linkedData';
import { parsePage } from './parsePage';
import { tidy } from './text';

/** What a page says about itself, in its head and its schema.org data. */
export interface Metadata {
  /** The most trustworthy first. Any of them may carry the site's name. */
  titles: string[];
  siteName: string | null;
  /** Who it says wrote the article, the most trustworthy claim first. */
  authors: string[];
  description: string;
  canonicalLink: string | null;
  /** The texts of links to the home page, one of which is usually the site's name. */
  homeLinks: string[];
  markedAsArticle: boolean;
  markedAsNews: boolean;
  markedNoIndex: boolean;
  markedNotFree: boolean;
  /** Whether the element named as the part for subscribers is there, but all but empty. */
  lacksPaidPart: boolean;
  declaredWords: number | undefined;
  articleBody: string;
}

const MAX_FIELD_LENGTH = 1000;
const MIN_PAID_PART_LENGTH = 100;

function plain(value: unknown): string | undefined {
  if (typeof value !== 'string') return undefined;
  // Publishing systems often escape these fields once too often.
  const text = /&#?\w+;/.test(value) ? textOf(parsePage(value.replaceAll('<', '&lt;')).root) : value;
  return tidy(text.slice(0, MAX_FIELD_LENGTH)).trim() || undefined;
}

function webAddress(href: string | undefined, base: string): string | null {
  const url = href?.trim() && URL.canParse(href, base) ? new URL(href, base) : undefined;
  return url && /^https?:$/.test(url.protocol) && url.href.length <= MAX_ADDRESS_LENGTH ? url.href : null;
}

function lacksPaidPart(elements: Element[], { paidSelector }: LinkedData): boolean {
  if (typeof paidSelector !== 'string') return false;
  const parts = elements.filter((element) => attribute(element, 'class')?.split(' ').includes(paidSelector.slice(1)));
  return parts.length > 0 && parts.every((part) => tidy(textOf(part)).length < MIN_PAID_PART_LENGTH);
}

function toEntry(meta: Element): [string | undefined, string | undefined] {
  const name = attribute(meta, 'property') ?? attribute(meta, 'name') ?? attribute(meta, 'itemprop');
  return [name?.toLowerCase(), attribute(meta, 'content')];
}

export function readMetadata({ elements }: Page, url: string): Metadata {
  const all = (tag: string): Element[] => elements.filter(({ tagName }) => tagName === tag);
  const metaTags = new Map(all('meta').reverse().map(toEntry));
  const meta = (name: string): string | undefined => plain(metaTags.get(name));
  const data = readLinkedData(all('script'));
  const titleTag = all('title').find(({ namespaceURI }) => namespaceURI.endsWith('xhtml'));
  const titles = [meta('og:title'), plain(data.headline), meta('twitter:title'), plain(titleTag && textOf(titleTag))];
  const canonical = all('link').find((link) => attribute(link, 'rel')?.toLowerCase() === 'canonical');
  const homeLinks = all('a').filter((link) => /^(?:\/|https?:\/\/[^/]+\/?)$/.test(attribute(link, 'href') ?? ''));

  return {
    titles: titles.filter((title) => title !== undefined),
    siteName: meta('og:site_name') ?? plain(data.publisher) ?? meta('application-name') ?? null,
    authors: [
      [...new Set(data.authors.flatMap((name) => plain(name) ?? []))].join(', '),
      ...['author', 'article:author', 'byl', 'dc.creator', 'citation_author', 'parsely-author'].map(meta),
    ].flatMap((name) => name || []),
    description: meta('og:description') ?? meta('description') ?? '',
    canonicalLink: webAddress(canonical && attribute(canonical, 'href'), url) ?? webAddress(meta('og:url'), url),
    homeLinks: homeLinks.slice(0, 3).map(textOf),
    markedAsArticle: data.describesArticle || meta('og:type') === 'article',
    markedAsNews: data.describesNews,
    markedNoIndex: /noindex/i.test(meta('robots') ?? ''),
    markedNotFree:
      data.notFree || /false/i.test(meta('isaccessibleforfree') ?? '') || meta('article:content_tier') === 'locked',
    lacksPaidPart: lacksPaidPart(elements, data),
    declaredWords: data.wordCount,
    articleBody: data.articleBody,
  };
}
