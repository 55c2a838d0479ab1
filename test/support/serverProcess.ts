import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { setTimeout as pause } from 'node:timers/promises';

export const checkout = join(import.meta.dirname, '../..');

export const temporaryFolder = () => mkdtempSync(join(tmpdir(), 'earmark-'));

export type ServerProcess = Awaited<ReturnType<typeof runServer>>;

/** Runs Node with these arguments until /health answers. If it exits first, rejects with what it printed. */
export async function runServer(args: string[], settings: Record<string, string>, cwd = checkout) {
  const url = `http://127.0.0.1:${settings.PORT}`;
  const child = spawn(process.execPath, args, { cwd, env: { ...process.env, ...settings } });
  let output = '';
  let running = true;
  for (const stream of [child.stdout, child.stderr]) stream.on('data', (text) => (output += text));
  const closed = once(child, 'close').finally(() => (running = false));

  const isHealthy = () =>
    fetch(`${url}/health`).then(
      ({ ok }) => ok,
      () => false,
    );
  while (!(await isHealthy())) {
    if (!running) throw new Error(output);
    await pause(100);
  }

  return {
    url,
    output: () => output,
    async stop(signal: NodeJS.Signals = 'SIGTERM') {
      child.kill(signal);
      const [exitCode] = await closed;
      return exitCode;
    },
  };
}

export function runLauncher(flags: string[], settings: Record<string, string>) {
  return runServer(['--import', 'tsx', 'dev/start.ts', ...flags], settings);
}
