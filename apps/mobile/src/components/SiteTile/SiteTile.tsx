import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { type Tone, tones, useTheme } from '../../theme';
import { AppText } from '../AppText';

const sizes = {
  small: { width: 36, height: 46 },
  regular: { width: 48, height: 62 },
  large: { width: 144, height: 186 },
};

const tileTones: Tone[] = ['accent', 'positive', 'caution', 'neutral'];

interface SiteTileProps {
  site: string;
  size?: keyof typeof sizes;
}

/** A site keeps its tint, which helps the eye find it in a list. */
function toneOf(site: string): Tone {
  const sum = Array.from(site).reduce((total, letter) => total + letter.charCodeAt(0), 0);
  return tileTones[sum % tileTones.length] ?? 'neutral';
}

function initialOf(site: string): string | undefined {
  return /[\p{L}\p{N}]/u.exec(site.toUpperCase().replace(/^THE /, ''))?.[0];
}

/** A dog-eared page that bears the site's initial. */
export function SiteTile({ site, size = 'regular' }: SiteTileProps): ReactNode {
  const { colors } = useTheme();
  const { width, height } = sizes[size];
  const { text, wash } = tones[toneOf(site)];
  return (
    <View aria-hidden style={{ width, height, justifyContent: 'center', paddingTop: height / 6 }}>
      <Svg width={width} height={height} viewBox="0 0 48 62" style={StyleSheet.absoluteFill}>
        <Path d="M5 0h29l14 14v43a5 5 0 0 1-5 5H5a5 5 0 0 1-5-5V5a5 5 0 0 1 5-5z" fill={colors[wash]} />
        <Path d="M34 0l14 14H38a4 4 0 0 1-4-4z" fill={colors[text]} fillOpacity={0.35} />
      </Svg>
      <AppText
        variant="headline"
        color={text}
        centred
        allowFontScaling={false}
        style={{ fontSize: width * 0.55, lineHeight: width * 0.8 }}
      >
        {initialOf(site)}
      </AppText>
    </View>
  );
}
