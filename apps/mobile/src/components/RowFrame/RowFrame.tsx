import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useStyles } from './RowFrame.styles';

/** A ruled row with a button over its corner: beside the row's own press area, since buttons must not nest. */
export function RowFrame({ corner, children }: { corner: ReactNode; children: ReactNode }): ReactNode {
  const styles = useStyles();
  return (
    <View testID="playlist-row" style={styles.frame}>
      {children}
      <View style={styles.corner}>{corner}</View>
    </View>
  );
}
