import { describe, expect, it } from 'vitest';
import { playClips } from '../../../test/support/recordings';
import { findPauses } from '../../../test/support/sound';
import { encodeClip } from './encodeClip';

function beep(sampleRate: number, length = 4321, afterSec = 0.3) {
  const samples = Float32Array.from({ length }, (_, at) => 0.5 * Math.sin((2 * Math.PI * 1000 * at) / sampleRate));
  return encodeClip({ samples, sampleRate }, { beforeSec: 0.1, afterSec });
}

async function lastTimingErrorMs(clips) {
  const { sentences, sound } = await playClips(clips);
  const { startSec } = sentences.at(-1);
  const searchFrom = Math.round((startSec - 0.2) * sound.sampleRate);
  const onset = searchFrom + sound.samples.subarray(searchFrom).findIndex((sample) => sample > 0.25);
  return Math.abs(onset / sound.sampleRate - startSec) * 1000;
}

describe('clips laid end to end', () => {
  it('are headerless mono at a constant 48 kbit/s, so that bytes map to time', async () => {
    const { mp3, sound } = await playClips([beep(22_050, 50_000), beep(22_050, 90_000)]);
    expect(mp3.subarray(0, 4).toString('hex')).toBe('fff360c4');
    expect(mp3.toString('latin1')).not.toMatch(/Xing|Info/);
    expect(mp3.length / sound.seconds).toBeCloseTo(6000, 0);
  });

  it.each([16_000, 22_050, 24_000, 44_100])('have their sentences where the timings say, from %i Hz', async (rate) => {
    expect(await lastTimingErrorMs([4000, 4321, 5000].map((length) => beep(rate, length)))).toBeLessThan(2);
  });

  it('have not drifted from their timings after 30 minutes', async () => {
    expect(await lastTimingErrorMs(Array(350).fill(beep(22_050, 4321, 5.0001)))).toBeLessThan(2);
  });

  it('have one unbroken pause of the right length at each join, whatever their lengths', async () => {
    const { sound } = await playClips(Array.from({ length: 12 }, (_, index) => beep(22_050, 4000 + index * 53)));
    const pauses = findPauses(sound, 0.02).slice(1, -1);
    expect(pauses.map(({ seconds }) => seconds)).toEqual(Array(11).fill(expect.closeTo(0.39, 1)));
  });
});
