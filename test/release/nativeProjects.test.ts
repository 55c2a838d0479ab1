import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import plist from '@expo/plist';
import { AndroidConfig } from 'expo/config-plugins';
import { beforeAll, describe, expect, test } from 'vitest';
import { darkColors, lightColors } from '../../apps/mobile/src/theme/colors';
import { copyReleaseTree, run } from './releaseTree';

/** Generates both phones' projects for a suite, with these files added to the app's folder. */
function prebuild(files = {}) {
  const { app } = copyReleaseTree();
  for (const [name, content] of Object.entries<string>(files)) writeFileSync(join(app, name), content);
  beforeAll(() => run(app, ['npx', 'expo', 'prebuild', '--no-install']));

  const read = (path) => readFileSync(join(app, path), 'utf8');
  const autolinking = async (command, platform) =>
    JSON.parse(await run(app, ['npx', 'expo-modules-autolinking', command, '--platform', platform, '--json']));

  return {
    read,
    autolinking,
    readPlist: (path) => plist.parse(read(path)),
    readManifest: () =>
      AndroidConfig.Manifest.readAndroidManifestAsync(join(app, 'android/app/src/main/AndroidManifest.xml')),
    async linkedFirebase(platform) {
      const { dependencies } = await autolinking('react-native-config', platform);
      return Object.keys(dependencies)
        .filter((name) => name.includes('firebase'))
        .sort();
    },
  };
}

const namesOf = (elements) => elements.map(({ $ }) => $['android:name'].split('.').at(-1));

