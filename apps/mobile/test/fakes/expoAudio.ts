// expo-audio with our patches, as each platform's source behaves. Kotlin files lie under
// android/src/main/java/expo/modules/audio, Swift files under ios, and Java files in androidx/media.
const BUFFER_SEC = 50;
const GIVES_UP_AFTER_MS = 40_000;
const STAYS_AWAKE_MS = 2000;

export const phone = {
  system: 'ios' as 'ios' | 'android',
  players: [] as NativePlayer[],
  mode: undefined,
  quietMs: 0,
  /** What lies at an address: `{ lengthSec, growing }`, or nothing while it cannot be reached. */
  mediaAt: undefined,

  reset(system, mediaAt) {
    Object.assign(phone, { system, mediaAt, players: [], quietMs: 0 });
  },

  /** The player that holds the lock screen. */
  get front() {
    return phone.players.find(({ metadata }) => metadata);
  },

  /** MediaController.swift, applyPlaybackInfo; AudioControlsService.kt, resolveSessionPlayer. */
  get lockScreen() {
    const { metadata, currentTime } = phone.front;
    return { title: metadata.title, elapsedSec: metadata.timeOffset + currentTime, lengthSec: metadata.duration };
  },

  /** iOS suspends a locked app that makes no sound. Android's wake lock: ExoPlayerImpl.java, updateWakeAndWifiLock. */
  get asleep() {
    return phone.quietMs > STAYS_AWAKE_MS;
  },

  step(ms) {
    for (const player of [...phone.players]) player.step(ms);
    const awake = phone.players.some((player) => player.playing || (isAndroid() && player.stalled));
    phone.quietMs = awake ? 0 : phone.quietMs + ms;
  },

  /** MediaController.swift, enableRemoteCommands; AudioControlsService.kt, resolveSessionPlayer. */
  press(button, positionSec = 0) {
    const { front } = phone;
    phone.quietMs = 0;
    if (button === 'stop' && isAndroid()) front.change({ state: 'idle' });
    else if (button === 'stop' || button === 'pause') front.pause();
    if (button === 'play') {
      // Util.java, handlePlayButtonAction.
      if (isAndroid() && front.state === 'ended') front.currentTime = 0;
      if (isAndroid() && front.uri && ['idle', 'ended'].includes(front.state)) front.state = 'buffering';
      front.play();
    }
    front.emit({ remoteCommand: { name: button === 'stop' ? 'pause' : button, positionSec } });
  },

  /** Only a player that is playing is paused and resumed: AudioModule.kt, audioFocusChangeListener; AudioModule.swift. */
  ring() {
    for (const player of phone.players.filter(({ playing }) => playing)) {
      player.change({ wanted: false, interrupted: true });
    }
  },

  hangUp() {
    phone.quietMs = 0;
    for (const player of phone.players.filter(({ interrupted }) => interrupted)) {
      // AudioPlayer.swift, resumePlayback, forgets the rate.
      player.change({ wanted: true, interrupted: false, rate: isAndroid() ? player.rate : 1 });
    }
  },
};

const isAndroid = () => phone.system === 'android';

class NativePlayer {
  state = 'idle';
  uri = undefined;
  wanted = false;
  interrupted = false;
  /** BaseAudioPlayer.kt, intendedPlayingState. */
  intended = false;
  opened = false;
  loop = false;
  rate = 1;
  currentTime = 0;
  bufferedTo = 0;
  media = { lengthSec: 0, growing: false };
  metadata = undefined;
  activations = [];
  reports = 0;
  listener = undefined;
  starvedMs = 0;
  unreportedMs = 0;
  options;

  constructor(source, options) {
    this.options = options;
    if (source) this.replace({ uri: 'asset' });
  }

  get playing() {
    return this.wanted && this.state === 'ready';
  }

  get stalled() {
    return this.wanted && this.state === 'buffering';
  }

  get isLoaded() {
    return isAndroid() ? this.state === 'ready' : this.opened;
  }

  /** AudioPlayer.kt and AudioPlayer.swift, currentStatus. */
  get currentStatus() {
    const { state, currentTime, media, isLoaded } = this;
    const isBuffering = state === 'buffering';
    const playing = isAndroid() && isBuffering ? this.intended : this.playing;
    const halted = !isAndroid() && this.stalled ? 'waitingToPlayAtSpecifiedRate' : 'paused';
    return {
      ...{ currentTime, playing, isBuffering, isLoaded, isLive: media.growing, didJustFinish: false, error: null },
      playbackRate: Math.fround(this.rate),
      playbackState: isAndroid() ? state : 'readyToPlay',
      timeControlStatus: playing ? 'playing' : halted,
      duration: media.growing && !isAndroid() ? 0 : media.lengthSec,
    };
  }

