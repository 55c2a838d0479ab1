import type { Entitlement, PaidTier } from '@earmark/contract';
import { api, reportUnexpected } from '../api';
import { billing } from '../billing/billing';
import { useAccountStore, useSubscriptionStore } from '../stores';

async function adopt(entitlement: Entitlement): Promise<void> {
  const usage = await api.getUsage();
  // An answer can outlive the session that asked for it.
  if (usage.userId === useAccountStore.getState().account?.id) useSubscriptionStore.setState({ entitlement, usage });
}

export async function loadSubscription(): Promise<void> {
  await adopt(await billing.getEntitlement());
}

/** Loads in the background: a failure leaves the last known plan in place. */
export function refreshSubscription(): Promise<void> {
  return loadSubscription().catch(reportUnexpected);
}

/** Checkout for a tier, or the manage page. */
export type PlanErrand = PaidTier | 'manage';

/** Opens the provider's page, and follows what changes once the listener is back. */
export async function changePlan(errand: PlanErrand): Promise<void> {
  await (errand === 'manage' ? billing.manage() : billing.startTrial(errand));
  billing.refresh().then(adopt).catch(reportUnexpected);
}
