import { pino } from 'pino';
import { afterAll, expect, it } from 'vitest';
import { supplyKokoroVoices } from '../../../../dev/kokoroVoices';
import { parseSpeechSettings } from '../../src/platform/settings';
import { startSpeech } from '../../src/speech/startSpeech';
import { hear, paragraph } from '../support/recordings';
import { findPauses } from '../support/sound';

const settings = { ...parseSpeechSettings(process.env), SPEECH_PROCESSES: 1 };
await supplyKokoroVoices(settings);
const speech = await startSpeech({ settings, log: pino({ level: 'warn' }) });
afterAll(() => speech.close());

const texts = {
  en: 'We were alone - nearly alone--and no one knew . . . all was well\nonly the rain ran on',
  zh: '下班后，我买了牛奶、面包、鸡蛋，就回家了。',
};

it.each([
  ['en_US-ljspeech-medium', 'en'],
  ['en_US-john-medium', 'en'],
  ['kokoro-af_heart', 'en'],
  ['kokoro-zf_xiaobei', 'zh'],
  ['kokoro-zm_yunxi', 'zh'],
])('%s pauses at every dash, ellipsis, line of verse and Chinese comma', async (voiceId, language) => {
  const { sound } = await hear(speech, voiceId, [paragraph(texts[language])], { language });
  const within = findPauses(sound, 0.09).filter(({ startSec, endSec }) => startSec > 0 && endSec < sound.seconds - 0.1);
  expect(within.length).toBeGreaterThanOrEqual(4);
});
