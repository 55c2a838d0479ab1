import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useLargeText } from '../../hooks/useLargeText';
import { useStyles } from './RowFrame.styles';

interface RowFrameProps {
  /** The button at the top right. */
  corner?: ReactNode;
  /** Up to two buttons at the bottom right. */
  foot?: ReactNode;
  failure?: ReactNode;
  children: ReactNode;
}

/** A ruled row with buttons laid over it: beside the row's own press area, since buttons must not nest. */
export function RowFrame({ corner, foot, failure, children }: RowFrameProps): ReactNode {
  const styles = useStyles();
  const largeText = useLargeText();
  return (
    <View testID="playlist-row" style={styles.frame}>
      <View>
        {children}
        <View style={styles.corner}>{corner}</View>
        <View style={styles.foot}>{foot}</View>
      </View>
      {failure ? <View style={[styles.failure, !largeText && styles.besideTile]}>{failure}</View> : null}
    </View>
  );
}
