import { findWebAddress, MAX_PAGE_BYTES, Refusal, type SaveRequest } from '@earmark/contract';
import { isOwnAddress, plainAddress, readableAddress } from '../articles/addresses';
import { inPlaylistOf, nextRevision, setPostedHtml, updateArticle } from '../articles/articleRows';
import { findOriginal, isRead } from '../articles/duplicates';
import { articlesKnownBy, assignAddress } from '../articles/knownAddresses';
import { loadPlan } from '../billing/plan';
import { changeAccount, type AccountChange } from '../platform/accountChange';
import { firstOrNotFound } from '../platform/database/database';
import type { Platform } from '../platform/platform';
import { articles, articleTexts, type ArticleRow } from '../platform/schema';
import { markQueued } from './articleState';
import type { PageReader, Reading } from './reading/pageReader';
import { saveAgain, saveAgainWith } from './savePage';

interface Saved {
  article: ArticleRow;
  isNew: boolean;
}

async function hasRoom({ tx, user, now }: AccountChange): Promise<boolean> {
  const { playlistLimit } = (await loadPlan(tx, user.id, now)).limits;
  return playlistLimit === null || (await tx.$count(articles, inPlaylistOf(user.id))) < playlistLimit;
}

async function saveNew(change: AccountChange, { url, source, html }: SaveRequest): Promise<Saved> {
  const { tx, jobs, user, now } = change;
  const revision = await nextRevision(change);
  const stamps = { revision, savedRevision: revision, createdAt: now, updatedAt: now, savedAt: now };
  const article = firstOrNotFound(
    await tx
      .insert(articles)
      .values({ userId: user.id, url, canonicalUrl: plainAddress(url), title: readableAddress(url), source, ...stamps })
      .returning(),
  );
  await tx.insert(articleTexts).values({ articleId: article.id, postedHtml: html });
  await assignAddress(change, url, article.id);
  await jobs.send(tx, 'read-article', { userId: user.id, articleId: article.id });
  return { article, isNew: true };
}

/**
 * Gives no answer where that depends on the page: for a link that may now point elsewhere,
 * for HTML that may be fuller than the saved text, and for what may be a duplicate on a full playlist.
 */
async function saveAtOnce(change: AccountChange, request: SaveRequest): Promise<Saved | undefined> {
  const [known] = await articlesKnownBy(change, [request.url]);
  if (!known) return (await hasRoom(change)) ? saveNew(change, request) : undefined;
  if (!isOwnAddress(request.url, known.canonicalUrl)) return undefined;
  if (!request.html) return { article: await saveAgain(change, known.id), isNew: false };
  if (isRead(known)) return undefined;

  await setPostedHtml(change, known.id, request.html);
  await updateArticle(change, known.id, { savedAt: change.now });
  return { article: await markQueued(change, known.id), isNew: false };
}

/** A known link whose page could not be read is taken to lead where it did, unless it was seen to go elsewhere. */
async function findUnmoved(change: AccountChange, { outcome, route }: Reading): Promise<ArticleRow | undefined> {
  if (!(outcome instanceof Refusal)) return undefined;
  const [known] = await articlesKnownBy(change, route.slice(0, 1));
  if (route.length === 1) return known;
  return (await articlesKnownBy(change, route.slice(1))).find(({ id }) => id === known?.id);
}

async function saveAfterGlance(change: AccountChange, request: SaveRequest, reading: Reading): Promise<Saved> {
  const original = (await findUnmoved(change, reading)) ?? (await findOriginal(change, reading));
  if (original) {
    await assignAddress(change, request.url, original.id);
    return { article: await saveAgainWith(change, original, reading), isNew: false };
  }
  if (!(await hasRoom(change))) throw new Refusal('PLAYLIST_FULL');
  return saveNew(change, request);
}

export async function saveArticle(
  platform: Platform,
  reader: PageReader,
  userId: string,
  given: SaveRequest,
): Promise<Saved> {
  const url = findWebAddress(given.url);
  if (!url) throw new Refusal('INVALID_URL');
  if (Buffer.byteLength(given.html ?? '') > MAX_PAGE_BYTES) throw new Refusal('PAGE_TOO_LARGE');
  // PostgreSQL's text cannot hold NUL, which HTML ignores anyway.
  const html = given.html?.replaceAll('\0', '') || undefined;
  const request = { ...given, url, html };

  const saved = await changeAccount(platform, userId, (change) => saveAtOnce(change, request));
  if (saved) return saved;
  const reading = await reader.glance({ accountId: userId, url, html });
  return changeAccount(platform, userId, (change) => saveAfterGlance(change, request, reading));
}
