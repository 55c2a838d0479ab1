import { radii, themedStyles, TOUCH_SIZE } from '../../theme';

export const useStyles = themedStyles(({ colors }) => ({
  // Keeps the focus ring inside the row, which clips it.
  pressArea: { outlineOffset: -2 },
  pressed: { backgroundColor: colors.paperInset },
  track: { width: 64, height: 4, overflow: 'hidden', borderRadius: radii.round, backgroundColor: colors.hairline },
  heard: { minWidth: 4, height: '100%', borderRadius: radii.round, backgroundColor: colors.accent },
  playArea: { width: TOUCH_SIZE, height: TOUCH_SIZE, padding: 6, borderRadius: radii.round },
  playDisc: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    backgroundColor: colors.paperInset,
  },
  playDiscOpen: { backgroundColor: colors.accent },
  playDiscPressed: { transform: [{ scale: 0.9 }] },
}));
