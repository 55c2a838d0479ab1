import type { Job, PgBoss, WorkOptions } from 'pg-boss';

interface Crew<Data> {
  name: string;
  limit: number;
  options: WorkOptions;
  handle: (job: Job<Data>) => Promise<void>;
  isStopping: () => boolean;
}

/**
 * Runs up to `limit` jobs at once while only one worker waits for the next.
 * pg-boss's own `localConcurrency` wakes every idle worker for each job, and their queries would delay first sound.
 */
export async function startElasticWorkers<Data>(boss: PgBoss, crew: Crew<Data>): Promise<void> {
  let hired = 0;
  let busy = 0;

  async function hire(): Promise<void> {
    hired += 1;
    const workerId: Promise<string> = boss.work<Data>(crew.name, crew.options, async ([job]) => {
      busy += 1;
      try {
        if (busy >= hired && hired < crew.limit && !crew.isStopping()) await hire();
        if (job) await crew.handle(job);
      } finally {
        busy -= 1;
        if (hired - busy > 1) {
          hired -= 1;
          await boss.offWork(crew.name, { id: await workerId, wait: false });
        }
      }
    });
    await workerId;
  }

  await hire();
}
