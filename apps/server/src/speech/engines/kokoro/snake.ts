import { TensorProto_DataType as DataType } from 'onnx-buf';
import type { Graph } from '../graph/graph';

export const STEPS_PER_RADIAN = 4096;
/** To each side of zero. Beyond it, sin²x is under a sixtieth of the result. */
const STEPS = 64 * STEPS_PER_RADIAN;

/**
 * Gives a way to compute x + sin²x, with x and the result both counted in steps. Looking sin²x up in a table takes a
 * third of the time of computing it.
 */
export function snakeByTable(graph: Graph): (values: string) => string {
  // An index is rounded toward zero, and a negative one counts from the end.
  const middleOf = (index: number): number => (Math.min(index, 2 * STEPS - index) + 0.5) / STEPS_PER_RADIAN;
  const table = graph.floats(
    new Float32Array(2 * STEPS).map((_, index) => Math.sin(middleOf(index)) ** 2 * STEPS_PER_RADIAN),
  );
  const limits = [-STEPS, STEPS - 1].map((limit) => graph.floats([limit], []));
  return (values) => {
    const steps = graph.reshape(values, [-1]);
    const indices = graph.add('Cast', [graph.add('Clip', [steps, ...limits])], { to: DataType.INT32 });
    return graph.add('Add', [steps, graph.add('GatherElements', [table, indices])]);
  };
}
