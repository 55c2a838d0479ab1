import { Refusal } from '@earmark/contract';
import { asRefusal, followLink, type Followed } from '../../extraction/fetching/followLink';
import { createGuardedAgent } from '../../extraction/fetching/guardedAgent';
import { Visit, type VisitOptions } from '../../extraction/fetching/visit';
import { createReadingPool, type ReadingPoolOptions } from './readingPool';
import type { NarratedPage } from './readingThread';
import { oneAtATimePerAccount } from './turns';

const GLANCE_MS = 3000;

interface Link {
  accountId: string;
  url: string;
  /** Read in place of fetching the address. */
  html?: string;
}

export type Reading = Followed<NarratedPage> & { wasPosted: boolean };

export interface PageReader {
  read(link: Link, signal?: AbortSignal): Promise<Reading>;
  /** Gives a site less time, for a caller who is waiting. */
  glance(link: Link): Promise<Reading>;
  close(): Promise<void>;
}

interface PageReaderOptions extends ReadingPoolOptions {
  /** Non-public IP ranges and ip:port pairs that may be fetched. */
  allowedAddresses: readonly string[];
}

export function createPageReader({ allowedAddresses, ...poolOptions }: PageReaderOptions): PageReader {
  const dispatcher = createGuardedAgent(allowedAddresses);
  const pool = createReadingPool(poolOptions);
  const inOwnTurn = oneAtATimePerAccount();

  async function read(link: Link, options: VisitOptions): Promise<Reading> {
    const visit = new Visit(dispatcher, options);
    const { outcome: page, route } = await followLink(link, visit, {
      readPosted: (input) => pool.run(link.accountId, 'readPosted', input),
      surveyPage: (input) => pool.run(link.accountId, 'surveyPage', input),
      appendPage: (input) => pool.run(link.accountId, 'appendPage', input),
    }).finally(() => visit.end());
    // Aborting a step itself would cost the warm thread.
    options.signal?.throwIfAborted();
    const outcome = page instanceof Refusal ? page : await pool.run(link.accountId, 'narrate', page).catch(asRefusal);
    return { outcome, route, wasPosted: link.html !== undefined };
  }

  return {
    read: (link, signal) => read(link, { signal }),
    glance: (link) => inOwnTurn(link.accountId, () => read(link, { deadlineMs: GLANCE_MS })),
    async close() {
      await Promise.all([dispatcher.destroy(), pool.close()]);
    },
  };
}
