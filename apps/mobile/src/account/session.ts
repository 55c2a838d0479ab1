import type { Account } from '@earmark/contract';
import { api, reportUnexpected } from '../api';
import { finishDeletions } from '../playlist/deleting';
import { writeToken } from '../services/tokenVault';
import { isOffline, setAccount, useSessionStore } from '../stores';
import { adoptPreferences, hasUnsentPreferences, syncPreferences } from './preferences';

export function beginSession(token: string, account: Account): void {
  setAccount(account);
  adoptPreferences(account);
  writeToken(token);
  useSessionStore.setState({ token });
}

export function dropToken(): void {
  writeToken(null);
  useSessionStore.setState({ token: null });
}

export function forgetAccount(): void {
  dropToken();
  setAccount(null);
}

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
