import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { programPath } from '../../platform/programs';

/** Rewriting takes several times a model's size in memory, which a process of its own gives back in full. */
export async function rewriteApart(engine: 'piper' | 'kokoro', modelPath: string): Promise<void> {
  await promisify(execFile)(process.execPath, [programPath('rewritingProcess'), engine, modelPath]);
}
