import { MAX_PAGE_BYTES, obstructedBy, Refusal, type Language } from '@earmark/contract';
import { decodeBuffer } from 'encoding-sniffer';
import { extractArticle, type ExtractedArticle } from './article/extractArticle';
import { countWords } from './countWords';
import { detectLanguage } from './detectLanguage';
import type { FetchedPage } from './fetching/visit';
import { MAX_WORDS, MIN_WORDS } from './limits';

export type RawPage = FetchedPage | { url: string; html: string };

export interface ReadPage extends ExtractedArticle {
  /** Where redirects ended. */
  finalUrl: string;
  language: Language;
  wordCount: number;
}

export function decodePage({ bytes, charset }: Omit<FetchedPage, 'url'>): string {
  return decodeBuffer(Buffer.from(bytes), {
    transportLayerEncodingLabel: charset,
    maxBytes: 65536,
    defaultEncoding: 'utf-8',
  });
}

/** Turns a page into its article's text, or throws the Refusal that says why not. */
export function readPage(page: RawPage): ReadPage {
  if ('html' in page && Buffer.byteLength(page.html) > MAX_PAGE_BYTES) throw new Refusal('PAGE_TOO_LARGE');
  const html = 'html' in page ? page.html : decodePage(page);
  const isMislabelledFile = html.startsWith('%PDF') || html.slice(0, 256).includes('\0');
  if (isMislabelledFile) throw new Refusal('UNREADABLE_PAGE');

  const article = extractArticle(html, page.url);
  const text = article.blocks.map((block) => block.text).join(' ');

  const wordCount = countWords(text, MAX_WORDS);
  if (wordCount < MIN_WORDS) throw obstructedBy('too-short');
  if (wordCount > MAX_WORDS) throw new Refusal('ARTICLE_TOO_LONG');

  const language = detectLanguage(text);
  if (!language) throw new Refusal('UNSUPPORTED_LANGUAGE');

  return { ...article, finalUrl: page.url, language, wordCount };
}
