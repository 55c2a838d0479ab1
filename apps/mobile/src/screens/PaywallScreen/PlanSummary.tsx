import type { Entitlement, Usage } from '@earmark/contract';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { minutesOutlook, planName, planOutlook } from '../../billing/planWording';
import { AppText, ProgressBar } from '../../components';
import type { ColorName } from '../../theme';
import { counted } from '../../utils/counted';
import { useStyles } from './PaywallScreen.styles';

interface PlanSummaryProps {
  entitlement: Entitlement;
  usage: Usage;
}

const NEARLY_USED = 0.85;

function barColor(share: number): ColorName {
  if (share >= 1) return 'critical';
  return share >= NEARLY_USED ? 'caution' : 'accent';
}

export function PlanSummary({ entitlement, usage }: PlanSummaryProps): ReactNode {
  const styles = useStyles();
  const cap = entitlement.monthlyMinutes;
  // Rounded up, so that an article as long as the minutes left always fits.
  const used = Math.ceil(usage.secondsSynthesized / 60);
  return (
    <View style={styles.summary}>
      <View style={styles.lines}>
        <AppText variant="capitals" color="inkFaint" role="heading" aria-level={2}>
          Your plan
        </AppText>
        <AppText variant="display" aria-live="polite">
          {planName(entitlement)}
        </AppText>
        <AppText color="inkSoft">{planOutlook(entitlement)}</AppText>
      </View>
      {cap !== null && <ProgressBar label="Minutes used" value={used / cap} color={barColor(used / cap)} />}
      <View style={styles.spread}>
        <AppText variant="label">
          {cap === null ? `${counted(used, 'minute')} used` : `${used} of ${cap} minutes used`}
        </AppText>
        <AppText variant="supporting" color="inkSoft">
          {minutesOutlook(entitlement, usage)}
        </AppText>
      </View>
    </View>
  );
}
