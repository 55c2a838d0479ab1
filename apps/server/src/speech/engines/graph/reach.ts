import { readConvolution } from './convolution';
import { outputOf, type Graph, type GraphNode } from './graph';

const MOMENT_BY_MOMENT = ['Add', 'Div', 'Mul', 'LeakyRelu', 'Tanh', 'Identity'];

/** How many moments of their input, to each side, these nodes use for one moment of their output, if that is bounded. */
export function reachOf(graph: Graph, nodes: GraphNode[]): number | undefined {
  const reaches = new Map<string, number>();
  let upsampled = 1;
  let reach = 0;
  for (const node of nodes) {
    const convolution = readConvolution(graph, node);
    if (!convolution && !MOMENT_BY_MOMENT.includes(node.opType)) return undefined;
    upsampled *= convolution?.stride ?? 1;
    reach = Math.max(...node.input.map((input) => reaches.get(input) ?? 0)) + (convolution?.padding ?? 0) / upsampled;
    reaches.set(outputOf(node), reach);
  }
  return Math.ceil(reach);
}
