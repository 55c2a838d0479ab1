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
  /** Plain small words, for what is as it should be. */
  quiet?: boolean;
}

export function Badge({ label, tone = 'neutral', icon, busy, quiet }: BadgeProps): ReactNode {
  const { colors } = useTheme();
  const text = quiet ? 'inkFaint' : tones[tone].text;
  return (
    <View style={[styles.badge, !quiet && [styles.pill, { backgroundColor: colors[tones[tone].wash] }]]}>
      {busy ? <Spinner size={12} color={text} /> : icon && <Icon name={icon} size={14} color={text} />}
      <AppText variant="caption" color={text} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}
