import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G } from 'react-native-svg';
import { useTheme } from '../../theme';

const RING_RADIUS = 12;
const RING_LENGTH = 2 * Math.PI * RING_RADIUS;

/** Rings the icon of the button that it shares a parent with. The value runs from 0 to 1. */
export function ProgressCircle({ label, value }: { label: string; value: number }): ReactNode {
  const { colors } = useTheme();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(value * 100)}
      style={StyleSheet.absoluteFill}
    >
      <Svg width="100%" height="100%" viewBox="-24 -24 48 48">
        <G fill="none" strokeWidth={2.5} transform="rotate(-90)">
          <Circle r={RING_RADIUS} stroke={colors.paperInset} />
          <Circle
            r={RING_RADIUS}
            stroke={colors.accent}
            strokeLinecap="round"
            strokeDasharray={[RING_LENGTH * value, RING_LENGTH]}
          />
        </G>
      </Svg>
    </View>
  );
}
