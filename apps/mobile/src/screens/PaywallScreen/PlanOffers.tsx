import {
  type Entitlement,
  errorMessages,
  hasSubscription,
  type PaidTier,
  paidTiers,
  TRIAL_DAYS,
} from '@earmark/contract';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { explainFailure } from '../../api';
import { changePlan, refreshSubscription, type PlanErrand } from '../../billing/subscription';
import { AppText, Button, Icon, type ButtonProps } from '../../components';
import { showToast, useOffline, useVoicesStore } from '../../stores';
import { useStyles } from './PaywallScreen.styles';
import { TierCard } from './TierCard';
import { voicePromise } from './voicePromise';

const TRIAL_TERMS = `Your first subscription starts with a ${TRIAL_DAYS}-day free trial. Cancel before it ends and you pay nothing.`;
const TERMS =
  'Checkout shows the price before you confirm. Plans renew monthly; cancel at any time and keep yours until its period ends.';

export function PlanOffers({ entitlement }: { entitlement: Entitlement }): ReactNode {
  const styles = useStyles();
  const { benefit, smallPrint } = voicePromise(useVoicesStore((state) => state.voices));
  const [underway, setUnderway] = useState<PlanErrand>();
  const offline = useOffline();
  const { checkoutAvailable } = entitlement;
  const subscribed = hasSubscription(entitlement);
  const offersTrial = checkoutAvailable && entitlement.trialAvailable && !subscribed;

  async function run(errand: PlanErrand): Promise<void> {
    setUnderway(errand);
    try {
      await changePlan(subscribed ? 'manage' : errand);
    } catch (error) {
      showToast(explainFailure(error));
      // A refusal often means that the plan was changed on another device.
      void refreshSubscription();
    }
    setUnderway(undefined);
  }

  function buttonFor(errand: PlanErrand): Omit<ButtonProps, 'label'> {
    return { busy: underway === errand, disabled: underway && underway !== errand, onPress: () => void run(errand) };
  }

  function offerOf(tier: PaidTier): ButtonProps {
    if (subscribed) return { ...buttonFor(tier), label: 'Change plan', variant: 'tinted' };
    return {
      ...buttonFor(tier),
      label: offersTrial ? 'Start trial' : 'Subscribe',
      variant: tier === 'premium' ? 'filled' : 'tinted',
    };
  }

  return (
    <View style={styles.stack}>
      {checkoutAvailable && subscribed && (
        <Button
          label="Manage / cancel"
          variant={entitlement.payment === 'failed' ? 'filled' : 'outlined'}
          {...buttonFor('manage')}
        />
      )}
      <AppText variant="capitals" color="inkFaint" role="heading" aria-level={2} style={styles.summary}>
        {offersTrial ? `Try any plan free for ${TRIAL_DAYS} days` : 'All plans'}
      </AppText>
      {(offline || !checkoutAvailable) && (
        <View style={[styles.benefit, styles.unavailable]}>
          <Icon name={offline ? 'offline' : 'info'} size={20} color="caution" />
          <AppText color="caution" style={styles.benefitText}>
            {offline ? "You're offline. Connect to change your plan." : errorMessages.BILLING_UNAVAILABLE}
          </AppText>
        </View>
      )}
      {paidTiers.map((tier) => (
        <TierCard
          key={tier}
          tier={tier}
          current={tier === entitlement.tier}
          price={entitlement.prices[tier]}
          voiceBenefit={benefit}
          action={checkoutAvailable ? offerOf(tier) : undefined}
        />
      ))}
      {[smallPrint, offersTrial && TRIAL_TERMS, checkoutAvailable && TERMS].map(
        (sentence) =>
          sentence && (
            <AppText key={sentence} variant="supporting" color="inkSoft" centred>
              {sentence}
            </AppText>
          ),
      )}
    </View>
  );
}
