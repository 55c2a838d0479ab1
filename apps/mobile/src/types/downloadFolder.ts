type Awaitable<Value> = Value | Promise<Value>;

interface Transfer {
  signal: AbortSignal;
  onBytes: (received: number) => void;
}

/** Where downloads are kept: the documents folder on a phone, Cache Storage in a browser. */
export interface DownloadFolder {
  freeBytes(): Awaitable<number>;
  list(): Awaitable<string[]>;
  /** Resolves with the size of the stored file. A failure may leave part of it behind. */
  fetchInto(name: string, url: string, transfer: Transfer): Promise<number>;
  writeText(name: string, text: string): Promise<void>;
  readText(name: string): Awaitable<string | undefined>;
  playableUri(name: string): Awaitable<string | undefined>;
  remove(name: string): Awaitable<void>;
}
