import { startingLeadSec, type ListenerReport, type TimedSentence } from '@earmark/contract';
import { and, between, eq, sql } from 'drizzle-orm';
import { sentencePlaces } from '../narration/narratedSentences';
import { firstOrNotFound, type Database } from '../platform/database/database';
import { articleTexts, spokenSentences, type AudioRow, type SentenceRow } from '../platform/schema';

/** Each sentence's seconds, or null where it is yet to be spoken. */
export type Lengths = (number | null)[];

/** Enough of even the shortest sentences to fill the longest lead. */
const LEAD_SENTENCES = 120;

const { audioId, sentence, lengthSec, bytes } = spokenSentences;

export const toMillisecond = (seconds: number): number => Math.round(seconds * 1000) / 1000;

/** The lengths of `count` sentences from `first` on. They come as one value, since thousands of rows would be slow. */
export async function loadLengths(
  db: Database,
  audio: AudioRow,
  first = 0,
  count = audio.sentenceCount,
): Promise<Lengths> {
  const [found] = await db
    .select({ lengths: sql<Record<number, number> | null>`json_object_agg(${sentence}, ${lengthSec})` })
    .from(spokenSentences)
    .where(and(eq(audioId, audio.id), between(sentence, first, first + count - 1)));
  const length = Math.min(count, audio.sentenceCount - first);
  return Array.from({ length }, (_, index) => found?.lengths?.[first + index] ?? null);
}

/** The lengths before the first gap. */
export function unbroken(lengths: Lengths): number[] {
  const gap = lengths.indexOf(null);
  return (gap < 0 ? lengths : lengths.slice(0, gap)) as number[];
}

/** Whether enough is spoken from a sentence on for a player to start there. */
export async function canStartAt(db: Database, audio: AudioRow, report: ListenerReport): Promise<boolean> {
  const { sentence: first, speed, leadReloads = 0 } = report;
  const lengths = await loadLengths(db, audio, first, LEAD_SENTENCES);
  const leadSec = unbroken(lengths).reduce((sum, seconds) => sum + seconds, 0);
  const { reloadSec, pace } = audio;
  const neededSec = Math.max(startingLeadSec(reloadSec, { pace: pace ?? Infinity, speed }), leadReloads * reloadSec);
  return !lengths.includes(null) || leadSec >= neededSec;
}

export interface LocatedSentence extends SentenceRow {
  /** Where its clip begins in a stream. */
  streamSec: number;
  /** Where its clip begins in the finished file. */
  fileByte: number;
}

/** Finds a spoken sentence in the stream that begins at `first`. */
export async function locateSentence(
  db: Database,
  audio: AudioRow,
  index: number,
  first: number,
): Promise<LocatedSentence> {
  const ofAudio = eq(audioId, audio.id);
  const row = firstOrNotFound(
    await db
      .select()
      .from(spokenSentences)
      .where(and(ofAudio, eq(sentence, index))),
  );
  const before = await db
    .select({
      streamSec: sql`coalesce(sum(${lengthSec}) filter (where ${sentence} >= ${first}), 0)`.mapWith(Number),
      fileByte: sql`coalesce(sum(${bytes}), 0)`.mapWith(Number),
    })
    .from(spokenSentences)
    .where(and(ofAudio, between(sentence, 0, index - 1)));
  return { ...row, ...firstOrNotFound(before) };
}

export function loadSentenceRows(db: Database, audio: AudioRow): Promise<SentenceRow[]> {
  return db.select().from(spokenSentences).where(eq(audioId, audio.id)).orderBy(sentence);
}

/** The sentences from the top to the first gap, timed as they will be in the finished file. */
export async function loadTimings(db: Database, audio: AudioRow): Promise<TimedSentence[]> {
  const rows = await loadSentenceRows(db, audio);
  const { ssml } = firstOrNotFound(
    await db.select({ ssml: articleTexts.ssml }).from(articleTexts).where(eq(articleTexts.articleId, audio.articleId)),
  );
  let clipSec = 0;
  return sentencePlaces(ssml).flatMap((place, index) => {
    const row = rows[index];
    if (row?.sentence !== index) return [];
    const startSec = toMillisecond(clipSec + row.speechFromSec);
    const endSec = toMillisecond(clipSec + row.speechToSec);
    clipSec += row.lengthSec;
    return [{ ...place, startSec, endSec }];
  });
}
