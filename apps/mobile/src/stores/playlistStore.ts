import type { Article } from '@earmark/contract';
import { create } from 'zustand';

/** What the listener did to an article, shown before the server has agreed. */
export interface Edit {
  favourite?: boolean;
  hidden?: boolean;
}

export interface Playlist {
  all: Article[];
  received: ReadonlyMap<string, Article>;
  edits: ReadonlyMap<string, Edit>;
  /** Where the next sync continues; undefined until the first page has arrived. */
  cursor?: string;
  /** Why the server turned down the last sync, if it did. */
  failure?: string;
}

export const emptyPlaylist: Playlist = { received: new Map(), edits: new Map(), all: [] };

/** Held in memory only. */
export const usePlaylistStore = create(() => emptyPlaylist);

export function findArticle(articleId: string): Article | undefined {
  return usePlaylistStore.getState().all.find(({ id }) => id === articleId);
}

export function useArticle(articleId: string): Article | undefined {
  return usePlaylistStore(({ all }) => all.find(({ id }) => id === articleId));
}
