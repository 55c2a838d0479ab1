import type { Audio } from '@earmark/contract';
import {
  findDownload,
  isSignedIn,
  useConnectionStore,
  useDeclinedDownloadsStore,
  usePlaylistStore,
  usePreferencesStore,
  useUnfinishedDownloadsStore,
} from '../stores';

// A playlist of thousands would fill the phone.
const NEWEST_KEPT = 50;

export interface DueDownload {
  audio: Audio;
  /** Whether the listener tapped Download. */
  requested: boolean;
  wifiOnly: boolean;
}

/** The audio that the device lacks and may fetch now: requested, a download's new voice, or for auto-download. */
export function dueDownloads(): DueDownload[] {
  const { offline, onWifi } = useConnectionStore.getState();
  if (offline || !isSignedIn()) return [];
  const { autoDownloadWifi } = usePreferencesStore.getState();
  const unfinished = useUnfinishedDownloadsStore.getState();
  const declined = useDeclinedDownloadsStore.getState();

  return usePlaylistStore.getState().all.flatMap(({ id, audio }, place): DueDownload[] => {
    const download = findDownload(id);
    if (!audio?.complete || audio.id === download?.audioId) return [];
    if (unfinished[id]?.requested) return [{ audio, requested: true, wifiOnly: false }];
    const wanted = download ? declined[id] !== audio.id : autoDownloadWifi && place < NEWEST_KEPT && !declined[id];
    return wanted && (onWifi || !autoDownloadWifi) ? [{ audio, requested: false, wifiOnly: autoDownloadWifi }] : [];
  });
}
