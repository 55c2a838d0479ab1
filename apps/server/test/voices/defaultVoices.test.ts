import { pino } from 'pino';
import { afterAll, describe, expect, it } from 'vitest';
import { prose } from '../../../../bench/prose';
import { parseSpeechSettings } from '../../src/platform/settings';
import { piperInputs, piperRewriting } from '../../src/speech/engines/piper/piperEngine';
import { openVoiceLibrary } from '../../src/speech/models/voiceLibrary';
import { readPiperConfig } from '../../src/speech/engines/piper/piperConfig';
import { piperIds } from '../../src/speech/engines/piper/piperIds';
import { startSpeech } from '../../src/speech/startSpeech';
import { hear, paragraph } from '../support/recordings';
import { compareWithOriginal, runLengthsWhenStretched } from '../support/rewrittenModels';
import { findPauses, loudnessDb, peakOf } from '../support/sound';
import { expectSoundPair } from '../support/voiceProof';

const settings = { ...parseSpeechSettings(process.env), SPEECH_PROCESSES: 2 };
const log = pino({ level: 'warn' });
const speech = await startSpeech({ settings, log });
const library = await openVoiceLibrary(settings, log);
afterAll(() => Promise.all([speech.close(), library.close()]));

const SENTENCE = 'We sat in the cabin and watched the harbour lights slide behind the headland.';
const mean = (values: number[]) => values.reduce((sum, value) => sum + value) / values.length;

it('the default voices are clearly female and male', () => expectSoundPair(speech, 'en'));

describe.each(['en_US-ljspeech-medium', 'en_US-john-medium'])('%s', (voiceId) => {
  /** The model draws its timing at random, so lengths and levels are the mean of several readings. */
  async function read(bold: { from: number; to: number }[]) {
    const blocks = Array.from({ length: 6 }, () => paragraph(SENTENCE, bold));
    const { sound, sentences } = await hear(speech, voiceId, blocks);
    const spans = sentences.map(({ startSec, endSec }) => ({ startSec, seconds: endSec - startSec }));
    return {
      seconds: mean(spans.map(({ seconds }) => seconds)),
      levelBetween: (from: number, to: number) =>
        mean(
          spans.map(({ startSec, seconds }) => loudnessDb(sound, startSec + from * seconds, startSec + to * seconds)),
        ),
    };
  }

  it('reads about 160 words a minute, every sentence equally loud and none clipped', async () => {
    const text = prose(200);
    const { sound, sentences } = await hear(
      speech,
      voiceId,
      text.map((block) => paragraph(block)),
    );
    const wordsPerMinute = (text.join(' ').split(' ').length / sound.seconds) * 60;
    expect(Math.abs(wordsPerMinute / 160 - 1)).toBeLessThan(0.15);
    for (const { startSec, endSec } of sentences)
      expect(Math.abs(loudnessDb(sound, startSec, endSec) + 20)).toBeLessThan(1.5);
    expect(peakOf(sound)).toBeLessThan(1);
  });

  it('pauses 600 ms after a heading and 400 ms after a paragraph, and nowhere else as long', async () => {
    const blocks = [
      { ...paragraph('The last ferry'), kind: 'heading' as const },
      paragraph(`${SENTENCE} Nobody came.`),
      paragraph('Nobody knew.'),
    ];
    const { sound, sentences } = await hear(speech, voiceId, blocks);
    expect(findPauses(sound, 0.36)).toMatchObject([
      { seconds: expect.closeTo(0.6, 1), endSec: expect.closeTo(sentences[1]?.startSec ?? NaN, 1) },
      { seconds: expect.closeTo(0.4, 1), endSec: expect.closeTo(sentences[3]?.startSec ?? NaN, 1) },
    ]);
  });

  it('says bold words slower and louder, and the words around them as usual', async () => {
    const [plain, allBold, middleBold] = await Promise.all([
      read([]),
      read([{ from: 0, to: SENTENCE.length }]),
      read([{ from: SENTENCE.indexOf('watched'), to: SENTENCE.indexOf(' slide') }]),
    ]);
    expect(allBold.seconds / plain.seconds).toBeGreaterThan(1.05);
    expect(allBold.levelBetween(0, 1) - plain.levelBetween(0, 1)).toBeGreaterThan(2);
    const lift = (from: number, to: number) => middleBold.levelBetween(from, to) - plain.levelBetween(from, to);
    expect(lift(0.3, 0.6) - mean([lift(0, 0.22), lift(0.7, 1)])).toBeGreaterThan(1);
  });

  it('stretches only the run that it is told to', async () => {
    const [before, stretched, after] = await runLengthsWhenStretched(await library.recipe(voiceId), 3);
    expect(stretched).toBeGreaterThan(2.1);
    expect(Math.max(before, after)).toBeLessThan(1.5);
  });

  it('gives the same samples rewritten as it does untouched, with its noise off', async () => {
    const { model } = await library.recipe(voiceId);
    const ids = await piperIds(`${SENTENCE} ${SENTENCE}`, await readPiperConfig(model));
    expect(await compareWithOriginal(model, piperRewriting, piperInputs(ids, [0, 1, 0]))).toEqual({
      rewritten: true,
      same: true,
    });
  });
});
