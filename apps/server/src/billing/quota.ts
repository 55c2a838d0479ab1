import { Refusal } from '@earmark/contract';
import { and, eq, sql } from 'drizzle-orm';
import type { AccountChange } from '../platform/accountChange';
import type { Database } from '../platform/database/database';
import { usage, type AudioRow } from '../platform/schema';
import { loadPlan } from './plan';

type Charge = Pick<AudioRow, 'chargedSec' | 'chargedPeriod'>;

export const noCharge: Charge = { chargedSec: 0, chargedPeriod: null };

export async function secondsUsed(db: Database, userId: string, periodStart: Date): Promise<number> {
  const [row] = await db
    .select()
    .from(usage)
    .where(and(eq(usage.userId, userId), eq(usage.periodStart, periodStart)));
  return row?.secondsSynthesized ?? 0;
}

async function addUsage({ tx, user }: AccountChange, periodStart: Date, seconds: number): Promise<void> {
  await tx
    .insert(usage)
    .values({ userId: user.id, periodStart, secondsSynthesized: seconds })
    .onConflictDoUpdate({
      target: [usage.userId, usage.periodStart],
      set: { secondsSynthesized: sql`greatest(0, ${usage.secondsSynthesized} + ${seconds})` },
    });
}

/** Reserves what an audio's estimate comes to beyond the seconds that were paid for it earlier. */
export async function reserveQuota(change: AccountChange, estimateSec: number, paidSec = 0): Promise<Charge> {
  const { tx, user, now } = change;
  const { limits, periodStart } = await loadPlan(tx, user.id, now);
  const capSec = (limits.monthlyMinutes ?? Infinity) * 60;
  const reservedSec = Math.max(1, estimateSec - paidSec);
  if ((await secondsUsed(tx, user.id, periodStart)) + reservedSec > capSec) throw new Refusal('QUOTA_EXCEEDED');
  await addUsage(change, periodStart, reservedSec);
  return { chargedSec: paidSec + reservedSec, chargedPeriod: periodStart };
}

/** Replaces a reservation with what is really owed, in the period in which it was made. */
export async function settleQuota(change: AccountChange, reserved: Charge, owedSec: number): Promise<void> {
  if (reserved.chargedPeriod) await addUsage(change, reserved.chargedPeriod, owedSec - reserved.chargedSec);
}
