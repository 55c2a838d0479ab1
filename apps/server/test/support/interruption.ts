import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { expect, onTestFinished } from 'vitest';
import type { Listener } from '../../../../test/support/listener';
import { descendantsOf, liveProcesses } from '../../../../test/support/processes';
import { checkout } from '../../../../test/support/serverProcess';
import { decodeMp3 } from './sound';
import { fetchBytes, secondsUsed } from './testServer';

/** Long enough that eSpeak is still speaking it seconds after it becomes playable. */
export const LONG_READ_WORDS = 3000;

/** Runs the production entry until the test ends. */
export function spawnServer(environment: Record<string, string>) {
  const env = { ...process.env, ...environment };
  const child = spawn(process.execPath, ['apps/server/dist/main.js'], { cwd: checkout, env });
  let output = '';
  for (const stream of [child.stdout, child.stderr]) stream.on('data', (text) => (output += text));
  const exitCode = once(child, 'close').then(([code]) => code);

  function stop(signal: NodeJS.Signals) {
    child.kill(signal);
    return exitCode;
  }
  onTestFinished(() => stop('SIGKILL'));

  const server = {
    pid: child.pid,
    stop,
    exitCode,
    output: () => output,
    speechProcesses: () =>
      descendantsOf(child.pid)
        .filter(({ command }) => command.includes('speechProcess'))
        .map(({ pid }) => pid),
    async started() {
      await expect.poll(() => output).toContain('"msg":"started"');
      return server;
    },
  };
  return server;
}

export async function expectEnded(pids: number[]) {
  expect(pids).not.toEqual([]);
  await expect.poll(() => liveProcesses().filter(({ pid }) => pids.includes(pid))).toEqual([]);
}

/** The listener's only article is ready with each sentence once, was charged once, and left a single file. */
export async function expectSpokenOnce(server, listener: Listener, articleId: string) {
  const article = await listener.settled(articleId);
  expect(article.state).toBe('ready');
  const { id, sentences, durationSec, fileUrl } = await listener.api.get(`/audio/${article.audio.id}`);

  const spoken = sentences.slice(1).map(({ block, from, to }) => article.blocks[block].text.slice(from, to).trim());
  expect(spoken.join(' ')).toBe(article.text.replaceAll('\n\n', ' '));
  const silentTailSec = (await decodeMp3(await fetchBytes(fileUrl))).seconds - sentences.at(-1).endSec;
  expect(silentTailSec).toBeGreaterThanOrEqual(0);
  expect(silentTailSec).toBeLessThan(1);

  expect(await secondsUsed(listener)).toBe(durationSec);
  await expect.poll(() => server.filesOf(listener)).toEqual([`${id}/whole.mp3`]);
  return { sentences, fileUrl };
}
