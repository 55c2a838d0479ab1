import type { Logger } from 'pino';
import { buildApi } from './buildApi';
import type { Api } from './http/api';
import { followBulletins } from './platform/bulletins';
import { openEmbedded } from './platform/database/embedded';
import { openPostgres } from './platform/database/postgres';
import { watchDataDisk, type DataDisk } from './platform/dataDisk';
import { createDiskStore } from './platform/files/diskStore';
import type { FileStore } from './platform/files/fileStore';
import { openJobQueue } from './platform/jobs/jobQueue';
import { createLog } from './platform/log';
import { createSmtpMailer } from './platform/mail';
import type { Platform } from './platform/platform';
import { SetupError, type Settings } from './platform/settings';
import { createPageReader } from './preparation/reading/pageReader';
import { startSpeech } from './speech/startSpeech';
import { joinWorkers } from './voices/liveWorkers';
import { startWorker } from './worker';

/** Players keep connections open for as long as they like, so a stop cuts them after this. */
const REQUEST_DRAIN_MS = 2000;

export interface ServerOptions {
  /** Adds routes before the server listens. */
  extend?: (api: Api, platform: Platform) => Promise<void> | void;
  clock?: () => Date;
  log?: Logger;
}

export interface RunningServer {
  platform: Platform;
  /** Resolves if the server cannot go on, and should be closed. */
  halted: Promise<void>;
  close(): Promise<void>;
}

async function openFiles(settings: Settings, disk: DataDisk): Promise<FileStore> {
  if (!settings.S3_ENDPOINT) return createDiskStore(settings.DATA_DIR, disk);
  // The AWS SDK is large, so a server that keeps files on disk never loads it.
  const { createS3Store } = await import('./platform/files/s3Store');
  return createS3Store(settings);
}

async function drain(api: Api): Promise<void> {
  const cutOff = setTimeout(() => api.server.closeAllConnections(), REQUEST_DRAIN_MS);
  await api.close();
  clearTimeout(cutOff);
}

/** Starts the API, the worker or both, as `ROLE` says. */
export async function startServer(settings: Settings, options: ServerOptions = {}): Promise<RunningServer> {
  const { extend, clock = () => new Date(), log = createLog(settings.LOG_LEVEL) } = options;
  const disk = watchDataDisk(settings, log);

  // Parts close in the reverse of the order in which they opened.
  const opened: { close(): Promise<void> }[] = [];
  function keep<Part extends (typeof opened)[number]>(part: Part): Part {
    opened.unshift(part);
    return part;
  }
  async function close(): Promise<void> {
    for (const part of opened.splice(0)) {
      await part.close().catch((err: unknown) => log.error({ err }, 'a part of the server did not close cleanly'));
    }
  }

  try {
    const { DATABASE_URL, DATA_DIR, ROLE } = settings;
    const { db, queueConnection, halted } = keep(
      await (DATABASE_URL ? openPostgres(DATABASE_URL, log) : openEmbedded(DATA_DIR, log)),
    );
    const reader = keep(createPageReader({ allowedAddresses: settings.FETCH_ALLOW, staysWarm: ROLE !== 'api' }));
    const speech = ROLE !== 'api' && keep(await startSpeech({ settings, log }));
    const jobs = keep(await openJobQueue(queueConnection, log));
    const bulletins = keep(await followBulletins(jobs));
    const files = await openFiles(settings, disk);
    const platform = { settings, db, jobs, bulletins, files, disk, mailer: createSmtpMailer(settings), log, clock };

    if (speech) {
      keep(await joinWorkers(platform, speech));
      await startWorker(platform, reader, speech);
    }
    if (ROLE !== 'worker') {
      const api = await buildApi(platform, reader);
      keep({ close: () => drain(api) });
      await extend?.(api, platform);
      await api.listen({ host: settings.HOST, port: settings.PORT });
    }
    return { platform, halted: halted ?? new Promise(() => {}), close };
  } catch (error) {
    await close();
    throw disk.isFull()
      ? new SetupError(`The disk under ${settings.DATA_DIR} is full. Make room and start again.`)
      : error;
  }
}
