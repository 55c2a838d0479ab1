import { radii, spacing, textStyle, themedStyles, TOUCH_SIZE } from '../../theme';

export const useStyles = themedStyles(({ colors }) => ({
  stepper: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
    paddingTop: spacing.sm,
  },
  step: {
    width: TOUCH_SIZE,
    height: TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radii.round,
  },
  pressed: { backgroundColor: colors.paperInset },
  field: { width: 144, justifyContent: 'center' },
  input: {
    ...textStyle('display'),
    minHeight: 64,
    // The serif's digits sit high in their line.
    paddingTop: spacing.sm,
    paddingBottom: 0,
    paddingHorizontal: spacing.xxl,
    textAlign: 'center',
    fontVariant: ['tabular-nums'],
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radii.control,
    backgroundColor: colors.paperInset,
  },
  invalid: { borderColor: colors.critical },
  unit: { position: 'absolute', right: spacing.md, paddingTop: spacing.md, pointerEvents: 'none' },
  ends: { flexDirection: 'row', justifyContent: 'space-between', marginTop: -spacing.sm, pointerEvents: 'none' },
  presets: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' },
}));
