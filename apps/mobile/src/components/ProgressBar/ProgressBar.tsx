import type { ReactNode } from 'react';
import { View } from 'react-native';
import { type ColorName, useTheme } from '../../theme';
import { useStyles } from './ProgressBar.styles';

interface ProgressBarProps {
  label: string;
  /** From 0 to 1. */
  value: number;
  color?: ColorName;
}

export function ProgressBar({ label, value, color = 'accent' }: ProgressBarProps): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const percent = Math.round(Math.min(1, Math.max(0, value)) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percent}%`, backgroundColor: colors[color] }]} />
    </View>
  );
}
