import { EventEmitter, once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import { sql } from 'drizzle-orm';
import type { Database } from './database/database';
import type { JobQueue } from './jobs/jobQueue';

const CHANNEL = 'bulletins';
/** A bulletin is lost while a connection is down. */
const LONGEST_PAUSE_MS = 1000;

/** The subject that tells workers to look whether their sentences are still wanted, and when. Other subjects are ids. */
export const CLAIMS_CHANGED = 'claims changed';

/** How calls and workers learn of each other's changes, which may come from another machine. */
export interface Bulletins {
  /** Reads again at each bulletin on the subject. Gives the last reading if time runs out. */
  waitUntil<Value>(
    subject: string,
    read: () => Promise<Value>,
    isDone: (value: Value) => boolean,
    limitSec: number,
  ): Promise<Value>;
  follow(subject: string, hear: () => void): void;
  close(): Promise<void>;
}

/** Given a transaction, it goes out when that commits. */
export async function postBulletin(db: Database, subject: string): Promise<void> {
  await db.execute(sql`select pg_notify(${CHANNEL}, ${subject})`);
}

export async function followBulletins(jobs: Pick<JobQueue, 'listen'>): Promise<Bulletins> {
  const news = new EventEmitter().setMaxListeners(Infinity);
  const listening = await jobs.listen(CHANNEL, (subject) => news.emit(subject));
  return {
    async waitUntil(subject, read, isDone, limitSec) {
      const deadline = performance.now() + limitSec * 1000;
      for (;;) {
        const round = new AbortController();
        const pauseMs = Math.max(0, Math.min(LONGEST_PAUSE_MS, deadline - performance.now()));
        // Listening begins before the reading, so that nothing slips between the two.
        const woken = Promise.allSettled([
          Promise.race([once(news, subject, round), sleep(pauseMs, undefined, round)]),
        ]);
        try {
          const value = await read();
          if (isDone(value) || performance.now() >= deadline) return value;
          await woken;
        } finally {
          round.abort();
        }
      }
    },
    follow: (subject, hear) => void news.on(subject, hear),
    close: async () => listening?.close(),
  };
}
