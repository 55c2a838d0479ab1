import { spacing, themedStyles } from '../../theme';

export const useStyles = themedStyles(({ colors, shadows }) => ({
  panel: {
    paddingHorizontal: spacing.sm,
    borderTopWidth: 1,
    borderTopColor: colors.hairline,
    backgroundColor: colors.paperRaised,
    boxShadow: shadows.panel,
  },
  transport: {
    width: '100%',
    maxWidth: 380,
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-evenly',
    paddingVertical: spacing.sm,
  },
  chips: { flexDirection: 'row', justifyContent: 'space-evenly', columnGap: spacing.xs },
  wrapping: { flexWrap: 'wrap' },
  shrinking: { flexShrink: 1 },
}));
