export const SKIP_SEC = 15;

/** What the lock screen shows. */
export interface TrackLabel {
  title: string;
  site: string;
  /** The article's second at which the track begins, and its whole length: a stream knows neither. */
  beginningSec: number;
  lengthSec: number;
}

// An estimated length wavers, and each change redraws the lock screen.
const NOTICEABLE_SEC = 3;

export function looksSame(label: TrackLabel, shown: TrackLabel | undefined): boolean {
  if (label.title !== shown?.title || label.site !== shown.site) return false;
  return (
    Math.abs(label.beginningSec - shown.beginningSec) + Math.abs(label.lengthSec - shown.lengthSec) < NOTICEABLE_SEC
  );
}

export interface Track {
  uri: string;
  /** An HLS stream that is still being written, as opposed to a finished file. */
  growing: boolean;
  startSec: number;
}

export interface SoundStatus {
  state: 'playing' | 'waiting' | 'paused';
  positionSec: number;
  /** How much of the track the player knows of, if it can tell. */
  knownSec?: number;
}

/** From the lock screen, a headset or a car. A seek names a second of the article. */
export type RemoteCommand = { name: 'play' | 'pause' | 'next' | 'previous' } | { name: 'seek'; positionSec: number };

export interface SoundEvents {
  /** Comes at least ten times a second while playing, once a second in the background, and when a call steps in. */
  onStatus(status: SoundStatus): void;
  onEnded(): void;
  onFailed(cause: Error): void;
  onCommand?(command: RemoteCommand): void;
}

/** Plays one track at a time. It reports no position from before the latest `load` or `seek`. */
export interface SoundPlayer {
  readonly maxGrowingSpeed: number;
  /** Set if it needs so many of a stream's target durations before it starts. */
  readonly leadReloads?: number;
  /** Takes the lock screen, or updates it. Cheap when little has changed. */
  describe(label: TrackLabel): void;
  /** Keeps a locked phone from suspending the app while there is no sound. */
  stayAwake(awake: boolean): void;
  /** Buffers a file that is about to be loaded. Call it on each report, until it says that the file could start. */
  prepare(track: Track): boolean;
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
