import { StyleSheet } from 'react-native';
import { spacing } from '../../theme';

export const styles = StyleSheet.create({
  // At large text sizes the terms scroll, so that the voices and the button keep their room.
  terms: { flexGrow: 0, maxHeight: '25%' },
  cost: { paddingHorizontal: spacing.xl, paddingTop: spacing.md },
  defaultSwitch: { paddingHorizontal: spacing.xs },
  closing: { paddingBottom: spacing.md },
  action: { marginHorizontal: spacing.xl, marginBottom: spacing.md },
});
