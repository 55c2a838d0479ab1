import { disk } from '../fakes/fileSystem';
import { secrets } from '../fakes/secureStore';
import { startFakeServer } from '../fakes/server';
import { rows } from '../fakes/sqlite';

export let server: ReturnType<typeof startFakeServer>;

// A restart keeps these loaded: they are slow to load, and Expo would put its own fetch back.
for (const name of ['expo', 'zod', '@earmark/contract', '../../src/services/crashReports']) {
  const loaded = require(name);
  jest.doMock(name, () => loaded);
}

// For suites that import the app's modules, and never restart it.
beforeAll(() => require('../../src/lifecycle').startApp());

beforeEach(() => {
  jest.useFakeTimers();
  for (const held of [rows, secrets, disk.files, disk.folders]) held.clear();
  disk.freeBytes = 8e9;
  server = startFakeServer();
});

export const pass = (ms = 0) => jest.advanceTimersByTimeAsync(ms);

export const storedFiles = () => [...disk.files.keys()].map((uri) => uri.split('/').at(-1));

const modules = [
  ...['lifecycle', 'api', 'account/session', 'downloads/downloads'],
  ...['connection', 'downloads', 'playlist', 'preferences', 'queuedSaves', 'session', 'share', 'toast'].map(
    (name) => `stores/${name}Store`,
  ),
  ...['articleActions', 'articles', 'deleting', 'events', 'polling', 'saveQueue', 'saving'].map(
    (name) => `playlist/${name}`,
  ),
];

/** Starts the app afresh without its screens, as after a kill, on whatever the device has kept. */
export async function restart() {
  jest.clearAllTimers();
  jest.resetModules();
  const app = Object.assign({}, ...modules.map((path) => require(`../../src/${path}`)));
  const netInfo = require('@react-native-community/netinfo');
  const { AppState } = require('react-native');

  app.startApp();
  let stopSync = app.isSignedIn() ? app.keepInSync() : undefined;
  app.useSessionStore.subscribe(({ token }) => (stopSync = token ? app.keepInSync() : stopSync?.()));
  await pass();

  return Object.assign(app, {
    titles: (list = 'all') => app.usePlaylistStore.getState()[list].map(({ title }) => title),
    queue: () => app.useQueuedSavesStore.getState().saves,
    toast: () => app.useToastStore.getState().toast,
    async signIn() {
      const { token, account } = await app.api.signInWithGoogle('id token');
      app.beginSession(token, account);
      await pass();
    },
    async joinNetwork(type, isConnectionExpensive = type === 'cellular') {
      server.reach = type === 'none' ? 'down' : 'answers';
      netInfo.addEventListener.mock.lastCall[0]({
        type,
        isConnected: type !== 'none',
        details: { isConnectionExpensive },
      });
      await pass();
    },
    async moveTo(state) {
      AppState.currentState = state;
      AppState.addEventListener.mock.lastCall[1](state);
      await pass();
    },
  });
}

export async function launchSignedIn() {
  const app = await restart();
  await app.signIn();
  return app;
}
