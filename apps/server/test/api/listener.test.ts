import { randomUUID } from 'node:crypto';
import { setTimeout as pause } from 'node:timers/promises';
import { articleWithTextSchema, soundSourceSchema } from '@earmark/contract';
import { eq } from 'drizzle-orm';
import { afterEach, describe, expect, it, vi } from 'vitest';
import { sentenceClaims, users } from '../../src/platform/schema';
import { BACKLOG_DELAY_SEC } from '../../src/preparation/speaking/runPlans';
import { SpeechPool } from '../../src/speech/pool/speechPool';
import { decodeMp3, findPauses } from '../support/sound';
import { playlistAt, streamedMp3 } from '../support/streams';
import { fetchBytes, saveUntilPlayable, secondsUsed, startTestServer } from '../support/testServer';

const server = await startTestServer();
const { db, jobs } = server.platform;
const [FEMALE, MALE] = ['espeak-en-female', 'espeak-en-male'];

/** Makes the server as busy as can be: until it is released, it speaks only what goes ahead of the backlog. */
let backlogHeld = false;
const { speak } = SpeechPool.prototype;
vi.spyOn(SpeechPool.prototype, 'speak').mockImplementation(async function (request, ticket) {
  const isBacklog = () => ticket.dueSec > Date.now() / 1000 + BACKLOG_DELAY_SEC / 2;
  await vi.waitUntil(() => !backlogHeld || !isBacklog() || ticket.signal.aborted, { timeout: 180_000, interval: 20 });
  return speak.call(this, request, ticket);
});

const cleanUps = [];
afterEach(async () => {
  await Promise.all(cleanUps.splice(0).map((cleanUp) => cleanUp()));
  backlogHeld = false;
});

async function startOnBusyServer(words = 900, options = { tier: 'premium' }, paragraphs?) {
  backlogHeld = true;
  const listener = await server.listener(options);
  const audio = await saveUntilPlayable(listener, server.site.publish({ words, paragraphs }).url);
  const article = articleWithTextSchema.parse(await listener.api.get(`/articles/${audio.articleId}`));
  cleanUps.push(() => listener.api.delete(`/articles/${article.id}`));
  const speakIn = (voiceId, more?) => listener.api.post(`/articles/${article.id}/audio`, { voiceId, ...more });
  return { listener, audio, article, speakIn, late: Math.floor(article.sentences.length * 0.8) };
}

const report = async ({ api }, { id }, sentence, speed = 1) =>
  soundSourceSchema.parse(await api.put(`/audio/${id}/listener`, { sentence, speed }));

async function listenAt(listener, audio, sentence) {
  for (;;) {
    const source = await report(listener, audio, sentence);
    if (source.url) return source;
  }
}

