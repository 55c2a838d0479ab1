import { articleSchema, articleWithTextSchema, Refusal, timedAudioSchema, type Audio } from '@earmark/contract';
import { z } from 'zod';
import { api, Unreachable } from '../api';
import { downloadFolder } from '../services/downloadFolder';
import { useVoicesStore, type LocalDownload } from '../stores';
import type { Transfer } from '../types/downloadFolder';
import { loadVoices } from '../voices/voiceChoice';

// A phone that is filled to the last byte cannot even save a playback position.
const SPARE_BYTES = 50 * 1024 * 1024;

export class LowSpace extends Error {
  override readonly message = 'Not enough space on this device to download';
}

const storedTextSchema = z.object({
  article: articleWithTextSchema.omit({ sentences: true, audios: true }),
  audio: timedAudioSchema,
});

export type OpenedDownload = z.infer<typeof storedTextSchema> & { uri: string };

export function filesOf(audioId: string): [audio: string, text: string] {
  return [`${audioId}.mp3`, `${audioId}.json`];
}

/** Signed addresses expire, and are never stored. */
export function withoutAddresses<Signed extends Audio>(audio: Signed): Signed {
  return { ...audio, streamUrl: null, fileUrl: null };
}

async function demandSpace(bytes: number): Promise<void> {
  if ((await downloadFolder.freeBytes()) < bytes + SPARE_BYTES) throw new LowSpace();
}

async function nameOfVoice(voiceId: string): Promise<string | undefined> {
  if (useVoicesStore.getState().voices.length === 0) await loadVoices();
  return useVoicesStore.getState().voices.find(({ id }) => id === voiceId)?.name;
}

type Fetching = Omit<Transfer, 'bytes'>;

async function fetchAudio(name: string, { fileUrl, bytes }: Audio, fetching: Fetching): Promise<void> {
  if (!fileUrl) throw new Refusal('AUDIO_NOT_READY');
  try {
    const size = await downloadFolder.fetchInto(name, fileUrl, { ...fetching, bytes });
    if (size === bytes) return;
    await downloadFolder.remove(name);
    throw new Error(`Received ${size} of ${bytes} bytes`);
  } catch (cause) {
    if (fetching.signal.aborted) throw cause;
    // Something else may have filled the disk in the meantime.
    await demandSpace(0);
    throw new Unreachable(cause);
  }
}

/** Stores an article's text and timings, and then its audio, after which iOS may leave no time for more. */
export async function fetchDownload({ id, articleId, voiceId }: Audio, fetching: Fetching): Promise<LocalDownload> {
  const [audioFile, textFile] = filesOf(id);
  const [fetched, signed, voiceName] = await Promise.all([
    api.getArticle(articleId),
    api.getAudio(id),
    nameOfVoice(voiceId),
  ]);
  await demandSpace(signed.bytes);

  const audio = withoutAddresses(signed);
  const stored = storedTextSchema.parse({ article: { ...fetched, audio }, audio });
  const text = JSON.stringify(stored);
  await downloadFolder.writeText(textFile, text);
  await fetchAudio(audioFile, signed, fetching);
  return {
    audioId: id,
    voiceName,
    filePath: audioFile,
    textCached: true,
    downloadedAt: new Date().toISOString(),
    bytes: audio.bytes + new TextEncoder().encode(text).length,
    article: articleSchema.parse(stored.article),
  };
}

/** Undefined when the system has cleared the files away. */
export async function readDownload({ audioId, filePath }: LocalDownload): Promise<OpenedDownload | undefined> {
  const [, textFile] = filesOf(audioId);
  const uri = await downloadFolder.playableUri(filePath);
  const text = await downloadFolder.readText(textFile);
  return uri && text ? { ...storedTextSchema.parse(JSON.parse(text)), uri } : undefined;
}
