import { buffer } from 'node:stream/consumers';
import { Refusal } from '@earmark/contract';
import { and, desc, lte } from 'drizzle-orm';
import { firstOrNotFound } from '../../platform/database/database';
import type { Platform } from '../../platform/platform';
import { audioParts, type AudioRow } from '../../platform/schema';
import { partFile } from '../audioPaths';
import { isPartOf } from '../audioRows';
import { timestampTag } from './hls';

/** A segment is a range of a part while the audio grows, and the same bytes of the finished file afterwards. */
export async function readSegment({ db, files }: Platform, audio: AudioRow, index: number): Promise<Buffer> {
  const part = firstOrNotFound(
    await db
      .select()
      .from(audioParts)
      .where(and(isPartOf(audio), lte(audioParts.firstSegment, index)))
      .orderBy(desc(audioParts.firstSegment))
      .limit(1),
  );
  const indexInPart = index - part.firstSegment;
  const length = part.segmentBytes[indexInPart];
  if (length === undefined) throw new Refusal('NOT_FOUND');

  const offsetInPart = part.segmentBytes.slice(0, indexInPart).reduce((sum, bytes) => sum + bytes, 0);
  const start = offsetInPart + (audio.storagePath ? part.firstByte : 0);
  const mp3 = await files.read(audio.storagePath ?? partFile(audio, part.firstSegment), {
    start,
    end: start + length - 1,
  });
  return Buffer.concat([timestampTag(index * audio.segmentSec), await buffer(mp3)]);
}
