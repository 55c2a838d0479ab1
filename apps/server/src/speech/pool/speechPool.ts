import { setTimeout } from 'node:timers/promises';
import type { Logger } from 'pino';
import { SPEECH_PROCESS_BYTES } from '../../platform/settings';
import { nextAssignment, type Core, type DueWork } from './assignment';
import type { SpeechRequest, Spoken } from './messages';
import { ProcessHandle, ProcessLost, type ProcessLimits } from './processHandle';
import { SpeedGauge } from './speedGauge';

const DEFAULT_LIMITS: ProcessLimits = { silenceMs: 120_000, memoryBytes: SPEECH_PROCESS_BYTES };
/** Past this, it is the text or the model that ends the processes. */
const MOST_ATTEMPTS = 4;
/** Keeps a process that cannot start from being started in a tight loop. */
const REPLACEMENT_DELAY_MS = 200;

export interface Ticket {
  /** When it is needed, in seconds since 1970. Its holder may change this while the work waits. */
  dueSec: number;
  signal: AbortSignal;
}

export function dueNow(): Ticket {
  return { dueSec: Date.now() / 1000, signal: new AbortController().signal };
}

interface PoolCore extends Core {
  process: ProcessHandle;
}

interface Work extends DueWork {
  ticket: Ticket;
  request: SpeechRequest;
  attempts: number;
  resolve: (spoken: Spoken) => void;
  reject: (error: unknown) => void;
}

/** Speaks phrases on single-threaded child processes, the first due first. A lost process is replaced and its work repeated. */
export class SpeechPool {
  closed = false;
  private readonly cores = new Set<PoolCore>();
  private readonly waiting = new Set<Work>();
  private readonly gauge = new SpeedGauge();
  private warmUps: SpeechRequest[] = [];

  constructor(
    readonly size: number,
    private readonly log: Pick<Logger, 'warn'>,
    private readonly limits: Partial<ProcessLimits> = {},
  ) {
    for (let count = 0; count < size; count++) void this.keepOneProcess();
  }

  speak(request: SpeechRequest, ticket: Ticket): Promise<Spoken> {
    // The same listener is added to a signal only once.
    ticket.signal.addEventListener('abort', this.dispatch);
    return new Promise((resolve, reject) => {
      this.waiting.add({ ticket, request, model: request.recipe.model, attempts: 0, resolve, reject });
      this.dispatch();
    });
  }

  /** Seconds of audio per second, on one process. */
  corePaceOf(model: string): number {
    return this.gauge.speedOf(model);
  }

  /** Has every process, and every later replacement, speak these once, so that their models are loaded. */
  async keepWarm(requests: SpeechRequest[]): Promise<void> {
    this.warmUps = requests;
    await Promise.all([...this.cores].map(({ process }) => this.warm(process)));
  }

  unload(model: string): void {
    for (const { process } of this.cores) process.unload(model);
  }

  async close(): Promise<void> {
    this.closed = true;
    for (const { process } of this.cores) process.kill('closed');
    this.dispatch();
    await Promise.all([...this.cores].map(({ process }) => process.ended));
  }

  private async keepOneProcess(): Promise<void> {
    while (!this.closed) {
      const process = new ProcessHandle({ ...DEFAULT_LIMITS, ...this.limits });
      const core = { process, held: new Set<Work>() };
      this.cores.add(core);
      await this.warm(process);
      const cause = await process.ended;
      this.cores.delete(core);
      if (this.closed) return;
      this.log.warn({ cause }, 'Replacing a speech process');
      await setTimeout(REPLACEMENT_DELAY_MS);
    }
  }

  private async warm(process: ProcessHandle): Promise<void> {
    // A model that fails here fails again when it is needed, and is repaired then.
    await Promise.allSettled(this.warmUps.map((request) => process.speak(request)));
    this.dispatch();
  }

  private readonly dispatch = (): void => {
    for (const work of this.waiting) {
      if (!this.closed && !work.ticket.signal.aborted) continue;
      this.waiting.delete(work);
      work.reject(work.ticket.signal.reason ?? new Error('The speech pool is closed'));
    }
    const cores = [...this.cores].filter(({ process }) => process.alive);
    for (let next; (next = nextAssignment([...this.waiting], cores));) void this.run(next.work, next.core);
  };

  private async run(work: Work, { held, process }: PoolCore): Promise<void> {
    this.waiting.delete(work);
    held.add(work);
    try {
      const spoken = await process.speak(work.request, work.ticket.signal);
      this.gauge.note(work.model, spoken);
      work.resolve(spoken);
    } catch (error) {
      if (error instanceof ProcessLost && ++work.attempts < MOST_ATTEMPTS) this.waiting.add(work);
      else work.reject(error);
    }
    held.delete(work);
    this.dispatch();
  }
}
