import { eq } from 'drizzle-orm';
import type { AccountChange } from '../platform/accountChange';
import type { Platform } from '../platform/platform';
import { sessions, users } from '../platform/schema';

export const accountFolder = (userId: string): string => `audio/${userId}`;

/** Shuts the account at once, and leaves the slow part to a job. */
export async function startAccountDeletion({ tx, jobs, user, now }: AccountChange): Promise<void> {
  await tx.update(users).set({ deletedAt: now, googleSub: null }).where(eq(users.id, user.id));
  await tx.delete(sessions).where(eq(sessions.userId, user.id));
  await jobs.send(tx, 'erase-account', { userId: user.id });
}

export async function eraseAccount({ db, files }: Platform, userId: string): Promise<void> {
  // Every other row of the account goes with this one.
  await db.delete(users).where(eq(users.id, userId));
  await files.removeFolder(accountFolder(userId));
}
