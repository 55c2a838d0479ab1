import { mkdtemp, rm, stat, writeFile } from 'node:fs/promises';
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
import { marginOf } from './receptiveField';
import { openRewritten } from './rewrittenModel';
import { SAMPLES, type Stage } from './stages';
import { writeCopy } from './writeCopy';

const CHANNELS = 48;
const noise = (length: number) => Float32Array.from({ length }, (_, at) => Math.sin(at * at));
const inputOf = (length: number, channels = CHANNELS) => ({
  x: floatTensor(noise(channels * length), [1, channels, length]),
});

/** A model of one convolution, between two signals named `before` and `after`. */
async function writeModel({ taps = 5, dilation = 1, stride = 1, channels = CHANNELS } = {}) {
  const type = { value: { case: 'tensorType' as const, value: { elemType: 1 } } };
  const graph = new Graph(create(ModelProtoSchema));
  const padding = ((taps - 1) * dilation + 1 - stride) / 2;
  const weights = graph.floats(noise(channels * channels * taps), [channels, channels, taps]);
  const inputs = [graph.name('x', 'before'), weights, graph.floats(noise(channels))];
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

function rewrite(graph: Graph): Stage[] {
  const nodes = graph.nodesFor(['after'], ['before']);
  const margin = marginOf(graph, nodes);
  speedUpConvolutions(graph, nodes);
  return [
    { outputs: [cutAt(graph, 'before')] },
    { outputs: [cutAt(graph, 'after')], margin },
    { outputs: [graph.name('y', SAMPLES)] },
  ];
}

function compare(path: string, { using = rewrite, length = 50, channels = CHANNELS } = {}) {
  const trial = inputOf(3, channels);
  return compareWithOriginal(path, { trial, write: () => writeCopy(path, using, trial) }, inputOf(length, channels));
}

describe('a rewritten model', () => {
  it.each([
    { taps: 1 },
    { taps: 3 },
    { taps: 5, dilation: 6 },
    { taps: 7, dilation: 12 },
    { taps: 11, dilation: 5 },
    { taps: 7, dilation: 3, channels: 32 },
    { taps: 16, stride: 8 },
    { taps: 6, stride: 2 },
  ])('gives the same numbers over several windows with the convolution %o', async (shape) => {
    expect(await compare(await writeModel(shape), { length: 6001, channels: shape.channels })).toEqual({
      rewritten: true,
      same: true,
    });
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
