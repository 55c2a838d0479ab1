import { StyleSheet } from 'react-native';
import { spacing } from '../../theme';

export const styles = StyleSheet.create({ title: { marginHorizontal: spacing.lg, marginBottom: spacing.sm } });
