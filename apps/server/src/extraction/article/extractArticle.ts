import { Refusal, type TextBlock } from '@earmark/contract';
import { parsePage } from '../page/dom';
import { readMetadata } from '../page/metadata';
import { outlinePage } from '../page/outline';
import type { Passage } from '../page/passage';
import { sizeOf } from '../page/text';
import { findBody } from './body';
import { isBotCheck } from './botCheck';
import { readEmbeddedBody } from './embeddedBody';
import { isTeaser } from './paywall';
import { isStandfirst, totalSize } from './prose';
import { withoutCopies, withoutPullQuotes, withoutTitle } from './repeats';
import { findTitle } from './title';

export interface ExtractedArticle {
  title: string;
  siteName: string | null;
  /** The page's own canonical link, which is a claim and not to be trusted alone. */
  canonicalLink: string | null;
  /** The body without the title. */
  blocks: TextBlock[];
}

function toBlock(passage: Passage): TextBlock {
  const { kind, text, bold } = passage;
  return { kind: isStandfirst(passage) ? 'paragraph' : kind, text, bold };
}

/** Finds the article in a page. Throws a Refusal for a paywall, a bot check or a page past the limits. */
export function extractArticle(html: string, url: string): ExtractedArticle {
  const page = parsePage(html);
  const metadata = readMetadata(page, url);
  const { siteName, canonicalLink, articleBody } = metadata;
  const outline = outlinePage(page, canonicalLink ?? url);
  const { title, headlines } = findTitle(outline.passages, metadata, url);
  const shown = findBody(outline, headlines);
  // The embedded copy has lost its structure, so it serves only where scripts were to draw the article.
  const body = sizeOf(articleBody) > totalSize(shown) * 2.5 ? readEmbeddedBody(articleBody, url) : shown;

  if (isBotCheck(page, outline, metadata) || isTeaser({ body, shown }, outline, metadata)) {
    throw new Refusal('UNREADABLE_PAGE');
  }
  const blocks = withoutCopies(withoutPullQuotes(withoutTitle(body, title))).map(toBlock);
  return { title, siteName, canonicalLink, blocks };
}
