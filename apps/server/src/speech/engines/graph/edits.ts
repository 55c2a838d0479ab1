import { swapAxes } from './fastConvolutions';
import { expected, inputOf, outputOf, type Graph, type GraphNode } from './graph';
import { DURATIONS, STRETCHES } from './stages';

/** Returns a name under which a [1, channels, time] signal passes from one stage to another as [1, time, channels]. */
export function cutAt(graph: Graph, signal: string): string {
  const crossing = `${signal}:rows`;
  graph.intercept(signal, (original) => swapAxes(graph, graph.name(swapAxes(graph, original), crossing)));
  return crossing;
}

/** Lets the caller stretch each symbol and learn its length, at the one node that rounds lengths to whole frames. */
export function exposeDurations(graph: Graph, nodes: GraphNode[], rounding: 'Ceil' | 'Round'): string {
  const found = nodes.filter(({ opType }) => opType === rounding);
  const node = expected(found.length === 1 ? found[0] : undefined, `single ${rounding} node`);
  node.input = [graph.add('Mul', [inputOf(node), STRETCHES])];
  return graph.name(outputOf(node), DURATIONS);
}
