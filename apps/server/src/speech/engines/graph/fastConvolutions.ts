import { readConvolution, type Convolution } from './convolution';
import { inputOf, type Graph, type GraphNode } from './graph';
import { fromRows, lengthOf, padRows, sliceRows, toRows } from './rows';
import type { Windows } from './stages';
import { count, tabulate } from './tables';
import { convolveInTiles, rowsPerBlock } from './winograd';

type Method = (graph: Graph, rows: string, convolution: Convolution) => string;

/** Tiles for more taps would round too coarsely. */
const MOST_TAPS = 11;
/** With no more than this many for each result, moving tiles about costs more than the arithmetic that it saves. */
const FEW_PRODUCTS = 96;

const pointwise: Method = (graph, rows, { inputs, outputs, weight, bias }) => {
  const weights = tabulate([1, inputs, outputs], (tap, input, output) => weight(input, output, tap));
  return graph.add('Gemm', [rows, graph.floats(weights, [inputs, outputs]), graph.floats(bias)]);
};

/** One product gives each tap's share of the one output, and the shares are then summed, each shifted into place. */
const toOneChannel: Method = (graph, rows, { inputs, taps, dilation, padding, weight, bias }) => {
  const weights = tabulate([1, taps, inputs], (output, tap, input) => weight(input, output, tap));
  const shares = graph.add('Gemm', [graph.floats(weights, [taps, inputs]), rows], { transB: 1 });
  const shifts = tabulate([1, taps, taps], (_output, share, tap) => Number(share === tap));
  return graph.add(
    'Conv',
    [graph.reshape(shares, [1, taps, -1]), graph.floats(shifts, [1, taps, taps]), graph.floats(bias)],
    { pads: [padding, padding], dilations: [dilation] },
  );
};

/** ONNX Runtime has its quickest plain convolution only for two dimensions. */
const asImage: Method = (graph, rows, { inputs, outputs, taps, dilation, padding, weight, bias }) => {
  const weights = tabulate([outputs, inputs, taps], (output, input, tap) => weight(input, output, tap));
  const image = graph.add('Transpose', [graph.reshape(rows, [1, 1, -1, inputs])], { perm: [0, 3, 1, 2] });
  const result = graph.add('Conv', [image, graph.floats(weights, [outputs, inputs, 1, taps]), graph.floats(bias)], {
    pads: [0, padding, 0, padding],
    dilations: [1, dilation],
  });
  return graph.reshape(graph.add('Transpose', [result], { perm: [0, 2, 3, 1] }), [-1, outputs]);
};

/** Gives spare rows at the end, unless the input is whole blocks. */
const inWholeBlocks: Method = (graph, rows, convolution) => {
  const { outputs, dilation, padding, bias } = convolution;
  const block = rowsPerBlock(convolution);
  const results = convolveInTiles(graph, rows, convolution, [padding, padding + block - dilation]);
  const biases = graph.floats(count(block).flatMap(() => bias));
  return graph.reshape(graph.add('Add', [graph.reshape(results, [-1, block * outputs]), biases]), [-1, outputs]);
};

const atAnyLength: Method = (graph, rows, convolution) => {
  const length = lengthOf(graph, rows);
  const lacking = graph.add('Mod', [graph.add('Neg', [length]), graph.integer(convolution.dilation)]);
  const filled = convolution.dilation === 1 ? rows : padRows(graph, rows, graph.integer(0), lacking);
  return sliceRows(graph, inWholeBlocks(graph, filled, convolution), graph.integer(0), length);
};

/** An ordinary convolution, in which each input row gives the next `stride` output rows side by side. */
const upsampling: Method = (graph, rows, convolution) => {
  const { outputs, stride, padding, weight, bias } = convolution;
  const taps = convolution.taps / stride;
  const sideBySide = inWholeBlocks(graph, rows, {
    ...convolution,
    outputs: stride * outputs,
    taps,
    padding: taps - 1,
    weight: (input, column, tap) =>
      weight(input, column % outputs, (taps - 1 - tap) * stride + Math.floor(column / outputs)),
    bias: count(stride).flatMap(() => bias),
  });
  const start = graph.integer(padding);
  const end = graph.add('Add', [start, graph.add('Mul', [lengthOf(graph, rows), graph.integer(stride)])]);
  return sliceRows(graph, graph.reshape(sideBySide, [-1, outputs]), start, end);
};

function methodFor({ transposed, taps, inputs, outputs }: Convolution, windows?: Windows): Method {
  if (transposed) return upsampling;
  if (taps === 1) return pointwise;
  if (outputs === 1) return toOneChannel;
  if (inputs * taps <= FEW_PRODUCTS) return asImage;
  return windows?.step ? inWholeBlocks : atAnyLength;
}

/** Restates the convolutions among `nodes` as products of rows, which give the same numbers sooner. */
export function speedUpConvolutions(graph: Graph, nodes: GraphNode[], windows?: Windows): void {
  for (const node of nodes) {
    const convolution = readConvolution(graph, node);
    if (!convolution || convolution.taps / convolution.stride > MOST_TAPS) continue;
    const rows = methodFor(convolution, windows)(graph, toRows(graph, inputOf(node), convolution.inputs), convolution);
    graph.replace(node, fromRows(graph, rows, convolution.outputs));
  }
}
