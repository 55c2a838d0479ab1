import type { Queue } from 'pg-boss';

export interface ArticleJob {
  userId: string;
  articleId: string;
}

export interface AudioJob {
  userId: string;
  audioId: string;
  /** The audio that the article returns to if this one fails. */
  replacesId: string | null;
}

/** Jobs carry ids alone, so that the queue holds none of a listener's text. */
export interface Jobs {
  'read-article': ArticleJob;
  'give-up-article': ArticleJob;
  'speak-audio': AudioJob;
  'give-up-audio': AudioJob;
  'speak-preview': { voiceId: string };
  'remove-files': { folder: string };
  'erase-account': { userId: string };
  'forget-expired': object;
}

export type JobName = keyof Jobs;

interface JobKind {
  /** The most that one process runs at once. */
  atOnce: number;
  /** The most that run at once for one account, on all workers together. */
  perAccount?: number;
  queue: Omit<Queue, 'name'>;
}

const persistent = { retryLimit: 200, retryDelay: 1, retryBackoff: true, retryDelayMax: 3600 };
const LONGEST_RECORDING_SEC = 23 * 3600;

/** A dead-letter queue is listed before the queue that feeds it, since it must exist first. */
export const jobKinds: Record<JobName, JobKind> = {
  'give-up-article': { atOnce: 1, queue: persistent },
  'give-up-audio': { atOnce: 1, queue: persistent },
  'read-article': { atOnce: 32, perAccount: 8, queue: { retryLimit: 3, deadLetter: 'give-up-article' } },
  // Many are open at once because the speech pool shares the cores between them sentence by sentence.
  'speak-audio': {
    atOnce: 100,
    perAccount: 24,
    queue: { retryLimit: 7, deadLetter: 'give-up-audio', expireInSeconds: LONGEST_RECORDING_SEC },
  },
  'speak-preview': { atOnce: 4, queue: { retryLimit: 0, policy: 'exclusive' } },
  'remove-files': { atOnce: 2, queue: persistent },
  'erase-account': { atOnce: 1, queue: persistent },
  'forget-expired': { atOnce: 1, queue: {} },
};
