import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { z } from 'zod';
import type { Engine } from '../engine';
import { openRewritten, type Rewriting } from '../graph/rewrittenModel';
import { SILENCE, STRETCHES } from '../graph/stages';
import { floatTensor, integerTensor, type Tensors } from '../onnxSession';
import { pacedEngine } from '../pacedEngine';
import { rewriteApart } from '../rewriteApart';
import { kokoroSounds } from './kokoroSounds';
import { STYLE_SIZE, styleFor, STYLES } from './kokoroStyles';

/** On the model's own scale. Such a frame is some 45 dB below speech, and so well within what is trimmed as silence. */
const SILENT_LOUDNESS = -3;

const tokenizerSchema = z.object({ model: z.object({ vocab: z.record(z.string(), z.int()) }) });

/** As much as fits: to the end, or else to a mark, a space, or the limit itself. */
const fittingPiece = new RegExp(`.{1,${STYLES}}$|.{1,${STYLES - 2}}[.,;:!?] |.{1,${STYLES - 1}} |.{${STYLES}}`, 'g');

export function kokoroInputs(ids: number[], style: Float32Array, rate: number, silence = SILENT_LOUDNESS): Tensors {
  return {
    input_ids: integerTensor(ids, [1, ids.length]),
    style: floatTensor(style, [1, STYLE_SIZE]),
    speed: floatTensor([rate]),
    [SILENCE]: floatTensor([silence]),
  };
}

/** Any style would do that gives an ordinary loudness. One of zeros gives a roar, which magnifies rounding errors. */
const TRIAL_STYLE = new Float32Array(STYLE_SIZE).map((_, index) => Math.sin(index ** 2) / 2);

export const kokoroRewriting: Rewriting = {
  write: (path) => rewriteApart('kokoro', path),
  trial: { ...kokoroInputs([0, 50, 43, 0], TRIAL_STYLE, 2, -Infinity), [STRETCHES]: floatTensor([1]) },
};

export async function loadKokoro(folder: string): Promise<Engine> {
  const { vocab } = tokenizerSchema.parse(JSON.parse(await readFile(join(folder, 'tokenizer.json'), 'utf8'))).model;
  return pacedEngine({
    session: await openRewritten(join(folder, 'onnx/model.onnx'), kokoroRewriting),
    sampleRate: 24_000,
    async symbolsOf(text, { dialect }) {
      const pieces = (await kokoroSounds(text, dialect)).match(fittingPiece) ?? [];
      return pieces.map((piece) => [0, ...Array.from(piece, (symbol) => vocab[symbol] ?? 0), 0]);
    },
    inputsFor: async (ids, { speaker, rate }) =>
      kokoroInputs(ids, await styleFor(folder, speaker, ids.length - 2), rate),
  });
}
