import { fork, type ChildProcess } from 'node:child_process';
import { programPath } from '../../platform/programs';
import { MODELS_PER_PROCESS, type Command, type Reply, type SpeechRequest, type Spoken } from './messages';

/**
 * On Linux, has malloc keep and reuse the large blocks that a model frees after every layer, in huge pages. By
 * default each goes back to the system, and faulting it in again can take as long as the arithmetic.
 */
const GLIBC_TUNABLES = [
  'mmap_max=0',
  `trim_threshold=${2 ** 30}`,
  'hugetlb=1',
  'tcache_count=0',
  'mxfast=0',
  'arena_max=1',
]
  .map((setting) => `glibc.malloc.${setting}`)
  .join(':');

export interface ProcessLimits {
  /** A process that has work and says nothing for this long is taken to hang. */
  silenceMs: number;
  memoryBytes: number;
}

/** The process ended before it answered, so another one can be asked. */
export class ProcessLost extends Error {}

export class ModelNotLoaded extends Error {}

interface Pending {
  request: SpeechRequest;
  resolve: (spoken: Spoken) => void;
  reject: (error: Error) => void;
}

/** The server's side of one speech process. */
export class ProcessHandle {
  /** Resolves with the cause once the process is gone. */
  readonly ended: Promise<string>;
  private readonly child: ChildProcess;
  private readonly pending = new Map<number, Pending>();
  private loadedModels: string[] = [];
  private requests = 0;
  private endCause: string | undefined;
  private watchdog: NodeJS.Timeout | undefined;

  constructor(private readonly limits: ProcessLimits) {
    this.child = fork(programPath('speechProcess'), {
      // Its garbage is a few large buffers, which a small young generation frees sooner.
      execArgv: ['--max-semi-space-size=1'],
      env: { GLIBC_TUNABLES, ...process.env },
      serialization: 'advanced',
      stdio: ['ignore', 'ignore', 'inherit', 'ipc'],
    });
    this.child.on('message', (reply: Reply) => this.receive(reply));
    this.ended = new Promise<string>((resolve) => {
      this.child.on('error', (error) => resolve(error.message));
      this.child.on('exit', (code, signal) => resolve(signal ?? `exit code ${code}`));
    }).then((cause) => this.abandonPending(cause));
  }

  get alive(): boolean {
    return !this.endCause;
  }

  holds(model: string): boolean {
    return this.loadedModels.includes(model);
  }

  hasRoomFor(model: string): boolean {
    return this.holds(model) || this.loadedModels.length < MODELS_PER_PROCESS;
  }

  speak(request: SpeechRequest, signal?: AbortSignal): Promise<Spoken> {
    if (this.endCause) return Promise.reject(new ProcessLost(this.endCause));
    const id = this.requests++;
    const cancel = (): void => this.send({ type: 'cancel', id });
    signal?.addEventListener('abort', cancel);
    return new Promise<Spoken>((resolve, reject) => {
      this.pending.set(id, { request, resolve, reject });
      this.send({ type: 'speak', id, request });
      this.watch();
    }).finally(() => signal?.removeEventListener('abort', cancel));
  }

  unload(model: string): void {
    this.send({ type: 'unload', model });
  }

  kill(cause: string): void {
    this.endCause ??= cause;
    this.child.kill('SIGKILL');
  }

  private send(command: Command): void {
    this.child.send(command, (error) => error && this.kill(error.message));
  }

  private receive({ id, outcome, loadedModels, memoryBytes }: Reply): void {
    const pending = this.pending.get(id);
    if (!pending) return;
    this.pending.delete(id);
    this.loadedModels = loadedModels;
    this.watch();
    if (memoryBytes > this.limits.memoryBytes) this.endCause ??= 'past its memory ceiling';
    if (this.endCause && this.pending.size === 0) this.kill(this.endCause);
    if ('spoken' in outcome) pending.resolve(outcome.spoken);
    else if (this.holds(pending.request.recipe.model)) pending.reject(new Error(outcome.failure));
    else pending.reject(new ModelNotLoaded(outcome.failure));
  }

  private watch(): void {
    clearTimeout(this.watchdog);
    if (this.pending.size > 0) this.watchdog = setTimeout(() => this.kill('not answering'), this.limits.silenceMs);
  }

  private abandonPending(cause: string): string {
    this.endCause ??= cause;
    clearTimeout(this.watchdog);
    for (const { reject } of this.pending.values()) reject(new ProcessLost(this.endCause));
    this.pending.clear();
    return this.endCause;
  }
}
