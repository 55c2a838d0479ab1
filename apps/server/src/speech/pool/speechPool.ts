import { setTimeout } from 'node:timers/promises';
import type { Logger } from 'pino';
import { SPEECH_PROCESS_BYTES } from '../../platform/settings';
import { FairQueue, type Claim } from './fairQueue';
import type { SpeechRequest, Spoken } from './messages';
import { ProcessHandle, ProcessLost, type ProcessLimits } from './processHandle';
import { SpeedGauge } from './speedGauge';
import { shortestSpokenSec } from './spokenLength';

const DEFAULT_LIMITS: ProcessLimits = { silenceMs: 120_000, memoryBytes: SPEECH_PROCESS_BYTES };
/** Past this, it is the text or the model that ends the processes. */
const MOST_ATTEMPTS = 4;
/** Keeps a process that cannot start from being started in a tight loop. */
const REPLACEMENT_DELAY_MS = 200;

export interface Ticket extends Pick<Claim, 'accountId' | 'dueSec'> {
  signal?: AbortSignal;
}

interface Job extends Claim, Ticket {
  request: SpeechRequest;
  attempts: number;
  resolve: (spoken: Spoken) => void;
  reject: (error: unknown) => void;
}

/** Speaks utterances on single-threaded child processes, replacing any that is lost and repeating its work. */
export class SpeechPool {
  closed = false;
  private readonly processes = new Set<ProcessHandle>();
  private readonly queue = new FairQueue<Job>();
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
    const { model } = request.recipe;
    const costSec = shortestSpokenSec(request.runs) / this.gauge.speedOf(model);
    // The same listener is added to a signal only once.
    ticket.signal?.addEventListener('abort', this.dispatch);
    return new Promise((resolve, reject) => {
      this.queue.add({ ...ticket, request, model, urgent: request.urgent, costSec, attempts: 0, resolve, reject });
      this.dispatch();
    });
  }

  /** Seconds of audio per second, if every process spoke with this model. */
  paceOf(model: string): number {
    return this.gauge.speedOf(model) * this.size;
  }

  /** Has every process, and every later replacement, speak these once, so that their models are loaded. */
  async keepWarm(requests: SpeechRequest[]): Promise<void> {
    this.warmUps = requests;
    await Promise.all([...this.processes].map((process) => this.warm(process)));
  }

  unload(model: string): void {
    for (const process of this.processes) process.unload(model);
  }

  async close(): Promise<void> {
    this.closed = true;
    for (const process of this.processes) process.kill('closed');
    this.dispatch();
    await Promise.all([...this.processes].map((process) => process.ended));
  }

  private async keepOneProcess(): Promise<void> {
    while (!this.closed) {
      const process = new ProcessHandle({ ...DEFAULT_LIMITS, ...this.limits });
      this.processes.add(process);
      await this.warm(process);
      const cause = await process.ended;
      this.processes.delete(process);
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
    for (const job of this.queue.withdraw(({ signal }) => this.closed || signal?.aborted === true)) {
      job.reject(job.signal?.reason ?? new Error('The speech pool is closed'));
    }
    for (let match = this.nextMatch(); match; match = this.nextMatch()) void this.run(match.job, match.process);
  };

  private nextMatch(): { job: Job; process: ProcessHandle } | undefined {
    const matches = [...this.processes].flatMap((process) => {
      const job = process.interruptible ? this.queue.peek((model) => process.hasRoomFor(model)) : undefined;
      return job && (process.idle || job.urgent) ? [{ job, process }] : [];
    });
    const loaded = matches.filter(({ job, process }) => process.holds(job.model));
    const best = loaded.length > 0 ? loaded : matches;
    return best.find(({ process }) => process.idle) ?? best[0];
  }

  private async run(job: Job, process: ProcessHandle): Promise<void> {
    this.queue.start(job);
    try {
      const spoken = await process.speak(job.request, job.signal);
      this.gauge.note(job.model, spoken);
      job.resolve(spoken);
    } catch (error) {
      if (error instanceof ProcessLost && ++job.attempts < MOST_ATTEMPTS) this.queue.add(job);
      else job.reject(error);
    }
    this.queue.finish(job);
    this.dispatch();
  }
}
