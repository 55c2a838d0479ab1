import { disk } from '../fakes/fileSystem';
import { aborted, answer, refusal, SOUND } from '../fakes/server';
import { rows } from '../fakes/sqlite';
import { offerVoices, voice } from '../fakes/voices';
import { launchSignedIn, pass, phone, restart, server, storedFiles } from '../support/launch';
import { afterHalfTheFile } from './halfFile';

let app, tides;

beforeEach(async () => {
  phone.os = 'android';
  tides = server.add('Tides');
  server.add('Gulls');
  app = await launchSignedIn();
});

describe('a download', () => {
  beforeEach(() => app.downloadArticle(tides.id));

  it.each(['down', 'silent'])('is listed and opens at once after a cold start with the server %s', async (reach) => {
    server.reach = reach;
    app = await restart();
    server.log.length = 0;

    const { article, audio, uri } = await app.openDownload(tides.id);

    expect(app.titles()).toEqual(['Tides']);
    expect(disk.files.get(uri)).toBe(SOUND.join(''));
    expect(article.blocks[0].text).toBe('The tide came in.');
    expect(audio.sentences).toHaveLength(1);
    expect(server.log).toEqual([]);
  });

  it('puts no other article and no signed address on the device', () => {
    expect([...rows.values(), ...disk.files.values()].join()).not.toMatch(/Gulls|signature/);
  });

  it('remembers a later star for the next offline start', async () => {
    await app.toggleFavourite(tides.id);
    server.reach = 'down';
    expect((await restart()).titles('favourites')).toEqual(['Tides']);
  });

  it('goes with its article, but not while that can be undone', async () => {
    app.deleteWithUndo(tides);
    await pass(1000);
    expect(storedFiles()).toHaveLength(2);
    await pass(app.ACTION_TOAST_MS);
    expect(storedFiles()).toEqual([]);
  });

  it('goes when another device deletes the article', async () => {
    server.remove(tides.id);
    await pass(20_000);
    expect(storedFiles()).toEqual([]);
  });

  it('goes when the article was deleted while the app was closed', async () => {
    server.remove(tides.id);
    app = await restart();
    expect([app.titles(), storedFiles()]).toEqual([['Gulls'], []]);
  });

  it('loses its badge when the system has cleared its files', async () => {
    disk.files.clear();
    expect(await app.openDownload(tides.id)).toBeUndefined();
    expect(app.findDownload(tides.id)).toBeUndefined();
  });

  it('loses its badge at the start when a restored phone lacks its files', async () => {
    disk.files.clear();
    expect((await restart()).findDownload(tides.id)).toBeUndefined();
  });

  it('counts the bytes of its files, until downloads are cleared', async () => {
    expect(app.findDownload(tides.id).bytes).toBe(Buffer.byteLength([...disk.files.values()].join('')));
    await app.clearDownloads();
    expect([app.useDownloadsStore.getState(), storedFiles(), app.titles()]).toEqual([{}, [], ['Gulls', 'Tides']]);
  });
});

describe('after a change of voice', () => {
  let ropes;
  const label = () => app.downloadLabel(app.findArticle(ropes.id), app.findDownload(ropes.id));

  async function changeToJohn() {
    const { audio } = server.speakAgain(ropes.id);
    server.change(ropes.id, { audio: { ...audio, voiceId: 'john' } });
    await app.syncNow();
    await pass();
    return audio;
  }

  beforeEach(async () => {
    offerVoices(server, [voice('Linda', { id: 'linda' })]);
    ropes = server.add('Ropes');
    await app.syncNow();
    await app.downloadArticle(ropes.id);
  });

  it('the download follows, and the earlier one goes', async () => {
    const { id } = await changeToJohn();
    expect([label(), storedFiles()]).toEqual(['Downloaded', [`${id}.json`, `${id}.mp3`]]);
  });

  it('the earlier one stays until then, and is named, also after a start offline', async () => {
    afterHalfTheFile(aborted);
    await changeToJohn();
    server.reach = 'down';
    app = await restart();
    expect(label()).toBe("Downloaded in Linda's voice");
    expect((await app.openDownload(ropes.id)).audio.id).toBe(ropes.audio.id);
  });

  describe('and a cancelled transfer', () => {
    beforeEach(async () => {
      app.changePreferences({ autoDownloadWifi: true });
      await app.joinNetwork('wifi');
      afterHalfTheFile(aborted);
      await changeToJohn();
      await app.cancelDownload(ropes.id);
      await pass();
    });

    it('the earlier one stays, and the new voice comes only when asked for', async () => {
      app.changePreferences({ autoDownloadWifi: false });
      app = await restart();
      await pass(60_000);
      expect((await app.openDownload(ropes.id)).audio.id).toBe(ropes.audio.id);
      expect(storedFiles().join()).not.toContain(app.findArticle(ropes.id).audio.id);

      await app.downloadArticle(ropes.id);
      expect(label()).toBe('Downloaded');
    });

    it('the download follows the next change', async () => {
      const { audio } = server.speakAgain(ropes.id);
      await pass(20_000);
      expect(app.findDownload(ropes.id).audioId).toBe(audio.id);
    });
  });

  it('the download waits for Wi-Fi where auto-download does', async () => {
    app.changePreferences({ autoDownloadWifi: true });
    await changeToJohn();
    expect(label()).toBe("Downloaded in Linda's voice");
    await app.joinNetwork('wifi');
    expect(label()).toBe('Downloaded');
  });
});

