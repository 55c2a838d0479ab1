import { SKIP_SEC, type RemoteCommand, type TrackLabel } from './soundPlayer';

const session = navigator.mediaSession as MediaSession | undefined;

/** The browser's counterpart of the lock screen. */
export function showMediaKeys(
  element: HTMLAudioElement,
  label: TrackLabel,
  obey: (command: RemoteCommand) => void,
): void {
  if (!session) return;
  const seek = (positionSec: number): void => obey({ name: 'seek', positionSec });
  session.metadata = new MediaMetadata({ title: label.title, artist: label.site });
  session.setActionHandler('play', () => obey({ name: 'play' }));
  session.setActionHandler('pause', () => obey({ name: 'pause' }));
  session.setActionHandler('nexttrack', () => obey({ name: 'next' }));
  session.setActionHandler('previoustrack', () => obey({ name: 'previous' }));
  session.setActionHandler('seekto', ({ seekTime = 0 }) => seek(seekTime));
  session.setActionHandler('seekbackward', () => seek(label.beginningSec + element.currentTime - SKIP_SEC));
  session.setActionHandler('seekforward', () => seek(label.beginningSec + element.currentTime + SKIP_SEC));
  showMediaPosition(element, label);
}

export function showMediaPosition({ currentTime, playbackRate }: HTMLAudioElement, label: TrackLabel): void {
  const position = Math.max(0, Math.min(label.beginningSec + currentTime, label.lengthSec));
  session?.setPositionState({ duration: label.lengthSec, position, playbackRate });
}

export function hideMediaKeys(): void {
  if (session) session.metadata = null;
}

/** The browser's controls show no artwork. */
export const unpackArtwork = (): Promise<void> => Promise.resolve();
