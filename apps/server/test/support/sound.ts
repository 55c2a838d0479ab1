import { MPEGDecoder } from 'mpg123-decoder';

export interface DecodedSound {
  samples: Float32Array;
  sampleRate: number;
  seconds: number;
}

const WINDOW_SEC = 0.005;
const SILENCE_DB = -60;

/** Decodes as a player would, and throws on a damaged frame. */
export async function decodeMp3(mp3: Uint8Array): Promise<DecodedSound> {
  const decoder = new MPEGDecoder();
  await decoder.ready;
  const { channelData, sampleRate, errors } = decoder.decode(new Uint8Array(mp3));
  decoder.free();
  const [samples] = channelData;
  if (!samples || errors.length > 0) throw new Error(`Not a sound MP3: ${errors[0]?.message}`);
  return { samples, sampleRate, seconds: samples.length / sampleRate };
}

function windowPowers({ samples, sampleRate }: DecodedSound, fromSec = 0, toSec = Infinity) {
  const powers: number[] = [];
  const windows = Math.floor((Math.min(toSec, samples.length / sampleRate) - fromSec) / WINDOW_SEC);
  const edge = (index: number) => Math.round((fromSec + index * WINDOW_SEC) * sampleRate);
  for (let index = 0; index < windows; index++) {
    const window = samples.subarray(edge(index), edge(index + 1));
    powers.push(window.reduce((sum, sample) => sum + sample * sample, 0) / window.length);
  }
  return powers;
}

const decibels = (power: number) => 10 * Math.log10(power);

/** The level while there is sound, in dB below full scale. Speech should be near -20; silence gives -Infinity. */
export function loudnessDb(sound: DecodedSound, fromSec?: number, toSec?: number): number {
  const sounding = windowPowers(sound, fromSec, toSec).filter((power) => decibels(power) > -40);
  return decibels(sounding.reduce((sum, power) => sum + power, 0) / Math.max(1, sounding.length));
}

export function peakOf({ samples }: DecodedSound): number {
  return samples.reduce((peak, sample) => Math.max(peak, Math.abs(sample)), 0);
}

/** The silences of at least `shortestSec`, in order. */
export function findPauses(sound: DecodedSound, shortestSec: number) {
  const pauses: { startSec: number; endSec: number; seconds: number }[] = [];
  let silent = 0;
  [...windowPowers(sound), 1].forEach((power, index) => {
    if (decibels(power) < SILENCE_DB) return silent++;
    const seconds = silent * WINDOW_SEC;
    if (seconds >= shortestSec)
      pauses.push({ startSec: index * WINDOW_SEC - seconds, endSec: index * WINDOW_SEC, seconds });
    silent = 0;
  });
  return pauses;
}
