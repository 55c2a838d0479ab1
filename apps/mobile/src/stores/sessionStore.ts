import type { Account } from '@earmark/contract';
import { create } from 'zustand';
import { readVault } from '../services/tokenVault';
import { createDeviceStore } from './createDeviceStore';

/** Whose data is on this device. It outlasts an expired session, so that signing in again loses nothing. */
export const useAccountStore = createDeviceStore<{ account: Account | null }>('account', { account: null });

// The iOS keychain outlives an uninstall, so a token without its account is ignored.
export const useSessionStore = create<{ token: string | null }>(() => ({
  token: useAccountStore.getState().account ? readVault('token') : null,
}));

export function useSignedIn(): boolean {
  return useSessionStore((session) => session.token !== null);
}

export function isSignedIn(): boolean {
  return useSessionStore.getState().token !== null;
}

export function setAccount(account: Account | null): void {
  useAccountStore.setState({ account });
}
