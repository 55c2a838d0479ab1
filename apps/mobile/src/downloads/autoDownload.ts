import type { Audio } from '@earmark/contract';
import {
  findDownload,
  isSignedIn,
  showToast,
  useConnectionStore,
  useDeclinedDownloadsStore,
  usePlaylistStore,
  usePreferencesStore,
} from '../stores';
import { oneAtATime } from '../utils/oneAtATime';
import { stopAll } from '../utils/stopAll';
import { downloadAudio } from './downloads';
import { LOW_SPACE } from './downloadTransfer';

// A playlist of thousands would fill the phone.
const NEWEST_KEPT = 50;

function isAllowed(): boolean {
  const { onWifi, offline } = useConnectionStore.getState();
  return usePreferencesStore.getState().autoDownloadWifi && onWifi && !offline && isSignedIn();
}

function missingAudio(): Audio[] {
  const declined = useDeclinedDownloadsStore.getState();
  return usePlaylistStore
    .getState()
    .all.slice(0, NEWEST_KEPT)
    .flatMap(({ id, audio }) =>
      audio?.complete && !declined[id] && findDownload(id)?.audioId !== audio.id ? audio : [],
    );
}

/** Downloads ready articles one by one while the setting is on and the device is on Wi-Fi. */
export function downloadOnWifi(): () => void {
  // Each is tried once per connection, so that a failure cannot loop.
  const tried = new Set<string>();
  let permission = new AbortController();
  let outOfSpace = false;

  const downloadMissing = oneAtATime(async () => {
    while (isAllowed() && !outOfSpace) {
      const audio = missingAudio().find(({ id }) => !tried.has(id));
      if (!audio) return;
      tried.add(audio.id);
      outOfSpace = (await downloadAudio(audio, permission.signal)) === LOW_SPACE;
      if (outOfSpace) showToast(LOW_SPACE);
    }
  });

  function review(): void {
    if (isAllowed()) return void downloadMissing();
    if (tried.size === 0) return;
    // A transfer under way would otherwise carry on over mobile data.
    permission.abort();
    permission = new AbortController();
    tried.clear();
    outOfSpace = false;
  }

  return stopAll(...[useConnectionStore, usePlaylistStore, usePreferencesStore].map((one) => one.subscribe(review)));
}
