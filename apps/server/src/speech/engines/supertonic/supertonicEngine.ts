import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { Tensor } from 'onnxruntime-node';
import { z } from 'zod';
import type { Engine } from '../engine';
import { floatOutput, floatTensor, integerTensor, openSession } from '../onnxSession';
import { supertonicIds } from './supertonicIds';

/** Each step refines the sound further, at the same cost as the last. */
const STEPS = { standard: 5, high: 8 };

const configSchema = z.object({
  ae: z.object({ sample_rate: z.int(), base_chunk_size: z.int() }),
  ttl: z.object({ latent_dim: z.int(), chunk_compress_factor: z.int() }),
});

const tensorSchema = z
  .object({ dims: z.array(z.int()), data: z.array(z.array(z.array(z.number()))) })
  .transform(({ dims, data }) => floatTensor(data.flat(2), dims));
const styleSchema = z.object({ style_ttl: tensorSchema, style_dp: tensorSchema });

/** One text is spoken at a time, so no part of it is padding. */
function fullMask(length: number): Tensor {
  return floatTensor(new Float32Array(length).fill(1), [1, 1, length]);
}

function gaussian(): number {
  return Math.sqrt(-2 * Math.log(1 - Math.random())) * Math.cos(2 * Math.PI * Math.random());
}

/** Predicts how long the text takes to say, refines that much noise into speech, and decodes it. */
export async function loadSupertonic(folder: string): Promise<Engine> {
  const readJson = async (path: string): Promise<unknown> => JSON.parse(await readFile(join(folder, path), 'utf8'));
  const { ae, ttl } = configSchema.parse(await readJson('onnx/tts.json'));
  const index = z.array(z.int()).parse(await readJson('onnx/unicode_indexer.json'));
  const timer = await openSession(join(folder, 'onnx/duration_predictor.onnx'));
  const encoder = await openSession(join(folder, 'onnx/text_encoder.onnx'));
  const refiner = await openSession(join(folder, 'onnx/vector_estimator.onnx'));
  const decoder = await openSession(join(folder, 'onnx/vocoder.onnx'));
  const channels = ttl.latent_dim * ttl.chunk_compress_factor;
  const samplesPerFrame = ae.base_chunk_size * ttl.chunk_compress_factor;

  return {
    sampleRate: ae.sample_rate,
    async speak(text, { speaker, dialect, quality, rate }) {
      const ids = supertonicIds(text, dialect, index);
      if (ids.length === 0) return new Float32Array();
      const { style_ttl, style_dp } = styleSchema.parse(await readJson(`voice_styles/${speaker}.json`));
      const characters = { text_ids: integerTensor(ids, [1, ids.length]), text_mask: fullMask(ids.length) };

      const [seconds = 0] = floatOutput(await timer.run({ ...characters, style_dp }), 'duration');
      const sampleCount = Math.round((seconds / rate) * ae.sample_rate);
      const frames = Math.ceil(sampleCount / samplesPerFrame);
      const shape = [1, channels, frames];
      const guidance = {
        ...(await encoder.run({ ...characters, style_ttl })),
        style_ttl,
        text_mask: characters.text_mask,
        latent_mask: fullMask(frames),
        total_step: floatTensor([STEPS[quality]]),
      };

      let latent = floatTensor(Float32Array.from({ length: channels * frames }, gaussian), shape);
      for (let step = 0; step < STEPS[quality]; step++) {
        const refined = await refiner.run({ ...guidance, noisy_latent: latent, current_step: floatTensor([step]) });
        latent = floatTensor(floatOutput(refined, 'denoised_latent'), shape);
      }
      return floatOutput(await decoder.run({ latent }), 'wav_tts').subarray(0, sampleCount);
    },
    async release() {
      await Promise.all([timer, encoder, refiner, decoder].map((session) => session.release()));
    },
  };
}
