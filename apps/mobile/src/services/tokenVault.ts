import * as SecureStore from 'expo-secure-store';
import type { VaultEntry } from '../types/tokenVault';
import { reportError } from './crashReports';

// The app keeps playing, and so calling the server, while the phone is locked.
const options = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export function readVault(entry: VaultEntry): string | null {
  try {
    return SecureStore.getItem(`earmark.${entry}`, options);
  } catch (error) {
    // Android cannot decrypt what a backup brought from another phone. Signing in again replaces it.
    reportError(error);
    return null;
  }
}

export function writeVault(entry: VaultEntry, value: string | null): void {
  const written = value
    ? SecureStore.setItemAsync(`earmark.${entry}`, value, options)
    : SecureStore.deleteItemAsync(`earmark.${entry}`, options);
  written.catch(reportError);
}
