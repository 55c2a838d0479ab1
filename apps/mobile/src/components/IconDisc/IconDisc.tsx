import type { ReactNode } from 'react';
import { View } from 'react-native';
import { radii, type Tone, tones, useTheme } from '../../theme';
import { Icon, type IconName } from '../Icon';

interface IconDiscProps {
  icon: IconName;
  size: number;
  tone?: Tone;
}

export function IconDisc({ icon, size, tone = 'neutral' }: IconDiscProps): ReactNode {
  const { colors } = useTheme();
  const { text, wash } = tones[tone];
  return (
    <View style={{ padding: size / 4, borderRadius: radii.round, backgroundColor: colors[wash] }}>
      <Icon name={icon} size={size / 2} color={text} />
    </View>
  );
}
