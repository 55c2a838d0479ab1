import { addAbortListener } from 'node:events';

/** Stops waiting when the signal aborts, for work that others share or that takes a while to stop. */
export function unlessAborted<Result>(work: Promise<Result>, signal: AbortSignal): Promise<Result> {
  return new Promise((resolve, reject) => {
    const listening = addAbortListener(signal, () => reject(signal.reason as Error));
    void work.then(resolve, reject).finally(() => listening[Symbol.dispose]());
  });
}
