import type { Article } from '@earmark/contract';
import { withdrawChoice } from '../queue/queue';
import {
  FINISHED_PERCENT,
  findArticle,
  isFinished,
  usePlaylistStore,
  usePositionsStore,
  usePreferencesStore,
  type Playback,
  type PlaybackState,
  type Playlist,
} from '../stores';
import { without } from '../utils/without';

// The whole record is written every few seconds, so it cannot grow for ever.
const MOST_REMEMBERED = 5000;
const SAVE_EVERY_SEC = 3;
// A stray tap on a finished article does not cost it its mark.
const REPLAYED_SEC = 15;
/** Whoever stops in the closing pause has heard it all. */
export const CLOSING_SEC = 0.9;

function save(articleId: string, state: PlaybackState): void {
  const recent = Object.entries(without(usePositionsStore.getState(), articleId)).slice(1 - MOST_REMEMBERED);
  const wordCount = findArticle(articleId)?.wordCount;
  usePositionsStore.setState({ ...Object.fromEntries(recent), [articleId]: { ...state, wordCount } }, true);
}

export function markFinished(articleId: string): void {
  save(articleId, { heardPercent: FINISHED_PERCENT });
  withdrawChoice(articleId);
}

export function forgetPosition(articleId: string): void {
  usePositionsStore.setState((positions) => without(positions, articleId), true);
}

/** The whole page may have taken a teaser's place. */
export function isRewritten(article: Article | undefined, earlier: { wordCount?: number } | null): boolean {
  return Boolean(article?.wordCount && earlier?.wordCount && article.wordCount !== earlier.wordCount);
}

export function forgetRewritten({ received }: Playlist, before: Playlist): void {
  if (received === before.received) return;
  for (const [id, state] of Object.entries(usePositionsStore.getState())) {
    if (isRewritten(received.get(id), state)) forgetPosition(id);
  }
}

export function rememberPosition({ articleId, voiceId, place, positionSec, lengthSec }: Playback): void {
  if (!articleId || (isFinished(articleId) && positionSec < REPLAYED_SEC)) return;
  if (lengthSec > 0 && Math.abs(lengthSec - positionSec) <= CLOSING_SEC) return markFinished(articleId);
  const percent =
    lengthSec > 0 ? (100 * positionSec) / lengthSec : usePositionsStore.getState()[articleId]?.heardPercent;
  const heardPercent = Math.min(FINISHED_PERCENT - 1, Math.ceil(percent ?? 0));
  save(articleId, { voiceId, ...place, positionSec, speed: usePreferencesStore.getState().defaultSpeed, heardPercent });
}

/** Saves as the position moves and when the sound stops. The player's own reports drive it, not a timer. */
export function keepPosition(now: Playback, before: Playback): void {
  const moved = Math.floor(now.positionSec / SAVE_EVERY_SEC) !== Math.floor(before.positionSec / SAVE_EVERY_SEC);
  if (now.articleId === before.articleId && (moved || (before.sounding && !now.sounding))) rememberPosition(now);
}

/** Format 1 also kept the place of a finished article, at its end. */
export function findPosition(articleId: string): PlaybackState | undefined {
  return isFinished(articleId) ? undefined : usePositionsStore.getState()[articleId];
}

/** Where to continue: the top for an article that is new or finished. */
export function recallPosition(articleId: string): Pick<Playback, 'voiceId' | 'place' | 'positionSec'> {
  const { voiceId = null, sentence = 0, offsetSec, positionSec = 0 } = findPosition(articleId) ?? {};
  const audio = findArticle(articleId)?.audio;
  // Format 1 counted from the top, which is exact in the file that it was heard in.
  const fromTop = offsetSec === undefined && audio?.complete && audio.voiceId === voiceId;
  const place = fromTop ? { sentence: 0, offsetSec: positionSec } : { sentence, offsetSec: offsetSec ?? 0 };
  return { voiceId, place, positionSec };
}

export function findLastUnfinishedId(): string | undefined {
  const { received } = usePlaylistStore.getState();
  const heardIds = Object.keys(usePositionsStore.getState());
  return heardIds.reverse().find((id) => !isFinished(id) && received.get(id)?.audio && findArticle(id));
}
