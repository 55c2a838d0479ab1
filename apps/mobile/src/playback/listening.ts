import { AppState } from 'react-native';
import { isPlayable } from '../playlist/articles';
import { articleHidden, articleRemoved } from '../playlist/events';
import { reportError } from '../services/crashReports';
import {
  findArticle,
  nothingOpen,
  onReconnect,
  useConnectionStore,
  usePlaybackStore,
  usePlaylistStore,
  usePreferencesStore,
} from '../stores';
import type { ListName } from '../types/routes';
import { siteNameOf } from '../utils/siteName';
import { stopAll } from '../utils/stopAll';
import { ArticleLoader } from './articleLoader';
import { ArticlePlayer } from './articlePlayer';
import { unpackArtwork } from './lockScreen';
import { isAtEnd, keepPosition, rememberPosition } from './positionKeeper';
import { findResumePlace, forgetPosition } from './positions';
import { countDownToSleep } from './sleep';
import type { TrackLabel } from './soundPlayer';

const { getState, setState } = usePlaybackStore;

let loader: ArticleLoader | undefined;
const player = new ArticlePlayer({
  label,
  onEnded: finishArticle,
  onStalled: () => loader?.relieveStall({ reconnected: false }),
  onBroken: () => loader?.refresh(),
});

function label(): TrackLabel | undefined {
  const article = findArticle(getState().articleId ?? '');
  return article && { title: article.title, site: siteNameOf(article) };
}

// The whole playlist gives the order, because the article may have lost its star while it played.
function findNextId(articleId: string | null, list: ListName): string | undefined {
  const { all } = usePlaylistStore.getState();
  const below = all.slice(all.findIndex(({ id }) => id === articleId) + 1);
  return below.find((article) => (list === 'all' || article.favourite) && isPlayable(article))?.id;
}

function finishArticle(): void {
  const { articleId, list, audio, sleep } = getState();
  setState({ positionSec: audio?.durationSec ?? 0, sounding: false });
  player.want(false);
  rememberPosition();
  if (sleep?.until === 'articleEnd') return setState({ sleep: null });
  const nextId = findNextId(articleId, list);
  if (nextId) openArticle(nextId, list);
}

/** Plays an article from where it was left, as soon as it can be played. The open article carries on as it is. */
export function openArticle(articleId: string, list: ListName): void {
  if (articleId === getState().articleId) return setState({ list });
  rememberPosition();
  loader?.close();
  player.startAt(findResumePlace(articleId));
  setState({ ...nothingOpen, articleId, list, wantsSound: true, sleep: getState().sleep });
  player.setSpeed(usePreferencesStore.getState().defaultSpeed);
  loader = new ArticleLoader(articleId, player);
  loader.open();
}

function discardArticle(): void {
  loader?.close();
  loader = undefined;
  player.close();
  setState(nothingOpen);
}

export function closeArticle(): void {
  rememberPosition();
  discardArticle();
}

export function play(): void {
  if (isAtEnd(getState())) player.seek(0);
  if (getState().problem) {
    setState({ problem: null });
    loader?.refresh();
  }
  player.want(true);
}

export function pause(): void {
  player.want(false);
}

/** Starts with what is prepared, at the risk of catching up. */
export function playWithoutWaiting(): void {
  player.skipWait();
}

export function seekTo(positionSec: number): void {
  player.seek(positionSec);
}

export function skipBy(seconds: number): void {
  player.seek(getState().positionSec + seconds);
}

/** Stopping it closes the open article. */
export function startPlayback(): () => void {
  unpackArtwork().catch(reportError);
  const appState = AppState.addEventListener('change', () => {
    rememberPosition();
    player.settle();
  });
  return stopAll(
    closeArticle,
    () => appState.remove(),
    usePlaybackStore.subscribe(keepPosition),
    usePlaybackStore.subscribe((now, before) => countDownToSleep(now, before) && pause()),
    usePlaylistStore.subscribe(() => loader?.update()),
    useConnectionStore.subscribe(() => loader?.update()),
    onReconnect(() => loader?.relieveStall({ reconnected: true })),
    usePreferencesStore.subscribe(({ defaultSpeed }) => player.setSpeed(defaultSpeed)),
    articleHidden.listen(({ articleId }) => articleId === getState().articleId && closeArticle()),
    articleRemoved.listen(({ articleId, mergedInto }) => {
      forgetPosition(articleId);
      if (articleId !== getState().articleId) return;
      if (mergedInto) openArticle(mergedInto, getState().list);
      else discardArticle();
    }),
  );
}
