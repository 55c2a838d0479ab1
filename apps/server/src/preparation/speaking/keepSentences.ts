import { Refusal } from '@earmark/contract';
import { and, eq, inArray } from 'drizzle-orm';
import { sentenceFile } from '../../audio/audioPaths';
import { findAudio, updateAudio } from '../../audio/audioRows';
import { removeLateFiles } from '../../audio/discardAudio';
import { canStartAt } from '../../audio/spokenSentences';
import { changeAccount, type AccountChange } from '../../platform/accountChange';
import { postBulletin } from '../../platform/bulletins';
import type { Platform } from '../../platform/platform';
import { sentenceClaims, spokenSentences, type SentenceRow } from '../../platform/schema';
import type { Clip } from '../../speech/sound/clip';
import { makeCurrent } from '../articleState';
import type { Run } from './claims';
import { blameStorage } from './setbacks';

export interface SpokenSentence extends Clip {
  sentence: number;
}

async function exchangeClaims(change: AccountChange, run: Run, spoken: SentenceRow[]): Promise<void> {
  const { tx, jobs, user } = change;
  const audioId = run.audio.id;
  const ofRun = and(eq(sentenceClaims.audioId, audioId), eq(sentenceClaims.runId, run.id));
  const indexes = spoken.map(({ sentence }) => sentence);
  const claims = await tx
    .delete(sentenceClaims)
    .where(and(ofRun, inArray(sentenceClaims.sentence, indexes)))
    .returning();
  const rows = spoken.filter(({ sentence }) => claims.some((claim) => claim.sentence === sentence));
  if (rows.length === 0) throw new Refusal('NOT_FOUND');
  await tx.insert(spokenSentences).values(rows);

  const before = await findAudio(tx, { id: audioId });
  const audio = await updateAudio(tx, audioId, {
    spokenCount: before.spokenCount + rows.length,
    durationSec: rows.reduce((sum, { lengthSec }) => sum + lengthSec, before.durationSec),
    bytes: rows.reduce((sum, { bytes }) => sum + bytes, before.bytes),
    playable: before.playable || (await canStartAt(tx, before, { sentence: 0, speed: user.defaultSpeed })),
    setbacks: 0,
  });
  if (audio.playable && !before.playable) await makeCurrent(change, audio);
  if (audio.spokenCount === audio.sentenceCount) await jobs.send(tx, 'join-audio', { userId: user.id, audioId });
  await postBulletin(tx, audioId);
}

/** Stores for good those sentences that their run still has the claim to. Refused as not found if it has none. */
export async function keepSentences(platform: Platform, run: Run, sentences: SpokenSentence[]): Promise<void> {
  const { audio } = run;
  async function store({ mp3, ...times }: SpokenSentence): Promise<SentenceRow> {
    const row = { audioId: audio.id, runId: run.id, bytes: mp3.length, ...times };
    await platform.files.write(sentenceFile(audio, row), mp3).catch(blameStorage);
    return row;
  }
  const storing = sentences.map(store);
  try {
    const rows = await Promise.all(storing);
    await changeAccount(platform, audio.userId, (change) => exchangeClaims(change, run, rows));
  } catch (error) {
    await Promise.allSettled(storing);
    await removeLateFiles(platform, audio);
    throw error;
  }
}
