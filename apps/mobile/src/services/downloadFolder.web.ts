import type { DownloadFolder } from '../types/downloadFolder';

const FOLDER = '/downloads/';
const blobUris = new Map<string, string>();

function cache(): Promise<Cache> {
  return caches.open('earmark.downloads');
}

async function existing(name: string): Promise<Response | undefined> {
  return (await cache()).match(FOLDER + name);
}

async function store(name: string, content: Blob | string): Promise<void> {
  await (await cache()).put(FOLDER + name, new Response(content));
}

export const downloadFolder: DownloadFolder = {
  async freeBytes() {
    const { quota = Infinity, usage = 0 } = await navigator.storage.estimate();
    return quota - usage;
  },
  list: async () => (await (await cache()).keys()).map(({ url }) => new URL(url).pathname.slice(FOLDER.length)),
  async fetchInto(name, url, { bytes, signal, onProgress }) {
    const { ok, status, body, headers } = await fetch(url, { signal, cache: 'no-store' });
    if (!ok || !body) throw new Error(`The download was answered with status ${status}`);
    let received = 0;
    const counter = new TransformStream<Uint8Array, Uint8Array>({
      transform(chunk, output) {
        received += chunk.byteLength;
        onProgress(received / bytes);
        output.enqueue(chunk);
      },
    });
    await store(name, await new Response(body.pipeThrough(counter), { headers }).blob());
    return received;
  },
  writeText: store,
  readText: async (name) => (await existing(name))?.text(),
  async playableUri(name) {
    const stored = await existing(name);
    if (!stored) return undefined;
    if (!blobUris.has(name)) blobUris.set(name, URL.createObjectURL(await stored.blob()));
    return blobUris.get(name);
  },
  async remove(name) {
    // Its blob address is left to the page's end, since the player may be in the middle of it.
    blobUris.delete(name);
    await (await cache()).delete(FOLDER + name);
  },
};
