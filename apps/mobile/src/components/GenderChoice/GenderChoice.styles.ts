import { radii, spacing, themedStyles } from '../../theme';

export const useStyles = themedStyles(({ colors }) => ({
  section: { width: '100%', maxWidth: 400, alignSelf: 'center', gap: spacing.md, paddingHorizontal: spacing.lg },
  pair: { flexDirection: 'row', gap: spacing.sm },
  card: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radii.control,
    backgroundColor: colors.paperRaised,
  },
  chosen: { borderColor: colors.accent, backgroundColor: colors.accentWash },
  pressed: { backgroundColor: colors.paperInset },
  choice: { flex: 1, paddingVertical: spacing.md, paddingLeft: spacing.md },
  gender: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.xs },
}));
