import type { SubscriptionEvent } from '@earmark/contract';
import { eq, sql } from 'drizzle-orm';
import type { AccountChange } from '../platform/accountChange';
import { subscriptions } from '../platform/schema';

/** The latest event wins, so repeats and any order of arrival end in the same state. */
export async function applySubscriptionEvent({ tx, user }: AccountChange, event: SubscriptionEvent): Promise<void> {
  const state = {
    tier: event.tier,
    status: event.status,
    periodStart: new Date(event.periodStart),
    periodEnd: new Date(event.periodEnd),
    eventId: event.id,
    occurredAt: new Date(event.occurredAt),
  };
  await tx
    .insert(subscriptions)
    .values({ userId: user.id, ...state })
    .onConflictDoUpdate({
      target: subscriptions.userId,
      set: state,
      setWhere: sql`(${subscriptions.occurredAt}, ${subscriptions.eventId}) < (excluded.occurred_at, excluded.event_id)`,
    });

  // Even an outdated event can tell of the first trial, which is the only one that counts.
  const trialEndsAt = event.trialEndsAt ?? (event.status === 'trialing' ? event.periodEnd : null);
  await tx
    .update(subscriptions)
    .set({ trialEndsAt: sql`least(${subscriptions.trialEndsAt}, ${trialEndsAt}::timestamptz)` })
    .where(eq(subscriptions.userId, user.id));
}
