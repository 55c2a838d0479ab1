import { hasSubscription, Refusal, TRIAL_DAYS, type PaidTier, type ProviderTicket } from '@earmark/contract';
import type { Platform } from '../platform/platform';
import type { Settings } from '../platform/settings';
import { isKnownToProvider, loadPlan } from './plan';
import { signProviderMessage } from './providerMessages';

function leadsToApp({ PUBLIC_URL, WEB_APP_URL }: Settings, returnUrl: string): boolean {
  const target = URL.parse(returnUrl);
  const webOrigins = [PUBLIC_URL, WEB_APP_URL ?? PUBLIC_URL].map((url) => new URL(url).origin);
  return target !== null && (target.protocol === 'earmark:' || webOrigins.includes(target.origin));
}

async function withTicket(settings: Settings, page: string | undefined, ticket: ProviderTicket): Promise<string> {
  if (!page || !settings.BILLING_SECRET) throw new Refusal('BILLING_UNAVAILABLE');
  if (!leadsToApp(settings, ticket.returnUrl)) {
    throw new Refusal('INVALID_REQUEST', { message: 'returnUrl must lead back to the Earmark app' });
  }
  const url = new URL(page);
  url.searchParams.set('token', await signProviderMessage(settings.BILLING_SECRET, 'earmark-provider', ticket));
  return url.href;
}

export async function checkoutPage(
  { db, settings, clock }: Platform,
  order: ProviderTicket & { tier: PaidTier },
): Promise<string> {
  const plan = await loadPlan(db, order.userId, clock());
  if (hasSubscription(plan)) throw new Refusal('ALREADY_SUBSCRIBED');
  return withTicket(settings, settings.CHECKOUT_URL, { ...order, trialDays: plan.trialAvailable ? TRIAL_DAYS : 0 });
}

export async function managePage({ db, settings }: Platform, ticket: ProviderTicket): Promise<string> {
  // A former subscriber may still want to see to their card.
  if (!(await isKnownToProvider(db, ticket.userId))) throw new Refusal('NOT_SUBSCRIBED');
  return withTicket(settings, settings.MANAGE_URL, ticket);
}
