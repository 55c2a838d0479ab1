import { changeNetwork, disk, killDownloadTasks } from '../fakes/fileSystem';
import { secrets } from '../fakes/secureStore';
import { startFakeServer } from '../fakes/server';
import { rows } from '../fakes/sqlite';

export let server: ReturnType<typeof startFakeServer>;

/** Set `os` before a launch to run the app as on Android. */
export const phone = { os: 'ios' };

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
  phone.os = 'ios';
  server = startFakeServer();
});

export const pass = (ms = 0) => jest.advanceTimersByTimeAsync(ms);

export const storedFiles = () => [...disk.files.keys()].map((uri) => uri.split('/').at(-1));

const modules = [
  ...['lifecycle', 'api', 'account/session', 'downloads/downloads', 'downloads/downloadLabel', 'stores'],
  ...['articleActions', 'articles', 'deleting', 'events', 'polling', 'saveQueue', 'saving'].map(
    (name) => `playlist/${name}`,
  ),
];

/** Starts the app afresh without its screens, as after a kill, on whatever the device has kept. */
export async function restart() {
  jest.clearAllTimers();
  jest.resetModules();
  killDownloadTasks();
  require('react-native').Platform.OS = phone.os;
  const app = Object.assign({}, ...modules.map((path) => require(`../../src/${path}`)));
  const netInfo = require('@react-native-community/netinfo');
  const { AppState } = require('react-native');

  app.startApp();
  let stopSync = app.isSignedIn() ? app.keepInSync() : undefined;
  app.useSessionStore.subscribe(({ token }) => (stopSync = token ? app.keepInSync() : stopSync?.()));
  await pass();

  return Object.assign(app, {
    titles: (tab = 'all') =>
      app.usePlaylistStore
        .getState()
        .all.filter(({ favourite }) => tab === 'all' || favourite)
        .map(({ title }) => title),
    queue: () => app.useQueuedSavesStore.getState().saves,
    toast: () => app.useToastStore.getState().toast,
    async signIn() {
      const { token, account } = await app.api.signInWithGoogle('id token');
      app.beginSession(token, account);
      await pass();
    },
    async joinNetwork(type, expensive = type === 'cellular') {
      server.reach = type === 'none' ? 'down' : 'answers';
      netInfo.addEventListener.mock.lastCall[0]({
        type,
        isConnected: type !== 'none',
        // NetInfo's ios/RNCConnectionState.m does not know a hotspot; its ConnectivityReceiver.java does.
        details: { isConnectionExpensive: phone.os === 'ios' ? type === 'cellular' : expensive },
      });
      changeNetwork({ expensive });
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
