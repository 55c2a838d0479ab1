import { AppState } from 'react-native';
import { useConnectionStore } from '../stores/connectionStore';
import { articleHidden, articleRemoved } from '../stores/events';
import { nothingOpen, usePlaybackStore } from '../stores/playbackStore';
import { findArticle, isPlayable, usePlaylistStore, type ListName } from '../stores/playlistStore';
import { findResumePlace } from '../stores/positionsStore';
import { usePreferencesStore } from '../stores/preferencesStore';
import { useSessionStore } from '../stores/sessionStore';
import { siteNameOf } from '../utils/siteName';
import { ArticleFeed } from './articleFeed';
import { Deck } from './deck';
import { isAtEnd, keepPosition, rememberPosition } from './positionKeeper';
import { countDownToSleep } from './sleep';
import type { TrackLabel } from './soundPlayer';

const { getState, setState } = usePlaybackStore;

let feed: ArticleFeed | undefined;
const deck = new Deck({
  label,
  onEnded: finishArticle,
  onStalled: () => feed?.relieveStall({ reconnected: false }),
  onBroken: () => feed?.refresh(),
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
  deck.want(false);
  rememberPosition();
  if (sleep?.until === 'articleEnd') return setState({ sleep: null });
  const nextId = findNextId(articleId, list);
  if (nextId) openArticle(nextId, list);
}

/** Plays an article from where it was left, as soon as it can be played. The open article carries on as it is. */
export function openArticle(articleId: string, list: ListName): void {
  if (articleId === getState().articleId) return setState({ list });
  rememberPosition();
  feed?.close();
  deck.startAt(findResumePlace(articleId));
  setState({ ...nothingOpen, articleId, list, wantsSound: true, sleep: getState().sleep });
  deck.setSpeed(usePreferencesStore.getState().defaultSpeed);
  feed = new ArticleFeed(articleId, deck);
  feed.open();
}

function discardArticle(): void {
  feed?.close();
  feed = undefined;
  deck.close();
  setState(nothingOpen);
}

export function closeArticle(): void {
  rememberPosition();
  discardArticle();
}

export function play(): void {
  if (isAtEnd(getState())) deck.seek(0);
  if (getState().problem) {
    setState({ problem: null });
    feed?.refresh();
  }
  deck.want(true);
}

export function pause(): void {
  deck.want(false);
}

/** Starts with what is prepared, at the risk of catching up. */
export function playWithoutWaiting(): void {
  deck.skipWait();
}

export function seekTo(positionSec: number): void {
  deck.seek(positionSec);
}

export function skipBy(seconds: number): void {
  deck.seek(getState().positionSec + seconds);
}

usePlaybackStore.subscribe((now, before) => {
  keepPosition(now, before);
  if (countDownToSleep(now, before)) pause();
});
usePlaylistStore.subscribe(() => feed?.update());
useConnectionStore.subscribe(({ offline }, before) => {
  feed?.update();
  if (before.offline && !offline) feed?.relieveStall({ reconnected: true });
});
usePreferencesStore.subscribe(({ defaultSpeed }) => deck.setSpeed(defaultSpeed));
useSessionStore.subscribe(({ token }) => token ?? closeArticle());

articleHidden.listen(({ articleId }) => articleId === getState().articleId && closeArticle());
articleRemoved.listen(({ articleId, mergedInto }) => {
  if (articleId !== getState().articleId) return;
  if (mergedInto) openArticle(mergedInto, getState().list);
  else discardArticle();
});

AppState.addEventListener('change', () => {
  rememberPosition();
  deck.settle();
});
