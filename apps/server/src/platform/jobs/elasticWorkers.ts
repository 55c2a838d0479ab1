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
  const hired = new Set<Promise<string>>();
  const busy = new Set<Promise<string>>();
  const idle = (): Promise<string>[] => [...hired].filter((worker) => !busy.has(worker));

  async function dismiss(worker: Promise<string>): Promise<void> {
    hired.delete(worker);
    await boss.offWork(crew.name, { id: await worker, wait: false });
  }

  async function hireIfNeeded(): Promise<void> {
    if (idle().length > 0 || busy.size >= crew.limit || crew.isStopping()) return;
    const worker: Promise<string> = boss.work<Data>(crew.name, crew.options, async ([job]) => {
      busy.add(worker);
      try {
        await hireIfNeeded();
        if (job) await crew.handle(job);
      } finally {
        // This one stays, since it alone will look for a job that had to wait for the end of this one.
        const spare = hired.has(worker) ? idle() : [];
        busy.delete(worker);
        await Promise.all([...spare.map(dismiss), hireIfNeeded()]);
      }
    });
    hired.add(worker);
    await worker;
  }

  await hireIfNeeded();
}
