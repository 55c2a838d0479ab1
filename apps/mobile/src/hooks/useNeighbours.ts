import type { Article } from '@earmark/contract';
import { findNext, findPrevious } from '../queue/queue';
import { useOffline, usePlaybackStore, usePlaylistStore, usePositionsStore, useQueueStore } from '../stores';

/** Where Next and Previous lead from the open article. */
export function useNeighbours(): { next?: Article; previous?: Article } {
  const openId = usePlaybackStore(({ articleId }) => articleId);
  // The queue's rules read these themselves.
  usePlaylistStore(({ all }) => all);
  usePositionsStore();
  useQueueStore();
  useOffline();
  return openId ? { next: findNext(openId), previous: findPrevious(openId) } : {};
}
