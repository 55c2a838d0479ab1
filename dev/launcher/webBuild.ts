import { execFile } from 'node:child_process';
import { createHash } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, mkdtemp, readdir, readFile, rename, rm, stat, utimes } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { glob } from 'tinyglobby';
import { SetupError } from '../../apps/server/src/platform/settings';

const checkout = join(import.meta.dirname, '../..');
const app = join(checkout, 'apps/mobile');
const builds = join(checkout, 'dev/dist');
const sources = [
  'apps/mobile/*.*',
  'apps/mobile/{src,assets,public}/**',
  'packages/contract/src/**',
  'dev/app/**',
  'patches/**',
  'package-lock.json',
];
const UNUSED_BUILD_LIFE_MS = 7 * 24 * 60 * 60 * 1000;

/** The folder of the app's web build. It is named after its sources and never changed, so launchers can share it. */
export async function prepareWebBuild(settings: Record<string, string>, signal: AbortSignal): Promise<string> {
  const folder = join(builds, await fingerprint(settings));
  if (!existsSync(folder)) await build(folder, settings, signal);
  await utimes(folder, new Date(), new Date());
  await removeUnusedBuilds();
  return folder;
}

async function fingerprint(settings: Record<string, string>): Promise<string> {
  const hash = createHash('sha256').update(JSON.stringify(settings));
  const files = await glob(sources, { cwd: checkout, ignore: ['**/*.{tsbuildinfo,test.ts}'] });
  for (const file of files.sort()) hash.update(file).update(await readFile(join(checkout, file)));
  return hash.digest('hex').slice(0, 16);
}

async function build(folder: string, settings: Record<string, string>, signal: AbortSignal): Promise<void> {
  console.log('Building the web app. The first build takes a minute or two.');
  await mkdir(builds, { recursive: true });
  const draft = await mkdtemp(join(builds, 'draft-'));
  const expo = createRequire(join(app, 'package.json')).resolve('expo/bin/cli');
  // The app's .env file holds the settings of phone builds.
  const env = { ...process.env, ...settings, EXPO_NO_DOTENV: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', CI: '1' };
  try {
    const command = [expo, 'export', '--platform', 'web', '--output-dir', draft];
    await promisify(execFile)(process.execPath, command, { cwd: app, env, signal });
    await rename(draft, folder);
  } catch (error) {
    const builtByAnotherLauncher = existsSync(folder);
    if (!builtByAnotherLauncher) throw new SetupError(`The web app could not be built.\n${(error as Error).message}`);
  } finally {
    await rm(draft, { recursive: true, force: true });
  }
}

async function removeUnusedBuilds(): Promise<void> {
  for (const name of await readdir(builds)) {
    const folder = join(builds, name);
    const usedAt = await stat(folder).then(({ mtimeMs }) => mtimeMs, Date.now);
    if (Date.now() - usedAt > UNUSED_BUILD_LIFE_MS) await rm(folder, { recursive: true, force: true });
  }
}
