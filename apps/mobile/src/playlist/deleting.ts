import type { Article } from '@earmark/contract';
import { api, explainFailure, isRefusal } from '../api';
import { ACTION_TOAST_MS, dismissToast, isOffline, showToast, useToastStore } from '../stores';
import { dropArticle, editArticle } from './articles';
import { articleHidden } from './events';

let undoable: { article: Article; timer: ReturnType<typeof setTimeout> } | undefined;
let sent: Promise<unknown> = Promise.resolve();

export function withdrawUndo(): Article | undefined {
  const article = undoable?.article;
  clearTimeout(undoable?.timer);
  undoable = undefined;
  if (useToastStore.getState().toast?.action?.onPress === undo) dismissToast();
  return article;
}

function undo(): void {
  const article = withdrawUndo();
  if (article) editArticle(article.id, { hidden: false });
}

async function send(article: Article): Promise<void> {
  try {
    await api.deleteArticle(article.id);
    dropArticle(article);
  } catch (error) {
    if (isRefusal(error, 'NOT_FOUND')) return dropArticle(article);
    editArticle(article.id, { hidden: false });
    showToast(`Couldn't delete the article. ${explainFailure(error)}`);
  }
}

/** Ends the offer of Undo, and resolves once the server has answered every deletion. Never rejects. */
export async function finishDeletions(): Promise<void> {
  const article = withdrawUndo();
  if (article) sent = Promise.all([sent, send(article)]);
  await sent;
}

/** Hides the article at once. The server hears of it when the time for Undo is over. */
export function deleteWithUndo(article: Article): void {
  if (isOffline()) return showToast('Deleting needs a connection');
  void finishDeletions();
  undoable = { article, timer: setTimeout(() => void finishDeletions(), ACTION_TOAST_MS) };
  editArticle(article.id, { hidden: true });
  articleHidden.emit({ articleId: article.id });
  showToast('Article deleted', { label: 'Undo', onPress: undo });
}
