import { mkdir, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { Fingerprint } from '../catalogue/pins';
import type { Repository } from '../engines/catalogueVoice';
import { hubFileSchema, listRepository, type HubFile } from './hub';

export interface ListingOptions {
  hubUrl: string;
  repository: Repository;
  pins: Map<string, Fingerprint>;
  /** The repository's folder on this machine. */
  folder: string;
  signal: AbortSignal;
  onHubFound(): void;
  onHubLost(error: unknown): void;
}

const KEPT_ANSWER = 'hub-listing.json';
const FIRST_RETRY_MS = 30_000;
const LONGEST_RETRY_MS = 3_600_000;

function mayBe(pin: Fingerprint | undefined, { size, digest }: HubFile): boolean {
  const isComparable = pin?.digest.split(':')[0] === digest.split(':')[0];
  return pin?.size === size && (!isComparable || pin.digest === digest);
}

/** The pinned files that the hub has. Its last answer stands while it is out of reach, also after a restart. */
export class HubListing {
  private files: HubFile[] = [];
  private retry?: NodeJS.Timeout;
  private retryMs = FIRST_RETRY_MS;

  constructor(private readonly options: ListingOptions) {
    options.signal.addEventListener('abort', () => clearTimeout(this.retry));
  }

  find(path: string): HubFile | undefined {
    return this.files.find((file) => file.path === path);
  }

  /** Takes up the answer that an earlier run kept, if there is one. */
  async recall(): Promise<void> {
    const { hubUrl, pins, folder } = this.options;
    const kept = await readFile(join(folder, KEPT_ANSWER), 'utf8')
      .then((json) => hubFileSchema.array().parse(JSON.parse(json)))
      .catch(() => []);
    this.files = kept.filter((file) => file.url.startsWith(`${hubUrl}/`) && mayBe(pins.get(file.path), file));
  }

  async consult(): Promise<void> {
    const { hubUrl, repository, pins, folder, signal } = this.options;
    if (hubUrl === 'off') return;
    this.retry = undefined;
    try {
      const files = (await listRepository(hubUrl, repository, signal)).filter((file) =>
        mayBe(pins.get(file.path), file),
      );
      // A proxy may refuse for a while, so a file counts as gone only after an hour of asking.
      const hasLostSome = this.files.some(({ path }) => !files.some((file) => file.path === path));
      if (hasLostSome && this.retryMs < LONGEST_RETRY_MS)
        throw new Error('The model hub lists fewer files than before');
      // Kept before it counts, so that a folder which cannot be written to promises no downloads.
      await mkdir(folder, { recursive: true });
      await writeFile(join(folder, KEPT_ANSWER), JSON.stringify(files));
      this.files = files;
    } catch (error) {
      return this.consultLater(error);
    }
    this.retryMs = FIRST_RETRY_MS;
    if (this.files.length === 0) this.consultIn(LONGEST_RETRY_MS);
    this.options.onHubFound();
  }

  /** After a fault of the hub. While it stays out of reach, it is asked ever less often. */
  consultLater(error: unknown): void {
    if (this.options.signal.aborted || this.retry) return;
    this.consultIn(this.retryMs);
    this.retryMs = Math.min(2 * this.retryMs, LONGEST_RETRY_MS);
    this.options.onHubLost(error);
  }

  private consultIn(delayMs: number): void {
    this.retry = setTimeout(() => void this.consult(), delayMs).unref();
  }
}
