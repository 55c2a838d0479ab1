// Lets this file import other TypeScript files.
import 'tsx/cjs';
import { existsSync } from 'node:fs';
import { resolve } from 'node:path';
import type { ExpoConfig } from 'expo/config';
import { version } from './package.json';
import { darkColors, lightColors } from './src/theme/colors';

const settings: Record<string, string | undefined> = process.env;
const applicationId = settings.APPLICATION_ID || 'app.earmark.listen';

/** Each upload to a store needs a higher number than the last: 1.2.3 is 1020300, and its next upload 1020301. */
function numberBuild(upload: string): number {
  const parts = [...version.split('.'), upload.trim()];
  if (parts.some((part) => !/^\d\d?$/.test(part)))
    throw new Error(`UPLOAD_NUMBER ("${upload}") and each part of the version (${version}) must be from 0 to 99`);
  return parts.reduce((number, part) => number * 100 + Number(part), 0);
}
const buildNumber = numberBuild(settings.UPLOAD_NUMBER || '0');

const ifPresent = (file: string): string | undefined => (existsSync(resolve(__dirname, file)) ? file : undefined);
const firebaseFiles = {
  ios: settings.GOOGLE_SERVICES_PLIST || ifPresent('./GoogleService-Info.plist'),
  android: settings.GOOGLE_SERVICES_JSON || ifPresent('./google-services.json'),
};
const crashReports = Boolean(firebaseFiles.ios ?? firebaseFiles.android);

const firebasePlugins: ExpoConfig['plugins'] = [
  // Firebase needs static frameworks, which its Swift packages do not support.
  ['@react-native-firebase/app', { ios: { disableSPM: true } }],
  ['expo-build-properties', { ios: { useFrameworks: 'static', forceStaticLinking: ['RNFBApp', 'RNFBCrashlytics'] } }],
  '@react-native-firebase/crashlytics',
  './plugins/withFirebaseStart.ts',
];

const config: ExpoConfig = {
  name: 'Earmark',
  slug: 'earmark',
  description: 'Share a web article and hear it a second later, at exactly your speed.',
  version,
  // Sharing and checkout return through the first scheme, and Google's sign-in through the second.
  scheme: ['earmark', applicationId],
  userInterfaceStyle: 'automatic',
  primaryColor: lightColors.accent,
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: applicationId,
    buildNumber: String(buildNumber),
    supportsTablet: true,
    icon: { light: './assets/icon.png', dark: './assets/icon-dark.png', tinted: './assets/icon-tinted.png' },
    config: { usesNonExemptEncryption: false },
    googleServicesFile: firebaseFiles.ios,
  },
  android: {
    package: applicationId,
    versionCode: buildNumber,
    backgroundColor: lightColors.paper,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-foreground.png',
      monochromeImage: './assets/adaptive-monochrome.png',
      backgroundColor: lightColors.accent,
    },
    // A restored backup would list downloads whose files and session did not come along.
    allowBackup: false,
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.USE_BIOMETRIC',
      'android.permission.USE_FINGERPRINT',
    ],
    googleServicesFile: firebaseFiles.android,
  },
  web: { output: 'single', favicon: './assets/favicon.png' },
  plugins: [
    ['expo-audio', { enableBackgroundPlayback: true, microphonePermission: false, recordAudioAndroid: false }],
    // The screens are in English. Each article sets its own direction.
    ['expo-localization', { supportsRTL: false }],
    ['expo-navigation-bar', { enforceContrast: false }],
    ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: false }],
    [
      'expo-share-intent',
      {
        iosShareExtensionName: 'Save to Earmark',
        iosActivationRules: {
          NSExtensionActivationSupportsText: true,
          NSExtensionActivationSupportsWebURLWithMaxCount: 1,
          NSExtensionActivationSupportsWebPageWithMaxCount: 1,
        },
        // Safari would otherwise hand over `document.baseURI`, which a page's <base> points elsewhere.
        preprocessorInjectJS: 'return completionFunction({ baseURI: document.URL, meta: "{}" });',
        androidIntentFilters: ['text/*'],
      },
    ],
    './plugins/withShareDelivery.ts',
    './plugins/withUnbackedDownloads.ts',
    [
      'expo-splash-screen',
      {
        image: './assets/splash-light.png',
        imageWidth: 200,
        backgroundColor: lightColors.paper,
        dark: { image: './assets/splash-dark.png', backgroundColor: darkColors.paper },
      },
    ],
    ['./plugins/withDarkRootView.ts', { color: darkColors.paper }],
    ...(crashReports ? firebasePlugins : []),
  ],
  extra: { crashReports },
};

export default config;
