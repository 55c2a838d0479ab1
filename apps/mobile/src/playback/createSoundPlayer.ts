import { MAX_SPEED, NORMAL_SPEED, SPEED_STEP } from '@earmark/contract';
import { createAudioPlayer, setAudioModeAsync, type AudioPlayer, type AudioStatus } from 'expo-audio';
import { AppState, Platform } from 'react-native';
import { reportError } from '../services/crashReports';
import { lockScreenOptions, toMetadata } from './lockScreen';
import { type SoundEvents, type SoundPlayer, type SoundStatus, type Track, type TrackLabel } from './soundPlayer';

const STATUS_INTERVAL_MS = 100;
// Apple promises higher speeds only for files.
const IOS_MAX_STREAM_SPEED = 2;
const IOS_STALLED = 'waitingToPlayAtSpecifiedRate';

function stateOf({ playing, isBuffering, timeControlStatus }: AudioStatus): SoundStatus['state'] {
  if (timeControlStatus === IOS_STALLED || (playing && isBuffering)) return 'waiting';
  return playing ? 'playing' : 'paused';
}

class PhonePlayer implements SoundPlayer {
  readonly maxGrowingSpeed = Platform.OS === 'ios' ? IOS_MAX_STREAM_SPEED : MAX_SPEED;

  private readonly events: SoundEvents;
  private native?: AudioPlayer;
  /** A track makes no sound until it has loaded and been placed at its start. */
  private stage: 'empty' | 'loading' | 'placing' | 'ready' = 'empty';
  private targetSec = 0;
  private pendingSeek?: Promise<void>;
  private speed = NORMAL_SPEED;
  private playWhenPlaced = false;
  private stalled = false;
  private onLockScreen = false;

  constructor(events: SoundEvents) {
    this.events = events;
  }

  canIdle(): boolean {
    return Platform.OS !== 'ios' || AppState.currentState === 'active';
  }

  warmUp(): void {
    this.native ??= this.createNative();
  }

  load({ uri, startSec, label }: Track): void {
    this.native ??= this.createNative();
    // Left playing, the native player would start the new track from its beginning.
    this.pause();
    this.stage = 'loading';
    this.targetSec = startSec;
    this.pendingSeek = undefined;
    this.native.replace({ uri });
    if (label) this.showOnLockScreen(this.native, label);
  }

  play(): void {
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
    this.native = this.pendingSeek = undefined;
    this.stage = 'empty';
    this.onLockScreen = false;
    native.removeAllListeners('playbackStatusUpdate');
    native.clearLockScreenControls();
    native.release();
  }

  private createNative(): AudioPlayer {
    setAudioModeAsync({
      playsInSilentMode: true,
      shouldPlayInBackground: true,
      // With plain 'doNotMix', interrupted music would start again when the listener closes the player.
      interruptionMode: 'doNotMixPersistent',
    }).catch(reportError);
    const native = createAudioPlayer(null, { updateInterval: STATUS_INTERVAL_MS, keepAudioSessionActive: true });
    native.addListener('playbackStatusUpdate', (status) => this.receive(status));
    return native;
  }

  // Each activation rebuilds Android's media session, so later tracks only change the text.
  private showOnLockScreen(native: AudioPlayer, label: TrackLabel): void {
    if (this.onLockScreen) native.updateLockScreenMetadata(toMetadata(label));
    else native.setActiveForLockScreen(true, toMetadata(label), lockScreenOptions);
    this.onLockScreen = true;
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
    } else if (status.didJustFinish && this.stage === 'ready') {
      this.events.onEnded();
    } else if (this.stage === 'ready') {
      // After a call, iOS resumes at normal speed.
      if (state === 'playing' && Math.abs(status.playbackRate - this.speed) > SPEED_STEP / 2) this.setSpeed(this.speed);
      this.events.onStatus({ state, positionSec: this.pendingSeek ? this.targetSec : status.currentTime });
    }
  }
}

export function createSoundPlayer(events: SoundEvents): SoundPlayer {
  return new PhonePlayer(events);
}
