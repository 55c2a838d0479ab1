import { disk } from '../fakes/fileSystem';
import { secrets } from '../fakes/secureStore';
import { rows } from '../fakes/sqlite';
import { launchSignedIn, restart, server } from '../support/launch';
import firstRelease from './firstRelease.json';

afterEach(() => jest.restoreAllMocks());

describe("the device's storage", () => {
  // When this fails, add a migration. Changing the fixture would lose listeners' downloads at the update.
  it('as the first release left it still opens, offline', async () => {
    for (const [key, value] of Object.entries(firstRelease.rows)) rows.set(key, JSON.stringify(value));
    for (const [uri, content] of Object.entries(firstRelease.files)) disk.files.set(uri, JSON.stringify(content));
    secrets.set('earmark.token', 'token');
    server.reach = 'down';

    const app = await restart();

    const [{ id }] = app.usePlaylistStore.getState().all;
    expect(app.isSignedIn()).toBe(true);
    expect(await app.openDownload(id)).toMatchObject({ article: { title: 'Tides' } });
    expect(app.useSubscriptionStore.getState().entitlement).toMatchObject({ tier: 'free', payment: null, prices: {} });
    expect(app.queue()).toMatchObject([{ url: 'https://harbour.example/queued' }]);
    expect(app.usePreferencesStore.getState()).toMatchObject({ theme: 'dark', defaultSpeed: 1.37 });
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
