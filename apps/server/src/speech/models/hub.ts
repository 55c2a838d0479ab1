import { z } from 'zod';
import type { Repository } from '../engines/catalogueVoice';

export interface HubFile {
  url: string;
  size: number;
  /** The SHA-256 of a large file, or the Git object id of a small one. */
  digest: { kind: 'sha256' | 'git'; hex: string };
}

/** The files that can be had from a repository, by path. */
export type Listing = Map<string, HubFile>;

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

function ask(url: URL | string, signal: AbortSignal): Promise<Response> {
  return fetch(url, { signal: AbortSignal.any([signal, AbortSignal.timeout(TIMEOUT_MS)]) });
}

async function listFiles(hubUrl: string, name: string, signal: AbortSignal): Promise<Listing> {
  const listing: Listing = new Map();
  let page: URL | undefined = new URL(`${hubUrl}/api/models/${name}/tree/main?recursive=true`);
  while (page) {
    const response: Response = await ask(page, signal);
    const body = await response.text();
    if (refusals.includes(response.status)) break;
    if (!response.ok) throw new Error(`The model hub answered ${response.status} for ${name}`);
    for (const { type, path, oid, size, lfs } of pageSchema.parse(JSON.parse(body))) {
      if (type !== 'file') continue;
      const url = `${hubUrl}/${name}/resolve/main/${path}`;
      listing.set(path, { url, size, digest: lfs ? { kind: 'sha256', hex: lfs.oid } : { kind: 'git', hex: oid } });
    }
    const next = /<([^>]+)>;\s*rel="next"/.exec(response.headers.get('link') ?? '')?.[1];
    page = next ? new URL(next, page) : undefined;
  }
  return listing;
}

/** Empty when the hub does not serve the repository. Throws when the hub cannot be reached. */
export async function listRepository(hubUrl: string, repository: Repository, signal: AbortSignal): Promise<Listing> {
  const listing = await listFiles(hubUrl, repository.name, signal);
  return listing.size === 0 && repository.archive ? listFiles(hubUrl, repository.archive, signal) : listing;
}

export async function readHubText(file: HubFile, signal: AbortSignal): Promise<string> {
  const response = await ask(file.url, signal);
  if (!response.ok) throw new Error(`${file.url} answered ${response.status}`);
  return response.text();
}
