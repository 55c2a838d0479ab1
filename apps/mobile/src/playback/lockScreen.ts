import { Asset } from 'expo-asset';
import type { AudioLockScreenOptions, AudioMetadata } from 'expo-audio';
import artwork from '../../assets/lock-screen.png';
import { SKIP_SEC, type TrackLabel } from './soundPlayer';

export const lockScreenOptions: AudioLockScreenOptions = {
  showSeekBackward: true,
  showSeekForward: true,
  seekBackwardIntervalSeconds: SKIP_SEC,
  seekForwardIntervalSeconds: SKIP_SEC,
  // Both phones would take a growing stream for a live one and hide the skip buttons.
  isLiveStream: false,
};

let artworkUrl: string | undefined;

// In an Android release a bundled image is only a resource name. Asked for by that name, it is unpacked to a file.
export async function unpackArtwork(): Promise<void> {
  const { localUri } = await Asset.fromURI(Asset.fromModule(artwork).uri).downloadAsync();
  artworkUrl = localUri ?? undefined;
}

export function toMetadata({ title, site }: TrackLabel): AudioMetadata {
  return { title, artist: site, artworkUrl };
}
