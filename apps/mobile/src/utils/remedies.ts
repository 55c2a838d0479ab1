import { httpStatusOf, tierLimits, type ErrorCode } from '@earmark/contract';

/** Asking the site again would bring the same page. */
const faultsOfThePage: ErrorCode[] = [
  'UNREADABLE_PAGE',
  'UNSUPPORTED_LANGUAGE',
  'PAGE_NOT_FOUND',
  'PAGE_NOT_PUBLIC',
  'PAGE_TOO_LARGE',
  'PAGE_TOO_COMPLEX',
  'TOO_MANY_REDIRECTS',
  'ARTICLE_TOO_LONG',
];

const limitsOfTier: ErrorCode[] = ['PLAYLIST_FULL', 'QUOTA_EXCEEDED', 'VOICE_LOCKED'];

export function retryCanHelp(code: ErrorCode): boolean {
  return !faultsOfThePage.includes(code);
}

export function upgradeCanHelp(code: ErrorCode): boolean {
  return limitsOfTier.includes(code);
}

/** The server is busy or in trouble. */
export function waitingCanHelp(code: ErrorCode): boolean {
  return code === 'RATE_LIMITED' || httpStatusOf(code) >= 500;
}

export const MAKE_ROOM = `A free playlist holds ${tierLimits.free.playlistLimit} articles. Delete one, or upgrade for no limit.`;
