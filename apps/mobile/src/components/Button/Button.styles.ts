import { radii, spacing, themedStyles, TOUCH_SIZE } from '../../theme';

export const useStyles = themedStyles(({ colors, shadows }) => ({
  touchArea: { minHeight: TOUCH_SIZE, minWidth: TOUCH_SIZE, justifyContent: 'center', borderRadius: radii.control },
  face: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
  },
  label: { flexShrink: 1 },

  small: { minHeight: 36, paddingHorizontal: spacing.md },
  regular: { minHeight: TOUCH_SIZE, paddingHorizontal: spacing.xl },
  large: { minHeight: 56, paddingHorizontal: spacing.xxl },

  filled: { backgroundColor: colors.accent, boxShadow: shadows.button },
  danger: { backgroundColor: colors.critical, boxShadow: shadows.button },
  tinted: { backgroundColor: colors.accentWash },
  outlined: { borderWidth: 1, borderColor: colors.outline },
  plain: {},

  sunken: { backgroundColor: colors.paperInset },
  pressed: { transform: [{ scale: 0.97 }] },
}));
