import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import type { Tone } from '../../theme';
import { AppText } from '../AppText';
import { Button, type ButtonProps } from '../Button';
import type { IconName } from '../Icon';
import { IconDisc } from '../IconDisc';
import { Overlay, usePresence } from '../Overlay';
import { useStyles } from './Dialog.styles';

interface DialogProps {
  visible: boolean;
  onClose: () => void;
  title: string;
  message?: string;
  icon?: IconName;
  tone?: Tone;
  actions: ButtonProps[];
}

export function Dialog({ visible, onClose, title, message, icon, tone, actions }: DialogProps): ReactNode {
  const styles = useStyles();
  const presence = usePresence(visible);
  const { progress } = presence;
  const grow = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ scale: 0.95 + 0.05 * progress.get() }],
  }));

  return (
    <Overlay presence={presence} label={title} onClose={onClose}>
      <Animated.View style={[styles.card, grow]}>
        <ScrollView bounces={false} contentContainerStyle={styles.content}>
          <View style={styles.words}>
            {icon && <IconDisc icon={icon} tone={tone} size={56} />}
            <AppText variant="headline" role="heading" centred style={styles.line}>
              {title}
            </AppText>
            {message ? (
              <AppText color="inkSoft" centred style={styles.line}>
                {message}
              </AppText>
            ) : null}
          </View>
          <View style={styles.actions}>
            {actions.map((action) => (
              <Button key={action.label} {...action} />
            ))}
          </View>
        </ScrollView>
      </Animated.View>
    </Overlay>
  );
}
