import type { Logger } from 'pino';
import type { Bulletins } from './bulletins';
import type { Database } from './database/database';
import type { DataDisk } from './dataDisk';
import type { FileStore } from './files/fileStore';
import type { JobQueue } from './jobs/jobQueue';
import type { Mailer } from './mail';
import type { Settings } from './settings';

export interface Platform {
  settings: Settings;
  db: Database;
  jobs: JobQueue;
  bulletins: Bulletins;
  files: FileStore;
  disk: DataDisk;
  mailer: Mailer | undefined;
  log: Logger;
  clock: () => Date;
}
