import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import { AppState, Platform } from 'react-native';
import { createSoundPlayer } from '../../src/playback/createSoundPlayer';

const track = {
  uri: 'https://earmark.test/file',
  growing: false,
  startSec: 42,
  label: { title: 'Tides', site: 'Harbour Review' },
};
const methods = [
  ...['play', 'pause', 'replace', 'setPlaybackRate', 'addListener', 'removeAllListeners', 'release'],
  ...['setActiveForLockScreen', 'updateLockScreenMetadata', 'clearLockScreenControls'],
];

// As currentStatus() builds them in AudioPlayer.kt and AudioPlayer.swift.
const paused = {
  playing: false,
  isBuffering: false,
  timeControlStatus: 'paused',
  playbackRate: 1,
  currentTime: 42,
  error: null,
};
const playing = { ...paused, playing: true, timeControlStatus: 'playing' };
const androidBuffering = { ...playing, isBuffering: true };
const iosBuffering = { ...paused, isBuffering: true, timeControlStatus: 'waitingToPlayAtSpecifiedRate' };

let native, events, player;

beforeEach(() => {
  native = {
    ...Object.fromEntries(methods.map((name) => [name, jest.fn()])),
    isLoaded: false,
    seekTo: jest.fn(async () => {}),
  };
  jest.mocked(createAudioPlayer).mockReturnValue(native);
  events = { onStatus: jest.fn(), onEnded: jest.fn(), onFailed: jest.fn() };
  player = createSoundPlayer(events);
});
afterEach(() => jest.restoreAllMocks());

const emit = (status) => native.addListener.mock.lastCall[1](status);

async function finishLoading() {
  native.isLoaded = true;
  emit({ ...paused, currentTime: 0 });
  await native.seekTo.mock.results.at(-1).value;
}

async function start() {
  player.load(track);
  player.play();
  await finishLoading();
}

it('plays in the background and in silent mode, and holds the audio session between articles', () => {
  player.load(track);
  expect(setAudioModeAsync).toHaveBeenCalledWith({
    playsInSilentMode: true,
    shouldPlayInBackground: true,
    interruptionMode: 'doNotMixPersistent',
  });
  expect(createAudioPlayer).toHaveBeenCalledWith(null, expect.objectContaining({ keepAudioSessionActive: true }));
});

it('makes no sound before the track is at its exact start and speed', async () => {
  player.setSpeed(3);
  player.load(track);
  player.play();
  expect(native.play).not.toHaveBeenCalled();
  await finishLoading();
  expect(native.seekTo).toHaveBeenCalledWith(42, 0, 0);
  expect(native.setPlaybackRate).toHaveBeenCalledWith(3, 'medium');
  expect(native.play).toHaveBeenCalledTimes(1);
  expect(events.onStatus).not.toHaveBeenCalled();
});

it('honours a seek and a pause that come while the track loads', async () => {
  player.load(track);
  player.play();
  player.seek(57);
  player.pause();
  await finishLoading();
  expect(native.seekTo.mock.calls).toEqual([[57, 0, 0]]);
  expect(native.play).not.toHaveBeenCalled();
});

it('does not play from the old place while a seek is under way', async () => {
  player.load(track);
  await finishLoading();
  player.seek(0);
  player.play();
  expect(native.play).not.toHaveBeenCalled();
  await native.seekTo.mock.results.at(-1).value;
  expect(native.play).toHaveBeenCalledTimes(1);
});

it('ignores late reports about the previous track or position', async () => {
  await start();
  player.seek(100);
  emit(playing);
  native.isLoaded = false;
  player.load(track);
  emit({ ...paused, isLoaded: true, didJustFinish: true });
  expect(events.onStatus.mock.calls).toEqual([[{ state: 'playing', positionSec: 100 }]]);
  expect(events.onEnded).not.toHaveBeenCalled();
  expect(native.seekTo).toHaveBeenCalledTimes(2);
});

it('takes the lock screen once, with 15-second skips, and then only changes its text', () => {
  player.load(track);
  player.load({ ...track, label: { title: 'Bees', site: 'Field Notes' } });
  expect(native.setActiveForLockScreen.mock.calls).toMatchObject([
    [
      true,
      { title: 'Tides', artist: 'Harbour Review' },
      { seekBackwardIntervalSeconds: 15, seekForwardIntervalSeconds: 15, isLiveStream: false },
    ],
  ]);
  expect(native.updateLockScreenMetadata.mock.calls).toMatchObject([[{ title: 'Bees', artist: 'Field Notes' }]]);
});

it.each([
  ['playing', playing],
  ['paused', paused],
  ['paused', { ...paused, isBuffering: true }],
  ['waiting', androidBuffering],
  ['waiting', iosBuffering],
])('reports %s for %j', async (state, status) => {
  await start();
  emit(status);
  expect(events.onStatus).toHaveBeenCalledWith({ state, positionSec: 42 });
});

it('restores the speed when iOS resumes at 1.00x after a call', async () => {
  player.setSpeed(1.37);
  await start();
  native.setPlaybackRate.mockClear();
  emit({ ...playing, playbackRate: Math.fround(1.37) });
  expect(native.setPlaybackRate).not.toHaveBeenCalled();
  emit({ ...playing, playbackRate: 1 });
  expect(native.setPlaybackRate).toHaveBeenCalledWith(1.37, 'medium');
});

it('reports the end', async () => {
  await start();
  emit({ ...paused, didJustFinish: true });
  expect(events.onEnded).toHaveBeenCalledTimes(1);
});

it('reports an error once, and not the pause that follows it', async () => {
  await start();
  emit({ ...paused, error: 'Source error' });
  emit(paused);
  expect(events.onFailed.mock.calls).toEqual([[new Error('Source error')]]);
  expect(events.onStatus).not.toHaveBeenCalled();
});

it('takes it for a failure when iOS stops waiting for audio that never came', async () => {
  await start();
  emit(iosBuffering);
  emit({ ...paused, isBuffering: true });
  expect(events.onFailed).toHaveBeenCalledTimes(1);
});

it('gives up the lock screen and the audio focus when unloaded', async () => {
  await start();
  player.unload();
  expect(native.clearLockScreenControls).toHaveBeenCalled();
  expect(native.release).toHaveBeenCalled();
});

it.each([
  ['ios', 2, false],
  ['android', 3, true],
])('knows the limits of %s', (system, maxGrowingSpeed, canIdleInBackground) => {
  jest.replaceProperty(Platform, 'OS', system);
  AppState.currentState = 'background';
  const limited = createSoundPlayer(events);
  expect([limited.maxGrowingSpeed, limited.canIdle()]).toEqual([maxGrowingSpeed, canIdleInBackground]);
});
