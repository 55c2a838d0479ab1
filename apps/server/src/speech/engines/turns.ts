import { AsyncLocalStorage } from 'node:async_hooks';
import { setImmediate } from 'node:timers/promises';

interface Turn {
  /** A busy process is sent work only when that is more pressing, so the highest number goes first. */
  id: number;
  signal: AbortSignal;
}

const current = new AsyncLocalStorage<Turn & { waitedMs: number }>();
const unfinished = new Map<number, Promise<unknown>>();

/** Runs work that shares this process's one core, and measures the time for which it had the core. */
export async function takeTurn<Result>(
  turn: Turn,
  work: () => Promise<Result>,
): Promise<{ result: Result; busySec: number }> {
  const state = { ...turn, waitedMs: 0 };
  const startedAt = performance.now();
  const running = current.run(state, work).finally(() => unfinished.delete(turn.id));
  unfinished.set(turn.id, running);
  const result = await running;
  return { result, busySec: (performance.now() - startedAt - state.waitedMs) / 1000 };
}

function workAheadOf({ id }: Turn): Promise<unknown> | undefined {
  return [...unfinished].find(([other]) => other > id)?.[1];
}

/** Called between the steps of a model: work waits here for more pressing work, and cancelled work ends here. */
export async function giveWay(): Promise<void> {
  const turn = current.getStore();
  if (!turn) return;
  const pausedAt = performance.now();
  // Lets the messages in that came during the last step.
  await setImmediate();
  for (let ahead = workAheadOf(turn); ahead; ahead = workAheadOf(turn)) await Promise.allSettled([ahead]);
  turn.waitedMs += performance.now() - pausedAt;
  turn.signal.throwIfAborted();
}
