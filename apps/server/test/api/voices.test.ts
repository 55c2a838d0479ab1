import { languages, voiceListSchema } from '@earmark/contract';
import { eq } from 'drizzle-orm';
import { afterEach, describe, expect, it } from 'vitest';
import { audios } from '../../src/platform/schema';
import { DAY_MS } from '../../src/platform/time';
import { MOST_WAITS_FOR_VOICE } from '../../src/preparation/speaking/setbacks';
import { offeredVoices, publishVoices } from '../../src/voices/offeredVoices';
import { decodeMp3 } from '../support/sound';
import { fetchBytes, secondsUsed, startTestServer } from '../support/testServer';

const server = await startTestServer();
const { db } = server.platform;
const offered = await offeredVoices(db);
const [female, male] = ['female', 'male'].map((gender) =>
  offered.find((voice) => voice.language === 'en' && voice.gender === gender),
);
afterEach(() => publishVoices(db, offered));

/** Without a model there is no premium voice, so the basic male one plays that part. */
const makeMalePremium = () =>
  publishVoices(
    db,
    offered.map((voice) => ({ ...voice, premium: voice === male })),
  );
const voicesOf = async ({ api }, language = '') =>
  voiceListSchema.parse(await api.get(`/voices?language=${language}`)).voices;
const chosenIn = async (listener, language) => (await voicesOf(listener, language)).filter(({ chosen }) => chosen);
const speakIn = ({ api }, { id }, voice) => api.post(`/articles/${id}/audio`, { voiceId: voice.id });

async function listenerWithArticle(options?) {
  const listener = await server.listener(options);
  return [listener, await listener.save(server.site.publish().url)] as const;
}

describe('the voice list', () => {
  it('unlocks one female and one male voice in each of the 28 languages for a free account', async () => {
    const unlocked = (await voicesOf(await server.listener())).filter(({ locked }) => !locked);
    expect(languages).toHaveLength(28);
    expect(unlocked.map(({ language, gender }) => `${language} ${gender}`).sort()).toEqual(
      languages.flatMap((language) => [`${language} female`, `${language} male`]).sort(),
    );
  });

  it.each([
    ['pt-BR', ['pt', 'pt']],
    ['NB_no', ['no', 'no']],
    ['sw', []],
  ])('filters by the tag %s', async (tag, expected) => {
    expect((await voicesOf(await server.listener(), tag)).map(({ language }) => language)).toEqual(expected);
  });

  it('has a free spoken preview, for a locked voice too', async () => {
    await makeMalePremium();
    const listener = await server.listener();
    const { previewUrl } = (await voicesOf(listener, 'en')).find(({ locked }) => locked);

    const [preview, repeat] = await Promise.all([
      fetchBytes(previewUrl),
      fetchBytes(previewUrl, { range: 'bytes=0-1' }),
    ]);
    expect((await decodeMp3(preview)).seconds).toBeGreaterThan(2);
    expect(repeat).toEqual(preview.subarray(0, 2));
    expect(await secondsUsed(listener)).toBe(0);
  });
});

describe('the default voice', () => {
  it('of one language changes no other', async () => {
    const listener = await server.listener();
    const account = await listener.api.put('/account/voice', { voiceId: 'espeak-de-male' });
    expect(account.voiceGender).toBe('female');
    expect((await chosenIn(listener, '')).filter(({ gender }) => gender === 'male')).toMatchObject([
      { language: 'de' },
    ]);
  });

  it('reads new articles, and follows the female or male preference where none was chosen', async () => {
    const listener = await server.listener();
    const [french] = await chosenIn(listener, 'fr');
    await listener.api.put('/account/voice', { voiceId: french.id });
    await listener.api.patch('/account', { voiceGender: 'male' });

    const [german] = await chosenIn(listener, 'de');
    expect(german.gender).toBe('male');
    expect(await chosenIn(listener, 'fr')).toMatchObject([{ gender: 'female' }]);
    expect(await listener.save(server.site.publish({ language: 'de' }).url)).toMatchObject({
      audio: { voiceId: german.id },
    });
  });
});

