import { articleSchema, errorMessages, type ArticleWithText, type TimedAudio } from '@earmark/contract';
import { api, explainFailure, isRefusal } from '../api';
import { openDownload } from '../downloads/downloads';
import { receiveArticles } from '../playlist/articles';
import { articleRemoved } from '../playlist/events';
import { findArticle, findDownload, isOffline, showToast, usePlaybackStore } from '../stores';
import type { ArticlePlayer } from './articlePlayer';
import { followAudio } from './followAudio';
import { keepTrying } from './keepTrying';

const { getState, setState } = usePlaybackStore;

const TEXT = 'text';

function showText({ blocks, spokenVoiceIds }: ArticleWithText): void {
  setState({ blocks: getState().blocks ?? (blocks.length > 0 ? blocks : null), spokenVoiceIds });
}

/** Supplies one article's text to the store and its audio to the player, from a download or from the server. */
export class ArticleLoader {
  private readonly articleId: string;
  private readonly player: ArticlePlayer;
  /** Work under way: the text, and each audio by its id. */
  private readonly tasks = new Map<string, AbortController>();
  private wantedAudioId?: string;
  private openedDownloadId?: string;

  constructor(articleId: string, player: ArticlePlayer) {
    this.articleId = articleId;
    this.player = player;
  }

  open(): void {
    const audio = findArticle(this.articleId)?.audio;
    // Starting on the playlist's address leaves no silence in which a locked phone could suspend the app.
    if (audio?.complete && !findDownload(this.articleId) && !isOffline())
      this.player.offer({ ...audio, sentences: [] });
    this.refresh();
  }

  /** Fetches the audio again, with fresh addresses, and the text if it is missing. */
  refresh(): void {
    this.wantedAudioId = this.chooseAudioId();
    for (const audioId of new Set([getState().audio?.id, this.wantedAudioId])) if (audioId) this.fetchAudio(audioId);
    this.fetchMissingText();
  }

  /** Catches up with the playlist, where the article may have got its first audio or another voice. */
  update(): void {
    const previous = this.wantedAudioId;
    const wanted = (this.wantedAudioId = this.chooseAudioId());
    if (wanted === previous) return;
    if (previous && previous !== getState().audio?.id) this.drop(previous);
    if (!wanted) return;
    this.fetchAudio(wanted);
    this.fetchMissingText();
  }

  /** A player is slow to give up on a dead connection, so this gives up for it when there is something better. */
  relieveStall({ reconnected }: { reconnected: boolean }): void {
    const { audio, wantsSound, sounding } = getState();
    if (!audio || !wantsSound || sounding || audio.id === this.openedDownloadId) return;
    if (!reconnected && !this.isDownloaded(audio.id)) return;
    this.player.distrust();
    this.refresh();
  }

  close(): void {
    this.tasks.forEach((task) => task.abort());
  }

  private chooseAudioId(): string | undefined {
    const current = findArticle(this.articleId)?.audio?.id;
    return isOffline() ? (findDownload(this.articleId)?.audioId ?? current) : current;
  }

  private isDownloaded(audioId: string | undefined): boolean {
    return audioId !== undefined && findDownload(this.articleId)?.audioId === audioId;
  }

  private fetchMissingText(): void {
    if (!getState().blocks && !this.isDownloaded(this.wantedAudioId)) this.fetchText();
  }

  private fetchText(): void {
    this.begin(TEXT, async (signal) => {
      const article = await keepTrying(() => api.getArticle(this.articleId), signal);
      showText(article);
      receiveArticles([articleSchema.parse(article)]);
      if (article.id !== this.articleId) articleRemoved.emit({ articleId: this.articleId, mergedInto: article.id });
    });
  }

  private fetchAudio(audioId: string): void {
    this.begin(audioId, async (signal) => {
      if (this.isDownloaded(audioId)) {
        const download = await openDownload(this.articleId);
        if (signal.aborted) return;
        if (download) {
          if (!getState().blocks) showText(download.article);
          this.openedDownloadId = audioId;
          return this.pass({ ...download.audio, fileUrl: download.uri });
        }
        this.fetchText();
      }
      try {
        await followAudio(audioId, signal, (audio) => this.pass(audio));
      } catch (error) {
        if (signal.aborted || !isRefusal(error, 'NOT_FOUND')) throw error;
        // Its voice failed. The article says whether an earlier audio stands in.
        this.drop(audioId);
        if (getState().audio) showToast(errorMessages.VOICE_UNAVAILABLE);
        this.fetchText();
      }
    });
  }

  private pass(audio: TimedAudio): void {
    if (audio.id === this.wantedAudioId || audio.id === getState().audio?.id) this.player.offer(audio);
    else this.drop(audio.id);
  }

  private drop(audioId: string): void {
    this.tasks.get(audioId)?.abort();
    this.player.withdraw(audioId);
  }

  private begin(name: string, work: (signal: AbortSignal) => Promise<void>): void {
    const task = new AbortController();
    this.tasks.get(name)?.abort();
    this.tasks.set(name, task);
    work(task.signal).catch((error: unknown) => task.signal.aborted || setState({ problem: explainFailure(error) }));
  }
}
