import { mkdtemp, readFile, rm, stat, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { create, toBinary } from '@bufbuild/protobuf';
import { ModelProtoSchema } from 'onnx-buf';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { compareWithOriginal } from '../../../../test/support/rewrittenModels';
import { floatTensor } from '../onnxSession';
import { cutAt } from './edits';
import { speedUpConvolutions } from './fastConvolutions';
import { Graph } from './graph';
import { planWindows } from './planWindows';
import { openRewritten } from './rewrittenModel';
import { SAMPLES, type Stage } from './stages';
import { writeCopy } from './writeCopy';

const CHANNELS = 48;
const noise = (length: number) => Float32Array.from({ length }, (_, at) => Math.sin(at * at));
const inputOf = (length: number, channels = CHANNELS) => ({
  x: floatTensor(noise(channels * length), [1, channels, length]),
});

/** A model of one convolution, between two signals named `before` and `after`. */
async function writeModel({ taps = 5, dilation = 1, stride = 1, channels = CHANNELS, outputs = CHANNELS } = {}) {
  const type = { value: { case: 'tensorType' as const, value: { elemType: 1 } } };
  const graph = new Graph(create(ModelProtoSchema));
  const padding = ((taps - 1) * dilation + 1 - stride) / 2;
  const shape = stride > 1 ? [channels, outputs, taps] : [outputs, channels, taps];
  const weights = graph.floats(noise(channels * outputs * taps), shape);
  const inputs = [graph.name('x', 'before'), weights, graph.floats(noise(outputs))];
  const attributes = { pads: [padding, padding], dilations: [dilation], strides: [stride] };
  graph.name(graph.name(graph.add(stride > 1 ? 'ConvTranspose' : 'Conv', inputs, attributes), 'after'), 'y');
  const model = create(ModelProtoSchema, {
    irVersion: 8n,
    opsetImport: [{ version: 15n }],
    graph: {
      node: graph.nodesFor(['y']),
      initializer: [...graph.constants.values()],
      input: [{ name: 'x', type }],
      output: [{ name: 'y', type }],
    },
  });
  const folder = await mkdtemp(join(tmpdir(), 'earmark-model-'));
  onTestFinished(() => rm(folder, { recursive: true }));
  const path = join(folder, 'model.onnx');
  await writeFile(path, toBinary(ModelProtoSchema, model));
  return path;
}

function rewrite(graph: Graph, shortest = 3): Stage[] {
  const nodes = graph.nodesFor(['after'], ['before']);
  const windows = planWindows(graph, nodes, shortest);
  speedUpConvolutions(graph, nodes, windows);
  return [
    { outputs: [cutAt(graph, 'before')] },
    { outputs: [cutAt(graph, 'after')], windows },
    { outputs: [graph.name('y', SAMPLES)] },
  ];
}

function compare(path: string, { using = rewrite, length = 50, channels = CHANNELS, shortest = 3 } = {}) {
  const trial = inputOf(shortest, channels);
  const write = () => writeCopy(path, (graph) => using(graph, shortest), trial);
  return compareWithOriginal(path, { trial, write }, inputOf(length, channels));
}

describe('a rewritten model', () => {
  it.each([
    { taps: 1 },
    { taps: 3 },
    { taps: 5, dilation: 6 },
    { taps: 7, dilation: 12 },
    { taps: 11, dilation: 5 },
    { taps: 3, dilation: 2, channels: 32 },
    { taps: 7, dilation: 3, channels: 32 },
    { taps: 7, outputs: 1 },
    { taps: 5, channels: 192 },
    { taps: 11, dilation: 3, channels: 192 },
    { taps: 16, stride: 8 },
    { taps: 6, stride: 2 },
  ])('gives the same numbers over several windows with the convolution %o', async (shape) => {
    expect(await compare(await writeModel(shape), { length: 6001, channels: shape.channels })).toEqual({
      rewritten: true,
      same: true,
    });
  });

  it('gives the same numbers at every length, though its windows must be whole blocks', async () => {
    const path = await writeModel({ taps: 3, dilation: 3 });
    for (const length of [18, 19, 20, 35, 36, 37, 41, 53, 54, 55, 2730, 2731, 6001])
      expect(await compare(path, { length, shortest: 18 }), String(length)).toEqual({ rewritten: true, same: true });
    expect(await readFile(`${path}.rewritten/plan.json`, 'utf8')).toContain('"step":18');
  });

  it.each([
    ['an earlier revision', /"origin":"\d+/, '"origin":"3'],
    ['a field that is no longer read', /"windows":{.*?}/, '"reach":2'],
  ])('is written again when its plan has %s', async (_case, current, former) => {
    const path = await writeModel();
    await compare(path);
    const planFile = `${path}.rewritten/plan.json`;
    const plan = await readFile(planFile, 'utf8');
    await writeFile(planFile, plan.replace(current, former));
    const using = vi.fn(rewrite);
    expect(await compare(path, { using })).toEqual({ rewritten: true, same: true });
    expect(using).toHaveBeenCalledOnce();
  });

  it('is written once, also when two processes want it together', async () => {
    const path = await writeModel();
    const using = vi.fn(rewrite);
    await Promise.all([compare(path, { using }), compare(path, { using })]);
    expect(await compare(path, { using })).toEqual({ rewritten: true, same: true });
    expect(using).toHaveBeenCalledOnce();
  });

  it('is written again when its weights are damaged', async () => {
    const path = await writeModel();
    await compare(path);
    const weights = `${path}.rewritten/weights.bin`;
    await writeFile(weights, Buffer.alloc((await stat(weights)).size, 60));
    expect(await compare(path)).toEqual({ rewritten: true, same: true });
  });

  it('does not hide that the original has since been damaged', async () => {
    const path = await writeModel();
    await compare(path);
    await writeFile(path, 'not a model');
    const trial = inputOf(3);
    await expect(openRewritten(path, { trial, write: () => writeCopy(path, rewrite, trial) })).rejects.toThrow(
      'Protobuf',
    );
  });

  it.each([
    ['is not built as expected', (graph: Graph) => [{ outputs: [cutAt(graph, 'no such signal')] }]],
    ['would sound different', (graph: Graph) => [{ outputs: [graph.name(graph.add('Neg', ['y']), SAMPLES)] }]],
  ])('gives way to the original when the model %s', async (_case, using) => {
    const warning = vi.spyOn(process, 'emitWarning').mockReturnValue();
    onTestFinished(() => warning.mockRestore());
    expect(await compare(await writeModel(), { using })).toEqual({ rewritten: false, same: true });
    expect(warning).toHaveBeenCalledOnce();
  });
});
