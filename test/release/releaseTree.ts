import { execFile } from 'node:child_process';
import { cpSync, existsSync, readdirSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { join, relative } from 'node:path';
import { promisify } from 'node:util';
import { afterAll, expect } from 'vitest';
import { SIGN_IN_CLIENT_ID } from '../../dev/standIns/addresses';
import { checkout, temporaryFolder } from '../support/serverProcess';

const shipped = ['package.json', 'tsconfig.base.json', 'packages', 'apps/mobile', 'apps/server'];
const localOnly = /^(node_modules|test|dist|android|ios|\..*|google-services\.json|GoogleService-Info\.plist)$/;
const unattended = { CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', NODE_ENV: 'production' };

/** A folder outside the checkout that lasts until the end of the suite. */
export function suiteFolder() {
  const folder = temporaryFolder();
  afterAll(() => rmSync(folder, { recursive: true }));
  return folder;
}

/** A copy of the shipped sources to build in, so that nothing is left in the checkout. It has no dev/ folder. */
export function copyReleaseTree() {
  const root = suiteFolder();
  for (const path of shipped) {
    const source = join(checkout, path);
    cpSync(source, join(root, path), { recursive: true, filter: (file) => !localOnly.test(relative(source, file)) });
  }
  for (const path of ['node_modules', 'apps/mobile/node_modules']) {
    if (existsSync(join(checkout, path))) symlinkSync(join(checkout, path), join(root, path));
  }
  return { app: join(root, 'apps/mobile'), server: join(root, 'apps/server') };
}

/** Runs a command and gives what it printed. */
export async function run(cwd: string, [command, ...args]: string[], settings = {}) {
  const env = { ...process.env, ...unattended, ...settings };
  const { stdout } = await promisify(execFile)(command, args, { cwd, env });
  return stdout;
}

const sourcesOf = ({ sources, sections }) => sources ?? sections.flatMap(({ map }) => sourcesOf(map));

/** The code of a build, and the source files that its maps say it was made from. */
export function readBuild(folder: string) {
  const files = readdirSync(folder, { recursive: true, encoding: 'utf8' });
  const read = (ending) =>
    files.filter((file) => file.endsWith(ending)).map((file) => readFileSync(join(folder, file), 'utf8'));
  return { code: read('.js').join('\n'), sources: read('.js.map').flatMap((map) => sourcesOf(JSON.parse(map))) };
}

export function expectNothingFromDev({ code, sources }: ReturnType<typeof readBuild>) {
  const ownSources = sources.filter((path) => !path.includes('node_modules'));
  expect(ownSources.filter((path) => /(^|\/)(dev|test)\/|\.test\./.test(path))).toEqual([]);

  const traces = [SIGN_IN_CLIENT_ID, '/dev/session', '/dev/google', '/dev/checkout', '/samples/'];
  expect(traces.filter((trace) => code.includes(trace))).toEqual([]);
}
