import { Asset } from 'expo-asset';
import type { AudioLockScreenOptions, AudioMetadata, AudioStatus } from 'expo-audio';
import artwork from '../../assets/lock-screen.png';
import { SKIP_SEC, type RemoteCommand, type TrackLabel } from './soundPlayer';

// These fields come from our patch to expo-audio.
export type PatchedStatus = AudioStatus & { remoteCommand?: RemoteCommand };
type PatchedMetadata = AudioMetadata & { timeOffset: number; duration: number };

export const lockScreenOptions: AudioLockScreenOptions = {
  showPreviousTrack: true,
  showNextTrack: true,
  showSeekBackward: true,
  showSeekForward: true,
  seekBackwardIntervalSeconds: SKIP_SEC,
  seekForwardIntervalSeconds: SKIP_SEC,
  // Both phones would take a growing stream for a live one and hide its progress.
  isLiveStream: false,
};

let artworkUrl: string | undefined;

// In an Android release a bundled image is only a resource name. Asked for by that name, it is unpacked to a file.
export async function unpackArtwork(): Promise<void> {
  const { localUri } = await Asset.fromURI(Asset.fromModule(artwork).uri).downloadAsync();
  artworkUrl = localUri ?? undefined;
}

export function toMetadata({ title, site, beginningSec, lengthSec }: TrackLabel): PatchedMetadata {
  return { title, artist: site, artworkUrl, timeOffset: beginningSec, duration: lengthSec };
}
