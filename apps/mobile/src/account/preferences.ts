import { preferencesSchema, type Preferences } from '@earmark/contract';
import { api, reportUnexpected } from '../api';
import { isSignedIn, setAccount, usePreferencesStore } from '../stores';
import { oneAtATime } from '../utils/oneAtATime';
import { stopAll } from '../utils/stopAll';

const SETTLE_MS = 700;

export function hasUnsentPreferences(): boolean {
  return Object.keys(usePreferencesStore.getState().unsent).length > 0;
}

/** Takes the account's values, except where this device has newer ones. */
export function adoptPreferences(fromAccount: Preferences): void {
  usePreferencesStore.setState(({ unsent }) => ({ ...preferencesSchema.parse(fromAccount), ...unsent }));
}

/** Sends this device's changes to the account and takes those of other devices. Never rejects. */
export const syncPreferences = oneAtATime(async () => {
  if (!isSignedIn()) return;
  const { unsent } = usePreferencesStore.getState();
  try {
    const account = await (hasUnsentPreferences() ? api.savePreferences(unsent) : api.getAccount());
    if (usePreferencesStore.getState().unsent === unsent) usePreferencesStore.setState({ unsent: {} });
    setAccount(account);
    adoptPreferences(account);
  } catch (error) {
    reportUnexpected(error);
  }
});

/** Sends changes once they pause, so that a dragged slider makes one call. */
export function sendPreferencesWhenSettled(): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const stopWatching = usePreferencesStore.subscribe(({ unsent }, before) => {
    if (unsent === before.unsent) return;
    clearTimeout(timer);
    if (hasUnsentPreferences()) timer = setTimeout(() => void syncPreferences(), SETTLE_MS);
  });
  return stopAll(stopWatching, () => clearTimeout(timer));
}
