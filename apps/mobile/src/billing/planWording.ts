import { type Entitlement, type EntitlementStatus, tierLimits, tierNames, type Usage } from '@earmark/contract';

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

const FAILED = 'Your last payment failed. Update your payment details under Manage / cancel';
const PENDING = "Your payment hasn't been confirmed yet";

/** What the plan holds if it is the free one, or else what happens to it next. */
export function planOutlook(entitlement: Entitlement): string | null {
  const { tier, status, payment, periodEnd, playlistLimit } = entitlement;
  if (tier === 'free') {
    if (payment === 'failed') return `${FAILED} to get your plan back.`;
    if (payment === 'pending') return `${PENDING}. Your plan returns as soon as it is.`;
    return `${playlistLimit} articles and one standard voice per language`;
  }
  if (!periodEnd) return null;
  const day = formatDay(periodEnd);
  if (payment === 'pending') return `${PENDING}. Without it, this plan ends ${day}.`;
  if (status === 'past_due') return `${FAILED} before ${day} to keep this plan.`;
  if (status === 'trialing') return `Trial ends ${day}`;
  return `${status === 'cancelled' ? 'Yours until' : 'Renews'} ${day}`;
}

/** When there are new minutes. */
export function minutesOutlook({ status, monthlyMinutes }: Entitlement, { resetsAt }: Usage): string {
  if (monthlyMinutes === null) return 'No monthly limit';
  if (status === 'cancelled') return `Then ${tierLimits.free.monthlyMinutes} a month on Free`;
  return status === 'past_due' ? 'Resets once paid' : `Resets ${formatDay(resetsAt)}`;
}
