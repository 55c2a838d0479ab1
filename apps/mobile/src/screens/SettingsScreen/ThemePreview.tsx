import type { ThemeChoice } from '@earmark/contract';
import type { ReactNode } from 'react';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';
import { themes } from '../../theme';

/** A small page in a theme's own colours. System is light on the left and dark on the right. */
export function ThemePreview({ choice }: { choice: ThemeChoice }): ReactNode {
  const left = themes[choice === 'dark' ? 'dark' : 'light'].colors;
  const right = themes[choice === 'light' ? 'light' : 'dark'].colors;
  return (
    <Svg width="100%" height="100%" viewBox="0 0 96 64" preserveAspectRatio="xMidYMid slice">
      <Rect width={96} height={64} fill={left.paper} />
      <Path d="M60 0h36v64H40z" fill={right.paper} />
      <G strokeLinecap="round">
        <Path d="M14 15h28" stroke={left.ink} strokeWidth={5} />
        <Path d="M13 27h70M13 35h52M13 43h24" stroke={left.outline} strokeWidth={2.5} />
      </G>
      <Circle cx={78} cy={48} r={7} fill={right.accent} />
    </Svg>
  );
}
