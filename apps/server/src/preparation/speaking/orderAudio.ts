import { estimateMinutes, improvesOn, Refusal, WORDS_PER_MINUTE } from '@earmark/contract';
import { and, eq } from 'drizzle-orm';
import { loadText } from '../../articles/articleRows';
import { audiosOfArticle, findAudio, updateAudio } from '../../audio/audioRows';
import { isComplete, wholeSeconds } from '../../audio/audioView';
import { noCharge, reserveQuota, settleQuota } from '../../billing/quota';
import { countWords } from '../../extraction/countWords';
import { narratedBody, sentencePlaces } from '../../narration/narratedSentences';
import type { AccountChange } from '../../platform/accountChange';
import { CLAIMS_CHANGED, postBulletin } from '../../platform/bulletins';
import { firstOrNotFound } from '../../platform/database/database';
import { audios, sentenceClaims, type ArticleRow, type AudioRow } from '../../platform/schema';
import { makeCurrent } from '../articleState';

export async function audioInVoice(
  { tx }: AccountChange,
  articleId: string,
  voiceId: string,
): Promise<AudioRow | undefined> {
  const [audio] = await tx
    .select()
    .from(audios)
    .where(and(eq(audios.articleId, articleId), eq(audios.voiceId, voiceId)));
  return audio;
}

/** An article that was paid for in a basic or accented voice is spoken again for nothing by a more fluent one. */
export async function isFreeImprovement({ tx }: AccountChange, articleId: string, voiceId: string): Promise<boolean> {
  const ordered = await audiosOfArticle(tx, articleId);
  return improvesOn(
    voiceId,
    ordered.map((audio) => ({ ...audio, complete: isComplete(audio) })),
  );
}

export function checkSentence(sentence: number, sentenceCount: number): void {
  if (sentence < sentenceCount) return;
  throw new Refusal('INVALID_REQUEST', { message: `This article's sentences are numbered 0 to ${sentenceCount - 1}` });
}

/** Stops an unfinished audio and charges what was spoken of it. Its runs end on finding their claims gone. */
async function leave(change: AccountChange, audio: AudioRow): Promise<void> {
  if (isComplete(audio)) return;
  const chargedSec = wholeSeconds(audio);
  await settleQuota(change, audio, chargedSec);
  await updateAudio(change.tx, audio.id, { chargedSec, backlogFrom: null, reportedAt: null });
  await change.tx.delete(sentenceClaims).where(eq(sentenceClaims.audioId, audio.id));
  await postBulletin(change.tx, CLAIMS_CHANGED);
}

/** Makes a voice the article's own. For whatever it has yet to speak, it reserves minutes and queues an opening. */
export async function orderAudio(
  change: AccountChange,
  article: ArticleRow,
  voiceId: string,
  sentence = 0,
): Promise<AudioRow> {
  const { tx, jobs, user, now } = change;
  const known = await audioInVoice(change, article.id, voiceId);
  const isCurrent = known?.id === article.audioId;
  if (article.audioId && !isCurrent) await leave(change, await findAudio(tx, { id: article.audioId }));
  if (known && isComplete(known)) return makeCurrent(change, known);

  const { ssml } = await loadText(tx, article.id);
  const sentenceCount = sentencePlaces(ssml).length;
  checkSentence(sentence, sentenceCount);
  const words = Math.max(article.wordCount, countWords(narratedBody(ssml)));
  const covered = isCurrent ? known : (await isFreeImprovement(change, article.id, voiceId)) ? noCharge : undefined;
  const reserved = covered ?? (await reserveQuota(change, estimateMinutes(words) * 60, known?.chargedSec));

  const { chargedSec, chargedPeriod } = reserved;
  const order = {
    chargedSec,
    chargedPeriod,
    fromSentence: sentence,
    replacesId: isCurrent ? undefined : article.audioId,
  };
  const fresh = { userId: user.id, articleId: article.id, voiceId, sentenceCount, createdAt: now };
  const audio = firstOrNotFound(
    await tx
      .insert(audios)
      .values({ ...fresh, ...order, expectedSec: (words / WORDS_PER_MINUTE) * 60 })
      .onConflictDoUpdate({ target: [audios.articleId, audios.voiceId], set: order })
      .returning(),
  );
  await jobs.send(tx, 'speak-opening', { userId: user.id, audioId: audio.id }, { singletonKey: audio.id });
  return makeCurrent(change, audio);
}
