import { radii, spacing, themedStyles } from '../../theme';

export const useStyles = themedStyles(({ colors }) => ({
  choices: { flexDirection: 'row', gap: spacing.sm, padding: spacing.md },
  choice: { flex: 1, gap: spacing.sm, borderRadius: radii.control },
  pressed: { transform: [{ scale: 0.97 }] },
  ring: { padding: 2, borderRadius: radii.control, borderWidth: 2, borderColor: colors.paperRaised },
  chosenRing: { borderColor: colors.accent },
  preview: {
    aspectRatio: 3 / 2,
    overflow: 'hidden',
    borderRadius: radii.small,
    borderWidth: 1,
    borderColor: colors.outline,
  },
}));
