import { AppState } from 'react-native';
import { shallow } from 'zustand/shallow';
import { isOffline, useConnectionStore } from '../stores/connectionStore';
import { usePlaylistStore } from '../stores/playlistStore';
import { isSignedIn } from '../stores/sessionStore';
import { refreshSubscription } from '../stores/subscription';
import { oneAtATime } from '../utils/oneAtATime';
import { downloadOnWifi } from './autoDownload';
import { finishDeletions } from './deleting';
import { watchNetwork } from './network';
import { syncPlaylist } from './playlistSync';
import { findWait, pollDelayMs, type Wait } from './pollPace';
import { hasUnsentPreferences, sendPreferencesWhenSettled, syncPreferences } from './preferencesSync';
import { sendQueuedSaves } from './saving';

const CATCH_UP_GAP_MS = 3000;

/** Takes the server's changes and sends what the device still owes it. Never rejects. */
export async function syncNow(): Promise<void> {
  await Promise.all([syncPlaylist(), sendQueuedSaves()]);
}

function currentWait(): Wait {
  return findWait(usePlaylistStore.getState().all, isOffline());
}

function poll(): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let stopped = false;
  let wait = currentWait();
  let waitingSince = Date.now();

  function schedule(): void {
    clearTimeout(timer);
    if (!stopped) timer = setTimeout(tick, pollDelayMs(wait, Date.now() - waitingSince));
  }

  function tick(): void {
    if (wait.reason === 'idle' && AppState.currentState === 'background') schedule();
    else void syncNow().then(schedule);
  }

  function review(): void {
    const latest = currentWait();
    if (shallow(latest, wait)) return;
    wait = latest;
    waitingSince = Date.now();
    schedule();
  }

  const stops = [usePlaylistStore.subscribe(review), useConnectionStore.subscribe(review)];
  void syncNow().then(schedule);
  return () => {
    stopped = true;
    clearTimeout(timer);
    stops.forEach((stop) => stop());
  };
}

function refreshAccount(): void {
  void syncPreferences();
  void refreshSubscription();
}

function catchUp(): void {
  void syncNow();
  refreshAccount();
}

// Where only some calls get through, each catching up would otherwise set off the next at once.
const catchUpAfterOutage = oneAtATime(async () => {
  if (isSignedIn()) catchUp();
  await new Promise((resolve) => setTimeout(resolve, CATCH_UP_GAP_MS));
});

// The system may stop the app's timers, or the app, at any moment after this.
function sendBeforeLeaving(): void {
  void finishDeletions();
  if (hasUnsentPreferences()) void syncPreferences();
}

/** Runs for as long as someone is signed in. Returns the function that stops it. */
export function keepInSync(): () => void {
  const appState = AppState.addEventListener('change', (state) => {
    if (state === 'active') catchUp();
    else sendBeforeLeaving();
  });
  const stops = [
    () => appState.remove(),
    poll(),
    downloadOnWifi(),
    sendPreferencesWhenSettled(),
    watchNetwork(() => {
      if (isOffline()) void syncNow();
    }),
    useConnectionStore.subscribe(({ offline }, before) => {
      if (before.offline && !offline) void catchUpAfterOutage();
    }),
  ];
  refreshAccount();
  return () => stops.forEach((stop) => stop());
}
