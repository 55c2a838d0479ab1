import { randomUUID } from 'node:crypto';
import type { PaidTier, SubscriptionEvent } from '@earmark/contract';
import type { SubscriptionRow } from '../../apps/server/src/platform/schema';
import { DAY_MS, shifted } from '../../apps/server/src/platform/time';

export type Subscription = Omit<SubscriptionRow, 'eventId' | 'occurredAt'>;

const PERIOD_DAYS = 30;

export function subscribe(order: { userId: string; tier: PaidTier; trialDays?: number }, now: Date): Subscription {
  const { userId, tier, trialDays } = order;
  const periodEnd = shifted(now, (trialDays || PERIOD_DAYS) * DAY_MS);
  const status = trialDays ? 'trialing' : 'active';
  return { userId, tier, status, periodStart: now, periodEnd, trialEndsAt: trialDays ? periodEnd : null };
}

/** A payment falls due at once, so that nobody has to wait three days to see a trial end. */
function endPeriod(subscription: Subscription, now: Date): Subscription {
  const { trialEndsAt } = subscription;
  return { ...subscription, periodEnd: now, trialEndsAt: trialEndsAt && trialEndsAt > now ? now : trialEndsAt };
}

export function takePayment(subscription: Subscription, now: Date): Subscription {
  return { ...subscribe(subscription, now), trialEndsAt: endPeriod(subscription, now).trialEndsAt };
}

export function failPayment(subscription: Subscription, now: Date): Subscription {
  return { ...endPeriod(subscription, now), status: 'past_due' };
}

export function toEvent(subscription: Subscription, now: Date): SubscriptionEvent {
  const { userId, tier, status, periodStart, periodEnd, trialEndsAt } = subscription;
  return {
    id: randomUUID(),
    occurredAt: now.toISOString(),
    userId,
    tier,
    status,
    periodStart: periodStart.toISOString(),
    periodEnd: periodEnd.toISOString(),
    trialEndsAt: trialEndsAt?.toISOString() ?? null,
  };
}
