import type { Audio } from '@earmark/contract';
import { signedAddress, signPath } from '../http/signedAddresses';
import type { Platform } from '../platform/platform';
import type { AudioRow } from '../platform/schema';

export const fileRoute = (audioId: string): string => `/audio/${audioId}/file`;
export const streamRoute = (audioId: string, first: number | string): string => `/audio/${audioId}/from/${first}`;

export function isComplete(audio: Pick<AudioRow, 'storagePath'>): boolean {
  return audio.storagePath !== null;
}

/** Never promises a second that a growing audio does not have yet. */
export function wholeSeconds(audio: Pick<AudioRow, 'storagePath' | 'durationSec'>): number {
  return isComplete(audio) ? Math.round(audio.durationSec) : Math.floor(audio.durationSec);
}

/** A stream that begins at a sentence. The signature is a folder, so that its segments' relative names inherit it. */
export function streamAddress(platform: Platform, audioId: string, first: number): string {
  const route = streamRoute(audioId, first);
  return `${platform.settings.PUBLIC_URL}${route}/${signPath(platform, route)}/index.m3u8`;
}

export function toAudio(platform: Platform, row: AudioRow): Audio {
  const { id, articleId, voiceId, bytes } = row;
  const complete = isComplete(row);
  return {
    id,
    articleId,
    voiceId,
    complete,
    durationSec: wholeSeconds(row),
    bytes,
    streamUrl: row.playable ? streamAddress(platform, id, 0) : null,
    fileUrl: complete ? signedAddress(platform, fileRoute(id)) : null,
    expectedSec: complete ? wholeSeconds(row) : Math.ceil(Math.max(row.expectedSec, row.durationSec)),
    pace: complete ? null : row.pace,
  };
}
