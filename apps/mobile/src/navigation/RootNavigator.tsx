import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { RevoicingOffer, ShareConfirmation, TapShield, ToastHost, useFloatingPlayerRoom } from '../components';
import { DefaultVoicesScreen } from '../screens/DefaultVoicesScreen';
import { LicencesScreen } from '../screens/LicencesScreen';
import { PaywallScreen } from '../screens/PaywallScreen';
import { PlayerScreen } from '../screens/PlayerScreen';
import { PlaylistScreen } from '../screens/PlaylistScreen';
import { PrivacyNoticeScreen } from '../screens/PrivacyNoticeScreen';
import { SettingsScreen } from '../screens/SettingsScreen';
import { SignInScreen } from '../screens/SignInScreen';
import { useSignedIn, useToastClearanceStore } from '../stores';
import { useNavigationTheme } from '../theme';
import type { Routes } from '../types/routes';
import { linking } from './linking';

const Stack = createNativeStackNavigator<Routes>();

const documentTitle = { formatter: () => 'Earmark' };

function Toasts(): ReactNode {
  const playerRoom = useFloatingPlayerRoom();
  const clearance = useToastClearanceStore(({ claim }) => claim?.height);
  return <ToastHost bottom={clearance ?? playerRoom} />;
}

export function RootNavigator(): ReactNode {
  const signedIn = useSignedIn();
  const animation = useReducedMotion() ? 'fade' : 'default';

  return (
    <NavigationContainer theme={useNavigationTheme()} linking={linking} documentTitle={documentTitle}>
      {/* A back swipe from anywhere, the default since iOS 26, would take over drags on sliders. */}
      <Stack.Navigator screenOptions={{ headerShown: false, fullScreenGestureEnabled: false, animation }}>
        {signedIn ? (
          <>
            <Stack.Screen name="Playlist" component={PlaylistScreen} />
            <Stack.Screen name="Player" component={PlayerScreen} />
            <Stack.Screen name="Settings" component={SettingsScreen} />
            <Stack.Screen name="DefaultVoices" component={DefaultVoicesScreen} />
            <Stack.Screen name="Privacy" component={PrivacyNoticeScreen} />
            <Stack.Screen name="Licences" component={LicencesScreen} />
            <Stack.Screen name="Paywall" component={PaywallScreen} />
          </>
        ) : (
          <Stack.Screen name="SignIn" component={SignInScreen} options={{ animationTypeForReplace: 'pop' }} />
        )}
      </Stack.Navigator>
      <ShareConfirmation />
      {signedIn && <RevoicingOffer />}
      <Toasts />
      <TapShield />
    </NavigationContainer>
  );
}
