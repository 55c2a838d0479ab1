import { getPriority } from 'node:os';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { descendantsOf } from '../../../../../test/support/processes';
import { basicRecipe } from '../../../test/support/recordings';
import { speechSecOf } from '../sound/clip';
import type { ProcessLimits } from './processHandle';
import { SpeechPool } from './speechPool';

const SENTENCE = 'The last ferry leaves the island at ten past six.';

const speechPids = () =>
  descendantsOf(process.pid)
    .filter(({ command }) => command.includes('speechProcess'))
    .map(({ pid }) => pid);

async function startPool(limits: Partial<ProcessLimits> = {}) {
  const warn = vi.fn();
  const pool = new SpeechPool(1, { warn }, limits);
  onTestFinished(() => pool.close());
  const [pid = NaN] = speechPids();
  async function say({ signal = new AbortController().signal, recipe = basicRecipe, urgent = false } = {}) {
    const request = { recipe, runs: [{ text: SENTENCE, emphasised: false }], silences: { beforeSec: 0, afterSec: 0 } };
    return speechSecOf(await pool.speak(request, { dueSec: urgent ? 0 : 60, signal }));
  }
  return { pool, warn, pid, say, wholeSec: await say() };
}

describe('the pool of speech processes', () => {
  it('runs them at a lower priority, so that the API stays quick', async () => {
    const { pid } = await startPool();
    expect(getPriority(pid)).toBeGreaterThanOrEqual(10);
  });

  it('speaks a sentence again when its process is killed', async () => {
    const { pid, say, wholeSec, warn } = await startPool();
    process.kill(pid, 'SIGSTOP');
    const saying = say();
    process.kill(pid, 'SIGKILL');
    expect(await saying).toBeCloseTo(wholeSec, 1);
    expect(warn).toHaveBeenCalledExactlyOnceWith({ cause: 'SIGKILL' }, expect.any(String));
  });

  it('replaces a process that hangs', async () => {
    const { pid, say, wholeSec, warn } = await startPool();
    process.kill(pid, 'SIGSTOP');
    vi.useFakeTimers({ toFake: ['setTimeout'] });
    const saying = say();
    vi.runOnlyPendingTimers().useRealTimers();
    expect(await saying).toBeCloseTo(wholeSec, 1);
    expect(warn).toHaveBeenCalledExactlyOnceWith({ cause: 'not answering' }, expect.any(String));
  });

  it('replaces a process past its memory ceiling once it has answered', async () => {
    const { pid, say, wholeSec } = await startPool({ memoryBytes: 1 });
    expect(await say()).toBeCloseTo(wholeSec, 1);
    expect(speechPids()).not.toContain(pid);
  });

  it.each(['SIGINT', 'SIGTERM'])('keeps speaking through %s, so that the server can drain', async (signal) => {
    const { pid, say } = await startPool();
    process.kill(pid, signal);
    await say();
    expect(speechPids()).toEqual([pid]);
  });

  it('reports what an engine threw and carries on', async () => {
    const { pid, say } = await startPool();
    await expect(say({ recipe: { ...basicRecipe, dialect: 'martian' } })).rejects.toThrow('martian');
    expect(await say()).toBeGreaterThan(1);
    expect(speechPids()).toEqual([pid]);
  });

  it('speaks urgent work before work that was queued earlier', async () => {
    const { say } = await startPool();
    const finished: boolean[] = [];
    await Promise.all([false, false, false, true].map((urgent) => say({ urgent }).then(() => finished.push(urgent))));
    expect(finished.indexOf(true)).toBeLessThanOrEqual(1);
  });

  it('drops aborted work without waiting for a process', async () => {
    const { pid, say } = await startPool();
    process.kill(pid, 'SIGSTOP');
    const running = say();
    const aborter = new AbortController();
    const queued = say({ signal: aborter.signal });
    aborter.abort(new Error('Deleted'));
    await expect(queued).rejects.toThrow('Deleted');
    process.kill(pid, 'SIGCONT');
    await running;
  });

  it('leaves no process and no waiting caller when it closes', async () => {
    const { pool, say } = await startPool();
    const outcomes = Promise.allSettled([say(), say()]);
    await pool.close();
    expect(speechPids()).toEqual([]);
    expect((await outcomes)[1]?.status).toBe('rejected');
  });
});
