import { mkdir, open, readFile, rm, stat, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { waitForLock } from 'fs-native-extensions';
import { floatOutput, openSession, type Session, type Tensors } from '../onnxSession';
import { Graph } from './graph';
import { openStages } from './stagedSession';
import { SAMPLES, type Stage } from './stages';
import { writeStages } from './writeStages';

/** Raise it when a rewrite improves, so that copies made by earlier versions are made again. */
const REVISION = 1;
/** 60 dB below the sound, where MP3 coding adds a thousand times as much. */
const TOLERATED_ERROR = 1e-6;
const PLAN_FILE = 'plan.json';

export interface Rewriting {
  rewrite: (graph: Graph) => Stage[];
  /** A short input for which the model always gives the same samples. */
  trial: Tensors;
}

interface Plan {
  /** Tells apart the files and revisions that a copy can be made from. */
  origin: string;
  stages: Stage[];
  /** What the original model gives for the trial. */
  trialSamples: number[];
}

/** The samples among the outputs of a model, rewritten or not. */
export function samplesOf(session: Session, outputs: Tensors): Float32Array {
  return floatOutput(outputs, SAMPLES in outputs ? SAMPLES : (session.outputNames[0] ?? SAMPLES));
}

export function soundsTheSame(original: ArrayLike<number>, samples: Float32Array): boolean {
  const energy = samples.reduce((sum, sample) => sum + sample ** 2, 0);
  const error = samples.reduce((sum, sample, at) => sum + (sample - (original[at] ?? 0)) ** 2, 0);
  return samples.length === original.length && error <= energy * TOLERATED_ERROR;
}

async function writeCopy(path: string, folder: string, origin: string, { rewrite, trial }: Rewriting): Promise<void> {
  const graph = await Graph.read(path);
  const stages = rewrite(graph);
  await rm(folder, { recursive: true, force: true });
  await mkdir(folder);
  await writeStages(graph, stages, folder);
  const original = await openSession(path);
  const outputs = await original.run(trial).finally(() => original.release());
  const plan: Plan = { origin, stages, trialSamples: [...samplesOf(original, outputs)] };
  await writeFile(join(folder, PLAN_FILE), JSON.stringify(plan));
}

async function openCopy(folder: string, origin: string, trial: Tensors): Promise<Session> {
  const plan = JSON.parse(await readFile(join(folder, PLAN_FILE), 'utf8')) as Plan;
  if (plan.origin !== origin) throw new Error('The rewritten copy is out of date');
  const session = await openStages(folder, plan.stages);
  if (soundsTheSame(plan.trialSamples, samplesOf(session, await session.run(trial)))) return session;
  await session.release();
  throw new Error('The rewritten copy does not sound like the original');
}

async function openOrWriteCopy(path: string, rewriting: Rewriting): Promise<Session> {
  const folder = `${path}.rewritten`;
  const { size, mtimeMs } = await stat(path);
  const origin = [REVISION, size, mtimeMs].join();
  const openExisting = (): Promise<Session> => openCopy(folder, origin, rewriting.trial);
  return openExisting().catch(async () => {
    const lock = await open(`${folder}.lock`, 'a+');
    // The process that held the lock may have written the copy meanwhile.
    return waitForLock(lock.fd)
      .then(openExisting)
      .catch(() => writeCopy(path, folder, origin, rewriting).then(openExisting))
      .finally(() => lock.close());
  });
}

/**
 * Opens a faster copy of a model, which is written beside it once and compared with it at every load. Where there
 * can be none, because the model is built in another way or its folder is read-only, it opens the model as it is.
 */
export function openRewritten(path: string, rewriting: Rewriting): Promise<Session> {
  return openOrWriteCopy(path, rewriting).catch(async (error: unknown) => {
    const session = await openSession(path);
    process.emitWarning(`${path} runs as it is, which is slower. ${String(error)}`);
    return session;
  });
}
