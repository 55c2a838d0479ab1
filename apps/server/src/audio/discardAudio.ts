import { eq } from 'drizzle-orm';
import { settleQuota } from '../billing/quota';
import type { AccountChange } from '../platform/accountChange';
import { CLAIMS_CHANGED, postBulletin } from '../platform/bulletins';
import type { Platform } from '../platform/platform';
import { audios, type AudioRow } from '../platform/schema';
import { audioFolder, sentencesFolder } from './audioPaths';

/** A worker that is still speaking it stops on finding its claims gone. */
export async function discardAudio(change: AccountChange, audio: AudioRow, owedSec: number): Promise<void> {
  await settleQuota(change, audio, owedSec);
  await change.tx.delete(audios).where(eq(audios.id, audio.id));
  await change.jobs.send(change.tx, 'remove-files', { folder: audioFolder(audio) });
  await postBulletin(change.tx, CLAIMS_CHANGED);
}

/** For a worker that may have written a file after its audio was deleted, or joined, and cleaned up. */
export async function removeLateFiles({ db, jobs }: Platform, audio: AudioRow): Promise<void> {
  const [now] = await db.select().from(audios).where(eq(audios.id, audio.id));
  if (now && !now.storagePath) return;
  await jobs.send(db, 'remove-files', { folder: now ? sentencesFolder(audio) : audioFolder(audio) });
}
