import { randomUUID } from 'node:crypto';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { pino } from 'pino';
import { afterAll, describe, expect, it } from 'vitest';
import { hear, orderOf, paragraph } from '../../test/support/recordings';
import { decodeMp3, findPauses, loudnessDb } from '../../test/support/sound';
import { startSpeech } from './startSpeech';

const VOICE = 'espeak-en-female';
const SENTENCE = 'The last ferry leaves the island at ten past six.';
const longRead = Array.from({ length: 2000 }, () => paragraph(SENTENCE));

const speech = await startSpeech({
  settings: { MODEL_HUB_URL: 'off', MODELS_DIR: join(tmpdir(), randomUUID()), SPEECH_PROCESSES: 2 },
  log: pino({ level: 'silent' }),
});
afterAll(() => speech.close());

describe('the speech service', () => {
  it('times each sentence once and in order, with the breaks of the SSML between them', async () => {
    const cutInTheOpening = 'On the evening that I took the ferry, the only other passenger was a woman.';
    const blocks = [
      { ...paragraph('Winter'), kind: 'heading' as const },
      paragraph(`${cutInTheOpening} ${SENTENCE}`),
      paragraph(SENTENCE),
    ];
    const { sentences, sound } = await hear(speech.record(orderOf(VOICE, blocks)));
    expect(sentences.map(({ block }) => block)).toEqual([0, 1, 1, 2]);
    expect(findPauses(sound, 0.27).slice(0, 3)).toMatchObject(
      [0.6, 0.28, 0.4].map((seconds, index) => ({
        seconds: expect.closeTo(seconds, 1),
        endSec: expect.closeTo(sentences[index + 1]?.startSec ?? NaN, 1),
      })),
    );
  });

  it('keeps the place of a sentence that has nothing to pronounce', async () => {
    const order = orderOf(VOICE, [paragraph('One.'), paragraph('Two.')]);
    order.utterances[0]?.runs.splice(0, 1, { text: ' ', emphasised: false });
    const { sentences } = await hear(speech.record(order));
    expect(sentences.map(({ startSec, endSec }) => endSec > startSec)).toEqual([false, true]);
  });

  it("finishes a short article while another account's long read goes on, and stops that one on abort", async () => {
    const aborter = new AbortController();
    const long = hear(speech.record(orderOf(VOICE, longRead, { signal: aborter.signal })));
    const short = await hear(speech.record(orderOf(VOICE, longRead.slice(0, 10), { accountId: 'bob' })));
    expect(short.sentences).toHaveLength(10);
    aborter.abort(new Error('Deleted'));
    await expect(long).rejects.toThrow('Deleted');
  });

  it('keeps a hundred recordings at once apart', async () => {
    const texts = Array.from({ length: 100 }, (_, index) => (index % 2 ? 'No.' : 'Not on your life, she said.'));
    const heard = await Promise.all(
      texts.map((text, index) => hear(speech.record(orderOf(VOICE, [paragraph(text)], { accountId: `${index % 7}` })))),
    );
    expect(heard.map(({ sound }) => sound.seconds > 1.5)).toEqual(texts.map((text) => text.length > 3));
  });

  it('previews a voice as a whole MP3', async () => {
    const sound = await decodeMp3(await speech.preview('espeak-de-male'));
    expect(sound.seconds).toBeGreaterThan(3);
    expect(Math.abs(loudnessDb(sound) + 20)).toBeLessThan(1.5);
  });

  it('refuses a voice that it does not have', async () => {
    await expect(hear(speech.record(orderOf('nobody', [paragraph(SENTENCE)])))).rejects.toMatchObject({
      code: 'VOICE_UNAVAILABLE',
    });
  });
});
