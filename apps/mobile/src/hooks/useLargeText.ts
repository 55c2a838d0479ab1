import { useWindowDimensions } from 'react-native';

/** Whether the listener's text is so large that words need the room of decorations. */
export function useLargeText(): boolean {
  return useWindowDimensions().fontScale > 1.3;
}
