import type { Queue } from 'pg-boss';

export interface ArticleJob {
  userId: string;
  articleId: string;
}

export interface AudioJob {
  userId: string;
  audioId: string;
}

/** Jobs carry ids alone, so that the queue holds none of a listener's text. */
export interface Jobs {
  'read-article': ArticleJob;
  'give-up-article': ArticleJob;
  'speak-for-listener': AudioJob;
  'speak-opening': AudioJob;
  'speak-backlog': object;
  'join-audio': AudioJob;
  'speak-preview': { voiceId: string };
  'remove-files': { folder: string };
  'erase-account': { userId: string };
  'cancel-subscription': { userId: string };
  'forget-expired': object;
}

export type JobName = keyof Jobs;

interface JobKind {
  /** The most that one process runs at once, unless its worker says. */
  atOnce?: number;
  /** The most that run at once for one account, on all workers together. */
  perAccount?: number;
  /** Nobody waits for it, so a dead worker's jobs are looked for less often. New jobs start at once either way. */
  isChore?: boolean;
  queue: Omit<Queue, 'name'>;
}

const persistent = { retryLimit: 200, retryDelay: 1, retryBackoff: true, retryDelayMax: 3600 };
/** Such a job picks its sentences when it starts, so one waiting job for each key is enough. */
const shortRun = { ...persistent, retryDelayMax: 30, deleteAfterSeconds: 60, policy: 'short' };

/** A dead-letter queue is listed before the queue that feeds it, since it must exist first. */
export const jobKinds: Record<JobName, JobKind> = {
  'give-up-article': { isChore: true, atOnce: 1, queue: persistent },
  'read-article': { atOnce: 96, perAccount: 8, queue: { retryLimit: 3, deadLetter: 'give-up-article' } },
  // The speech pool orders open runs by when they are due, so there is a slot for every listener.
  'speak-for-listener': { atOnce: 200, queue: shortRun },
  'speak-opening': { atOnce: 32, perAccount: 2, queue: shortRun },
  'speak-backlog': { queue: shortRun },
  'join-audio': { atOnce: 4, queue: persistent },
  'speak-preview': { atOnce: 4, queue: { retryLimit: 0, policy: 'exclusive' } },
  'remove-files': { isChore: true, atOnce: 2, queue: persistent },
  'erase-account': { isChore: true, atOnce: 1, queue: persistent },
  'cancel-subscription': { isChore: true, atOnce: 2, queue: persistent },
  'forget-expired': { isChore: true, atOnce: 1, queue: {} },
};
