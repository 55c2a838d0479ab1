import { createHash } from 'node:crypto';
import { createReadStream, statSync } from 'node:fs';
import type { Fingerprint } from '../catalogue/pins';

/** The folder or the hub holds another file than the pinned one. Waiting will not mend that. */
export class WrongFile extends Error {}

export async function compareFile(path: string, { size, digest }: Fingerprint): Promise<'absent' | 'other' | 'same'> {
  const found = statSync(path, { throwIfNoEntry: false });
  if (found?.size !== size) return found ? 'other' : 'absent';
  const [algorithm = '', hex] = digest.split(':');
  const hash = algorithm === 'git' ? createHash('sha1').update(`blob ${size}\0`) : createHash(algorithm);
  for await (const piece of createReadStream(path, { highWaterMark: 1 << 20 })) hash.update(piece as Buffer);
  return hash.digest('hex') === hex ? 'same' : 'other';
}
