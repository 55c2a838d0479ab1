import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { languages } from '@earmark/contract';
import { render, screen } from '@testing-library/react-native';
import { NavigationBar } from 'expo-navigation-bar';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { Appearance, useColorScheme } from 'react-native';
import { ThemedInput } from '../src/components/ThemedInput';
import { textStyle, ThemeRoot, themes } from '../src/theme';

jest.mock('expo-system-ui', () => ({ setBackgroundColorAsync: jest.fn() }));

function luminance(hex) {
  const [red, green, blue] = hex
    .match(/\w\w/g)
    .map((pair) => parseInt(pair, 16) / 255)
    .map((part) => (part <= 0.04045 ? part / 12.92 : ((part + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(...pair) {
  const [darker, lighter] = pair.map(luminance).sort((first, second) => first - second);
  return (lighter + 0.05) / (darker + 0.05);
}

const grounds = ['paper', 'paperRaised', 'paperInset', 'accentWash', 'positiveWash', 'cautionWash', 'criticalWash'];
const inks = ['ink', 'inkSoft', 'inkFaint', 'accent', 'positive', 'caution', 'critical'];

it('measures contrast as WCAG does', () => {
  expect(contrast('#000000', '#FFFFFF')).toBeCloseTo(21);
  expect(contrast('#FFFFFF', '#767676')).toBeCloseTo(4.54);
});

describe.each(Object.values(themes))('the $scheme palette', ({ colors, tints }) => {
  const pairsBelow = (ratio, fronts, backs) =>
    fronts.flatMap((front) =>
      backs.filter((back) => contrast(colors[front], colors[back]) < ratio).map((back) => `${front} on ${back}`),
    );

  it('keeps text at 4.5:1 on every ground', () => {
    expect(pairsBelow(4.5, inks, grounds)).toEqual([]);
  });

  it('keeps text at 4.5:1 on every solid fill', () => {
    expect(pairsBelow(4.5, ['inkInverse'], inks)).toEqual([]);
  });

  it('keeps text at 4.5:1 on every tint, and on the spoken sentence', () => {
    const ratios = tints.flatMap(({ wash, text }) =>
      [text, colors.ink, colors.inkFaint].map((ink) => contrast(ink, wash)),
    );
    expect(Math.min(...ratios, contrast(colors.ink, colors.highlight))).toBeGreaterThan(4.5);
  });

  it('keeps the outlines of controls at 3:1', () => {
    expect(pairsBelow(3, ['outline'], grounds)).toEqual([]);
  });

  it('is what the web page paints before the app loads', () => {
    expect(readFileSync(join(__dirname, '../public/index.html'), 'utf8')).toContain(colors.paper);
  });
});

it('marks the spoken sentence clearly in the dark', () => {
  expect(contrast(themes.dark.colors.highlight, themes.dark.colors.paperRaised)).toBeGreaterThan(2);
});

describe('ThemeRoot', () => {
  const app = (choice) => (
    <ThemeRoot choice={choice}>
      <ThemedInput aria-label="Field" />
    </ThemeRoot>
  );

  it('darkens the bars, root view, keyboard and system controls on a light device', () => {
    const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');
    render(app('light'));
    screen.rerender(app('dark'));

    expect(screen.UNSAFE_getByType(StatusBar).props.style).toBe('light');
    expect(screen.UNSAFE_getByType(NavigationBar).props.style).toBe('light');
    expect(setBackgroundColorAsync).toHaveBeenLastCalledWith(themes.dark.colors.paper);
    expect(screen.getByLabelText('Field')).toHaveProp('keyboardAppearance', 'dark');
    expect(setColorScheme).toHaveBeenLastCalledWith('dark');
  });

  it('hands control back to the device for System, and follows it', () => {
    const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');
    render(app('system'));
    expect(screen.getByLabelText('Field')).toHaveStyle({ color: themes.light.colors.ink });

    jest.mocked(useColorScheme).mockReturnValueOnce('dark');
    screen.rerender(app('system'));
    expect(screen.getByLabelText('Field')).toHaveStyle({ color: themes.dark.colors.ink });
    expect(setColorScheme).toHaveBeenLastCalledWith('auto');
  });
});

describe('article text', () => {
  it('takes the system font in the eight languages that Newsreader cannot write', () => {
    const inSystemFont = languages.filter((language) => !textStyle('article', language).fontFamily);
    expect(inSystemFont.sort()).toEqual(['ar', 'el', 'hi', 'ja', 'ko', 'ru', 'uk', 'zh']);
  });

  it('stays bold in the system font', () => {
    expect(textStyle('articleBold', 'zh-Hant')).toMatchObject({ fontWeight: '700' });
  });

  it('runs from the right in Arabic alone', () => {
    expect(languages.filter((language) => textStyle('article', language).writingDirection === 'rtl')).toEqual(['ar']);
  });
});
