import { spacing, themedStyles } from '../../theme';
import { TILE_WIDTH } from '../SiteTile';

export const useStyles = themedStyles(({ colors }) => ({
  frame: { borderBottomWidth: 1, borderBottomColor: colors.hairline },
  corner: { position: 'absolute', top: spacing.sm, right: spacing.sm },
  foot: { position: 'absolute', bottom: 0, right: spacing.sm, flexDirection: 'row' },
  failure: { marginTop: -spacing.xs, paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
  besideTile: { marginLeft: TILE_WIDTH + spacing.md },
}));
