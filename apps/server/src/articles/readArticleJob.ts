import { Refusal, type ErrorCode } from '@earmark/contract';
import { eq } from 'drizzle-orm';
import { orderAudio } from '../audio/orderAudio';
import type { PageReader, ReadPage } from '../extraction/pageReading';
import { changeAccount, type AccountChange } from '../platform/accountChange';
import { firstOrNotFound } from '../platform/database/database';
import type { ArticleJob } from '../platform/jobs/jobKinds';
import { articleAddresses, articleTexts, type ArticleRow } from '../platform/schema';
import type { Services } from '../platform/services';
import { defaultVoiceId } from '../voices/voiceChoice';
import { addressKey, plainAddress } from './addresses';
import { ownArticle, updateArticle } from './articleRows';
import { findOriginal, mergeInto } from './duplicates';

/** Takes a step only while the article still waits to be read, which makes a repeated job harmless. */
function whileUnread<Result>(
  services: Services,
  { userId, articleId }: ArticleJob,
  step: (change: AccountChange, article: ArticleRow) => Promise<Result>,
): Promise<Result | undefined> {
  return changeAccount(services, userId, async (change) => {
    const article = await ownArticle(change, articleId);
    return article.state === 'queued' || article.state === 'extracting' ? step(change, article) : undefined;
  });
}

async function keepPage(change: AccountChange, articleId: string, page: ReadPage): Promise<ArticleRow> {
  const { tx, user } = change;
  const { title, siteName, language, wordCount, blocks, ssml, finalUrl, canonicalLink } = page;
  await tx.update(articleTexts).set({ blocks, ssml, postedHtml: null }).where(eq(articleTexts.articleId, articleId));
  await tx
    .insert(articleAddresses)
    .values({ userId: user.id, articleId, addressKey: addressKey(finalUrl) })
    .onConflictDoNothing();
  return updateArticle(change, articleId, {
    title,
    siteName,
    language,
    wordCount,
    canonicalUrl: plainAddress(canonicalLink ?? finalUrl),
  });
}

async function fail(change: AccountChange, article: ArticleRow, errorCode: ErrorCode): Promise<void> {
  await updateArticle(change, article.id, { state: 'failed', errorCode });
}

/** A refusal, such as for quota, fails the article without undoing the text that was kept with it. */
async function startSpeaking(change: AccountChange, article: ArticleRow): Promise<void> {
  try {
    await orderAudio(change, article, await defaultVoiceId(change, article.language));
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    await fail(change, article, error.code);
  }
}

async function conclude(change: AccountChange, article: ArticleRow, outcome: ReadPage | Refusal): Promise<void> {
  if (outcome instanceof Refusal) return fail(change, article, outcome.code);
  const originalId = await findOriginal(change, article, outcome);
  if (originalId) return mergeInto(change, article, originalId);
  return startSpeaking(change, await keepPage(change, article.id, outcome));
}

async function storedText({ tx }: AccountChange, { id }: ArticleRow): Promise<typeof articleTexts.$inferSelect> {
  return firstOrNotFound(await tx.select().from(articleTexts).where(eq(articleTexts.articleId, id)));
}

export async function readArticle(
  services: Services,
  reader: PageReader,
  job: ArticleJob,
  signal: AbortSignal,
): Promise<void> {
  const source = await whileUnread(services, job, async (change, article) => {
    const { ssml, postedHtml } = await storedText(change, article);
    if (ssml) return startSpeaking(change, article);
    await updateArticle(change, article.id, { state: 'extracting' });
    return { url: article.url, postedHtml };
  });
  if (!source) return;

  const { url, postedHtml } = source;
  const outcome = await reader.read({ url, html: postedHtml ?? undefined, signal }).catch((error: unknown) => {
    if (signal.aborted || !(error instanceof Refusal)) throw error;
    services.log.info({ ...job, code: error.code }, 'page refused');
    return error;
  });
  await whileUnread(services, job, async (change, article) => {
    // HTML that was posted in the meantime has a job of its own.
    if ((await storedText(change, article)).postedHtml === postedHtml) await conclude(change, article, outcome);
  });
}

export async function giveUpArticle(services: Services, job: ArticleJob): Promise<void> {
  await whileUnread(services, job, (change, article) => fail(change, article, 'INTERRUPTED'));
}
