import { useEffect } from 'react';
import { refreshSubscription } from '../billing/subscription';
import { useSubscriptionStore } from '../stores';

/** Whole minutes, counting seconds that are about to be given back. Infinity while no cap is known. */
export function useMinutesLeft(returnedSec = 0): number {
  const { entitlement, usage } = useSubscriptionStore();
  useEffect(() => void refreshSubscription(), []);
  if (!entitlement?.monthlyMinutes || !usage) return Infinity;
  return Math.max(0, Math.floor(entitlement.monthlyMinutes - Math.max(0, usage.secondsSynthesized - returnedSec) / 60));
}
