import { errorMessages, estimateMinutes, type Article, type ArticleWithText, type TextBlock } from '@earmark/contract';
import { and, eq } from 'drizzle-orm';
import { audiosOfArticle } from '../audio/audioRows';
import { isComplete, toAudio } from '../audio/audioView';
import { sentencePlaces } from '../narration/narratedSentences';
import { firstOrNotFound } from '../platform/database/database';
import type { Platform } from '../platform/platform';
import { articles, audios, type ArticleRow, type AudioRow } from '../platform/schema';
import { adviceFor } from './advice';
import { loadText } from './articleRows';

export function textOf(blocks: TextBlock[]): string {
  return blocks.map(({ text }) => text).join('\n\n');
}

export function toArticle(platform: Platform, row: ArticleRow, audio?: AudioRow | null): Article {
  const { audioId, revision, savedRevision, ...fields } = row;
  return {
    ...fields,
    estMinutes: estimateMinutes(row.wordCount),
    error: row.errorCode && errorMessages[row.errorCode],
    advice: adviceFor(row),
    createdAt: row.createdAt.toISOString(),
    updatedAt: row.updatedAt.toISOString(),
    savedAt: row.savedAt.toISOString(),
    deletedAt: row.deletedAt?.toISOString() ?? null,
    audio: audio ? toAudio(platform, audio) : null,
  };
}

export async function withAudio(platform: Platform, row: ArticleRow): Promise<Article> {
  const [audio] = row.audioId ? await platform.db.select().from(audios).where(eq(audios.id, row.audioId)) : [];
  return toArticle(platform, row, audio);
}

/** The id of a merged duplicate leads to the item that stayed, so a client that polls it is not left with a 404. */
export async function loadArticleWithText(
  platform: Platform,
  userId: string,
  articleId: string,
): Promise<ArticleWithText> {
  const { db } = platform;
  const row = firstOrNotFound(
    await db
      .select()
      .from(articles)
      .where(and(eq(articles.userId, userId), eq(articles.id, articleId))),
  );
  if (row.mergedInto) return loadArticleWithText(platform, userId, row.mergedInto);

  const { blocks, ssml } = await loadText(db, articleId);
  const spoken = await audiosOfArticle(db, articleId);
  const current = spoken.find(({ id }) => id === row.audioId);
  return {
    ...toArticle(platform, row, current),
    text: textOf(blocks),
    blocks,
    sentences: sentencePlaces(ssml),
    audios: spoken.map((audio) => toAudio(platform, audio)),
    spokenVoiceIds: spoken.filter((audio) => audio === current || isComplete(audio)).map(({ voiceId }) => voiceId),
  };
}
