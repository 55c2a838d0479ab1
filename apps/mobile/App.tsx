import { useFonts } from 'expo-font';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect, type ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { CrashBoundary } from './src/components';
import { useIncomingShare } from './src/hooks/useIncomingShare';
import { keepInSync } from './src/lifecycle';
import { RootNavigator } from './src/navigation/RootNavigator';
import { saveSharedText } from './src/playlist/saving';
import { usePreferencesStore, useSignedIn } from './src/stores';
import { fontFiles, ThemeRoot } from './src/theme';

export function App(): ReactNode {
  const theme = usePreferencesStore((preferences) => preferences.theme);
  const signedIn = useSignedIn();
  const [fontsLoaded, fontFailure] = useFonts(fontFiles);
  // The system's fonts are better than no app.
  const ready = fontsLoaded || fontFailure !== null;

  useIncomingShare((text) => void saveSharedText(text));
  useEffect(() => (signedIn ? keepInSync() : undefined), [signedIn]);
  useEffect(() => {
    if (ready) hideSplashScreen();
  }, [ready]);

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <ThemeRoot choice={theme}>
          <CrashBoundary>{ready && <RootNavigator />}</CrashBoundary>
        </ThemeRoot>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
