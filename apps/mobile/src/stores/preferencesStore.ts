import { NORMAL_SPEED, type Preferences } from '@earmark/contract';
import { createDeviceStore } from './createDeviceStore';

interface StoredPreferences extends Preferences {
  /** Changes that the account has not received yet. */
  unsent: Partial<Preferences>;
}

export const accountDefaults = { defaultSpeed: NORMAL_SPEED, autoDownloadWifi: false, unsent: {} };

export const usePreferencesStore = createDeviceStore<StoredPreferences>('preferences', {
  theme: 'system',
  ...accountDefaults,
});

/** Applies at once. The account receives it a moment later, or when the connection returns. */
export function changePreferences(change: Partial<Preferences>): void {
  usePreferencesStore.setState(({ unsent }) => ({ ...change, unsent: { ...unsent, ...change } }));
}
