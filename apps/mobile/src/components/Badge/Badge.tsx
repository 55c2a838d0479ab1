import type { ReactNode } from 'react';
import { View } from 'react-native';
import { type Tone, tones, useTheme } from '../../theme';
import { AppText } from '../AppText';
import { Icon, type IconName } from '../Icon';
import { Spinner } from '../Spinner';
import { styles } from './Badge.styles';

interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
  busy?: boolean;
}

export function Badge({ label, tone = 'neutral', icon, busy }: BadgeProps): ReactNode {
  const { colors } = useTheme();
  const { text, wash } = tones[tone];
  return (
    <View style={[styles.badge, { backgroundColor: colors[wash] }]}>
      {busy ? <Spinner size={12} color={text} /> : icon && <Icon name={icon} size={14} color={text} />}
      <AppText variant="caption" color={text}>
        {label}
      </AppText>
    </View>
  );
}
