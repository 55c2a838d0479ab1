import getPort from 'get-port';
import { describe, expect, it } from 'vitest';
import { connect } from '../../../../test/support/listener';
import { usesSharedServices } from '../support/backingServices';
import { expectSpokenOnce, LONG_READ_WORDS, spawnServer } from '../support/interruption';
import { decodeMp3, loudnessDb } from '../support/sound';
import { fetchBytes, saveUntilPlayable, startTestServer } from '../support/testServer';

const firstApi = usesSharedServices && (await startTestServer({ ROLE: 'api' }));

describe.runIf(usesSharedServices)('two APIs and two workers that share no disk', () => {
  const start = (name, settings) => {
    const folder = `${firstApi.environment.DATA_DIR}/${name}`;
    return spawnServer({ ...firstApi.environment, DATA_DIR: folder, MODELS_DIR: folder, ...settings }).started();
  };

  it('stream from either API, finish when a worker and an API are killed, and play with no worker left', async () => {
    const secondOrigin = `http://127.0.0.1:${await getPort()}`;
    await expect(connect(firstApi.origin).get('/health')).rejects.toThrow('503');
    const [secondApi, firstWorker] = await Promise.all([
      start('second-api', { ROLE: 'api', PORT: new URL(secondOrigin).port }),
      start('first-worker', { ROLE: 'worker' }),
    ]);
    const listener = await firstApi.listener({ tier: 'premium' });
    const throughSecondApi = { ...listener, api: connect(secondOrigin, listener.token) };

    const audio = await saveUntilPlayable(throughSecondApi, firstApi.site.publish({ words: LONG_READ_WORDS }).url);
    // Holding the worker still keeps the article unfinished for as long as the checks take.
    void firstWorker.stop('SIGSTOP');
    for (const origin of [firstApi.origin, secondOrigin]) {
      const playlistUrl = audio.streamUrl.replace(firstApi.origin, origin);
      expect(String(await fetchBytes(playlistUrl))).not.toContain('#EXT-X-ENDLIST');
      expect(loudnessDb(await decodeMp3(await fetchBytes(new URL('0/0.mp3', playlistUrl))))).toBeGreaterThan(-26);
    }

    const [secondWorker] = await Promise.all([
      start('second-worker', { ROLE: 'worker' }),
      firstWorker.stop('SIGKILL'),
      secondApi.stop('SIGKILL'),
    ]);
    await expectSpokenOnce(firstApi, listener, audio.articleId);

    await secondWorker.stop('SIGKILL');
    await expect
      .poll(() => connect(firstApi.origin).get('/health').then(JSON.stringify, String))
      .toMatch(/503.*NO_WORKER/);
    const { fileUrl, bytes } = await listener.api.get(`/audio/${audio.id}`);
    expect(await fetchBytes(fileUrl)).toHaveLength(bytes);
  });

  it('speak each of many articles once, though one worker is killed among them', async () => {
    const [killed] = await Promise.all(
      ['first-worker', 'second-worker'].map((name) => start(name, { ROLE: 'worker' })),
    );
    const listeners = await Promise.all(Array.from({ length: 8 }, () => firstApi.listener()));
    const audios = await Promise.all(
      listeners.map((listener) => saveUntilPlayable(listener, firstApi.site.publish({ words: 600 }).url)),
    );

    await killed.stop('SIGKILL');

    for (const [index, listener] of listeners.entries())
      await expectSpokenOnce(firstApi, listener, audios[index].articleId);
  });
});
