import { spacing, themedStyles } from '../../theme';

export const useStyles = themedStyles(({ colors }) => ({
  header: { minHeight: 56, flexDirection: 'row', alignItems: 'center', paddingHorizontal: spacing.xs },
  ruled: { borderBottomWidth: 1, borderBottomColor: colors.hairline },
  large: { paddingTop: spacing.md, paddingBottom: spacing.xs },
  titles: { padding: spacing.xs },
  atGutter: { paddingLeft: spacing.md },
}));
