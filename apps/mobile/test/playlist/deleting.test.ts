import { answer } from '../fakes/server';
import { launchSignedIn, pass, server } from '../support/launch';

describe('a deleted article', () => {
  let app, tides;

  beforeEach(async () => {
    server.add('Gulls');
    tides = server.add('Tides');
    server.add('Ropes');
    app = await launchSignedIn();
    app.deleteWithUndo(tides);
  });

  it('leaves the list at once, and the server when the time for Undo is over', async () => {
    expect(app.titles()).toEqual(['Ropes', 'Gulls']);
    await pass(app.ACTION_TOAST_MS - 1);
    expect(server.live()).toHaveLength(3);
    await pass(1);
    expect(server.live()).toHaveLength(2);
  });

  it('returns to its place with Undo, and the server never hears of it', async () => {
    app.toast().action.onPress();
    await pass(60_000);
    expect(app.titles()).toEqual(['Ropes', 'Tides', 'Gulls']);
    expect(server.calls('DELETE /articles/:id')).toEqual([]);
  });

  it('stays hidden when a sync brings news of it', async () => {
    server.change(tides.id, { favourite: true });
    await app.syncNow();
    expect(app.titles()).toEqual(['Ropes', 'Gulls']);
  });

  it('stays away when a slow sync from before the deletion lists it', async () => {
    server.change(tides.id, { favourite: true });
    const release = server.delayNextAnswer('GET /articles');
    const syncing = app.syncNow();
    await pass();
    await app.finishDeletions();
    release();
    await syncing;
    expect(app.titles()).toEqual(['Ropes', 'Gulls']);
  });

  it('returns with a restored backup', async () => {
    await app.finishDeletions();
    server.routes['GET /articles'] = () =>
      answer({ articles: [tides, ...server.live()], cursor: '1', more: false, afresh: true });
    await app.syncNow();
    expect(app.titles()).toEqual(['Ropes', 'Tides', 'Gulls']);
  });

  it('makes room at once for a new save, which ends the offer of Undo', async () => {
    server.playlistLimit = 3;
    expect(await app.saveAddress('https://harbour.example/new', 'manual')).toMatchObject({ kind: 'saved' });
    expect(app.toast()).toBeNull();
  });

  it('starts afresh when the same address is saved again', async () => {
    expect(await app.saveAddress(tides.url, 'share')).toMatchObject({ kind: 'saved' });
    await pass(60_000);
    expect(app.titles()).toEqual([tides.url, 'Ropes', 'Gulls']);
  });

  it('is named in the toast', () => {
    expect(app.toast().message).toBe('Deleted “Tides”');
  });

  it('shares one Undo, and its full time, with the deletions that follow', async () => {
    await pass(app.ACTION_TOAST_MS - 1);
    app.deleteWithUndo(server.live()[0]);
    await pass(app.ACTION_TOAST_MS - 1);
    expect(app.toast().message).toBe('Deleted “Gulls” and 1 more');

    app.toast().action.onPress();
    await pass(60_000);
    expect(app.titles()).toEqual(['Ropes', 'Tides', 'Gulls']);
    expect(server.live()).toHaveLength(3);
  });

  it('is sent as the app leaves the screen, where Android stops timers', async () => {
    await app.moveTo('background');
    expect(server.live()).toHaveLength(2);
  });

  it('comes back, with the reason, when the server cannot be told', async () => {
    server.reach = 'down';
    await pass(app.ACTION_TOAST_MS);
    expect(app.titles()).toContain('Tides');
    expect(app.toast().message).toBe("Couldn't delete “Tides”. Needs connection");
  });
});

it.each([
  ['answers', 0, undefined],
  ['down', 50, "Couldn't delete “Note 49” and 49 more. Needs connection"],
])('fifty articles deleted together while the server %s leave %i', async (reach, left, message) => {
  for (let number = 0; number < 50; number++) server.add(`Note ${number}`);
  const app = await launchSignedIn();
  app.deleteWithUndo(...app.usePlaylistStore.getState().all);
  server.reach = reach;

  await pass(app.ACTION_TOAST_MS);

  expect([app.titles().length, server.live().length, app.toast()?.message]).toEqual([left, left, message]);
});

it('offline, deleting says that it needs a connection and changes nothing', async () => {
  const tides = server.add('Tides');
  const app = await launchSignedIn();
  await app.joinNetwork('none');

  app.deleteWithUndo(tides);

  expect([app.titles(), app.toast().message]).toEqual([['Tides'], 'Deleting needs a connection']);
});
