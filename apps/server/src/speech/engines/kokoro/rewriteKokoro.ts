import { cutAt, exposeDurations } from '../graph/edits';
import { speedUpConvolutions } from '../graph/fastConvolutions';
import { expected, inputOf, outputOf, type Graph, type GraphNode } from '../graph/graph';
import { SAMPLES, SILENCE, type Stage } from '../graph/stages';
import { rebuildResidualBlock } from './residualBlock';
import { thinSilence } from './thinSilence';

const BLOCK_END = /generator\/[\w.]+\/Add_8_output_0$/;
const UPSAMPLING_END = /generator\/Add_[25]_output_0$/;

/**
 * Cuts Kokoro's generator, where most of its time goes, into a stage for each residual block. What leads to the
 * harmonics stays as it is: the pitch is summed into a phase, so the least change in rounding would shift the waveform.
 */
export function rewriteKokoro(graph: Graph): Stage[] {
  const waveform = 'waveform';
  const nodes = graph.nodesFor([waveform]);
  const part = (name: string): GraphNode =>
    expected(
      nodes.find((node) => node.name.includes(name)),
      name,
    );
  const loudness = outputOf(part('/N_proj/'));
  const features = inputOf(part('/ups.0/'));
  const harmonics = inputOf(part('/noise_convs.'));
  const stageEnds = nodes.map(outputOf).filter((name) => BLOCK_END.test(name) || UPSAMPLING_END.test(name));
  const untouchable = new Set(graph.nodesFor([harmonics]));

  const durations = exposeDurations(graph, nodes, 'Round');
  const frameWeights = thinSilence(graph, { loudness, features, harmonics, waveform }, graph.addInput(SILENCE));
  for (const end of stageEnds) if (BLOCK_END.test(end)) rebuildResidualBlock(graph, end, frameWeights);
  speedUpConvolutions(
    graph,
    graph.nodesFor([waveform]).filter((node) => !untouchable.has(node)),
  );
  return [
    { outputs: [...[loudness, frameWeights, features, harmonics].map((signal) => cutAt(graph, signal)), durations] },
    ...stageEnds.map((end) => ({ outputs: [cutAt(graph, end)] })),
    { outputs: [graph.name(waveform, SAMPLES)] },
  ];
}
