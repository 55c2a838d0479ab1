import { cutAt, exposeDurations } from '../graph/edits';
import { speedUpConvolutions, swapAxes } from '../graph/fastConvolutions';
import { expected, inputOf, outputOf, type Graph, type GraphNode } from '../graph/graph';
import { marginOf } from '../graph/receptiveField';
import { SAMPLES, type Stage } from '../graph/stages';

/** Masks only hide the padding in a batch, and we speak one utterance at a time. Adding zeros is left from training. */
function dropIdleArithmetic(graph: Graph, nodes: GraphNode[]): void {
  const isMask = (value: string): boolean =>
    !!graph.producer(graph.producer(graph.producer(value, 'Cast')?.input[0], 'Unsqueeze')?.input[0], 'Less');
  const isZeros = (value: string): boolean => {
    const filled = graph.producer(value, 'ConstantOfShape');
    const filling = filled?.attribute[0]?.t?.rawData ?? [];
    return !!graph.producer(filled?.input[0], 'Shape') && filling.length > 0 && filling.every((byte) => byte === 0);
  };
  for (const node of nodes) {
    const idle = node.opType === 'Mul' ? isMask : node.opType === 'Add' ? isZeros : undefined;
    const index = idle ? node.input.findIndex(idle) : -1;
    if (index >= 0) graph.replace(node, inputOf(node, 1 - index));
  }
}

/** Cuts a VITS model into its text encoder, its flow, and one stage for each upsampling of its decoder. */
export function rewritePiper(graph: Graph): Stage[] {
  const nodes = graph.nodesFor(['output']);
  const samples = inputOf(expected(graph.producer('output', 'Unsqueeze'), 'final Unsqueeze'));
  const afterNoise = nodes.slice(nodes.findLastIndex(({ opType }) => opType === 'RandomNormalLike'));
  const latent = afterNoise.find(({ opType }) => opType === 'Add');
  const upsamplings = nodes.filter(({ opType }) => opType === 'ConvTranspose');
  const decoderStarts = upsamplings.map((node) => inputOf(node));
  const decoderEnds = [...decoderStarts.slice(1), samples];
  const decoderParts = decoderEnds.map((end, index) => graph.nodesFor([end], decoderStarts.slice(0, index + 1)));
  const margins = decoderParts.map((part) => marginOf(graph, part));

  const durations = exposeDurations(graph, nodes, 'Ceil');
  dropIdleArithmetic(graph, nodes);
  speedUpConvolutions(graph, nodes);
  return [
    { outputs: [cutAt(graph, outputOf(expected(latent, 'latent'))), durations] },
    { outputs: [cutAt(graph, expected(decoderStarts[0], 'upsampling'))] },
    ...decoderEnds.map((end, index) => ({
      outputs: [end === samples ? graph.name(swapAxes(graph, end), SAMPLES) : cutAt(graph, end)],
      margin: margins[index],
    })),
  ];
}
