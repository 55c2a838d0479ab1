import { AppState } from 'react-native';
import { refreshSubscription } from '../billing/subscription';
import { finishDeletions } from '../playlist/deleting';
import { syncNow } from '../playlist/polling';
import { watchNetwork } from '../services/network';
import { isOffline, isSignedIn, onReconnect, setOffline, useConnectionStore } from '../stores';
import { oneAtATime } from '../utils/oneAtATime';
import { stopAll } from '../utils/stopAll';
import { hasUnsentPreferences, syncPreferences } from './preferences';

const CATCH_UP_GAP_MS = 3000;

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
function sendUnsent(): void {
  void finishDeletions();
  if (hasUnsentPreferences()) void syncPreferences();
}

/** Catches up with the account now, and whenever the app or the connection comes back. */
export function keepCatchingUp(): () => void {
  const appState = AppState.addEventListener('change', (state) => (state === 'active' ? catchUp() : sendUnsent()));
  refreshAccount();
  return stopAll(
    () => appState.remove(),
    watchNetwork(({ connected, onWifi }) => {
      useConnectionStore.setState({ onWifi });
      // A lost network shows at once. A found one only prompts a call, since the server may still be out of reach.
      if (!connected) setOffline(true);
      else if (isOffline()) void syncNow();
    }),
    // Unwatched, the network may change to mobile data.
    () => useConnectionStore.setState({ onWifi: false }),
    onReconnect(() => void catchUpAfterOutage()),
  );
}
