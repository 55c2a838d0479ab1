import { MAX_SPEED, MOST_LEAD_RELOADS, NORMAL_SPEED, SPEED_STEP } from '@earmark/contract';
import { createAudioPlayer, setAudioModeAsync, type AudioPlayer, type AudioStatus } from 'expo-audio';
import { AppState, Platform } from 'react-native';
import { tickClock } from '../services/clock';
import { reportError } from '../services/crashReports';
import { lockScreenOptions, toMetadata, type PatchedStatus } from './lockScreen';
import { SilentLoop } from './silentLoop';
import {
  looksSame,
  type SoundEvents,
  type SoundPlayer,
  type SoundStatus,
  type Track,
  type TrackLabel,
} from './soundPlayer';
import { Standby } from './standby';

// iOS rewrites Now Playing on each report, so the finer positions that the text needs are read while it is on screen.
const STATUS_INTERVAL_MS = 1000;
const READING_INTERVAL_MS = 100;
// Apple promises higher speeds only for files.
const IOS_MAX_STREAM_SPEED = 2;
// iOS chooses for itself. Android would hold 50 seconds, which is less than a tunnel.
const ANDROID_BUFFER_SEC = 900;
const IOS_STALLED = 'waitingToPlayAtSpecifiedRate';

function stateOf({ playing, isBuffering, timeControlStatus }: AudioStatus): SoundStatus['state'] {
  if (timeControlStatus === IOS_STALLED || (playing && isBuffering)) return 'waiting';
  return playing ? 'playing' : 'paused';
}

// iOS may report the stop at the end of a track before it reports the end.
function hasEnded({ didJustFinish, playing, isBuffering, isLive, currentTime, duration }: AudioStatus): boolean {
  return didJustFinish || (!playing && !isBuffering && !isLive && duration > 0 && duration - currentTime < 0.05);
}

function createNative(): AudioPlayer {
  return createAudioPlayer(null, {
    updateInterval: STATUS_INTERVAL_MS,
    keepAudioSessionActive: true,
    preferredForwardBufferDuration: Platform.OS === 'android' ? ANDROID_BUFFER_SEC : 0,
  });
}

class PhonePlayer implements SoundPlayer {
  private native?: AudioPlayer;
  private silence?: SilentLoop;
  private standby?: Standby;
  private track?: Track;
  /** A track makes no sound until it has loaded and been placed at its start. */
  private stage: 'empty' | 'loading' | 'placing' | 'ready' = 'empty';
  private targetSec = 0;
  private pendingSeek?: Promise<void>;
  private speed = NORMAL_SPEED;
  private playWhenPlaced = false;
  private stalled = false;
  private label?: TrackLabel;
  private reading?: ReturnType<typeof setTimeout>;

  constructor(private readonly events: SoundEvents) {}

  get maxGrowingSpeed(): number {
    return Platform.OS === 'ios' ? IOS_MAX_STREAM_SPEED : MAX_SPEED;
  }

  get leadReloads(): number | undefined {
    return Platform.OS === 'ios' ? MOST_LEAD_RELOADS : undefined;
  }

  // Each activation rebuilds Android's media session, so later labels only change the text.
  describe(label: TrackLabel): void {
    if (looksSame(label, this.label)) return;
    this.native ??= this.open();
    if (this.label) this.native.updateLockScreenMetadata(toMetadata(label));
    else this.native.setActiveForLockScreen(true, toMetadata(label), lockScreenOptions);
    this.label = label;
  }

  stayAwake(awake: boolean): void {
    this.native ??= this.open();
    this.silence ??= new SilentLoop((playing) => this.events.onCommand?.({ name: playing ? 'play' : 'pause' }));
    this.silence.run(awake);
  }

  prepare(track: Track): boolean {
    this.standby ??= new Standby(createNative());
    return this.standby.prepare(track);
  }

  load(track: Track): void {
    this.native ??= this.open();
    // Left playing, the native player would start the new track from its beginning.
    this.pause();
    this.track = track;
    this.stage = 'loading';
    this.targetSec = track.startSec;
    this.pendingSeek = undefined;
    if (this.standby?.holds(track.uri)) this.changePlaces(this.native, this.standby.native);
    else this.native.replace({ uri: track.uri });
  }

