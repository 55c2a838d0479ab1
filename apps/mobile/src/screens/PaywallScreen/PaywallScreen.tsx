import type { ReactNode } from 'react';
import { loadSubscription } from '../../billing/subscription';
import { Awaiting, ScrollingScreen } from '../../components';
import { useLoading } from '../../hooks/useLoading';
import { useSubscriptionStore } from '../../stores';
import { loadVoices } from '../../voices/voiceChoice';
import { PlanOffers } from './PlanOffers';
import { PlanSummary } from './PlanSummary';

export function PaywallScreen(): ReactNode {
  const { entitlement, usage } = useSubscriptionStore();
  const loading = useLoading(loadSubscription);
  useLoading(loadVoices);

  return (
    // A new plan starts the page afresh at its top, where the change shows.
    <ScrollingScreen key={`${entitlement?.tier} ${entitlement?.status}`} title="Subscription">
      {entitlement && usage ? (
        <>
          <PlanSummary entitlement={entitlement} usage={usage} />
          <PlanOffers entitlement={entitlement} />
        </>
      ) : (
        <Awaiting subject="your plan" {...loading} />
      )}
    </ScrollingScreen>
  );
}
