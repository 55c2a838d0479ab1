import { createContext, Script } from 'node:vm';
import { Refusal, type ErrorCode, type Obstacle } from '@earmark/contract';
import { readPage, type RawPage, type ReadPage } from '../../extraction/readPage';
import { writeSsml } from '../../narration/writeSsml';

export type NarratedPage = ReadPage & { ssml: string };

export interface ReadingTask {
  page: RawPage;
  deadlineMs: number;
}

/** An error loses its class between threads, so a refusal travels as its code. */
export type ReadingOutcome = NarratedPage | { refused: ErrorCode; obstacle?: Obstacle };

const narrated = (page: ReadPage): NarratedPage => ({ ...page, ssml: writeSsml(page) });

// A script's timeout interrupts synchronous work and leaves the thread alive for the next page.
const timedCall = new Script('work()');
const context = createContext();

export default function readInTime({ page, deadlineMs }: ReadingTask): ReadingOutcome {
  context.work = () => narrated(readPage(page));
  try {
    return timedCall.runInContext(context, { timeout: deadlineMs }) as NarratedPage;
  } catch (error) {
    if (error instanceof Refusal) return { refused: error.code, obstacle: error.obstacle };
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
narrated(readPage({ url: 'https://example.com/', html: `<title>Test</title><h1>Test</h1>${rehearsal.repeat(200)}` }));
