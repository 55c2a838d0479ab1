import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { beginSession, forgetAccount } from '../../src/account/session';
import { RevoicingOffer, ToastHost } from '../../src/components';
import { DefaultVoicesScreen } from '../../src/screens/DefaultVoicesScreen';
import { LicencesScreen } from '../../src/screens/LicencesScreen';
import { PaywallScreen } from '../../src/screens/PaywallScreen';
import { PrivacyNoticeScreen } from '../../src/screens/PrivacyNoticeScreen';
import { SettingsScreen } from '../../src/screens/SettingsScreen';
import { setOffline } from '../../src/stores/connectionStore';
import { dismissToast } from '../../src/stores/toastStore';
import { offerVoices, voice } from '../fakes/voices';
import { pass, server } from '../support/launch';

const Stack = createNativeStackNavigator();

beforeEach(() => {
  forgetAccount();
  dismissToast();
  setOffline(false);
  beginSession('token', server.account);
});

/** Lets answers arrive and sheets finish moving. */
export async function settle() {
  await act(() => pass());
  await act(() => pass(300));
}

export async function openScreen(name) {
  render(
    <NavigationContainer>
      <Stack.Navigator initialRouteName={name} screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Settings" component={SettingsScreen} />
        <Stack.Screen name="DefaultVoices" component={DefaultVoicesScreen} />
        <Stack.Screen name="Paywall" component={PaywallScreen} />
        <Stack.Screen name="Privacy" component={PrivacyNoticeScreen} />
        <Stack.Screen name="Licences" component={LicencesScreen} />
      </Stack.Navigator>
      <RevoicingOffer />
      <ToastHost />
    </NavigationContainer>,
  );
  await settle();
}

/** Presses the last match, which is the one in a dialog if there is one. */
export async function press(name, role = 'button') {
  fireEvent.press(screen.getAllByRole(role, { name }).at(-1));
  await settle();
}

export { voice };

export function serveVoices(...voices) {
  offerVoices(server, voices);
}
