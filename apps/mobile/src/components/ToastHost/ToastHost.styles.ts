import { radii, spacing, themedStyles, TOUCH_SIZE } from '../../theme';

export const useStyles = themedStyles(({ colors, shadows }) => ({
  host: { position: 'absolute', left: spacing.lg, right: spacing.lg, alignItems: 'center', pointerEvents: 'box-none' },
  toast: {
    minHeight: TOUCH_SIZE,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radii.control,
    backgroundColor: colors.ink,
    boxShadow: shadows.floating,
  },
  passive: { pointerEvents: 'none' },
  message: { flexShrink: 1, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  action: {
    minHeight: TOUCH_SIZE,
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
    borderRadius: radii.control,
  },
  pressed: { backgroundColor: colors.inkSoft },
  actionLabel: { textDecorationLine: 'underline' },
}));