describe('a listener far into an unfinished article', () => {
  it('hears that sentence before the ones above it, in a stream that is the tail of the finished file', async () => {
    const { listener, audio, article, late } = await startOnBusyServer();

    const { url, startSec, lengthsSec } = await listenAt(listener, audio, late);

    expect(lengthsSec).toHaveLength(article.sentences.length);
    expect(lengthsSec[late - 1]).toBeNull();
    const [leadIn] = findPauses(await decodeMp3(await streamedMp3(url)), 0.05);
    expect(leadIn).toMatchObject({ startSec: 0, endSec: expect.closeTo(startSec, 1) });

    backlogHeld = false;
    const file = await fetchBytes((await listener.settled(article.id)).audio.fileUrl);
    const tail = await streamedMp3(url);
    expect(await playlistAt(url)).toContain('#EXT-X-ENDLIST');
    expect(tail.equals(file.subarray(-tail.length))).toBe(true);

    const { sentences, fileUrl, durationSec } = await listener.api.get(`/audio/${audio.id}`);
    expect(sentences).toMatchObject(article.sentences);
    expect(await report(listener, audio, late)).toMatchObject({ url: fileUrl, startSec: sentences[late].startSec });
    expect(sentences[late].startSec - startSec).toBeCloseTo((file.length - tail.length) / 6000, 1);
    expect(lengthsSec[late]).toBeCloseTo(sentences[late + 1].startSec - sentences[late].startSec, 2);
    expect(await secondsUsed(listener)).toBe(durationSec);
  });

  it('is kept well ahead, also through sentences that the backlog had taken', async () => {
    const { listener, audio } = await startOnBusyServer();
    await listenAt(listener, audio, 0);
    const leadSec = async () => (await listener.api.get(`/audio/${audio.id}`)).sentences.at(-1).endSec;
    await expect
      .poll(async () => (await report(listener, audio, 0, 2)) && leadSec(), { interval: 500 })
      .toBeGreaterThan(80);
  });

  it('is given as much sound to start with as their player needs', async () => {
    const { listener, audio, late } = await startOnBusyServer(
      900,
      undefined,
      Array.from({ length: 30 }, (_, day) => `It is day ${day}. The tide is out. We walk on the sand. Nobody speaks.`),
    );
    const ask = () => listener.api.put(`/audio/${audio.id}/listener`, { sentence: late, speed: 0.5, leadReloads: 3 });
    const url = await vi.waitUntil(async () => (await ask()).url, { timeout: 60_000 });
    expect((await decodeMp3(await streamedMp3(url))).seconds).toBeGreaterThanOrEqual(5.9);
  });

  it("is refused a sentence that the article lacks, and another account's audio", async () => {
    const { listener, audio, article, speakIn } = await startOnBusyServer();
    const sentence = article.sentences.length;
    await expect(report(listener, audio, sentence)).rejects.toThrow(`numbered 0 to ${sentence - 1}`);
    await expect(speakIn(MALE, { sentence })).rejects.toThrow('INVALID_REQUEST');
    const stranger = await server.listener();
    await expect(report(stranger, audio, 0)).rejects.toThrow('404');
    await expect(stranger.api.get(`/articles/${article.id}/audio`)).rejects.toThrow('404');
  });
});

describe('a change of voice in mid-article', () => {
  it('begins at the given sentence, and can leave the default alone', async () => {
    const { listener, speakIn, late } = await startOnBusyServer();
    const male = await speakIn(MALE, { sentence: late, makeDefault: false });
    const { lengthsSec, audio } = await listenAt(listener, male, late);

    expect(lengthsSec.findIndex(Boolean)).toBe(late);
    expect(audio.streamUrl).toBeNull();
    expect((await listener.api.get('/voices?language=en')).voices.find(({ chosen }) => chosen).id).toBe(FEMALE);
  });

  it('stops the old voice and charges what it spoke, which stays playable; going back resumes it', async () => {
    const { listener, audio, article, speakIn, late } = await startOnBusyServer();
    const opening = await streamedMp3(audio.streamUrl);
    await speakIn(MALE);
    backlogHeld = false;
    const changed = await listener.settled(article.id);

    const left = changed.audios.find(({ id }) => id === audio.id);
    expect(left.durationSec).toBeLessThan(60);
    expect(changed.spokenVoiceIds).toEqual([MALE]);
    expect(await listener.api.get(`/articles/${article.id}/audio`)).toEqual({ audios: changed.audios });
    expect((await report(listener, left, 0)).url).toBe(audio.streamUrl);
    expect((await report(listener, left, late)).url).toBeNull();
    expect(await secondsUsed(listener)).toBe(left.durationSec + changed.audio.durationSec);

    await speakIn(FEMALE);
    const resumed = (await listener.settled(article.id)).audio;
    expect(resumed.id).toBe(audio.id);
    expect(opening.equals((await fetchBytes(resumed.fileUrl)).subarray(0, opening.length))).toBe(true);
    expect(await secondsUsed(listener)).toBe(resumed.durationSec + changed.audio.durationSec);
  });

  it('is quoted without the minutes that a voice spoke before it was left', async () => {
    const { listener, audio, article, speakIn } = await startOnBusyServer();
    const quoteFor = async (voiceId) => {
      await listener.api.put('/account/voice', { voiceId });
      return (await listener.api.post('/revoicing/quote', { articleIds: [article.id] })).minutes;
    };
    await vi.waitUntil(async () => (await report(listener, audio, 0, 3)).audio.durationSec > 120, { timeout: 60_000 });
    const wholeMinutes = await quoteFor(MALE);
    await speakIn(MALE);

    expect(wholeMinutes).toBe(6);
    expect(await quoteFor(FEMALE)).toBe(wholeMinutes - 2);
  });

  it('can use the minutes that the old voice had reserved', async () => {
    const { speakIn } = await startOnBusyServer(3200, { tier: 'free' });
    expect(await speakIn(MALE)).toMatchObject({ voiceId: MALE });
  });
});

