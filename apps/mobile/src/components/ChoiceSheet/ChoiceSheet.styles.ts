import { radii, spacing, themedStyles, TOUCH_SIZE } from '../../theme';

export const useStyles = themedStyles(({ colors }) => ({
  list: { marginHorizontal: -spacing.md },
  row: {
    minHeight: TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.md,
    borderRadius: radii.control,
  },
  label: { flex: 1 },
  chosen: { backgroundColor: colors.accentWash },
  pressed: { backgroundColor: colors.paperInset },
}));
