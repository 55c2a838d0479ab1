import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { AppText } from '../AppText';
import { BottomSheet } from '../BottomSheet';
import { Icon } from '../Icon';
import type { Titles } from '../TitleBlock';
import { useStyles } from './ChoiceSheet.styles';

interface ChoiceSheetProps<Choice> extends Titles {
  visible: boolean;
  onClose: () => void;
  choices: { choice: Choice; label: string }[];
  chosen: Choice;
  onChoose: (choice: Choice) => void;
}

/** A short list to choose one from. Choosing closes it. */
export function ChoiceSheet<Choice>({ choices, chosen, onChoose, ...sheet }: ChoiceSheetProps<Choice>): ReactNode {
  const styles = useStyles();
  return (
    <BottomSheet {...sheet}>
      <View role="radiogroup" aria-label={sheet.title} style={styles.list}>
        {choices.map(({ choice, label }) => (
          <Pressable
            key={label}
            role="radio"
            aria-checked={choice === chosen}
            onPress={() => {
              onChoose(choice);
              sheet.onClose();
            }}
            style={({ pressed }) => [styles.row, choice === chosen && styles.chosen, pressed && styles.pressed]}
          >
            <AppText variant="bodyStrong" style={styles.label}>
              {label}
            </AppText>
            {choice === chosen && <Icon name="tick" size={20} color="accent" />}
          </Pressable>
        ))}
      </View>
    </BottomSheet>
  );
}
