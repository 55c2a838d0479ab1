import { StyleSheet } from 'react-native';
import { spacing } from '../../theme';

const TILE_WIDTH = 48;

export const styles = StyleSheet.create({
  failure: { marginTop: -spacing.sm, paddingHorizontal: spacing.lg, paddingBottom: spacing.sm, gap: spacing.xs },
  besideTile: { marginLeft: TILE_WIDTH + spacing.lg },
  remedies: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});
