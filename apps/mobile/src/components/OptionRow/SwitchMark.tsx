import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { KNOB_TRAVEL, useStyles } from './OptionRow.styles';

/** Only shows the state: the whole row is the switch. */
export function SwitchMark({ on }: { on: boolean }): ReactNode {
  const styles = useStyles();
  const slide = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(on ? KNOB_TRAVEL : 0, { duration: 150 }) }],
  }));
  return (
    <View style={[styles.track, on && styles.trackOn]}>
      <Animated.View style={[styles.knob, on && styles.knobOn, slide]} />
    </View>
  );
}
