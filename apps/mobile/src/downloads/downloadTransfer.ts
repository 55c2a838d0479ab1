import { articleSchema, articleWithTextSchema, Refusal, timedAudioSchema, type Audio } from '@earmark/contract';
import { z } from 'zod';
import { api } from '../api';
import { downloadFolder } from '../services/downloadFolder';
import type { LocalDownload } from '../stores';

// A phone that is filled to the last byte cannot even save a playback position.
const SPARE_BYTES = 50 * 1024 * 1024;
const STALL_MS = 20_000;

export const LOW_SPACE = 'Not enough space on this device to download';
const INTERRUPTED = 'The download was interrupted. Please try again';

/** An expected failure, with the sentence a listener sees. */
export class DownloadFailure extends Error {}

const storedTextSchema = z.object({ article: articleWithTextSchema, audio: timedAudioSchema });

export type OpenedDownload = z.infer<typeof storedTextSchema> & { uri: string };

export function filesOf(audioId: string): [audio: string, text: string] {
  return [`${audioId}.mp3`, `${audioId}.json`];
}

async function demandSpace(bytes: number): Promise<void> {
  if ((await downloadFolder.freeBytes()) < bytes + SPARE_BYTES) throw new DownloadFailure(LOW_SPACE);
}

interface Watcher {
  signal: AbortSignal;
  onProgress: (share: number) => void;
}

async function fetchAudio(name: string, { fileUrl, bytes }: Audio, { signal, onProgress }: Watcher): Promise<void> {
  if (!fileUrl) throw new Refusal('AUDIO_NOT_READY');
  await demandSpace(bytes);
  const stall = new AbortController();
  let timer = setTimeout(() => stall.abort(), STALL_MS);
  try {
    const size = await downloadFolder.fetchInto(name, fileUrl, {
      signal: AbortSignal.any([signal, stall.signal]),
      onBytes(received) {
        clearTimeout(timer);
        timer = setTimeout(() => stall.abort(), STALL_MS);
        onProgress(received / bytes);
      },
    });
    if (size !== bytes) throw new Error(`Received ${size} of ${bytes} bytes`);
  } catch (cause) {
    // Something else may have filled the disk in the meantime.
    await demandSpace(0);
    throw new DownloadFailure(INTERRUPTED, { cause });
  } finally {
    clearTimeout(timer);
  }
}

/** Stores an article's audio, text and timings. */
export async function fetchDownload({ id, articleId }: Audio, watcher: Watcher): Promise<LocalDownload> {
  const [audioFile, textFile] = filesOf(id);
  const [fetched, signed] = await Promise.all([api.getArticle(articleId), api.getAudio(id)]);
  await fetchAudio(audioFile, signed, watcher);

  const { sentences, ...audio } = { ...signed, streamUrl: null, fileUrl: null };
  const article = { ...fetched, audio };
  const text = JSON.stringify({ article, audio: { ...audio, sentences } });
  await downloadFolder.writeText(textFile, text);
  return {
    audioId: id,
    filePath: audioFile,
    textCached: true,
    downloadedAt: new Date().toISOString(),
    bytes: audio.bytes + new TextEncoder().encode(text).length,
    article: articleSchema.parse(article),
  };
}

/** Undefined when the system has cleared the files away. */
export async function readDownload({ audioId, filePath }: LocalDownload): Promise<OpenedDownload | undefined> {
  const [, textFile] = filesOf(audioId);
  const uri = await downloadFolder.playableUri(filePath);
  const text = await downloadFolder.readText(textFile);
  return uri && text ? { ...storedTextSchema.parse(JSON.parse(text)), uri } : undefined;
}
