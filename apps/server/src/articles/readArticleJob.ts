import { Refusal, type ErrorCode } from '@earmark/contract';
import { eq } from 'drizzle-orm';
import { orderAudio } from '../audio/orderAudio';
import type { PageReader, ReadPage } from '../extraction/pageReading';
import { changeAccount, isGone, type AccountChange } from '../platform/accountChange';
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

/** A refusal, such as for quota, fails the article without undoing the text that was kept with it. */
async function startSpeaking(change: AccountChange, article: ArticleRow): Promise<void> {
  try {
    await orderAudio(change, article, await defaultVoiceId(change, article.language));
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    await updateArticle(change, article.id, { state: 'failed', errorCode: error.code });
  }
}

export async function failArticle(services: Services, job: ArticleJob, errorCode: ErrorCode): Promise<void> {
  services.log.info({ ...job, code: errorCode }, 'article failed');
  await whileUnread(services, job, (change, { id }) => updateArticle(change, id, { state: 'failed', errorCode }));
}

export async function readArticle(
  services: Services,
  reader: PageReader,
  job: ArticleJob,
  signal: AbortSignal,
): Promise<void> {
  const source = await whileUnread(services, job, async (change, article) => {
    const { ssml, postedHtml } = firstOrNotFound(
      await change.tx.select().from(articleTexts).where(eq(articleTexts.articleId, article.id)),
    );
    if (ssml) return startSpeaking(change, article);
    await updateArticle(change, article.id, { state: 'extracting' });
    return { url: article.url, html: postedHtml ?? undefined };
  });
  if (!source) return;

  try {
    const page = await reader.read({ ...source, signal });
    await whileUnread(services, job, async (change, article) => {
      const originalId = await findOriginal(change, article, page);
      if (originalId) await mergeInto(change, article, originalId);
      else await startSpeaking(change, await keepPage(change, article.id, page));
    });
  } catch (error) {
    if (signal.aborted || isGone(error) || !(error instanceof Refusal)) throw error;
    await failArticle(services, job, error.code);
  }
}
