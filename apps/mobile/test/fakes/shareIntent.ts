// Stands in for the native half of expo-share-intent 9, whose files the comments name. Its JavaScript runs as it is.
import { randomUUID } from 'node:crypto';
import { EventEmitter } from 'node:events';
import { runInNewContext } from 'node:vm';
import { useSyncExternalStore } from 'react';
import { AppState, Platform } from 'react-native';

/** What another app hands over. A `page` is Safari's document. */
type Attachment = { link?: string; text?: string; picture?: string; page?: { URL: string; baseURI: string } };

const events = new EventEmitter();

function listen(name, listener) {
  events.on(name, listener);
  return { remove: () => void events.off(name, listener) };
}

// Native events arrive a moment after the call that causes them.
const send = (name, value) => setTimeout(() => events.emit(name, { value }), 10);

/** Runs the script that the plugin writes for Safari from our app.config.ts. */
function preprocess(page) {
  const { plugins } = require('../../app.config').default;
  const [, options] = plugins.find(([name]) => name === 'expo-share-intent');
  const script = require('expo-share-intent/plugin/build/ios/writeIosShareExtensionFiles').getPreprocessorContent(
    options,
  );
  const results = [];
  runInNewContext(`${script}; ExtensionPreprocessingJS.run({ completionFunction })`, {
    document: { ...page, querySelectorAll: () => [] },
    completionFunction: (result) => results.push(result),
  });
  return { url: results[0].baseURI, meta: results[0].meta };
}

const ios = {
  /** The app group's defaults, which keep a share until it is cleared. */
  stored: undefined,
  openedBy: null,

  // plugin/build/ios/ShareExtensionViewController.swift with our patch, and handleUrl in ios/ExpoShareIntentModule.swift.
  share(attachments: Attachment[]) {
    const all = (kind) => attachments.flatMap((attachment) => attachment[kind] ?? []);
    const [[link], [page], texts] = ['link', 'page', 'text'].map(all);
    if (link || page) ios.stored = { type: 'weburl', weburls: [link ? { url: link, meta: '' } : preprocess(page)] };
    else if (texts.length > 0) ios.stored = { type: 'text', text: texts.join(' ,') };
    else ios.stored = { type: 'media', files: all('picture').map((path) => ({ path, mimeType: 'image/png' })) };
    ios.openedBy = `earmark://dataUrl=earmarkShareKey?nonce=${randomUUID()}#${ios.stored.type}`;
    events.emit('link');
  },
  getShareIntent: () => ios.stored && send('onChange', JSON.stringify(ios.stored)),
};

const android = {
  /** ExpoShareIntentSingleton.kt, which gives a share once. */
  stored: undefined,

  // ExpoShareIntentReactActivityLifecycleListener.kt, or else OnNewIntent and our plugins/withShareDelivery.ts.
  share(attachments: Attachment[], isRunning: boolean) {
    const text = attachments.flatMap(({ link, text, page }) => link ?? text ?? page?.URL ?? []).join('\n');
    android.stored = { type: text ? 'text/plain' : 'text/html', text };
    if (isRunning) android.handle(android.stored);
  },
  // handleShareIntent in ExpoShareIntentModule.kt.
  handle: ({ type, text }) =>
    type === 'text/plain'
      ? send('onChange', { type: 'text', text, meta: { title: null } })
      : send('onError', 'empty uri for file sharing: android.intent.action.SEND'),
  getShareIntent() {
    if (android.stored) android.handle(android.stored);
    android.stored = undefined;
  },
};

const system = () => (Platform.OS === 'ios' ? ios : android);

export const nativeModule = {
  addListener: listen,
  clearShareIntent: () => (system().stored = undefined),
  getShareIntent: async () => void system().getShareIntent(),
};

/** Stands in for expo-linking: the iOS share extension opens the app by a link. */
export const useLinkingURL = () =>
  useSyncExternalStore(
    (changed) => listen('link', changed).remove,
    () => (Platform.OS === 'ios' ? ios.openedBy : null),
  );

export const shareSheet = {
  watchAppState: () => jest.spyOn(AppState, 'addEventListener').mockImplementation(listen),
  returnToApp: () => events.emit('change', 'active'),
  launchWith: (...attachments: Attachment[]) => system().share(attachments, false),
  bringToFrontWith(...attachments: Attachment[]) {
    events.emit('change', 'background');
    system().share(attachments, true);
    shareSheet.returnToApp();
  },
};
