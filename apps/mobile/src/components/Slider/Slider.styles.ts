import { radii, themedStyles, TOUCH_SIZE } from '../../theme';

export const THUMB_SIZE = 20;

const bar = { position: 'absolute', left: 0, height: 4, borderRadius: radii.round } as const;

export const useStyles = themedStyles(({ colors, shadows }) => ({
  touchArea: {
    height: TOUCH_SIZE,
    paddingHorizontal: THUMB_SIZE / 2,
    borderRadius: radii.control,
    cursor: 'pointer',
    userSelect: 'none',
  },
  // Touches must land on the touch area itself, since their position is measured from the view they hit.
  rail: { flex: 1, justifyContent: 'center', pointerEvents: 'none' },
  track: { ...bar, right: 0, height: 2, backgroundColor: colors.outline },
  buffered: { ...bar, backgroundColor: colors.outline },
  filled: { ...bar, backgroundColor: colors.accent },
  thumb: {
    position: 'absolute',
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    marginLeft: -THUMB_SIZE / 2,
    borderRadius: radii.round,
    backgroundColor: colors.accent,
    boxShadow: shadows.panel,
  },
  held: { transform: [{ scale: 1.25 }] },
  disabled: { backgroundColor: colors.outline },
}));
