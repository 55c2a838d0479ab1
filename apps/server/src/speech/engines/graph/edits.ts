import { expected, outputOf, type Graph, type GraphNode } from './graph';
import { swapAxes } from './rows';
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
  const lengths = outputOf(expected(found.length === 1 ? found[0] : undefined, `single ${rounding} node`));
  graph.intercept(lengths, (frames) => {
    // Most symbols last only a frame or two, so it is their starts and ends that are rounded, not their lengths.
    const stretched = [graph.add('Mul', [frames, graph.addInput(STRETCHES)]), graph.integer(-1)];
    const edges = (exclusive: number): string => graph.add('Round', [graph.add('CumSum', stretched, { exclusive })]);
    return graph.add('Sub', [edges(0), edges(1)]);
  });
  return graph.name(lengths, DURATIONS);
}
