import { radii, spacing, themedStyles } from '../../theme';

export const useStyles = themedStyles(({ colors }) => ({
  page: {
    flex: 1,
    overflow: 'hidden',
    marginTop: spacing.md,
    marginHorizontal: spacing.md,
    borderWidth: 1,
    borderBottomWidth: 0,
    borderColor: colors.hairline,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
    backgroundColor: colors.paperRaised,
  },
  content: { paddingTop: spacing.lg, paddingBottom: spacing.huge },
  passage: { flexDirection: 'row', gap: spacing.md, paddingHorizontal: spacing.xxl, paddingBottom: spacing.lg },
  rightToLeft: { flexDirection: 'row-reverse' },
  heading: { paddingTop: spacing.sm },
  quoteRule: { width: 2, backgroundColor: colors.outline },
  words: { flex: 1 },
  spoken: { backgroundColor: colors.accentWash },
  comeBack: { position: 'absolute', bottom: spacing.sm, alignSelf: 'center' },
}));
