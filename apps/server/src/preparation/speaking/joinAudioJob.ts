import { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import { ownArticle } from '../../articles/articleRows';
import { sentenceFile, sentencesFolder, wholeFile } from '../../audio/audioPaths';
import { findAudio, updateAudio } from '../../audio/audioRows';
import { isComplete, wholeSeconds } from '../../audio/audioView';
import { removeLateFiles } from '../../audio/discardAudio';
import { loadSentenceRows } from '../../audio/spokenSentences';
import { settleQuota } from '../../billing/quota';
import { changeAccount, type AccountChange } from '../../platform/accountChange';
import { postBulletin } from '../../platform/bulletins';
import type { AudioJob } from '../../platform/jobs/jobKinds';
import type { Platform } from '../../platform/platform';
import type { AudioRow, SentenceRow } from '../../platform/schema';
import { makeCurrent } from '../articleState';
import { blameStorage, setBack } from './setbacks';

const READS_AT_ONCE = 16;
/** Lets requests that have just looked up a sentence finish reading it. */
const SENTENCES_LINGER_SEC = 3;

async function writeWholeFile({ db, files }: Platform, audio: AudioRow): Promise<void> {
  const read = async (row: SentenceRow): Promise<Buffer> => buffer(await files.read(sentenceFile(audio, row)));
  const clips = Readable.from(await loadSentenceRows(db, audio)).map(read, { concurrency: READS_AT_ONCE });
  await files.write(wholeFile(audio), clips).catch(blameStorage);
}

async function complete(change: AccountChange, audioId: string): Promise<void> {
  const { tx, jobs } = change;
  const before = await findAudio(tx, { id: audioId });
  const storagePath = wholeFile(before);
  const chargedSec = wholeSeconds({ ...before, storagePath });
  await settleQuota(change, before, chargedSec);
  const audio = await updateAudio(tx, audioId, { storagePath, chargedSec, backlogFrom: null });
  await jobs.send(tx, 'remove-files', { folder: sentencesFolder(audio) }, { startAfter: SENTENCES_LINGER_SEC });
  if ((await ownArticle(change, audio.articleId)).audioId === audioId) await makeCurrent(change, audio);
  await postBulletin(tx, audioId);
}

/** Once every sentence is spoken, lays them end to end as the finished file and settles the minutes. */
export async function joinAudio(platform: Platform, job: AudioJob): Promise<void> {
  const audio = await findAudio(platform.db, { id: job.audioId });
  if (isComplete(audio)) return;
  try {
    await writeWholeFile(platform, audio);
    await changeAccount(platform, job.userId, (change) => complete(change, audio.id));
  } catch (error) {
    await removeLateFiles(platform, audio);
    const startAfter = await setBack(platform, job, error);
    await platform.jobs.send(platform.db, 'join-audio', job, { startAfter });
  }
}
