import { radii, spacing, themedStyles } from '../../theme';

export const CARD_HEIGHT = 68;

export const useStyles = themedStyles(({ colors, shadows }) => ({
  card: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    height: CARD_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radii.card,
    backgroundColor: colors.paperRaised,
    boxShadow: shadows.floating,
  },
  opener: {
    flex: 1,
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    borderRadius: radii.card,
  },
  pressed: { backgroundColor: colors.paperInset },
  words: { flex: 1 },
  track: { position: 'absolute', left: radii.card, right: radii.card, bottom: 0, pointerEvents: 'none' },
  heard: { height: 2, borderRadius: radii.round, backgroundColor: colors.accent },
}));
