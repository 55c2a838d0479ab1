import { answer, refusal } from '../fakes/server';
import { launchSignedIn, pass, server } from '../support/launch';

const listings = () => server.calls('GET /articles').length;

describe('the playlist', () => {
  it('shows its first page while the others are still on their way', async () => {
    for (let number = 1; number <= 120; number++) server.add(`Article ${number}`);
    const list = server.routes['GET /articles'];
    let releaseSecondPage;
    server.routes['GET /articles'] = (call) => {
      server.routes['GET /articles'] = list;
      releaseSecondPage = server.delayNextAnswer('GET /articles');
      return list(call);
    };

    const app = await launchSignedIn();
    expect(app.titles()).toHaveLength(50);
    expect(app.titles()[0]).toBe('Article 120');

    releaseSecondPage();
    await pass();
    expect(app.titles()).toHaveLength(120);
  });

  it('follows what is saved, starred and deleted on another device', async () => {
    const [tides, gulls] = [server.add('Tides'), server.add('Gulls')];
    const app = await launchSignedIn();

    server.add('Ropes');
    server.change(tides.id, { favourite: true });
    server.remove(gulls.id);
    await pass(20_000);

    expect(app.titles()).toEqual(['Ropes', 'Tides']);
    expect(app.titles('favourites')).toEqual(['Tides']);
  });

  it("takes a restored backup's older rows, and drops those that it lacks", async () => {
    const [tides, gulls] = [server.add('Tides'), server.add('Gulls')];
    const app = await launchSignedIn();
    await app.toggleFavourite(tides.id);

    server.remove(gulls.id);
    server.routes['GET /articles'] = () => answer({ articles: [tides], cursor: '1', more: false, afresh: true });
    await app.syncNow();

    expect([app.titles(), app.titles('favourites')]).toEqual([['Tides'], []]);
  });

  it('tells where a merged duplicate went', async () => {
    const [original, copy] = [server.add('Tides'), server.add('Tides, by a short link')];
    const app = await launchSignedIn();
    const removed = jest.fn();
    app.articleRemoved.listen(removed);

    server.remove(copy.id, { mergedInto: original.id });
    await app.syncNow();

    expect(removed.mock.calls).toEqual([[{ articleId: copy.id, mergedInto: original.id }]]);
  });

  it('does not let a slow answer undo a newer one', async () => {
    const app = await launchSignedIn();
    const releaseSave = server.delayNextAnswer('POST /articles');
    const saving = app.saveAddress('https://harbour.example/tides', 'manual');
    await pass();
    server.change(server.live()[0].id, { title: 'Tides', state: 'ready' });
    await app.syncNow();

    releaseSave();
    await saving;

    expect(app.titles()).toEqual(['Tides']);
  });
});

describe('polling', () => {
  it('is quick right after a save, and slows as the wait grows', async () => {
    const app = await launchSignedIn();
    await app.saveAddress('https://harbour.example/tides', 'manual');

    server.log.length = 0;
    await pass(1000);
    expect(listings()).toBeGreaterThanOrEqual(8);

    await pass(60_000);
    server.log.length = 0;
    await pass(30_000);
    expect(listings()).toBe(10);
  });

  it('rests in the background, and catches up on return', async () => {
    const app = await launchSignedIn();
    await app.moveTo('background');
    server.log.length = 0;
    server.add('Tides');
    await pass(600_000);
    expect(server.log).toEqual([]);

    await app.moveTo('active');
    expect(app.titles()).toEqual(['Tides']);
  });

  it('stops with signing out', async () => {
    const app = await launchSignedIn();
    await app.signOut();
    server.log.length = 0;
    await pass(600_000);
    expect(server.log).toEqual([]);
  });
});

describe('the app counts as offline', () => {
  it('from the moment the network goes until the server answers again', async () => {
    const app = await launchSignedIn();
    await app.joinNetwork('none');
    expect(app.isOffline()).toBe(true);
    await app.joinNetwork('cellular');
    expect(app.isOffline()).toBe(false);
  });

  it('while the server accepts calls and never answers, without signing out', async () => {
    const app = await launchSignedIn();
    server.reach = 'silent';
    void app.syncNow();
    await pass(8000);
    expect([app.isOffline(), app.isSignedIn()]).toEqual([true, true]);

    server.reach = 'answers';
    await pass(2000);
    expect(app.isOffline()).toBe(false);
  });

  it.each([
    ["a hotel's login page", answer('<html>Welcome</html>')],
    ["a proxy's own 401", answer({ error: 'Proxy login required' }, 401)],
    ['a gateway with no server behind it', answer('', 502)],
  ])('behind %s', async (_, page) => {
    const app = await launchSignedIn();
    server.routes['GET /articles'] = () => page;
    await app.syncNow();
    expect([app.isOffline(), app.isSignedIn()]).toEqual([true, true]);
  });

  it('without a storm of calls when only some of them fail', async () => {
    const app = await launchSignedIn();
    server.routes['GET /entitlement'] = () => answer('', 502);
    server.log.length = 0;
    await app.moveTo('active');
    await pass(10_000);
    expect(server.log.length).toBeLessThan(30);
  });
});

describe('a star', () => {
  it('changes at once, and ends as the last of several quick taps left it', async () => {
    const { id } = server.add('Tides');
    const app = await launchSignedIn();
    const release = server.delayNextAnswer('PATCH /articles/:id');

    void app.toggleFavourite(id);
    expect(app.titles('favourites')).toEqual(['Tides']);
    for (let tap = 2; tap <= 4; tap++) void app.toggleFavourite(id);
    release();
    await pass();

    expect(app.titles('favourites')).toEqual([]);
    expect(server.calls('PATCH /articles/:id').map(({ body }) => body.favourite)).toEqual([true, false]);
  });

  it('changes back, with the reason, when the server refuses', async () => {
    const { id } = server.add('Tides');
    const app = await launchSignedIn();
    server.routes['PATCH /articles/:id'] = () => refusal('RATE_LIMITED');

    await app.toggleFavourite(id);

    expect(app.titles('favourites')).toEqual([]);
    expect(app.toast().message).toBe('Too many requests. Please wait a moment');
  });
});
