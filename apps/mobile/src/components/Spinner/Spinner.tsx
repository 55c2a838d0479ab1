import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { type ColorName, useTheme } from '../../theme';

interface SpinnerProps {
  size?: number;
  color?: ColorName;
  /** What is being waited for. Without it, screen readers skip the spinner. */
  label?: string;
}

// iOS draws its indicator at a fixed size, so other sizes are scaled from it.
const DRAWN_SIZE = 20;

export function Spinner({ size = DRAWN_SIZE, color = 'accent', label }: SpinnerProps): ReactNode {
  const { colors } = useTheme();
  return (
    <ActivityIndicator
      color={colors[color]}
      accessible={Boolean(label)}
      aria-label={label}
      aria-hidden={!label}
      style={{ width: size, height: size, transform: [{ scale: size / DRAWN_SIZE }] }}
    />
  );
}
