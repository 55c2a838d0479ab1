import type { ErrorCode } from '@earmark/contract';
import { desc, eq } from 'drizzle-orm';
import { ownArticle, updateArticle } from '../articles/articleRows';
import { settleQuota } from '../billing/quota';
import { changeAccount, type AccountChange } from '../platform/accountChange';
import type { AudioJob } from '../platform/jobs/jobKinds';
import { audios, type AudioRow } from '../platform/schema';
import type { Services } from '../platform/services';
import { audioFolder } from './audioPaths';
import { findAudio } from './audioRows';
import { isComplete } from './audioView';
import { makeCurrent } from './orderAudio';

/** A worker that is still speaking it stops on finding the row gone. */
export async function discardAudio(
  change: AccountChange,
  audio: AudioRow,
  { owedSec }: { owedSec: number },
): Promise<void> {
  const { tx, jobs } = change;
  await settleQuota(change, audio, owedSec);
  await tx.delete(audios).where(eq(audios.id, audio.id));
  await jobs.send(tx, 'remove-files', { folder: audioFolder(audio) });
}

/** Gives the minutes back. The article returns to an earlier voice if it has one, and fails if not. */
export async function failAudio(
  services: Services,
  { userId, audioId, replacesId, take }: AudioJob & { take?: number },
  errorCode: ErrorCode,
): Promise<void> {
  await changeAccount(services, userId, async (change) => {
    const audio = await findAudio(change.tx, { id: audioId, take });
    if (isComplete(audio)) return;
    await discardAudio(change, audio, { owedSec: 0 });

    const article = await ownArticle(change, audio.articleId);
    if (article.audioId !== audioId) return;
    const others = await change.tx
      .select()
      .from(audios)
      .where(eq(audios.articleId, article.id))
      .orderBy(desc(audios.createdAt));
    const earlier = others.find(({ id }) => id === replacesId) ?? others[0];
    if (earlier) await makeCurrent(change, earlier);
    else await updateArticle(change, article.id, { state: 'failed', errorCode, audioId: null });
  });
}
