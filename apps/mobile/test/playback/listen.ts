import * as mockSound from '../fakes/soundPlayer';
import { openStudio } from '../fakes/studio';
import { launchSignedIn, pass, restart, server } from '../support/launch';

jest.mock('../../src/playback/createSoundPlayer', () => mockSound);

export let app;
export let player;
export let studio: ReturnType<typeof openStudio>;

const modules = [
  'listening',
  'sleep',
  'changeVoice',
  'previews',
  'playbackNotice',
  'positions',
  '../stores/playbackStore',
];

async function addPlayback(launch) {
  mockSound.players.length = 0;
  app = Object.assign(await launch(), ...modules.map((name) => require(`../../src/playback/${name}`)));
  [player] = mockSound.players;
}

beforeEach(async () => {
  studio = openStudio(server);
  await addPlayback(launchSignedIn);
});

export const killAndRestart = () => addPlayback(restart);

export const playback = () => app.usePlaybackStore.getState();

export async function listenTo({ id }, list = 'all') {
  await app.syncNow();
  app.openArticle(id, list);
  await pass();
  if (player.track) player.report();
}

/** What the Player tells the listener. */
export function notice() {
  const article = app.findArticle(playback().articleId);
  const speed = app.usePreferencesStore.getState().defaultSpeed;
  return app.findNotice(playback(), { article, speed, cutOff: app.isOffline() });
}
