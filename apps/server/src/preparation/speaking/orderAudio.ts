import { estimateMinutes, Refusal, WORDS_PER_MINUTE, type ErrorCode } from '@earmark/contract';
import { and, desc, eq } from 'drizzle-orm';
import { ownArticle } from '../../articles/articleRows';
import { findAudio } from '../../audio/audioRows';
import { isComplete } from '../../audio/audioView';
import { discardAudio } from '../../audio/discardAudio';
import { reserveQuota } from '../../billing/quota';
import { changeAccount, type AccountChange } from '../../platform/accountChange';
import { firstOrNotFound } from '../../platform/database/database';
import type { AudioJob } from '../../platform/jobs/jobKinds';
import type { Platform } from '../../platform/platform';
import { audios, type ArticleRow, type AudioRow } from '../../platform/schema';
import { offeredVoice } from '../../voices/offeredVoices';
import { chooseVoice } from '../../voices/voiceChoice';
import { makeCurrent, markFailed } from '../articleState';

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

/** Gives the minutes back. The article returns to an earlier voice if it has one, and fails if not. */
export async function failAudio(
  platform: Platform,
  { userId, audioId, replacesId, take }: AudioJob & { take?: number },
  errorCode: ErrorCode,
): Promise<void> {
  await changeAccount(platform, userId, async (change) => {
    const audio = await findAudio(change.tx, { id: audioId, take });
    if (isComplete(audio)) return;
    await discardAudio(change, audio, 0);

    const article = await ownArticle(change, audio.articleId);
    if (article.audioId !== audioId) return;
    const others = await change.tx
      .select()
      .from(audios)
      .where(eq(audios.articleId, article.id))
      .orderBy(desc(audios.createdAt));
    const earlier = others.find(({ id }) => id === replacesId) ?? others[0];
    if (earlier) await makeCurrent(change, earlier);
    else await markFailed(change, article.id, errorCode);
  });
}
