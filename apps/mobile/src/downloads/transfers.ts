import type { Audio } from '@earmark/contract';
import { reportUnexpected, Unreachable } from '../api';
import { after } from '../services/clock';
import { showToast, useDownloadProgressStore, useDownloadsStore, useUnfinishedDownloadsStore } from '../stores';
import { without } from '../utils/without';
import { fetchDownload, LowSpace } from './downloadFiles';
import { dueDownloads, type DueDownload } from './dueDownloads';
import { sweepDownloads } from './sweep';

const FIRST_REST_MS = 2000;
const LONGEST_REST_MS = 5 * 60_000;

/** By article id. A stopped one stays until it has stopped writing. */
const transfers = new Map<string, DueDownload & { stop: AbortController; ended: Promise<void> }>();
/** By audio id. */
const setbacks = new Map<string, { failures: number; resting: boolean }>();
let outOfSpace = false;

function dropUnfinished(articleId: string): void {
  useUnfinishedDownloadsStore.setState((unfinished) => without(unfinished, articleId), true);
}

function retryLater({ audio, requested }: DueDownload, error: unknown): void {
  const setback = { failures: (setbacks.get(audio.id)?.failures ?? 0) + 1, resting: true };
  setbacks.set(audio.id, setback);
  const restMs = Math.min(LONGEST_REST_MS, FIRST_REST_MS * 2 ** (setback.failures - 1));
  after(restMs, () => {
    setback.resting = false;
    reviewTransfers();
  });
  if (setback.failures > 1) return;
  reportUnexpected(error);
  if (requested) showToast('The download was interrupted. Earmark will keep trying');
}

async function transfer(due: DueDownload, signal: AbortSignal): Promise<void> {
  const { audio, requested, wifiOnly } = due;
  const { articleId } = audio;
  function onProgress(share: number): void {
    if (!signal.aborted) useDownloadProgressStore.setState({ [articleId]: Math.floor(share * 100) / 100 });
  }
  useUnfinishedDownloadsStore.setState({ [articleId]: { audioId: audio.id, requested } });
  // The others show from their first byte, since iOS may hold them until it is on Wi-Fi.
  if (requested) onProgress(0);
  try {
    const download = await fetchDownload(audio, { signal, wifiOnly, onProgress });
    if (signal.aborted) return;
    useDownloadsStore.setState({ [articleId]: download });
    dropUnfinished(articleId);
  } catch (error) {
    // An unanswered call stops its own transfer, by putting the app offline.
    if (signal.aborted && !(error instanceof Unreachable)) return;
    if (!(error instanceof LowSpace)) return retryLater(due, error);
    outOfSpace = true;
    dropUnfinished(articleId);
    showToast(error.message);
  } finally {
    transfers.delete(articleId);
    useDownloadProgressStore.setState((progress) => without(progress, articleId), true);
    reviewTransfers();
    await sweepDownloads();
  }
}

/** Stops the transfers that are no longer due, and starts those that are: requested ones at once, others one by one. */
export function reviewTransfers(): void {
  const allDue = dueDownloads();
  if (allDue.length === 0) outOfSpace = false;
  for (const { audio, wifiOnly, stop } of transfers.values()) {
    if (!allDue.some((due) => due.audio.id === audio.id && due.wifiOnly === wifiOnly)) stop.abort();
  }
  for (const due of allDue) {
    const { id, articleId } = due.audio;
    const hasTurn = due.requested || (transfers.size === 0 && !outOfSpace);
    if (!hasTurn || transfers.has(articleId) || setbacks.get(id)?.resting) continue;
    const stop = new AbortController();
    transfers.set(articleId, { ...due, stop, ended: transfer(due, stop.signal) });
  }
}

/** Resolves when the first attempt is over. After a failure or a kill, the request stands. */
export async function requestTransfer({ id, articleId }: Audio): Promise<void> {
  useUnfinishedDownloadsStore.setState({ [articleId]: { audioId: id, requested: true } });
  setbacks.delete(id);
  reviewTransfers();
  while (transfers.has(articleId)) await transfers.get(articleId)?.ended;
}
