import { StyleSheet } from 'react-native';
import { spacing } from '../../theme';

export const styles = StyleSheet.create({
  empty: { flexGrow: 1, justifyContent: 'center' },
  unlisted: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.xl,
  },
  unlistedWords: { flexShrink: 1 },
});
