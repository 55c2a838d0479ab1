// Every step of queued → extracting → synthesizing → ready, and of failing and retrying. Nothing else sets a state.
import type { ErrorCode, Obstacle } from '@earmark/contract';
import { updateArticle } from '../articles/articleRows';
import { isComplete } from '../audio/audioView';
import type { AccountChange } from '../platform/accountChange';
import type { ArticleRow, AudioRow } from '../platform/schema';

export async function markQueued(change: AccountChange, articleId: string): Promise<ArticleRow> {
  await change.jobs.send(change.tx, 'read-article', { userId: change.user.id, articleId });
  return updateArticle(change, articleId, { state: 'queued', errorCode: null, obstacle: null });
}

export async function markExtracting(change: AccountChange, articleId: string): Promise<void> {
  await updateArticle(change, articleId, { state: 'extracting' });
}

/** An article is ready exactly when its current audio is complete. */
export async function makeCurrent(change: AccountChange, audio: AudioRow): Promise<AudioRow> {
  const state = isComplete(audio) ? 'ready' : 'synthesizing';
  await updateArticle(change, audio.articleId, { audioId: audio.id, state, errorCode: null, obstacle: null });
  return audio;
}

export async function markFailed(
  change: AccountChange,
  articleId: string,
  errorCode: ErrorCode,
  obstacle: Obstacle | null = null,
): Promise<void> {
  await updateArticle(change, articleId, { state: 'failed', errorCode, obstacle, audioId: null });
}