describe('an unfinished download', () => {
  const expectNoTrace = () =>
    expect([app.findDownload(tides.id), app.useDownloadProgressStore.getState(), storedFiles()]).toEqual([
      undefined,
      {},
      [],
    ]);

  async function downloadHalf() {
    afterHalfTheFile(aborted);
    void app.downloadArticle(tides.id);
    await pass();
  }

  it('shows its progress, and no badge', async () => {
    await downloadHalf();
    expect(app.useDownloadProgressStore.getState()).toEqual({ [tides.id]: 0.5 });
    expect(app.findDownload(tides.id)).toBeUndefined();
  });

  it.each([
    ['the connection breaks', () => Promise.reject(new Error('Connection reset'))],
    ['the file ends early', () => undefined],
  ])('says so and tries again when %s', async (_, rest) => {
    afterHalfTheFile(rest);
    await app.downloadArticle(tides.id);
    expect(app.findDownload(tides.id)).toBeUndefined();
    expect(app.toast().message).toBe('The download was interrupted. Earmark will keep trying');

    await pass(2000);
    expect(disk.files.get((await app.openDownload(tides.id)).uri)).toBe(SOUND.join(''));
  });

  it('leaves nothing when its article is deleted after a kill', async () => {
    await downloadHalf();
    server.remove(tides.id);
    app = await restart();
    expectNoTrace();
  });

  it('leaves nothing when auto-download, which began it, is switched off', async () => {
    afterHalfTheFile(aborted);
    app.changePreferences({ autoDownloadWifi: true });
    await app.joinNetwork('wifi');
    expect(storedFiles()).toHaveLength(2);
    app.changePreferences({ autoDownloadWifi: false });
    await pass();
    expectNoTrace();
  });

  it('stops quietly with signing out', async () => {
    await downloadHalf();
    await app.signOut();
    await pass();
    expectNoTrace();
    expect(app.toast()).toBeNull();
  });

  it('can be cancelled and started again at once', async () => {
    await downloadHalf();
    void app.cancelDownload(tides.id);
    await app.downloadArticle(tides.id);
    expect(disk.files.get((await app.openDownload(tides.id)).uri)).toBe(SOUND.join(''));
  });

  it('never starts on a device that is low on space', async () => {
    disk.freeBytes = 1_000_000;
    await app.downloadArticle(tides.id);
    expect(app.toast().message).toBe('Not enough space on this device to download');
    expect(server.calls('GET /file')).toEqual([]);
  });

  it('names the lack of space when the disk fills on the way', async () => {
    afterHalfTheFile(() => {
      disk.freeBytes = 0;
      throw new Error('ENOSPC');
    });
    await app.downloadArticle(tides.id);
    expect(app.toast().message).toBe('Not enough space on this device to download');
    expectNoTrace();
  });
});

describe('automatic download', () => {
  const downloaded = () => Object.values(app.useDownloadsStore.getState()).map(({ article }) => article.title);

  beforeEach(() => app.changePreferences({ autoDownloadWifi: true }));

  it('takes ready articles on Wi-Fi, and later ones as they become ready', async () => {
    const ropes = server.add('Ropes', { state: 'synthesizing', audio: null });
    await app.syncNow();
    await app.joinNetwork('wifi');
    expect(downloaded()).toEqual(['Gulls', 'Tides']);

    server.speakAgain(ropes.id);
    await pass(1000);
    expect(downloaded()).toContain('Ropes');
  });

  it('takes nothing when switched off', async () => {
    app.changePreferences({ autoDownloadWifi: false });
    await app.joinNetwork('wifi');
    expect(server.calls('GET /file')).toEqual([]);
  });

  it.each([
    ['GET /file', answer('', 503)],
    ['GET /audio/:id', answer('', 503)],
    ['GET /articles/:id', refusal('SERVER_ERROR')],
  ])('tries again after one failure of %s', async (route, failure) => {
    server.routes[route] = jest.fn(server.routes[route]).mockReturnValueOnce(failure);
    await app.joinNetwork('wifi');
    await pass(5000);
    expect(downloaded().sort()).toEqual(['Gulls', 'Tides']);
  });

  it.each(['GET /file', 'GET /audio/:id'])('tries ever more rarely while %s fails', async (route) => {
    server.routes[route] = () => answer('', 503);
    await app.joinNetwork('wifi');
    await pass(600_000);
    expect(server.calls(route)).toHaveLength(18);
  });

  it('does not bring back what the listener cleared, until it is switched off and on', async () => {
    await app.joinNetwork('wifi');
    await app.clearDownloads();
    app = await restart();
    await app.joinNetwork('wifi');
    expect(downloaded()).toEqual([]);

    for (const autoDownloadWifi of [false, true]) app.changePreferences({ autoDownloadWifi });
    await pass();
    expect(downloaded()).toEqual(['Gulls', 'Tides']);
  });

  it('keeps to the 50 newest articles', async () => {
    for (let number = 1; number <= 50; number++) server.add(`Article ${number}`);
    await app.syncNow();
    await app.joinNetwork('wifi');
    expect(downloaded()).toHaveLength(50);
    expect(downloaded()).not.toContain('Gulls');
  });

  it('gives up with a toast when space runs out', async () => {
    disk.freeBytes = 0;
    await app.joinNetwork('wifi');
    await pass(60_000);
    expect(app.toast().message).toBe('Not enough space on this device to download');
    expect(server.calls('GET /audio/:id')).toHaveLength(1);
  });
});
