import type { Convolution } from './convolution';
import { RUNTIME_DOMAIN, type Graph } from './graph';
import { tabulate } from './tables';
import { toomCook } from './toomCook';

/** ONNX Runtime copies weights in panels of this many columns at each use, which is slow if they lie far apart. */
const PANEL_COLUMNS = 16;
const MOST_INPUTS_IN_ONE_PIECE = 128;

/** Larger tiles save more arithmetic, but round more coarsely and multiply the weights to be held. */
function outputsPerTile({ inputs, outputs, taps }: Convolution): number {
  if (inputs * outputs > 512 * 512) return 4;
  if (inputs * outputs > 256 * 256) return taps === 3 ? 2 : 4;
  if (taps <= 3) return 6;
  return taps <= 7 ? 12 : 10;
}

/** Narrow layers are a model's last, so little is left to magnify their rounding errors. */
function largestRealTile({ inputs }: Convolution): number {
  return inputs <= 64 ? 18 : 16;
}

/** A block is as many interleaved tiles as the dilation. */
export function rowsPerBlock(convolution: Convolution): number {
  return outputsPerTile(convolution) * convolution.dilation;
}

/** As [point, panel, input, column]. */
function weightsAtPoints(
  { inputs, outputs, taps, weight }: Convolution,
  fromTaps: number[][],
  columns: number,
): Float32Array {
  const pairs = inputs * outputs;
  const weights = new Float64Array(fromTaps.length * pairs);
  for (let tap = 0; tap < taps; tap++) {
    const ofTap = tabulate([outputs / columns, inputs, columns], (panel, input, column) =>
      weight(input, panel * columns + column, tap),
    );
    fromTaps.forEach(({ [tap]: share = 0 }, point) => {
      const sums = weights.subarray(point * pairs);
      for (let pair = 0; pair < pairs; pair++) sums[pair] = (sums[pair] ?? 0) + share * (ofTap[pair] ?? 0);
    });
  }
  return new Float32Array(weights);
}

/**
 * Convolves rows by Winograd's algorithm, without the bias. The rows, and the zeros to be put before and after
 * them, must each number a multiple of the dilation. The result has only whole blocks.
 */
export function convolveInTiles(
  graph: Graph,
  rows: string,
  convolution: Convolution,
  [before, after] = [0, 0],
): string {
  const { inputs, outputs, taps, dilation } = convolution;
  const kept = outputsPerTile(convolution);
  const { fromInputs, fromTaps, toOutputs } = toomCook(kept, taps, largestRealTile(convolution));
  const points = fromInputs.length;
  const columns = inputs > MOST_INPUTS_IN_ONE_PIECE && outputs % PANEL_COLUMNS === 0 ? PANEL_COLUMNS : outputs;
  const panels = outputs / columns;

  // With `dilation` rows side by side as one line, a tile is a column of neighbouring lines. The spare dimension
  // keeps ONNX Runtime from taking the lines for an image, which it would copy into another layout and back.
  const lines = graph.reshape(rows, [1, 1, 1, -1, dilation * inputs]);
  const values = graph.add('Conv', [lines, graph.floats(fromInputs.flat(), [points, 1, 1, kept + taps - 1, 1])], {
    strides: [1, kept, 1],
    pads: [0, before / dilation, 0, 0, after / dilation, 0],
  });
  const products = graph.add('MatMul', [
    graph.reshape(values, [points, 1, -1, inputs]),
    graph.floats(weightsAtPoints(convolution, fromTaps, columns), [points, panels, inputs, columns]),
  ]);
  const interpolation = graph.floats(toOutputs.flat(), [1, kept, points]);
  if (panels === 1) {
    // Taken block by block, the results come out in order.
    const byBlock = [interpolation, graph.reshape(products, [points, -1, dilation * outputs])];
    return graph.reshape(graph.add('FusedMatMul', byBlock, { transBatchB: 1 }, RUNTIME_DOMAIN), [-1, outputs]);
  }

  const results = graph.add('MatMul', [interpolation, graph.reshape(products, [1, points, -1])]);
  const swapped = (value: string, shape: number[]): string =>
    graph.add('Transpose', [graph.reshape(value, shape)], { perm: [0, 2, 1, 3] });
  const blocks = swapped(results, [1, kept * panels, -1, dilation * columns]);
  return graph.reshape(dilation === 1 ? blocks : swapped(blocks, [-1, panels, dilation, columns]), [-1, outputs]);
}
