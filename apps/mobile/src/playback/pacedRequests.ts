import { isRefusal, Unreachable } from '../api';

const RETRY_MS = 2000;
const MOST_REFUSALS = 5;

type Fetch<Result> = (signal: AbortSignal) => Promise<Result>;

/** Named requests that may be asked for at any time. Each runs once at a time, and no more often than its interval. */
export class PacedRequests {
  private readonly runs = new Map<string, { beganAt: number; underWay?: AbortController; unanswered?: boolean }>();
  private refusals = 0;

  constructor(private readonly onFailed: (error: unknown) => void) {}

  run<Result>(name: string, intervalMs: number, fetch: Fetch<Result>, take?: (result: Result) => void): void {
    const last = this.runs.get(name);
    if (last && (last.underWay || Date.now() - last.beganAt < (last.unanswered ? RETRY_MS : intervalMs))) return;
    const beganAt = Date.now();
    const underWay = new AbortController();
    this.runs.set(name, { beganAt, underWay });
    fetch(underWay.signal).then(
      (result) => {
        if (underWay.signal.aborted) return;
        this.runs.set(name, { beganAt });
        this.refusals = 0;
        take?.(result);
      },
      (error: unknown) => {
        if (underWay.signal.aborted) return;
        this.runs.set(name, { beganAt, unanswered: true });
        const mayPass = isRefusal(error, 'SERVER_ERROR', 'RATE_LIMITED') && (this.refusals += 1) < MOST_REFUSALS;
        if (!mayPass && !(error instanceof Unreachable)) this.onFailed(error);
      },
    );
  }

  /** Abandons what is under way, and lets each request run again at once. */
  reset(except?: string): void {
    for (const [name, { underWay }] of this.runs) {
      if (name === except) continue;
      underWay?.abort();
      this.runs.delete(name);
    }
  }
}
