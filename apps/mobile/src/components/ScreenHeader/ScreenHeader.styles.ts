import { spacing, themedStyles } from '../../theme';

export const useStyles = themedStyles(({ colors }) => ({
  bar: { minHeight: 56, flexDirection: 'row', alignItems: 'center', paddingHorizontal: spacing.xs },
  ruled: { borderBottomWidth: 1, borderBottomColor: colors.hairline },
  large: { paddingTop: spacing.sm, paddingBottom: spacing.xs },
  title: { padding: spacing.xs },
  gap: { flex: 1 },
  subtitle: { marginTop: -spacing.sm, paddingHorizontal: spacing.lg, pointerEvents: 'none' },
  atGutter: { paddingLeft: spacing.md },
}));
