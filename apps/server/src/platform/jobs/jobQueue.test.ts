import { PGlite } from '@electric-sql/pglite';
import { drizzle } from 'drizzle-orm/pglite';
import { fromPglite } from 'pg-boss';
import { afterAll, expect, it, vi } from 'vitest';
import { openJobQueue } from './jobQueue';

const client = await PGlite.create();
const log = { warn: vi.fn(), error: vi.fn() };
const jobs = await openJobQueue({ db: fromPglite(client), backend: 'pglite' }, log);
afterAll(() => jobs.close().then(() => client.close()));

it('runs as many jobs at once as its limit and no more, as each ends and the next takes its place', async () => {
  const [limit, total] = [3, 12];
  const endings = [];
  let most = 0;
  const hold = () => new Promise((end) => (most = Math.max(most, endings.push(end))));
  await jobs.work('remove-files', hold, limit);
  for (let job = 0; job < total; job++) await jobs.send(drizzle(client), 'remove-files', { folder: String(job) });

  for (let left = total; left > 0; left--) {
    await expect.poll(() => endings.length, { timeout: 20_000 }).toBe(Math.min(left, limit));
    endings.shift()();
  }
  expect(most).toBe(limit);
});

it('goes on with a warning when the database refuses LISTEN, as some connection pools do', async () => {
  vi.spyOn(client, 'listen').mockRejectedValueOnce(new Error('LISTEN is not supported'));
  expect(await jobs.listen('bulletins', vi.fn())).toBeUndefined();
  expect(log.warn).toHaveBeenCalledExactlyOnceWith(expect.anything(), expect.stringContaining('refused LISTEN'));
});
