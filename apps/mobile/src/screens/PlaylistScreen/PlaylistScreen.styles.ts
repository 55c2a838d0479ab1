import { spacing, themedStyles } from '../../theme';

export const useStyles = themedStyles(({ colors, shadows }) => ({
  tabs: {
    flexDirection: 'row',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderBottomWidth: 1,
    borderBottomColor: colors.hairline,
  },
  addButton: { position: 'absolute', right: spacing.lg, boxShadow: shadows.floating },
  adDock: { position: 'absolute', left: 0, right: 0, bottom: 0, backgroundColor: colors.paper },
}));
