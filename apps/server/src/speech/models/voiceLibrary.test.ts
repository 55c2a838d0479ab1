import { existsSync } from 'node:fs';
import { mkdir, readFile, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { setTimeout as pause } from 'node:timers/promises';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { startStandInHub } from '../../../test/support/standInHub';
import { LONGEST_WAIT_FOR_HUB_MS, openVoiceLibrary, VoiceLibrary } from './voiceLibrary';

const JOHN = 'en_US-john-medium';
const MODEL = `rhasspy/piper-voices/en/en_US/john/medium/${JOHN}.onnx`;
const THORSTEN = 'rhasspy/piper-voices/de/de_DE/thorsten/medium';
const KOKORO = 'onnx-community/Kokoro-82M-v1.0-ONNX';
const weights = Array.from({ length: 100_000 }, (_, index) => index).join();
const unavailable = { code: 'VOICE_UNAVAILABLE' };

async function setUp(moreFiles = {}) {
  const hub = await startStandInHub({ [MODEL]: weights, [`${MODEL}.json`]: '{}', ...moreFiles });
  async function open(settings = {}) {
    const library = new VoiceLibrary({ ...hub.settings, ...settings }, { warn: vi.fn() });
    onTestFinished(() => library.close());
    await library.consultHub();
    return library;
  }
  const modelRequests = () => hub.downloads.filter(({ name }) => name === MODEL).map(({ from }) => from);
  return { hub, open, modelRequests, modelPath: join(hub.settings.MODELS_DIR, MODEL) };
}

const neural = (library: VoiceLibrary) => library.list().flatMap(({ id, engine }) => (engine === 'espeak' ? [] : id));
const nextChange = (library: VoiceLibrary) => new Promise<void>((resolve) => library.onChange(resolve));

const kokoroFiles = {
  [`${KOKORO}/onnx/model.onnx`]: 'weights',
  [`${KOKORO}/tokenizer.json`]: '{}',
  [`${KOKORO}/voices/af_heart.bin`]: 'style',
  [`${KOKORO}/voices/af_bella.bin`]: 'style',
};

describe('the voices on offer', () => {
  it('are those whose files the hub lists, over however many pages', async () => {
    const { open, hub } = await setUp(kokoroFiles);
    expect(neural(await open())).toEqual([JOHN, 'kokoro-af_heart', 'kokoro-af_bella']);
    expect(hub.downloads).toEqual([]);
  });

  it('are those in the folder when the hub is off', async () => {
    const { open } = await setUp(kokoroFiles);
    await (await open()).recipe(JOHN);
    expect(neural(await open({ MODEL_HUB_URL: 'off' }))).toEqual([JOHN]);
  });

  it.each([
    ['Finetuned from Dutch rdh voice (medium quality)', true],
    ['Finetuned from U.S. English lessac voice (medium quality).', false],
  ])('depend on the card of a retrained voice: %s', async (training, offered) => {
    const { open } = await setUp({
      [`${THORSTEN}/de_DE-thorsten-medium.onnx`]: 'weights',
      [`${THORSTEN}/de_DE-thorsten-medium.onnx.json`]: '{}',
      [`${THORSTEN}/MODEL_CARD`]: `# Model card\n\n* License: CC0\n\n## Training\n\n${training}\n`,
    });
    expect(neural(await open()).includes('de_DE-thorsten-medium')).toBe(offered);
  });

  it("are a slow hub's on a first start", async () => {
    const { hub } = await setUp();
    hub.faults.answersAfter = pause(LONGEST_WAIT_FOR_HUB_MS + 200);
    const library = await openVoiceLibrary(hub.settings, { warn: vi.fn() });
    library.close();
    expect(neural(library)).toEqual([JOHN]);
  });

  it('are the installed ones when the hub never answers', async () => {
    const { hub, open } = await setUp(kokoroFiles);
    await (await open()).recipe(JOHN);
    hub.faults.answersAfter = new Promise(() => undefined);
    const library = await openVoiceLibrary(hub.settings, { warn: vi.fn() });
    library.close();
    expect(neural(library)).toEqual([JOHN]);
  });

  it('grow when a hub that was down comes back', async () => {
    const { hub, open } = await setUp();
    vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'], shouldAdvanceTime: true });
    onTestFinished(() => void vi.useRealTimers());
    hub.faults.down = true;
    const library = await open();
    expect(neural(library)).toEqual([]);

    hub.faults.down = false;
    vi.advanceTimersByTime(30_000);
    await nextChange(library);
    expect(neural(library)).toEqual([JOHN]);
  });
});

describe('a download', () => {
  it('happens once, however many callers and servers share the folder', async () => {
    const { open, modelRequests, modelPath } = await setUp();
    const [one, other] = [await open(), await open()];
    const recipes = await Promise.all([one.recipe(JOHN), one.recipe(JOHN), other.recipe(JOHN)]);
    expect(recipes.map(({ model }) => model)).toEqual([modelPath, modelPath, modelPath]);
    expect(await readFile(modelPath, 'utf8')).toBe(weights);
    expect(modelRequests()).toEqual([0]);
  });

  it.each([
    { ignoresRange: false, from: 5000 },
    { ignoresRange: true, from: 0 },
  ])('left by an earlier run goes on from byte $from', async ({ ignoresRange, from }) => {
    const { open, hub, modelRequests, modelPath } = await setUp();
    hub.faults.ignoresRange = ignoresRange;
    await mkdir(dirname(modelPath), { recursive: true });
    await writeFile(`${modelPath}.part`, weights.slice(0, 5000));
    await (await open()).recipe(JOHN);
    expect(await readFile(modelPath, 'utf8')).toBe(weights);
    expect(modelRequests()).toEqual([from]);
  });

  it('gets through on a connection that keeps breaking', async () => {
    const { open, hub, modelPath } = await setUp();
    hub.faults.breaksAfterBytes = 250_000;
    await (await open()).recipe(JOHN);
    expect(await readFile(modelPath, 'utf8')).toBe(weights);
  });

  it('is discarded if it does not match its digest, and a basic voice takes the place', async () => {
    const { open, hub, modelPath } = await setUp();
    hub.faults.garbles = true;
    const library = await open();
    await expect(library.recipe(JOHN)).rejects.toMatchObject(unavailable);
    expect(existsSync(modelPath)).toBe(false);
    expect(library.list()).toContainEqual(expect.objectContaining({ id: 'espeak-en-male', premium: false }));
  });

  it('that fails leaves an older copy in use', async () => {
    const { open, hub } = await setUp();
    await (await open()).recipe(JOHN);
    hub.files[MODEL] = 'newer weights';
    hub.faults.garbles = true;
    const { model } = await (await open()).recipe(JOHN);
    expect(await readFile(model, 'utf8')).toBe(weights);
  });
});

describe('a corrupt model', () => {
  it('is fetched again before its first use, even when its size is right', async () => {
    const { open, modelPath } = await setUp();
    await (await open()).recipe(JOHN);
    await writeFile(modelPath, weights.replace('7', '8'));
    await (await open()).recipe(JOHN);
    expect(await readFile(modelPath, 'utf8')).toBe(weights);
  });

  it('is fetched again when it fails in use', async () => {
    const { open, modelPath } = await setUp();
    const library = await open();
    await library.recipe(JOHN);
    await writeFile(modelPath, 'damaged');
    expect(await library.repair(JOHN, 'model')).toBe(true);
    expect(await readFile(modelPath, 'utf8')).toBe(weights);
    expect(neural(library)).toEqual([JOHN]);
  });

  it.each([
    ['model', [JOHN]],
    ['speaker', [JOHN, 'kokoro-af_bella']],
  ] as const)('that cannot be fetched again loses the voices of the faulty %s', async (fault, left) => {
    const { open } = await setUp(kokoroFiles);
    const online = await open();
    await Promise.all(neural(online).map((id) => online.recipe(id)));
    const library = await open({ MODEL_HUB_URL: 'off' });
    const changed = nextChange(library);
    expect(await library.repair('kokoro-af_heart', fault)).toBe(false);
    await changed;
    expect(neural(library)).toEqual(left);
    await expect(library.recipe('kokoro-af_heart')).rejects.toMatchObject(unavailable);
  });
});
