import { findWebAddress, MAX_PAGE_BYTES, Refusal, type SaveRequest } from '@earmark/contract';
import { and, eq } from 'drizzle-orm';
import { addressKey, plainAddress, readableAddress } from '../articles/addresses';
import { inPlaylistOf, nextRevision, updateArticle } from '../articles/articleRows';
import { loadPlan } from '../billing/plan';
import type { AccountChange } from '../platform/accountChange';
import { firstOrNotFound } from '../platform/database/database';
import { articleAddresses, articles, articleTexts, type ArticleRow } from '../platform/schema';
import { markQueued } from './articleState';

export async function retryIfFailed(change: AccountChange, article: ArticleRow): Promise<ArticleRow> {
  return article.state === 'failed' ? markQueued(change, article.id) : article;
}

/** Moves a known article to the top and retries a failed one. Until it has audio, posted HTML replaces its page. */
export async function saveAgain(change: AccountChange, articleId: string, postedHtml?: string): Promise<ArticleRow> {
  const article = await updateArticle(change, articleId, { savedAt: change.now });
  if (!postedHtml || article.audioId) return retryIfFailed(change, article);
  await change.tx.update(articleTexts).set({ postedHtml, ssml: '' }).where(eq(articleTexts.articleId, articleId));
  return markQueued(change, articleId);
}

async function saveNew(change: AccountChange, { url, source, html }: SaveRequest): Promise<ArticleRow> {
  const { tx, jobs, user, now } = change;
  const { playlistLimit } = (await loadPlan(tx, user.id, now)).limits;
  if (playlistLimit !== null && (await tx.$count(articles, inPlaylistOf(user.id))) >= playlistLimit) {
    throw new Refusal('PLAYLIST_FULL');
  }

  const revision = await nextRevision(change);
  const stamps = { revision, savedRevision: revision, createdAt: now, updatedAt: now, savedAt: now };
  const article = firstOrNotFound(
    await tx
      .insert(articles)
      .values({ userId: user.id, url, canonicalUrl: plainAddress(url), title: readableAddress(url), source, ...stamps })
      .returning(),
  );
  const ids = { userId: user.id, articleId: article.id };
  await tx.insert(articleTexts).values({ articleId: article.id, postedHtml: html });
  await tx.insert(articleAddresses).values({ ...ids, addressKey: addressKey(url) });
  await jobs.send(tx, 'read-article', ids);
  return article;
}

export async function saveArticle(
  change: AccountChange,
  request: SaveRequest,
): Promise<{ article: ArticleRow; isNew: boolean }> {
  const url = findWebAddress(request.url);
  if (!url) throw new Refusal('INVALID_URL');
  if (Buffer.byteLength(request.html ?? '') > MAX_PAGE_BYTES) throw new Refusal('PAGE_TOO_LARGE');
  // PostgreSQL's text cannot hold NUL, which HTML ignores anyway.
  const html = request.html?.replaceAll('\0', '') || undefined;

  const [known] = await change.tx
    .select()
    .from(articleAddresses)
    .where(and(eq(articleAddresses.userId, change.user.id), eq(articleAddresses.addressKey, addressKey(url))));
  if (known) return { article: await saveAgain(change, known.articleId, html), isNew: false };
  return { article: await saveNew(change, { ...request, url, html }), isNew: true };
}
