import { mkdir, open, rename, rm, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { demandRoom, type DataDisk } from '../dataDisk';
import type { FileStore } from './fileStore';

export function createDiskStore(root: string, disk: DataDisk): FileStore {
  async function* whileThereIsRoom(content: Uint8Array | AsyncIterable<Uint8Array>): AsyncIterable<Uint8Array> {
    for await (const chunk of content instanceof Uint8Array ? [content] : content) {
      demandRoom(disk, chunk.length);
      yield chunk;
    }
  }

  return {
    async write(path, content) {
      demandRoom(disk);
      // Written aside, so that a worker that was given up for dead cannot remove its successor's file.
      const draftPath = join(root, `${path}.part`);
      await mkdir(dirname(draftPath), { recursive: true });
      const draft = await open(draftPath, 'w');
      try {
        await writeFile(draft, whileThereIsRoom(content));
        await rename(draftPath, join(root, path));
        await draft.sync();
      } catch (error) {
        await rm(draftPath, { force: true });
        throw error;
      } finally {
        await draft.close();
      }
    },
    async read(path, range) {
      const file = await open(join(root, path));
      return file.createReadStream(range);
    },
    // A run that has yet to learn of a deletion may be writing into the folder.
    removeFolder: (path) => rm(join(root, path), { recursive: true, force: true, maxRetries: 3 }),
  };
}
