import { Refusal, type ErrorCode } from '@earmark/contract';
import { desc, eq } from 'drizzle-orm';
import { ownArticle } from '../../articles/articleRows';
import { findAudio, updateAudio } from '../../audio/audioRows';
import { isComplete } from '../../audio/audioView';
import { discardAudio } from '../../audio/discardAudio';
import { changeAccount, type AccountChange } from '../../platform/accountChange';
import type { AudioJob } from '../../platform/jobs/jobKinds';
import type { Platform } from '../../platform/platform';
import { audios, type ArticleRow, type AudioRow } from '../../platform/schema';
import { shifted } from '../../platform/time';
import { offeredVoices } from '../../voices/offeredVoices';
import { markFailed } from '../articleState';
import { orderAudio } from './orderAudio';

const LONGEST_PAUSE_SEC = 30;
/** A day of them, with not one sentence kept in between. */
export const MOST_SETBACKS = 2880;
/** A text that a sound voice cannot speak will not improve with waiting. */
const MOST_SPEECH_FAILURES = 3;
/** About two minutes, in which the only worker that has a voice can restart. */
export const MOST_WAITS_FOR_VOICE = 25;

/** Gives the minutes back. The article returns to an earlier voice if it can, and fails if not. */
async function giveUp(change: AccountChange, article: ArticleRow, audio: AudioRow, code: ErrorCode): Promise<void> {
  await discardAudio(change, audio, 0);
  const others = await change.tx
    .select()
    .from(audios)
    .where(eq(audios.articleId, article.id))
    .orderBy(desc(eq(audios.id, audio.replacesId ?? audio.id)), desc(audios.createdAt));
  for (const { voiceId } of others) {
    try {
      await orderAudio(change, { ...article, audioId: null }, voiceId, audio.fromSentence);
      return;
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
    }
  }
  await markFailed(change, article.id, code);
}

/** Another worker may have a voice that this one lacks, so that is final only once nobody offers it. */
async function isFinal({ tx }: AccountChange, article: ArticleRow, audio: AudioRow, code: ErrorCode): Promise<boolean> {
  if (code !== 'VOICE_UNAVAILABLE') return code === 'SPEECH_FAILED' && audio.setbacks >= MOST_SPEECH_FAILURES;
  if (audio.setbacks < MOST_WAITS_FOR_VOICE) return false;
  return !(await offeredVoices(tx, article.language)).some(({ id }) => id === audio.voiceId);
}

/** After a fault, pauses an audio with all that it has kept, or gives it up. Gives the seconds of the pause. */
export function setBack(platform: Platform, job: AudioJob, error: unknown): Promise<number> {
  const code = error instanceof Refusal ? error.code : 'INTERRUPTED';
  return changeAccount(platform, job.userId, async (change) => {
    const audio = await findAudio(change.tx, { id: job.audioId });
    const article = await ownArticle(change, audio.articleId);
    platform.log.warn({ ...job, code, err: error }, 'audio set back');
    const now = new Date();
    // Runs that were in flight together met the same fault.
    const setbacks = audio.setbacks + (audio.backlogFrom && audio.backlogFrom > now ? 0 : 1);
    const pauseSec = Math.min(LONGEST_PAUSE_SEC, 1 + Math.floor(setbacks / 3));
    if (isComplete(audio) || article.audioId !== audio.id) return LONGEST_PAUSE_SEC;

    if (setbacks >= MOST_SETBACKS || (await isFinal(change, article, audio, code)))
      await giveUp(change, article, audio, code);
    else await updateAudio(change.tx, audio.id, { setbacks, backlogFrom: shifted(now, pauseSec * 1000) });
    return pauseSec;
  });
}

/** For the `catch` of a call to the file store. */
export function blameStorage(cause: unknown): never {
  throw new Refusal('STORAGE_FAILED', { cause });
}
