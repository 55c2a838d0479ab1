import { obstructedBy, Refusal, type Language } from '@earmark/contract';
import { extractArticle, type ExtractedArticle } from './article/extractArticle';
import { studyPage } from './article/studyPage';
import { explainShortfall } from './barriers/findBarrier';
import { countWords } from './countWords';
import { detectLanguage } from './detectLanguage';
import { MAX_WORDS, MIN_WORDS } from './limits';
import type { Page } from './page/dom';

export interface ReadPage extends ExtractedArticle {
  /** Where redirects ended. */
  finalUrl: string;
  language: Language;
  wordCount: number;
}

/** Turns a page into its article's text, or throws the Refusal that says why not. */
export function readPage(page: Page, url: string): ReadPage {
  const article = extractArticle(page, url);
  const text = article.blocks.map((block) => block.text).join(' ');

  const wordCount = countWords(text, MAX_WORDS);
  if (wordCount < MIN_WORDS) throw obstructedBy(explainShortfall(page, studyPage(page, url).survey));
  if (wordCount > MAX_WORDS) throw new Refusal('ARTICLE_TOO_LONG');

  return { ...article, finalUrl: url, language: detectLanguage(text), wordCount };
}
