import { radii, themedStyles } from '../../theme';

export const useStyles = themedStyles(({ colors }) => ({
  track: {
    height: 8,
    overflow: 'hidden',
    borderRadius: radii.round,
    backgroundColor: colors.paperInset,
    boxShadow: `inset 0 0 0 1px ${colors.outline}`,
  },
  fill: { height: '100%', borderRadius: radii.round },
}));
