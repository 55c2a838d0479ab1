import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type Routes = {
  SignIn: undefined;
  Playlist: undefined;
  Player: { articleId: string };
  Settings: undefined;
  Paywall: undefined;
  DefaultVoices: undefined;
  Privacy: undefined;
  Licences: undefined;
};

export type ScreenProps<Name extends keyof Routes> = NativeStackScreenProps<Routes, Name>;

export type Navigation = ScreenProps<keyof Routes>['navigation'];