describe("changing an article's voice", () => {
  it('is charged once, has the same sentences, and going back is free and immediate', async () => {
    const [listener, article] = await listenerWithArticle();
    const [ordered, repeated] = await Promise.all([speakIn(listener, article, male), speakIn(listener, article, male)]);
    const changed = await listener.settled(article.id);
    const placesOf = async ({ id }) =>
      (await listener.api.get(`/audio/${id}`)).sentences.map(({ block, from }) => [block, from]);

    expect([ordered.id, repeated.id]).toEqual([changed.audio.id, changed.audio.id]);
    expect(changed.spokenVoiceIds.sort()).toEqual([female.id, male.id]);
    expect(await placesOf(changed.audio)).toEqual(await placesOf(article.audio));
    expect(await chosenIn(listener, 'en')).toMatchObject([{ id: male.id }]);

    expect(await speakIn(listener, article, female)).toMatchObject({ id: article.audio.id, complete: true });
    expect(await secondsUsed(listener)).toBe(article.audio.durationSec + changed.audio.durationSec);
  });

  it('leaves the article and the default as they were when minutes run out', async () => {
    const [listener, article] = await listenerWithArticle({ secondsUsed: 29 * 60 });
    await expect(speakIn(listener, article, male)).rejects.toThrow('QUOTA_EXCEEDED');
    expect(await listener.settled(article.id)).toMatchObject({ state: 'ready', audio: { id: article.audio.id } });
    expect(await chosenIn(listener, 'en')).toMatchObject([{ id: female.id }]);
  });

  it('returns to the old audio, with the minutes, when the new voice is withdrawn', async () => {
    const broken = { ...male, id: 'unobtainable', premium: true };
    await publishVoices(db, [...offered, broken]);
    const [listener, article] = await listenerWithArticle({ tier: 'premium' });
    await speakIn(listener, article, male);
    await listener.settled(article.id);
    await speakIn(listener, article, female);
    const charged = await secondsUsed(listener);

    const { id } = await speakIn(listener, article, broken);
    await publishVoices(db, offered);
    const setbacksSoFar = async () => (await db.select().from(audios).where(eq(audios.id, id)))[0].setbacks;
    await expect.poll(setbacksSoFar).toBeGreaterThan(1);
    await db.update(audios).set({ setbacks: MOST_WAITS_FOR_VOICE }).where(eq(audios.id, id));

    expect(await listener.settled(article.id)).toMatchObject({ state: 'ready', audio: { id: article.audio.id } });
    expect(await secondsUsed(listener)).toBe(charged);
  });

  it('refuses a locked voice, an unknown one and one of another language', async () => {
    await makeMalePremium();
    const [listener, article] = await listenerWithArticle();
    await expect(speakIn(listener, article, male)).rejects.toThrow(/403.*VOICE_LOCKED/);
    await expect(listener.api.put('/account/voice', { voiceId: male.id })).rejects.toThrow(/403.*VOICE_LOCKED/);
    await expect(speakIn(listener, article, { id: 'nobody' })).rejects.toThrow('VOICE_UNAVAILABLE');
    await expect(speakIn(listener, article, (await voicesOf(listener, 'de'))[0])).rejects.toThrow(
      'VOICE_LANGUAGE_MISMATCH',
    );
  });

  it('keeps premium audio playable after the subscription ends', async () => {
    await makeMalePremium();
    const [listener, article] = await listenerWithArticle({ tier: 'premium' });
    const { id } = await speakIn(listener, article, male);
    await listener.settled(article.id);
    await speakIn(listener, article, female);

    server.advanceClock(40 * DAY_MS);

    expect(await voicesOf(listener, 'en')).toContainEqual(expect.objectContaining({ id: male.id, locked: true }));
    expect(await speakIn(listener, article, male)).toMatchObject({ id, complete: true });
    expect(await chosenIn(listener, 'en')).toMatchObject([{ id: female.id }]);
  });
});

describe('re-voicing', () => {
  const quoteFor = ({ api }, ...articles) => api.post('/revoicing/quote', { articleIds: articles.map(({ id }) => id) });

  it('quotes as many of the articles as the minutes cover, and speaks those', async () => {
    const [listener, first] = await listenerWithArticle({ secondsUsed: 27.5 * 60 });
    const second = await listener.save(server.site.publish().url);
    const [, strangers] = await listenerWithArticle();
    expect(await quoteFor(listener, first, second)).toEqual({ orders: [], minutes: 0, unaffordable: 0 });

    await listener.api.put('/account/voice', { voiceId: male.id });
    const used = await secondsUsed(listener);
    const quote = await quoteFor(listener, strangers, second, first);
    expect(quote).toEqual({ orders: [{ articleId: second.id, voiceId: male.id }], minutes: 1, unaffordable: 1 });
    expect(await secondsUsed(listener)).toBe(used);

    await listener.api.post('/revoicing', quote);
    expect(await listener.settled(second.id)).toMatchObject({ audio: { voiceId: male.id } });
    await listener.api.put('/account/voice', { voiceId: female.id });
    expect(await quoteFor(listener, first, second)).toMatchObject({ orders: [{ voiceId: female.id }], minutes: 0 });
  });

  it('from a basic voice to a native one is free, once, even with no minutes left', async () => {
    const [listener, article] = await listenerWithArticle({ secondsUsed: 29 * 60 });
    const [linda, john] = [
      { ...female, id: 'linda' },
      { ...male, id: 'john' },
    ];
    await publishVoices(db, [linda, john, ...offered]);
    const used = await secondsUsed(listener);
    expect(await quoteFor(listener, article)).toMatchObject({ orders: [{ voiceId: 'linda' }], minutes: 0 });

    // A change of mind before either has finished costs nothing.
    for (const voice of [linda, john]) await speakIn(listener, article, voice);
    const { id } = await speakIn(listener, article, linda);
    // This server has no native voice, so a basic one speaks under its name.
    const rename = (voiceId) => db.update(audios).set({ voiceId }).where(eq(audios.id, id));
    await rename(male.id);
    expect(await listener.settled(article.id)).toMatchObject({ audio: { id, complete: true } });
    await rename(linda.id);

    expect(await secondsUsed(listener)).toBe(used);
    await expect(speakIn(listener, article, john)).rejects.toThrow('QUOTA_EXCEEDED');
  });
});
