import { useWindowDimensions } from 'react-native';
import { COLUMN_WIDTH } from '../theme';

/** The screen's size as text finds it: at 200% text, 390 points hold as much as 195. */
export function useRoom(): { width: number; height: number } {
  const { width, height, fontScale } = useWindowDimensions();
  return { width: Math.min(width, COLUMN_WIDTH) / fontScale, height: height / fontScale };
}
