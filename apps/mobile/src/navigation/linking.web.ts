import type { LinkingOptions } from '@react-navigation/native';
import type { Routes } from '../types/routes';

export const linking: LinkingOptions<Routes> = {
  prefixes: [],
  config: {
    initialRouteName: 'Playlist',
    screens: {
      SignIn: 'sign-in',
      Playlist: '',
      Player: 'player/:articleId',
      Settings: 'settings',
      DefaultVoices: 'settings/voices',
      Privacy: 'settings/privacy',
      Licences: 'settings/licences',
      Paywall: 'subscription',
    },
  },
};
