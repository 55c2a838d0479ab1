import { radii, spacing, themedStyles } from '../../theme';

export const useStyles = themedStyles(({ colors }) => ({
  filters: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm, paddingHorizontal: spacing.xl },
  list: {
    flex: 1,
    overflow: 'hidden',
    marginTop: spacing.xs,
    marginHorizontal: spacing.xl,
    borderWidth: 1,
    borderColor: colors.hairline,
    borderRadius: radii.control,
  },
  row: { flexDirection: 'row', alignItems: 'center', borderBottomWidth: 1, borderBottomColor: colors.hairline },
  selected: { backgroundColor: colors.accentWash },
  pressed: { backgroundColor: colors.paperInset },
  choice: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    paddingRight: 0,
  },
  tile: { padding: 10, borderRadius: radii.control, backgroundColor: colors.paperInset },
  selectedTile: { backgroundColor: colors.accent },
  words: { flex: 1 },
}));
