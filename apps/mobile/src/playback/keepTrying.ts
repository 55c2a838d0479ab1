import { isRefusal, Unreachable } from '../api';
import { useConnectionStore } from '../stores';

const RETRY_MS = 2000;
const MOST_REFUSALS = 3;

// Android stops timers in the background, where the returning connection ends the wait.
function nextChance(withinMs: number): Promise<void> {
  return new Promise((resolve) => {
    const timer = setTimeout(finish, withinMs);
    const unsubscribe = useConnectionStore.subscribe(({ offline }) => offline || finish());
    function finish(): void {
      clearTimeout(timer);
      unsubscribe();
      resolve();
    }
  });
}

/** Repeats a call for as long as the server is out of reach. Once aborted, it rejects and never answers. */
export async function keepTrying<Result>(call: () => Promise<Result>, signal: AbortSignal): Promise<Result> {
  let refusals = 0;
  while (!signal.aborted) {
    const retryAt = Date.now() + RETRY_MS;
    try {
      const result = await call();
      if (!signal.aborted) return result;
    } catch (error) {
      const mayPass = isRefusal(error, 'SERVER_ERROR', 'RATE_LIMITED') && (refusals += 1) < MOST_REFUSALS;
      if (!mayPass && !(error instanceof Unreachable)) throw error;
      if (Date.now() < retryAt) await nextChance(retryAt - Date.now());
    }
  }
  throw new Error('The answer is no longer wanted');
}
