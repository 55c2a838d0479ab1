import { type ThemeChoice, themeChoiceSchema } from '@earmark/contract';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { AppText } from '../../components';
import { changePreferences, usePreferencesStore } from '../../stores';
import { useStyles } from './ThemeChooser.styles';
import { ThemePreview } from './ThemePreview';

const labels: Record<ThemeChoice, string> = { system: 'System', light: 'Light', dark: 'Dark' };

export function ThemeChooser(): ReactNode {
  const styles = useStyles();
  const chosen = usePreferencesStore((preferences) => preferences.theme);
  return (
    <View role="radiogroup" aria-label="Theme" style={styles.choices}>
      {themeChoiceSchema.options.map((theme) => (
        <Pressable
          key={theme}
          role="radio"
          aria-checked={theme === chosen}
          onPress={() => changePreferences({ theme })}
          style={({ pressed }) => [styles.choice, pressed && styles.pressed]}
        >
          <View aria-hidden style={[styles.ring, theme === chosen && styles.chosenRing]}>
            <View style={styles.preview}>
              <ThemePreview choice={theme} />
            </View>
          </View>
          <AppText variant="label" color={theme === chosen ? 'accent' : 'ink'} maxFontSizeMultiplier={1.7} centred>
            {labels[theme]}
          </AppText>
        </Pressable>
      ))}
    </View>
  );
}
