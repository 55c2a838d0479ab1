import { MAX_SPEED } from '@earmark/contract';
import type Hls from 'hls.js';
import { reportError } from '../services/crashReports';
import { hideMediaKeys, showMediaKeys } from './lockScreen.web';
import type { SoundEvents, SoundPlayer, Track } from './soundPlayer';

// The element's own 'timeupdate' is too rare for read-along, but it alone keeps coming in a hidden tab.
const STATUS_INTERVAL_MS = 50;

class BrowserPlayer implements SoundPlayer {
  readonly maxGrowingSpeed = MAX_SPEED;

  private readonly events: SoundEvents;
  private readonly element = new Audio();
  private track?: Track;
  private stream?: Hls;
  private placed = false;
  private wanted = false;
  private ticker?: number;

  constructor(events: SoundEvents) {
    this.events = events;
    const { element } = this;
    for (const change of ['playing', 'waiting', 'pause', 'timeupdate']) {
      element.addEventListener(change, () => this.report());
    }
    element.addEventListener('loadedmetadata', () => this.place());
    element.addEventListener('ended', () => this.placed && events.onEnded());
    element.addEventListener('error', () => this.fail(new Error(element.error?.message)));
  }

  canIdle(): boolean {
    return true;
  }

  warmUp(): void {
    import('hls.js').catch(reportError);
  }

  load(track: Track): void {
    this.empty();
    this.track = { ...track };
    document.body.append(this.element);
    if (track.label) showMediaKeys(this.element, track.label);
    if (track.growing) this.attachStream(this.track).catch((cause: Error) => this.fail(cause));
    else this.element.src = track.uri;
  }

  play(): void {
    this.wanted = true;
    if (!this.placed) return;
    this.element.play().catch((refusal: DOMException) => {
      // A browser may want a tap first. Any other rejection also comes as a 'pause' or 'error' event.
      if (refusal.name !== 'NotAllowedError') return;
      this.events.onStatus({ state: 'waiting', positionSec: this.element.currentTime });
      this.report();
    });
  }

  pause(): void {
    this.wanted = false;
    this.element.pause();
  }

  seek(positionSec: number): void {
    if (this.placed) this.element.currentTime = positionSec;
    else if (this.track) this.track.startSec = positionSec;
  }

  setSpeed(speed: number): void {
    this.element.defaultPlaybackRate = this.element.playbackRate = speed;
  }

  unload(): void {
    this.empty();
    hideMediaKeys(this.element);
    this.element.remove();
  }

  // Chromium's own HLS support fails on a growing stream at any speed but 1.00x.
  private async attachStream(track: Track): Promise<void> {
    const { default: Hls } = await import('hls.js');
    if (this.track !== track) return;
    if (!Hls.isSupported()) {
      this.element.src = track.uri;
      return;
    }
    this.stream = new Hls({ startPosition: track.startSec, lowLatencyMode: false, enableWorker: false });
    this.stream.on(Hls.Events.ERROR, (_, { fatal, error }) => fatal && this.fail(error));
    this.stream.loadSource(track.uri);
    this.stream.attachMedia(this.element);
  }

  private place(): void {
    if (!this.track) return;
    this.placed = true;
    if (this.track.startSec > 0) this.seek(this.track.startSec);
    if (this.wanted) this.play();
  }

  private report(): void {
    const { paused, ended, readyState, currentTime } = this.element;
    clearTimeout(this.ticker);
    if (!this.placed || ended) return;
    if (!paused) this.ticker = window.setTimeout(() => this.report(), STATUS_INTERVAL_MS);
    const moving = readyState >= HTMLMediaElement.HAVE_FUTURE_DATA ? 'playing' : 'waiting';
    this.events.onStatus({ state: paused ? 'paused' : moving, positionSec: currentTime });
  }

  private fail(cause: Error): void {
    if (!this.track) return;
    this.empty();
    this.events.onFailed(cause);
  }

  private empty(): void {
    this.pause();
    this.placed = false;
    this.stream?.destroy();
    this.stream = this.track = undefined;
    this.element.removeAttribute('src');
    this.element.load();
  }
}

export function createSoundPlayer(events: SoundEvents): SoundPlayer {
  return new BrowserPlayer(events);
}
