import { COLUMN_WIDTH, radii, spacing, themedStyles } from '../../theme';

export const useStyles = themedStyles(({ colors, shadows }) => ({
  sheet: {
    width: '100%',
    maxWidth: COLUMN_WIDTH,
    maxHeight: '96%',
    marginTop: 'auto',
    alignSelf: 'center',
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.paperRaised,
    boxShadow: shadows.floating,
  },
  tall: { height: '78%' },
  tallOnShortScreen: { height: '96%' },
  handle: {
    width: 36,
    height: 4,
    marginTop: spacing.sm,
    alignSelf: 'center',
    borderRadius: radii.round,
    backgroundColor: colors.outline,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: spacing.xs,
    paddingLeft: spacing.xl,
    paddingRight: spacing.sm,
  },
  rows: { paddingHorizontal: spacing.xs, paddingBottom: spacing.md },
  body: { gap: spacing.lg, padding: spacing.xl, paddingTop: spacing.xs },
}));
