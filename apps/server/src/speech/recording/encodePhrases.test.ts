import { afterAll, describe, expect, it } from 'vitest';
import { hear } from '../../../test/support/recordings';
import { Mp3Encoders } from '../sound/mp3Encoders';
import { encodePhrases } from './encodePhrases';

const encoders = new Mp3Encoders(1);
afterAll(() => encoders.close());

async function* beeps(count: number, pauseSec: number, sampleRate: number) {
  const samples = Float32Array.from(
    { length: 4321 },
    (_, at) => 0.5 * Math.sin((2 * Math.PI * 1000 * at) / sampleRate),
  );
  for (let block = 0; block < count; block++) {
    const phrase = { runs: [], place: { block, from: 0, to: 1 }, endsSentence: true, pauseSec, earliestSec: 0 };
    yield { samples, sampleRate, phrase };
  }
}

async function lastTimingErrorMs(count: number, pauseSec: number, sampleRate: number) {
  const { sentences, sound } = await hear(encodePhrases(beeps(count, pauseSec, sampleRate), encoders));
  const startSec = sentences.at(-1)?.startSec ?? NaN;
  const searchFrom = Math.round((startSec - 0.2) * sound.sampleRate);
  const onset = searchFrom + sound.samples.subarray(searchFrom).findIndex((sample) => sample > 0.25);
  return Math.abs(onset / sound.sampleRate - startSec) * 1000;
}

describe('the MP3 of a recording', () => {
  it('is headerless mono at a constant 48 kbit/s, so that bytes map to time', async () => {
    const { mp3, sound } = await hear(encodePhrases(beeps(10, 0.4, 22_050), encoders));
    expect(mp3.subarray(0, 4).toString('hex')).toBe('fff360c4');
    expect(mp3.subarray(0, 200).toString('latin1')).not.toMatch(/Xing|Info/);
    expect(mp3.length / sound.seconds).toBeCloseTo(6000, 0);
  });

  it.each([16_000, 22_050, 24_000, 44_100])(
    'has its sentences where the timings say, from %i Hz',
    async (sampleRate) => {
      expect(await lastTimingErrorMs(5, 0.4, sampleRate)).toBeLessThan(2);
    },
  );

  it('has not drifted from its timings after 30 minutes', async () => {
    expect(await lastTimingErrorMs(350, 5.0001, 22_050)).toBeLessThan(2);
  });
});
