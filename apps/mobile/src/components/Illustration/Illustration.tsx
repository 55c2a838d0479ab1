import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';
import { useTheme } from '../../theme';

const WIDTH = 220;
const HEIGHT = 170;

/** A dog-eared page, speaking its marked line. */
export function Illustration({ width = WIDTH }: { width?: number }): ReactNode {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Svg width={width} height={(width * HEIGHT) / WIDTH} viewBox={`0 0 ${WIDTH} ${HEIGHT}`}>
        <Circle cx={110} cy={85} r={82} fill={colors.paperInset} />
        <G fill="none" strokeLinecap="round" strokeLinejoin="round">
          <Rect
            x={46}
            y={32}
            width={86}
            height={112}
            rx={8}
            transform="rotate(-11 89 88)"
            fill={colors.paper}
            stroke={colors.outline}
            strokeWidth={1.25}
          />
          <Path
            d="M66 26h54l26 26v84a8 8 0 0 1-8 8H66a8 8 0 0 1-8-8V34a8 8 0 0 1 8-8z"
            fill={colors.paperRaised}
            stroke={colors.inkSoft}
            strokeWidth={1.75}
          />
          <Path d="M120 26l26 26h-20a6 6 0 0 1-6-6z" fill={colors.accent} stroke={colors.accent} strokeWidth={1.75} />
          <Path d="M73 47h32M73 58h22" stroke={colors.ink} strokeWidth={4.5} />
          <Rect x={66} y={83} width={72} height={14} rx={4} fill={colors.accentWash} />
          <Path d="M72 76h60M72 104h60M72 116h52M72 128h30" stroke={colors.outline} strokeWidth={2} />
          <Path
            d="M72 90h60M158 80a15 15 0 0 1 0 20M168 70a29 29 0 0 1 0 40M178 60a43 43 0 0 1 0 60"
            stroke={colors.accent}
            strokeWidth={3}
          />
        </G>
      </Svg>
    </View>
  );
}
