import { cpSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { Database } from 'node-sqlite3-wasm';

/** Puts SQLite itself, on files, under expo-sqlite's own key-value store. Each restart opens what a kill would leave. */
export function keepDataInRealSqlite() {
  let launches = [];

  function openAfterKill(name) {
    const folder = mkdtempSync(join(tmpdir(), 'earmark-'));
    // The last launch's connection is still open, so its journal has to be recovered.
    const last = launches.at(-1);
    if (last) cpSync(last.folder, folder, { recursive: true, filter: (path) => !path.endsWith('.lock') });
    const database = new Database(join(folder, name));
    // This build has no shared memory, which a write-ahead log otherwise needs.
    database.exec('PRAGMA locking_mode = EXCLUSIVE');
    launches.push({ folder, database });
    return {
      execSync: (statements) => database.exec(statements),
      runSync: (statement, ...values) => database.run(statement, values),
      getFirstSync: (statement, ...values) => database.get(statement, values),
      withTransactionSync(task) {
        database.exec('BEGIN');
        task();
        database.exec('COMMIT');
      },
    };
  }

  jest.doMock('expo-sqlite', () => {
    let connection;
    return { openDatabaseSync: (name) => (connection ??= openAfterKill(name)) };
  });
  jest.dontMock('expo-sqlite/kv-store');

  function wipe() {
    for (const { folder, database } of launches) {
      database.close();
      rmSync(folder, { recursive: true });
    }
    launches = [];
  }
  beforeEach(wipe);
  afterAll(wipe);

  return { journalMode: () => launches.at(-1).database.get('PRAGMA journal_mode').journal_mode };
}
