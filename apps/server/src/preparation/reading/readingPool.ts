import { Refusal } from '@earmark/contract';
import { Piscina } from 'piscina';
import { READING_DEADLINE_MS, READING_HEAP_MB } from '../../extraction/limits';
import { programPath } from '../../platform/programs';
import type { ReadingOutcome, ReadingTask, StepInput, StepName, StepResult } from './readingThread';
import { oneAtATimePerAccount, staggered } from './turns';

/** After this, the next account's page stops waiting and takes another thread. */
const SLOW_PAGE_MS = 250;
/** After this, another thread is made ready before anyone needs it. */
const STUCK_PAGE_MS = 1500;

export interface ReadingPool {
  run<Name extends StepName>(accountId: string, step: Name, input: StepInput<Name>): Promise<StepResult<Name>>;
  close(): Promise<void>;
}

export interface ReadingPoolOptions {
  /** Whether a thread is kept ready while there is nothing to read. */
  staysWarm: boolean;
  deadlineMs?: number;
}

function explainExhaustion(error: NodeJS.ErrnoException): never {
  throw error.code === 'ERR_WORKER_OUT_OF_MEMORY' ? new Refusal('PAGE_TOO_COMPLEX', { cause: error }) : error;
}

/**
 * The threads that parse pages. An account holds one at a time, however many pages it sends.
 * Starting a thread costs as much as reading dozens of pages, so all accounts share one until a page proves slow.
 */
export function createReadingPool({ staysWarm, deadlineMs = READING_DEADLINE_MS }: ReadingPoolOptions): ReadingPool {
  const threads = new Piscina<ReadingTask, ReadingOutcome>({
    filename: programPath('readingThread'),
    execArgv: [],
    minThreads: staysWarm ? 1 : 0,
    maxThreads: 8,
    idleTimeout: 15_000,
    resourceLimits: { maxOldGenerationSizeMb: READING_HEAP_MB, maxYoungGenerationSizeMb: 24 },
  });
  const inOwnTurn = oneAtATimePerAccount();
  const inTurn = staggered(SLOW_PAGE_MS);

  /** A task that finds every thread busy starts another. Only closing the pool can reject this one. */
  function wakeSpare(): void {
    threads.run({ step: 'wake', input: undefined, deadlineMs }).catch(() => undefined);
  }

  function start(task: ReadingTask): Promise<ReadingOutcome> {
    const stuck = setTimeout(wakeSpare, STUCK_PAGE_MS);
    return threads
      .run(task)
      .catch(explainExhaustion)
      .finally(() => clearTimeout(stuck));
  }

  return {
    async run(accountId, step, input) {
      const outcome = await inOwnTurn(accountId, () => inTurn(() => start({ step, input, deadlineMs })));
      if ('refused' in outcome) throw new Refusal(outcome.refused, { obstacle: outcome.obstacle });
      return outcome.result as StepResult<typeof step>;
    },
    close: () => threads.destroy(),
  };
}
