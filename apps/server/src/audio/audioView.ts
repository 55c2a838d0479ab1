import type { Audio } from '@earmark/contract';
import { signedAddress, signPath } from '../http/signedAddresses';
import type { Platform } from '../platform/platform';
import type { AudioRow } from '../platform/schema';

export const fileRoute = (audioId: string): string => `/audio/${audioId}/file`;
export const streamRoute = (audioId: string, take: number | string): string => `/audio/${audioId}/stream/${take}`;

export function isComplete(audio: Pick<AudioRow, 'storagePath'>): boolean {
  return audio.storagePath !== null;
}

/** Never promises a second that a growing audio does not have yet. */
export function wholeSeconds(audio: Pick<AudioRow, 'storagePath' | 'durationSec'>): number {
  return isComplete(audio) ? Math.round(audio.durationSec) : Math.floor(audio.durationSec);
}

// The signature is a folder, so that the playlist's relative segment names inherit it.
function streamAddress(platform: Platform, { id, take }: AudioRow): string {
  const route = streamRoute(id, take);
  return `${platform.settings.PUBLIC_URL}${route}/${signPath(platform, route)}/index.m3u8`;
}

export function toAudio(platform: Platform, row: AudioRow): Audio {
  const { id, articleId, voiceId, bytes, take } = row;
  const complete = isComplete(row);
  return {
    id,
    articleId,
    voiceId,
    complete,
    durationSec: wholeSeconds(row),
    bytes,
    streamUrl: row.playable ? streamAddress(platform, row) : null,
    fileUrl: complete ? signedAddress(platform, fileRoute(id)) : null,
    expectedSec: complete ? wholeSeconds(row) : Math.ceil(row.expectedSec),
    pace: complete ? null : row.pace,
    // The first take is not a fresh start, so it looks the same before and after a worker begins it.
    take: Math.max(1, take),
  };
}
