import type { ArticleChanges } from '@earmark/contract';
import { and, asc, desc, eq, gt, lt, type SQL } from 'drizzle-orm';
import type { Platform } from '../platform/platform';
import { articles, audios, type ArticleRow, type UserRow } from '../platform/schema';
import { inPlaylistOf } from './articleRows';
import { toArticle } from './articleView';
import { readCursor, writeCursor, type Cursor } from './cursors';

/** The first page is small, so that first rows appear as quickly for a long playlist as for a short one. */
const FIRST_PAGE_SIZE = 50;
const PAGE_SIZE = 250;

interface Page {
  articles: ArticleChanges['articles'];
  more: boolean;
  last: ArticleRow | undefined;
}

const emptyPage: Page = { articles: [], more: false, last: undefined };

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
  user: UserRow,
  { revision, savedBefore }: Cursor,
): Promise<ArticleChanges> {
  const afresh = savedBefore === undefined;
  const where = and(inPlaylistOf(user.id), afresh ? undefined : lt(articles.savedRevision, savedBefore));
  const size = afresh ? FIRST_PAGE_SIZE : PAGE_SIZE;
  const { last, ...page } = await readPage(platform, where, desc(articles.savedRevision), size);
  const cursor = writeCursor(user, { revision, savedBefore: page.more ? last?.savedRevision : undefined });
  return { ...page, cursor, afresh };
}

async function listChanges(platform: Platform, user: UserRow, revision: number): Promise<ArticleChanges> {
  const where = and(eq(articles.userId, user.id), gt(articles.revision, revision));
  // Most polls find nothing new, and the session's own query has already shown that.
  const { last, ...page } =
    revision < user.revision ? await readPage(platform, where, asc(articles.revision), PAGE_SIZE) : emptyPage;
  return { ...page, cursor: writeCursor(user, { revision: last?.revision ?? revision }), afresh: false };
}

export async function syncPlaylist(platform: Platform, user: UserRow, since?: string): Promise<ArticleChanges> {
  if (!since) return listPlaylist(platform, user, { revision: user.revision });
  const cursor = readCursor(user, since);
  // Every change from the first, so that deletions also reach a client that ignores `afresh`.
  if (!cursor) return { ...(await listChanges(platform, user, 0)), afresh: true };
  if (cursor.savedBefore === undefined) return listChanges(platform, user, cursor.revision);
  return listPlaylist(platform, user, cursor);
}
