import { attribute, parsePage, textOf, type Element, type Page } from './dom';
import { tidy } from './text';

/** What a page says about itself, in its head and its schema.org data. */
export interface Metadata {
  /** The most trustworthy first. Any of them may carry the site's name. */
  titles: string[];
  siteName: string | null;
  canonicalLink: string | null;
  /** The texts of links to the home page, one of which is usually the site's name. */
  homeLinks: string[];
  markedAsArticle: boolean;
  markedNoIndex: boolean;
  markedNotFree: boolean;
  /** Whether the element named as the part for subscribers is there, but all but empty. */
  lacksPaidPart: boolean;
  declaredWords: number | undefined;
  articleBody: string;
}

type Thing = Record<string, unknown>;

function thingsIn(value: unknown, depth = 0): Thing[] {
  if (typeof value !== 'object' || value === null || depth > 6) return [];
  if (Array.isArray(value)) return value.flatMap((item) => thingsIn(item, depth + 1));
  const thing = value as Thing;
  return [thing, ...thingsIn([thing['@graph'], thing.mainEntity, thing.hasPart], depth + 1)];
}

function readLinkedData(script: Element): Thing[] {
  try {
    // Many sites leave raw line breaks inside strings, which JSON forbids.
    return thingsIn(
      JSON.parse(
        textOf(script).replace(/"[^"\\]*(?:\\.[^"\\]*)*"?/g, (text) =>
          text.replace(/\n/g, '\\n').replace(/\p{Cc}/gu, ' '),
        ),
      ),
    );
  } catch {
    return [];
  }
}

function plain(value: unknown): string | undefined {
  if (typeof value !== 'string') return undefined;
  // Publishing systems often escape these fields once too often.
  const text = /&#?\w+;/.test(value) ? textOf(parsePage(value.replaceAll('<', '&lt;')).root) : value;
  return tidy(text).trim() || undefined;
}

function webAddress(href: string | undefined, base: string): string | null {
  const url = href?.trim() && URL.canParse(href, base) ? new URL(href, base) : undefined;
  return url && /^https?:$/.test(url.protocol) ? url.href : null;
}

export function readMetadata({ elements }: Page, url: string): Metadata {
  const all = (tag: string): Element[] => elements.filter(({ tagName }) => tagName === tag);
  const metaTags = new Map(
    all('meta')
      .reverse()
      .map((meta) => [
        (attribute(meta, 'property') ?? attribute(meta, 'name') ?? attribute(meta, 'itemprop'))?.toLowerCase(),
        attribute(meta, 'content'),
      ]),
  );
  const meta = (name: string): string | undefined => plain(metaTags.get(name));
  const things = all('script')
    .filter((script) => attribute(script, 'type')?.toLowerCase().includes('ld+json'))
    .flatMap(readLinkedData);
  const articles = things.filter((thing) => /Article|Posting|Report|Review/.test(JSON.stringify(thing['@type'] ?? '')));
  const article = articles.find(({ articleBody }) => articleBody) ?? articles[0] ?? {};
  const titleTag = all('title').find(({ namespaceURI }) => namespaceURI.endsWith('xhtml'));
  const canonical = all('link').find((link) => attribute(link, 'rel')?.toLowerCase() === 'canonical');
  const freeMarks = [meta('isaccessibleforfree'), ...things.map((thing) => thing.isAccessibleForFree)];
  const paidSelector = things.find(({ cssSelector }) => cssSelector)?.cssSelector;
  const paidPart = paidSelector
    ? elements.filter((element) =>
        attribute(element, 'class')
          ?.split(' ')
          .some((name) => `.${name}` === paidSelector),
      )
    : [];
  const body = [article.articleBody ?? article.text].flat().filter((part) => typeof part === 'string');

  return {
    titles: [
      meta('og:title'),
      plain(article.headline),
      meta('twitter:title'),
      plain(titleTag && textOf(titleTag)),
    ].filter((title) => title !== undefined),
    siteName: meta('og:site_name') ?? plain(thingsIn(article.publisher)[0]?.name) ?? meta('application-name') ?? null,
    canonicalLink: webAddress(canonical && attribute(canonical, 'href'), url) ?? webAddress(meta('og:url'), url),
    homeLinks: all('a')
      .filter((link) => /^(?:\/|https?:\/\/[^/]+\/?)$/.test(attribute(link, 'href') ?? ''))
      .slice(0, 3)
      .map(textOf),
    markedAsArticle: articles.length > 0 || meta('og:type') === 'article',
    markedNoIndex: /noindex/i.test(meta('robots') ?? ''),
    markedNotFree: /false/i.test(JSON.stringify(freeMarks)) || meta('article:content_tier') === 'locked',
    lacksPaidPart: paidPart.length > 0 && tidy(paidPart.slice(0, 20).map(textOf).join('')).length < 100,
    declaredWords: Number(JSON.stringify(article.wordCount ?? 0).replace(/[",]/g, '')) || undefined,
    articleBody: body.join('\n'),
  };
}
