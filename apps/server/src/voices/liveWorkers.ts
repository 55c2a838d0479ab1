import { randomUUID } from 'node:crypto';
import { eq, not, sql } from 'drizzle-orm';
import type { Database } from '../platform/database/database';
import { hasPulse, HEARTBEAT_MS } from '../platform/heartbeat';
import type { Platform } from '../platform/platform';
import { workers } from '../platform/schema';
import { catalogue } from '../speech/catalogue/catalogue';
import { offerVoices } from '../speech/catalogue/offer';
import type { SpeechService } from '../speech/speechService';
import { publishVoices } from './offeredVoices';

/** Drops dead workers, and offers what the live ones can speak between them. With none left, the offer stands. */
function changeWorkers(db: Database, change: (tx: Database) => Promise<unknown>): Promise<void> {
  return db.transaction(async (tx) => {
    await tx.execute(sql`lock table ${workers} in exclusive mode`);
    await change(tx);
    await tx.delete(workers).where(not(hasPulse));
    const speakable = new Set((await tx.select().from(workers)).flatMap(({ voiceIds }) => voiceIds));
    if (speakable.size === 0) return;
    await publishVoices(tx, offerVoices(catalogue.filter(({ details }) => speakable.has(details.id))));
  });
}

/** Keeps this process, with its voices, among the live workers until it is closed. */
export async function joinWorkers(
  { db, log, settings }: Platform,
  speech: Pick<SpeechService, 'voices' | 'onVoicesChanged'>,
): Promise<{ close(): Promise<void> }> {
  const id = randomUUID();
  const isThisWorker = eq(workers.id, id);
  const logFailure = (err: unknown): void => log.error({ err }, 'the list of workers was not updated');

  function enlist(): Promise<void> {
    return changeWorkers(db, (tx) => {
      const set = { voiceIds: speech.voices().map((voice) => voice.id), seenAt: sql`now()` };
      return tx
        .insert(workers)
        .values({ id, ...set })
        .onConflictDoUpdate({ target: workers.id, set });
    });
  }

  async function beat(): Promise<void> {
    const [listed] = await db
      .update(workers)
      .set({ seenAt: sql`now()` })
      .where(isThisWorker)
      .returning({ id: workers.id });
    if (!listed || (await db.$count(workers, not(hasPulse))) > 0) await enlist();
  }

  // The embedded database has one worker, so any other that it lists was killed.
  if (!settings.DATABASE_URL) await db.delete(workers);
  speech.onVoicesChanged(() => void enlist().catch(logFailure));
  await enlist();
  const heartbeat = setInterval(() => void beat().catch(logFailure), HEARTBEAT_MS);
  return {
    close() {
      clearInterval(heartbeat);
      return changeWorkers(db, (tx) => tx.delete(workers).where(isThisWorker));
    },
  };
}
