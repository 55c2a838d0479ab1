import { buffer } from 'node:stream/consumers';
import { Refusal } from '@earmark/contract';
import type { Platform } from '../../platform/platform';
import type { AudioRow } from '../../platform/schema';
import { findMp3Frames } from '../../speech/sound/mp3Frames';
import { sentenceFile } from '../audioPaths';
import { locateSentence } from '../spokenSentences';
import { segmentsIn, timestampTag } from './hls';

interface SegmentName {
  /** The sentence at which the stream begins. */
  first: number;
  sentence: number;
  segment: number;
}

/** A segment is a part of a sentence's clip while the audio grows, and the same bytes of the finished file afterwards. */
export async function readSegment({ db, files }: Platform, audio: AudioRow, name: SegmentName): Promise<Buffer> {
  const sentence = await locateSentence(db, audio, name.sentence, name.first);
  const { lengthSec, streamSec, fileByte, bytes } = sentence;
  if (name.segment >= segmentsIn(lengthSec)) throw new Refusal('NOT_FOUND');

  const inFile = { start: fileByte, end: fileByte + bytes - 1 };
  const clip = await buffer(
    await (audio.storagePath ? files.read(audio.storagePath, inFile) : files.read(sentenceFile(audio, sentence))),
  );
  const { starts, frameSec } = findMp3Frames(clip);
  const firstFrameOf = (segment: number): number => Math.round((starts.length * segment) / segmentsIn(lengthSec));
  const [from, to] = [firstFrameOf(name.segment), firstFrameOf(name.segment + 1)];
  return Buffer.concat([timestampTag(streamSec + from * frameSec), clip.subarray(starts[from], starts[to])]);
}
