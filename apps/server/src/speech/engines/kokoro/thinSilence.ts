import { TensorProto_DataType as DataType } from 'onnx-buf';
import type { Graph } from '../graph/graph';
import { lengthOf, swapAxes, upTo } from '../graph/rows';

// Kokoro puts most of a second of silence around an utterance, which costs as much to generate as speech. It cannot
// simply be cut, because every layer normalises by averages that include it. So the generator is given a sample of
// the silent frames, each weighted by how many it stands for.

/** Odd, because even and odd frames differ. */
const KEEP_ONE_IN = 5;
/** So many at each end are unlike all others, and are always kept. */
const END_FRAMES = 6;
const SAMPLES_PER_FRAME = 300;
const SPECTRA_PER_FRAME = 60;

/** All but the waveform are [1, channels, time]. */
interface GeneratorSignals {
  loudness: string;
  features: string;
  /** Its spectra number one more than the frames have. */
  harmonics: string;
  waveform: string;
}

/** Whether each frame is generated. */
function chooseFrames(graph: Graph, loudness: string, threshold: string): string {
  const loudestNear = graph.reshape(graph.add('MaxPool', [loudness], { kernel_shape: [3], pads: [1, 1] }), [-1]);
  const length = lengthOf(graph, loudestNear);
  const frames = upTo(graph, length);
  return [
    graph.add('Greater', [loudestNear, threshold]),
    graph.add('Equal', [graph.add('Mod', [frames, graph.integer(KEEP_ONE_IN)]), graph.integer(0)]),
    graph.add('Less', [frames, graph.integer(END_FRAMES)]),
    graph.add('GreaterOrEqual', [frames, graph.add('Sub', [length, graph.integer(END_FRAMES)])]),
  ].reduce((either, or) => graph.add('Or', [either, or]));
}

/** Returns the weight of each frame that is generated, as a signal. The waveform keeps its length. */
export function thinSilence(graph: Graph, signals: GeneratorSignals, threshold: string): string {
  const isKept = chooseFrames(graph, signals.loudness, threshold);
  const kept = graph.reshape(graph.add('NonZero', [isKept]), [-1]);
  const select = (signal: string, moments: string): void =>
    graph.intercept(signal, (all) =>
      swapAxes(graph, graph.add('Gather', [swapAxes(graph, all), moments], { axis: 1 })),
    );
  select(signals.features, kept);
  const spectra = graph.add('Add', [
    graph.reshape(graph.add('Mul', [kept, graph.integer(SPECTRA_PER_FRAME)]), [-1, 1]),
    upTo(graph, graph.integer(SPECTRA_PER_FRAME)),
  ]);
  select(signals.harmonics, graph.add('Concat', [graph.reshape(spectra, [-1]), graph.integers([-1])], { axis: 0 }));

  const keptSoFar = graph.add('CumSum', [graph.add('Cast', [isKept], { to: DataType.INT64 }), graph.integer(0)]);
  const standIns = graph.add('Sub', [keptSoFar, graph.integer(1)]);
  graph.intercept(signals.waveform, (thinned) =>
    graph.reshape(graph.add('Gather', [graph.reshape(thinned, [-1, SAMPLES_PER_FRAME]), standIns]), [1, -1]),
  );

  const next = graph.add('Concat', [kept, graph.add('Shape', [isKept])], { axis: 0 });
  const gaps = graph.add('Sub', [graph.add('Slice', [next, graph.integers([1]), graph.add('Shape', [next])]), kept]);
  return graph.reshape(graph.toFloats(gaps), [1, 1, -1]);
}

/** Spreads the frames' weights over the `length` rows that a layer has for them, as a column. */
export function weightsOfRows(graph: Graph, frameWeights: string, length: string): string {
  const column = graph.reshape(frameWeights, [-1, 1]);
  const frames = graph.add('Div', [graph.add('Mul', [upTo(graph, length), lengthOf(graph, column)]), length]);
  return graph.add('Gather', [column, frames]);
}
