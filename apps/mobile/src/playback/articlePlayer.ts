import { SEGMENT_SEC, type TimedAudio } from '@earmark/contract';
import { reportError } from '../services/crashReports';
import { usePlaybackStore, type Place } from '../stores';
import type { SoundStatus, TrackLabel } from './soundPlayer';
import { missingLeadSec, placeIn, preparedSec, secondOf } from './timeline';
import { TrackPlayer } from './trackPlayer';

const { getState, setState } = usePlaybackStore;

const MOST_FAILURES_IN_A_ROW = 3;
// After a longer silence the headphones may be off, so the listener has to press play.
const LONGEST_OUTAGE_MS = 10 * 60_000;
// Lengths are whole seconds, and landing on the very end would finish the article.
const END_MARGIN_SEC = 1;

interface ArticlePlayerOwner {
  label(): TrackLabel | undefined;
  onEnded(): void;
  onStalled(): void;
  /** The audio's addresses may have expired, so it should be offered again. */
  onBroken(): void;
}

/** Decides which audio of the open article is heard, from where, and when it may start. */
export class ArticlePlayer {
  private readonly owner: ArticlePlayerOwner;
  private readonly track: TrackPlayer;
  /** Takes over as soon as it has reached the listener's place. */
  private incoming?: TimedAudio;
  /** The listener's place while there is no audio to hold it. */
  private bookmark?: Place;
  private brokenAt?: number;
  private failures = { count: 0, atSec: 0 };

  constructor(owner: ArticlePlayerOwner) {
    this.owner = owner;
    this.track = new TrackPlayer({
      label: () => owner.label(),
      onStatus: (status) => this.advance(status),
      onToggledOutside: (wantsSound) => setState({ wantsSound, gathering: false }),
      onRanDry: () => this.weighStall(),
      onEnded: () => owner.onEnded(),
      onFailed: (cause) => this.recover(cause),
    });
  }

  /** Forgets the previous article. */
  startAt(bookmark: Place | undefined): void {
    this.track.eject();
    this.incoming = undefined;
    this.bookmark = bookmark;
    this.failures.count = 0;
  }

  close(): void {
    this.startAt(undefined);
    this.track.close();
  }

  /** Takes news of the audio being heard, or another audio that is to replace it. */
  offer(audio: TimedAudio): void {
    const heard = getState().audio;
    if (heard?.id === audio.id && heard.take === audio.take) {
      if (this.brokenAt && Date.now() - this.brokenAt > LONGEST_OUTAGE_MS) setState({ wantsSound: false });
      this.brokenAt = undefined;
      setState({ audio });
    } else {
      this.withdraw(audio.id);
      this.incoming = audio;
    }
    this.settle();
  }

  /** For an audio that is gone or no longer wanted. The listener's place is kept. */
  withdraw(audioId: string): void {
    const { audio, positionSec } = getState();
    if (this.incoming?.id === audioId) this.incoming = undefined;
    if (audio?.id !== audioId) return;
    this.bookmark = placeIn(audio, positionSec);
    this.eject();
    setState({ audio: null, gathering: false });
  }

  /** Stays silent until the audio is offered again. */
  distrust(): void {
    this.brokenAt ??= Date.now();
    this.eject();
  }

  want(wantsSound: boolean): void {
    this.failures.count = 0;
    this.brokenAt &&= Date.now();
    setState({ wantsSound });
    this.settle();
  }

  skipWait(): void {
    setState({ gathering: false });
    this.want(true);
  }

  seek(targetSec: number): void {
    const { audio } = getState();
    if (!audio) return;
    const positionSec = Math.max(0, Math.min(targetSec, preparedSec(audio) - END_MARGIN_SEC));
    if (!this.track.seek(positionSec)) this.eject();
    setState({ positionSec });
    this.settle();
  }

  setSpeed(speed: number): void {
    this.track.setSpeed(speed);
    this.settle();
  }

  /** Brings the sound in line with the state. Safe to call at any time. */
  settle(): void {
    this.handOver();
    const { audio, positionSec, wantsSound, gathering: wasGathering, speedLimit } = getState();
    if (!audio || this.brokenAt) return;
    const gathering = wasGathering && this.mustWait(audio, positionSec);
    if (!gathering) this.track.hold(audio, positionSec);
    this.track.run(wantsSound && !gathering);
    if (gathering !== wasGathering || speedLimit !== this.track.speedLimit) {
      setState({ gathering, speedLimit: this.track.speedLimit });
    }
  }

  private lacksLead(audio: TimedAudio, positionSec: number): boolean {
    return missingLeadSec(audio, positionSec, this.track.growingSpeed) > 0;
  }

  private mustWait(audio: TimedAudio, positionSec: number): boolean {
    return this.lacksLead(audio, positionSec) && (this.track.canIdle() || preparedSec(audio) <= positionSec);
  }

  private handOver(): void {
    const { incoming } = this;
    if (!incoming) return;
    const { audio, positionSec } = getState();
    const startSec = secondOf(audio ? placeIn(audio, positionSec) : this.bookmark, incoming);
    if (startSec === undefined || (audio && this.lacksLead(incoming, startSec))) return;
    this.incoming = undefined;
    this.brokenAt = undefined;
    this.eject();
    if (!incoming.complete) this.track.warmUp();
    setState({ audio: incoming, positionSec: startSec, gathering: !incoming.complete });
  }

  private advance({ state, positionSec }: SoundStatus): void {
    setState({ positionSec, sounding: state === 'playing' });
    this.settle();
  }

  private weighStall(): void {
    const { audio, positionSec } = getState();
    const caughtUp = audio && !audio.complete && preparedSec(audio) - positionSec <= SEGMENT_SEC * 2;
    if (!caughtUp) return this.owner.onStalled();
    setState({ gathering: this.track.canIdle() });
    this.settle();
  }

  private recover(cause: Error): void {
    const atSec = getState().positionSec;
    const again = Math.abs(atSec - this.failures.atSec) < SEGMENT_SEC;
    this.failures = { count: again ? this.failures.count + 1 : 1, atSec };
    this.distrust();
    if (this.failures.count < MOST_FAILURES_IN_A_ROW) return this.owner.onBroken();
    reportError(cause);
    setState({ wantsSound: false, problem: "Couldn't play this audio" });
  }

  private eject(): void {
    this.track.eject();
    setState({ sounding: false });
  }
}
