import { StyleSheet } from 'react-native';
import { spacing } from '../../theme';

export const styles = StyleSheet.create({
  failure: { flexGrow: 1, justifyContent: 'center', paddingBottom: spacing.huge },
  remedies: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: spacing.md },
});
