import { createDeviceStore } from './createDeviceStore';

/** A point in an article. The second holds for one voice and take, the sentence for all. */
export interface Place {
  voiceId: string;
  take: number;
  positionSec: number;
  sentence: number;
}

export interface PlaybackState extends Place {
  speed: number;
  heardPercent: number;
}

export const FINISHED_PERCENT = 100;

/** By article id, the most recently heard last. */
export const usePositionsStore = createDeviceStore<Record<string, PlaybackState>>('positions', {});

/** A whole number: 0 for an unplayed article, and 100 only for a finished one. */
export function useHeardPercent(articleId: string): number {
  return usePositionsStore((positions) => positions[articleId]?.heardPercent ?? 0);
}
