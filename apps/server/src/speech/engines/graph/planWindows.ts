import { readConvolution } from './convolution';
import { outputOf, type Graph, type GraphNode } from './graph';
import type { Windows } from './stages';
import { count } from './tables';
import { rowsPerBlock } from './winograd';

const MOMENT_BY_MOMENT = ['Add', 'Div', 'Mul', 'LeakyRelu', 'Tanh', 'Identity'];

/** How these nodes can work through an input of at least `shortest` moments in windows, if they can. */
export function planWindows(graph: Graph, nodes: GraphNode[], shortest: number): Windows | undefined {
  const margins = new Map<string, number>();
  const blocks: { rows: number; upsampled: number }[] = [];
  let upsampled = 1;
  let margin = 0;
  for (const node of nodes) {
    const convolution = readConvolution(graph, node);
    if (!convolution && !MOMENT_BY_MOMENT.includes(node.opType)) return undefined;
    upsampled *= convolution?.stride ?? 1;
    if (convolution?.stride === 1) blocks.push({ rows: rowsPerBlock(convolution), upsampled });
    margin = Math.max(...node.input.map((input) => margins.get(input) ?? 0)) + (convolution?.padding ?? 0) / upsampled;
    margins.set(outputOf(node), margin);
  }
  margin = Math.ceil(margin);
  const step = count(shortest + 1).find(
    (length) => length > 2 * margin && blocks.every((block) => (length * block.upsampled) % block.rows === 0),
  );
  return { margin, step };
}
