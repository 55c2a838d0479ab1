import { cues, cuesIn } from '../classifier/cues';
import type { Page } from '../page/dom';
import type { Metadata } from '../page/metadata';
import { outlinePage } from '../page/outline';
import { parsePage } from '../page/parsePage';
import { totalSize, type Passage } from '../page/passage';
import { asMarkup, bodyInScriptData } from '../page/scriptData';
import { sizeOf } from '../page/text';

// An embedded copy has often lost its structure, so it serves only where the page shows far less.
const MIN_GAIN = 2.5;
const MAX_STANDFIRST_SIZE = 500;
const STOCK_LINE = cues('siteLabel', 'pointerHeading', 'pointerOpening');

function isRead(passage: Passage): boolean {
  return passage.region.tag !== 'figcaption' && passage.shares.inward < 0.9 && !(cuesIn(passage) & STOCK_LINE);
}

/** The article as a page holds it for search engines or for its own scripts, where those were to draw it. */
export function findEmbeddedBody(
  page: Page,
  shown: Passage[],
  { metadata, title, url }: { metadata: Metadata; title: string; url: string },
): { body: Passage[]; passages: Passage[] } | undefined {
  const needed = totalSize(shown) * MIN_GAIN;
  const isShell = totalSize(shown) <= MAX_STANDFIRST_SIZE && !metadata.markedNotFree;
  const declared = sizeOf(metadata.articleBody) > needed ? asMarkup(metadata.articleBody) : '';
  const markup = declared || (isShell && bodyInScriptData(page, title));
  if (!markup) return undefined;
  const { passages } = outlinePage(parsePage(markup), url);
  const body = passages.filter(isRead);
  return totalSize(body) > needed ? { body, passages } : undefined;
}
