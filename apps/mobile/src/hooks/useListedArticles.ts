import type { Article } from '@earmark/contract';
import { useSyncExternalStore } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { listArticles } from '../playlist/listView';
import { usePlaylistStore, usePositionsStore } from '../stores';
import type { ListView } from '../types/listView';
import { stopAll } from '../utils/stopAll';

function subscribe(onChange: () => void): () => void {
  return stopAll(usePlaylistStore.subscribe(onChange), usePositionsStore.subscribe(onChange));
}

/** What a view shows: the same array for as long as it holds the same articles. */
export function useListedArticles(view: ListView): Article[] {
  const list = useShallow(listArticles);
  return useSyncExternalStore(subscribe, () => list(view));
}
