import { createDeviceStore } from './createDeviceStore';

/** A point in an article. The sentence holds for every voice, the seconds since its start for one. */
export interface Place {
  sentence: number;
  offsetSec: number;
}

export const TOP: Place = { sentence: 0, offsetSec: 0 };

/** A finished article keeps no place. Format 1 has no `offsetSec`. */
export interface PlaybackState extends Partial<Place> {
  voiceId?: string | null;
  positionSec?: number;
  speed?: number;
  heardPercent: number;
  /** Of the text that was heard. */
  wordCount?: number;
}

export const FINISHED_PERCENT = 100;

/** By article id, the most recently heard last. */
export const usePositionsStore = createDeviceStore<Record<string, PlaybackState>>('positions', {});

/** A whole number: 0 for an unplayed article, and 100 only for a finished one. */
export function useHeardPercent(articleId: string): number {
  return usePositionsStore((positions) => positions[articleId]?.heardPercent ?? 0);
}

export function isFinished(articleId: string): boolean {
  return usePositionsStore.getState()[articleId]?.heardPercent === FINISHED_PERCENT;
}
