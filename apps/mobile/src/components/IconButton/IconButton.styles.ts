import { radii, themedStyles } from '../../theme';

export const useStyles = themedStyles(({ colors, shadows }) => ({
  disc: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.round },
  plain: {},
  tinted: { backgroundColor: colors.accentWash },
  filled: { backgroundColor: colors.accent, boxShadow: shadows.panel },
  sunken: { backgroundColor: colors.paperInset },
  pressed: { transform: [{ scale: 0.94 }] },
}));
