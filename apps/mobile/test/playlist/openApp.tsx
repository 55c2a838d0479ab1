import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { App } from '../../App';
import { beginSession, forgetAccount } from '../../src/account/session';
import { setOffline } from '../../src/stores/connectionStore';
import { dismissShare } from '../../src/stores/shareStore';
import { dismissToast } from '../../src/stores/toastStore';
import { pass, server } from '../support/launch';

jest.mock('expo-share-intent/build/ExpoShareIntentModule', () => require('../fakes/shareIntent').nativeModule);
jest.mock('expo-linking', () => ({
  createURL: (path) => `earmark://${path}`,
  useLinkingURL: require('../fakes/shareIntent').useLinkingURL,
}));

export async function after(action, ms = 1000) {
  await act(async () => action());
  await act(() => pass(ms));
}

export const button = (name) => screen.getByRole('button', { name });
export const press = (name) => after(() => fireEvent.press(button(name)));
export const signIn = () => beginSession('token', server.account);

export async function openApp() {
  render(<App />);
  await after(pass);
}

beforeEach(() => {
  jest.restoreAllMocks();
  for (const reset of [forgetAccount, dismissShare, dismissToast]) reset();
  setOffline(false);
});
