type Awaitable<Value> = Value | Promise<Value>;

export interface Transfer {
  /** The size of the whole file. */
  bytes: number;
  wifiOnly: boolean;
  signal: AbortSignal;
  onProgress: (share: number) => void;
}

/** Where downloads are kept: the documents folder on a phone, Cache Storage in a browser. */
export interface DownloadFolder {
  freeBytes(): Awaitable<number>;
  list(): Awaitable<string[]>;
  /** Resolves with the size of the stored file. A phone goes on from where an earlier call stopped. */
  fetchInto(name: string, url: string, transfer: Transfer): Promise<number>;
  writeText(name: string, text: string): Promise<void>;
  readText(name: string): Awaitable<string | undefined>;
  playableUri(name: string): Awaitable<string | undefined>;
  remove(name: string): Awaitable<void>;
}
