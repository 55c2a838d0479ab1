import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';
import { type ColorName, useTheme } from '../../theme';
import { type Drawing, drawings, type IconName } from './drawings';

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Decorative: the control or text beside it carries the meaning for screen readers. */
export const Icon = memo(function Icon({ name, size = 24, color = 'ink' }: IconProps): ReactNode {
  const paint = useTheme().colors[color];
  const { line, solid }: Drawing = drawings[name];
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 24 24">
        <G stroke={paint} strokeWidth={1.75} strokeLinecap="round" strokeLinejoin="round">
          {line && <Path d={line} fill="none" />}
          {solid && <Path d={solid} fill={paint} />}
        </G>
      </Svg>
    </View>
  );
});
