import { StyleSheet } from 'react-native';
import { spacing } from '../../theme';

export const styles = StyleSheet.create({
  failure: { gap: spacing.xs },
  remedies: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});
