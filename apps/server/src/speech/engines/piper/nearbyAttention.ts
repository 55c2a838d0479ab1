import { inputOf, type Graph, type GraphNode } from '../graph/graph';
import { swapAxes, upTo } from '../graph/rows';
import { count } from '../graph/tables';

/** The one table, with a row for each distance between two symbols, on the way from `given` to `value`. */
function findDistances(graph: Graph, value: string, given: string): string | undefined {
  const earlier = new Set(graph.nodesFor([given]));
  const inputs = graph.nodesFor([value]).flatMap((node) => (earlier.has(node) ? [] : node.input));
  return inputs.find((input) => graph.constants.get(input)?.dims.length === 3);
}

/**
 * The text encoder's attention has a term for the distance between two symbols, which is zero beyond a few of them.
 * The model computes it for every pair, in some 170 nodes a layer. This computes it for the near ones alone,
 * if `sum` is where such an attention ends.
 */
export function attendNearby(graph: Graph, sum: GraphNode): void {
  const [weights, values] = graph.producer(sum.input[0], 'MatMul')?.input ?? [];
  const [byContent, byAnyDistance] =
    graph.producer(graph.follow(weights, ['Softmax', 0], ['Where', 2]), 'Add')?.input ?? [];
  const queries = graph.follow(byContent, ['MatMul', 0]);
  if (sum.opType !== 'Add' || !weights || !values || !byContent || !byAnyDistance || !queries) return;
  const keyTable = findDistances(graph, byAnyDistance, byContent);
  const valueTable = findDistances(graph, inputOf(sum, 1), weights);
  if (!keyTable || !valueTable) return;
  const distances = Number(graph.constants.get(keyTable)?.dims[1]);
  const reach = (distances - 1) / 2;

  const byDistance = graph.add('MatMul', [queries, swapAxes(graph, keyTable)]);
  const shape = graph.add('Shape', [byDistance]);
  const symbols = graph.reshape(upTo(graph, graph.add('Gather', [shape, graph.integer(2)])), [-1, 1]);
  const near = graph.add('Expand', [graph.add('Add', [symbols, graph.integers(count(distances))]), shape]);
  const nearPart = (pairs: string): string => graph.add('GatherElements', [pairs, near], { axis: 3 });

  // Symbols that get no attention are put at both ends, so that every real one has all its neighbours.
  const padded = graph.add('Pad', [
    byContent,
    graph.integers([0, 0, 0, reach, 0, 0, 0, reach]),
    graph.floats([-Infinity], []),
  ]);
  const paddedValues = graph.add('Pad', [values, graph.integers([0, 0, reach, 0, 0, 0, reach, 0])]);
  const nearScores = graph.add('Add', [nearPart(padded), byDistance]);
  const attention = graph.add('Softmax', [graph.add('ScatterElements', [padded, near, nearScores], { axis: 3 })]);
  graph.replace(
    sum,
    graph.add('Add', [
      graph.add('MatMul', [attention, paddedValues]),
      graph.add('MatMul', [nearPart(attention), valueTable]),
    ]),
  );
}
