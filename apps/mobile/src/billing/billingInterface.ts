import type { Entitlement, PaidTier } from '@earmark/contract';

/** Subscriptions, whoever sells them. A call that is turned down rejects with a `Refusal`. */
export interface Billing {
  getEntitlement(): Promise<Entitlement>;
  /** Opens checkout, and resolves when the listener is back, whether or not they subscribed. */
  startTrial(tier: PaidTier): Promise<void>;
  /** Opens the page for changing or cancelling the plan, and resolves when the listener is back. */
  manage(): Promise<void>;
  /** The entitlement after a visit to either page, allowing time for a change to arrive. */
  refresh(): Promise<Entitlement>;
}
