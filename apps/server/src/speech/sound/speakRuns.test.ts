import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { basicRecipe, narrate, paragraph } from '../../../test/support/recordings';
import { findPauses, loudnessDb, peakOf } from '../../../test/support/sound';
import type { SpokenRun } from '../../narration/utterance';
import { joinSamples } from '../engines/joinSamples';
import { loadEngine } from '../engines/loadEngine';
import { speakRuns } from './speakRuns';

const sampleRate = 8000;
const plain = (text: string) => ({ text, emphasised: false });

/** Has an engine hum each [seconds, amplitude] in turn, for longer when it is asked to go slower. */
async function hum(parts: [number, number][], runs: SpokenRun[] = [plain('Hum.')]) {
  const tone = (seconds: number, amplitude: number) =>
    Float32Array.from({ length: seconds * sampleRate }, (_, at) => amplitude * Math.sin((at * Math.PI) / 4));
  const speak = async (_text: string, { rate }: { rate: number }) =>
    joinSamples(parts.map(([seconds, amplitude]) => tone(seconds / rate, amplitude)));
  const sound = await speakRuns({ sampleRate, speak, release: async () => undefined }, runs, basicRecipe);
  return { ...sound, seconds: sound.samples.length / sampleRate };
}

describe('the sound of an utterance', () => {
  it("loses the voice's own silence and hiss at both ends", async () => {
    const sound = await hum([
      [0.3, 0],
      [1, 0.5],
      [0.5, 0.001],
    ]);
    expect(sound.seconds).toBeCloseTo(1.02);
  });

  it('keeps a short pause within it, and shortens one that would pass for a paragraph break', async () => {
    const sound = await hum([
      [1, 0.5],
      [0.15, 0],
      [1, 0.5],
      [0.7, 0],
      [1, 0.5],
    ]);
    expect(findPauses(sound, 0.1).map(({ seconds }) => seconds)).toEqual([0.15, 0.24]);
  });

  it.each(['one – two', 'one… two', '牛奶、面包'])('pauses in "%s", also when the voice runs on', async (text) => {
    const samples = Float32Array.from({ length: 2 * sampleRate }, (_, at) => Math.sin((at * Math.PI) / 4));
    const speakPaced = async () => ({ samples, runEnds: [sampleRate, samples.length] });
    const sound = await speakRuns({ sampleRate, speakPaced }, [plain(text)], basicRecipe);
    expect(findPauses(sound, 0.1)).toMatchObject([{ startSec: expect.closeTo(0.95, 1), seconds: 0.16 }]);
  });

  it.each([
    ['en', 'We were alone, nobody knew'],
    ['en', 'We were alone - nobody knew'],
    ['en', 'We were alone . . . nobody knew'],
    ['zh', '牛奶、面条'],
    ['zh', '我来了，你呢'],
  ])('has a pause where a basic %s voice reads "%s"', async (language, text) => {
    const recipe = { ...basicRecipe, dialect: language === 'zh' ? 'cmn-latn-pinyin' : language };
    const [[{ runs }]] = narrate([paragraph(text)], language);
    expect(findPauses(await speakRuns(await loadEngine(recipe), runs, recipe), 0.1)).toHaveLength(1);
  });

  it.each([0.02, 0.3, 1])('comes out equally loud from an amplitude of %f', async (amplitude) => {
    expect(loudnessDb(await hum([[1, amplitude]]))).toBeCloseTo(-20, 0);
  });

  it('is slower with an emphasised run, and louder only there', async () => {
    const sound = await hum([[3, 0.5]], [plain('one '), { text: 'two ', emphasised: true }, plain('six.')]);
    expect(sound.seconds).toBeCloseTo(3.14, 1);
    expect(loudnessDb(sound, 0.1, 0.9)).toBeCloseTo(-20, 0);
    expect(loudnessDb(sound, 1.2, 1.9)).toBeCloseTo(-17, 0);
    expect(loudnessDb(sound, 2.2, 3)).toBeCloseTo(-20, 0);
  });

  it('never clips, however sudden its peaks', async () => {
    const part = fc.tuple(fc.constantFrom(0.001, 0.013, 0.4), fc.constantFrom(0, 0.01, 0.05, 1));
    await fc.assert(
      fc.asyncProperty(fc.array(part), async (parts) => {
        expect(peakOf(await hum(parts, [{ text: 'Bang!', emphasised: true }]))).toBeLessThan(0.85);
      }),
      { seed: 1 },
    );
  });

  it('is empty when there is nothing to hear', async () => {
    expect((await hum([[1, 0]])).seconds).toBe(0);
  });

  it('is refused when a damaged model gives no numbers', async () => {
    await expect(hum([[1, NaN]])).rejects.toThrow('not numbers');
  });
});
