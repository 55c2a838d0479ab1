import { PGlite } from '@electric-sql/pglite';
import { afterAll, expect, it } from 'vitest';
import { withPreparedStatements } from './preparedStatements';

const client = await PGlite.create();
const connection = withPreparedStatements(client);
await connection.exec('create table notes (id int primary key, body text, facts jsonb, bytes bytea, at timestamptz)');
afterAll(() => client.close());

const add = (target, id: number) => target.query('insert into notes (id) values ($1)', [id]);
const has = async (id: number) => (await connection.query('select from notes where id = $1', [id])).rows.length > 0;

it('stores values as PGlite itself would read them, the first time and again', async () => {
  for (const id of [1, 2]) {
    const note = {
      id,
      body: "it's $1; --",
      facts: { tags: ['é'] },
      bytes: Uint8Array.of(0, 255),
      at: id > 1 ? null : new Date(0),
    };
    const { rows } = await connection.query(
      'insert into notes values ($1, $2, $3, $4, $5) returning *',
      Object.values(note),
    );
    expect(rows).toEqual([note]);
    expect((await client.query('select * from notes where id = $1', [id])).rows).toEqual([note]);
  }
});

it('goes on after a query that cannot be parsed, and one that cannot be run', async () => {
  await expect(connection.query('select from nowhere')).rejects.toThrow('does not exist');
  await add(connection, 3);
  await expect(add(connection, 3)).rejects.toThrow('duplicate key');
  await add(connection, 4);
  expect(await has(4)).toBe(true);
});

it('keeps other queries out of a transaction, so that they outlast its failure', async () => {
  let outsider;
  const failing = connection.transaction(async (tx) => {
    await add(tx, 5);
    outsider = add(connection, 6);
    await add(tx, 5);
  });
  await expect(failing).rejects.toThrow('duplicate key');
  await outsider;
  expect([await has(5), await has(6)]).toEqual([false, true]);
});

it('answers a query that waits behind a failing script', async () => {
  const [script, query] = await Promise.allSettled([
    connection.exec('BEGIN; SELECT 1 / 0; COMMIT'),
    add(connection, 7),
  ]);
  expect([script.status, query.status]).toEqual(['rejected', 'fulfilled']);
});

it('keeps only so many plans', async () => {
  for (let count = 0; count < 500; count++) await connection.query(`select ${count}`);
  expect((await client.query('select from pg_prepared_statements')).rows.length).toBeLessThan(210);
  expect((await connection.query('select 0', [], { rowMode: 'array' })).rows).toEqual([[0]]);
});
