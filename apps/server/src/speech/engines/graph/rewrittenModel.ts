import { readFile, stat } from 'node:fs/promises';
import { join } from 'node:path';
import { z } from 'zod';
import { floatOutput, openSession, type Session, type Tensors } from '../onnxSession';
import { openStages } from './stagedSession';
import { SAMPLES, stageSchema } from './stages';

/** Raise it when a rewrite changes, so that copies made by earlier versions are made again. */
const REVISION = 7;
/** 60 dB below the sound, where MP3 coding adds a thousand times as much. */
const TOLERATED_ERROR = 1e-6;

export interface Rewriting {
  write: (path: string) => Promise<void>;
  /** A short input for which the model always gives the same samples. */
  trial: Tensors;
}

const planSchema = z.strictObject({
  /** Tells apart the files and revisions that a copy can be made from. */
  origin: z.string(),
  stages: z.array(stageSchema),
  /** What the original model gives for the trial. */
  trialSamples: z.array(z.number()),
});
export type Plan = z.infer<typeof planSchema>;

/** The samples among the outputs of a model, rewritten or not. */
export function samplesOf(session: Session, outputs: Tensors): Float32Array {
  return floatOutput(outputs, SAMPLES in outputs ? SAMPLES : (session.outputNames[0] ?? SAMPLES));
}

export function soundsTheSame(original: ArrayLike<number>, samples: Float32Array): boolean {
  const energy = samples.reduce((sum, sample) => sum + sample ** 2, 0);
  const error = samples.reduce((sum, sample, at) => sum + (sample - (original[at] ?? 0)) ** 2, 0);
  return samples.length === original.length && error <= energy * TOLERATED_ERROR;
}

export async function locateCopy(path: string): Promise<{ folder: string; planFile: string; origin: string }> {
  const folder = `${path}.rewritten`;
  const { size, mtimeMs } = await stat(path);
  return { folder, planFile: join(folder, 'plan.json'), origin: [REVISION, size, mtimeMs].join() };
}

export async function openCopy(path: string, trial: Tensors): Promise<Session> {
  const { folder, planFile, origin } = await locateCopy(path);
  const plan = planSchema.parse(JSON.parse(await readFile(planFile, 'utf8')));
  if (plan.origin !== origin) throw new Error('The rewritten copy is out of date');
  const session = await openStages(folder, plan.stages);
  if (soundsTheSame(plan.trialSamples, samplesOf(session, await session.run(trial)))) return session;
  await session.release();
  throw new Error('The rewritten copy does not sound like the original');
}

/**
 * Opens a faster copy of a model, which is written beside it once and compared with it at every load. Where there
 * can be none, because the model is built in another way or its folder is read-only, it opens the model as it is.
 */
export async function openRewritten(path: string, { write, trial }: Rewriting): Promise<Session> {
  try {
    return await openCopy(path, trial).catch(() => write(path).then(() => openCopy(path, trial)));
  } catch (error) {
    const session = await openSession(path);
    process.emitWarning(`${path} runs as it is, which is slower. ${String(error)}`);
    return session;
  }
}
