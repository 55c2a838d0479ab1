import type { Engine, PacedRun, PacedSpeech, VoiceRecipe } from './engine';
import { samplesOf } from './graph/rewrittenModel';
import { DURATIONS, STRETCHES } from './graph/stages';
import { joinSamples } from './joinSamples';
import { floatOutput, floatTensor, type Session, type Tensors } from './onnxSession';

/** A model that is told the length of each symbol, once rewritten. */
interface SymbolModel {
  session: Session;
  sampleRate: number;
  /** The ids of a text's symbols, in as many pieces as the model needs. Each piece ends with one closing id. */
  symbolsOf: (text: string, recipe: VoiceRecipe) => Promise<number[][]>;
  inputsFor: (ids: number[], recipe: VoiceRecipe) => Tensors | Promise<Tensors>;
}

/** How many symbols there are up to the end of each run. A word has as many whatever follows it, or very nearly. */
function countSymbols({ symbolsOf }: SymbolModel, runs: PacedRun[], recipe: VoiceRecipe): Promise<number[]> {
  let text = '';
  return Promise.all(
    runs.map(async (run, index) =>
      index === runs.length - 1 ? Infinity : (await symbolsOf((text += run.text), recipe)).flat().length - 1,
    ),
  );
}

async function speakPaced(model: SymbolModel, runs: PacedRun[], recipe: VoiceRecipe): Promise<PacedSpeech> {
  const { session, symbolsOf, inputsFor } = model;
  const counts = await countSymbols(model, runs, recipe);
  const stretchOf = (symbol: number): number => runs[counts.findIndex((count) => symbol < count)]?.stretch ?? 1;
  const pieces: Float32Array[] = [];
  const symbolStarts = [0];
  let position = 0;
  for (const ids of await symbolsOf(runs.map(({ text }) => text).join(''), recipe)) {
    const stretches = Float32Array.from(ids, (_, index) => stretchOf(symbolStarts.length - 1 + index));
    const outputs = await session.run({ ...(await inputsFor(ids, recipe)), [STRETCHES]: floatTensor(stretches) });
    const samples = samplesOf(session, outputs);
    const durations = DURATIONS in outputs ? floatOutput(outputs, DURATIONS) : stretches;
    const frames = durations.reduce((sum, duration) => sum + duration, 0);
    for (const duration of durations) symbolStarts.push((position += (duration / frames) * samples.length));
    pieces.push(samples);
  }
  return { samples: joinSamples(pieces), runEnds: counts.map((count) => symbolStarts[Math.max(0, count)] ?? position) };
}

export function pacedEngine(model: SymbolModel): Engine {
  const { session, sampleRate } = model;
  return {
    sampleRate,
    speak: async (text, recipe) => (await speakPaced(model, [{ text, stretch: 1 }], recipe)).samples,
    speakPaced: session.inputNames.includes(STRETCHES) ? (runs, recipe) => speakPaced(model, runs, recipe) : undefined,
    release: () => session.release(),
  };
}
