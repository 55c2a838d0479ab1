import { api, explainFailure } from '../api';
import { findArticle, isOffline, showToast, usePlaylistStore } from '../stores';
import { editArticles, receiveArticles } from './articles';

function wishedFavourite(articleId: string): boolean | undefined {
  return usePlaylistStore.getState().edits.get(articleId)?.favourite;
}

// One call at a time, so that quick taps cannot overtake each other.
async function sendFavourite(articleId: string, favourite: boolean): Promise<void> {
  receiveArticles([await api.setFavourite(articleId, favourite)]);
  if (wishedFavourite(articleId) === !favourite) await sendFavourite(articleId, !favourite);
}

/** The star changes at once, and changes back with a toast if the server cannot follow. */
export async function toggleFavourite(articleId: string): Promise<void> {
  if (isOffline()) return showToast('Changing favourites needs a connection');
  const favourite = !findArticle(articleId)?.favourite;
  const alreadySending = wishedFavourite(articleId) !== undefined;
  editArticles([articleId], { favourite });
  if (alreadySending) return;
  await sendFavourite(articleId, favourite).catch((error: unknown) => showToast(explainFailure(error)));
  editArticles([articleId], { favourite: undefined });
}

export async function retryArticle(articleId: string): Promise<void> {
  try {
    receiveArticles([await api.retryArticle(articleId)]);
  } catch (error) {
    showToast(explainFailure(error));
  }
}
