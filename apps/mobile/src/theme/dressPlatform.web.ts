import type { Theme } from './themes';

/** Themes what the browser draws, through the rules in public/index.html. */
export function dressPlatform({ scheme, colors }: Theme): void {
  const { style } = document.documentElement;
  style.colorScheme = scheme;
  style.setProperty('--paper', colors.paper);
  style.setProperty('--accent', colors.accent);
  style.setProperty('--ink-inverse', colors.inkInverse);
  document.querySelector('meta[name="theme-color"]')?.setAttribute('content', colors.paper);
}
