import { mkdir, open, rm, writeFile } from 'node:fs/promises';
import { waitForLock } from 'fs-native-extensions';
import { openSession, type Tensors } from '../onnxSession';
import { Graph } from './graph';
import { locateCopy, openCopy, samplesOf, type Plan } from './rewrittenModel';
import type { Stage } from './stages';
import { writeStages } from './writeStages';

type Rewrite = (graph: Graph) => Stage[];

async function writeAfresh(path: string, rewrite: Rewrite, trial: Tensors): Promise<void> {
  const { folder, planFile, origin } = await locateCopy(path);
  const graph = await Graph.read(path);
  const stages = rewrite(graph);
  await rm(folder, { recursive: true, force: true });
  await mkdir(folder);
  await writeStages(graph, stages, folder);
  const original = await openSession(path);
  const outputs = await original.run(trial).finally(() => original.release());
  const plan: Plan = { origin, stages, trialSamples: [...samplesOf(original, outputs)] };
  await writeFile(planFile, JSON.stringify(plan));
}

/** Writes a model's rewritten copy, unless another process did so while this one waited for the lock. */
export async function writeCopy(path: string, rewrite: Rewrite, trial: Tensors): Promise<void> {
  const lock = await open(`${(await locateCopy(path)).folder}.lock`, 'a+');
  try {
    await waitForLock(lock.fd);
    await openCopy(path, trial).then(
      (session) => session.release(),
      () => writeAfresh(path, rewrite, trial),
    );
  } finally {
    await lock.close();
  }
}
