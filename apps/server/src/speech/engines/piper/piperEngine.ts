import type { Engine } from '../engine';
import { openRewritten, type Rewriting } from '../graph/rewrittenModel';
import { STRETCHES } from '../graph/stages';
import { floatTensor, integerTensor, type Tensors } from '../onnxSession';
import { pacedEngine } from '../pacedEngine';
import { rewriteApart } from '../rewriteApart';
import { readPiperConfig, speakerId } from './piperConfig';
import { piperIds } from './piperIds';

/** "Hello" in the ids that most models share. Any ids would do. */
const TRIAL_IDS = [1, 0, 20, 0, 59, 0, 24, 0, 27, 0, 2];

export function piperInputs(
  ids: number[],
  scales: [noise: number, length: number, lengthNoise: number],
  speaker = 0,
): Tensors {
  return {
    input: integerTensor(ids, [1, ids.length]),
    input_lengths: integerTensor([ids.length]),
    scales: floatTensor(scales),
    sid: integerTensor([speaker]),
  };
}

export const piperRewriting: Rewriting = {
  write: (path) => rewriteApart('piper', path),
  trial: { ...piperInputs(TRIAL_IDS, [0, 1, 0]), [STRETCHES]: floatTensor([1]) },
};

export async function loadPiper(modelPath: string): Promise<Engine> {
  const config = await readPiperConfig(modelPath);
  const { noise_scale, length_scale, noise_w } = config.inference;
  return pacedEngine({
    session: await openRewritten(modelPath, piperRewriting),
    sampleRate: config.audio.sample_rate,
    symbolsOf: async (text) => [await piperIds(text, config)].filter((ids) => ids.length > 0),
    inputsFor: (ids, { rate, speaker }) =>
      piperInputs(ids, [noise_scale, length_scale / rate, noise_w], speakerId(config, speaker)),
  });
}
