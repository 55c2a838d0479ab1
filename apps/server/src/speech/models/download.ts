import { statSync } from 'node:fs';
import { mkdir, open, rename, rm, writeFile } from 'node:fs/promises';
import { dirname } from 'node:path';
import { setTimeout as pause } from 'node:timers/promises';
import { tryLock } from 'fs-native-extensions';
import type { Fingerprint } from '../catalogue/pins';
import { compareFile, WrongFile } from './fingerprint';
import type { HubFile } from './hub';

export interface Download {
  file: HubFile;
  pin: Fingerprint;
  path: string;
  signal: AbortSignal;
  onProgress?: (receivedBytes: number) => void;
}

const STALL_MS = 30_000;
const FRUITLESS_TRIES = 3;
const RETRY_PAUSE_MS = 200;

function sizeOnDisk(path: string): number {
  return statSync(path, { throwIfNoEntry: false })?.size ?? 0;
}

async function receiveRemainder(partPath: string, { file, signal, onProgress }: Download): Promise<void> {
  let received = sizeOnDisk(partPath);
  if (received >= file.size) return;
  const stall = new AbortController();
  const timer = setTimeout(() => stall.abort(new Error(`${file.url} stalled`)), STALL_MS);
  async function* counted(body: AsyncIterable<Uint8Array>): AsyncIterable<Uint8Array> {
    for await (const piece of body) {
      yield piece;
      timer.refresh();
      received += piece.length;
      if (received > file.size) return;
      onProgress?.(received);
    }
  }
  try {
    const response = await fetch(file.url, {
      headers: received > 0 ? { range: `bytes=${received}-` } : {},
      signal: AbortSignal.any([signal, stall.signal]),
    });
    if (!response.ok || !response.body) throw new Error(`${file.url} answered ${response.status}`);
    if (response.status !== 206) received = 0;
    await writeFile(partPath, counted(response.body), { flag: received > 0 ? 'a' : 'w' });
  } finally {
    clearTimeout(timer);
  }
}

async function keepIfPinned(partPath: string, { file, pin }: Download): Promise<void> {
  if ((await compareFile(partPath, pin)) === 'same') return;
  const arrivedWhole = (await compareFile(partPath, file)) === 'same';
  await rm(partPath);
  throw arrivedWhole ? new WrongFile(`${file.url} has changed on the hub`) : new Error(`${file.url} arrived damaged`);
}

/** A connection that keeps breaking is resumed for as long as each try gets further. */
async function receiveWhole(partPath: string, download: Download): Promise<void> {
  for (let fruitless = 0, furthest = sizeOnDisk(partPath); ; furthest = Math.max(furthest, sizeOnDisk(partPath))) {
    try {
      await receiveRemainder(partPath, download);
      return await keepIfPinned(partPath, download);
    } catch (error) {
      if (error instanceof WrongFile) throw error;
      if (sizeOnDisk(partPath) <= furthest && ++fruitless === FRUITLESS_TRIES) throw error;
    }
    await pause(RETRY_PAUSE_MS * fruitless, undefined, { signal: download.signal });
  }
}

/** Processes that share the folder take turns through a lock, which the system frees if its holder dies. */
export async function downloadFile(download: Download): Promise<void> {
  const { pin, path, signal } = download;
  await mkdir(dirname(path), { recursive: true });
  const lock = await open(`${path}.lock`, 'a+');
  try {
    while (!tryLock(lock.fd)) await pause(RETRY_PAUSE_MS, undefined, { signal });
    if ((await compareFile(path, pin)) === 'same') return;
    await receiveWhole(`${path}.part`, download);
    await rename(`${path}.part`, path);
  } finally {
    await lock.close();
  }
}
