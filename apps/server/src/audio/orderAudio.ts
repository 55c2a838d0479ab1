import { estimateMinutes, Refusal, WORDS_PER_MINUTE } from '@earmark/contract';
import { and, eq } from 'drizzle-orm';
import { ownArticle, updateArticle } from '../articles/articleRows';
import { reserveQuota } from '../billing/quota';
import type { AccountChange } from '../platform/accountChange';
import { firstOrNotFound } from '../platform/database/database';
import { audios, type ArticleRow, type AudioRow } from '../platform/schema';
import { offeredVoice } from '../voices/offeredVoices';
import { chooseVoice } from '../voices/voiceChoice';
import { isComplete } from './audioView';

/** An article is ready exactly when its current audio is complete. */
export async function makeCurrent(change: AccountChange, audio: AudioRow): Promise<AudioRow> {
  const state = isComplete(audio) ? 'ready' : 'synthesizing';
  await updateArticle(change, audio.articleId, { audioId: audio.id, state, errorCode: null });
  return audio;
}

/** Reserves the minutes and queues the speaking, both or neither. */
export async function orderAudio(change: AccountChange, article: ArticleRow, voiceId: string): Promise<AudioRow> {
  const { tx, jobs, user, now } = change;
  const charge = await reserveQuota(change, estimateMinutes(article.wordCount) * 60);
  const expectedSec = (article.wordCount / WORDS_PER_MINUTE) * 60;
  const audio = firstOrNotFound(
    await tx
      .insert(audios)
      .values({ userId: user.id, articleId: article.id, voiceId, expectedSec, createdAt: now, ...charge })
      .returning(),
  );
  await jobs.send(tx, 'speak-audio', { userId: user.id, audioId: audio.id, replacesId: article.audioId });
  return makeCurrent(change, audio);
}

export async function changeVoice(change: AccountChange, articleId: string, voiceId: string): Promise<AudioRow> {
  const article = await ownArticle(change, articleId);
  const [spoken] = await change.tx
    .select()
    .from(audios)
    .where(and(eq(audios.articleId, articleId), eq(audios.voiceId, voiceId)));

  if (spoken) {
    // Audio already made stays playable even when its voice can no longer be the default.
    await chooseVoice(change, voiceId).catch((error: unknown) => {
      if (!(error instanceof Refusal)) throw error;
    });
    return makeCurrent(change, spoken);
  }

  if (article.language === 'und') throw new Refusal(article.errorCode ?? 'AUDIO_NOT_READY');
  const { language } = await offeredVoice(change.tx, voiceId);
  if (language !== article.language) throw new Refusal('VOICE_LANGUAGE_MISMATCH');
  await chooseVoice(change, voiceId);
  return orderAudio(change, article, voiceId);
}
