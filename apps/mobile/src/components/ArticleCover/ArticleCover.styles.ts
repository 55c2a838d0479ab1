import { StyleSheet } from 'react-native';
import { spacing } from '../../theme';

export const styles = StyleSheet.create({
  cover: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xxl,
    paddingHorizontal: spacing.section,
    paddingVertical: spacing.lg,
  },
  words: { alignSelf: 'stretch', gap: spacing.sm },
});
