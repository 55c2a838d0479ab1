import { disk } from '../fakes/fileSystem';
import { secrets } from '../fakes/secureStore';
import { rows } from '../fakes/sqlite';
import { launchSignedIn, pass, restart, server } from '../support/launch';
import format1 from './format1.json';
import format2 from './format2.json';

afterEach(() => jest.restoreAllMocks());

function openOffline(fixture) {
  for (const [key, value] of Object.entries(fixture.rows)) rows.set(key, JSON.stringify(value));
  for (const [uri, content] of Object.entries(fixture.files)) disk.files.set(uri, JSON.stringify(content));
  secrets.set('earmark.token', 'token');
  server.reach = 'down';
  return restart();
}

describe("the device's storage", () => {
  // When this fails, add a migration. Changing a fixture would lose listeners' downloads at the update.
  it.each(Object.entries({ format1, format2 }))('in %s still opens, offline', async (_, fixture) => {
    const app = await openOffline(fixture);

    const [{ id }] = app.usePlaylistStore.getState().all;
    expect(app.isSignedIn()).toBe(true);
    expect(await app.openDownload(id)).toMatchObject({ article: { title: 'Tides' } });
    expect(app.useSubscriptionStore.getState().entitlement).toMatchObject({ tier: 'free', payment: null, prices: {} });
    expect(app.queue()).toMatchObject([{ url: 'https://harbour.example/queued' }]);
    expect(app.usePreferencesStore.getState()).toMatchObject({ theme: 'dark', defaultSpeed: 1.37 });

    require('../../src/playback/listening').playArticle(id);
    await pass();
    const { text, lengthSec } = app.usePlaybackStore.getState();
    expect([text.sentences.length, lengthSec]).toEqual([text.blocks.length, text.audio.durationSec]);
  });

  it('in format2 gives back the place, the finished marks and the queue', async () => {
    const app = await openOffline(format2);
    expect(app.usePlaybackStore.getState()).toMatchObject({
      place: { sentence: 1, offsetSec: 4.5 },
      positionSec: 14.5,
    });
    expect(Object.keys(app.usePositionsStore.getState()).map(app.isFinished)).toEqual([true, false]);
    expect(app.useQueueStore.getState()).toMatchObject({ view: { tab: 'toHear' }, chosenIds: [expect.any(String)] });
  });

  it('with a damaged record loses only that record', async () => {
    await launchSignedIn();
    rows.set('earmark.preferences', '{"state":{"the');
    server.reach = 'down';
    const app = await restart();
    expect([app.isSignedIn(), app.usePreferencesStore.getState().theme]).toEqual([true, 'system']);
  });

  it('when full does not stop a save', async () => {
    const app = await launchSignedIn();
    const reported = jest.spyOn(console, 'warn').mockImplementation();
    jest.spyOn(rows, 'set').mockImplementation(() => {
      throw new Error('database or disk is full');
    });
    expect(await app.saveAddress('https://harbour.example/tides', 'share')).toMatchObject({ kind: 'saved' });
    expect(reported).toHaveBeenCalled();
  });
});
