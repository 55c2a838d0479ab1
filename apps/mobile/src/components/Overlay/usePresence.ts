import { useEffect, useId, useLayoutEffect, useState } from 'react';
import { Easing, type SharedValue, useReducedMotion, useSharedValue, withTiming } from 'react-native-reanimated';
import { joinOverlayLine, raiseTapShield, useOverlayStore } from '../../stores';

export interface Presence {
  /** True from an overlay's turn until it has finished leaving. */
  shown: boolean;
  /** Runs from 0, away, to 1, in place. */
  progress: SharedValue<number>;
}

const TRANSITION_MS = 280;

export function usePresence(visible: boolean): Presence {
  const id = useId();
  const duration = useReducedMotion() ? 0 : TRANSITION_MS;
  const progress = useSharedValue(0);
  const shown = useOverlayStore(({ line }) => line[0] === id);
  const [inLine, setInLine] = useState(visible);
  if (visible && !inLine) setInLine(true);

  useEffect(() => (inLine ? joinOverlayLine(id) : undefined), [id, inLine]);

  // As it comes, and as it goes, even when it is unmounted with whatever opened it.
  useLayoutEffect(() => {
    if (!shown || !visible) return undefined;
    raiseTapShield();
    return raiseTapShield;
  }, [shown, visible]);

  useEffect(() => {
    if (shown) progress.set(withTiming(visible ? 1 : 0, { duration, easing: Easing.out(Easing.cubic) }));
  }, [shown, visible, duration, progress]);

  useEffect(() => {
    if (visible || !inLine) return undefined;
    const timer = setTimeout(() => setInLine(false), duration);
    return () => clearTimeout(timer);
  }, [visible, inLine, duration]);

  return { shown, progress };
}
