import { StyleSheet } from 'react-native';
import { spacing } from '../../theme';

export const styles = StyleSheet.create({
  // Sits in the lower part of the slider's touch area, and lets touches through to it.
  times: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
    marginTop: -spacing.md,
    paddingHorizontal: spacing.sm,
    pointerEvents: 'none',
  },
});
