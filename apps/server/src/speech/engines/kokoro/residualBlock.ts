import { readConvolution, type Convolution } from '../graph/convolution';
import { expected, inputOf, type Graph } from '../graph/graph';
import { fromRows, lengthOf, sliceRows, toRows } from '../graph/rows';
import { count } from '../graph/tables';
import { convolveInTiles, rowsPerBlock } from '../graph/winograd';
import { snakeByTable, STEPS_PER_RADIAN } from './snake';
import { weightsOfRows } from './thinSilence';
import { computeInWindows, type MeasuredRows } from './windowLoop';

const PAIRS_OF_LAYERS = 3;
/** What the model adds to a variance before it divides by its root. */
const EPSILON = 1e-5;

/** Normalises each channel to the voice's `gain` and `shift`, applies x + sin²(αx) / α ("Snake"), and convolves. */
interface Layer {
  input: string;
  gain: string;
  shift: string;
  alphas: Float32Array;
  convolution: Convolution;
}

function readLayer(graph: Graph, output: string): Layer {
  const node = expected(graph.producer(output, 'Conv'), `convolution at ${output}`);
  const normalised = graph.trace(inputOf(node), ['Add', 0]);
  const alphas = graph.trace(inputOf(node), ['Add', 1], ['Mul', 1], ['Pow', 0], ['Sin', 0], ['Mul', 0]);
  return {
    input: graph.trace(normalised, ['Add', 0], ['Mul', 1], ['Div', 0], ['Sub', 0]),
    gain: graph.trace(normalised, ['Add', 0], ['Mul', 0]),
    shift: graph.trace(normalised, ['Add', 1]),
    alphas: expected(graph.floatsOf(alphas), 'constant α').values,
    convolution: expected(readConvolution(graph, node), `plain convolution at ${output}`),
  };
}

/** Each pair of layers adds its result to its input. */
function readPairs(graph: Graph, end: string): [Layer, Layer][] {
  const pairs: [Layer, Layer][] = [];
  while (pairs.length < PAIRS_OF_LAYERS) {
    const second = readLayer(graph, graph.trace(pairs[0]?.[0].input ?? end, ['Add', 0]));
    pairs.unshift([readLayer(graph, second.input), second]);
  }
  return pairs;
}

/**
 * Rebuilds the block that ends in `end` with one pass over the signal for each layer, where the model makes fifteen.
 * Normalising and α become one slope and offset, and 1 / α moves into the weights.
 */
export function rebuildResidualBlock(graph: Graph, end: string, frameWeights: string): void {
  const pairs = readPairs(graph, end);
  const [opening] = expected(pairs[0], 'layer');
  const channels = opening.alphas.length;
  const input = toRows(graph, opening.input, channels);
  const length = lengthOf(graph, input);
  const rowWeights = weightsOfRows(graph, frameWeights, length);
  const snake = snakeByTable(graph);

  function apply({ gain, shift, alphas, convolution }: Layer, signal: MeasuredRows, residual?: string): MeasuredRows {
    const { padding, weight } = convolution;
    const units = alphas.map((alpha) => alpha * STEPS_PER_RADIAN);
    const inSteps = (value: string): string => graph.add('Mul', [graph.reshape(value, [1, -1]), graph.floats(units)]);
    const deviation = graph.add('Sqrt', [graph.add('Add', [signal.variance, graph.floats([EPSILON])])]);
    const slope = graph.add('Div', [inSteps(gain), deviation]);
    const offset = graph.add('Sub', [inSteps(shift), graph.add('Mul', [slope, signal.mean])]);
    const fromSteps: Convolution = {
      ...convolution,
      weight: (channel, output, tap) => weight(channel, output, tap) / (units[channel] ?? 1),
    };
    const normalise = (rows: string): string => graph.add('Add', [graph.add('Mul', [rows, slope]), offset]);
    return computeInWindows(graph, { rowWeights, block: rowsPerBlock(convolution) }, (window) => {
      const results = convolveInTiles(graph, snake(window.widen(signal.rows, padding, normalise)), fromSteps);
      return residual ? graph.add('Add', [results, window.take(residual)]) : results;
    });
  }

  let signal = computeInWindows(graph, { rowWeights, block: 1 }, (window) => window.take(input));
  for (const [first, second] of pairs) signal = apply(second, apply(first, signal), signal.rows);
  // Normalising removes a bias, so only those that reach the end along the residual path have any effect.
  const bias = count(channels).map((channel) =>
    pairs.reduce((sum, [, { convolution }]) => sum + (convolution.bias[channel] ?? 0), 0),
  );
  const output = graph.add('Add', [sliceRows(graph, signal.rows, graph.integer(0), length), graph.floats(bias)]);
  graph.name(fromRows(graph, output, channels), end);
}
