import type { ThemeChoice } from '@earmark/contract';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { Appearance } from 'react-native';
import type { Theme } from './themes';

/** Themes what the system draws: keyboards, selection menus, scroll bars and the view behind the app. */
export function dressPlatform({ colors }: Theme, choice: ThemeChoice): void {
  Appearance.setColorScheme(choice === 'system' ? 'auto' : choice);
  void setBackgroundColorAsync(colors.paper);
}
