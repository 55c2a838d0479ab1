import { tierLimits } from '@earmark/contract';
import { eq } from 'drizzle-orm';
import type { AccountChange } from '../platform/accountChange';
import { keyedDigest } from '../platform/digests';
import { formerAccounts, usage, users } from '../platform/schema';
import type { Settings } from '../platform/settings';
import { loadPlan, monthStart } from './plan';
import { secondsUsed } from './quota';

type Change = Omit<AccountChange, 'jobs'>;

const hashSubject = ({ user }: Change, { SIGNING_SECRET }: Settings): string =>
  keyedDigest(SIGNING_SECRET, `subject ${user.googleSub}`);

/** Notes what an account has spent, so that deleting it and signing in again brings no new trial or minutes. */
export async function rememberSpending(change: Change, settings: Settings, expiresAt: Date): Promise<void> {
  const { tx, user, now } = change;
  const { trialAvailable, periodStart } = await loadPlan(tx, user.id, now);
  const month = monthStart(now);
  const usedSec = Math.max(await secondsUsed(tx, user.id, periodStart), await secondsUsed(tx, user.id, month));
  await tx.insert(formerAccounts).values({
    subjectHash: hashSubject(change, settings),
    hadTrial: !trialAvailable,
    periodStart: month,
    secondsSynthesized: Math.min(usedSec, (tierLimits.free.monthlyMinutes ?? Infinity) * 60),
    expiresAt,
  });
}

/** Charges a new account with what the same person's deleted one had spent. */
export async function inheritSpending(change: Change, settings: Settings): Promise<void> {
  const { tx, user, now } = change;
  const isSamePerson = eq(formerAccounts.subjectHash, hashSubject(change, settings));
  const [former] = await tx.delete(formerAccounts).where(isSamePerson).returning();
  if (!former || former.expiresAt <= now) return;
  const { hadTrial, periodStart, secondsSynthesized } = former;
  await tx.update(users).set({ hadEarlierTrial: hadTrial }).where(eq(users.id, user.id));
  await tx.insert(usage).values({ userId: user.id, periodStart, secondsSynthesized });
}
