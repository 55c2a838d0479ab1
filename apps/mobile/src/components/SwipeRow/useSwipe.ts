import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { useState } from 'react';
import { useWindowDimensions, type ViewStyle } from 'react-native';
import { usePanGesture, type PanGesture } from 'react-native-gesture-handler';
import { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { reportError } from '../../services/crashReports';

const SLOP = 12;
const ARMING_DISTANCE = 96;
const SETTLE = { duration: 180 };

type Direction = 'left' | 'right';

interface Swipe {
  direction: Direction;
  /** Whether letting go now would act. */
  armed: boolean;
}

interface Swiping {
  gesture: PanGesture;
  slide: ReturnType<typeof useAnimatedStyle<ViewStyle>>;
  swipe: Swipe | undefined;
}

function swipeAt(offset: number): Swipe {
  'worklet';
  return { direction: offset < 0 ? 'left' : 'right', armed: Math.abs(offset) >= ARMING_DISTANCE };
}

function tap(): void {
  impactAsync(ImpactFeedbackStyle.Medium).catch(reportError);
}

/** The row follows the finger on the UI thread. React hears only of a change of direction or arming. */
export function useSwipe(onSwipe: (direction: Direction) => void): Swiping {
  const { width } = useWindowDimensions();
  const [swipe, setSwipe] = useState<Swipe>();
  const offset = useSharedValue(0);
  const slide = useAnimatedStyle<ViewStyle>(() => ({ transform: [{ translateX: offset.get() }] }));

  function rest(slidAway: boolean): void {
    if (slidAway) onSwipe('left');
    // The row may stay, as when deleting is refused offline.
    offset.set(0);
    setSwipe(undefined);
  }

  const gesture = usePanGesture({
    activeOffsetX: [-SLOP, SLOP],
    failOffsetY: [-SLOP, SLOP],
    onUpdate: ({ translationX }) => {
      'worklet';
      const before = swipeAt(offset.get());
      const now = swipeAt(translationX);
      if (offset.get() === 0 || now.direction !== before.direction || now.armed !== before.armed) {
        scheduleOnRN(setSwipe, now);
        if (now.armed) scheduleOnRN(tap);
      }
      offset.set(translationX);
    },
    onDeactivate: ({ canceled }) => {
      'worklet';
      const { direction, armed } = swipeAt(offset.get());
      const chosen = armed && !canceled ? direction : undefined;
      if (chosen === 'right') scheduleOnRN(onSwipe, chosen);
      offset.set(
        withTiming(chosen === 'left' ? -width : 0, SETTLE, (finished) => {
          if (finished) scheduleOnRN(rest, chosen === 'left');
        }),
      );
    },
  });

  return { gesture, slide, swipe };
}
