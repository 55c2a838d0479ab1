import { MAX_SPEED, NORMAL_SPEED, type TimedAudio } from '@earmark/contract';
import { createSoundPlayer } from './createSoundPlayer';
import type { SoundEvents, SoundPlayer, SoundStatus, TrackLabel } from './soundPlayer';
import { preparedSec, spokenSentenceOf } from './timeline';

interface TrackPlayerOwner extends SoundEvents {
  label(): TrackLabel | undefined;
  /** The lock screen, a call or the headphones started or stopped the sound. */
  onToggledOutside(running: boolean): void;
  onRanDry(): void;
}

interface Loaded {
  growing: boolean;
  /** How far the player is sure to know the audio. It may clamp a seek beyond that. */
  seekableSec: number;
  /** Set once the file is there: the end of the sentence that was being spoken. */
  leaveAtSec?: number;
}

/** Holds one audio in the sound player, as its stream or its file, and moves from the one to the other. */
export class TrackPlayer {
  private readonly owner: TrackPlayerOwner;
  private readonly player: SoundPlayer;
  private loaded?: Loaded;
  private running = false;
  private state: SoundStatus['state'] = 'paused';
  private speed = NORMAL_SPEED;

  constructor(owner: TrackPlayerOwner) {
    this.owner = owner;
    this.player = createSoundPlayer({
      onStatus: (status) => this.receive(status),
      onEnded: () => this.loaded && owner.onEnded(),
      onFailed: (cause) => this.loaded && owner.onFailed(cause),
    });
  }

  get speedLimit(): number {
    return this.loaded?.growing ? this.player.maxGrowingSpeed : MAX_SPEED;
  }

  get growingSpeed(): number {
    return Math.min(this.speed, this.player.maxGrowingSpeed);
  }

  canIdle(): boolean {
    return this.player.canIdle();
  }

  warmUp(): void {
    this.player.warmUp();
  }

  /** Loads the audio unless the player holds the right form of it already. */
  hold(audio: TimedAudio, positionSec: number): void {
    if (this.loaded && !this.isTimeForFile(this.loaded, audio, positionSec)) return;
    const uri = audio.fileUrl ?? audio.streamUrl;
    if (!uri) return;
    const growing = !audio.fileUrl;
    // The status that ends a stream may lie a syllable into the next sentence.
    const overshootSec = positionSec - (this.loaded?.leaveAtSec ?? positionSec);
    const startSec = overshootSec > 0 && overshootSec < 1 ? positionSec - overshootSec : positionSec;
    this.loaded = { growing, seekableSec: growing ? preparedSec(audio) : Infinity };
    this.running = false;
    this.state = 'paused';
    this.player.load({ uri, growing, startSec, label: this.owner.label() });
    this.setSpeed(this.speed);
  }

  run(running: boolean): void {
    if (running === this.running || (running && !this.loaded)) return;
    this.running = running;
    if (running) this.player.play();
    else this.player.pause();
  }

  /** False when the audio has to be loaded afresh to get there. */
  seek(positionSec: number): boolean {
    if (!this.loaded || positionSec >= this.loaded.seekableSec || this.loaded.leaveAtSec !== undefined) return false;
    this.player.seek(positionSec);
    return true;
  }

  setSpeed(speed: number): void {
    this.speed = speed;
    this.player.setSpeed(Math.min(speed, this.speedLimit));
  }

  /** Falls silent but keeps the lock screen, without which a phone would not let the next track start. */
  eject(): void {
    this.run(false);
    this.loaded = undefined;
  }

  close(): void {
    this.eject();
    this.player.unload();
  }

  // Changing tracks takes a moment, which goes unnoticed between two sentences.
  private isTimeForFile(loaded: Loaded, audio: TimedAudio, positionSec: number): boolean {
    if (!loaded.growing || !audio.fileUrl) return false;
    loaded.leaveAtSec ??= spokenSentenceOf({ audio, positionSec })?.endSec ?? positionSec;
    return this.state !== 'playing' || positionSec >= loaded.leaveAtSec;
  }

  // A status is never answered with a command: it may be a late echo of one, and the two would chase each other.
  private receive(status: SoundStatus): void {
    const before = this.state;
    const { state } = status;
    this.state = state;
    if (!this.loaded) {
      // The lock screen started a track that is no longer wanted.
      if (state === 'playing') this.player.pause();
      return;
    }
    if (state !== before && state === (this.running ? 'paused' : 'playing')) {
      this.running = !this.running;
      this.owner.onToggledOutside(this.running);
    }
    this.owner.onStatus(status);
    if (before === 'playing' && this.state === 'waiting') this.owner.onRanDry();
  }
}
