import { useRef, type ComponentRef, type ReactNode } from 'react';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import { tones, useTheme, type Tone } from '../../theme';
import { AppText } from '../AppText';
import { Icon, type IconName } from '../Icon';
import { useStyles } from './SwipeRow.styles';
import { useClickGuard } from './useClickGuard';
import { useSwipe } from './useSwipe';

interface SwipeAction {
  label: string;
  icon: IconName;
  tone: Tone;
  onSwipe: () => void;
}

interface SwipeRowProps {
  /** Slides the row away. */
  left: SwipeAction;
  /** Springs the row back. */
  right: SwipeAction;
  children: ReactNode;
}

export function SwipeRow({ children, ...actions }: SwipeRowProps): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const row = useRef<ComponentRef<typeof View>>(null);
  const { gesture, slide, swipe } = useSwipe((direction) => actions[direction].onSwipe());
  useClickGuard(row, swipe !== undefined);

  function renderAction(): ReactNode {
    if (!swipe) return null;
    const { label, icon, tone } = actions[swipe.direction];
    const { text, wash } = tones[tone];
    const color = swipe.armed ? 'inkInverse' : text;
    return (
      <View
        aria-hidden
        style={[styles.behind, styles[swipe.direction], { backgroundColor: colors[swipe.armed ? text : wash] }]}
      >
        <View style={styles.action}>
          <Icon name={icon} color={color} />
          <AppText variant="label" color={color}>
            {label}
          </AppText>
        </View>
      </View>
    );
  }

  return (
    <View ref={row} style={styles.row}>
      {renderAction()}
      <GestureDetector gesture={gesture} touchAction="pan-y">
        <Animated.View style={[styles.face, slide]}>{children}</Animated.View>
      </GestureDetector>
    </View>
  );
}
