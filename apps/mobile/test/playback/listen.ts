import * as mockSound from '../fakes/soundPlayer';
import { openStudio } from '../fakes/studio';
import { launchSignedIn, pass, restart, server } from '../support/launch';

jest.mock('../../src/sound/createSoundPlayer', () => mockSound);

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
  '../queue/queue',
  '../stores/playbackStore',
  '../stores/positionsStore',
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

export async function listenTo({ id }, view = {}) {
  await app.syncNow();
  app.playArticle(id, { view: { tab: 'all', search: '', sort: 'newest', ...view } });
  await pass();
  if (player.playing) player.report();
}

/** Listens for some seconds, during which the server's answers arrive. */
export async function listenFor(seconds) {
  for (let tenths = 0; tenths < seconds * 10; tenths += 1) {
    player.elapse(0.1);
    await pass();
  }
}

/** Lets the article end, and the pause after it pass. */
export async function hearOut() {
  player.end();
  await pass(1000);
  if (player.playing) player.report();
}

/** What the Player tells the listener. */
export function notice() {
  const article = app.findArticle(playback().articleId);
  const speed = app.usePreferencesStore.getState().defaultSpeed;
  return app.findNotice(playback(), { article, speed, cutOff: app.isOffline() });
}
