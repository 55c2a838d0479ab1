import { eq, lte, sql } from 'drizzle-orm';
import { rememberSpending } from '../billing/formerAccounts';
import { isKnownToProvider } from '../billing/plan';
import type { AccountChange } from '../platform/accountChange';
import type { Database } from '../platform/database/database';
import type { Platform } from '../platform/platform';
import { formerAccounts, orphanedSessions, sessions, users } from '../platform/schema';
import type { Settings } from '../platform/settings';
import { DAY_MS, shifted } from '../platform/time';

/** An hourly job forgets the last traces of an account, and must have done so within 30 days. */
const REMEMBERED_MS = 29.9 * DAY_MS;

export const accountFolder = (userId: string): string => `audio/${userId}`;

/** Shuts the account at once, and leaves the slow part to jobs. */
export async function startAccountDeletion(change: AccountChange, settings: Settings): Promise<void> {
  const { tx, jobs, user, now } = change;
  const userId = user.id;
  const expiresAt = shifted(now, REMEMBERED_MS);
  await rememberSpending(change, settings, expiresAt);
  await tx.update(users).set({ deletedAt: now, googleSub: null }).where(eq(users.id, userId));

  const isOwn = eq(sessions.userId, userId);
  const orphan = { tokenHash: sessions.tokenHash, expiresAt: sql`${expiresAt.toISOString()}::timestamptz`.as('until') };
  await tx.insert(orphanedSessions).select(tx.select(orphan).from(sessions).where(isOwn));
  await tx.delete(sessions).where(isOwn);

  if (await isKnownToProvider(tx, userId)) await jobs.send(tx, 'cancel-subscription', { userId });
  await jobs.send(tx, 'erase-account', { userId });
}

export async function eraseAccount({ db, files }: Platform, userId: string): Promise<void> {
  // Every other row of the account goes with this one.
  await db.delete(users).where(eq(users.id, userId));
  await files.removeFolder(accountFolder(userId));
}

export async function forgetDeletedAccounts(db: Database, now: Date): Promise<void> {
  for (const table of [formerAccounts, orphanedSessions]) await db.delete(table).where(lte(table.expiresAt, now));
}
