import { radii, spacing, themedStyles, TOUCH_SIZE } from '../../theme';

export const useStyles = themedStyles(({ colors }) => ({
  touchArea: {
    minHeight: TOUCH_SIZE,
    minWidth: TOUCH_SIZE,
    maxWidth: '100%',
    justifyContent: 'center',
    borderRadius: radii.round,
  },
  pill: {
    minHeight: 32,
    flexDirection: 'row',
    gap: spacing.xs,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.round,
    borderWidth: 1,
    borderColor: colors.outline,
  },
  dense: { paddingHorizontal: spacing.sm },
  label: { flexShrink: 1 },
  selected: { backgroundColor: colors.accentWash, borderColor: colors.accent },
  pressed: { backgroundColor: colors.paperInset },
}));
