export const SKIP_SEC = 15;

/** What the lock screen shows. */
export interface TrackLabel {
  title: string;
  site: string;
}

export interface Track {
  uri: string;
  /** An HLS stream that is still being written, as opposed to a finished file. */
  growing: boolean;
  startSec: number;
  /** Without it the track stays off the lock screen. */
  label?: TrackLabel;
}

export interface SoundStatus {
  state: 'playing' | 'waiting' | 'paused';
  positionSec: number;
}

export interface SoundEvents {
  /** Comes about ten times a second while playing, in the background too, and when a call or the lock screen steps in. */
  onStatus(status: SoundStatus): void;
  onEnded(): void;
  onFailed(cause: Error): void;
}

/** Plays one track at a time. It reports no position from before the latest `load` or `seek`. */
export interface SoundPlayer {
  readonly maxGrowingSpeed: number;
  /** False while the system would suspend the app for falling silent. */
  canIdle(): boolean;
  /** Gets ready for a stream while its opening is still being spoken. */
  warmUp(): void;
  /** Leaves the player paused. The other calls may follow at once. */
  load(track: Track): void;
  play(): void;
  pause(): void;
  seek(positionSec: number): void;
  /** Keeps the pitch, and holds for later tracks. */
  setSpeed(speed: number): void;
  /** Also gives up the lock screen and the audio focus. */
  unload(): void;
}
