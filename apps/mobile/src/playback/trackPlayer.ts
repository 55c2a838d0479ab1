import { MAX_SPEED } from '@earmark/contract';
import { createSoundPlayer } from '../sound/createSoundPlayer';
import type { SoundEvents, SoundPlayer, SoundStatus, Track } from '../sound/soundPlayer';
import { usePreferencesStore } from '../stores';

/** Remembers what the sound player was told, so that nothing is said twice and a change from outside stands out. */
export class TrackPlayer {
  readonly player: SoundPlayer;
  private loaded?: Track;
  private running = false;
  private state: SoundStatus['state'] = 'paused';

  constructor(private readonly events: Required<SoundEvents>) {
    this.player = createSoundPlayer({
      ...events,
      onStatus: (status) => this.receive(status),
      onEnded: () => this.loaded && events.onEnded(),
      onFailed: (cause) => this.loaded && events.onFailed(cause),
    });
  }

  get speed(): number {
    return usePreferencesStore.getState().defaultSpeed;
  }

  get speedLimit(): number {
    return this.loaded?.growing ? this.player.maxGrowingSpeed : MAX_SPEED;
  }

  get isHeldBack(): boolean {
    return this.speed > this.speedLimit;
  }

  get growingSpeed(): number {
    return Math.min(this.speed, this.player.maxGrowingSpeed);
  }

  /** Loads the track unless one is loaded. */
  hold(track: Track): void {
    if (this.loaded) return;
    this.loaded = track;
    this.state = 'paused';
    this.player.load(track);
    this.applySpeed();
  }

  run(running: boolean): void {
    if (running === this.running || (running && !this.loaded)) return;
    this.running = running;
    if (running) this.player.play();
    else this.player.pause();
  }

  seek(positionSec: number): void {
    if (this.loaded) this.player.seek(positionSec);
  }

  applySpeed(): void {
    this.player.setSpeed(Math.min(this.speed, this.speedLimit));
  }

  /** Falls silent but keeps the lock screen, without which a phone would not let the next track start. */
  eject(): void {
    this.run(false);
    this.loaded = undefined;
  }

  // A status is never answered with a command: it may be a late echo of one, and the two would chase each other.
  private receive(status: SoundStatus): void {
    const { state } = status;
    const toggled = state !== this.state && state === (this.running ? 'paused' : 'playing');
    const { loaded } = this;
    this.state = state;
    // The system has resumed a track that is no longer wanted.
    if (!loaded && state === 'playing') this.player.pause();
    if (toggled && loaded) this.running = !this.running;
    if (toggled) this.events.onCommand({ name: state === 'playing' ? 'play' : 'pause' });
    if (loaded && loaded === this.loaded) this.events.onStatus(status);
  }
}
