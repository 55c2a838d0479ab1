export interface Claim {
  accountId: string;
  model: string;
  urgent: boolean;
  /** When a listener could first need it, in seconds on any one clock. */
  dueSec: number;
  /** The time it is expected to take on one core. */
  costSec: number;
}

/** How far fairness bends to spare a process from dropping one model for another. */
const SWAP_PENALTY_SEC = 10;

function least<Item>(items: Item[], score: (item: Item) => number): Item | undefined {
  return items.reduce<Item | undefined>((best, item) => (best && score(best) <= score(item) ? best : item), undefined);
}

interface Account<Job> {
  servedSec: number;
  waiting: Job[];
  running: number;
}

/** Orders work: urgent first, then the account that has had the least core time, then whatever of its is due first. */
export class FairQueue<Job extends Claim> {
  private readonly accounts = new Map<string, Account<Job>>();

  add(job: Job): void {
    // A newcomer starts level with the others: it has no past to catch up on.
    const account = this.accounts.get(job.accountId) ?? {
      servedSec: least([...this.accounts.values()], ({ servedSec }) => servedSec)?.servedSec ?? 0,
      waiting: [],
      running: 0,
    };
    account.waiting.push(job);
    this.accounts.set(job.accountId, account);
  }

  /** The job that a process should take next, given which models it can use without dropping another. */
  peek(hasRoomFor: (model: string) => boolean): Job | undefined {
    const accounts = [...this.accounts.values()];
    const urgent = accounts.some(({ waiting }) => waiting.some((job) => job.urgent));
    const penalty = (job: Job): number => (hasRoomFor(job.model) ? 0 : SWAP_PENALTY_SEC);
    const offers = accounts.flatMap(({ waiting, servedSec }) => {
      const eligible = waiting.filter((job) => job.urgent === urgent);
      const job = least(eligible, (candidate) => candidate.dueSec + penalty(candidate));
      return job ? [{ job, score: servedSec + penalty(job) }] : [];
    });
    return least(offers, ({ score }) => score)?.job;
  }

  /** Takes a job off the queue and charges its account. */
  start(job: Job): void {
    this.change(job.accountId, (account) => {
      account.waiting = account.waiting.filter((other) => other !== job);
      account.servedSec += job.costSec;
      account.running++;
    });
  }

  finish(job: Job): void {
    this.change(job.accountId, (account) => account.running--);
  }

  /** Removes the waiting jobs that match, and returns them. */
  withdraw(matches: (job: Job) => boolean): Job[] {
    const withdrawn = [...this.accounts.values()].flatMap(({ waiting }) => waiting.filter(matches));
    for (const { accountId } of withdrawn) {
      this.change(accountId, (account) => (account.waiting = account.waiting.filter((job) => !matches(job))));
    }
    return withdrawn;
  }

  private change(accountId: string, edit: (account: Account<Job>) => void): void {
    const account = this.accounts.get(accountId);
    if (!account) return;
    edit(account);
    if (account.running === 0 && account.waiting.length === 0) this.accounts.delete(accountId);
  }
}
