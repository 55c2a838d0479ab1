import { parsePage } from '../page/dom';
import { readMetadata } from '../page/metadata';
import { outlinePage } from '../page/outline';
import type { ReadPage } from '../pageReading';
import { findBody } from './body';
import { findTitle } from './title';

type Article = Pick<ReadPage, 'title' | 'siteName' | 'canonicalLink' | 'blocks'>;

export function extractArticle(html: string, url: string): Article {
  const page = parsePage(html);
  const metadata = readMetadata(page, url);
  const outline = outlinePage(page, metadata.canonicalLink ?? url);
  const { title, headline } = findTitle(outline.passages, metadata, url);
  const blocks = findBody(outline, headline).map(({ kind, text, bold }) => ({ kind, text, bold }));
  return { title, siteName: metadata.siteName, canonicalLink: metadata.canonicalLink, blocks };
}
