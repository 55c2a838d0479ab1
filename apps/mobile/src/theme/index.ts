export { type ColorName, type Tone, tones } from './colors';
export { fontFiles } from './fontFiles';
export { headlineScale } from './headlineScale';
export { COLUMN_WIDTH, radii, spacing, TOUCH_SIZE } from './sizes';
export { isRightToLeft, textStyle, type TextVariant } from './textStyles';
export { themedStyles } from './themedStyles';
export { ThemeRoot } from './ThemeRoot';
export { themes, useTheme, useTint } from './themes';
export { useNavigationTheme } from './useNavigationTheme';
