import { EventEmitter } from 'node:events';
import { useSyncExternalStore } from 'react';
import { AppState, Platform } from 'react-native';

const events = new EventEmitter();
let shared: string | undefined;
let link: string | null = null;

function listen(name, listener) {
  events.on(name, listener);
  return { remove: () => void events.off(name, listener) };
}

// Native events arrive a moment after the call that causes them.
function announce(text: string) {
  const onIos = text.startsWith('http')
    ? { weburls: [{ url: text, meta: '{}' }], type: 'weburl' }
    : { text, type: 'text' };
  const value = Platform.OS === 'ios' ? JSON.stringify(onIos) : { text, type: 'text', meta: {} };
  setTimeout(() => events.emit('onChange', { value }), 10);
}

/** Stands in for expo-share-intent's native half. iOS keeps a share until it is cleared; Android gives it once. */
export const nativeModule = {
  addListener: listen,
  clearShareIntent: () => (shared = undefined),
  async getShareIntent() {
    if (shared) announce(shared);
    if (Platform.OS === 'android') shared = undefined;
  },
};

/** Stands in for expo-linking: the iOS share extension opens the app by a link. */
export const useLinkingURL = () =>
  useSyncExternalStore(
    (changed) => listen('link', changed).remove,
    () => link,
  );

export const shareSheet = {
  watchAppState: () => jest.spyOn(AppState, 'addEventListener').mockImplementation(listen),
  returnToApp: () => events.emit('change', 'active'),
  launchWith(text: string) {
    shared = text;
    link =
      Platform.OS === 'ios' ? `earmark://dataUrl=earmarkShareKey#${text.startsWith('http') ? 'weburl' : 'text'}` : null;
    events.emit('link');
  },
  bringToFrontWith(text: string) {
    if (Platform.OS === 'android') announce(text);
    shareSheet.launchWith(text);
    shareSheet.returnToApp();
  },
};
