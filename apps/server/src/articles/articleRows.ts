import { and, eq, isNull, sql, type SQL } from 'drizzle-orm';
import type { AccountChange } from '../platform/accountChange';
import { firstOrNotFound, type Database } from '../platform/database/database';
import { articles, articleTexts, users, type ArticleRow } from '../platform/schema';

const MARKED_REVISIONS = 200;

export function inPlaylistOf(userId: string): SQL | undefined {
  return and(eq(articles.userId, userId), isNull(articles.deletedAt));
}

export async function ownArticle(
  { tx, user }: Pick<AccountChange, 'tx' | 'user'>,
  articleId: string,
): Promise<ArticleRow> {
  return firstOrNotFound(
    await tx
      .select()
      .from(articles)
      .where(and(inPlaylistOf(user.id), eq(articles.id, articleId))),
  );
}

/** Refused as not found for a deleted article. */
export async function loadText(db: Database, articleId: string): Promise<typeof articleTexts.$inferSelect> {
  return firstOrNotFound(await db.select().from(articleTexts).where(eq(articleTexts.articleId, articleId)));
}

export async function setPostedHtml(
  { tx }: AccountChange,
  articleId: string,
  postedHtml: string | null,
): Promise<void> {
  await tx.update(articleTexts).set({ postedHtml }).where(eq(articleTexts.articleId, articleId));
}

export async function nextRevision({ tx, user }: AccountChange): Promise<number> {
  const revisionMarks = sql`((random() * 1e6)::int || ${users.revisionMarks})[1:${MARKED_REVISIONS}]`;
  const rows = await tx
    .update(users)
    .set({ revision: sql`${users.revision} + 1`, revisionMarks })
    .where(eq(users.id, user.id))
    .returning({ revision: users.revision });
  return firstOrNotFound(rows).revision;
}

/** The one way to change an article, so that sync sees every change. Setting `savedAt` moves it to the top. */
export async function updateArticle(
  change: AccountChange,
  articleId: string,
  fields: Partial<ArticleRow>,
): Promise<ArticleRow> {
  const revision = await nextRevision(change);
  const rows = await change.tx
    .update(articles)
    .set({ ...fields, revision, savedRevision: fields.savedAt && revision, updatedAt: change.now })
    .where(and(inPlaylistOf(change.user.id), eq(articles.id, articleId)))
    .returning();
  return firstOrNotFound(rows);
}
