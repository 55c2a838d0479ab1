import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { planSleep, sleepChoiceOf, type SleepChoice } from '../../playback/sleep';
import { usePlaybackStore } from '../../stores';
import { AppText } from '../AppText';
import { BottomSheet } from '../BottomSheet';
import { Icon } from '../Icon';
import { useStyles } from './SleepSheet.styles';

const choices: { choice: SleepChoice; label: string }[] = [
  { choice: 'off', label: 'Off' },
  ...[5, 15, 30, 45, 60].map((minutes) => ({ choice: minutes, label: `${minutes} minutes` })),
  { choice: 'articleEnd', label: 'End of this article' },
];

export function SleepSheet({ visible, onClose }: { visible: boolean; onClose: () => void }): ReactNode {
  const styles = useStyles();
  const current = usePlaybackStore(sleepChoiceOf);
  return (
    <BottomSheet visible={visible} onClose={onClose} title="Sleep timer">
      <View role="radiogroup" aria-label="Stop playing" style={styles.list}>
        {choices.map(({ choice, label }) => (
          <Pressable
            key={choice}
            role="radio"
            aria-checked={choice === current}
            onPress={() => {
              planSleep(choice);
              onClose();
            }}
            style={({ pressed }) => [styles.row, choice === current && styles.chosen, pressed && styles.pressed]}
          >
            <AppText variant="bodyStrong" style={styles.label}>
              {label}
            </AppText>
            {choice === current && <Icon name="tick" size={20} color="accent" />}
          </Pressable>
        ))}
      </View>
    </BottomSheet>
  );
}
