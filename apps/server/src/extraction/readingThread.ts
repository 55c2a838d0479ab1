import { createContext, Script } from 'node:vm';
import { Refusal, type ErrorCode } from '@earmark/contract';
import type { ReadPage } from './pageReading';
import { readPage, type RawPage } from './readPage';

export interface ReadingTask {
  page: RawPage;
  deadlineMs: number;
}

/** An error loses its class between threads, so a refusal travels as its code. */
export type ReadingOutcome = ReadPage | { refused: ErrorCode };

// A script's timeout interrupts synchronous work and leaves the thread alive for the next page.
const timedCall = new Script('work()');
const context = createContext();

export default function readInTime({ page, deadlineMs }: ReadingTask): ReadingOutcome {
  context.work = () => readPage(page);
  try {
    return timedCall.runInContext(context, { timeout: deadlineMs }) as ReadPage;
  } catch (error) {
    if (error instanceof Refusal) return { refused: error.code };
    if ((error as NodeJS.ErrnoException).code === 'ERR_SCRIPT_EXECUTION_TIMEOUT')
      return { refused: 'PAGE_TOO_COMPLEX' };
    throw error;
  } finally {
    delete context.work;
  }
}

// Patterns and hot loops are compiled on first use, which no listener should wait for.
const rehearsal =
  '<p class="text">The reader’s <b>first</b> page is <a href="/">this one</a>, read 1 time.</p><p>Nobody hears it.</p>';
readPage({ url: 'https://example.com/', html: `<title>Rehearsal</title><h1>Rehearsal</h1>${rehearsal.repeat(200)}` });
