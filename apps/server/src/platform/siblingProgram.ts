import { createRequire } from 'node:module';
import { extname } from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';

export interface Program {
  path: string;
  execArgv: string[];
}

/** Finds the entry of a thread or child process beside the calling module, in the sources or in the built package. */
export function siblingProgram(callerUrl: string, name: string): Program {
  const extension = extname(callerUrl);
  const path = fileURLToPath(new URL(name + extension, callerUrl));
  if (extension !== '.ts') return { path, execArgv: [] };
  return { path, execArgv: ['--import', pathToFileURL(createRequire(callerUrl).resolve('tsx')).href] };
}
