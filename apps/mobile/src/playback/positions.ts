import { FINISHED_PERCENT, usePositionsStore, type Place, type PlaybackState } from '../stores';
import { without } from '../utils/without';

// The whole record is written every few seconds, so it must stay small.
const MOST_REMEMBERED = 1000;

export function savePosition(articleId: string, state: PlaybackState): void {
  const recent = Object.entries(without(usePositionsStore.getState(), articleId)).slice(1 - MOST_REMEMBERED);
  usePositionsStore.setState({ ...Object.fromEntries(recent), [articleId]: state }, true);
}

/** Where to continue; undefined for an article that is new or finished. */
export function findResumePlace(articleId: string): Place | undefined {
  const state = usePositionsStore.getState()[articleId];
  return state?.heardPercent === FINISHED_PERCENT ? undefined : state;
}

export function forgetPosition(articleId: string): void {
  usePositionsStore.setState((positions) => without(positions, articleId), true);
}
