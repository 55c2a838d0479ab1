import { languageNames, languages } from '@earmark/contract';
import { pino } from 'pino';
import { afterAll, describe, it } from 'vitest';
import { supplyKokoroVoices } from '../../../../dev/kokoroVoices';
import { parseSpeechSettings } from '../../src/platform/settings';
import { startSpeech } from '../../src/speech/startSpeech';
import { expectSoundPair, expectSoundVoice } from '../support/voiceProof';

const settings = parseSpeechSettings(process.env);
await supplyKokoroVoices(settings);
const speech = await startSpeech({ settings, log: pino({ level: 'warn' }) });
afterAll(() => speech.close());

describe.each(languages.map((language) => [languageNames[language], language] as const))('%s', (_, language) => {
  it('standard voices are clearly female and male, and even in pace and loudness', () =>
    expectSoundPair(speech, language));

  const premium = speech.voices().filter((voice) => voice.language === language && voice.premium);
  it.each(premium)('$id sounds $gender, and is even in pace and loudness', async (voice) => {
    await expectSoundVoice(speech, voice);
  });
});
