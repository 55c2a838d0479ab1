import { readConvolution } from '../graph/convolution';
import { cutAt, exposeDurations } from '../graph/edits';
import { speedUpConvolutions, swapAxes } from '../graph/fastConvolutions';
import { expected, inputOf, outputOf, type Graph } from '../graph/graph';
import { SAMPLES, type Stage } from '../graph/stages';

/** With time as the middle axis, a product with a row of 1/length is ten times quicker than ReduceMean. */
function meanOverTime(graph: Graph, signal: string): string {
  const rows = swapAxes(graph, signal);
  const length = graph.add('Shape', [rows], { start: 1, end: 2 });
  const share = graph.add('Reciprocal', [graph.add('CastLike', [length, graph.floats([0])])]);
  const shares = graph.reshape(graph.add('Expand', [share, length]), [1, 1, -1]);
  return swapAxes(graph, graph.add('MatMul', [shares, rows]));
}

/**
 * Cuts Kokoro's generator, where nearly all its time goes, into a stage for each residual block. What comes before
 * stays as it is: the pitch is summed into a phase, so the least change in its rounding would shift the waveform.
 */
export function rewriteKokoro(graph: Graph): Stage[] {
  const nodes = graph.nodesFor(['waveform']);
  const features = inputOf(
    expected(
      nodes.find((node) => readConvolution(graph, node)?.transposed),
      'upsampling',
    ),
  );
  const harmonics = inputOf(
    expected(
      nodes.find(({ name }) => name.includes('/noise_convs.')),
      'harmonic source',
    ),
  );
  const generator = graph.nodesFor(['waveform'], [features, harmonics]);
  const blockEnds = generator
    .map(outputOf)
    .filter((name) => /generator\/([\w.]+\/Add_8|Add_[25])_output_0$/.test(name));

  const durations = exposeDurations(graph, nodes, 'Round');
  speedUpConvolutions(graph, generator);
  for (const node of generator)
    if (node.opType === 'ReduceMean') graph.replace(node, meanOverTime(graph, inputOf(node)));
  return [
    { outputs: [cutAt(graph, features), cutAt(graph, harmonics), durations] },
    ...blockEnds.map((end) => ({ outputs: [cutAt(graph, end)] })),
    { outputs: [graph.name('waveform', SAMPLES)] },
  ];
}
