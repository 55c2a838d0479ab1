import { existsSync, readFileSync } from 'node:fs';
import { resolve } from 'node:path';
import type { SpeechSettings } from '../../platform/settings';
import { isTrainedFrom } from '../catalogue/modelCard';
import type { ModelSource, Repository } from '../engines/catalogueVoice';
import { ensureDownloaded } from './download';
import { listRepository, readHubText, type Listing } from './hub';

export type ProgressListener = (progress: { path: string; receivedBytes: number; totalBytes: number }) => void;

export type Fault = 'model' | 'speaker';

interface Options {
  repository: Repository;
  /** The model cards that decide whether a voice may be offered. */
  cards: string[];
  settings: SpeechSettings;
  onHubFound(): void;
  onHubLost(error: unknown): void;
}

const FIRST_RETRY_MS = 30_000;
const LONGEST_RETRY_MS = 3_600_000;

/** A repository's folder on this machine, filled from the hub as files are needed. */
export class RepositoryCopy {
  private listing: Listing = new Map();
  private hubCards = new Map<string, string>();
  private readonly checked = new Set<string>();
  private readonly checking = new Map<string, Promise<boolean>>();
  /** Whole models by their path, and single voices by their source. */
  private readonly broken = new Set<string | ModelSource>();
  private readonly closing = new AbortController();
  private retry?: NodeJS.Timeout;
  private retryMs = FIRST_RETRY_MS;

  constructor(private readonly options: Options) {}

  /** Learns what the hub has. While it is out of reach, only the folder counts and it is asked again, ever less often. */
  async consultHub(): Promise<void> {
    const { repository, cards, settings } = this.options;
    if (settings.MODEL_HUB_URL === 'off') return;
    this.retry = undefined;
    try {
      const listing = await listRepository(settings.MODEL_HUB_URL, repository, this.closing.signal);
      const listedCards = [...listing].filter(([path]) => cards.includes(path));
      const readings = listedCards.map(
        async ([path, file]) => [path, await readHubText(file, this.closing.signal)] as const,
      );
      this.hubCards = new Map(await Promise.all(readings));
      this.listing = listing;
      this.broken.clear();
      this.options.onHubFound();
    } catch (error) {
      this.loseHub(error);
    }
  }

  locate(path: string): string {
    return resolve(this.options.settings.MODELS_DIR, this.options.repository.name, path);
  }

  holds({ files }: ModelSource): boolean {
    return files.every((path) => existsSync(this.locate(path)));
  }

  canSupply(source: ModelSource): boolean {
    const { model, files, retrained } = source;
    if (this.broken.has(model) || this.broken.has(source)) return false;
    if (!files.every((path) => this.listing.has(path) || existsSync(this.locate(path)))) return false;
    if (!retrained) return true;
    const card = this.hubCards.get(retrained.card) ?? readFileSync(this.locate(retrained.card), 'utf8');
    return isTrainedFrom(card, retrained.base);
  }

  /** Fetches the files that are missing or differ from the hub's, and tells whether there were any. Each is checked once. */
  async fetch({ files }: ModelSource, onProgress?: ProgressListener): Promise<boolean> {
    const fetched: boolean[] = [];
    try {
      for (const path of files) fetched.push(await this.check(path, onProgress));
    } catch (error) {
      this.loseHub(error);
      return false;
    }
    if (!fetched.includes(true)) return false;
    this.retryMs = FIRST_RETRY_MS;
    return true;
  }

  /** Checks a failing model afresh. Unless that replaces a file, it is given up until the hub is next consulted. */
  async repair(source: ModelSource, fault: Fault): Promise<boolean> {
    for (const path of source.files) this.checked.delete(path);
    const repaired = await this.fetch(source);
    if (!repaired) this.broken.add(fault === 'model' ? source.model : source);
    return repaired;
  }

  close(): void {
    this.closing.abort();
    clearTimeout(this.retry);
  }

  private async check(path: string, onProgress?: ProgressListener): Promise<boolean> {
    const file = this.listing.get(path);
    if (!file || this.checked.has(path)) return false;
    // Everyone who needs the file shares one download and one pass over its digest.
    const checking =
      this.checking.get(path) ??
      ensureDownloaded({
        file,
        path: this.locate(path),
        signal: this.closing.signal,
        onProgress: (receivedBytes) => onProgress?.({ path, receivedBytes, totalBytes: file.size }),
      }).finally(() => this.checking.delete(path));
    this.checking.set(path, checking);
    const fetched = await checking;
    this.checked.add(path);
    return fetched;
  }

  private loseHub(error: unknown): void {
    if (this.closing.signal.aborted || this.retry) return;
    this.listing = new Map();
    this.hubCards = new Map();
    this.retry = setTimeout(() => void this.consultHub(), this.retryMs).unref();
    this.retryMs = Math.min(2 * this.retryMs, LONGEST_RETRY_MS);
    this.options.onHubLost(error);
  }
}
