import { createContext, use } from 'react';
import { type Colors, darkColors, lightColors } from './colors';
import { darkTints, lightTints, type Tint } from './tints';

export interface Theme {
  scheme: 'light' | 'dark';
  colors: Colors;
  tints: Tint[];
  /** Values for `boxShadow`. */
  shadows: Record<'button' | 'panel' | 'floating', string>;
}

export const themes: Record<Theme['scheme'], Theme> = {
  light: {
    scheme: 'light',
    colors: lightColors,
    tints: lightTints,
    shadows: { button: '0 1px 2px #3A28100F', panel: '0 2px 6px #3A28101A', floating: '0 8px 24px #3A281024' },
  },
  dark: {
    scheme: 'dark',
    colors: darkColors,
    tints: darkTints,
    shadows: { button: '0 1px 2px #00000033', panel: '0 2px 6px #0000004D', floating: '0 8px 24px #00000080' },
  },
};

export const ActiveTheme = createContext(themes.light);

export function useTheme(): Theme {
  return use(ActiveTheme);
}

/** A name always gets the same tint, which helps the eye find it in a list. */
export function useTint(name: string): Tint {
  const { tints } = useTheme();
  const hash = Array.from(name).reduce((sum, letter) => (sum * 31 + letter.charCodeAt(0)) % 65_521, 0);
  return tints[hash % tints.length] as Tint;
}
