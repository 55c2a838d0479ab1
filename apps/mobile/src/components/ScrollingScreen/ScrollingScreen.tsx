import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Platform, ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing } from '../../theme';
import { FloatingPlayer, useFloatingPlayerRoom } from '../FloatingPlayer';
import { Screen } from '../Screen';
import { ScreenHeader } from '../ScreenHeader';

interface ScrollingScreenProps {
  title: string;
  children: ReactNode;
}

/** A page of sections under a header, which scrolls clear of the home bar and the floating player. */
export function ScrollingScreen({ title, children }: ScrollingScreenProps): ReactNode {
  const navigation = useNavigation();
  const { bottom } = useSafeAreaInsets();
  const paddingBottom = bottom + useFloatingPlayerRoom() + spacing.xxl;
  return (
    <Screen>
      <ScreenHeader title={title} onBack={() => navigation.goBack()} />
      <ScrollView
        // A browser's keyboard can scroll only what it can focus.
        tabIndex={Platform.OS === 'web' ? 0 : undefined}
        contentContainerStyle={{ flexGrow: 1, gap: spacing.xxl, padding: spacing.lg, paddingBottom }}
      >
        {children}
      </ScrollView>
      <FloatingPlayer bottom={bottom + spacing.md} />
    </Screen>
  );
}
