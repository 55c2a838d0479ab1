import { radii, spacing, themedStyles } from '../../theme';

export const useStyles = themedStyles(({ colors, shadows }) => ({
  card: {
    width: '84%',
    maxWidth: 380,
    maxHeight: '88%',
    margin: 'auto',
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.paperRaised,
    boxShadow: shadows.floating,
  },
  content: { gap: spacing.xl, padding: spacing.xl, paddingTop: spacing.xxl },
  words: { alignItems: 'center', gap: spacing.sm },
  line: { alignSelf: 'stretch' },
  actions: { gap: spacing.sm },
}));
