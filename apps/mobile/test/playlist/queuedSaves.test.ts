import { refusal } from '../fakes/server';
import { launchSignedIn, pass, restart, server } from '../support/launch';

const [first, second] = ['https://harbour.example/first', 'https://harbour.example/second'];
const sent = () => server.calls('POST /articles').map(({ body }) => body);

describe('saves made offline', () => {
  let app;

  beforeEach(async () => {
    app = await launchSignedIn();
    await app.joinNetwork('none');
    await app.saveAddress(first, 'share');
    await app.saveAddress(second, 'manual');
  });

  it('survive a restart and are sent once, in order', async () => {
    app = await restart();
    expect(app.queue().map(({ url }) => url)).toEqual([first, second]);

    await Promise.all([app.joinNetwork('wifi'), app.syncNow(), app.moveTo('active')]);
    await pass(60_000);

    expect(sent()).toEqual([
      { url: first, source: 'share' },
      { url: second, source: 'manual' },
    ]);
    expect(app.queue()).toEqual([]);
    expect(app.titles()).toEqual([second, first]);
  });

  it('hold each address once', async () => {
    await app.saveAddress(first, 'share');
    expect(app.queue().map(({ url }) => url)).toEqual([second, first]);
  });

  it('stay with their reason when refused for good, until Retry succeeds', async () => {
    const save = server.routes['POST /articles'];
    server.routes['POST /articles'] = (call) => (call.body.url === second ? refusal('INVALID_REQUEST') : save(call));
    await app.joinNetwork('wifi');
    app = await restart();
    await pass(60_000);
    expect(app.queue()).toMatchObject([{ url: second, refusal: { code: 'INVALID_REQUEST' } }]);
    expect(sent()).toHaveLength(2);

    server.routes['POST /articles'] = save;
    await app.retryQueuedSave(second);
    expect(app.queue()).toEqual([]);
    expect(server.live()).toHaveLength(2);
  });
});

describe('a share', () => {
  it.each(['SERVER_ERROR', 'RATE_LIMITED'])(
    'that meets %s is tried ever more slowly until it is saved',
    async (code) => {
      const app = await launchSignedIn();
      const save = server.routes['POST /articles'];
      server.routes['POST /articles'] = () => refusal(code);
      await app.saveSharedText(first);
      await pass(60_000);
      expect(sent()).toHaveLength(5);

      server.routes['POST /articles'] = save;
      await pass(2000);
      expect([app.queue(), app.titles()]).toEqual([[], [first]]);
    },
  );

  it('to a full playlist waits, through a restart, until a deletion can no longer be undone', async () => {
    const [oldest] = Array.from({ length: 20 }, () => server.add('Tides'));
    await (await launchSignedIn()).saveSharedText(first);
    const app = await restart();
    await pass(600_000);
    app.deleteWithUndo(oldest);
    await pass(5000);
    expect(sent()).toHaveLength(1);

    await pass(1000);
    expect([app.queue(), app.titles()[0]]).toEqual([[], first]);
  });
});

describe('a save', () => {
  it('that is typed and refused at once leaves nothing behind', async () => {
    const app = await launchSignedIn();
    server.playlistLimit = 0;
    expect(await app.saveAddress(first, 'manual')).toMatchObject({ refusal: { code: 'PLAYLIST_FULL' } });
    expect([app.queue(), app.titles()]).toEqual([[], []]);
  });

  it('that the server never answers joins the queue', async () => {
    const app = await launchSignedIn();
    server.reach = 'silent';
    const saving = app.saveAddress(first, 'manual');
    await pass(8000);
    expect(await saving).toEqual({ kind: 'queued' });

    server.reach = 'answers';
    await pass(2000);
    expect(app.titles()).toEqual([first]);
  });

  it('that iOS hands over twice is made once', async () => {
    const app = await launchSignedIn();
    await Promise.all([app.saveSharedText(first), app.saveSharedText(first)]);
    expect(sent()).toHaveLength(1);
  });

  it('that is merged before its own answer arrives leaves no second row', async () => {
    const original = server.add('Tides');
    const app = await launchSignedIn();
    const answer = server.delayNextAnswer('POST /articles');
    const saving = app.saveAddress(first, 'share');
    await pass();
    server.remove(server.live()[1].id, { mergedInto: original.id });
    await app.syncNow();

    answer();
    expect(await saving).toEqual({ kind: 'duplicate', articleId: original.id });
    expect(app.titles()).toEqual(['Tides']);
  });

  it('survives a kill in the middle of its call', async () => {
    const app = await launchSignedIn();
    server.reach = 'silent';
    void app.saveAddress(first, 'share');
    await pass(100);

    server.reach = 'answers';
    expect((await restart()).titles()).toEqual([first]);
  });

  it('that meets an expired session is sent after signing in again', async () => {
    const app = await launchSignedIn();
    const save = server.routes['POST /articles'];
    server.routes['POST /articles'] = () => refusal('UNAUTHORIZED');
    expect(await app.saveAddress(first, 'share')).toEqual({ kind: 'signedOut' });

    server.routes['POST /articles'] = save;
    await app.signIn();
    expect(app.titles()).toEqual([first]);
  });
});
