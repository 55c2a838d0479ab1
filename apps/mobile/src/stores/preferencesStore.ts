import { NORMAL_SPEED, preferencesSchema, type Preferences } from '@earmark/contract';
import { createDeviceStore } from './createDeviceStore';
import { accountCleared } from './events';

interface StoredPreferences extends Preferences {
  /** Changes that the account has not received yet. */
  unsent: Partial<Preferences>;
}

const accountDefaults = { defaultSpeed: NORMAL_SPEED, autoDownloadWifi: false, unsent: {} };

export const usePreferencesStore = createDeviceStore<StoredPreferences>('preferences', {
  theme: 'system',
  ...accountDefaults,
});

/** Applies at once. The account receives it a moment later, or when the connection returns. */
export function changePreferences(change: Partial<Preferences>): void {
  usePreferencesStore.setState(({ unsent }) => ({ ...change, unsent: { ...unsent, ...change } }));
}

/** Takes the account's values, except where this device has newer ones. */
export function adoptPreferences(fromAccount: Preferences): void {
  usePreferencesStore.setState(({ unsent }) => ({ ...preferencesSchema.parse(fromAccount), ...unsent }));
}

// The theme stays, so that signing out at night does not light up the screen.
accountCleared.listen(() => usePreferencesStore.setState(accountDefaults));
