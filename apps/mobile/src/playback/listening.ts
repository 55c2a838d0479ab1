import { AppState } from 'react-native';
import { findNext, findPrevious, isOutOfReach, moveQueueTo } from '../queue/queue';
import type { RemoteCommand } from '../sound/soundPlayer';
import { findArticle, nothingOpen, TOP, useDisplayStore, usePlaybackStore } from '../stores';
import { wholeList, type ListView } from '../types/listView';
import { ArticlePlayer } from './articlePlayer';
import { CLOSING_SEC, forgetPosition, isRewritten, markFinished, recallPosition, rememberPosition } from './positions';
import { countDownToSleep } from './sleep';
import { TrackPlayer } from './trackPlayer';

const { getState, setState } = usePlaybackStore;

const BETWEEN_ARTICLES_MS = 1000;

let player: ArticlePlayer | undefined;
/** The queue chose the open article, and may pass over it if it cannot be heard. */
let queued = false;

export const track: TrackPlayer = new TrackPlayer({
  onStatus(status) {
    if (countDownToSleep()) pause();
    player?.advance(status);
  },
  onEnded: finishArticle,
  onFailed: (cause) => player?.recover(cause),
  onCommand: obey,
});

function obey(command: RemoteCommand): void {
  if (command.name === 'seek') seekTo(command.positionSec);
  else ({ play, pause, next: goToNext, previous: goToPrevious })[command.name]();
}

/** Opens an article where it was left. The caller says what the listener wants of it. */
function open(articleId: string, { byQueue = false, delayMs = 0 } = {}): ArticlePlayer {
  if (getState().sounding) rememberPosition(getState());
  player?.close();
  queued = byQueue;
  player = new ArticlePlayer(articleId, track, Date.now() + delayMs);
  const { wantsSound, sleep } = getState();
  setState({ ...nothingOpen, ...recallPosition(articleId), articleId, wantsSound, sleep });
  return player;
}

/** Puts an article in the player without starting it. */
export function cueArticle(articleId: string): void {
  if (articleId !== getState().articleId) open(articleId).want(false);
}

/** Plays from its place or the given sentence, and then on through the list. A failed article disturbs nothing. */
export function playArticle(articleId: string, { view, sentence }: { view?: ListView; sentence?: number } = {}): void {
  if (findArticle(articleId)?.state === 'failed') return;
  const leftId = getState().articleId;
  if (articleId !== leftId) open(articleId);
  const { sort } = useDisplayStore.getState();
  if (articleId !== leftId || view) moveQueueTo(articleId, { leftId, view: view ?? { ...wholeList, sort } });
  if (sentence !== undefined) player?.moveTo({ sentence, offsetSec: 0 });
  play();
}

export function play(): void {
  player?.want(true);
  rememberPosition(getState());
}

export function pause(): void {
  player?.want(false);
}

/** Starts with what is prepared, at the risk of catching up. */
export function playWithoutWaiting(): void {
  player?.skipWait();
}

export function seekTo(positionSec: number): void {
  const { lengthSec } = getState();
  if (lengthSec > 0 && positionSec >= lengthSec - CLOSING_SEC) return finishArticle();
  player?.seek(positionSec);
  rememberPosition(getState());
}

export function skipBy(seconds: number): void {
  seekTo(getState().positionSec + seconds);
}

function openNext(delayMs: number): boolean {
  const leftId = getState().articleId;
  const next = leftId && findNext(leftId);
  if (!next) return false;
  open(next.id, { byQueue: true, delayMs });
  moveQueueTo(next.id, { leftId });
  play();
  return true;
}

export function goToNext(): void {
  openNext(0);
}

export function goToPrevious(): void {
  const previous = findPrevious(getState().articleId ?? '');
  if (!previous) return;
  open(previous.id);
  moveQueueTo(previous.id, {});
  play();
}

function finishArticle(): void {
  const { articleId, wantsSound, sleep } = getState();
  if (!articleId) return;
  const goesOn = wantsSound && sleep?.until !== 'articleEnd' && openNext(BETWEEN_ARTICLES_MS);
  if (!goesOn) {
    setState({ sleep: null });
    pause();
    track.eject();
    player?.moveTo(TOP);
  }
  markFinished(articleId);
}

export function markHeard(articleId: string, heard: boolean): void {
  const isOpen = articleId === getState().articleId;
  if (heard) return isOpen ? finishArticle() : markFinished(articleId);
  if (isOpen) player?.moveTo(TOP);
  forgetPosition(articleId);
}

export function closeArticle(): void {
  pause();
  player?.close();
  player = undefined;
  setState(nothingOpen);
  track.player.unload();
}

/** Catches up with the playlist, the downloads and the time. */
export function review(): void {
  const { articleId, text, wantsSound, lengthSec } = getState();
  const article = findArticle(articleId ?? '');
  if (article?.state === 'failed') {
    // Whoever chose it and is watching stays to read why.
    const handsFree = wantsSound && (queued || AppState.currentState === 'background');
    if (!handsFree || !openNext(0)) closeArticle();
    return;
  }
  if (article && isRewritten(article, text)) {
    markHeard(article.id, false);
    open(article.id, { byQueue: queued });
  }
  const stuck = article && queued && wantsSound && lengthSec === 0 && isOutOfReach(article);
  const next = stuck && findNext(article.id);
  if (next && !isOutOfReach(next)) goToNext();
  else player?.settle();
}

export function followSpeed(): void {
  track.applySpeed();
  player?.settle();
}

export function reconnect(): void {
  player?.reconnect();
}
