import { StyleSheet } from 'react-native';
import { radii, spacing } from '../../theme';

export const styles = StyleSheet.create({
  badge: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  pill: { minHeight: 22, paddingHorizontal: spacing.sm, borderRadius: radii.card },
  label: { flexShrink: 1 },
});