  play(): void {
    const status = this.stage === 'ready' ? this.native?.currentStatus : undefined;
    // After Android's Stop the player is idle, and only a load prepares it again.
    if (this.track && status?.playbackState === 'idle') {
      this.load({ ...this.track, startSec: this.pendingSeek ? this.targetSec : status.currentTime });
    }
    this.playWhenPlaced = this.stage !== 'ready' || this.pendingSeek !== undefined;
    if (!this.playWhenPlaced) this.native?.play();
  }

  pause(): void {
    this.playWhenPlaced = false;
    this.stalled = false;
    this.native?.pause();
  }

  seek(positionSec: number): void {
    this.targetSec = positionSec;
    if (this.stage === 'placing' || this.stage === 'ready') this.place(positionSec).catch(reportError);
  }

  setSpeed(speed: number): void {
    this.speed = speed;
    // On iOS 'medium' is the pitch-keeping algorithm made for speech. Android keeps the pitch by default.
    this.native?.setPlaybackRate(speed, 'medium');
  }

  unload(): void {
    const { native } = this;
    if (!native) return;
    this.pause();
    this.silence?.release();
    this.standby?.release();
    this.native = this.silence = this.standby = this.label = this.pendingSeek = undefined;
    this.stage = 'empty';
    native.removeAllListeners('playbackStatusUpdate');
    native.clearLockScreenControls();
    native.release();
  }

  private open(): AudioPlayer {
    setAudioModeAsync({
      playsInSilentMode: true,
      shouldPlayInBackground: true,
      // With plain 'doNotMix', interrupted music would start again when the listener closes the player.
      interruptionMode: 'doNotMixPersistent',
    }).catch(reportError);
    return this.follow(createNative());
  }

  // The old player is emptied and kept: releasing it can end the audio session, which a locked phone would not renew.
  private changePlaces(old: AudioPlayer, next: AudioPlayer): void {
    this.standby = new Standby(old);
    old.replace(null);
    this.native = this.follow(next);
    if (this.label) next.setActiveForLockScreen(true, toMetadata(this.label), lockScreenOptions);
    this.receive(next.currentStatus);
  }

  private follow(native: AudioPlayer): AudioPlayer {
    native.removeAllListeners('playbackStatusUpdate');
    native.addListener('playbackStatusUpdate', (status: PatchedStatus) => {
      if (status.remoteCommand) this.events.onCommand?.(status.remoteCommand);
      else this.receive(status);
      tickClock();
    });
    return native;
  }

  private async place(positionSec: number): Promise<void> {
    // Without zero tolerances iOS lands wherever is quickest.
    const seek = (this.pendingSeek = this.native?.seekTo(positionSec, 0, 0));
    await seek;
    if (seek !== this.pendingSeek) return;
    this.pendingSeek = undefined;
    if (this.stage === 'placing') this.stage = 'ready';
    if (this.playWhenPlaced) this.play();
  }

  private receive(status: AudioStatus): void {
    clearTimeout(this.reading);
    if (this.stage === 'empty') return;
    const state = stateOf(status);
    // When iOS gives up on a dead connection it only pauses, with nothing buffered.
    const gaveUp = this.stalled && state === 'paused' && status.isBuffering;
    this.stalled = status.timeControlStatus === IOS_STALLED;

    if (status.error || gaveUp) {
      this.stage = 'empty';
      this.events.onFailed(new Error(status.error ?? 'The audio stopped arriving'));
    } else if (this.stage === 'loading') {
      // The status may be a late one from the previous track, so ask the player itself.
      if (!this.native?.isLoaded) return;
      this.stage = 'placing';
      this.setSpeed(this.speed);
      this.seek(this.targetSec);
    } else if (hasEnded(status) && this.stage === 'ready') {
      this.stage = 'empty';
      this.events.onEnded();
    } else if (this.stage === 'ready') {
      // After a call, iOS resumes at normal speed.
      if (state === 'playing' && Math.abs(status.playbackRate - this.speed) > SPEED_STEP / 2) this.setSpeed(this.speed);
      if (state === 'playing' && AppState.currentState === 'active') {
        this.reading = setTimeout(() => this.readPosition(), READING_INTERVAL_MS);
      }
      const positionSec = this.pendingSeek ? this.targetSec : status.currentTime;
      this.events.onStatus({ state, positionSec, knownSec: status.duration });
    }
  }

  // Any other change comes as a report, which alone tells an ending or an error from a pause.
  private readPosition(): void {
    const status = this.native?.currentStatus;
    if (status?.playing) this.receive(status);
  }
}

export function createSoundPlayer(events: SoundEvents): SoundPlayer {
  return new PhonePlayer(events);
}
