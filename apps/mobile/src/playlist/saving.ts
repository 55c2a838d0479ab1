import { findWebAddress, Refusal, type SaveSource } from '@earmark/contract';
import { api, explainFailure, isRefusal, Unreachable } from '../api';
import {
  isOffline,
  isSignedIn,
  showShare,
  showToast,
  updateShare,
  useShareStore,
  type QueuedSave,
  type SaveOutcome,
} from '../stores';
import { oneAtATime } from '../utils/oneAtATime';
import { waitingCanHelp } from '../utils/remedies';
import { stopAll } from '../utils/stopAll';
import { receiveArticles } from './articles';
import { finishDeletions } from './deleting';
import { addressSaved, articleRemoved } from './events';
import { hasRoom, onRoomMade } from './room';
import { heldSaves, holdSave, isQueued, queueSave, unqueueSave } from './saveQueue';

export const ALREADY_SAVED = 'Already saved. Moved to the top';

const SHORTEST_REST_MS = 2000;
const LONGEST_REST_MS = 60_000;

/** After a refusal, the refused saves are left alone for a while, which doubles each time. */
const rest: { ms: number; timer?: ReturnType<typeof setTimeout> } = { ms: SHORTEST_REST_MS };

/** The listener's latest save, which may yet prove to be a duplicate once its page is read. */
let latest: (QueuedSave & { articleId: string }) | undefined;

function endRest(): void {
  clearTimeout(rest.timer);
  rest.timer = undefined;
}

function tryRefusedSaves(): void {
  endRest();
  void sendQueuedSaves();
}

function startRest(): void {
  if (rest.timer) return;
  rest.timer = setTimeout(tryRefusedSaves, rest.ms);
  rest.ms = Math.min(rest.ms * 2, LONGEST_REST_MS);
}

/** On a slow line, a sync can bring word that the new item was merged before the call's own answer brings the item. */
async function post({ url, source }: QueuedSave): Promise<SaveOutcome> {
  const merges = new Map<string, string | null>();
  const stopListening = articleRemoved.listen(({ articleId, mergedInto }) => merges.set(articleId, mergedInto));
  const { article, duplicate } = await api.saveArticle(url, source).finally(stopListening);
  const mergedInto = merges.get(article.id);
  if (mergedInto) return { kind: 'duplicate', articleId: mergedInto };
  receiveArticles([article]);
  return { kind: duplicate ? 'duplicate' : 'saved', articleId: article.id };
}

async function deliver(save: QueuedSave): Promise<SaveOutcome> {
  try {
    // A deletion that can still be undone may be the room this save needs, or the very same article.
    await finishDeletions();
    const outcome = await post(save);
    unqueueSave(save.url);
    rest.ms = SHORTEST_REST_MS;
    return outcome;
  } catch (error) {
    // A deleted account takes its queue with it.
    if (isRefusal(error, 'UNAUTHORIZED')) return { kind: isQueued(save.url) ? 'signedOut' : 'discarded' };
    if (error instanceof Unreachable) return { kind: 'queued' };
    startRest();
    const code = error instanceof Refusal ? error.code : 'SERVER_ERROR';
    return { kind: 'refused', refusal: { code, message: explainFailure(error) } };
  }
}

function holdAfter(url: string, outcome: SaveOutcome): void {
  holdSave(url, outcome.kind === 'refused' ? outcome.refusal : undefined);
}

/** The address is on the device before any call is made, so closing the app cannot lose it. */
export async function saveAddress(url: string, source: SaveSource): Promise<SaveOutcome> {
  const save: QueuedSave = { url, source, standing: isSignedIn() ? 'new' : 'unclaimed' };
  queueSave(save);
  if (!isSignedIn()) return { kind: 'signedOut' };

  const outcome: SaveOutcome = isOffline() ? { kind: 'queued' } : await deliver(save);
  if (outcome.kind === 'saved') latest = { ...save, articleId: outcome.articleId };
  // A typed address that is refused stays in its field instead.
  if (outcome.kind === 'refused' && source === 'manual') unqueueSave(url);
  else {
    holdAfter(url, outcome);
    addressSaved.emit();
  }
  return outcome;
}

export async function saveSharedText(text: string): Promise<void> {
  const url = findWebAddress(text);
  const { share, visible } = useShareStore.getState();
  // A phone can hand one share over twice: as it arrives, and as the app comes to the front.
  if (visible && share && share.url === url && share.outcome.kind !== 'refused') return;
  showShare({ url, outcome: { kind: url ? 'saving' : 'noLink' } });
  if (url) showShare({ url, outcome: await saveAddress(url, 'share') });
}

function isDue({ refusal }: QueuedSave): boolean {
  if (!refusal) return true;
  return !rest.timer && (refusal.code === 'PLAYLIST_FULL' ? hasRoom() : waitingCanHelp(refusal.code));
}

/** Sends the queue in order. A refused save stays, with its reason, until that reason may have passed. Never rejects. */
export const sendQueuedSaves = oneAtATime(async () => {
  for (const save of heldSaves().filter(isDue)) {
    if (!isSignedIn()) return;
    if (!heldSaves().includes(save)) continue;
    const outcome = await deliver(save);
    holdAfter(save.url, outcome);
    (save.standing === 'unclaimed' ? showShare : updateShare)({ url: save.url, outcome });
    if (outcome.kind === 'queued') return;
  }
});

export function retryQueuedSave(url: string): Promise<void> {
  holdSave(url);
  return sendQueuedSaves();
}

/** Sends the saves that wait for room as soon as there is some, and tells the listener when a save was a duplicate. */
export function followSaves(): () => void {
  const stopFollowingMerges = articleRemoved.listen(({ articleId, mergedInto }) => {
    if (!mergedInto || articleId !== latest?.articleId) return;
    if (latest.source === 'manual' || !useShareStore.getState().visible) showToast(ALREADY_SAVED);
    else updateShare({ url: latest.url, outcome: { kind: 'duplicate', articleId: mergedInto } });
  });
  return stopAll(onRoomMade(tryRefusedSaves), stopFollowingMerges, endRest);
}
