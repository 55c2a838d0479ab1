import { Refusal, type AudioOrder } from '@earmark/contract';
import { ownArticle } from '../../articles/articleRows';
import { isComplete } from '../../audio/audioView';
import type { AccountChange } from '../../platform/accountChange';
import type { AudioRow } from '../../platform/schema';
import { chooseVoice, unlockedVoice } from '../../voices/voiceChoice';
import { audioInVoice, orderAudio } from './orderAudio';

export async function changeVoice(change: AccountChange, articleId: string, order: AudioOrder): Promise<AudioRow> {
  const { voiceId, sentence, makeDefault } = order;
  const article = await ownArticle(change, articleId);
  const known = await audioInVoice(change, articleId, voiceId);

  // Audio that is paid for stays playable, even when its voice can no longer be chosen.
  const isPaidFor = known && (isComplete(known) || known.id === article.audioId);
  if (!isPaidFor) {
    if (article.language === 'und') throw new Refusal(article.errorCode ?? 'AUDIO_NOT_READY');
    const { language } = await unlockedVoice(change, voiceId);
    if (language !== article.language) throw new Refusal('VOICE_LANGUAGE_MISMATCH');
  }
  if (makeDefault) {
    await chooseVoice(change, voiceId).catch((error: unknown) => {
      if (!(error instanceof Refusal)) throw error;
    });
  }
  return orderAudio(change, article, voiceId, sentence);
}
