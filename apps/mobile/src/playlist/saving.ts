import { findWebAddress, Refusal, type SaveSource } from '@earmark/contract';
import { api, explainFailure, isRefusal, Unreachable } from '../api';
import { isOffline, isSignedIn, showShare, useShareStore, type QueuedSave, type SaveOutcome } from '../stores';
import { oneAtATime } from '../utils/oneAtATime';
import { receiveArticles } from './articles';
import { finishDeletions } from './deleting';
import { addressSaved } from './events';
import { holdSave, nextToSend, queueSave, unqueueSave } from './saveQueue';

async function deliver({ url, source }: QueuedSave): Promise<SaveOutcome> {
  try {
    // A deletion that can still be undone may be the room this save needs, or the very same article.
    await finishDeletions();
    const { article, duplicate } = await api.saveArticle(url, source);
    receiveArticles([article]);
    unqueueSave(url);
    return { kind: duplicate ? 'duplicate' : 'saved', articleId: article.id };
  } catch (error) {
    if (isRefusal(error, 'UNAUTHORIZED')) return { kind: 'signedOut' };
    if (error instanceof Unreachable) return { kind: 'queued' };
    const code = error instanceof Refusal ? error.code : 'SERVER_ERROR';
    return { kind: 'refused', refusal: { code, message: explainFailure(error) } };
  }
}

/** The address is on the device before any call is made, so closing the app cannot lose it. */
export async function saveAddress(url: string, source: SaveSource): Promise<SaveOutcome> {
  const save: QueuedSave = { url, source, standing: isSignedIn() ? 'new' : 'unclaimed' };
  queueSave(save);
  if (!isSignedIn()) return { kind: 'signedOut' };
  const outcome: SaveOutcome = isOffline() ? { kind: 'queued' } : await deliver(save);
  if (outcome.kind === 'refused') unqueueSave(url);
  else {
    holdSave(url);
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

/** Sends the queue in order. A refused save stays, with its reason. Never rejects. */
export const sendQueuedSaves = oneAtATime(async () => {
  for (let save = nextToSend(); save && isSignedIn(); save = nextToSend()) {
    const outcome = await deliver(save);
    holdSave(save.url, outcome.kind === 'refused' ? outcome.refusal : undefined);
    if (save.standing === 'unclaimed') showShare({ url: save.url, outcome });
    if (outcome.kind === 'queued') return;
  }
});

export function retryQueuedSave(url: string): Promise<void> {
  holdSave(url);
  return sendQueuedSaves();
}
