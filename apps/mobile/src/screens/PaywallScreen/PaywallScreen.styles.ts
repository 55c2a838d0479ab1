import { radii, spacing, themedStyles } from '../../theme';

export const useStyles = themedStyles(({ colors }) => ({
  stack: { gap: spacing.md },
  lines: { gap: spacing.xs },
  summary: { gap: spacing.md, padding: spacing.xs },
  spread: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  card: {
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.paperRaised,
  },
  currentCard: { borderColor: colors.accent, boxShadow: `0 0 0 1px ${colors.accent}` },
  benefit: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  benefitText: { flex: 1 },
  unavailable: { padding: spacing.md, borderRadius: radii.control, backgroundColor: colors.cautionWash },
}));
