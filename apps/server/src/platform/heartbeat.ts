import { sql } from 'drizzle-orm';
import { workers } from './schema';

export const HEARTBEAT_MS = 5000;

/** Holds for a worker that has not missed four heartbeats, by the database's clock, which all machines share. */
export const hasPulse = sql`(${workers.seenAt} > now() - make_interval(secs => ${(4 * HEARTBEAT_MS) / 1000}))`;
