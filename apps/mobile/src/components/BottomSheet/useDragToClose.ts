import { useRef } from 'react';
import type { ViewProps } from 'react-native';
import { type SharedValue, withTiming } from 'react-native-reanimated';

const CLOSING_DISTANCE = 80;

/** Responder props that let a sheet follow a finger downwards, then close or spring back. */
export function useDragToClose(progress: SharedValue<number>, height: number, onClose: () => void): ViewProps {
  const startY = useRef(0);
  const settle = (): void => progress.set(withTiming(1));
  return {
    onStartShouldSetResponder: () => true,
    onResponderGrant: ({ nativeEvent }) => {
      startY.current = nativeEvent.pageY;
    },
    onResponderMove: ({ nativeEvent }) => progress.set(1 - Math.max(0, nativeEvent.pageY - startY.current) / height),
    onResponderRelease: ({ nativeEvent }) => {
      settle();
      if (nativeEvent.pageY - startY.current > CLOSING_DISTANCE) onClose();
    },
    onResponderTerminate: settle,
  };
}
