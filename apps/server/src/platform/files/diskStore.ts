import { mkdir, open, rm, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { demandRoom, type DataDisk } from '../dataDisk';
import type { FileStore } from './fileStore';

export function createDiskStore(root: string, disk: DataDisk): FileStore {
  return {
    async write(path, content) {
      demandRoom(disk);
      await mkdir(dirname(join(root, path)), { recursive: true });
      await writeFile(join(root, path), content, { flush: true });
    },
    async read(path, range) {
      const file = await open(join(root, path));
      return file.createReadStream(range);
    },
    // A run that has yet to learn of a deletion may be writing into the folder.
    removeFolder: (path) => rm(join(root, path), { recursive: true, force: true, maxRetries: 3 }),
  };
}
