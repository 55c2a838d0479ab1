import { Refusal } from '@earmark/contract';
import { and, eq, isNull } from 'drizzle-orm';
import { firstOrNotFound, type Database } from './database/database';
import type { JobQueue } from './jobs/jobQueue';
import type { Platform } from './platform';
import { users, type UserRow } from './schema';

export interface AccountChange {
  tx: Database;
  jobs: JobQueue;
  user: UserRow;
  now: Date;
}

/**
 * Runs a transaction that holds the account's row, so one account's changes happen one after another.
 * The playlist limit, the quota, duplicates and the sync cursor all rest on this.
 */
export function changeAccount<Result>(
  { db, jobs, clock }: Platform,
  userId: string,
  apply: (change: AccountChange) => Promise<Result>,
): Promise<Result> {
  return db.transaction(async (tx) => {
    const live = and(eq(users.id, userId), isNull(users.deletedAt));
    const user = firstOrNotFound(await tx.select().from(users).where(live).for('no key update'));
    return apply({ tx, jobs, user, now: clock() });
  });
}

export function isGone(error: unknown): boolean {
  return error instanceof Refusal && error.code === 'NOT_FOUND';
}

/** For a job's `catch`: when its article or account has been deleted meanwhile, nothing is left to do. */
export function unlessGone(error: unknown): void {
  if (!isGone(error)) throw error;
}
