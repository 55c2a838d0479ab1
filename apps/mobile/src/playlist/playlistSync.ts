import type { Article } from '@earmark/contract';
import { shallow } from 'zustand/shallow';
import { api, explainFailure, isRefusal, Unreachable } from '../api';
import {
  emptyPlaylist,
  useDownloadsStore,
  usePlaylistSizeStore,
  usePlaylistStore,
  useUnfinishedDownloadsStore,
  type Playlist,
} from '../stores';
import { oneAtATime } from '../utils/oneAtATime';
import { dropArticle, editArticles, receiveArticles } from './articles';
import { articleRemoved } from './events';

// A listing carries no deletions, so a known article that it leaves out has to be asked about.
const unconfirmed = new Map<string, Article>();
let listedWhole = false;

/** Starts the playlist afresh. Until the server answers, it lists the downloads. */
export function resetPlaylist(): void {
  listedWhole = false;
  unconfirmed.clear();
  usePlaylistStore.setState(emptyPlaylist, true);
  receiveArticles(Object.values(useDownloadsStore.getState()).map(({ article }) => article));
}

/** A listing replaces what was known before it was asked for, even with older rows, as from a restored backup. */
function doubt(known: Playlist['received']): void {
  const received = new Map(usePlaylistStore.getState().received);
  for (const [id, article] of known) {
    if (received.get(id) !== article) continue;
    unconfirmed.set(id, article);
    received.set(id, { ...article, updatedAt: '' });
  }
  usePlaylistStore.setState({ received });
}

/** A deleted article stays hidden from slow answers. One that a later call lists is back, as from a restored backup. */
function revealRestored(listed: Article[], { received, edits }: Playlist): void {
  const wasDeleted = (id: string): boolean => edits.get(id)?.hidden === true && !received.has(id);
  const restoredIds = listed.flatMap(({ id, deletedAt }) => (!deletedAt && wasDeleted(id) ? id : []));
  if (restoredIds.length > 0) editArticles(restoredIds, { hidden: false });
}

function storeSize({ all }: Playlist): void {
  const size = { all: all.length, favourites: all.filter(({ favourite }) => favourite).length };
  if (listedWhole && !shallow(size, usePlaylistSizeStore.getState())) usePlaylistSizeStore.setState(size);
}

/** Lets a start without a connection say how many articles it cannot list. */
export function rememberPlaylistSize(): () => void {
  return usePlaylistStore.subscribe(storeSize);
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
    const before = usePlaylistStore.getState();
    const page = await api.listArticles(before.cursor);
    if (!before.cursor || page.afresh) doubt(before.received);
    revealRestored(page.articles, before);
    receiveArticles(page.articles);
    usePlaylistStore.setState({ cursor: page.cursor, failure: undefined });
    for (const { id } of page.articles) unconfirmed.delete(id);
    more = page.more;
  }
  for (const article of unconfirmed.values()) await confirm(article);
  for (const articleId of Object.keys(useUnfinishedDownloadsStore.getState())) {
    if (!usePlaylistStore.getState().received.has(articleId)) articleRemoved.emit({ articleId, mergedInto: null });
  }
  listedWhole = true;
  storeSize(usePlaylistStore.getState());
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
