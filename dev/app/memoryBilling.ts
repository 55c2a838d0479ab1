import { type Entitlement, type ErrorCode, hasSubscription, Refusal, tierLimits, TRIAL_DAYS } from '@earmark/contract';
import type { Billing } from '../../apps/mobile/src/billing/billingInterface';

interface MemoryBilling extends Billing {
  /** Turns down the next call. */
  refuseNext(code: ErrorCode): void;
  /** Skips to the end of the period: a cancelled plan lapses, and any other renews. */
  endPeriod(): void;
  /** Starts again as a new free account, with any differences given. */
  reset(differences?: Partial<Entitlement>): void;
}

const PERIOD_DAYS = 30;
const DAY_MS = 86_400_000;

const free: Entitlement = {
  ...tierLimits.free,
  userId: '00000000-0000-4000-8000-000000000000',
  tier: 'free',
  status: 'none',
  trialEndsAt: null,
  periodEnd: null,
  trialAvailable: true,
  checkoutAvailable: true,
  payment: null,
  prices: { premium: '€4.99', plus: '€9.99', unlimited: '€14.99' },
};

let entitlement = free;
const refusals: ErrorCode[] = [];

function inDays(days: number): string {
  return new Date(Date.now() + days * DAY_MS).toISOString();
}

function paidPeriod(): Partial<Entitlement> {
  return { status: 'active', trialEndsAt: null, periodEnd: inDays(PERIOD_DAYS) };
}

function trialPeriod(): Partial<Entitlement> {
  const end = inDays(TRIAL_DAYS);
  return { status: 'trialing', trialEndsAt: end, periodEnd: end, trialAvailable: false };
}

function answer(change: Partial<Entitlement> = {}): Promise<Entitlement> {
  const refusal = refusals.shift();
  if (refusal) return Promise.reject(new Refusal(refusal));
  entitlement = { ...entitlement, ...change };
  return Promise.resolve(entitlement);
}

/** Keeps the entitlement in memory: checkout succeeds at once, and managing cancels. */
export const billing: MemoryBilling = {
  getEntitlement: () => answer(),
  refresh: () => answer(),

  async startTrial(tier) {
    if (hasSubscription(entitlement)) throw new Refusal('ALREADY_SUBSCRIBED');
    await answer({ ...tierLimits[tier], tier, ...(entitlement.trialAvailable ? trialPeriod() : paidPeriod()) });
  },

  async manage() {
    if (!hasSubscription(entitlement)) throw new Refusal('NOT_SUBSCRIBED');
    await answer({ status: 'cancelled' });
  },

  refuseNext(code) {
    refusals.push(code);
  },

  endPeriod() {
    entitlement =
      entitlement.status === 'cancelled' ? { ...free, trialAvailable: false } : { ...entitlement, ...paidPeriod() };
  },

  reset(differences) {
    entitlement = { ...free, ...differences };
    refusals.length = 0;
  },
};
