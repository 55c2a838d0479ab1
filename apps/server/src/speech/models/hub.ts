import { z } from 'zod';
import type { Repository } from '../engines/catalogueVoice';

export const hubFileSchema = z.object({ path: z.string(), url: z.string(), size: z.int(), digest: z.string() });
export type HubFile = z.infer<typeof hubFileSchema>;

const TIMEOUT_MS = 20_000;
const refusals = [401, 403, 404, 410, 451];

const pageSchema = z.array(
  z.object({
    type: z.string(),
    path: z.string(),
    oid: z.string(),
    size: z.int().default(0),
    lfs: z.object({ oid: z.string() }).nullish(),
  }),
);

async function listRevision(hubUrl: string, { name, revision }: Repository, signal: AbortSignal): Promise<HubFile[]> {
  const files: HubFile[] = [];
  let page: URL | undefined = new URL(`${hubUrl}/api/models/${name}/tree/${revision}?recursive=true`);
  while (page) {
    const response: Response = await fetch(page, {
      signal: AbortSignal.any([signal, AbortSignal.timeout(TIMEOUT_MS)]),
    });
    const body = await response.text();
    if (refusals.includes(response.status)) break;
    if (!response.ok) throw new Error(`The model hub answered ${response.status} for ${name}`);
    for (const { type, path, oid, size, lfs } of pageSchema.parse(JSON.parse(body))) {
      const url = `${hubUrl}/${name}/resolve/${revision}/${path}`;
      if (type === 'file') files.push({ path, url, size, digest: lfs ? `sha256:${lfs.oid}` : `git:${oid}` });
    }
    const next = /<([^>]+)>;\s*rel="next"/.exec(response.headers.get('link') ?? '')?.[1];
    page = next ? new URL(next, page) : undefined;
  }
  return files;
}

/**
 * The files of a repository's revision, then of its main branch, which is all that some mirrors have, then of its
 * archive. Empty when the hub serves none of them. Throws when the hub cannot be reached.
 */
export async function listRepository(hubUrl: string, repository: Repository, signal: AbortSignal): Promise<HubFile[]> {
  const { name, archive } = repository;
  const listings = await Promise.all([
    listRevision(hubUrl, repository, signal).catch(() => []),
    listRevision(hubUrl, { name, revision: 'main' }, signal),
    archive ? listRepository(hubUrl, archive, signal) : [],
  ]);
  return listings.flat();
}
