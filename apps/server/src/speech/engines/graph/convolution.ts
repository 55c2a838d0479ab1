import { integerAttribute, type Graph, type GraphNode } from './graph';

/** A one-dimensional convolution that keeps the length of its input, or multiplies it by `stride` when transposed. */
export interface Convolution {
  transposed: boolean;
  inputs: number;
  outputs: number;
  taps: number;
  dilation: number;
  stride: number;
  /** At each end. */
  padding: number;
  weight: (input: number, output: number, tap: number) => number;
  bias: number[];
}

/** Nothing for any other kind of node or convolution. */
export function readConvolution(graph: Graph, node: GraphNode): Convolution | undefined {
  const transposed = node.opType === 'ConvTranspose';
  const weights = transposed || node.opType === 'Conv' ? graph.floatsOf(node.input[1]) : undefined;
  if (weights?.shape.length !== 3) return undefined;
  const { values } = weights;
  const [rows = 0, columns = 0, taps = 0] = weights.shape;
  const [inputs, outputs] = transposed ? [rows, columns] : [columns, rows];
  const bias = node.input[2] ? graph.floatsOf(node.input[2])?.values : new Float32Array(outputs);
  const [groups = 1] = integerAttribute(node, 'group');
  const [dilation = 1] = integerAttribute(node, 'dilations');
  const [stride = 1] = integerAttribute(node, 'strides');
  const [padding = 0, endPadding = 0] = integerAttribute(node, 'pads');
  const [outputPadding = 0] = integerAttribute(node, 'output_padding');
  const plain = groups === 1 && outputPadding === 0 && (transposed ? dilation : stride) === 1;
  const keepsLength = padding === endPadding && 2 * padding === (taps - 1) * dilation + 1 - stride;
  if (!bias || !plain || !keepsLength || taps % stride !== 0) return undefined;
  const [inputStep, outputStep] = transposed ? [columns * taps, taps] : [taps, columns * taps];
  return {
    transposed,
    inputs,
    outputs,
    taps,
    dilation,
    stride,
    padding,
    weight: (input, output, tap) => values[input * inputStep + output * outputStep + tap] ?? 0,
    bias: [...bias],
  };
}
