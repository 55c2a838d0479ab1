import { secrets } from '../fakes/secureStore';
import { newAccount, refusal } from '../fakes/server';
import { rows } from '../fakes/sqlite';
import { launchSignedIn, pass, restart, server, storedFiles } from '../support/launch';

const queued = 'https://harbour.example/queued';
let app, tides;

beforeEach(async () => {
  tides = server.add('Tides');
  app = await launchSignedIn();
  await app.downloadArticle(tides.id);
  app.queueSave({ url: queued, source: 'share', standing: 'held' });
});

function expectNothingOfTheAccount() {
  expect([app.titles(), app.queue(), storedFiles()]).toEqual([[], [], []]);
  expect([...rows.values()].join()).not.toMatch(/harbour|Tides/);
}

async function signInAsSomeoneElse() {
  server.account = newAccount();
  server.remove(tides.id);
  await app.signIn();
}

describe('the token', () => {
  it('is kept in the secure store alone, and goes with every call after a restart', async () => {
    const [token] = secrets.values();
    server.log.length = 0;
    await restart();
    expect(new Set(server.log.map(({ headers }) => headers.Authorization))).toEqual(new Set([`Bearer ${token}`]));
    expect([...rows.values()].join()).not.toContain(token);
  });

  it('is ignored when the keychain kept it through a reinstall', async () => {
    rows.clear();
    expect((await restart()).isSignedIn()).toBe(false);
  });
});

describe('after a 401', () => {
  beforeEach(async () => {
    const list = server.routes['GET /articles'];
    server.routes['GET /articles'] = () => refusal('UNAUTHORIZED');
    await expect(app.api.listArticles()).rejects.toMatchObject({ code: 'UNAUTHORIZED' });
    server.routes['GET /articles'] = list;
    app = await restart();
  });

  it('the token is gone', () => {
    expect([app.isSignedIn(), secrets.size]).toEqual([false, 0]);
  });

  it('the same listener finds their downloads, and their queued saves are sent', async () => {
    await app.signIn();
    expect(app.findDownload(tides.id)).toBeDefined();
    expect(app.titles()).toEqual([queued, 'Tides']);
  });

  it('someone else finds nothing of them', async () => {
    server.log.length = 0;
    await signInAsSomeoneElse();
    expectNothingOfTheAccount();
    expect(server.log.map(({ id }) => id)).not.toContain(tides.id);
  });

  it('a share made meanwhile never goes to someone else', async () => {
    await app.saveSharedText('https://harbour.example/shared');
    await signInAsSomeoneElse();
    expect([app.titles(), app.queue()]).toEqual([[], []]);
  });
});

describe('signing out', () => {
  it('revokes the session and clears the device, all but the theme', async () => {
    app.changePreferences({ theme: 'dark', defaultSpeed: 2 });
    await app.signOut();
    app = await restart();

    expect(server.calls('DELETE /auth/session')).toHaveLength(1);
    expect(server.account.defaultSpeed).toBe(2);
    expect(secrets.size).toBe(0);
    expect(app.usePreferencesStore.getState()).toMatchObject({ theme: 'dark', defaultSpeed: 1 });
    expectNothingOfTheAccount();
  });

  it('works offline, and ends the session with the next connection, even after a restart', async () => {
    const [token] = secrets.values();
    await app.joinNetwork('none');
    await app.signOut();
    await pass();
    expect(app.isSignedIn()).toBe(false);
    expectNothingOfTheAccount();

    app = await restart();
    server.reach = 'answers';
    await app.signIn();
    await pass(60_000);
    expect(server.calls('DELETE /auth/session')).toMatchObject([{ headers: { Authorization: `Bearer ${token}` } }]);
    expect([app.isSignedIn(), [...secrets.keys()]]).toEqual([true, ['earmark.token']]);
  });

  it('keeps a late answer from the next listener', async () => {
    app.unqueueSave(queued);
    server.change(tides.id, { favourite: true });
    const release = server.delayNextAnswer('GET /articles');
    void app.syncNow();
    await app.signOut();
    await signInAsSomeoneElse();
    const shown = jest.fn();
    app.usePlaylistStore.subscribe(({ all }) => all.forEach(shown));

    release();
    await pass();
    expect(shown).not.toHaveBeenCalled();
  });
});

describe('deleting the account', () => {
  function refuseEveryCall() {
    for (const route of Object.keys(server.routes)) server.routes[route] = () => refusal('ACCOUNT_DELETED');
  }

  function expectConfirmedDeletion() {
    expectNothingOfTheAccount();
    expect([...rows.values()].join()).not.toContain(server.account.email);
    expect(app.toast().message).toBe('Your account has been deleted');
  }

  it('clears the device once the server has agreed, and not before', async () => {
    server.reach = 'down';
    await expect(app.deleteAccount()).rejects.toThrow('Needs connection');
    expect(app.isSignedIn()).toBe(true);

    server.reach = 'answers';
    await app.deleteAccount();
    await pass();
    expectConfirmedDeletion();
  });

  it('on another device clears this one when it next reaches the server', async () => {
    refuseEveryCall();
    app = await restart();
    expectConfirmedDeletion();
  });

  it('clears the device though the reply is lost', async () => {
    server.routes['DELETE /account'] = () => {
      refuseEveryCall();
      throw new TypeError('Network request failed');
    };
    await expect(app.deleteAccount()).rejects.toThrow('Needs connection');
    await pass(2000);
    expectConfirmedDeletion();
  });
});
