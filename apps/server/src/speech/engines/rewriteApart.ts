import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { siblingProgram } from '../../platform/siblingProgram';

/** Rewriting takes several times a model's size in memory, which a process of its own gives back in full. */
export async function rewriteApart(engine: 'piper' | 'kokoro', modelPath: string): Promise<void> {
  const { path, execArgv } = siblingProgram(import.meta.url, 'rewritingProcess');
  await promisify(execFile)(process.execPath, [...execArgv, path, engine, modelPath]);
}
