import { spacing, themedStyles } from '../../theme';

export const useStyles = themedStyles(({ colors }) => ({
  row: { overflow: 'hidden' },
  face: { backgroundColor: colors.paper },
  behind: { position: 'absolute', inset: 0, justifyContent: 'center', paddingHorizontal: spacing.xl },
  left: { alignItems: 'flex-end' },
  right: { alignItems: 'flex-start' },
  action: { alignItems: 'center', gap: spacing.xs },
}));
