import { radii, spacing, themedStyles } from '../../theme';

/** What the page's margins and padding take from the screen's width. */
export const MARGINS = 2 * (spacing.sm + spacing.xl);

export const useStyles = themedStyles(({ colors }) => ({
  page: {
    flex: 1,
    overflow: 'hidden',
    marginTop: spacing.sm,
    marginHorizontal: spacing.sm,
    borderWidth: 1,
    borderBottomWidth: 0,
    borderColor: colors.hairline,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
    backgroundColor: colors.paperRaised,
  },
  tools: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.sm,
    borderBottomWidth: 1,
    borderBottomColor: colors.hairline,
  },
  firstTool: { flex: 1, alignItems: 'flex-start' },
  wordCount: { paddingLeft: spacing.md },
  content: { paddingTop: spacing.md, paddingBottom: spacing.huge },
  passage: { gap: spacing.sm, paddingHorizontal: spacing.xl, paddingBottom: spacing.lg },
  heading: { paddingTop: spacing.sm },
  marked: { flexDirection: 'row', gap: spacing.md },
  rightToLeft: { flexDirection: 'row-reverse' },
  quoteRule: { width: 2, backgroundColor: colors.outline },
  // Without the minimum, a browser widens it to its longest word.
  words: { flex: 1, minWidth: 0 },
  spoken: { backgroundColor: colors.highlight },
  omission: {
    marginTop: spacing.sm,
    padding: spacing.sm,
    borderRadius: radii.small,
    backgroundColor: colors.paperInset,
  },
  comeBack: { position: 'absolute', bottom: spacing.sm, alignSelf: 'center' },
}));
