import type { Language, VoiceDetails } from '@earmark/contract';
import { expect } from 'vitest';
import { previewTexts } from '../../src/speech/catalogue/previews';
import type { SpeechService } from '../../src/speech/speechService';
import { medianPitch } from './pitch';
import { recordText } from './recordText';
import { decodeMp3, loudnessDb } from './sound';

const english =
  'The council agreed on Tuesday to reopen the old railway bridge, which has been closed since the floods. ' +
  'Engineers expect the repairs to take about a year and to cost less than a new crossing would.';

/** The ranges of women's and men's speaking voices overlap a little. */
const pitchHz = { female: [135, 400], male: [70, 180] };

function expectWithin(value: number, [least, most]: number[], what: string) {
  expect.soft(value, what).toBeGreaterThanOrEqual(least);
  expect.soft(value, what).toBeLessThanOrEqual(most);
}

/** Checks a voice's pace, its loudness and that its pitch suits its gender. Returns the pitch. */
export async function expectSoundVoice(speech: SpeechService, voice: VoiceDetails): Promise<number> {
  const { id, language, gender } = voice;
  const sound = await decodeMp3(await recordText(speech, voice, language === 'en' ? english : previewTexts[language]));
  if (language === 'en')
    expectWithin((60 * english.split(' ').length) / sound.seconds, [136, 184], `${id}: words a minute`);
  // Every preview says about the same, which takes six seconds in English.
  else expectWithin(sound.seconds, [4.5, 8.5], `${id}: seconds`);
  expectWithin(loudnessDb(sound), [-22, -18], `${id}: loudness`);
  const pitch = medianPitch(sound);
  expectWithin(pitch, pitchHz[gender], `${id}: pitch`);
  return pitch;
}

/** Checks a language's standard voices, and that they are at least five semitones apart. */
export async function expectSoundPair(speech: SpeechService, language: Language) {
  const pair = speech.voices().filter((voice) => voice.language === language && !voice.premium);
  pair.sort((a, b) => a.gender.localeCompare(b.gender));
  expect(pair.map(({ gender }) => gender)).toEqual(['female', 'male']);
  const [female, male] = await Promise.all(pair.map((voice) => expectSoundVoice(speech, voice)));
  expect(12 * Math.log2(female / male)).toBeGreaterThan(5);
}
