import { eq } from 'drizzle-orm';
import { settleQuota } from '../billing/quota';
import type { AccountChange } from '../platform/accountChange';
import { audios, type AudioRow } from '../platform/schema';
import { audioFolder } from './audioPaths';

/** A worker that is still speaking it stops on finding the row gone. */
export async function discardAudio(change: AccountChange, audio: AudioRow, owedSec: number): Promise<void> {
  await settleQuota(change, audio, owedSec);
  await change.tx.delete(audios).where(eq(audios.id, audio.id));
  await change.jobs.send(change.tx, 'remove-files', { folder: audioFolder(audio) });
}
