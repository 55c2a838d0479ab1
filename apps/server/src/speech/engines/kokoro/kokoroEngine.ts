import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { z } from 'zod';
import type { Engine } from '../engine';
import { openRewritten, type Rewriting } from '../graph/rewrittenModel';
import { STRETCHES } from '../graph/stages';
import { floatTensor, integerTensor, type Tensors } from '../onnxSession';
import { pacedEngine } from '../pacedEngine';
import { rewriteApart } from '../rewriteApart';
import { kokoroSounds } from './kokoroSounds';
import { STYLE_SIZE, styleFor, STYLES } from './kokoroStyles';

const tokenizerSchema = z.object({ model: z.object({ vocab: z.record(z.string(), z.int()) }) });

/** As much as fits: to the end, or else to a mark, a space, or the limit itself. */
const fittingPiece = new RegExp(`.{1,${STYLES}}$|.{1,${STYLES - 2}}[.,;:!?] |.{1,${STYLES - 1}} |.{${STYLES}}`, 'g');

export function kokoroInputs(ids: number[], style: Float32Array, rate: number): Tensors {
  return {
    input_ids: integerTensor(ids, [1, ids.length]),
    style: floatTensor(style, [1, STYLE_SIZE]),
    speed: floatTensor([rate]),
  };
}

export const kokoroRewriting: Rewriting = {
  write: (path) => rewriteApart('kokoro', path),
  trial: { ...kokoroInputs([0, 50, 43, 0], new Float32Array(STYLE_SIZE), 2), [STRETCHES]: floatTensor([1]) },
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
