import { disk } from '../fakes/fileSystem';
import { aborted, SOUND } from '../fakes/server';
import { launchSignedIn, pass, phone, restart, server, storedFiles } from '../support/launch';
import { keepDataInRealSqlite } from '../support/realSqlite';
import { afterHalfTheFile } from './halfFile';

const sqlite = keepDataInRealSqlite();

const SECOND_HALF = `bytes=${SOUND[0].length}-`;
const rangesAsked = () => server.calls('GET /file').map(({ headers }) => headers.Range ?? 'all');

describe.each(['ios', 'android'])('on %s, with real SQLite', (os) => {
  let app, tides;
  const soundOfTides = async () => disk.files.get((await app.openDownload(tides.id))?.uri);

  async function downloadHalf(rest = aborted) {
    afterHalfTheFile(rest);
    void app.downloadArticle(tides.id);
    await pass();
  }

  async function restartInAirplaneMode() {
    server.reach = 'down';
    app = await restart();
    await app.joinNetwork('none');
  }

  beforeEach(async () => {
    phone.os = os;
    for (const title of ['Ropes', 'Gulls']) server.add(title, { state: 'failed', audio: null });
    tides = server.add('Tides');
    app = await launchSignedIn();
  });

  it('a cold start in airplane mode has the download, the settings, the waiting saves and the count', async () => {
    await app.downloadArticle(tides.id);
    await app.joinNetwork('none');
    app.changePreferences({ theme: 'dark', defaultSpeed: 1.37 });
    await app.saveAddress('https://harbour.example/later', 'share');

    await restartInAirplaneMode();

    expect(sqlite.journalMode()).toBe('wal');
    expect([app.isSignedIn(), app.titles(), await soundOfTides()]).toEqual([true, ['Tides'], SOUND.join('')]);
    expect(app.usePlaylistSizeStore.getState()).toEqual({ all: 3, favourites: 0 });
    expect(app.usePreferencesStore.getState()).toMatchObject({ theme: 'dark', defaultSpeed: 1.37 });

    await app.joinNetwork('cellular');
    expect(app.titles()).toEqual(['https://harbour.example/later', 'Tides', 'Gulls', 'Ropes']);
  });

  it('a download that a kill cuts short has no badge, and finishes by itself', async () => {
    await downloadHalf();
    await restartInAirplaneMode();
    expect(app.findDownload(tides.id)).toBeUndefined();

    await app.joinNetwork('cellular');
    expect(await soundOfTides()).toBe(SOUND.join(''));
    expect(rangesAsked()).toEqual(['all', os === 'android' ? SECOND_HALF : 'all']);
  });

  it('a download goes on from where a tunnel stopped it', async () => {
    await downloadHalf();
    await app.joinNetwork('none');
    await pass(60_000);
    await app.joinNetwork('cellular');
    expect([await soundOfTides(), rangesAsked()]).toEqual([SOUND.join(''), ['all', SECOND_HALF]]);
  });

  it('a download goes on from where a change of network broke it, with the app in the background', async () => {
    await downloadHalf(() => Promise.reject(new Error('Connection reset')));
    await app.moveTo('background');
    await pass(2000);
    await app.joinNetwork('cellular');
    expect([await soundOfTides(), rangesAsked()]).toEqual([SOUND.join(''), ['all', SECOND_HALF]]);
  });

  it('a cancelled download leaves nothing, even after a restart', async () => {
    await downloadHalf();
    await app.removeDownloads(tides.id);
    app = await restart();
    expect([app.findDownload(tides.id), storedFiles(), rangesAsked()]).toEqual([undefined, [], ['all']]);
  });

  describe('a kill during Undo', () => {
    beforeEach(async () => {
      await app.downloadArticle(tides.id);
      app.deleteWithUndo(tides);
      await pass(1000);
    });

    it('leaves the article and its download whole', async () => {
      app = await restart();
      await pass(60_000);
      expect([app.titles()[0], server.live().length, await soundOfTides()]).toEqual(['Tides', 3, SOUND.join('')]);
    });

    it('leaves nothing of it once the server has heard, though its answer never came', async () => {
      server.delayNextAnswer('DELETE /articles/:id');
      await app.moveTo('background');
      app = await restart();
      expect([app.titles(), server.live().length, storedFiles()]).toEqual([['Gulls', 'Ropes'], 2, []]);
    });
  });

  describe('auto-download', () => {
    beforeEach(() => app.changePreferences({ autoDownloadWifi: true }));

    it("uses neither mobile data nor a phone's hotspot, which a tap on Download may", async () => {
      await app.joinNetwork('cellular');
      await app.joinNetwork('wifi', true);
      expect([rangesAsked(), app.useDownloadProgressStore.getState()]).toEqual([[], {}]);

      await app.downloadArticle(tides.id);
      expect(await soundOfTides()).toBe(SOUND.join(''));
    });

    it('stops on leaving Wi-Fi, and goes on from there on return', async () => {
      afterHalfTheFile(aborted);
      await app.joinNetwork('wifi');
      await app.joinNetwork('cellular');
      expect(rangesAsked()).toEqual(['all']);

      await app.joinNetwork('wifi');
      expect([await soundOfTides(), rangesAsked()]).toEqual([SOUND.join(''), ['all', SECOND_HALF]]);
    });
  });
});
