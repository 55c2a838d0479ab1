import { and, eq } from 'drizzle-orm';
import { sentenceFile } from '../../audio/audioPaths';
import { findAudio, updateAudio } from '../../audio/audioRows';
import { removeLateFiles } from '../../audio/discardAudio';
import { canStartAt } from '../../audio/spokenSentences';
import { changeAccount, isGone, type AccountChange } from '../../platform/accountChange';
import { firstOrNotFound } from '../../platform/database/database';
import type { Platform } from '../../platform/platform';
import { sentenceClaims, spokenSentences, type SentenceRow } from '../../platform/schema';
import type { Clip } from '../../speech/sound/clip';
import { makeCurrent } from '../articleState';
import type { Run } from './claims';
import { blameStorage } from './setbacks';

async function exchangeClaim(change: AccountChange, row: SentenceRow & { runId: string }): Promise<void> {
  const { tx, jobs, user } = change;
  const { audioId, sentence, runId } = row;
  const claim = and(
    eq(sentenceClaims.audioId, audioId),
    eq(sentenceClaims.sentence, sentence),
    eq(sentenceClaims.runId, runId),
  );
  firstOrNotFound(await tx.delete(sentenceClaims).where(claim).returning());
  await tx.insert(spokenSentences).values(row);

  const before = await findAudio(tx, { id: audioId });
  const audio = await updateAudio(tx, audioId, {
    spokenCount: before.spokenCount + 1,
    durationSec: before.durationSec + row.lengthSec,
    bytes: before.bytes + row.bytes,
    playable: before.playable || (await canStartAt(tx, before, 0, user.defaultSpeed)),
    setbacks: 0,
  });
  if (audio.playable && !before.playable) await makeCurrent(change, audio);
  if (audio.spokenCount === audio.sentenceCount) await jobs.send(tx, 'join-audio', { userId: user.id, audioId });
}

/** Stores a spoken sentence for good. Refused as not found when its run no longer has the claim. */
export async function keepSentence(
  platform: Platform,
  run: Run,
  sentence: number,
  { mp3, ...times }: Clip,
): Promise<void> {
  const { audio } = run;
  const row = { audioId: audio.id, sentence, runId: run.id, bytes: mp3.length, ...times };
  await platform.files.write(sentenceFile(audio, row), mp3).catch(blameStorage);
  try {
    await changeAccount(platform, audio.userId, (change) => exchangeClaim(change, row));
  } catch (error) {
    if (isGone(error)) await removeLateFiles(platform, audio);
    throw error;
  }
}
