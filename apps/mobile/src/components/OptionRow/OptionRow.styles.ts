import { radii, spacing, themedStyles } from '../../theme';

export const KNOB_TRAVEL = 18;

export const useStyles = themedStyles(({ colors }) => ({
  row: {
    minHeight: 60,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    // Keeps the focus ring inside the card that clips it.
    outlineOffset: -2,
  },
  pressed: { backgroundColor: colors.paperInset },
  words: { flex: 1 },
  value: { maxWidth: '40%', textAlign: 'right' },
  track: {
    width: 48,
    padding: 3,
    borderRadius: radii.round,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.paperInset,
  },
  trackOn: { borderColor: colors.accent, backgroundColor: colors.accent },
  knob: { width: 22, height: 22, borderRadius: radii.round, backgroundColor: colors.outline },
  knobOn: { backgroundColor: colors.inkInverse },
}));
