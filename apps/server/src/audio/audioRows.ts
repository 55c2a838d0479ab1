import { and, eq } from 'drizzle-orm';
import { firstOrNotFound, type Database } from '../platform/database/database';
import { audios, type AudioRow } from '../platform/schema';

/** Finds an audio by its id, and by its owner if one is given. */
export async function findAudio(db: Database, { id, userId }: { id: string; userId?: string }): Promise<AudioRow> {
  const owned = userId === undefined ? undefined : eq(audios.userId, userId);
  return firstOrNotFound(
    await db
      .select()
      .from(audios)
      .where(and(eq(audios.id, id), owned)),
  );
}

export function audiosOfArticle(db: Database, articleId: string): Promise<AudioRow[]> {
  return db.select().from(audios).where(eq(audios.articleId, articleId));
}

export async function updateAudio(db: Database, id: string, fields: Partial<AudioRow>): Promise<AudioRow> {
  return firstOrNotFound(await db.update(audios).set(fields).where(eq(audios.id, id)).returning());
}
