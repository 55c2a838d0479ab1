import type { Account } from '@earmark/contract';
import { create } from 'zustand';
import { readToken, writeToken } from '../services/tokenVault';
import { createDeviceStore } from './createDeviceStore';
import { accountCleared } from './events';
import { adoptPreferences } from './preferencesStore';

/** Whose data is on this device. It outlasts an expired session, so that signing in again loses nothing. */
export const useAccountStore = createDeviceStore<{ account: Account | null }>('account', { account: null });

// The iOS keychain outlives an uninstall, so a token without its account is ignored.
export const useSessionStore = create<{ token: string | null }>(() => ({
  token: useAccountStore.getState().account ? readToken() : null,
}));

export function useAccount(): Account | null {
  return useAccountStore((state) => state.account);
}

export function useSignedIn(): boolean {
  return useSessionStore((session) => session.token !== null);
}

export function isSignedIn(): boolean {
  return useSessionStore.getState().token !== null;
}

export function setAccount(account: Account): void {
  useAccountStore.setState({ account });
}

export function beginSession(token: string, account: Account): void {
  const previous = useAccountStore.getState().account;
  if (previous && previous.id !== account.id) accountCleared.emit();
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
  accountCleared.emit();
  useAccountStore.setState({ account: null });
}
