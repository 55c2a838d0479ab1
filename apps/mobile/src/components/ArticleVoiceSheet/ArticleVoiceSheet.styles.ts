import { StyleSheet } from 'react-native';
import { spacing } from '../../theme';

export const styles = StyleSheet.create({
  footer: { gap: spacing.md, paddingHorizontal: spacing.xl, paddingVertical: spacing.lg },
});
