import type { Graph } from '../graph/graph';
import { lengthOf, padRows, sliceRows, upTo } from '../graph/rows';

/** About this many rows are worked on at a time, so that what is computed from them stays in the processor's cache. */
const WINDOW_ROWS = 960;

/** A stretch of time. Where it reaches beyond an end of the signal, its rows are zeros. */
interface Window {
  take(rows: string): string;
  /** Its rows and `margin` more at both sides, of which the real ones are put through `change`. */
  widen(rows: string, margin: number, change: (rows: string) => string): string;
}

export interface MeasuredRows {
  /** There may be spare ones at the end. */
  rows: string;
  /** Of each channel, over time. */
  mean: string;
  variance: string;
}

function windowAt(graph: Graph, start: string, size: string, length: string): Window {
  const end = graph.add('Add', [start, size]);
  return {
    // Padding by less than nothing crops.
    take: (rows) => padRows(graph, rows, graph.add('Neg', [start]), graph.add('Sub', [end, lengthOf(graph, rows)])),
    widen(rows, margin, change) {
      const from = graph.add('Sub', [start, graph.integer(margin)]);
      const to = graph.add('Add', [end, graph.integer(margin)]);
      const [realFrom, realTo] = [graph.add('Max', [from, graph.integer(0)]), graph.add('Min', [to, length])];
      const real = change(sliceRows(graph, rows, realFrom, realTo));
      return padRows(graph, real, graph.add('Sub', [realFrom, from]), graph.add('Sub', [to, realTo]));
    },
  };
}

function windowSize(graph: Graph, length: string, block: number): string {
  const one = graph.integer(1);
  const dividedUp = (value: string, divisor: string): string =>
    graph.add('Add', [graph.add('Div', [graph.add('Sub', [value, one]), divisor]), one]);
  const evenSize = dividedUp(length, dividedUp(length, graph.integer(WINDOW_ROWS)));
  return graph.add('Mul', [dividedUp(evenSize, graph.integer(block)), graph.integer(block)]);
}

/** Computes a row for each of `rowWeights`, in windows of whole blocks, and measures each window while it is at hand. */
export function computeInWindows(
  graph: Graph,
  { rowWeights, block }: { rowWeights: string; block: number },
  compute: (window: Window) => string,
): MeasuredRows {
  const squared = (values: string): string => graph.add('Mul', [values, values]);
  const length = lengthOf(graph, rowWeights);
  const size = windowSize(graph, length, block);

  const [windows, sums, squareSums] = graph.scan(upTo(graph, length, size), (start) => {
    const window = windowAt(graph, start, size, length);
    const rows = compute(window);
    const weights = graph.reshape(window.take(rowWeights), [1, -1]);
    return [rows, graph.add('MatMul', [weights, rows]), graph.add('MatMul', [weights, squared(rows)])];
  });

  const totalWeight = graph.add('ReduceSum', [rowWeights]);
  const average = (parts: string): string =>
    graph.add('Div', [graph.add('ReduceSum', [parts, graph.integers([0])], { keepdims: 0 }), totalWeight]);
  const mean = average(sums);
  return {
    rows: graph.add('Flatten', [windows], { axis: 2 }),
    mean,
    variance: graph.add('Relu', [graph.add('Sub', [average(squareSums), squared(mean)])]),
  };
}
