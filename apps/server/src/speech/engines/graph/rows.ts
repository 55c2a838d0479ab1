import type { Graph } from './graph';

// Models hold a signal as [1, channels, time]. As "rows" it is [time, channels], so that a moment is one piece of
// memory and a convolution is a product.

/** Swaps [1, channels, time] with [1, time, channels]. ONNX Runtime cancels those that follow one another. */
export function swapAxes(graph: Graph, value: string): string {
  return graph.add('Transpose', [value], { perm: [0, 2, 1] });
}

export function toRows(graph: Graph, signal: string, channels: number): string {
  return graph.reshape(swapAxes(graph, signal), [-1, channels]);
}

export function fromRows(graph: Graph, rows: string, channels: number): string {
  return swapAxes(graph, graph.reshape(rows, [1, -1, channels]));
}

export function lengthOf(graph: Graph, rows: string): string {
  return graph.add('Gather', [graph.add('Shape', [rows]), graph.integer(0)]);
}

export function sliceRows(graph: Graph, rows: string, start: string, end: string): string {
  return graph.add('Slice', [rows, graph.reshape(start, [1]), graph.reshape(end, [1])]);
}

export function padRows(graph: Graph, rows: string, before: string, after: string): string {
  const amounts = [before, after].flatMap((amount) => [graph.reshape(amount, [1]), graph.integers([0])]);
  return graph.add('Pad', [rows, graph.add('Concat', amounts, { axis: 0 })]);
}

/** 0, step, 2 · step and so on below `limit`. */
export function upTo(graph: Graph, limit: string, step = graph.integer(1)): string {
  return graph.add('Range', [graph.integer(0), limit, step]);
}
