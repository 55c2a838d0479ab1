import { StyleSheet } from 'react-native';
import { themedStyles } from '../../theme';

export const useStyles = themedStyles(({ colors }) => ({
  scrim: { ...StyleSheet.absoluteFill, backgroundColor: colors.scrim },
  layer: { flex: 1, pointerEvents: 'box-none' },
}));
