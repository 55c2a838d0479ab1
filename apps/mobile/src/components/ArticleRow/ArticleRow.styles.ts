import { themedStyles } from '../../theme';

export const useStyles = themedStyles(({ colors }) => ({ pressed: { backgroundColor: colors.paperInset } }));
