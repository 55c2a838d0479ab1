import { errorMessages, type Audio } from '@earmark/contract';
import { explainFailure } from '../api';
import { articleRemoved } from '../playlist/events';
import { reportError } from '../services/crashReports';
import { downloadFolder } from '../services/downloadFolder';
import {
  findArticle,
  findDownload,
  isOffline,
  showToast,
  useDeclinedDownloadsStore,
  useDownloadProgressStore,
  useDownloadsStore,
  usePlaylistStore,
  type Playlist,
} from '../stores';
import { oneAtATime } from '../utils/oneAtATime';
import { stopAll } from '../utils/stopAll';
import { without } from '../utils/without';
import { DownloadFailure, fetchDownload, filesOf, readDownload, type OpenedDownload } from './downloadTransfer';

/** By article id. A cancelled one stays until it has stopped writing. */
const transfers = new Map<string, { audioId: string; cancel: AbortController; ended: Promise<string | undefined> }>();

function isWanted(fileName: string): boolean {
  const owners = [...Object.values(useDownloadsStore.getState()), ...transfers.values()];
  return owners.some(({ audioId }) => filesOf(audioId).includes(fileName));
}

/** Deletes every file that belongs to no download: removed, replaced, or cut short by a kill. */
export const sweepDownloadFolder = oneAtATime(async () => {
  try {
    for (const name of await downloadFolder.list()) {
      if (!isWanted(name)) await downloadFolder.remove(name);
    }
  } catch (error) {
    reportError(error);
  }
});

async function transfer(audio: Audio, signal: AbortSignal): Promise<string | undefined> {
  const { articleId } = audio;
  function onProgress(share: number): void {
    if (!signal.aborted) useDownloadProgressStore.setState({ [articleId]: Math.floor(share * 100) / 100 });
  }
  try {
    onProgress(0);
    const download = await fetchDownload(audio, { signal, onProgress });
    if (!signal.aborted) useDownloadsStore.setState({ [articleId]: download });
    return undefined;
  } catch (error) {
    if (signal.aborted) return undefined;
    return error instanceof DownloadFailure ? error.message : explainFailure(error);
  } finally {
    transfers.delete(articleId);
    useDownloadProgressStore.setState((progress) => without(progress, articleId), true);
    await sweepDownloadFolder();
  }
}

/** Resolves with the reason when it fails. An earlier voice's download stays until this one is whole. */
export function downloadAudio(audio: Audio, signal?: AbortSignal): Promise<string | undefined> {
  const running = transfers.get(audio.articleId);
  if (running?.cancel.signal.aborted) return running.ended.then(() => downloadAudio(audio, signal));
  if (running) return running.ended;
  const cancel = new AbortController();
  const ended = transfer(audio, signal ? AbortSignal.any([signal, cancel.signal]) : cancel.signal);
  transfers.set(audio.articleId, { audioId: audio.id, cancel, ended });
  return ended;
}

export async function downloadArticle(articleId: string): Promise<void> {
  if (isOffline()) return showToast('Downloading needs a connection');
  const audio = findArticle(articleId)?.audio;
  const failure = audio?.complete ? await downloadAudio(audio) : errorMessages.AUDIO_NOT_READY;
  if (failure) showToast(failure);
}

function discard(articleIds: string[]): Promise<void> {
  for (const articleId of articleIds) transfers.get(articleId)?.cancel.abort();
  useDownloadProgressStore.setState((progress) => without(progress, ...articleIds), true);
  useDownloadsStore.setState((downloads) => without(downloads, ...articleIds), true);
  return sweepDownloadFolder();
}

function everyArticleId(): string[] {
  return [...Object.keys(useDownloadsStore.getState()), ...transfers.keys()];
}

/** Removes or cancels downloads at the listener's wish. Automatic download will not bring them back. */
export function removeDownloads(...articleIds: string[]): Promise<void> {
  useDeclinedDownloadsStore.setState(Object.fromEntries(articleIds.map((articleId) => [articleId, true])));
  return discard(articleIds);
}

export function clearDownloads(): Promise<void> {
  return removeDownloads(...everyArticleId());
}

/** Everything needed to play and read an article, without any request. */
export async function openDownload(articleId: string): Promise<OpenedDownload | undefined> {
  const download = findDownload(articleId);
  if (!download) return undefined;
  const opened = await readDownload(download).catch(reportError);
  if (opened) return opened;
  if (findDownload(articleId)?.audioId === download.audioId) await discard([articleId]);
  return undefined;
}

export function forgetDownloads(): void {
  useDeclinedDownloadsStore.setState({}, true);
  void discard(everyArticleId());
}

function forgetDownload({ articleId }: { articleId: string }): void {
  useDeclinedDownloadsStore.setState((declined) => without(declined, articleId), true);
  if (everyArticleId().includes(articleId)) void discard([articleId]);
}

// Keeps the star and the order right for the next start without a connection.
function copyArticleChanges({ received }: Playlist, before: Playlist): void {
  if (received === before.received) return;
  for (const download of Object.values(useDownloadsStore.getState())) {
    const { id, favourite, savedAt } = received.get(download.article.id) ?? download.article;
    if (favourite === download.article.favourite && savedAt === download.article.savedAt) continue;
    useDownloadsStore.setState({ [id]: { ...download, article: { ...download.article, favourite, savedAt } } });
  }
}

export function startDownloads(): () => void {
  return stopAll(articleRemoved.listen(forgetDownload), usePlaylistStore.subscribe(copyArticleChanges));
}
