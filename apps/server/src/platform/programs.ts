import { createRequire } from 'node:module';

/**
 * The entry of a thread or child process. They always run from the build, with none of the parent's Node options:
 * a TypeScript loader would cost each of them seconds and 130 MB.
 */
export function programPath(name: `${string}${'Thread' | 'Process'}`): string {
  return createRequire(import.meta.url).resolve(`#programs/${name}`);
}
