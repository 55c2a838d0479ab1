import { type PaidTier, tierLimits, tierNames } from '@earmark/contract';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText, Badge, Button, type ButtonProps, Icon } from '../../components';
import { useStyles } from './PaywallScreen.styles';

interface TierCardProps {
  tier: PaidTier;
  current: boolean;
  price?: string;
  voiceBenefit: string;
  action?: ButtonProps;
}

export function TierCard({ tier, current, price, voiceBenefit, action }: TierCardProps): ReactNode {
  const styles = useStyles();
  const { monthlyMinutes, playlistLimit, ads } = tierLimits[tier];
  const benefits = [
    voiceBenefit,
    playlistLimit === null ? 'Unlimited playlist' : `${playlistLimit} articles`,
    ...(ads ? [] : ['No ads']),
  ];
  return (
    <View role="group" aria-label={tierNames[tier]} style={[styles.card, current && styles.currentCard]}>
      <View style={styles.spread}>
        <AppText variant="headline" role="heading" aria-level={3}>
          {tierNames[tier]}
        </AppText>
        {price !== undefined && <AppText variant="button">{price} a month</AppText>}
      </View>
      <View style={styles.lines}>
        <AppText variant="button" color="accent">
          {monthlyMinutes === null ? 'Unlimited minutes' : `${monthlyMinutes} minutes a month`}
        </AppText>
        {benefits.map((benefit) => (
          <View key={benefit} style={styles.benefit}>
            <Icon name="tick" size={16} color="positive" />
            <AppText color="inkSoft" style={styles.benefitText}>
              {benefit}
            </AppText>
          </View>
        ))}
      </View>
      {current ? (
        <View style={styles.spread}>
          <Badge label="Current plan" tone="positive" icon="tick" />
        </View>
      ) : (
        action && <Button {...action} accessibilityLabel={`${action.label}: ${tierNames[tier]}`} />
      )}
    </View>
  );
}
