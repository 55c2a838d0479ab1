import { tierLimits, type Entitlement, type EntitlementStatus, type Tier, type TierLimits } from '@earmark/contract';
import { eq } from 'drizzle-orm';
import type { Database } from '../platform/database/database';
import { subscriptions, users, type SubscriptionRow } from '../platform/schema';
import { DAY_MS, shifted } from '../platform/time';

const GRACE_MS = 3 * DAY_MS;
/** How long a provider may go on trying a payment that failed. */
const RETRIES_MS = 30 * DAY_MS;

/** What an account may do at one moment, and the period that its minutes count in. */
export interface Plan {
  tier: Tier;
  status: EntitlementStatus;
  limits: TierLimits;
  periodStart: Date;
  periodEnd: Date;
  trialAvailable: boolean;
  payment: Entitlement['payment'];
}

/** Time alone can end a tier; only the provider can extend one. */
function statusAt({ status, periodEnd, trialEndsAt }: SubscriptionRow, now: Date): EntitlementStatus {
  if (status === 'trialing') return now < (trialEndsAt ?? periodEnd) ? status : 'none';
  if (now < periodEnd) return status;
  const neverPaid = trialEndsAt !== null && periodEnd <= trialEndsAt;
  if (status === 'cancelled' || neverPaid) return 'none';
  return now < shifted(periodEnd, GRACE_MS) ? 'past_due' : 'none';
}

/** The provider's word on a payment can come late, so its silence is believed only after a while. */
function paymentAt({ status, periodEnd }: SubscriptionRow, now: Date): Plan['payment'] {
  if (status === 'past_due') return now < shifted(periodEnd, RETRIES_MS) ? 'failed' : null;
  return status !== 'cancelled' && now >= periodEnd && now < shifted(periodEnd, GRACE_MS) ? 'pending' : null;
}

/** Free accounts count their minutes by the calendar month, in UTC. */
export function monthStart(now: Date, monthsAhead = 0): Date {
  return new Date(Date.UTC(now.getUTCFullYear(), now.getUTCMonth() + monthsAhead));
}

export async function loadPlan(db: Database, userId: string, now: Date): Promise<Plan> {
  const [account] = await db
    .select({ hadEarlierTrial: users.hadEarlierTrial, subscription: subscriptions })
    .from(users)
    .leftJoin(subscriptions, eq(subscriptions.userId, users.id))
    .where(eq(users.id, userId));
  const subscription = account?.subscription;
  const status = subscription ? statusAt(subscription, now) : 'none';
  const trialAvailable = !account?.hadEarlierTrial && !subscription?.trialEndsAt;
  const payment = subscription ? paymentAt(subscription, now) : null;

  if (subscription && status !== 'none') {
    const { tier, periodStart } = subscription;
    const periodEnd = shifted(subscription.periodEnd, status === 'past_due' ? GRACE_MS : 0);
    return { tier, status, limits: tierLimits[tier], periodStart, periodEnd, trialAvailable, payment };
  }
  return {
    tier: 'free',
    status,
    limits: tierLimits.free,
    periodStart: monthStart(now),
    periodEnd: monthStart(now, 1),
    trialAvailable,
    payment,
  };
}

export async function isKnownToProvider(db: Database, userId: string): Promise<boolean> {
  return (await db.$count(subscriptions, eq(subscriptions.userId, userId))) > 0;
}
