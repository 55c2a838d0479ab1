import { execFileSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { MAX_SPEED } from '@earmark/contract';

const app = join(__dirname, '../..');
const folderOf = (name) => dirname(require.resolve(`${name}/package.json`));

describe("expo-audio's speed limit", () => {
  it('has a patch for the installed version', () => {
    const { version } = require('expo-audio/package.json');
    expect(existsSync(join(app, `../../patches/expo-audio+${version}+001+speed.patch`))).toBe(true);
  });

  it.each([
    ['Android', 'android/src/main/java/expo/modules/audio/AudioPlayer.kt', /rate\.coerceIn\([\d.]+f, ([\d.]+)f\)/],
    ['iOS', 'ios/AudioModule.swift', /min\(rate, ([\d.]+)\)/],
  ])('is our highest speed on %s', (_, path, limit) => {
    const source = readFileSync(join(folderOf('expo-audio'), path), 'utf8');
    expect(Number(limit.exec(source)[1])).toBe(MAX_SPEED);
  });

  it.each(['android', 'apple'])('is compiled from the patched source for %s', (platform) => {
    const autolinking = join(folderOf('expo'), 'bin/autolinking');
    const output = execFileSync(process.execPath, [autolinking, 'resolve', '--platform', platform, '--json'], {
      cwd: app,
    });
    expect(JSON.parse(String(output)).configuration.buildFromSource).toContain('expo-audio');
  });
});
