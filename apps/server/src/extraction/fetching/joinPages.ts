import { Refusal, type TextBlock } from '@earmark/contract';
import { extractArticle } from '../article/extractArticle';
import { countWords } from '../countWords';
import { MAX_WORDS } from '../limits';
import { parsePage } from '../page/parsePage';
import type { ReadPage } from '../readPage';
import { decodePage } from './decodePage';
import { findOtherPages, type NextPage } from './leads/otherPages';
import type { ArticleSoFar } from './surveyPage';
import type { FetchedPage } from './visit';

const pageNumber = /\P{L}*(?:(?:page|seite|p[áa]gina)\s*\d+(?:\s*(?:\/|\p{L}{2,3})\s*\d+)?|\(\d+(?:\/\d+)?\))\W*$/iu;

function isSameTitle(first: string, later: string): boolean {
  return first.replace(pageNumber, '') === later.replace(pageNumber, '');
}

/** Every page opens and ends with the same standfirst, byline or note about the author. */
function withoutRepeatedEdges(blocks: TextBlock[], earlier: ReadPage): TextBlock[] {
  const heard = new Set([earlier.title, ...earlier.blocks.map(({ text }) => text)]);
  const isNew = ({ text }: TextBlock): boolean => !heard.has(text);
  return blocks.slice(Math.max(0, blocks.findIndex(isNew)), blocks.findLastIndex(isNew) + 1);
}

/** The article with a further page at its end, or as it was if that page proves to be something else. */
export function appendPage(task: { article: ReadPage; next: NextPage; fetched: FetchedPage }): ArticleSoFar {
  const { article, next, fetched } = task;
  const page = parsePage(decodePage(fetched));
  const further = extractArticle(page, fetched.url);
  const keepsTitle = isSameTitle(article.title, further.title);
  if (next.isDoubtful && !keepsTitle) return { article };
  if (further.blocks.length === 0) throw new Refusal('UNREADABLE_PAGE');

  const added = withoutRepeatedEdges(further.blocks, article);
  if (added.length === 0) return { article };
  if (!keepsTitle && !further.title.includes(article.title)) {
    added.unshift({ kind: 'heading', text: further.title, bold: [] });
  }
  const wordCount = article.wordCount + countWords(added.map(({ text }) => text).join(' '), MAX_WORDS);
  if (wordCount > MAX_WORDS) throw new Refusal('ARTICLE_TOO_LONG');

  const after = findOtherPages(page, fetched.url).next;
  return {
    article: { ...article, blocks: [...article.blocks, ...added], wordCount },
    next: after && { ...after, isDoubtful: next.isDoubtful },
  };
}
