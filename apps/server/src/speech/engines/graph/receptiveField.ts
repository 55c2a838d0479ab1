import { readConvolution } from './convolution';
import { outputOf, type Graph, type GraphNode } from './graph';

const MOMENT_BY_MOMENT = ['Add', 'Div', 'Mul', 'LeakyRelu', 'Tanh', 'Identity'];

/** How many moments of their input, to each side, these nodes use for one moment of their output, if that is bounded. */
export function marginOf(graph: Graph, nodes: GraphNode[]): number | undefined {
  const margins = new Map<string, number>();
  let upsampled = 1;
  let margin = 0;
  for (const node of nodes) {
    const convolution = readConvolution(graph, node);
    if (!convolution && !MOMENT_BY_MOMENT.includes(node.opType)) return undefined;
    upsampled *= convolution?.stride ?? 1;
    margin = Math.max(...node.input.map((input) => margins.get(input) ?? 0)) + (convolution?.padding ?? 0) / upsampled;
    margins.set(outputOf(node), margin);
  }
  return Math.ceil(margin);
}
