import type { TimedSentence } from '@earmark/contract';
import type { Sound } from '../sound/frames';
import type { Mp3Encode, Mp3Encoders } from '../sound/mp3Encoders';
import { mp3DelaySec } from '../sound/mp3Format';
import type { RecordedStretch } from '../speechService';
import type { Phrase } from './phrases';

/** Recordings share the encoder's thread, so none holds it for longer than this much audio takes. */
const SLICE_SEC = 1;
/** Without it, earphones that are still waking up swallow the first consonant. */
const LEAD_IN_SEC = 0.1;

export interface SpokenPhrase extends Sound {
  phrase: Phrase;
}

function secondInFile(sample: number, sampleRate: number): number {
  return Math.round((sample / sampleRate + mp3DelaySec(sampleRate)) * 1000) / 1000;
}

function* slicesWithPause({ samples, sampleRate, phrase }: SpokenPhrase): Generator<Float32Array> {
  const length = samples.length + Math.round(phrase.pauseSec * sampleRate);
  const size = SLICE_SEC * sampleRate;
  for (let from = 0; from < length; from += size) {
    const slice = new Float32Array(Math.min(size, length - from));
    slice.set(samples.subarray(from, from + size));
    yield slice;
  }
}

/** Lays phrases and their pauses end to end in one MP3 encode. Times come from counting samples, so they cannot drift. */
export async function* encodePhrases(
  phrases: AsyncIterable<SpokenPhrase>,
  encoders: Mp3Encoders,
): AsyncGenerator<Omit<RecordedStretch, 'pace'>> {
  let encode: Mp3Encode | undefined;
  let ending: Promise<Uint8Array> | undefined;
  let position = 0;
  let startSec: number | undefined;
  try {
    for await (const spoken of phrases) {
      const { phrase, samples, sampleRate } = spoken;
      const parts: Uint8Array[] = [];
      if (!encode) {
        encode = await encoders.begin(sampleRate);
        position = Math.round(LEAD_IN_SEC * sampleRate);
        parts.push(await encode.add(new Float32Array(position)));
      }
      startSec ??= secondInFile(position, sampleRate);
      const sentences: TimedSentence[] = [];
      if (phrase.endsSentence) {
        sentences.push({ ...phrase.place, startSec, endSec: secondInFile(position + samples.length, sampleRate) });
        startSec = undefined;
      }
      for (const slice of slicesWithPause(spoken)) {
        position += slice.length;
        parts.push(await encode.add(slice));
      }
      yield { mp3: Buffer.concat(parts), sentences };
    }
    ending = encode?.end();
    if (ending) yield { mp3: await ending, sentences: [] };
  } finally {
    if (!ending) await Promise.allSettled([encode?.end()]);
  }
}
