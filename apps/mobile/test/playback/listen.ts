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
  'holdUp',
  '../stores/playbackStore',
  '../stores/positionsStore',
];

function addPlayback(launched) {
  mockSound.players.length = 0;
  app = Object.assign(launched, ...modules.map((name) => require(`../../src/playback/${name}`)));
  [player] = mockSound.players;
}

beforeEach(async () => {
  studio = openStudio(server);
  addPlayback(await launchSignedIn());
});

export const killAndRestart = async () => addPlayback(await restart());

export const playback = () => app.usePlaybackStore.getState();

export async function listenTo({ id }, list = 'all') {
  await app.syncNow();
  app.openArticle(id, list);
  await pass();
  if (player.track) player.report();
}

/** What the Player tells the listener. */
export function holdUp() {
  const article = app.findArticle(playback().articleId);
  const speed = app.usePreferencesStore.getState().defaultSpeed;
  return app.findHoldUp(playback(), { article, speed, cutOff: app.isOffline() });
}
