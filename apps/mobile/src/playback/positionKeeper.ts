import { FINISHED_PERCENT, usePlaybackStore, usePreferencesStore, type Playback } from '../stores';
import { savePosition } from './positions';
import { lengthSec, placeIn } from './timeline';

const SAVE_EVERY_SEC = 3;
// Whoever stops in the closing pause has heard it all.
const CLOSING_SEC = 0.9;

export function isAtEnd({ audio, positionSec }: Playback): boolean {
  return audio !== null && audio.complete && positionSec >= audio.durationSec - CLOSING_SEC;
}

export function rememberPosition(playback: Playback = usePlaybackStore.getState()): void {
  const { articleId, audio, positionSec } = playback;
  if (!articleId || !audio) return;
  const percent = Math.ceil((100 * positionSec) / Math.max(1, lengthSec(audio)));
  savePosition(articleId, {
    ...placeIn(audio, positionSec),
    speed: usePreferencesStore.getState().defaultSpeed,
    heardPercent: isAtEnd(playback) ? FINISHED_PERCENT : Math.min(FINISHED_PERCENT - 1, percent),
  });
}

/** Saves as the position moves and when the sound stops. The player's own reports drive it, not a timer. */
export function keepPosition(now: Playback, before: Playback): void {
  if (now.articleId !== before.articleId) return;
  const moved = Math.floor(now.positionSec / SAVE_EVERY_SEC) !== Math.floor(before.positionSec / SAVE_EVERY_SEC);
  if ((moved && before.audio) || (before.sounding && !now.sounding)) rememberPosition(now);
}
