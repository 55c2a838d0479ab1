import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from '../../theme';

/** Leaves the bottom inset to its content, so that lists can scroll under the home bar. */
export function Screen({ children }: { children: ReactNode }): ReactNode {
  const { colors } = useTheme();
  const { top, left, right } = useSafeAreaInsets();
  return (
    <View style={{ flex: 1, paddingTop: top, paddingLeft: left, paddingRight: right, backgroundColor: colors.paper }}>
      {children}
    </View>
  );
}
