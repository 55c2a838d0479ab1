import { DefaultTheme, type Theme as NavigationTheme } from '@react-navigation/native';
import { useMemo } from 'react';
import { useTheme } from './themes';

/** Colours what React Navigation draws itself, such as the ground behind a transition. */
export function useNavigationTheme(): NavigationTheme {
  const { scheme, colors } = useTheme();
  return useMemo(
    () => ({
      dark: scheme === 'dark',
      fonts: DefaultTheme.fonts,
      colors: {
        primary: colors.accent,
        background: colors.paper,
        card: colors.paper,
        text: colors.ink,
        border: colors.hairline,
        notification: colors.critical,
      },
    }),
    [scheme, colors],
  );
}
