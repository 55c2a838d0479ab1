import { AppState } from 'react-native';
import { shallow } from 'zustand/shallow';
import { isOffline, useConnectionStore, usePlaylistStore } from '../stores';
import { stopAll } from '../utils/stopAll';
import { isProcessing } from './articles';
import { syncPlaylist } from './playlistSync';
import { followSaves, sendQueuedSaves } from './saving';

const paces = {
  /** A fresh save becomes playable within a second, and the listener is watching for it. */
  opening: { fastestMs: 100, slowestMs: 3000 },
  speaking: { fastestMs: 500, slowestMs: 4000 },
  offline: { fastestMs: 2000, slowestMs: 15_000 },
  idle: { fastestMs: 20_000, slowestMs: 20_000 },
};

/** What the app is waiting for. The clock of the back-off restarts when either field changes. */
interface Wait {
  reason: keyof typeof paces;
  articleId?: string;
}

function findWait(): Wait {
  if (isOffline()) return { reason: 'offline' };
  const processing = usePlaylistStore.getState().all.filter(isProcessing);
  const silent = processing.find(({ audio }) => !audio?.streamUrl);
  if (silent) return { reason: 'opening', articleId: silent.id };
  return processing[0] ? { reason: 'speaking', articleId: processing[0].id } : { reason: 'idle' };
}

/** Takes the server's changes and sends what the device still owes it. Never rejects. */
export async function syncNow(): Promise<void> {
  await Promise.all([syncPlaylist(), sendQueuedSaves()]);
}

export function pollPlaylist(): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let stopped = false;
  let wait = findWait();
  let waitingSince = Date.now();

  function schedule(): void {
    clearTimeout(timer);
    const { fastestMs, slowestMs } = paces[wait.reason];
    // Polling adds about an eighth to a wait, however long that turns out to be.
    if (!stopped) timer = setTimeout(tick, Math.min(slowestMs, Math.max(fastestMs, (Date.now() - waitingSince) / 8)));
  }

  function tick(): void {
    if (wait.reason === 'idle' && AppState.currentState === 'background') schedule();
    else void syncNow().then(schedule);
  }

  function review(): void {
    const latest = findWait();
    if (shallow(latest, wait)) return;
    wait = latest;
    waitingSince = Date.now();
    schedule();
  }

  void syncNow().then(schedule);
  return stopAll(followSaves(), usePlaylistStore.subscribe(review), useConnectionStore.subscribe(review), () => {
    stopped = true;
    clearTimeout(timer);
  });
}
