import { errorMessages, estimateMinutes, type Article, type ArticleWithText, type TextBlock } from '@earmark/contract';
import { and, eq } from 'drizzle-orm';
import { toAudio } from '../audio/audioView';
import { firstOrNotFound } from '../platform/database/database';
import { articles, articleTexts, audios, type ArticleRow, type AudioRow } from '../platform/schema';
import type { Services } from '../platform/services';

export function textOf(blocks: TextBlock[]): string {
  return blocks.map(({ text }) => text).join('\n\n');
}

export function toArticle(services: Services, row: ArticleRow, audio?: AudioRow | null): Article {
  const { audioId, revision, savedRevision, ...fields } = row;
  return {
    ...fields,
    estMinutes: estimateMinutes(row.wordCount),
    error: row.errorCode && errorMessages[row.errorCode],
    createdAt: row.createdAt.toISOString(),
    updatedAt: row.updatedAt.toISOString(),
    savedAt: row.savedAt.toISOString(),
    deletedAt: row.deletedAt?.toISOString() ?? null,
    audio: audio ? toAudio(services, audio) : null,
  };
}

export async function withAudio(services: Services, row: ArticleRow): Promise<Article> {
  const [audio] = row.audioId ? await services.db.select().from(audios).where(eq(audios.id, row.audioId)) : [];
  return toArticle(services, row, audio);
}

/** The id of a merged duplicate leads to the item that stayed, so a client that polls it is not left with a 404. */
export async function loadArticleWithText(
  services: Services,
  userId: string,
  articleId: string,
): Promise<ArticleWithText> {
  const { db } = services;
  const row = firstOrNotFound(
    await db
      .select()
      .from(articles)
      .where(and(eq(articles.userId, userId), eq(articles.id, articleId))),
  );
  if (row.mergedInto) return loadArticleWithText(services, userId, row.mergedInto);

  // A deleted article has no text row.
  const { blocks } = firstOrNotFound(
    await db.select({ blocks: articleTexts.blocks }).from(articleTexts).where(eq(articleTexts.articleId, articleId)),
  );
  const spoken = await db.select().from(audios).where(eq(audios.articleId, articleId));
  const current = spoken.find(({ id }) => id === row.audioId);
  return {
    ...toArticle(services, row, current),
    text: textOf(blocks),
    blocks,
    spokenVoiceIds: spoken.map(({ voiceId }) => voiceId),
  };
}