it('counts each further opening of an audio as listening, so that ordering them cannot pass the backlog', async () => {
  const { listener, article, speakIn } = await startOnBusyServer(3000);
  const hasDebt = async () =>
    (await db.select().from(users).where(eq(users.id, listener.account.id)))[0].priorityUntilSec > 0;
  expect(await hasDebt()).toBe(false);

  // An opening has nothing to speak where the backlog has got to first.
  let sentence = 0;
  await vi.waitUntil(
    async () => {
      sentence = (sentence + 37) % article.sentences.length;
      await speakIn(FEMALE, { sentence });
      return hasDebt();
    },
    { timeout: 60_000, interval: 300 },
  );
});

it("finishes an article whose listener has gone when a dead worker's job for them is tried again", async () => {
  const { listener, audio, article } = await startOnBusyServer(600);
  const last = article.sentences.length - 1;
  const claim = { audioId: audio.id, sentence: last, jobId: randomUUID(), runId: randomUUID(), dueSec: 1 };
  await db
    .insert(sentenceClaims)
    .values(claim)
    .onConflictDoUpdate({ target: [sentenceClaims.audioId, sentenceClaims.sentence], set: claim });
  backlogHeld = false;
  await expect.poll(async () => (await listener.api.get(`/audio/${audio.id}`)).sentences).toHaveLength(last);
  await pause(2500);

  await db.delete(sentenceClaims).where(eq(sentenceClaims.jobId, claim.jobId));
  await jobs.send(db, 'speak-for-listener', { userId: listener.account.id, audioId: audio.id });
  expect(await listener.settled(article.id)).toMatchObject({ state: 'ready' });
});

it('reserves for long figures by the words that they are read as', async () => {
  const figures = 'The count rose from 1,234,567,891 to 9,876,543,219 and then fell to 5,555,555,555 in the spring.';
  const { url } = server.site.publish({
    paragraphs: Array.from({ length: 8 }, (_, day) => `On day ${day}: ${figures}`),
  });
  const listener = await server.listener({ secondsUsed: 28 * 60 });
  expect(await listener.save(url)).toMatchObject({ estMinutes: 1, errorCode: 'QUOTA_EXCEEDED' });
});

it("speaks one account's articles one after another, and takes turns with another account's", async () => {
  const { listener, audio: first } = await startOnBusyServer(3000);
  const second = await saveUntilPlayable(listener, server.site.publish({ words: 3000 }).url);
  cleanUps.push(() => listener.api.delete(`/articles/${second.articleId}`));
  const other = await startOnBusyServer(300);
  backlogHeld = false;

  await other.listener.settled(other.article.id);

  const [firstNow, secondNow] = await Promise.all([first, second].map(({ id }) => listener.api.get(`/audio/${id}`)));
  expect(firstNow.durationSec).toBeGreaterThan(3 * secondNow.durationSec);
  expect(secondNow.complete).toBe(false);
});

it('sends text and timings compressed', async () => {
  const { listener, article } = await startOnBusyServer();
  const response = await fetch(`${server.origin}/articles/${article.id}`, {
    headers: { authorization: `Bearer ${listener.token}` },
  });
  expect(response.headers.get('content-encoding')).toBe('gzip');
});
