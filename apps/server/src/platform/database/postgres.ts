import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import pg from 'pg';
import type { Logger } from 'pino';
import { migrationsFolder, type OpenDatabase } from './database';

async function migrateAlone(connectionString: string): Promise<void> {
  const client = new pg.Client({ connectionString });
  await client.connect();
  try {
    // Several processes may start at once. The lock ends with the connection.
    await client.query("select pg_advisory_lock(hashtext('earmark migrations'))");
    await migrate(drizzle(client), { migrationsFolder });
  } finally {
    await client.end();
  }
}

export async function openPostgres(connectionString: string, log: Logger): Promise<OpenDatabase> {
  await migrateAlone(connectionString);
  // Without the timeout, a machine that vanishes in a transaction keeps an account locked for hours.
  const pool = new pg.Pool({ connectionString, idle_in_transaction_session_timeout: 15_000 });
  // A lost connection ends the process unless both the pool and a client in use have a listener.
  const logLoss = (err: Error): void => log.warn({ err }, 'database connection lost');
  pool.on('error', logLoss).on('connect', (client) => client.on('error', logLoss));
  return { db: drizzle(pool), queueConnection: { connectionString }, close: () => pool.end() };
}
