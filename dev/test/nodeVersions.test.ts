import { spawnSync } from 'node:child_process';
import { copyFileSync, mkdirSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import { afterAll, expect, it } from 'vitest';

// With no lock file here, the script has nothing to install.
const cwd = mkdtempSync(join(tmpdir(), 'earmark-node-'));
copyFileSync('package.json', join(cwd, 'package.json'));
mkdirSync(join(cwd, 'patches'));
afterAll(() => rmSync(cwd, { recursive: true }));

function startOn(version) {
  const pretence = `data:text/javascript,Object.defineProperty(process.versions,'node',{value:'${version}'})`;
  const script = resolve('scripts/ensureInstalled.js');
  return spawnSync(process.execPath, ['--import', pretence, script], { cwd, encoding: 'utf8' });
}

it.each(['20.19.0', '22.13.0', '24.0.0', '26.1.0'])('starts on Node %s', (version) => {
  expect(startOn(version)).toMatchObject({ status: 0, stdout: '' });
});

it.each(['18.20.8', '20.9.0', '21.7.3', '22.12.0', '23.11.0'])('refuses Node %s', (version) => {
  const stderr = `Earmark needs Node ^20.19 || ^22.13 || >=24, and this is ${version}.\n`;
  expect(startOn(version)).toMatchObject({ status: 1, stderr });
});
