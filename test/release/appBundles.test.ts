import { join } from 'node:path';
import { beforeAll, describe, expect, test } from 'vitest';
import { copyReleaseTree, expectNothingFromDev, readBuild, run } from './releaseTree';

const { app } = copyReleaseTree();
const settings = { EXPO_PUBLIC_API_URL: 'https://earmark.example' };

beforeAll(() => run(app, ['npx', 'expo', 'export', '--source-maps', '--no-bytecode'], settings));

describe.each(['ios', 'android', 'web'])('the %s release bundle, built with dev/ deleted', (platform) => {
  const bundle = () => readBuild(join(app, 'dist/_expo/static/js', platform));

  test('holds nothing from dev/', () => {
    expectNothingFromDev(bundle());
  });

  test('holds the modules that stand-ins replace elsewhere', () => {
    expect(bundle().sources).toContainEqual(expect.stringMatching(/src\/billing\/billing\.ts$/));
    expect(bundle().sources).toContainEqual(expect.stringMatching(/src\/ads\/adProvider\.ts$/));
  });

  test('calls the server named in its settings', () => {
    expect(bundle().code.includes(settings.EXPO_PUBLIC_API_URL)).toBe(true);
  });

  test('holds Crashlytics on phones only', () => {
    expect(bundle().sources.some((path) => path.includes('@react-native-firebase'))).toBe(platform !== 'web');
  });
});
