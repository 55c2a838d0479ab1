import type { Article } from '@earmark/contract';
import { api, explainFailure, isRefusal } from '../api';
import { ACTION_TOAST_MS, dismissToast, isOffline, showToast, useToastStore } from '../stores';
import { quoted } from '../utils/quoted';
import { dropArticle, editArticles } from './articles';
import { articleHidden } from './events';

// Hundreds at once would wait for each other until they timed out.
const SENT_TOGETHER = 20;

let undoable: Article[] = [];
let timer: ReturnType<typeof setTimeout> | undefined;
let sent: Promise<unknown> = Promise.resolve();

function named([first, ...others]: Article[]): string {
  return quoted(first?.title ?? '') + (others.length > 0 ? ` and ${others.length} more` : '');
}

function setHidden(articles: Article[], hidden: boolean): void {
  const ids = articles.map(({ id }) => id);
  editArticles(ids, { hidden });
}

/** Ends the offer of Undo, and gives the articles that it covered. */
export function withdrawUndo(): Article[] {
  const articles = undoable;
  clearTimeout(timer);
  undoable = [];
  if (useToastStore.getState().toast?.action?.onPress === undo) dismissToast();
  return articles;
}

function undo(): void {
  setHidden(withdrawUndo(), false);
}

async function send(articles: Article[]): Promise<void> {
  const kept = new Set(articles);
  let failure: string | undefined;

  async function sendOne(article: Article): Promise<void> {
    try {
      await api.deleteArticle(article.id);
    } catch (error) {
      if (!isRefusal(error, 'NOT_FOUND')) return void (failure = explainFailure(error));
    }
    kept.delete(article);
    dropArticle(article);
  }

  for (let from = 0; from < articles.length && !failure; from += SENT_TOGETHER) {
    await Promise.all(articles.slice(from, from + SENT_TOGETHER).map(sendOne));
  }
  if (!failure) return;
  setHidden([...kept], false);
  showToast(`Couldn't delete ${named([...kept])}. ${failure}`);
}

/** Ends the offer of Undo, and resolves once the server has answered every deletion. Never rejects. */
export async function finishDeletions(): Promise<void> {
  sent = Promise.all([sent, send(withdrawUndo())]).then(() => undefined);
  await sent;
}

/** Hides the articles at once. The server hears of it when the time for Undo is over, which each deletion renews. */
export function deleteWithUndo(...articles: Article[]): void {
  if (isOffline()) return showToast('Deleting needs a connection');
  undoable = [...articles, ...withdrawUndo()];
  timer = setTimeout(() => void finishDeletions(), ACTION_TOAST_MS);
  setHidden(articles, true);
  for (const { id } of articles) articleHidden.emit({ articleId: id });
  showToast(`Deleted ${named(undoable)}`, { label: 'Undo', onPress: undo });
}
