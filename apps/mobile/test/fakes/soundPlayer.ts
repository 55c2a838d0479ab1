const STEP_SEC = 0.1;

/** In order of creation: the article's player, then the one for samples. */
export const players = [];

/** Stands in for src/sound/createSoundPlayer. Like a real player, it reports only after a call has returned. */
export function createSoundPlayer(events) {
  const player = {
    maxGrowingSpeed: 3,
    label: undefined,
    track: undefined,
    loads: [],
    playing: false,
    positionSec: 0,
    speed: 1,

    describe: (label) => (player.label = label),
    stayAwake() {},
    prepare: () => true,
    load(given) {
      const track = { ...given, label: player.label };
      Object.assign(player, { track, playing: false, positionSec: track.startSec });
      player.loads.push(track);
    },
    play: () => (player.playing = true),
    pause: () => (player.playing = false),
    seek: (positionSec) => (player.positionSec = positionSec),
    setSpeed: (speed) => (player.speed = speed),
    unload: () => Object.assign(player, { label: undefined, track: undefined, playing: false }),

    report: (state = player.playing ? 'playing' : 'paused') =>
      events.onStatus({ state, positionSec: player.positionSec }),
    /** Lets real seconds pass with no JavaScript timer running, as on a locked Android phone. */
    elapse(seconds) {
      player.report();
      for (let step = 0; step < Math.round(seconds / STEP_SEC); step += 1) {
        jest.setSystemTime(Date.now() + STEP_SEC * 1000);
        if (!player.playing) continue;
        player.positionSec = Math.round((player.positionSec + STEP_SEC * player.speed) * 1000) / 1000;
        player.report();
      }
    },
    /** As the lock screen, a call or unplugged headphones do. */
    toggleFromOutside() {
      player.playing = !player.playing;
      player.report();
    },
    command: (command) => events.onCommand(command),
    end() {
      player.playing = false;
      events.onEnded();
    },
    fail() {
      player.playing = false;
      events.onFailed(new Error('Source error'));
    },
  };
  players.push(player);
  return player;
}
