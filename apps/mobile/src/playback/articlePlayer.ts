import { SEGMENT_SEC } from '@earmark/contract';
import { explainFailure, isRefusal } from '../api';
import { reportError } from '../services/crashReports';
import type { SoundStatus } from '../sound/soundPlayer';
import { awaitsSound, findArticle, findDownload, isOffline, TOP, usePlaybackStore, type Place } from '../stores';
import { siteNameOf } from '../utils/siteName';
import { ArticleLoader } from './articleLoader';
import { beginningSec, leadSec, secondIn, secondsToWait, type Source } from './source';
import type { TrackPlayer } from './trackPlayer';

const { getState, setState } = usePlaybackStore;

const MOST_FAILURES_IN_A_ROW = 5;
const RETRY_STEP_MS = 2000;
// A player is slow to give up on a dead connection.
const LONGEST_STALL_MS = 20_000;
// After a longer silence the headphones may be off, so the listener has to press play.
const LONGEST_SILENCE_MS = 10 * 60_000;
// Every sentence ends in at least this much pause, in which a change of track goes unnoticed.
const SENTENCE_PAUSE_SEC = 0.2;
// A new voice that comes this late says the sentence again, instead of waiting for the next.
const REPEATABLE_SEC = 1.5;
// A voice that gains less than this on the listener would never overtake the old one.
const OVERTAKING_RATIO = 1.5;

/** The open article's state machine. Each event changes a fact, and `settle` brings the sound in line with them all. */
export class ArticlePlayer {
  private readonly loader: ArticleLoader;
  private heard?: Source;
  /** Another voice, or a better medium, that waits for its moment. */
  private incoming?: Source;
  /** The sentence that it waits for. A locked phone may first report some seconds into it. */
  private swapAt?: number;
  /** Holding back until enough is spoken to reach the end without stopping. */
  private gathering = false;
  private failures = { count: 0, atSec: 0, retryAt: 0 };
  private silentSince = Date.now();
  private triedSince = Date.now();

  constructor(
    private readonly articleId: string,
    private readonly track: TrackPlayer,
    private readonly notBefore: number,
  ) {
    this.loader = new ArticleLoader(articleId, track, {
      onText: (text) => {
        setState({ text });
        this.settle();
      },
      onSource: (source) => this.receive(source),
      onFailed: (error) => this.meetRefusal(error),
    });
  }

  close(): void {
    this.loader.close();
    this.track.eject();
  }

  want(wantsSound: boolean): void {
    this.failures.count = 0;
    this.silentSince = this.triedSince = Date.now();
    if (wantsSound && getState().problem) this.loader.hurry();
    setState(wantsSound ? { wantsSound, problem: null } : { wantsSound, sounding: false });
    this.settle();
  }

  skipWait(): void {
    this.gathering = false;
    this.want(true);
  }

  seek(positionSec: number): void {
    if (this.heard) this.moveTo(this.heard.timeline.placeAt(positionSec));
  }

  moveTo(place: Place): void {
    const second = secondIn(this.heard, place);
    if (second === undefined) this.dropMedium();
    else this.track.seek(second);
    setState({ place });
    this.reconsider();
  }

  reconnect(): void {
    this.failures.count = 0;
    if (awaitsSound(getState()) && this.heard?.medium?.kind !== 'download') this.dropMedium();
    this.reconsider();
  }

  advance({ state, positionSec, knownSec = 0 }: SoundStatus): void {
    const { heard } = this;
    if (!heard?.medium) return;
    heard.medium.knownSec = Math.max(heard.medium.knownSec, knownSec, positionSec + SENTENCE_PAUSE_SEC);
    const place = heard.timeline.placeReached(heard.medium.firstSentence, beginningSec(heard) + positionSec);
    this.gathering ||= getState().sounding && state === 'waiting' && leadSec(heard, place) <= 2 * SEGMENT_SEC;
    setState({ place, sounding: state === 'playing' && getState().wantsSound });
    this.settle();
  }

  recover(cause: Error): void {
    const atSec = getState().positionSec;
    const again = Math.abs(atSec - this.failures.atSec) < SEGMENT_SEC;
    const earlier = again ? this.failures.count : 0;
    this.failures = { count: earlier + 1, atSec, retryAt: Date.now() + earlier * RETRY_STEP_MS };
    this.dropMedium();
    if (this.failures.count < MOST_FAILURES_IN_A_ROW) return this.reconsider();
    reportError(cause);
    this.giveUp("Couldn't play this audio");
  }

  /** Safe to call at any time. */
  settle(): void {
    this.limitSilence();
    this.handOver();
    if (!getState().problem) this.loader.replenish(this.heard, this.incoming);
    this.label();
    if (this.heard) this.drive(this.heard);
  }

  /** After a change that the server should hear of at once. */
  private reconsider(): void {
    this.loader.hurry();
    this.settle();
  }

  private limitSilence(): void {
    const now = Date.now();
    if (!awaitsSound(getState())) this.silentSince = this.triedSince = now;
    if (this.gathering) this.triedSince = now;
    // A stream cannot grow without a connection, but the download of an earlier voice can read.
    const isCutOff = this.gathering && this.heard?.medium?.kind === 'stream' && isOffline();
    if (now - this.triedSince > LONGEST_STALL_MS || (isCutOff && findDownload(this.articleId))) this.dropMedium();
    if (now - this.silentSince > LONGEST_SILENCE_MS) setState({ wantsSound: false });
  }

