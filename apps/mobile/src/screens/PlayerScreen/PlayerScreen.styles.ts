import { spacing, themedStyles } from '../../theme';

export const useStyles = themedStyles(({ colors, shadows }) => ({
  notice: { flexGrow: 1, justifyContent: 'center', paddingBottom: spacing.huge },
  remedies: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: spacing.md },
  panel: {
    flexGrow: 0,
    maxHeight: '40%',
    borderTopWidth: 1,
    borderTopColor: colors.hairline,
    backgroundColor: colors.paperRaised,
    boxShadow: shadows.panel,
  },
  panelContent: { gap: spacing.md, padding: spacing.lg },
}));
