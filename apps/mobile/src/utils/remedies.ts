import { tierLimits, type ErrorCode } from '@earmark/contract';

const lasting: ErrorCode[] = [
  'INVALID_URL',
  'UNSUPPORTED_LANGUAGE',
  'PAGE_NOT_PUBLIC',
  'PAGE_TOO_LARGE',
  'PAGE_TOO_COMPLEX',
  'ARTICLE_TOO_LONG',
];

const limitsOfTier: ErrorCode[] = ['PLAYLIST_FULL', 'QUOTA_EXCEEDED', 'VOICE_LOCKED'];

export function retryCanHelp(code: ErrorCode): boolean {
  return !lasting.includes(code);
}

export function upgradeCanHelp(code: ErrorCode): boolean {
  return limitsOfTier.includes(code);
}

export const MAKE_ROOM = `A free playlist holds ${tierLimits.free.playlistLimit} articles. Delete one, or upgrade for no limit.`;
