import type { ArticleChanges } from '@earmark/contract';
import { and, asc, desc, eq, gt, lt, type SQL } from 'drizzle-orm';
import { z } from 'zod';
import type { Platform } from '../platform/platform';
import { articles, audios, type ArticleRow, type UserRow } from '../platform/schema';
import { inPlaylistOf } from './articleRows';
import { toArticle } from './articleView';

/** The first page is small, so that first rows appear as quickly for a long playlist as for a short one. */
const FIRST_PAGE_SIZE = 50;
const PAGE_SIZE = 250;

/** "R" asks for the changes after revision R. "R-S" continues a listing begun at R, with the saves before S. */
export const cursorSchema = z.string().regex(/^(\d{1,9}(-\d{1,9})?)?$/, 'must be the cursor of an earlier answer');

interface Page {
  articles: ArticleChanges['articles'];
  more: boolean;
  last: ArticleRow | undefined;
}

async function readPage(platform: Platform, where: SQL | undefined, order: SQL, size: number): Promise<Page> {
  const found = await platform.db
    .select({ article: articles, audio: audios })
    .from(articles)
    .leftJoin(audios, eq(audios.id, articles.audioId))
    .where(where)
    .orderBy(order)
    .limit(size + 1);
  const rows = found.slice(0, size);
  return {
    articles: rows.map(({ article, audio }) => toArticle(platform, article, audio)),
    more: found.length > size,
    last: rows.at(-1)?.article,
  };
}

/** Whatever changes while the pages are fetched comes with the first sync after them. */
async function listPlaylist(
  platform: Platform,
  userId: string,
  begunAt: number,
  savedBefore?: number,
): Promise<ArticleChanges> {
  const where = and(
    inPlaylistOf(userId),
    savedBefore === undefined ? undefined : lt(articles.savedRevision, savedBefore),
  );
  const size = savedBefore === undefined ? FIRST_PAGE_SIZE : PAGE_SIZE;
  const { last, ...page } = await readPage(platform, where, desc(articles.savedRevision), size);
  return { ...page, cursor: page.more && last ? `${begunAt}-${last.savedRevision}` : String(begunAt) };
}

async function listChanges(platform: Platform, user: UserRow, revision: number): Promise<ArticleChanges> {
  // Most polls find nothing new, and the session's own query has already shown that.
  if (revision >= user.revision) return { articles: [], more: false, cursor: String(user.revision) };
  const where = and(eq(articles.userId, user.id), gt(articles.revision, revision));
  const { last, ...page } = await readPage(platform, where, asc(articles.revision), PAGE_SIZE);
  return { ...page, cursor: String(last?.revision ?? revision) };
}

export function syncPlaylist(platform: Platform, user: UserRow, cursor?: string): Promise<ArticleChanges> {
  if (!cursor) return listPlaylist(platform, user.id, user.revision);
  const [revision = 0, savedBefore] = cursor.split('-').map(Number);
  return savedBefore === undefined
    ? listChanges(platform, user, revision)
    : listPlaylist(platform, user.id, revision, savedBefore);
}
