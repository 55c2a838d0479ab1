import type { Article } from '@earmark/contract';
import { usePlaylistStore, type Edit, type Playlist } from '../stores';
import { articleRemoved } from './events';

function newestFirst(first: Article, second: Article): number {
  return Number(first.savedAt < second.savedAt) - Number(first.savedAt > second.savedAt);
}

function arrange({ received, edits }: Pick<Playlist, 'received' | 'edits'>): Playlist {
  const all = [...received.values()]
    .filter(({ id }) => !edits.get(id)?.hidden)
    .map((article) => {
      const favourite = edits.get(article.id)?.favourite;
      return favourite === undefined ? article : { ...article, favourite };
    })
    .sort(newestFirst);
  return { received, edits, all };
}

export function isProcessing({ state }: Article): boolean {
  return state !== 'ready' && state !== 'failed';
}

/** Takes articles from any answer of the server. A slow answer never replaces a newer one. */
export function receiveArticles(articles: Article[]): void {
  if (articles.length === 0) return;
  const playlist = usePlaylistStore.getState();
  const received = new Map(playlist.received);
  for (const article of articles) {
    if (article.deletedAt) received.delete(article.id);
    else if (article.updatedAt >= (received.get(article.id)?.updatedAt ?? '')) received.set(article.id, article);
  }
  usePlaylistStore.setState(arrange({ ...playlist, received }));
  for (const { id, deletedAt, mergedInto } of articles) {
    if (deletedAt) articleRemoved.emit({ articleId: id, mergedInto });
  }
}

/** For an article that the server no longer has. */
export function dropArticle(article: Article): void {
  receiveArticles([{ ...article, deletedAt: new Date().toISOString() }]);
}

export function editArticles(articleIds: string[], edit: Edit): void {
  const playlist = usePlaylistStore.getState();
  const edits = new Map(playlist.edits);
  for (const id of articleIds) edits.set(id, { ...edits.get(id), ...edit });
  usePlaylistStore.setState(arrange({ ...playlist, edits }));
}
