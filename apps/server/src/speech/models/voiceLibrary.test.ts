import { existsSync } from 'node:fs';
import { mkdir, readFile, rename, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { setTimeout as pause } from 'node:timers/promises';
import { fluencyOf, Refusal } from '@earmark/contract';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { startStandInHub } from '../../../test/support/standInHub';
import { supertonicVoices } from '../engines/supertonic/supertonicVoices';
import { LONGEST_WAIT_FOR_HUB_MS, REVIEW_MS, WITHDRAWAL_MS, type VoiceLibrary } from './voiceLibrary';

const JOHN = 'en_US-john-medium';
const MODEL = `rhasspy/piper-voices/en/en_US/john/medium/${JOHN}.onnx`;
const KOKORO = 'onnx-community/Kokoro-82M-v1.0-ONNX';
const weights = Array.from({ length: 100_000 }, (_, index) => index).join();
const unavailable = { code: 'VOICE_UNAVAILABLE' };

async function setUp(moreFiles = {}) {
  const hub = await startStandInHub({ [MODEL]: weights, [`${MODEL}.json`]: '{}', ...moreFiles });
  const modelRequests = () => hub.downloads.filter(({ name }) => name === MODEL).map(({ from }) => from);
  return { hub, open: hub.openLibrary, modelRequests, modelPath: join(hub.settings.MODELS_DIR, MODEL) };
}

const native = (library: VoiceLibrary) => library.list().flatMap(({ id }) => (fluencyOf(id) === 'native' ? id : []));
const nextChange = (library: VoiceLibrary) => new Promise<void>((resolve) => library.onChange(resolve));

const isPassing = (error: unknown) => !(error instanceof Refusal);

function takeOverTime() {
  vi.useFakeTimers({
    toFake: ['setTimeout', 'clearTimeout', 'setInterval', 'clearInterval', 'Date'],
    shouldAdvanceTime: true,
  });
  onTestFinished(() => void vi.useRealTimers());
}

const kokoroFiles = {
  [`${KOKORO}/onnx/model.onnx`]: 'weights',
  [`${KOKORO}/tokenizer.json`]: '{}',
  [`${KOKORO}/voices/af_heart.bin`]: 'style',
  [`${KOKORO}/voices/af_bella.bin`]: 'style',
};

describe('the voices on offer', () => {
  it('are those whose files the hub lists, over however many pages', async () => {
    const { open, hub } = await setUp(kokoroFiles);
    expect(native(await open())).toEqual([JOHN, 'kokoro-af_heart', 'kokoro-af_bella']);
    expect(hub.downloads).toEqual([]);
  });

  it('are those in the folder when the hub is off', async () => {
    const { open } = await setUp(kokoroFiles);
    await (await open()).recipe(JOHN);
    expect(native(await open({ MODEL_HUB_URL: 'off' }))).toEqual([JOHN]);
  });

  it('include those that only an archive has', async () => {
    const filesIn = (repository: string) =>
      Object.fromEntries(supertonicVoices[0].source.files.map((path) => [`${repository}/${path}`, path]));
    const hub = await startStandInHub(filesIn('supertone-oss-archive/supertonic-3'));
    const library = await hub.openLibrary({}, filesIn('Supertone/supertonic-3'));
    await library.recipe('supertonic-de-F1');
    expect(library.isInstalled('supertonic-de-F1')).toBe(true);
  });

  it("leave out the hub's when the folder cannot be written to", async () => {
    const { open, hub } = await setUp();
    await mkdir(join(hub.settings.MODELS_DIR, 'rhasspy/piper-voices/hub-listing.json'), { recursive: true });
    expect(native(await open())).toEqual([]);
  });

  it("are a slow hub's on a first start", async () => {
    const { hub } = await setUp();
    hub.faults.answersAfter = pause(LONGEST_WAIT_FOR_HUB_MS + 200);
    expect(native(await hub.openLibrary())).toEqual([JOHN]);
  });

  it('are the same after a restart during which the hub never answers', async () => {
    const { hub, open } = await setUp(kokoroFiles);
    await open();
    hub.faults.answersAfter = new Promise(() => undefined);
    expect(native(await open())).toEqual([JOHN, 'kokoro-af_heart', 'kokoro-af_bella']);
  });

  it.each([
    ['down', 30_000],
    ['refuses', 3_600_000],
  ])('grow when a hub comes back (%s)', async (fault, waitMs) => {
    const { hub, open } = await setUp();
    takeOverTime();
    hub.faults[fault] = true;
    const library = await open();
    expect(native(library)).toEqual([]);

    hub.faults[fault] = false;
    vi.advanceTimersByTime(waitMs);
    await nextChange(library);
    expect(native(library)).toEqual([JOHN]);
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
});

describe('a passing fault leaves a voice on offer, and it speaks afterwards:', () => {
  it.each(['garbles', 'down'] as const)('a failed download (%s)', async (fault) => {
    const { open, hub, modelPath } = await setUp();
    const library = await open();
    hub.faults[fault] = true;
    await expect(library.recipe(JOHN)).rejects.toSatisfy(isPassing);
    expect(existsSync(modelPath)).toBe(false);
    expect(native(library)).toEqual([JOHN]);

    hub.faults[fault] = false;
    expect(await library.recipe(JOHN)).toMatchObject({ model: modelPath });
  });

  it('a hub that refuses for a while', async () => {
    const { open, hub, modelPath } = await setUp();
    await open();
    hub.faults.refuses = true;
    const library = await open();
    await expect(library.recipe(JOHN)).rejects.toSatisfy(isPassing);
    expect(native(library)).toEqual([JOHN]);

    hub.faults.refuses = false;
    expect(await library.recipe(JOHN)).toMatchObject({ model: modelPath });
  });

  it('a folder that is away', async () => {
    const { open, hub, modelPath } = await setUp();
    const folder = hub.settings.MODELS_DIR;
    await (await open()).recipe(JOHN);
    takeOverTime();
    const library = await open({ MODEL_HUB_URL: 'off' });
    await library.recipe(JOHN);

    await rename(folder, `${folder}-away`);
    const startedMeanwhile = await open({ MODEL_HUB_URL: 'off' });
    await expect(library.recipe(JOHN)).rejects.toSatisfy(isPassing);
    await expect(library.repair(JOHN)).rejects.toSatisfy(isPassing);
    vi.advanceTimersByTime(REVIEW_MS);
    expect(native(library)).toEqual([JOHN]);

    await rename(`${folder}-away`, folder);
    expect(await library.recipe(JOHN)).toMatchObject({ model: modelPath });
    vi.advanceTimersByTime(REVIEW_MS);
    expect(native(startedMeanwhile)).toEqual([JOHN]);
  });
});

describe('a model that changes on the hub', () => {
  const retrained = weights.replace('7', '8');

  it('is taken from its pinned revision', async () => {
    const { open, hub, modelPath } = await setUp();
    hub.files[MODEL] = retrained;
    await (await open()).recipe(JOHN);
    expect(await readFile(modelPath, 'utf8')).toBe(weights);
  });

  it('stays as it was installed from a hub with only a main branch', async () => {
    const { open, hub, modelPath } = await setUp();
    hub.faults.hasOnlyMain = true;
    await (await open()).recipe(JOHN);
    hub.files[MODEL] = retrained;
    await (await open()).recipe(JOHN);
    expect(await readFile(modelPath, 'utf8')).toBe(weights);
  });

  it.each([
    ['the same', retrained],
    ['another', 'shorter'],
  ])('is refused where the pinned one is gone, at %s size', async (_, content) => {
    const { open, hub, modelPath } = await setUp();
    hub.faults.hasOnlyMain = true;
    hub.files[MODEL] = content;
    const library = await open();
    await expect(library.recipe(JOHN)).rejects.toMatchObject(unavailable);
    expect(existsSync(modelPath)).toBe(false);
    expect(native(library)).toEqual([]);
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
    await library.repair(JOHN);
    expect(await readFile(modelPath, 'utf8')).toBe(weights);
  });

  it('that cannot be fetched again is withdrawn, with a warning', async () => {
    const { open, hub, modelPath } = await setUp();
    await (await open()).recipe(JOHN);
    await writeFile(modelPath, 'damaged');
    const library = await open({ MODEL_HUB_URL: 'off' });
    await expect(library.recipe(JOHN)).rejects.toMatchObject(unavailable);
    expect(library.list()).toContainEqual(expect.objectContaining({ id: 'espeak-en-male', premium: false }));
    expect(hub.log.warn).toHaveBeenCalledWith(expect.anything(), `${JOHN} is withdrawn`);
  });
});

it.each([
  ['model', [JOHN]],
  ['speaker', [JOHN, 'kokoro-af_bella']],
] as const)('a faulty %s is withdrawn for a time', async (fault, left) => {
  const { open } = await setUp(kokoroFiles);
  takeOverTime();
  const library = await open();
  library.withdraw('kokoro-af_heart', fault);
  expect(native(library)).toEqual(left);
  await expect(library.recipe('kokoro-af_heart')).rejects.toMatchObject(unavailable);

  vi.setSystemTime(Date.now() + WITHDRAWAL_MS);
  vi.advanceTimersByTime(REVIEW_MS);
  expect(native(library)).toContain('kokoro-af_heart');
});
