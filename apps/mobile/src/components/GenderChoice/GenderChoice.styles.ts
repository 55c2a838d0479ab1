import { radii, spacing, themedStyles } from '../../theme';

export const useStyles = themedStyles(({ colors }) => ({
  section: { gap: spacing.sm },
  centred: { width: '100%', maxWidth: 400, alignSelf: 'center', paddingHorizontal: spacing.lg },
  aside: { paddingHorizontal: spacing.xs },
  pair: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  card: {
    flexGrow: 1,
    minWidth: '45%',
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
  choice: { flexGrow: 1, flexShrink: 1, paddingVertical: spacing.md, paddingLeft: spacing.md },
  gender: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.xs },
}));
