import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { z } from 'zod';
import { kokoroSounds } from '../phonemes/kokoro/kokoroSounds';
import type { Engine } from './engine';
import { joinSamples } from './joinSamples';
import { floatOutput, floatTensor, integerTensor, openSession } from './onnxSession';

/** A voice file holds one style for each length of input, and the model takes nothing longer. */
const STYLES = 510;
const STYLE_SIZE = 256;

const tokenizerSchema = z.object({ model: z.object({ vocab: z.record(z.string(), z.int()) }) });

/** As much as fits: to the end, or else to a mark, a space, or the limit itself. */
const fittingPiece = new RegExp(`.{1,${STYLES}}$|.{1,${STYLES - 2}}[.,;:!?] |.{1,${STYLES - 1}} |.{${STYLES}}`, 'g');

async function readStyle(path: string, symbolCount: number): Promise<Float32Array> {
  const styles = new Float32Array(new Uint8Array(await readFile(path)).buffer);
  if (styles.length !== STYLES * STYLE_SIZE) throw new Error(`${path} is not a Kokoro voice`);
  return styles.slice((symbolCount - 1) * STYLE_SIZE, symbolCount * STYLE_SIZE);
}

export async function loadKokoro(folder: string): Promise<Engine> {
  const { vocab } = tokenizerSchema.parse(JSON.parse(await readFile(join(folder, 'tokenizer.json'), 'utf8'))).model;
  const session = await openSession(join(folder, 'onnx/model.onnx'));
  return {
    sampleRate: 24_000,
    async speak(text, { speaker, dialect, rate }) {
      const sounds = Array.from(await kokoroSounds(text, dialect)).filter((symbol) => symbol in vocab);
      const spoken: Float32Array[] = [];
      for (const piece of sounds.join('').match(fittingPiece) ?? []) {
        const ids = [0, ...Array.from(piece, (symbol) => vocab[symbol] ?? 0), 0];
        const outputs = await session.run({
          input_ids: integerTensor(ids, [1, ids.length]),
          style: floatTensor(await readStyle(join(folder, `voices/${speaker}.bin`), piece.length), [1, STYLE_SIZE]),
          speed: floatTensor([rate]),
        });
        spoken.push(floatOutput(outputs, 'waveform'));
      }
      return joinSamples(spoken);
    },
    release: () => session.release(),
  };
}