  private receive(source: Source): void {
    const { heard } = this;
    const { place, text, voiceId, waitSec } = getState();
    const wanted = this.isWanted(source);
    // A wait for a slow voice may take as long as the audio keeps growing.
    if (source.audio.durationSec !== heard?.audio.durationSec && waitSec) this.silentSince = Date.now();
    if (!heard?.medium) {
      // The text names the audio of the voice that was heard last, which may have sound.
      const awaitsText = !heard && !text && voiceId !== null && voiceId !== source.audio.voiceId;
      if (source.medium || (wanted && !awaitsText)) this.adopt(source, place);
    } else if (heard.audio.id === source.audio.id) {
      this.heard = { ...source, medium: heard.medium };
      if (wanted && source.audio.complete) this.incoming = source;
    } else if (wanted) {
      this.incoming = source;
    }
    this.settle();
  }

  private handOver(): void {
    const { heard, incoming, track, swapAt = Infinity } = this;
    this.swapAt = undefined;
    if (!heard || !incoming || !this.isWanted(incoming)) return;
    if (isOffline() && incoming.medium?.kind !== 'download') return;
    const { place, sounding } = getState();
    if (!heard.medium) return secondIn(incoming, place) === undefined ? undefined : this.adopt(incoming, place);

    const soonSec = heard.timeline.secondOf(place) + SENTENCE_PAUSE_SEC;
    const { sentence, offsetSec } = heard.timeline.placeReached(place.sentence, soonSec);
    const isTime = !sounding || sentence >= swapAt;
    if (incoming.audio.id === heard.audio.id) {
      const gains = incoming.medium?.kind === 'download' || track.isHeldBack;
      // Its address may have expired by the time that it would gain, so it is asked for again then.
      if (!gains) this.incoming = undefined;
      else if (isTime) this.adopt(incoming, place);
      else if (this.isReadyAt(incoming, sentence + 1)) this.swapAt = sentence + 1;
    } else {
      const start = { sentence, offsetSec: 0 };
      const tooSlow = (incoming.audio.pace ?? Infinity) < OVERTAKING_RATIO * track.growingSpeed;
      const canBegin = tooSlow || secondIn(incoming, start) !== undefined;
      if (canBegin && (isTime || offsetSec < REPEATABLE_SEC)) this.adopt(incoming, start);
      else this.swapAt = sentence + 1;
    }
  }

  private isReadyAt(source: Source, sentence: number): boolean {
    if (source.medium?.kind !== 'file') return true;
    const startSec = secondIn(source, { sentence, offsetSec: -SENTENCE_PAUSE_SEC }) ?? 0;
    return this.track.player.prepare({ uri: source.medium.uri, growing: false, startSec });
  }

  private adopt(source: Source, { sentence, offsetSec }: Place): void {
    const { audio, timeline } = source;
    const second = timeline.secondOf({ sentence, offsetSec: audio.voiceId === getState().voiceId ? offsetSec : 0 });
    const place = timeline.placeReached(sentence, second);
    this.track.eject();
    this.heard = secondIn(source, place) === undefined ? { audio, timeline } : source;
    this.incoming = undefined;
    this.gathering = true;
    this.triedSince = Date.now();
    setState({ voiceId: audio.voiceId, place, sounding: false });
  }

  private drive(heard: Source): void {
    const { audio, timeline, medium } = heard;
    const { place, wantsSound } = getState();
    const waitSec = this.isWanted(heard) ? secondsToWait(heard, place, this.track.growingSpeed) : 0;
    this.gathering &&= waitSec > 0;
    const startSec = secondIn(heard, place);
    const resting = this.failures.count > 0 && Date.now() < this.failures.retryAt;
    const due = wantsSound && !this.gathering && !resting;
    if (due && medium && startSec !== undefined) {
      this.track.hold({ uri: medium.uri, growing: medium.kind === 'stream', startSec });
    }
    this.track.run(due && Date.now() >= this.notBefore);
    setState({
      positionSec: timeline.secondOf(place),
      lengthSec: timeline.lengthSec,
      preparedSec: audio.complete ? null : timeline.preparedSec(place.sentence),
      waitSec: this.gathering || (!medium && !audio.complete) ? waitSec : null,
      speedLimit: this.track.speedLimit,
    });
  }

  // From the first tap on, since a phone lets only an app on screen take the lock screen.
  private label(): void {
    const { heard } = this;
    const article = findArticle(this.articleId);
    if (!article || !getState().wantsSound) return;
    const span = { beginningSec: heard ? beginningSec(heard) : 0, lengthSec: heard?.timeline.lengthSec ?? 0 };
    this.track.player.describe({ title: article.title, site: siteNameOf(article), ...span });
  }

  private isWanted({ audio }: Source): boolean {
    return audio.id === findArticle(this.articleId)?.audio?.id;
  }

  private dropMedium(): void {
    this.heard &&= { ...this.heard, medium: undefined };
    this.track.eject();
    setState({ sounding: false });
  }

  private meetRefusal(error: unknown): void {
    const { place, sounding } = getState();
    // A page that was read again may have become shorter than the place.
    if (isRefusal(error, 'INVALID_REQUEST') && place.sentence > 0) this.moveTo(TOP);
    else if (!sounding) this.giveUp(explainFailure(error));
  }

  private giveUp(problem: string): void {
    setState({ problem });
    this.want(false);
  }
}
