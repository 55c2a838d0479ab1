import { spacing, themedStyles } from '../../theme';

export const useStyles = themedStyles(({ colors, shadows }) => ({
  search: { paddingHorizontal: spacing.lg, paddingTop: spacing.md, paddingBottom: spacing.xs },
  tabBar: { flexGrow: 0, flexShrink: 0, borderBottomWidth: 1, borderBottomColor: colors.hairline },
  tabs: { flexDirection: 'row', gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
  denseTabs: { gap: spacing.xs },
  clearing: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
    borderBottomWidth: 1,
    borderBottomColor: colors.hairline,
  },
  addButton: { position: 'absolute', right: spacing.lg, boxShadow: shadows.floating },
  adDock: { position: 'absolute', left: 0, right: 0, bottom: 0, backgroundColor: colors.paper },
}));
