import { api, reportUnexpected } from '../api';
import { isOffline } from '../stores/connectionStore';
import { forgetAccount } from '../stores/sessionStore';
import { finishDeletions } from './deleting';
import { hasUnsentPreferences, syncPreferences } from './preferencesSync';

/** Always clears the device. Without a connection, the session is left to expire on the server. */
export async function signOut(): Promise<void> {
  if (!isOffline()) {
    await finishDeletions();
    if (hasUnsentPreferences()) await syncPreferences();
    await api.endSession().catch(reportUnexpected);
  }
  forgetAccount();
}

export async function deleteAccount(): Promise<void> {
  await api.deleteAccount();
  forgetAccount();
}
