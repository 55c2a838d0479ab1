import { radii, themedStyles } from '../../theme';

export const useStyles = themedStyles(({ colors }) => ({
  track: {
    height: 10,
    overflow: 'hidden',
    borderRadius: radii.round,
    backgroundColor: colors.paperInset,
    borderWidth: 1,
    borderColor: colors.outline,
  },
  fill: { height: '100%', borderRadius: radii.round },
}));
