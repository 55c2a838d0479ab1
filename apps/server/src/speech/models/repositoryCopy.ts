import { existsSync } from 'node:fs';
import { join } from 'node:path';
import type { ModelSource } from '../engines/catalogueVoice';
import { downloadFile } from './download';
import { compareFile, WrongFile } from './fingerprint';
import { HubListing, type ListingOptions } from './hubListing';

export type ProgressListener = (progress: { path: string; receivedBytes: number; totalBytes: number }) => void;

/** A repository's folder on this machine, filled from the hub as files are needed. */
export class RepositoryCopy {
  readonly hub: HubListing;
  /** A file that has been here and is not is taken to be away for a moment. */
  private readonly seen = new Set<string>();
  /** Everyone who needs a file shares one download and one pass over its digest. */
  private readonly checking = new Map<string, Promise<void>>();
  private readonly checked = new Set<string>();

  constructor(private readonly options: ListingOptions) {
    this.hub = new HubListing(options);
  }

  locate(path: string): string {
    return join(this.options.folder, path);
  }

  holds({ files }: ModelSource): boolean {
    return files.every((path) => this.sees(path));
  }

  canSupply({ files }: ModelSource): boolean {
    return files.every((path) => this.seen.has(path) || this.sees(path) || this.hub.find(path));
  }

  /** Makes sure of the pinned files. Throws WrongFile, or the error of a passing fault. */
  async fetch({ files }: ModelSource, onProgress?: ProgressListener): Promise<void> {
    for (const path of files) {
      if (this.checked.has(path) && this.sees(path)) continue;
      this.checked.delete(path);
      const checking =
        this.checking.get(path) ?? this.check(path, onProgress).finally(() => this.checking.delete(path));
      this.checking.set(path, checking);
      await checking;
      this.checked.add(path);
    }
  }

  /** Has the next fetch read these files again. */
  distrust({ files }: ModelSource): void {
    for (const path of files) this.checked.delete(path);
  }

  private sees(path: string): boolean {
    const isHere = existsSync(this.locate(path));
    if (isHere) this.seen.add(path);
    return isHere;
  }

  private async check(path: string, onProgress?: ProgressListener): Promise<void> {
    const { pins, signal } = this.options;
    const place = this.locate(path);
    const pin = pins.get(path);
    if (!pin) throw new WrongFile(`${place} is not pinned`);
    const found = await compareFile(place, pin);
    if (found === 'same') return;

    const file = this.hub.find(path);
    if (!file)
      throw found === 'other' ? new WrongFile(`${place} is not the pinned file`) : new Error(`${place} is away`);
    try {
      const report = (receivedBytes: number): void => onProgress?.({ path, receivedBytes, totalBytes: pin.size });
      await downloadFile({ file, pin, path: place, signal, onProgress: report });
    } catch (error) {
      if (!(error instanceof WrongFile)) this.hub.consultLater(error);
      throw error;
    }
  }
}
