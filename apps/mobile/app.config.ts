import type { ExpoConfig } from 'expo/config';

const config: ExpoConfig = {
  name: 'Earmark',
  slug: 'earmark',
  version: '1.0.0',
  scheme: ['earmark', 'app.earmark.listen'],
  userInterfaceStyle: 'automatic',
  ios: { bundleIdentifier: 'app.earmark.listen' },
  android: { package: 'app.earmark.listen' },
  web: { output: 'single' },
};

export default config;
