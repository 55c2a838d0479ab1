import { keepCatchingUp } from './account/catchUp';
import { resumeEndingSessions } from './account/formerSessions';
import { sendPreferencesWhenSettled } from './account/preferences';
import { loseSession } from './account/session';
import { connectApi } from './api';
import { forgetDownloads, startDownloads } from './downloads/downloads';
import { sweepDownloads } from './downloads/sweep';
import { endPreviewsOnPlay } from './playback/previews';
import { startPlayback } from './playback/startPlayback';
import { withdrawUndo } from './playlist/deleting';
import { rememberPlaylistSize, resetPlaylist } from './playlist/playlistSync';
import { pollPlaylist } from './playlist/polling';
import { forgetQueuedSaves, resumeInterruptedSaves } from './playlist/saveQueue';
import {
  accountDefaults,
  dismissToast,
  emptyQueue,
  isSignedIn,
  noArticles,
  setOffline,
  unknownPlan,
  useAccountStore,
  usePlaylistSizeStore,
  usePositionsStore,
  usePreferencesStore,
  useQueueStore,
  useSessionStore,
  useSubscriptionStore,
  useVoicesStore,
} from './stores';
import { stopAll } from './utils/stopAll';

/** Runs while someone is signed in, even when Android has closed the screens and the sound goes on. */
function startSubjects(): () => void {
  return stopAll(rememberPlaylistSize(), startDownloads(), startPlayback(), endPreviewsOnPlay());
}

/** Runs while someone is signed in and the screens are mounted. */
export function keepInSync(): () => void {
  return stopAll(pollPlaylist(), sendPreferencesWhenSettled(), keepCatchingUp());
}

/** For signing out, or someone else signing in. A session that only expired clears nothing. */
function clearSubjects(): void {
  forgetDownloads();
  resetPlaylist();
  forgetQueuedSaves();
  withdrawUndo();
  dismissToast();
  usePlaylistSizeStore.setState(noArticles);
  usePositionsStore.setState({}, true);
  useQueueStore.setState(emptyQueue);
  useSubscriptionStore.setState(unknownPlan);
  useVoicesStore.setState({ voices: [] });
  // The theme stays, so that signing out at night does not light up the screen.
  usePreferencesStore.setState(accountDefaults);
}

/** Call once, before the first screen. */
export function startApp(): void {
  connectApi({ token: () => useSessionStore.getState().token, onTokenRefused: loseSession, onOffline: setOffline });
  resetPlaylist();
  resumeInterruptedSaves();
  resumeEndingSessions();
  void sweepDownloads();

  let stopSubjects = isSignedIn() ? startSubjects() : undefined;
  useSessionStore.subscribe(({ token }) => {
    stopSubjects?.();
    stopSubjects = token ? startSubjects() : undefined;
  });
  useAccountStore.subscribe(({ account }, before) => {
    if (before.account && before.account.id !== account?.id) clearSubjects();
  });
}
