import { type Entitlement, Refusal } from '@earmark/contract';
import { createURL } from 'expo-linking';
import { openAuthSessionAsync } from 'expo-web-browser';
import { api } from '../api';
import type { Billing } from './billingInterface';

// The provider tells the server separately, so its news can come after the listener does.
const RECHECK_DELAYS_MS = [1000, 2000, 4000, 8000];

let planBeforeVisit: string | undefined;

function planOf({ tier, status }: Entitlement): string {
  return `${tier} ${status}`;
}

async function visitProvider(findPage: (returnUrl: string) => Promise<string>): Promise<void> {
  const returnUrl = createURL('subscription');
  const [page, entitlement] = await Promise.all([findPage(returnUrl), api.getEntitlement()]);
  planBeforeVisit = planOf(entitlement);
  try {
    // A private session spares iOS listeners a prompt about signing in.
    await openAuthSessionAsync(page, returnUrl, { preferEphemeralSession: true });
  } catch (cause) {
    const blocked = cause instanceof Error && 'code' in cause && cause.code === 'ERR_WEB_BROWSER_BLOCKED';
    if (!blocked) throw cause;
    throw new Refusal('BILLING_UNAVAILABLE', { message: 'Allow pop-ups for Earmark, then try again', cause });
  }
}

/** Sends listeners to the provider's hosted pages. Only the server decides what they are entitled to. */
export const billing: Billing = {
  getEntitlement: () => api.getEntitlement(),
  startTrial: (tier) => visitProvider((returnUrl) => api.getCheckoutUrl(tier, returnUrl)),
  manage: () => visitProvider(api.getManageUrl),

  async refresh() {
    let entitlement = await api.getEntitlement();
    for (const delay of RECHECK_DELAYS_MS) {
      if (planOf(entitlement) !== planBeforeVisit) break;
      await new Promise((resolve) => setTimeout(resolve, delay));
      entitlement = await api.getEntitlement();
    }
    return entitlement;
  },
};
