import * as SecureStore from 'expo-secure-store';
import { reportError } from './crashReports';

const KEY = 'earmark.token';
// The app keeps playing, and so calling the server, while the phone is locked.
const options = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export function readToken(): string | null {
  try {
    return SecureStore.getItem(KEY, options);
  } catch (error) {
    // Android cannot decrypt what a backup brought from another phone. Signing in again replaces it.
    reportError(error);
    return null;
  }
}

export function writeToken(token: string | null): void {
  const written = token ? SecureStore.setItemAsync(KEY, token, options) : SecureStore.deleteItemAsync(KEY, options);
  written.catch(reportError);
}
