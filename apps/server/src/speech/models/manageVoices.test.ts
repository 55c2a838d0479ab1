import { expect, it, onTestFinished, vi } from 'vitest';
import { startStandInHub } from '../../../test/support/standInHub';
import { installDefaultVoices } from './installVoices';
import { manageVoices } from './manageVoices';

const MODEL = 'rhasspy/piper-voices/en/en_US/john/medium/en_US-john-medium.onnx';

async function setUp() {
  const hub = await startStandInHub({ [MODEL]: new Uint8Array(2e6), [`${MODEL}.json`]: '{}' });
  const library = await hub.openLibrary();
  const drawn = vi.spyOn(process.stdout, 'write').mockReturnValue(true);
  onTestFinished(() => drawn.mockRestore());
  return { hub, drawn, run: (...words: string[]) => manageVoices(library, words) };
}

it('lists every voice that can be had, counting accented and basic ones apart', async () => {
  const { run } = await setUp();
  const list = await run();
  expect(list).toMatch(/English +en_US-john-medium +John +male +standard +on the hub +Public domain/);
  expect(list).toMatch(/Voices: 1 native, 0 accented, 55 basic$/);
});

it.each(['en', 'English', 'EN-us', 'de, en', 'en_us-john-medium', 'standard', 'all'])(
  'installs "%s" with progress',
  async (which) => {
    const { run, drawn } = await setUp();
    expect(await run('install', which)).toMatch(/John +male +standard +installed/);
    expect(drawn).toHaveBeenLastCalledWith(expect.stringContaining('en_US-john-medium.onnx 2 of 2 MB'));
  },
);

it('names what it does not understand', async () => {
  const { run } = await setUp();
  await expect(run('install', 'Klingon')).rejects.toThrow('"klingon" is not a language or a voice');
  await expect(run('install')).rejects.toThrow('Say which voices to install');
});

it('names the voices that it could not install', async () => {
  const { run, hub } = await setUp();
  hub.faults.garbles = true;
  await expect(run('install', 'en')).rejects.toThrow('Could not install en_US-john-medium');
});

it('gives the launcher the basic English pair when there is no hub', async () => {
  const { hub } = await setUp();
  const pair = await installDefaultVoices({ ...hub.settings, MODEL_HUB_URL: 'off' });
  expect(pair.map(({ name }) => name)).toEqual(['Basic female', 'Basic male']);
});