  emit(extra = {}) {
    const status = { ...this.currentStatus, ...extra };
    this.reports += 1;
    void Promise.resolve().then(() => this.listener?.(status));
  }

  /** BaseAudioPlayer.kt, installPlayerListeners, reports no pause that comes while it is buffering. */
  change(fields) {
    const { playing, state } = this;
    Object.assign(this, fields);
    if (this.state !== 'buffering') this.intended = this.playing;
    if (playing !== this.playing || state !== this.state) this.emit();
  }

  step(ms) {
    if (this.state === 'idle' || this.state === 'ended') return;
    const media = this.uri === 'asset' ? { lengthSec: Infinity, growing: false } : phone.mediaAt(this.uri);
    if (media) {
      Object.assign(this, {
        media,
        opened: true,
        bufferedTo: Math.min(media.lengthSec, this.currentTime + BUFFER_SEC),
      });
    }
    if (this.playing) this.currentTime = Math.min(this.bufferedTo, this.currentTime + (ms / 1000) * this.rate);
    if (this.playing && !this.media.growing && this.currentTime >= this.media.lengthSec) return this.finish();

    const starved = this.currentTime >= this.bufferedTo;
    this.starvedMs = starved && !media ? this.starvedMs + ms : 0;
    if (this.starvedMs > GIVES_UP_AFTER_MS) return this.giveUp();
    this.change({ state: starved ? 'buffering' : 'ready' });
    // Regular reports come only while playing: BaseAudioPlayer.kt, startUpdating; AudioPlayer.swift, registerTimeObserver.
    this.unreportedMs += ms;
    if (!this.playing || this.unreportedMs < this.options.updateInterval) return;
    this.unreportedMs = 0;
    this.emit();
  }

  finish() {
    // AVPlayer's time observer also fires on stopping, in no promised order with the notice of the end.
    if (isAndroid()) this.state = 'ended';
    else this.change({ wanted: false });
    this.emit({ didJustFinish: true });
  }

  /** AudioPlayer.kt, onPlayerError. AudioPlayer.swift reports an error only for an item that has failed. */
  giveUp() {
    if (!isAndroid() && this.opened) this.wanted = false;
    else this.state = 'idle';
    this.emit({ error: this.state === 'idle' ? 'Source error' : null });
  }

  /** An idle ExoPlayer stays idle: AudioModule.kt, playWithAudioFocus. */
  play() {
    this.change({ wanted: true });
  }

  pause() {
    this.change({ wanted: false, interrupted: this.interrupted && !isAndroid() });
  }

  replace(source) {
    const uri = source?.uri;
    const media = { lengthSec: 0, growing: false };
    this.change({
      uri,
      media,
      state: uri ? 'buffering' : 'idle',
      opened: false,
      currentTime: 0,
      bufferedTo: 0,
      starvedMs: 0,
    });
  }

  /** AudioPlayer.swift, seekTo, lands wherever is quickest unless both tolerances are given. */
  async seekTo(second, before, after) {
    const exact = isAndroid() || (before === 0 && after === 0);
    this.currentTime = Math.min(this.media.lengthSec, exact ? second : 5 * Math.floor(second / 5));
    this.emit();
  }

  setPlaybackRate(rate) {
    this.rate = rate;
  }

  /** MediaController.swift, setActivePlayableOnMain. */
  setActiveForLockScreen(_, metadata, options) {
    phone.front?.clearLockScreenControls();
    this.metadata = metadata;
    this.activations.push(options);
  }

  updateLockScreenMetadata(metadata) {
    this.metadata &&= metadata;
  }

  clearLockScreenControls() {
    this.metadata = undefined;
  }

  addListener(_, listener) {
    this.listener = listener;
  }

  removeAllListeners() {
    this.listener = undefined;
  }

  release() {
    phone.players = phone.players.filter((player) => player !== this);
  }
}

export function createAudioPlayer(source, options) {
  phone.players.push(new NativePlayer(source, options));
  return phone.players.at(-1);
}

export const setAudioModeAsync = async (mode) => void (phone.mode = mode);
