import { disk } from '../fakes/fileSystem';
import { aborted, SOUND } from '../fakes/server';
import { rows } from '../fakes/sqlite';
import { launchSignedIn, pass, restart, server, storedFiles } from '../support/launch';

/** The file's first half arrives, and then `rest` decides what happens. */
function afterHalfTheFile(rest) {
  const whole = server.routes['GET /file'];
  async function* halfThenRest(signal) {
    server.routes['GET /file'] = whole;
    yield SOUND[0];
    await rest(signal);
  }
  server.routes['GET /file'] = ({ signal }) => ({ ok: true, body: halfThenRest(signal) });
}

let app, tides, gulls;

beforeEach(async () => {
  [tides, gulls] = [server.add('Tides'), server.add('Gulls')];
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

  it('is all that stays playable offline', async () => {
    await app.joinNetwork('none');
    expect([app.isPlayable(tides), app.isPlayable(gulls)]).toEqual([true, false]);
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

  it("stays until a new voice's download is whole", async () => {
    const { audio } = server.speakAgain(tides.id);
    await app.syncNow();
    afterHalfTheFile(() => Promise.reject(new Error('Connection reset')));
    await app.downloadArticle(tides.id);
    expect((await app.openDownload(tides.id)).audio.id).toBe(tides.audio.id);

    await app.downloadArticle(tides.id);
    expect(storedFiles()).toEqual([`${audio.id}.mp3`, `${audio.id}.json`]);
  });

  it('loses its badge when the system has cleared its files', async () => {
    disk.files.clear();
    expect(await app.openDownload(tides.id)).toBeUndefined();
    expect(app.findDownload(tides.id)).toBeUndefined();
  });

  it('counts the bytes of its files, until downloads are cleared', async () => {
    expect(app.findDownload(tides.id).bytes).toBe(Buffer.byteLength([...disk.files.values()].join('')));
    await app.clearDownloads();
    expect([app.useDownloadsStore.getState(), storedFiles(), app.titles()]).toEqual([{}, [], ['Gulls', 'Tides']]);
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
    ['the server falls silent', aborted],
  ])('leaves nothing and says so when %s', async (_, rest) => {
    afterHalfTheFile(rest);
    void app.downloadArticle(tides.id);
    await pass(20_000);
    expectNoTrace();
    expect(app.toast().message).toBe('The download was interrupted. Please try again');
  });

  it('leaves nothing after a kill', async () => {
    await downloadHalf();
    expect(storedFiles()).toHaveLength(1);
    app = await restart();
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
    void app.removeDownloads(tides.id);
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

  it("uses neither mobile data, nor a phone's hotspot, nor Wi-Fi when switched off", async () => {
    await app.joinNetwork('cellular');
    await app.joinNetwork('wifi', true);
    app.changePreferences({ autoDownloadWifi: false });
    await app.joinNetwork('wifi');
    expect(server.calls('GET /file')).toEqual([]);
  });

  it('stops on leaving Wi-Fi, and starts again on return', async () => {
    afterHalfTheFile(aborted);
    await app.joinNetwork('wifi');
    await app.joinNetwork('cellular');
    expect(storedFiles()).toEqual([]);

    await app.joinNetwork('wifi');
    expect(downloaded()).toEqual(['Gulls', 'Tides']);
  });

  it('does not bring back what the listener cleared', async () => {
    await app.joinNetwork('wifi');
    await app.clearDownloads();
    app = await restart();
    await app.joinNetwork('wifi');
    expect(downloaded()).toEqual([]);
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
