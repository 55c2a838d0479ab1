import { Refusal } from '@earmark/contract';
import { Piscina } from 'piscina';
import { fetchPage } from '../../extraction/fetching/fetchPage';
import { createGuardedAgent } from '../../extraction/fetching/guardedAgent';
import { READING_DEADLINE_MS, READING_HEAP_MB } from '../../extraction/limits';
import { programPath } from '../../platform/programs';
import type { NarratedPage, ReadingOutcome, ReadingTask } from './readingThread';
import { staggered } from './staggered';

const SLOW_PAGE_MS = 250;

export interface PageReader {
  /** Fetches the address unless `html` is given. Rejects with a Refusal that names the cause. */
  read(page: { url: string; html?: string; signal?: AbortSignal }): Promise<NarratedPage>;
  close(): Promise<void>;
}

interface PageReaderOptions {
  /** Non-public IP ranges and ip:port pairs that may be fetched. */
  allowedAddresses: readonly string[];
  readingDeadlineMs?: number;
}

function explainExhaustion(error: NodeJS.ErrnoException): never {
  throw error.code === 'ERR_WORKER_OUT_OF_MEMORY' ? new Refusal('PAGE_TOO_COMPLEX', { cause: error }) : error;
}

export function createPageReader({
  allowedAddresses,
  readingDeadlineMs = READING_DEADLINE_MS,
}: PageReaderOptions): PageReader {
  const dispatcher = createGuardedAgent(allowedAddresses);
  // One thread stays warm. Starting another costs as much as reading dozens of pages, so only a slow page causes it.
  const inTurn = staggered(SLOW_PAGE_MS);
  const threads = new Piscina<ReadingTask, ReadingOutcome>({
    filename: programPath('readingThread'),
    execArgv: [],
    minThreads: 1,
    maxThreads: 3,
    idleTimeout: 5000,
    resourceLimits: { maxOldGenerationSizeMb: READING_HEAP_MB, maxYoungGenerationSizeMb: 24 },
  });

  return {
    async read({ url, html, signal }) {
      const page = html === undefined ? await fetchPage(url, { dispatcher, signal }) : { url, html };
      const outcome = await inTurn(() => threads.run({ page, deadlineMs: readingDeadlineMs })).catch(explainExhaustion);
      // Aborting the task itself would cost the warm thread.
      signal?.throwIfAborted();
      if ('refused' in outcome) throw new Refusal(outcome.refused, { obstacle: outcome.obstacle });
      return outcome;
    },
    async close() {
      await Promise.all([dispatcher.destroy(), threads.destroy()]);
    },
  };
}
