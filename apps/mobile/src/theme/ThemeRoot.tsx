import type { ThemeChoice } from '@earmark/contract';
import { NavigationBar } from 'expo-navigation-bar';
import { StatusBar } from 'expo-status-bar';
import { type ReactNode, useLayoutEffect } from 'react';
import { StyleSheet, useColorScheme, View } from 'react-native';
import { dressPlatform } from './dressPlatform';
import { COLUMN_WIDTH } from './sizes';
import { ActiveTheme, themes } from './themes';

interface ThemeRootProps {
  choice: ThemeChoice;
  children: ReactNode;
}

const styles = StyleSheet.create({
  ground: { flex: 1, alignItems: 'center' },
  column: { flex: 1, width: '100%', maxWidth: COLUMN_WIDTH },
});

export function ThemeRoot({ choice, children }: ThemeRootProps): ReactNode {
  const deviceScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const theme = themes[choice === 'system' ? deviceScheme : choice];
  const barContent = theme.scheme === 'dark' ? 'light' : 'dark';

  useLayoutEffect(() => dressPlatform(theme, choice), [theme, choice]);

  return (
    <ActiveTheme value={theme}>
      <StatusBar style={barContent} />
      <NavigationBar style={barContent} />
      <View style={[styles.ground, { backgroundColor: theme.colors.paper }]}>
        {/* The rule lies outside the column, so it shows only on windows that are wider. */}
        <View style={[styles.column, { boxShadow: `0 0 0 1px ${theme.colors.hairline}` }]}>{children}</View>
      </View>
    </ActiveTheme>
  );
}
