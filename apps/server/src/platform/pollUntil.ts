import { setTimeout as sleep } from 'node:timers/promises';

/** Waits for a worker's result, which may come from another machine. Gives the last reading if time runs out. */
export async function pollUntil<Value>(
  read: () => Promise<Value>,
  isDone: (value: Value) => boolean,
  limitSec: number,
): Promise<Value> {
  const deadline = performance.now() + limitSec * 1000;
  for (let pauseMs = 15; ; pauseMs = Math.min(pauseMs * 1.15, 250)) {
    const value = await read();
    if (isDone(value) || performance.now() >= deadline) return value;
    await sleep(pauseMs);
  }
}
