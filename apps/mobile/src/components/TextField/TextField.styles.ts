import { radii, spacing, textStyle, themedStyles, TOUCH_SIZE } from '../../theme';

export const useStyles = themedStyles(({ colors }) => ({
  field: { gap: spacing.sm },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.paperInset,
  },
  withIcon: { paddingLeft: spacing.md },
  focused: { borderColor: colors.accent, outlineColor: colors.accent, outlineStyle: 'solid', outlineWidth: 1 },
  invalid: { borderColor: colors.critical, outlineColor: colors.critical },
  input: {
    ...textStyle('input'),
    // A line height pushes a single line off centre on iOS.
    lineHeight: undefined,
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_SIZE,
    paddingHorizontal: spacing.md,
    // The box around it shows the focus.
    outlineWidth: 0,
  },
  error: { flexDirection: 'row', gap: spacing.xs },
  errorText: { flex: 1 },
}));
