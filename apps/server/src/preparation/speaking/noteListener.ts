import type { ListenerReport } from '@earmark/contract';
import { ownArticle } from '../../articles/articleRows';
import { findAudio, updateAudio } from '../../audio/audioRows';
import { isComplete } from '../../audio/audioView';
import type { AccountChange } from '../../platform/accountChange';
import { checkSentence } from './orderAudio';

/** Has an audio spoken from where its listener is. It does not resume a voice that was left, which would cost minutes. */
export async function noteListener(change: AccountChange, audioId: string, report: ListenerReport): Promise<void> {
  const { tx, jobs, user } = change;
  const audio = await findAudio(tx, { id: audioId, userId: user.id });
  checkSentence(report.sentence, audio.sentenceCount);
  if (isComplete(audio) || (await ownArticle(change, audio.articleId)).audioId !== audioId) return;
  await updateAudio(tx, audioId, {
    fromSentence: report.sentence,
    reportedSpeed: report.speed,
    reportedAt: new Date(),
  });
  await jobs.send(tx, 'speak-for-listener', { userId: user.id, audioId }, { singletonKey: audioId });
}
