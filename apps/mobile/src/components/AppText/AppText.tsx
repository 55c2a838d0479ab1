import type { ReactNode } from 'react';
import { Platform, Text, type TextProps } from 'react-native';
import { type ColorName, textStyle, type TextVariant, useTheme } from '../../theme';

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  /** The BCP-47 tag of text from an article. It chooses the font, the direction and the screen reader's voice. */
  language?: string;
  /** Multiplies the variant's size. */
  scale?: number;
  centred?: boolean;
}

// Beyond this, single words of the largest type outgrow a phone's width.
const LARGEST_DISPLAY_SCALE = 1.5;

const languageProp = Platform.OS === 'web' ? 'lang' : 'accessibilityLanguage';

export function AppText({
  variant = 'body',
  color = 'ink',
  language,
  scale = 1,
  centred,
  style,
  ...rest
}: AppTextProps): ReactNode {
  const { colors } = useTheme();
  return (
    <Text
      {...(language && language !== 'und' && { [languageProp]: language })}
      maxFontSizeMultiplier={variant === 'display' ? LARGEST_DISPLAY_SCALE / Math.min(1, scale) : undefined}
      {...rest}
      style={[textStyle(variant, language, scale), { color: colors[color] }, centred && { textAlign: 'center' }, style]}
    />
  );
}
