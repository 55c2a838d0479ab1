import { spacing, themedStyles } from '../../theme';

export const useStyles = themedStyles(({ colors }) => ({
  note: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    backgroundColor: colors.cautionWash,
  },
  failed: { backgroundColor: colors.criticalWash },
  message: { flex: 1, paddingVertical: spacing.sm },
}));
