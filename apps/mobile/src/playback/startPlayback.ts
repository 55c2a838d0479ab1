import { AppState } from 'react-native';
import { articleHidden, articleRemoved } from '../playlist/events';
import { syncPlaylist } from '../playlist/playlistSync';
import { moveQueueTo } from '../queue/queue';
import { every } from '../services/clock';
import { reportError } from '../services/crashReports';
import { unpackArtwork } from '../sound/lockScreen';
import {
  awaitsSound,
  onReconnect,
  useConnectionStore,
  usePlaybackStore,
  usePlaylistStore,
  usePreferencesStore,
  useQueueStore,
  type Playback,
} from '../stores';
import { stopAll } from '../utils/stopAll';
import { closeArticle, cueArticle, followSpeed, playArticle, reconnect, review, track } from './listening';
import { findLastUnfinishedId, forgetPosition, forgetRewritten, keepPosition, rememberPosition } from './positions';

const { getState } = usePlaybackStore;

const REVIEW_MS = 250;
const NEAR_END_SEC = 10;

/** While there is sound, its reports drive everything. A wait for it needs the phone awake and a beat of its own. */
function attendToWaits(): () => void {
  let stopBeat: (() => void) | undefined;
  return usePlaybackStore.subscribe((now, before) => {
    if (awaitsSound(now) === awaitsSound(before)) return;
    track.player.stayAwake(awaitsSound(now));
    stopBeat?.();
    stopBeat = awaitsSound(now) ? every(REVIEW_MS, review) : undefined;
  });
}

/** Follows the playlist as it arrives, until the listener plays or closes something. */
function offerLastArticle(): () => void {
  function offer(): void {
    const articleId = findLastUnfinishedId();
    if (articleId) cueArticle(articleId);
  }
  offer();
  const stop = stopAll(
    usePlaylistStore.subscribe(offer),
    useQueueStore.subscribe(() => stop()),
    usePlaybackStore.subscribe(({ articleId, wantsSound }) => (wantsSound || !articleId) && stop()),
  );
  return stop;
}

// The playlist is not polled in the background, and the queue should know of what was saved elsewhere.
function syncNearEnd(now: Playback, before: Playback): void {
  const isNear = ({ positionSec, lengthSec }: Playback): boolean =>
    lengthSec > 0 && lengthSec - positionSec < NEAR_END_SEC;
  if (isNear(now) && !isNear(before)) void syncPlaylist();
}

function cueChosen({ chosenIds: [articleId] }: { chosenIds: string[] }): void {
  if (!articleId || getState().articleId) return;
  cueArticle(articleId);
  moveQueueTo(articleId, {});
}

function letGo({ articleId, mergedInto }: { articleId: string; mergedInto: string | null }): void {
  const { articleId: openId, wantsSound } = getState();
  if (articleId === openId && mergedInto) {
    if (wantsSound) playArticle(mergedInto, { view: useQueueStore.getState().view });
    else cueArticle(mergedInto);
  }
  if (articleId === getState().articleId) closeArticle();
  forgetPosition(articleId);
}

/** Stopping it closes the open article. */
export function startPlayback(): () => void {
  unpackArtwork().catch(reportError);
  const appState = AppState.addEventListener('change', () => getState().sounding && rememberPosition(getState()));
  return stopAll(
    closeArticle,
    () => appState.remove(),
    attendToWaits(),
    usePlaylistStore.subscribe(forgetRewritten),
    offerLastArticle(),
    usePlaybackStore.subscribe(keepPosition),
    usePlaybackStore.subscribe(syncNearEnd),
    usePlaylistStore.subscribe(review),
    useConnectionStore.subscribe(review),
    onReconnect(reconnect),
    usePreferencesStore.subscribe(followSpeed),
    useQueueStore.subscribe(cueChosen),
    articleHidden.listen(({ articleId }) => articleId === getState().articleId && closeArticle()),
    articleRemoved.listen(letGo),
  );
}
