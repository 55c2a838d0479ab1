import type { Article } from '@earmark/contract';
import { isFinished, usePlaylistStore } from '../stores';
import type { ListSort, ListTab, ListView } from '../types/listView';
import { lengthOf } from './listeningTime';
import { matching } from './search';

const tabs: Record<ListTab, (article: Article) => boolean> = {
  all: () => true,
  favourites: ({ favourite }) => favourite,
  toHear: ({ id, state }) => state !== 'failed' && !isFinished(id),
  finished: ({ id }) => isFinished(id),
};

// A page that has not been read has no length yet, and goes last.
const knownLength = (article: Article): number => lengthOf(article) || Number.MAX_SAFE_INTEGER;

const sorts: Record<ListSort, (newestFirst: Article[]) => Article[]> = {
  newest: (articles) => articles,
  oldest: (articles) => articles.reverse(),
  shortest: (articles) => articles.sort((first, second) => knownLength(first) - knownLength(second)),
};

/** The articles that a view shows now. The one with `keepId` holds its place even if the view would leave it out. */
export function listArticles({ tab, search, sort }: ListView, keepId?: string): Article[] {
  const matches = matching(search);
  const { all } = usePlaylistStore.getState();
  return sorts[sort](all.filter((article) => article.id === keepId || (tabs[tab](article) && matches(article))));
}
