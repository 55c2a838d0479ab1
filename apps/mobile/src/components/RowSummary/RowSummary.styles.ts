import { StyleSheet } from 'react-native';
import { spacing, TOUCH_SIZE } from '../../theme';

// The margins on the right leave room for the buttons that RowFrame lays over the row.
export const styles = StyleSheet.create({
  summary: {
    flexDirection: 'row',
    gap: spacing.md,
    paddingTop: spacing.lg,
    paddingLeft: spacing.lg,
    paddingRight: spacing.sm,
  },
  words: { flex: 1 },
  names: { marginRight: TOUCH_SIZE + spacing.xs },
  details: { flexDirection: 'row', columnGap: spacing.xs },
  site: { flexShrink: 1 },
  time: { flexShrink: 0 },
  badges: {
    minHeight: TOUCH_SIZE - spacing.xs / 2,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    columnGap: spacing.sm,
    rowGap: spacing.xs,
    marginRight: 2 * TOUCH_SIZE - spacing.sm,
    paddingVertical: spacing.xs,
  },
});
