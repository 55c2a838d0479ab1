import { TITLE_BLOCK } from '@earmark/contract';
import { describe, expect, it, vi } from 'vitest';
import { DAY_MS } from '../../src/platform/time';
import { SpeechPool } from '../../src/speech/pool/speechPool';
import { decodeMp3, loudnessDb } from '../support/sound';
import { entriesOf, playlistAt, segmentsAt, streamedMp3, TAG_BYTES } from '../support/streams';
import { fetchBytes, saveUntilPlayable, secondsUsed, startTestServer } from '../support/testServer';

const server = await startTestServer();
const listener = await server.listener({ tier: 'unlimited' });
const article = await listener.save(server.site.publish({ words: 160 }).url);
const { audio } = article;
const file = await fetchBytes(audio.fileUrl);

describe('finished audio', () => {
  it('is speech of the stated length, at a listening level', async () => {
    const sound = await decodeMp3(file);
    expect(file.length).toBe(audio.bytes);
    expect(Math.abs(sound.seconds - audio.durationSec)).toBeLessThan(0.6);
    expect(sound.seconds).toBeGreaterThan(45);
    expect(sound.seconds).toBeLessThan(90);
    expect(loudnessDb(sound)).toBeGreaterThan(-24);
    expect(loudnessDb(sound)).toBeLessThan(-15);
  });

  it('has timings for the title and then the whole text, in order', async () => {
    const { sentences } = await listener.api.get(`/audio/${audio.id}`);
    const spoken = sentences.map(({ block, from, to }) =>
      (block === TITLE_BLOCK ? article.title : article.blocks[block].text).slice(from, to).trim(),
    );
    const times = sentences.flatMap(({ startSec, endSec }) => [startSec, endSec]);

    expect(spoken.join(' ')).toBe(`${article.title} ${article.text.replaceAll('\n\n', ' ')}`);
    expect(times).toEqual(times.toSorted((first, second) => first - second));
    expect(audio.durationSec - times.at(-1)).toBeLessThan(1.5);
    expect((await listener.api.get(`/audio/${audio.id}?sentencesFrom=4`)).sentences).toEqual(sentences.slice(4));
  });

  it.each([
    ['bytes=0-1', 0, 2],
    ['bytes=1000-', 1000, file.length],
    ['bytes=-500', file.length - 500, file.length],
  ])('serves the range %s', async (range, start, end) => {
    const response = await fetch(audio.fileUrl, { headers: { range } });
    expect(response.status).toBe(206);
    expect(response.headers.get('content-range')).toBe(`bytes ${start}-${end - 1}/${file.length}`);
    expect(file.subarray(start, end).equals(Buffer.from(await response.arrayBuffer()))).toBe(true);
  });

  it('refuses a range past its end', async () => {
    await expect(fetchBytes(audio.fileUrl, { range: `bytes=${file.length}-` })).rejects.toThrow('416');
  });

  it('opens by session or by its own signature, until that expires', async () => {
    const [unsigned, signature] = audio.fileUrl.split('?');
    const other = await listener.save(server.site.publish().url);

    expect(file.equals(await fetchBytes(unsigned, { authorization: `Bearer ${listener.token}` }))).toBe(true);
    await expect(fetchBytes(unsigned)).rejects.toThrow('401');
    await expect(fetchBytes(`${server.origin}/audio/${other.audio.id}/file?${signature}`)).rejects.toThrow('403');

    server.advanceClock(DAY_MS);
    await expect(fetchBytes(audio.fileUrl)).rejects.toThrow('403');
    await expect(fetchBytes(audio.streamUrl)).rejects.toThrow('403');
    expect(await fetchBytes((await listener.api.get(`/audio/${audio.id}`)).fileUrl)).toHaveLength(file.length);
  });
});

