import { errorMessages, type Account, type ErrorCode } from '@earmark/contract';
import { api } from '../api';
import { finishDeletions } from '../playlist/deleting';
import { writeVault } from '../services/tokenVault';
import { isOffline, setAccount, showToast, useAccountStore, useSessionStore } from '../stores';
import { endFormerSession } from './formerSessions';
import { adoptPreferences, hasUnsentPreferences, syncPreferences } from './preferences';

function setToken(token: string | null): void {
  writeVault('token', token);
  useSessionStore.setState({ token });
}

export function beginSession(token: string, account: Account): void {
  setAccount(account);
  adoptPreferences(account);
  setToken(token);
}

export function forgetAccount(): void {
  setToken(null);
  setAccount(null);
}

function confirmDeletion(): void {
  forgetAccount();
  showToast(errorMessages.ACCOUNT_DELETED);
}

/** For a token that the server refuses. The device keeps its data, unless the account itself is gone. */
export function loseSession(reason: ErrorCode): void {
  if (reason === 'ACCOUNT_DELETED') confirmDeletion();
  else setToken(null);
}

export async function signOut(): Promise<void> {
  if (!isOffline()) {
    await finishDeletions();
    if (hasUnsentPreferences()) await syncPreferences();
  }
  const { token } = useSessionStore.getState();
  forgetAccount();
  if (token) await endFormerSession(token);
}

export async function deleteAccount(): Promise<void> {
  try {
    await api.deleteAccount();
    confirmDeletion();
  } catch (error) {
    // Another call may have brought the news first.
    if (useAccountStore.getState().account) throw error;
  }
}
