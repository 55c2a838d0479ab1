import { type Entitlement, type EntitlementStatus, tierNames } from '@earmark/contract';

const statusNotes: Partial<Record<EntitlementStatus, string>> = {
  trialing: 'trialing',
  past_due: 'payment due',
  cancelled: 'cancelled',
};

export function formatDay(time: string): string {
  return new Date(time).toLocaleDateString(undefined, { day: 'numeric', month: 'long', year: 'numeric' });
}

/** Such as "Premium (trialing)". */
export function planName({ tier, status }: Entitlement): string {
  const note = tier !== 'free' && statusNotes[status];
  return note ? `${tierNames[tier]} (${note})` : tierNames[tier];
}

/** What the plan holds if it is the free one, or else what happens to it next. */
export function planOutlook({ tier, status, trialEndsAt, periodEnd, playlistLimit }: Entitlement): string | null {
  if (tier === 'free') return `${playlistLimit} articles and one standard voice per language`;
  if (status === 'past_due') return 'Your last payment failed. Update it under Manage / cancel to keep this plan.';
  if (status === 'trialing') return trialEndsAt && `Trial ends ${formatDay(trialEndsAt)}`;
  return periodEnd && `${status === 'cancelled' ? 'Yours until' : 'Renews'} ${formatDay(periodEnd)}`;
}
