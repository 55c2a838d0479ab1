import { randomUUID } from 'node:crypto';
import { setMaxListeners } from 'node:events';
import { mkdir, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { pino } from 'pino';
import { afterAll, describe, expect, it, onTestFinished, vi } from 'vitest';
import { hear, narrate, paragraph, playClips } from '../../test/support/recordings';
import { recordSentences } from '../../test/support/recordText';
import { decodeMp3, findPauses, loudnessDb } from '../../test/support/sound';
import { startSpeech } from './startSpeech';

const VOICE = 'espeak-en-female';
const SENTENCE = 'The last ferry leaves the island at ten past six.';
const longRead = Array.from({ length: 2000 }, () => paragraph(SENTENCE));

const log = pino({ level: 'silent' });
const startWith = (MODELS_DIR: string) =>
  startSpeech({ settings: { MODEL_HUB_URL: 'off', MODELS_DIR, SPEECH_PROCESSES: 2 }, log });

const speech = await startWith(join(tmpdir(), randomUUID()));
afterAll(() => speech.close());

describe('the speech service', () => {
  it('times each sentence once and in order, with the breaks of the SSML between them', async () => {
    const cutInTheOpening = 'On the evening that I took the ferry, the only other passenger was a woman.';
    const blocks = [
      { ...paragraph('Winter'), kind: 'heading' as const },
      paragraph(`${cutInTheOpening} ${SENTENCE}`),
      paragraph(SENTENCE),
    ];
    const { sentences, sound } = await hear(speech, VOICE, blocks, { withinSec: 0 });
    expect(sentences).toHaveLength(4);
    expect(findPauses(sound, 0.27).slice(0, 3)).toMatchObject(
      [0.6, 0.28, 0.4].map((seconds, index) => ({
        seconds: expect.closeTo(seconds, 1),
        endSec: expect.closeTo(sentences[index + 1]?.startSec ?? NaN, 1),
      })),
    );
  });

  it('keeps the place of a sentence that has nothing to pronounce', async () => {
    const narrated = narrate([paragraph('One.'), paragraph('Two.')]);
    narrated[0][0].runs.splice(0, 1, { text: ' ', emphasised: false });
    const { sentences } = await playClips(await recordSentences(speech, VOICE, narrated));
    expect(sentences.map(({ startSec, endSec }) => endSec > startSec)).toEqual([false, true]);
  });

  it('speaks what is due now before a long read that is due later, and stops that one on abort', async () => {
    const aborter = new AbortController();
    setMaxListeners(Infinity, aborter.signal);
    const recorder = await speech.openRecorder(VOICE);
    const later = { dueSec: Date.now(), signal: aborter.signal };
    const long = Promise.all(narrate(longRead).map((sentence) => recorder.record(sentence, later)));
    expect((await hear(speech, VOICE, longRead.slice(0, 10))).sentences).toHaveLength(10);
    aborter.abort(new Error('Deleted'));
    await expect(long).rejects.toThrow('Deleted');
  });

  it('keeps a hundred recordings at once apart', async () => {
    const texts = Array.from({ length: 100 }, (_, index) => (index % 2 ? 'No.' : 'Not on your life, she said.'));
    const heard = await Promise.all(texts.map((text) => hear(speech, VOICE, [paragraph(text)])));
    expect(heard.map(({ sound }) => sound.seconds > 1.5)).toEqual(texts.map((text) => text.length > 3));
  });

  it('previews a voice as a whole MP3', async () => {
    const sound = await decodeMp3(await speech.preview('espeak-de-male'));
    expect(sound.seconds).toBeGreaterThan(3);
    expect(Math.abs(loudnessDb(sound) + 20)).toBeLessThan(1.5);
  });

  it('refuses a voice that it does not have', async () => {
    await expect(speech.openRecorder('nobody')).rejects.toMatchObject({
      code: 'VOICE_UNAVAILABLE',
    });
  });

  it('starts with a basic voice in place of a default one whose model file is corrupt', async () => {
    const folder = join(tmpdir(), randomUUID());
    const model = join(folder, 'rhasspy/piper-voices/en/en_US/john/medium/en_US-john-medium.onnx');
    const inference = { noise_scale: 0, length_scale: 1, noise_w: 0 };
    const config = {
      audio: { sample_rate: 22_050 },
      espeak: { voice: 'en' },
      inference,
      phoneme_id_map: {},
      num_speakers: 1,
    };
    await mkdir(dirname(model), { recursive: true });
    onTestFinished(() => rm(folder, { recursive: true }));
    await writeFile(model, 'not a model');
    await writeFile(`${model}.json`, JSON.stringify(config));
    const warn = vi.spyOn(log, 'warn');
    const mended = await startWith(folder);
    await mended.close();
    expect(warn).toHaveBeenCalledWith(expect.anything(), 'en_US-john-medium is withdrawn');
    expect(mended.voices().filter(({ language, gender }) => language === 'en' && gender === 'male')).toMatchObject([
      { id: 'espeak-en-male' },
    ]);
  });
});
