import { StyleSheet } from 'react-native';
import { spacing, TOUCH_SIZE } from '../../theme';

export const styles = StyleSheet.create({
  summary: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: spacing.lg,
    padding: spacing.lg,
    // Room for the button that RowFrame lays over the corner.
    paddingRight: TOUCH_SIZE + spacing.xs,
  },
  words: { flex: 1 },
  details: { flexDirection: 'row', gap: spacing.xs },
  site: { flexShrink: 1 },
  minutes: { flexShrink: 0 },
  badges: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm, marginTop: spacing.sm },
});
