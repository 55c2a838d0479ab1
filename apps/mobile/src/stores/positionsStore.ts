import { without } from '../utils/without';
import { createDeviceStore } from './createDeviceStore';
import { accountCleared, articleRemoved } from './events';

/** A point in an article. The second holds for one voice and take, the sentence for all. */
export interface Place {
  voiceId: string;
  take: number;
  positionSec: number;
  sentence: number;
}

interface PlaybackState extends Place {
  speed: number;
  heardPercent: number;
}

export const FINISHED_PERCENT = 100;
// The whole record is written every few seconds, so it must stay small.
const MOST_REMEMBERED = 1000;

/** By article id, the most recently heard last. */
const usePositionsStore = createDeviceStore<Record<string, PlaybackState>>('positions', {});

export function savePosition(articleId: string, state: PlaybackState): void {
  const recent = Object.entries(without(usePositionsStore.getState(), articleId)).slice(1 - MOST_REMEMBERED);
  usePositionsStore.setState({ ...Object.fromEntries(recent), [articleId]: state }, true);
}

/** Where to continue; undefined for an article that is new or finished. */
export function findResumePlace(articleId: string): Place | undefined {
  const state = usePositionsStore.getState()[articleId];
  return state?.heardPercent === FINISHED_PERCENT ? undefined : state;
}

/** A whole number: 0 for an unplayed article, and 100 only for a finished one. */
export function useHeardPercent(articleId: string): number {
  return usePositionsStore((positions) => positions[articleId]?.heardPercent ?? 0);
}

articleRemoved.listen(({ articleId }) => usePositionsStore.setState((all) => without(all, articleId), true));
accountCleared.listen(() => usePositionsStore.setState({}, true));
