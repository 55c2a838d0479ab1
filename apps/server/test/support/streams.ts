import { fetchBytes } from './testServer';

export const TAG_BYTES = 73;

export const playlistAt = async (url: string) => (await fetchBytes(url)).toString();

export const entriesOf = (playlist: string) =>
  [...playlist.matchAll(/#EXTINF:([\d.]+),\n(.+)/g)].map(([, seconds, name]) => ({ seconds: Number(seconds), name }));

export async function segmentsAt(url: string) {
  return Promise.all(entriesOf(await playlistAt(url)).map(({ name }) => fetchBytes(new URL(name, url))));
}

/** What a stream holds so far, as one MP3. */
export async function streamedMp3(url: string) {
  return Buffer.concat((await segmentsAt(url)).map((segment) => segment.subarray(TAG_BYTES)));
}
