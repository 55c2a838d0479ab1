import { readConvolution, type Convolution } from './convolution';
import { inputOf, type Graph, type GraphNode } from './graph';
import { count, toomCook } from './toomCook';

// Values here are "rows": [time, channels], so that a moment is one piece of memory and a convolution is a product.

/** Up to this many channels, moving tiles about costs more than the arithmetic that it saves. */
const NARROW_CHANNELS = 32;
/** Rounding errors grow with the tile. At this size they are still some 80 dB below the sound. */
const LARGEST_TILE = 16;
/** Tiles multiply the weights to be held, so layers with more than this many for each tap get small ones. */
const MANY_WEIGHTS = 256 * 256;

/** Swaps [1, channels, time] with [1, time, channels]. ONNX Runtime cancels those that follow one another. */
export function swapAxes(graph: Graph, value: string): string {
  return graph.add('Transpose', [value], { perm: [0, 2, 1] });
}

function tabulate(shape: [number, number, number], cell: (a: number, b: number, c: number) => number): Float32Array {
  const values = new Float32Array(shape[0] * shape[1] * shape[2]);
  let at = 0;
  for (let a = 0; a < shape[0]; a++) {
    for (let b = 0; b < shape[1]; b++) for (let c = 0; c < shape[2]; c++) values[at++] = cell(a, b, c);
  }
  return values;
}

function scalar(graph: Graph, value: number): string {
  return graph.integers([value], []);
}

function lengthOf(graph: Graph, value: string): string {
  return graph.add('Gather', [graph.add('Shape', [value]), scalar(graph, 0)]);
}

/** 0, step, 2 · step and so on below `limit`, as a column. */
function steps(graph: Graph, limit: string, step: number): string {
  return graph.reshape(graph.add('Range', [scalar(graph, 0), limit, scalar(graph, step)]), [-1, 1]);
}

function padRows(graph: Graph, rows: string, channels: number, before: number, after: number): string {
  const zeros = (length: number): string => graph.floats(new Float32Array(length * channels), [length, channels]);
  return graph.add('Concat', [zeros(before), rows, zeros(after)], { axis: 0 });
}

function pointwise(graph: Graph, rows: string, { inputs, outputs, weight, bias }: Convolution): string {
  const weights = tabulate([1, inputs, outputs], (tap, input, output) => weight(input, output, tap));
  return graph.add('Gemm', [rows, graph.floats(weights, [inputs, outputs]), graph.floats(bias)]);
}

/** Each input row, with its neighbours, gives the next `stride` output rows in one product. */
function upsampling(graph: Graph, rows: string, convolution: Convolution): string {
  const { inputs, outputs, taps, stride, padding, weight, bias } = convolution;
  const span = taps / stride;
  const starts = steps(graph, graph.add('Add', [lengthOf(graph, rows), scalar(graph, span - 1)]), 1);
  const neighbours = graph.add('Gather', [
    padRows(graph, rows, inputs, span - 1, span - 1),
    graph.add('Add', [starts, graph.integers(count(span))]),
  ]);
  const weights = tabulate([span, inputs, stride * outputs], (neighbour, input, column) =>
    weight(input, column % outputs, (span - 1 - neighbour) * stride + Math.floor(column / outputs)),
  );
  const product = graph.add('Gemm', [
    graph.reshape(neighbours, [-1, span * inputs]),
    graph.floats(weights, [span * inputs, stride * outputs]),
    graph.floats(count(stride).flatMap(() => bias)),
  ]);
  return graph.add('Slice', [
    graph.reshape(product, [-1, outputs]),
    graph.integers([padding]),
    graph.integers([-padding]),
  ]);
}

/** Winograd's algorithm. A block of `kept · dilation` rows is `dilation` interleaved tiles. */
function tiled(graph: Graph, rows: string, convolution: Convolution): string {
  const { inputs, outputs, taps, dilation, padding, weight, bias } = convolution;
  const size = Math.min(LARGEST_TILE, taps + (inputs * outputs > MANY_WEIGHTS ? 3 : 7));
  const { fromInputs, fromTaps, toOutputs } = toomCook(size, taps);
  const kept = toOutputs.length;
  const block = kept * dilation;
  const length = lengthOf(graph, rows);

  const blockStarts = steps(graph, length, block);
  const tileStarts = graph.reshape(graph.add('Add', [blockStarts, graph.integers(count(dilation))]), [-1]);
  const offsets = graph.integers(
    count(size).map((index) => index * dilation),
    [size, 1],
  );
  const padded = padRows(graph, rows, inputs, padding, padding + block);
  const tiles = graph.add('Gather', [padded, graph.add('Add', [offsets, tileStarts])]);

  const weights = tabulate([size, inputs, outputs], (point, input, output) =>
    (fromTaps[point] ?? []).reduce((sum, share, tap) => sum + share * weight(input, output, tap), 0),
  );
  const points = graph.add('MatMul', [graph.floats(fromInputs.flat(), [size, size]), graph.reshape(tiles, [size, -1])]);
  const products = graph.add('MatMul', [
    graph.reshape(points, [size, -1, inputs]),
    graph.floats(weights, [size, inputs, outputs]),
  ]);
  const results = graph.add('MatMul', [
    graph.floats(toOutputs.flat(), [kept, size]),
    graph.reshape(products, [size, -1]),
  ]);

  const blocks = graph.add('Transpose', [graph.reshape(results, [kept, -1, dilation * outputs])], { perm: [1, 0, 2] });
  const biased = graph.add('Add', [
    graph.reshape(blocks, [-1, block * outputs]),
    graph.floats(count(block).flatMap(() => bias)),
  ]);
  return graph.add('Slice', [graph.reshape(biased, [-1, outputs]), graph.integers([0]), graph.reshape(length, [1])]);
}

/** ONNX Runtime has its quickest kernels only for two dimensions. */
function asImage(graph: Graph, input: string, convolution: Convolution): string {
  const { inputs, outputs, taps, dilation, padding, weight, bias } = convolution;
  const height = graph.integers([2]);
  const weights = tabulate([outputs, inputs, taps], (output, channel, tap) => weight(channel, output, tap));
  const image = graph.add(
    'Conv',
    [graph.add('Unsqueeze', [input, height]), graph.floats(weights, [outputs, inputs, 1, taps]), graph.floats(bias)],
    { pads: [0, padding, 0, padding], dilations: [1, dilation] },
  );
  return graph.add('Squeeze', [image, height]);
}

function restate(graph: Graph, input: string, convolution: Convolution): string {
  const { transposed, inputs, outputs, taps } = convolution;
  if (!transposed && taps > 1 && inputs <= NARROW_CHANNELS) return asImage(graph, input, convolution);
  const method = transposed ? upsampling : taps === 1 ? pointwise : tiled;
  const rows = method(graph, graph.reshape(swapAxes(graph, input), [-1, inputs]), convolution);
  return swapAxes(graph, graph.reshape(rows, [1, -1, outputs]));
}

/** Restates the convolutions among `nodes` in forms that give the same numbers sooner. */
export function speedUpConvolutions(graph: Graph, nodes: GraphNode[]): void {
  for (const node of nodes) {
    const convolution = readConvolution(graph, node);
    if (!convolution || convolution.outputs === 1 || convolution.taps / convolution.stride >= LARGEST_TILE) continue;
    graph.replace(node, restate(graph, inputOf(node), convolution));
  }
}
