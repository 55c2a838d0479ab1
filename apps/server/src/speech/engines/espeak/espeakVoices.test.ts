import { randomUUID } from 'node:crypto';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { languages } from '@earmark/contract';
import { pino } from 'pino';
import { afterAll, it } from 'vitest';
import { expectSoundPair } from '../../../../test/support/voiceProof';
import { startSpeech } from '../../startSpeech';

const settings = { MODEL_HUB_URL: 'off', MODELS_DIR: join(tmpdir(), randomUUID()), SPEECH_PROCESSES: 1 };
const speech = await startSpeech({ settings, log: pino({ level: 'warn' }) });
afterAll(() => speech.close());

it.each(languages)('without any model, %s has a female and a male voice of even pace and loudness', (language) =>
  expectSoundPair(speech, language),
);
