import type { Article } from '@earmark/contract';
import { api, explainFailure, isRefusal, Unreachable } from '../api';
import { emptyPlaylist, useDownloadsStore, usePlaylistStore } from '../stores';
import { oneAtATime } from '../utils/oneAtATime';
import { dropArticle, receiveArticles } from './articles';

// The first listing carries no deletions, so a download that it leaves out has to be asked about.
const unconfirmed = new Map<string, Article>();

/** Starts the playlist afresh. Until the server answers, it lists the downloads. */
export function resetPlaylist(): void {
  unconfirmed.clear();
  for (const { article } of Object.values(useDownloadsStore.getState())) unconfirmed.set(article.id, article);
  usePlaylistStore.setState(emptyPlaylist, true);
  receiveArticles([...unconfirmed.values()]);
}

async function confirm(article: Article): Promise<void> {
  try {
    await api.getArticle(article.id);
  } catch (error) {
    if (!isRefusal(error, 'NOT_FOUND')) throw error;
    dropArticle(article);
  }
  unconfirmed.delete(article.id);
}

async function fetchChanges(): Promise<void> {
  for (let more = true; more;) {
    const page = await api.listArticles(usePlaylistStore.getState().cursor);
    receiveArticles(page.articles);
    usePlaylistStore.setState({ cursor: page.cursor, failure: undefined });
    for (const { id } of page.articles) unconfirmed.delete(id);
    more = page.more;
  }
  for (const article of unconfirmed.values()) await confirm(article);
}

/** Brings the playlist up to date, showing each page as it arrives. Never rejects. */
export const syncPlaylist = oneAtATime(async () => {
  try {
    await fetchChanges();
  } catch (error) {
    if (error instanceof Unreachable || isRefusal(error, 'UNAUTHORIZED')) return;
    usePlaylistStore.setState({ failure: explainFailure(error) });
  }
});
