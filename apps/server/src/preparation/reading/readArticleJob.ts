import { Refusal } from '@earmark/contract';
import { eq } from 'drizzle-orm';
import { addressKey, plainAddress } from '../../articles/addresses';
import { loadText, ownArticle, updateArticle } from '../../articles/articleRows';
import { deleteArticle } from '../../articles/deleteArticle';
import { findOriginal } from '../../articles/duplicates';
import { changeAccount, type AccountChange } from '../../platform/accountChange';
import type { ArticleJob } from '../../platform/jobs/jobKinds';
import type { Platform } from '../../platform/platform';
import { articleAddresses, articleTexts, type ArticleRow } from '../../platform/schema';
import { defaultVoiceId } from '../../voices/voiceChoice';
import { markExtracting, markFailed } from '../articleState';
import { saveAgain } from '../saveArticle';
import { orderAudio } from '../speaking/orderAudio';
import type { PageReader } from './pageReader';
import type { NarratedPage } from './readingThread';

/** Takes a step only while the article still waits to be read, which makes a repeated job harmless. */
function whileUnread<Result>(
  platform: Platform,
  { userId, articleId }: ArticleJob,
  step: (change: AccountChange, article: ArticleRow) => Promise<Result>,
): Promise<Result | undefined> {
  return changeAccount(platform, userId, async (change) => {
    const article = await ownArticle(change, articleId);
    return article.state === 'queued' || article.state === 'extracting' ? step(change, article) : undefined;
  });
}

async function keepPage(change: AccountChange, articleId: string, page: NarratedPage): Promise<ArticleRow> {
  const { tx, user } = change;
  const { title, siteName, language, wordCount, blocks, ssml, finalUrl, canonicalLink } = page;
  await tx.update(articleTexts).set({ blocks, ssml, postedHtml: null }).where(eq(articleTexts.articleId, articleId));
  const address = { userId: user.id, articleId, addressKey: addressKey(finalUrl) };
  await tx.insert(articleAddresses).values(address).onConflictDoNothing();
  const canonicalUrl = plainAddress(canonicalLink ?? finalUrl);
  return updateArticle(change, articleId, { title, siteName, language, wordCount, canonicalUrl });
}

/** A refusal, such as for quota, fails the article without undoing the text that was kept with it. */
async function startSpeaking(change: AccountChange, article: ArticleRow): Promise<void> {
  try {
    await orderAudio(change, article, await defaultVoiceId(change, article.language));
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    await markFailed(change, article.id, error.code);
  }
}

/** The original learns the duplicate's address, so the next save of it matches at once. */
async function mergeInto(change: AccountChange, duplicate: ArticleRow, originalId: string): Promise<void> {
  await change.tx
    .update(articleAddresses)
    .set({ articleId: originalId })
    .where(eq(articleAddresses.articleId, duplicate.id));
  await deleteArticle(change, duplicate.id, originalId);
  if (duplicate.favourite) await updateArticle(change, originalId, { favourite: true });
  await saveAgain(change, originalId);
}

async function conclude(change: AccountChange, article: ArticleRow, outcome: NarratedPage | Refusal): Promise<void> {
  if (outcome instanceof Refusal) return markFailed(change, article.id, outcome.code, outcome.obstacle);
  const originalId = await findOriginal(change, article, outcome);
  if (originalId) return mergeInto(change, article, originalId);
  return startSpeaking(change, await keepPage(change, article.id, outcome));
}

export async function readArticle(
  platform: Platform,
  reader: PageReader,
  job: ArticleJob,
  signal: AbortSignal,
): Promise<void> {
  const source = await whileUnread(platform, job, async (change, article) => {
    const { ssml, postedHtml } = await loadText(change.tx, article.id);
    if (ssml) return startSpeaking(change, article);
    await markExtracting(change, article.id);
    return { url: article.url, postedHtml };
  });
  if (!source) return;

  const { url, postedHtml } = source;
  const outcome = await reader.read({ url, html: postedHtml ?? undefined, signal }).catch((error: unknown) => {
    if (signal.aborted || !(error instanceof Refusal)) throw error;
    platform.log.info({ ...job, code: error.code }, 'page refused');
    return error;
  });
  await whileUnread(platform, job, async (change, article) => {
    // HTML that was posted in the meantime has a job of its own.
    if ((await loadText(change.tx, article.id)).postedHtml === postedHtml) await conclude(change, article, outcome);
  });
}

export async function giveUpArticle(platform: Platform, job: ArticleJob): Promise<void> {
  await whileUnread(platform, job, (change, article) => markFailed(change, article.id, 'INTERRUPTED'));
}
