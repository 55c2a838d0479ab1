import { Refusal } from '@earmark/contract';
import { eq } from 'drizzle-orm';
import { postBulletin } from '../platform/bulletins';
import { firstOrNotFound } from '../platform/database/database';
import type { Platform } from '../platform/platform';
import { voices } from '../platform/schema';
import { unlessAborted } from '../speech/recording/unlessAborted';
import type { SpeechService } from '../speech/speechService';

/** A first preview may have to wait for its model to download. */
const PREVIEW_WAIT_SEC = 55;

/** A voice's sample. A worker speaks it when it is first asked for, and it is kept for everyone. */
export async function loadPreview({ db, jobs, bulletins }: Platform, voiceId: string): Promise<Uint8Array> {
  const read = async (): Promise<Uint8Array | null> =>
    firstOrNotFound(await db.select({ preview: voices.preview }).from(voices).where(eq(voices.id, voiceId))).preview;

  const kept = await read();
  if (kept) return kept;
  await jobs.send(db, 'speak-preview', { voiceId }, { singletonKey: voiceId });
  const spoken = await bulletins.waitUntil(voiceId, read, Boolean, PREVIEW_WAIT_SEC);
  if (!spoken) throw new Refusal('VOICE_UNAVAILABLE');
  return spoken;
}

export async function speakPreview(
  { db }: Platform,
  speech: SpeechService,
  voiceId: string,
  signal: AbortSignal,
): Promise<void> {
  const preview = await unlessAborted(speech.preview(voiceId), signal);
  await db.update(voices).set({ preview }).where(eq(voices.id, voiceId));
  await postBulletin(db, voiceId);
}
