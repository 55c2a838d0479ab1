import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { counted } from '../../utils/counted';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { useStyles } from './VoiceList.styles';

interface AccentHeadingProps {
  accent: string;
  count: number;
  unfolded: boolean;
  onPress: () => void;
}

export function AccentHeading({ accent, count, unfolded, onPress }: AccentHeadingProps): ReactNode {
  const styles = useStyles();
  return (
    <Pressable
      role="button"
      aria-label={`${accent}, ${counted(count, 'voice')}`}
      aria-expanded={unfolded}
      onPress={onPress}
      style={({ pressed }) => [styles.row, styles.heading, pressed && styles.pressed]}
    >
      <AppText variant="bodyStrong" style={styles.words}>
        {accent}
      </AppText>
      <AppText variant="supporting" color="inkSoft">
        {count}
      </AppText>
      <View style={unfolded ? styles.pointingUp : styles.pointingDown}>
        <Icon name="chevronRight" size={16} color="inkFaint" />
      </View>
    </Pressable>
  );
}
