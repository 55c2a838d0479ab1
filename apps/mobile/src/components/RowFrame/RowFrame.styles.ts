import { spacing, themedStyles } from '../../theme';

export const useStyles = themedStyles(({ colors }) => ({
  frame: { borderBottomWidth: 1, borderBottomColor: colors.hairline },
  corner: { position: 'absolute', top: spacing.xs, right: spacing.xs },
}));
