import { errorMessages, type ArticleWithText, type Audio } from '@earmark/contract';
import { isRefusal } from '../api';
import { syncPlaylist } from '../playlist/playlistSync';
import { findArticle, findDownload, isOffline, showToast, usePlaybackStore, type Place } from '../stores';
import { fetchText } from './fetchText';
import { PacedRequests } from './pacedRequests';
import { findSource, leadSec, secondIn, type Source } from './source';
import type { TrackPlayer } from './trackPlayer';

const { getState } = usePlaybackStore;

const TEXT = 'text';
const URGENT_MS = 500;
const SOON_MS = 1000;
const REPORT_MS = 5000;
// A voice that is asked for this early in a sentence may still take that sentence.
const BARELY_BEGUN_SEC = 0.5;

interface ArticleLoaderOwner {
  onText(text: ArticleWithText | null): void;
  onSource(source: Source): void;
  onFailed(error: unknown): void;
}

/** Fetches whatever the open article lacks: its text, news of its preparation, and sound at the listener's place. */
export class ArticleLoader {
  private readonly requests = new PacedRequests((error) => this.fail(error));
  private reportedSpeed?: number;

  constructor(
    private readonly articleId: string,
    private readonly track: TrackPlayer,
    private readonly owner: ArticleLoaderOwner,
  ) {}

  /** Cheap enough to call on every change. */
  replenish(heard: Source | undefined, incoming: Source | undefined): void {
    const { text, wantsSound, place } = getState();
    const article = findArticle(this.articleId);
    const wanted = article?.audio;
    if (!text && (wanted || !article)) {
      const fetch = (): ReturnType<typeof fetchText> => fetchText(this.articleId);
      this.requests.run(TEXT, REPORT_MS, fetch, (fetched) => this.owner.onText(fetched ?? null));
    }
    // The playlist's own polling stands still on a locked Android phone.
    if (!wanted) return wantsSound ? this.requests.run('playlist', SOON_MS, syncPlaylist) : undefined;

    const replacing = heard?.medium && heard.audio.id !== wanted.id;
    const latest = [incoming, heard].find((source) => source?.audio.id === wanted.id);
    this.follow(wanted, latest, replacing ? takeoverPlace(heard) : place);
    const standInId = heard?.medium ? undefined : this.findStandInId(wanted, heard);
    if (standInId && standInId !== wanted.id) this.ask(standInId, place, REPORT_MS);
  }

  /** For when answers under way are about another place, or may never come. */
  hurry(): void {
    this.requests.reset(TEXT);
  }

  close(): void {
    this.requests.reset();
  }

  private follow({ id }: Audio, latest: Source | undefined, place: Place): void {
    const { wantsSound, waitSec } = getState();
    if (!latest || this.hasBetterMedium(latest)) return this.ask(id, place, URGENT_MS);
    if (!wantsSound) return;
    if (secondIn(latest, place) === undefined) return this.ask(id, place, URGENT_MS);
    if (latest.audio.complete) return;
    const speed = this.track.growingSpeed;
    if (speed !== this.reportedSpeed) return this.ask(id, place, URGENT_MS);
    const nearEdge = 1000 * Math.min(waitSec ?? Infinity, leadSec(latest, place) / speed) < REPORT_MS;
    this.ask(id, place, nearEdge ? SOON_MS : REPORT_MS);
  }

  private hasBetterMedium({ audio, medium }: Source): boolean {
    if (findDownload(this.articleId)?.audioId === audio.id) return medium?.kind !== 'download';
    return audio.complete && medium?.kind === 'stream' && this.track.isHeldBack;
  }

  /** The audio that reads until the wanted one can. */
  private findStandInId(wanted: Audio, heard: Source | undefined): string | undefined {
    const { text, voiceId } = getState();
    if (isOffline()) return findDownload(this.articleId)?.audioId;
    return wanted.complete ? undefined : (heard?.audio ?? text?.audios.find((audio) => audio.voiceId === voiceId))?.id;
  }

  private ask(id: string, { sentence }: Place, intervalMs: number): void {
    const report = { sentence, speed: this.track.growingSpeed, leadReloads: this.track.player.leadReloads };
    const fetch = (signal: AbortSignal): Promise<Source> =>
      findSource({ id, articleId: this.articleId }, report, signal);
    this.requests.run(id, intervalMs, fetch, (source) => {
      this.reportedSpeed = report.speed;
      this.owner.onSource(source);
    });
  }

  private fail(error: unknown): void {
    if (!isRefusal(error, 'NOT_FOUND') || !findArticle(this.articleId)) return this.owner.onFailed(error);
    // Either the article is gone, or its new voice has failed and the playlist names the old one again.
    void syncPlaylist().then(() => findArticle(this.articleId)?.audio && showToast(errorMessages.VOICE_UNAVAILABLE));
  }
}

function takeoverPlace({ timeline }: Source): Place {
  return { sentence: Math.min(takeoverSentence(), timeline.lastSentence), offsetSec: 0 };
}

/** The sentence at which a new voice would begin. It may lie one past the last. */
export function takeoverSentence(): number {
  const { place, sounding } = getState();
  return place.sentence + Number(sounding && place.offsetSec > BARELY_BEGUN_SEC);
}
