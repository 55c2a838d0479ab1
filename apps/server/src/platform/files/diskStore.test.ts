import { mkdtempSync, readdirSync, readFileSync, rmSync, statfsSync, statSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { Readable } from 'node:stream';
import { expect, it, onTestFinished, vi } from 'vitest';
import { watchDataDisk } from '../dataDisk';
import { createLog } from '../log';
import { createDiskStore } from './diskStore';

vi.mock('node:fs', async (original) => ({ ...(await original()), statfsSync: vi.fn() }));

const MEGABYTE = 2 ** 20;
const inPieces = (megabytes) => Readable.from(Array(megabytes).fill(Buffer.alloc(MEGABYTE)));

function storeWith50MegabytesFree() {
  const root = mkdtempSync(join(tmpdir(), 'earmark-disk-'));
  onTestFinished(() => rmSync(root, { recursive: true }));
  const sizes = () => readdirSync(root).map((name) => statSync(join(root, name)).size);
  vi.mocked(statfsSync).mockImplementation(() => ({
    bsize: 1,
    bavail: sizes().reduce((free, size) => free - size, 50 * MEGABYTE),
  }));
  return { root, sizes, store: createDiskStore(root, watchDataDisk({ DATA_DIR: root }, createLog('silent'))) };
}

it.each([
  ['in pieces', inPieces],
  ['whole', (megabytes) => Buffer.alloc(megabytes * MEGABYTE)],
])("keeps a file that comes %s out of the database's 32 MB", async (_, contentOf) => {
  const { store, sizes } = storeWith50MegabytesFree();
  await expect(store.write('whole.mp3', contentOf(19))).rejects.toMatchObject({ code: 'SERVER_FULL' });
  expect(sizes()).toEqual([]);
  await store.write('whole.mp3', contentOf(18));
  expect(sizes()).toEqual([18 * MEGABYTE]);
});

it('keeps a finished file when a later write of it fails', async () => {
  const { store, root } = storeWith50MegabytesFree();
  await store.write('whole.mp3', Buffer.from('finished'));
  const broken = inPieces(1).map(() => Promise.reject(new Error('sentence is gone')));
  await expect(store.write('whole.mp3', broken)).rejects.toThrow('sentence is gone');
  expect(readdirSync(root).map((name) => readFileSync(join(root, name), 'utf8'))).toEqual(['finished']);
});
