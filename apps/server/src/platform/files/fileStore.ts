import type { Readable } from 'node:stream';

/** Both ends are included, as in HTTP. */
export interface ByteRange {
  start: number;
  end: number;
}

/** A file is read only after the database names it, so a write need not be atomic. */
export interface FileStore {
  write(path: string, content: Uint8Array | AsyncIterable<Uint8Array>): Promise<void>;
  read(path: string, range?: ByteRange): Promise<Readable>;
  removeFolder(path: string): Promise<void>;
}
