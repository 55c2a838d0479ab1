import { launchSignedIn, pass, restart, server } from '../support/launch';

describe('preferences', () => {
  let app;
  const onDevice = () => app.usePreferencesStore.getState();

  beforeEach(async () => {
    app = await launchSignedIn();
  });

  it('follow a dragged slider at once, and reach the account in one call', async () => {
    for (let hundredths = 101; hundredths <= 237; hundredths++) {
      app.changePreferences({ defaultSpeed: hundredths / 100 });
      expect(onDevice().defaultSpeed).toBe(hundredths / 100);
      await pass(16);
    }
    await pass(1000);
    expect(server.calls('PATCH /account').map(({ body }) => body)).toEqual([{ defaultSpeed: 2.37 }]);
  });

  it('are there as soon as the store is imported, before anything is drawn', () => {
    app.changePreferences({ theme: 'dark' });
    jest.resetModules();
    expect(require('../../src/stores/preferencesStore').usePreferencesStore.getState().theme).toBe('dark');
  });

  it("changed offline survive a restart, and merge with another device's changes", async () => {
    await app.joinNetwork('none');
    app.changePreferences({ defaultSpeed: 1.37 });
    await pass(5000);
    server.account.theme = 'dark';

    app = await restart();
    await app.joinNetwork('cellular');

    expect(server.account).toMatchObject({ defaultSpeed: 1.37, theme: 'dark' });
    expect(onDevice()).toMatchObject({ defaultSpeed: 1.37, theme: 'dark' });
  });

  it('are not set back by the answer to an earlier change', async () => {
    const release = server.delayNextAnswer('PATCH /account');
    app.changePreferences({ defaultSpeed: 1.2 });
    await pass(1000);
    app.changePreferences({ defaultSpeed: 2 });
    release();
    await pass();
    expect(onDevice().defaultSpeed).toBe(2);

    await pass(1000);
    expect(server.account.defaultSpeed).toBe(2);
  });

  it('are sent without waiting when the app leaves the screen', async () => {
    app.changePreferences({ theme: 'light' });
    await app.moveTo('background');
    expect(server.account.theme).toBe('light');
  });
});
