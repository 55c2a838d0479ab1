import type { ReactNode } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import { AppText } from '../AppText';

export interface Titles {
  title: string;
  subtitle?: string;
}

interface TitleBlockProps extends Titles {
  large?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** The words of a header. A right-to-left title keeps to the left too, clear of the actions. */
export function TitleBlock({ title, subtitle, large, style }: TitleBlockProps): ReactNode {
  return (
    <View style={[{ flex: 1 }, style]}>
      <AppText variant={large ? 'display' : 'title'} role="heading" numberOfLines={1} style={{ textAlign: 'left' }}>
        {title}
      </AppText>
      {subtitle ? (
        <AppText variant="supporting" color="inkSoft">
          {subtitle}
        </AppText>
      ) : null}
    </View>
  );
}
