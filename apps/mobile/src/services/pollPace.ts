import type { Article } from '@earmark/contract';
import { isProcessing } from '../stores/playlistStore';

const paces = {
  /** A fresh save becomes playable within a second, and the listener is watching for it. */
  opening: { fastestMs: 100, slowestMs: 3000 },
  speaking: { fastestMs: 500, slowestMs: 4000 },
  offline: { fastestMs: 2000, slowestMs: 15_000 },
  idle: { fastestMs: 20_000, slowestMs: 20_000 },
};

/** What the app is waiting for. The clock of the back-off restarts when either field changes. */
export interface Wait {
  reason: keyof typeof paces;
  articleId?: string;
}

export function findWait(articles: Article[], offline: boolean): Wait {
  if (offline) return { reason: 'offline' };
  const processing = articles.filter(isProcessing);
  const silent = processing.find(({ audio }) => !audio?.streamUrl);
  if (silent) return { reason: 'opening', articleId: silent.id };
  return processing[0] ? { reason: 'speaking', articleId: processing[0].id } : { reason: 'idle' };
}

/** Polling adds about an eighth to a wait, however long that turns out to be. */
export function pollDelayMs({ reason }: Wait, waitedMs: number): number {
  const { fastestMs, slowestMs } = paces[reason];
  return Math.min(slowestMs, Math.max(fastestMs, waitedMs / 8));
}