describe("the phones' projects", () => {
  const { read, readPlist, readManifest, autolinking, linkedFirebase } = prebuild();
  const infoPlist = () => readPlist('ios/Earmark/Info.plist');

  test("carry Earmark's name and identifier", () => {
    expect(infoPlist().CFBundleDisplayName).toBe('Earmark');
    expect(read('ios/Earmark.xcodeproj/project.pbxproj')).toMatch(/BUNDLE_IDENTIFIER = "?app\.earmark\.listen"?;/);
    expect(read('android/app/src/main/res/values/strings.xml')).toContain('"app_name">Earmark<');
    expect(read('android/app/build.gradle')).toMatch(/applicationId\W+app\.earmark\.listen/);
  });

  test('number their builds after the version, the share extension too', () => {
    const [major = 0, minor = 0, patch = 0] = infoPlist().CFBundleShortVersionString.split('.').map(Number);
    const number = major * 1e6 + minor * 1e4 + patch * 100;
    expect(infoPlist().CFBundleVersion).toBe(String(number));
    expect(read('ios/Earmark.xcodeproj/project.pbxproj')).toContain(`CURRENT_PROJECT_VERSION = "${number}";`);
    expect(read('android/app/build.gradle')).toContain(`versionCode ${number}`);
  });

  test('ask only for the permissions that the app uses', async () => {
    const { manifest } = await readManifest();
    expect(namesOf(manifest['uses-permission'].filter(({ $ }) => $['tools:node'] !== 'remove'))).toEqual([
      'FOREGROUND_SERVICE',
      'FOREGROUND_SERVICE_MEDIA_PLAYBACK',
      'INTERNET',
      'MODIFY_AUDIO_SETTINGS',
      'VIBRATE',
    ]);
    // The development client needs this one, and a build phase strips it from releases.
    expect(Object.keys(infoPlist()).filter((key) => key.endsWith('UsageDescription'))).toEqual([
      'NSLocalNetworkUsageDescription',
    ]);
  });

  test('keep playing in the background', async () => {
    expect(infoPlist().UIBackgroundModes).toEqual(['audio']);
    const { service } = AndroidConfig.Manifest.getMainApplicationOrThrow(await readManifest());
    expect(service.map(({ $ }) => $['android:foregroundServiceType'])).toEqual(['mediaPlayback']);
  });

  test('compile the patched player on Android, in place of the prebuilt one', async () => {
    const { configuration } = await autolinking('resolve', 'android');
    expect(configuration.buildFromSource).toContain('expo-audio');
  });

  test('keep downloads out of iCloud, and compile their patched module on iOS', async () => {
    expect(read('ios/Earmark/AppDelegate.swift')).toMatch(/"downloads"[^]*isExcludedFromBackup = true/);
    expect((await autolinking('resolve', 'apple')).configuration.buildFromSource).toContain('expo-file-system');
  });

  test('accept links and text from the share sheet', async () => {
    const { NSExtension } = readPlist('ios/SavetoEarmark/ShareExtension-Info.plist');
    expect(NSExtension.NSExtensionAttributes.NSExtensionActivationRule).toMatchObject({
      NSExtensionActivationSupportsText: true,
      NSExtensionActivationSupportsWebURLWithMaxCount: 1,
    });
    const activity = AndroidConfig.Manifest.getMainActivityOrThrow(await readManifest());
    const share = activity['intent-filter'].find(({ action }) => namesOf(action).includes('SEND'));
    expect(share.data).toEqual([{ $: { 'android:mimeType': 'text/*' } }]);
  });

  test("forget an old share before Android's activity starts, and keep a new one", () => {
    const activity = read('android/app/src/main/java/app/earmark/listen/MainActivity.kt');
    expect(activity.match(/class MainActivity|fun on(Create|NewIntent)|setIntent|super\.onCreate/g)).toEqual([
      'class MainActivity',
      'fun onNewIntent',
      'fun onCreate',
      'setIntent',
      'super.onCreate',
    ]);

    // No Kotlin is compiled here, so the library's source has to show that what the activity assigns exists.
    const [, holder, field] = /(\w+)\.(\w+) = intent$/m.exec(activity);
    const [, path] = new RegExp(`^import (.+\\.${holder})$`, 'm').exec(activity);
    expect(read(`../../node_modules/expo-share-intent/android/src/main/java/${path.replaceAll('.', '/')}.kt`)).toMatch(
      new RegExp(`^object ${holder}\\b[^]+^\\s+var ${field}: Intent`, 'm'),
    );
  });

  test('open on the return from checkout and from sign-in', async () => {
    const schemes = expect.arrayContaining(['earmark', 'app.earmark.listen']);
    expect(infoPlist().CFBundleURLTypes[0].CFBundleURLSchemes).toEqual(schemes);
    expect(AndroidConfig.Scheme.getSchemesFromManifest(await readManifest())).toEqual(schemes);
  });

  test.each([
    ['values', lightColors.paper],
    ['values-night', darkColors.paper],
  ])("start on the theme's paper in Android's %s", (folder, paper) => {
    const colors = read(`android/app/src/main/res/${folder}/colors.xml`);
    expect(colors).toContain(`"splashscreen_background">${paper}<`);
    expect(colors).toContain(`"activityBackground">${paper}<`);
  });

  test('have a dark splash screen on iOS', () => {
    expect(infoPlist().UIUserInterfaceStyle).toBe('Automatic');
    const { colors } = JSON.parse(read('ios/Earmark/Images.xcassets/SplashScreenBackground.colorset/Contents.json'));
    const { red, green, blue } = colors.find(({ appearances }) => appearances?.[0].value === 'dark').color.components;
    const hex = Buffer.from([red, green, blue].map((share) => Math.round(share * 255))).toString('hex');
    expect(`#${hex.toUpperCase()}`).toBe(darkColors.paper);
  });

  test('leave Firebase out when its files are absent', async () => {
    expect(await linkedFirebase('ios')).toEqual([]);
    expect(await linkedFirebase('android')).toEqual([]);
    expect(read('ios/Earmark/AppDelegate.swift')).not.toContain('Firebase');
    expect(read('android/app/build.gradle')).not.toContain('google-services');
  });
});

describe("with Firebase's files, the phones' projects", () => {
  const { read, linkedFirebase } = prebuild({
    'google-services.json': JSON.stringify({ project_info: { project_id: 'earmark-example' } }),
    'GoogleService-Info.plist': plist.build({ PROJECT_ID: 'earmark-example' }),
  });

  test.each(['ios', 'android'])('link Crashlytics on %s', async (platform) => {
    expect(await linkedFirebase(platform)).toEqual([
      '@react-native-firebase/app',
      '@react-native-firebase/crashlytics',
    ]);
  });

  test('start Firebase once on iOS, from static frameworks', () => {
    expect(read('ios/Earmark/AppDelegate.swift').match(/import FirebaseCore|FirebaseApp\.configure\(\)/g)).toEqual([
      'import FirebaseCore',
      'FirebaseApp.configure()',
    ]);
    expect(read('ios/Earmark/GoogleService-Info.plist')).toContain('earmark-example');
    expect(read('ios/Podfile')).toContain('$RNFirebaseDisableSPM = true');
    expect(JSON.parse(read('ios/Podfile.properties.json'))['ios.useFrameworks']).toBe('static');
  });

  test("apply Firebase's build plugins on Android", () => {
    expect(read('android/app/google-services.json')).toContain('earmark-example');
    expect(read('android/app/build.gradle')).toContain('com.google.gms.google-services');
    expect(read('android/app/build.gradle')).toContain('com.google.firebase.crashlytics');
  });
});
