import type { Entitlement, Usage } from '@earmark/contract';
import { createDeviceStore } from './createDeviceStore';

export const unknownPlan: { entitlement: Entitlement | null; usage: Usage | null } = { entitlement: null, usage: null };

/** The last known plan, kept so that a start shows it at once. The server enforces every limit. */
export const useSubscriptionStore = createDeviceStore('subscription', unknownPlan, {
  version: 2,
  migrate(stored) {
    const { entitlement, usage } = stored as typeof unknownPlan;
    return { usage, entitlement: entitlement && { ...entitlement, payment: null, prices: {} } };
  },
});
