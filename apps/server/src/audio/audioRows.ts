import type { TimedSentence } from '@earmark/contract';
import { and, eq, gt, sql, type SQL } from 'drizzle-orm';
import { firstOrNotFound, type Database } from '../platform/database/database';
import { audioParts, audios, type AudioRow } from '../platform/schema';

/** Finds an audio by its id and whatever else must be true of it. */
export async function findAudio(
  db: Database,
  { id, userId, take }: Pick<AudioRow, 'id'> & Partial<Pick<AudioRow, 'userId' | 'take'>>,
): Promise<AudioRow> {
  const owned = userId === undefined ? undefined : eq(audios.userId, userId);
  const current = take === undefined ? undefined : eq(audios.take, take);
  return firstOrNotFound(
    await db
      .select()
      .from(audios)
      .where(and(eq(audios.id, id), owned, current)),
  );
}

export function isPartOf({ id, take }: AudioRow): SQL | undefined {
  return and(eq(audioParts.audioId, id), eq(audioParts.take, take));
}

export async function loadSentences(db: Database, audio: AudioRow, from: number): Promise<TimedSentence[]> {
  const { firstSentence, sentences, firstSegment } = audioParts;
  const parts = await db
    .select({ firstSentence, sentences })
    .from(audioParts)
    .where(and(isPartOf(audio), gt(sql`${firstSentence} + jsonb_array_length(${sentences})`, from)))
    .orderBy(firstSegment);
  return parts.flatMap((part) => part.sentences.slice(Math.max(0, from - part.firstSentence)));
}
