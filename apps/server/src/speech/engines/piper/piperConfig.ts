import { readFile } from 'node:fs/promises';
import { z } from 'zod';

const piperConfigSchema = z.object({
  audio: z.object({ sample_rate: z.int().positive() }),
  espeak: z.object({ voice: z.string() }),
  inference: z.object({ noise_scale: z.number(), length_scale: z.number(), noise_w: z.number() }),
  phoneme_type: z.enum(['espeak', 'text', 'pinyin']).default('espeak'),
  phoneme_id_map: z.record(z.string(), z.array(z.int())),
  /** Runs of symbols that the model learnt as one. */
  vowel_clusters: z.array(z.array(z.string())).nullish(),
  piper_version: z.string().nullish(),
  num_speakers: z.int().positive(),
  speaker_id_map: z.record(z.string(), z.int()).default({}),
});

export type PiperConfig = z.infer<typeof piperConfigSchema>;

export async function readPiperConfig(modelPath: string): Promise<PiperConfig> {
  return piperConfigSchema.parse(JSON.parse(await readFile(`${modelPath}.json`, 'utf8')));
}

export function speakerId({ speaker_id_map }: PiperConfig, speaker: string): number {
  const id = speaker ? speaker_id_map[speaker] : 0;
  if (id === undefined) throw new Error(`The model has no speaker "${speaker}"`);
  return id;
}
