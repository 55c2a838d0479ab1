import { readFileSync } from 'node:fs';
import { expect, it } from 'vitest';
import { darkColors, lightColors } from '../../../mobile/src/theme/colors';

it("has the app's colours in light and dark", () => {
  const theme = readFileSync(new URL('theme.css', import.meta.url), 'utf8');
  const colours = [...theme.matchAll(/--(\w+): light-dark\((.+)\)/g)];

  expect(colours).not.toEqual([]);
  for (const [, name, pair] of colours) expect(pair.toUpperCase()).toBe(`${lightColors[name]}, ${darkColors[name]}`);
});
