import { errorMessages, type Article, type Preferences } from '@earmark/contract';
import { articleRemoved } from '../playlist/events';
import { reportError } from '../services/crashReports';
import {
  findArticle,
  findDownload,
  isOffline,
  showToast,
  useConnectionStore,
  useDeclinedDownloadsStore,
  useDownloadProgressStore,
  useDownloadsStore,
  usePlaylistStore,
  usePreferencesStore,
  useUnfinishedDownloadsStore,
} from '../stores';
import { stopAll } from '../utils/stopAll';
import { without } from '../utils/without';
import { readDownload, withoutAddresses, type OpenedDownload } from './downloadFiles';
import { sweepDownloads } from './sweep';
import { requestTransfer, reviewTransfers } from './transfers';

function forgetRefusal(articleId: string): void {
  useDeclinedDownloadsStore.setState((declined) => without(declined, articleId), true);
}

export async function downloadArticle(articleId: string): Promise<void> {
  if (isOffline()) return showToast('Downloading needs a connection');
  const audio = findArticle(articleId)?.audio;
  if (!audio?.complete) return showToast(errorMessages.AUDIO_NOT_READY);
  forgetRefusal(articleId);
  await requestTransfer(audio);
}

function dropTransfers(articleIds: string[]): Promise<void> {
  useDownloadProgressStore.setState((progress) => without(progress, ...articleIds), true);
  useUnfinishedDownloadsStore.setState((unfinished) => without(unfinished, ...articleIds), true);
  reviewTransfers();
  return sweepDownloads();
}

function discard(articleIds: string[]): Promise<void> {
  useDownloadsStore.setState((downloads) => without(downloads, ...articleIds), true);
  return dropTransfers(articleIds);
}

function everyArticleId(): string[] {
  return Object.keys({ ...useDownloadsStore.getState(), ...useUnfinishedDownloadsStore.getState() });
}

/** Stops the transfer under way, and keeps it from starting by itself. A download in an earlier voice stays. */
export function cancelDownload(articleId: string): Promise<void> {
  const unfinished = useUnfinishedDownloadsStore.getState()[articleId];
  if (unfinished) useDeclinedDownloadsStore.setState({ [articleId]: unfinished.audioId });
  return dropTransfers([articleId]);
}

/** Removes downloads at the listener's wish. Auto-download leaves them until it is next switched on. */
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
  forgetRefusal(articleId);
  if (everyArticleId().includes(articleId)) void discard([articleId]);
}

const listing = ({ favourite, savedAt, audio }: Article): string => `${favourite} ${savedAt} ${audio?.id}`;

// Keeps the star, the order and the chosen voice right for the next start without a connection.
function copyArticleChanges(): void {
  const { received } = usePlaylistStore.getState();
  for (const download of Object.values(useDownloadsStore.getState())) {
    const latest = received.get(download.article.id);
    if (!latest?.audio || listing(latest) === listing(download.article)) continue;
    const { id, favourite, savedAt, audio } = latest;
    const article = { ...download.article, favourite, savedAt, audio: withoutAddresses(audio) };
    useDownloadsStore.setState({ [id]: { ...download, article } });
  }
}

function followAutoDownload({ autoDownloadWifi }: Preferences, before: Preferences): void {
  if (autoDownloadWifi === before.autoDownloadWifi) return;
  const requested = Object.entries(useUnfinishedDownloadsStore.getState()).filter(([, one]) => one.requested);
  useUnfinishedDownloadsStore.setState(Object.fromEntries(requested), true);
  if (autoDownloadWifi) useDeclinedDownloadsStore.setState({}, true);
  reviewTransfers();
  void sweepDownloads();
}

export function startDownloads(): () => void {
  return stopAll(
    articleRemoved.listen(forgetDownload),
    usePlaylistStore.subscribe(copyArticleChanges),
    usePlaylistStore.subscribe(reviewTransfers),
    useConnectionStore.subscribe(reviewTransfers),
    usePreferencesStore.subscribe(followAutoDownload),
    // Nothing is due without a session.
    reviewTransfers,
  );
}
