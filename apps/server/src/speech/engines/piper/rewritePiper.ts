import { cutAt, exposeDurations } from '../graph/edits';
import { speedUpConvolutions } from '../graph/fastConvolutions';
import { expected, inputOf, integerAttribute, outputOf, type Graph, type GraphNode } from '../graph/graph';
import { planWindows } from '../graph/planWindows';
import { swapAxes } from '../graph/rows';
import { SAMPLES, type Stage } from '../graph/stages';
import { attendNearby } from './nearbyAttention';

/** One sound with its pads and both ends, each of which lasts a frame or more. */
const FEWEST_FRAMES = 5;
/** High-quality models have four. */
const LIGHT_MODEL_UPSAMPLINGS = 3;

/** Masks only hide the padding in a batch, and we speak one utterance at a time. Adding zeros is left from training. */
function dropIdleArithmetic(graph: Graph, nodes: GraphNode[]): void {
  const isMask = (value: string): boolean =>
    !!graph.producer(graph.follow(value, ['Cast', 0], ['Unsqueeze', 0]), 'Less');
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

/** The text encoder pads in nodes of their own, which hides that its convolutions keep the length of their input. */
function absorbPadding(graph: Graph, nodes: GraphNode[]): void {
  for (const node of nodes) {
    const [signal, ...parameters] = node.input;
    const pad = node.opType === 'Conv' ? graph.producer(signal, 'Pad') : undefined;
    if (!pad) continue;
    const padding = (expected(graph.floatsOf(parameters[0])?.shape[2], 'constant weights') - 1) / 2;
    graph.replace(node, graph.add('Conv', [inputOf(pad), ...parameters], { pads: [padding, padding] }));
  }
}

/**
 * The text encoder's result, and what each flow of the duration predictor starts from. These have hundreds of small
 * nodes, and the time that ONNX Runtime takes to load a stage grows with the square of their number.
 */
function findEarlyCuts(graph: Graph, latent: string): string[][] {
  const means = graph.follow(latent, ['Add', 0], ['Transpose', 0], ['MatMul', 1]);
  const encoded = graph.follow(means, ['Transpose', 0], ['Split', 0], ['Mul', 0], ['Conv', 0]);
  const flows = graph.nodesFor([latent]).flatMap(({ opType, input: [widened, condition] }) => {
    const lengths = opType === 'Add' && graph.follow(widened, ['Conv', 0], ['Split', 0]);
    return lengths && condition ? [{ lengths, condition }] : [];
  });
  const flowStarts = flows.map(({ lengths, condition }, index) => (index === 0 ? [lengths, condition] : [lengths]));
  return encoded ? [[encoded], ...flowStarts] : [];
}

/** A stage for each upsampling. */
function rewriteDecoder(graph: Graph, upsamplings: GraphNode[], samples: string): Stage[] {
  // In a light model, handing over the last one's large input would cost more in garbage than a stage gains.
  const openers = upsamplings.length === LIGHT_MODEL_UPSAMPLINGS ? upsamplings.slice(0, -1) : upsamplings;
  const starts = openers.map((node) => inputOf(node));
  let shortest = FEWEST_FRAMES;
  return openers.map((upsampling, index) => {
    const end = starts[index + 1] ?? samples;
    const nodes = graph.nodesFor([end], starts.slice(0, index + 1));
    const windows = planWindows(graph, nodes, shortest);
    shortest *= integerAttribute(upsampling, 'strides')[0] ?? 1;
    speedUpConvolutions(graph, nodes, windows);
    return { outputs: [end === samples ? graph.name(swapAxes(graph, end), SAMPLES) : cutAt(graph, end)], windows };
  });
}

/** Cuts a VITS model into its text encoder, its duration predictor, its flow and its decoder. */
export function rewritePiper(graph: Graph): Stage[] {
  const nodes = graph.nodesFor(['output']);
  const afterNoise = nodes.slice(nodes.findLastIndex(({ opType }) => opType === 'RandomNormalLike'));
  const latent = expected(
    afterNoise.find(({ opType }) => opType === 'Add'),
    'latent',
  );
  const upsamplings = nodes.filter(({ opType }) => opType === 'ConvTranspose');
  const decoderInput = inputOf(expected(upsamplings[0], 'upsampling'));
  const earlyCuts = findEarlyCuts(graph, outputOf(latent));

  const durations = exposeDurations(graph, nodes, 'Ceil');
  dropIdleArithmetic(graph, nodes);
  absorbPadding(graph, nodes);
  for (const node of nodes) attendNearby(graph, node);
  speedUpConvolutions(graph, graph.nodesFor([decoderInput]));
  return [
    ...earlyCuts.map((signals) => ({ outputs: signals.map((signal) => cutAt(graph, signal)) })),
    { outputs: [cutAt(graph, outputOf(latent)), durations] },
    { outputs: [cutAt(graph, decoderInput)] },
    ...rewriteDecoder(graph, upsamplings, graph.trace('output', ['Unsqueeze', 0])),
  ];
}
