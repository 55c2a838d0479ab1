import { radii, spacing, themedStyles } from '../../theme';

export const GUTTER = spacing.xl;
export const FOLD_SIZE = 28;

export const useStyles = themedStyles(({ colors }) => ({
  cover: { flexGrow: 1, gap: spacing.lg, paddingHorizontal: GUTTER, paddingVertical: spacing.lg },
  cramped: { gap: spacing.sm, paddingVertical: spacing.md },
  source: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  words: { flex: 1 },
  toTheLeft: { textAlign: 'left' },

  page: {
    flexGrow: 1,
    padding: spacing.xl,
    paddingRight: FOLD_SIZE + spacing.xs,
    borderRadius: radii.card,
    borderTopRightRadius: 0,
  },
  crampedPage: { paddingVertical: spacing.md, paddingLeft: spacing.lg },
  fold: { position: 'absolute', top: 0, right: 0 },
  lines: { flexGrow: 1 },
  // Out of the flow, so that the page keeps its size from sentence to sentence.
  sentences: { position: 'absolute', left: 0, right: 0 },
  pagePressed: { transform: [{ scale: 0.99 }] },

  upNext: { margin: -spacing.sm, marginTop: -spacing.xs, padding: spacing.sm, borderRadius: radii.control },
  pressed: { backgroundColor: colors.paperInset },
}));
