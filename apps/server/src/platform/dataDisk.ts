import { mkdirSync, statfsSync } from 'node:fs';
import { Refusal } from '@earmark/contract';
import type { Logger } from 'pino';
import type { Settings } from './settings';

/** Left to the embedded database, so that listening and deleting go on. Its log grows by 16 MB at a time. */
const RESERVE_BYTES = 32 * 2 ** 20;

export interface DataDisk {
  /** Whether it is full, or would be with `comingBytes` more on it. */
  isFull(comingBytes?: number): boolean;
}

/** The disk under `DATA_DIR`. Each change between full and not is logged once. */
export function watchDataDisk({ DATA_DIR, DATABASE_URL, S3_ENDPOINT }: Settings, log: Logger): DataDisk {
  if (DATABASE_URL && S3_ENDPOINT) return { isFull: () => false };
  mkdirSync(DATA_DIR, { recursive: true, mode: 0o700 });
  let wasFull = false;
  return {
    isFull(comingBytes = 0) {
      const { bavail, bsize } = statfsSync(DATA_DIR);
      const freeBytes = bavail * bsize;
      const full = freeBytes < RESERVE_BYTES;
      if (full && !wasFull) log.error({ freeBytes }, 'the disk under DATA_DIR is full, so new articles are refused');
      if (wasFull && !full) log.info({ freeBytes }, 'the disk under DATA_DIR has room again');
      wasFull = full;
      return freeBytes - comingBytes < RESERVE_BYTES;
    },
  };
}

export function demandRoom(disk: DataDisk, comingBytes?: number): void {
  if (disk.isFull(comingBytes)) throw new Refusal('SERVER_FULL');
}
