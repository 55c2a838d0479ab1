import { Refusal } from '@earmark/contract';
import { loadText, ownArticle, setPostedHtml, updateArticle } from '../../articles/articleRows';
import { deleteArticle } from '../../articles/deleteArticle';
import { findOriginal } from '../../articles/duplicates';
import { learnAddress, moveAddresses } from '../../articles/knownAddresses';
import { changeAccount, type AccountChange } from '../../platform/accountChange';
import type { ArticleJob } from '../../platform/jobs/jobKinds';
import type { Platform } from '../../platform/platform';
import type { ArticleRow } from '../../platform/schema';
import { markExtracting, markFailed } from '../articleState';
import { adoptPage, saveAgainWith, startSpeaking } from '../savePage';
import type { PageReader, Reading } from './pageReader';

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

/** Posted HTML is dropped, so a retry fetches the address. */
async function fail(change: AccountChange, articleId: string, { code, obstacle }: Refusal): Promise<void> {
  await setPostedHtml(change, articleId, null);
  await markFailed(change, articleId, code, obstacle);
}

async function mergeInto(
  change: AccountChange,
  duplicate: ArticleRow,
  original: ArticleRow,
  reading: Reading,
): Promise<void> {
  await moveAddresses(change, duplicate.id, original.id);
  await deleteArticle(change, duplicate.id, original.id);
  if (duplicate.favourite) await updateArticle(change, original.id, { favourite: true });
  await saveAgainWith(change, original, reading);
}

async function conclude(change: AccountChange, article: ArticleRow, reading: Reading): Promise<void> {
  const { outcome, route } = reading;
  const original = await findOriginal(change, reading, article.id);
  if (original) return mergeInto(change, article, original, reading);
  if (!(outcome instanceof Refusal)) return adoptPage(change, article.id, outcome, route);
  await learnAddress(change, route.at(-1) ?? article.url, article.id);
  return fail(change, article.id, outcome);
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
  const reading = await reader.read({ accountId: job.userId, url, html: postedHtml ?? undefined }, signal);
  if (reading.outcome instanceof Refusal) platform.log.info({ ...job, code: reading.outcome.code }, 'page refused');
  await whileUnread(platform, job, async (change, article) => {
    // HTML that was posted in the meantime has a job of its own.
    if ((await loadText(change.tx, article.id)).postedHtml === postedHtml) await conclude(change, article, reading);
  });
}

export async function giveUpArticle(platform: Platform, job: ArticleJob): Promise<void> {
  await whileUnread(platform, job, (change, article) => fail(change, article.id, new Refusal('INTERRUPTED')));
}
