import { radii, spacing, themedStyles } from '../../theme';

export const useStyles = themedStyles(({ colors }) => ({
  group: { gap: spacing.sm },
  aside: { paddingHorizontal: spacing.xs },
  card: {
    overflow: 'hidden',
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.paperRaised,
  },
  ruled: { borderTopWidth: 1, borderTopColor: colors.hairline },
}));
