import { extname } from 'node:path';
import { fileURLToPath } from 'node:url';

export interface Program {
  path: string;
  execArgv: string[];
}

/** On Node 20, a plain `--import tsx` registers it on the main thread only. */
function typeScriptLoader(): string[] {
  const source = `import { register } from ${JSON.stringify(import.meta.resolve('tsx/esm/api'))}; register();`;
  return ['--import', `data:text/javascript,${encodeURIComponent(source)}`];
}

/** Finds the entry of a thread or child process beside the calling module, in the sources or in the built package. */
export function siblingProgram(callerUrl: string, name: string): Program {
  const extension = extname(callerUrl);
  const path = fileURLToPath(new URL(name + extension, callerUrl));
  return { path, execArgv: extension === '.ts' ? typeScriptLoader() : [] };
}
