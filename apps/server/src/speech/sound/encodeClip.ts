import { readFile } from 'node:fs/promises';
import { createEncoder } from 'wasm-media-encoders';
import type { Clip, Silences } from './clip';
import type { Sound } from './frames';
import { findMp3Frames, MP3_KILOBITS, mp3SampleRate, SAMPLES_PER_MP3_FRAME } from './mp3Frames';

/** LAME's 576 samples of lead-in and the 529 of a decoder's filters. No header tells players to skip them. */
const CODEC_DELAY_SAMPLES = 1105;
/** LAME adds one silent frame before an encode and one to two after it, which count toward the pause. */
const ADDED_SAMPLES = 2.5 * SAMPLES_PER_MP3_FRAME;

const lame = await WebAssembly.compile(await readFile(new URL(import.meta.resolve('wasm-media-encoders/wasm/mp3'))));
const encoder = await createEncoder('audio/mpeg', lame);

export function encodeClip({ samples, sampleRate }: Sound, { beforeSec, afterSec }: Silences): Clip {
  const outputSampleRate = mp3SampleRate(sampleRate);
  const before = Math.round(beforeSec * sampleRate);
  const after = Math.round(Math.max(0, afterSec - ADDED_SAMPLES / outputSampleRate) * sampleRate);
  const padded = new Float32Array(before + samples.length + after);
  padded.set(samples, before);

  encoder.configure({ channels: 1, sampleRate, bitrate: MP3_KILOBITS, outputSampleRate });
  const mp3 = Buffer.concat([encoder.encode([padded]).slice(), encoder.finalize()]);

  const { starts, frameSec } = findMp3Frames(mp3);
  const speechFromSec = before / sampleRate + CODEC_DELAY_SAMPLES / outputSampleRate;
  const speechToSec = speechFromSec + samples.length / sampleRate;
  return { mp3, lengthSec: starts.length * frameSec, speechFromSec, speechToSec };
}
