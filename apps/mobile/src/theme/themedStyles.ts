import { StyleSheet, type TextStyle, type ViewStyle } from 'react-native';
import { type Theme, themes, useTheme } from './themes';

/** Builds a style sheet once for each theme, and returns the hook that picks the current one. */
export function themedStyles<Styles extends Record<string, ViewStyle | TextStyle>>(
  describe: (theme: Theme) => Styles,
): () => Styles {
  const sheets = { light: StyleSheet.create(describe(themes.light)), dark: StyleSheet.create(describe(themes.dark)) };
  return function useStyles() {
    return sheets[useTheme().scheme];
  };
}
