import { MAX_SPEED } from '@earmark/contract';
import type Hls from 'hls.js';
import { reportError } from '../services/crashReports';
import { hideMediaKeys, showMediaKeys, showMediaPosition } from './lockScreen.web';
import { looksSame, type SoundEvents, type SoundPlayer, type Track, type TrackLabel } from './soundPlayer';

// The element's own 'timeupdate' is too rare for read-along, but it alone keeps coming in a hidden tab.
const STATUS_INTERVAL_MS = 50;

class BrowserPlayer implements SoundPlayer {
  readonly maxGrowingSpeed = MAX_SPEED;

  private readonly element = new Audio();
  private track?: Track;
  private label?: TrackLabel;
  private stream?: Hls;
  /** Why the stream stopped arriving. What it has buffered plays first. */
  private cutOff?: Error;
  private placed = false;
  private wanted = false;
  private ticker?: number;

  constructor(private readonly events: SoundEvents) {
    const { element } = this;
    for (const change of ['playing', 'waiting', 'pause', 'timeupdate']) {
      element.addEventListener(change, () => this.report());
    }
    for (const jump of ['playing', 'seeked', 'ratechange']) {
      element.addEventListener(jump, () => this.label && showMediaPosition(element, this.label));
    }
    element.addEventListener('loadedmetadata', () => this.place());
    element.addEventListener('ended', () => this.placed && events.onEnded());
    element.addEventListener('error', () => this.fail(new Error(element.error?.message)));
  }

  describe(label: TrackLabel): void {
    if (looksSame(label, this.label)) return;
    // A stream may be next, and its opening is being spoken meanwhile.
    if (!this.label && navigator.onLine) import('hls.js').catch(reportError);
    this.label = label;
    showMediaKeys(this.element, label, (command) => this.events.onCommand?.(command));
  }

  stayAwake(): void {
    // A browser keeps a hidden page's timers running.
  }

  // A browser plays a stream at any speed, and so never leaves one for its file.
  prepare(): boolean {
    return true;
  }

  load(track: Track): void {
    this.empty();
    this.track = { ...track };
    document.body.append(this.element);
    if (this.label) this.element.title = this.label.title;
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
    if (this.label) hideMediaKeys();
    this.label = undefined;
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
    this.stream.on(Hls.Events.ERROR, (_, { fatal, type, error }) => {
      if (!fatal) return;
      if (this.placed && type === Hls.ErrorTypes.NETWORK_ERROR) this.cutOff = error;
      else this.fail(error);
    });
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
    const { paused, ended, readyState, currentTime, duration } = this.element;
    clearTimeout(this.ticker);
    if (!this.placed || ended) return;
    if (!paused) this.ticker = window.setTimeout(() => this.report(), STATUS_INTERVAL_MS);
    const moving = readyState >= HTMLMediaElement.HAVE_FUTURE_DATA ? 'playing' : 'waiting';
    if (this.cutOff && moving === 'waiting') return this.fail(this.cutOff);
    this.events.onStatus({ state: paused ? 'paused' : moving, positionSec: currentTime, knownSec: duration || 0 });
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
    this.stream = this.track = this.cutOff = undefined;
    this.element.removeAttribute('src');
    this.element.load();
  }
}

export function createSoundPlayer(events: SoundEvents): SoundPlayer {
  return new BrowserPlayer(events);
}
