import { Refusal } from '@earmark/contract';
import { eq } from 'drizzle-orm';
import { updateArticle } from '../articles/articleRows';
import { discardAllAudio } from '../articles/deleteArticle';
import { canonicalUrlOf } from '../articles/duplicates';
import { learnAddress } from '../articles/knownAddresses';
import type { AccountChange } from '../platform/accountChange';
import { articleTexts, type ArticleRow } from '../platform/schema';
import { defaultVoiceId } from '../voices/voiceChoice';
import { markFailed, markQueued } from './articleState';
import type { Reading } from './reading/pageReader';
import type { NarratedPage } from './reading/readingThread';
import { orderAudio } from './speaking/orderAudio';

/** A posted page replaces the saved text when it is this much longer, which stray words alone never make it. */
const FULLER = 1.15;

/** A refusal, such as for quota, fails the article without undoing the text that was kept with it. */
export async function startSpeaking(change: AccountChange, article: ArticleRow): Promise<void> {
  try {
    await orderAudio(change, article, await defaultVoiceId(change, article.language));
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    await markFailed(change, article.id, error.code);
  }
}

/** Makes a page the article's text, and has it spoken. */
export async function adoptPage(
  change: AccountChange,
  articleId: string,
  page: NarratedPage,
  route: string[],
): Promise<void> {
  const { title, author, siteName, language, wordCount, blocks, ssml } = page;
  await change.tx
    .update(articleTexts)
    .set({ blocks, ssml, postedHtml: null })
    .where(eq(articleTexts.articleId, articleId));
  await learnAddress(change, page.finalUrl, articleId);
  const fields = {
    title,
    author,
    siteName,
    language,
    wordCount,
    canonicalUrl: canonicalUrlOf(page, route),
    audioId: null,
  };
  await startSpeaking(change, await updateArticle(change, articleId, fields));
}

export async function retryIfFailed(change: AccountChange, article: ArticleRow): Promise<ArticleRow> {
  return article.state === 'failed' ? markQueued(change, article.id) : article;
}

/** Moves a known article to the top, and retries a failed one. */
export async function saveAgain(change: AccountChange, articleId: string): Promise<ArticleRow> {
  return retryIfFailed(change, await updateArticle(change, articleId, { savedAt: change.now }));
}

/** Gives a known article a new reading of its page, if it had failed to get one or holds only a teaser of what was posted. */
export async function saveAgainWith(
  change: AccountChange,
  original: ArticleRow,
  reading: Reading,
): Promise<ArticleRow> {
  const { outcome: page, route, wasPosted } = reading;
  const mayReplace = wasPosted || original.state === 'failed';
  if (page instanceof Refusal || !mayReplace || page.wordCount < original.wordCount * FULLER) {
    return saveAgain(change, original.id);
  }
  await discardAllAudio(change, original.id);
  await adoptPage(change, original.id, page, route);
  return updateArticle(change, original.id, { savedAt: change.now });
}
