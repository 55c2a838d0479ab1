import { SKIP_SEC, type TrackLabel } from './soundPlayer';

const session = navigator.mediaSession as MediaSession | undefined;

/** The browser's counterpart of the lock screen. Play and pause work without a handler. */
export function showMediaKeys(element: HTMLAudioElement, { title, site }: TrackLabel): void {
  element.title = title;
  if (!session) return;
  session.metadata = new MediaMetadata({ title, artist: site });
  session.setActionHandler('seekbackward', () => (element.currentTime -= SKIP_SEC));
  session.setActionHandler('seekforward', () => (element.currentTime += SKIP_SEC));
}

export function hideMediaKeys(element: HTMLAudioElement): void {
  if (session && element.title) session.metadata = null;
}

/** The browser's controls show no artwork. */
export const unpackArtwork = (): Promise<void> => Promise.resolve();