describe('the stream', () => {
  it('is the same encode as the file, each segment led by its start time', async () => {
    const entries = entriesOf(await playlistAt(audio.streamUrl));
    const segments = await segmentsAt(audio.streamUrl);

    expect(file.equals(await streamedMp3(audio.streamUrl))).toBe(true);
    let startSec = 0;
    for (const [index, segment] of segments.entries()) {
      expect(segment.toString('latin1', 0, TAG_BYTES)).toMatch(
        /^ID3.{7}PRIV.{6}com\.apple\.streaming\.transportStreamTimestamp/s,
      );
      // A segment is cut at the frame nearest to its listed time.
      expect(Math.abs(Number(segment.readBigUInt64BE(TAG_BYTES - 8)) / 90_000 - startSec)).toBeLessThan(0.014);
      expect(segment[TAG_BYTES]).toBe(0xff);
      startSec += entries[index].seconds;
    }
    expect(startSec).toBeCloseTo((await decodeMp3(file)).seconds, 1);
  });

  it('plays while the article is still being spoken, and only ever grows', async () => {
    await listener.api.patch('/account', { defaultSpeed: 3 });
    const growing = await saveUntilPlayable(listener, server.site.publish({ words: 3000 }).url);
    const [early, opening, refusal] = await Promise.all([
      playlistAt(growing.streamUrl),
      fetchBytes(new URL('1/0.mp3', growing.streamUrl)),
      listener.api.get(`/audio/${growing.id}/file`).catch(String),
    ]);

    expect(growing).toMatchObject({ complete: false, fileUrl: null, pace: expect.any(Number) });
    expect(refusal).toContain('AUDIO_NOT_READY');
    expect(early).not.toContain('#EXT-X-ENDLIST');
    expect(entriesOf(early).length).toBeGreaterThanOrEqual(4);

    const { audio: finished } = await listener.settled(growing.articleId);
    await expect.poll(() => server.filesOf(listener)).not.toContainEqual(expect.stringContaining('sentences'));
    const whole = await playlistAt(growing.streamUrl);
    expect(whole.startsWith(early) && whole.endsWith('#EXT-X-ENDLIST\n')).toBe(true);
    expect(opening.equals(await fetchBytes(new URL('1/0.mp3', growing.streamUrl)))).toBe(true);
    expect(Math.abs(growing.expectedSec / finished.durationSec - 1)).toBeLessThan(0.25);
  });
});

describe('deleting an article', () => {
  it('stops its synthesis, removes its audio, and charges only what was spoken', async () => {
    const impatient = await server.listener({ tier: 'premium' });
    const growing = await saveUntilPlayable(impatient, server.site.publish({ words: 30_000 }).url);
    const reserved = await secondsUsed(impatient);

    await impatient.api.delete(`/articles/${growing.articleId}`);

    await expect(fetchBytes(growing.streamUrl)).rejects.toThrow('404');
    expect(await secondsUsed(impatient)).toBeGreaterThanOrEqual(growing.durationSec);
    expect(await secondsUsed(impatient)).toBeLessThan(reserved / 2);
    const next = await impatient.save(server.site.publish().url);
    await expect.poll(() => server.filesOf(impatient)).toEqual([`${next.audio.id}/whole.mp3`]);
  });

  it('frees the cores, even of a sentence that is under way', async () => {
    const silence = vi.spyOn(SpeechPool.prototype, 'speak').mockReturnValue(new Promise(() => undefined));
    const { id } = await listener.api.post('/articles', { url: server.site.publish().url });
    await expect.poll(() => silence.mock.lastCall).toBeDefined();
    const [, { signal }] = silence.mock.lastCall;
    silence.mockRestore();

    await listener.api.delete(`/articles/${id}`);

    await expect.poll(() => signal.aborted).toBe(true);
  });

  it('refunds nothing of finished audio', async () => {
    const thrifty = await server.listener();
    const heard = await thrifty.save(server.site.publish().url);
    await thrifty.api.delete(`/articles/${heard.id}`);
    expect(await secondsUsed(thrifty)).toBe(heard.audio.durationSec);
    await expect.poll(() => server.filesOf(thrifty)).toEqual([]);
  });
});

it("finishes another account's short article while a long read is being spoken", async () => {
  const long = await saveUntilPlayable(listener, server.site.publish({ words: 30_000 }).url);
  expect(await (await server.listener()).save(server.site.publish().url)).toMatchObject({ state: 'ready' });
  expect(await listener.api.get(`/audio/${long.id}`)).toMatchObject({ complete: false });
  await listener.api.delete(`/articles/${long.articleId}`);
});
