import { sql } from 'drizzle-orm';
import { fromDrizzle, PgBoss, type ConstructorOptions, type Job, type SendOptions } from 'pg-boss';
import type { Logger } from 'pino';
import type { Database } from '../database/database';
import { startElasticWorkers } from './elasticWorkers';
import { jobKinds, type JobName, type Jobs } from './jobKinds';

/** Jobs still running this long after a stop go back to the queue. */
const DRAIN_MS = 5000;

/** A job can run more than once, so handlers must be safe to repeat. */
type JobHandler<Name extends JobName> = (data: Jobs[Name], signal: AbortSignal, jobId: string) => Promise<void>;

export interface JobQueue {
  /** Given a transaction, the job exists only if it commits. */
  send<Name extends JobName>(
    db: Database,
    name: Name,
    data: Jobs[Name],
    options?: Pick<SendOptions, 'startAfter' | 'singletonKey'>,
  ): Promise<void>;
  work<Name extends JobName>(name: Name, handler: JobHandler<Name>, atOnce?: number): Promise<void>;
  schedule(name: JobName, cron: string): Promise<void>;
  /** PostgreSQL's LISTEN, on a connection that the queue keeps alive. */
  listen(channel: string, hear: (payload: string) => void): Promise<{ close(): Promise<void> } | undefined>;
  close(): Promise<void>;
}

export async function openJobQueue(connection: ConstructorOptions, log: Logger): Promise<JobQueue> {
  const boss = new PgBoss({
    ...connection,
    useListenNotify: true,
    superviseIntervalSeconds: 4,
    monitorIntervalSeconds: 4,
    // A busy worker finishes several jobs a second, and the monitor counts all that are kept.
    maintenanceIntervalSeconds: 120,
  });
  boss.on('error', (err) => log.error({ err }, 'job queue error'));
  await boss.start();
  for (const [name, { queue }] of Object.entries(jobKinds)) {
    await boss.createQueue(name, { notify: true, heartbeatSeconds: 10, deleteAfterSeconds: 3600, ...queue });
  }

  const running = new Set<Promise<void>>();
  let stopping = false;

  async function run<Name extends JobName>(handler: JobHandler<Name>, job: Job<Jobs[Name]>): Promise<void> {
    const work = handler(job.data, job.signal, job.id);
    running.add(work);
    const failed = await work.then(
      () => false,
      (err: unknown) => {
        if (!job.signal.aborted) log.error({ err, job: job.name, data: job.data }, 'job failed');
        return true;
      },
    );
    running.delete(work);
    // pg-boss stores what is thrown, and the real error may quote a listener's text.
    if (failed) throw new Error('See the log for the cause');
  }

  return {
    async send(db, name, data, options) {
      const group = 'userId' in data ? { group: { id: String(data.userId) } } : {};
      await boss.send(name, data, { ...options, ...group, db: fromDrizzle(db, sql) });
    },
    work: (name, handler, atOnce = jobKinds[name].atOnce ?? 1) =>
      startElasticWorkers<Jobs[typeof name]>(boss, {
        name,
        limit: atOnce,
        options: {
          pollingIntervalSeconds: 1,
          notifyPollingIntervalSeconds: jobKinds[name].isChore ? 15 : 5,
          groupConcurrency: jobKinds[name].perAccount,
        },
        handle: (job) => run(handler, job),
        isStopping: () => stopping,
      }),
    schedule: (name, cron) => boss.schedule(name, cron),
    async listen(channel, hear) {
      try {
        return await boss.getDb().listen?.(channel, hear, () => undefined);
      } catch (err) {
        log.warn({ err }, 'the database refused LISTEN, so sound will start up to a second late');
        return undefined;
      }
    },
    async close() {
      stopping = true;
      await boss.stop({ timeout: DRAIN_MS });
      await Promise.allSettled(running);
    },
  };
}
