import { AsyncLocalStorage } from 'node:async_hooks';
import { setImmediate } from 'node:timers/promises';

interface Turn {
  urgent: boolean;
  signal: AbortSignal;
}

const current = new AsyncLocalStorage<Turn & { waitedMs: number }>();
let urgentWork: Promise<unknown> = Promise.resolve();

/** Runs work that shares this process's one core, and measures the time for which it had the core. */
export async function takeTurn<Result>(
  turn: Turn,
  work: () => Promise<Result>,
): Promise<{ result: Result; busySec: number }> {
  const state = { ...turn, waitedMs: 0 };
  const startedAt = performance.now();
  const running = current.run(state, work);
  if (turn.urgent) urgentWork = Promise.allSettled([running]);
  const result = await running;
  return { result, busySec: (performance.now() - startedAt - state.waitedMs) / 1000 };
}

/** Called between the steps of a model: ordinary work waits here for urgent work, and cancelled work ends here. */
export async function giveWay(): Promise<void> {
  const turn = current.getStore();
  if (!turn) return;
  // Lets the messages in that came during the last step.
  await setImmediate();
  if (!turn.urgent) {
    const pausedAt = performance.now();
    await urgentWork;
    turn.waitedMs += performance.now() - pausedAt;
  }
  turn.signal.throwIfAborted();
}
