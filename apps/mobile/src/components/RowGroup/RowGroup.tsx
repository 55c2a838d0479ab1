import { Children, type ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '../AppText';
import { useStyles } from './RowGroup.styles';

interface RowGroupProps {
  title: string;
  note?: string;
  children: ReactNode;
}

export function RowGroup({ title, note, children }: RowGroupProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.group}>
      <AppText variant="capitals" color="inkFaint" role="heading" aria-level={2} style={styles.aside}>
        {title}
      </AppText>
      <View style={styles.card}>
        {Children.map(children, (row, index) => (
          <View style={index > 0 && styles.ruled}>{row}</View>
        ))}
      </View>
      {note ? (
        <AppText variant="supporting" color="inkFaint" style={styles.aside}>
          {note}
        </AppText>
      ) : null}
    </View>
  );
}
