import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useTheme, useTint } from '../../theme';
import { AppText } from '../AppText';

export const TILE_WIDTH = 48;

const sizes = { small: { width: 36, height: 46 }, regular: { width: TILE_WIDTH, height: 62 } };

interface SiteTileProps {
  site: string;
  size?: keyof typeof sizes;
  /** Leaves out the site's tint. */
  muted?: boolean;
}

function initialOf(site: string): string | undefined {
  return /[\p{L}\p{N}]/u.exec(site.toUpperCase().replace(/^THE /, ''))?.[0];
}

/** A dog-eared page that bears the site's initial. */
export const SiteTile = memo(function SiteTile({ site, size = 'regular', muted }: SiteTileProps): ReactNode {
  const { colors } = useTheme();
  const tint = useTint(site);
  const { width, height } = sizes[size];
  const { text, wash } = muted ? { text: colors.inkFaint, wash: colors.paperInset } : tint;
  return (
    <View aria-hidden style={{ width, height, justifyContent: 'center', paddingTop: height / 6 }}>
      <Svg width={width} height={height} viewBox="0 0 48 62" style={StyleSheet.absoluteFill}>
        <Path d="M5 0h29l14 14v43a5 5 0 0 1-5 5H5a5 5 0 0 1-5-5V5a5 5 0 0 1 5-5z" fill={wash} />
        <Path d="M34 0l14 14H38a4 4 0 0 1-4-4z" fill={text} fillOpacity={0.35} />
      </Svg>
      <AppText
        variant="headline"
        centred
        allowFontScaling={false}
        style={{ color: text, fontSize: width * 0.55, lineHeight: width * 0.8 }}
      >
        {initialOf(site)}
      </AppText>
    </View>
  );
});
