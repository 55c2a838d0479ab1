import { z } from 'zod';

/** Every refusal and failure, with the sentence a listener sees for it. */
export const errorMessages = {
  INVALID_URL: 'Enter a web address, such as example.com/story',
  PLAYLIST_FULL: 'Playlist full',
  QUOTA_EXCEEDED: 'Not enough listening minutes left this month',

  UNREADABLE_PAGE: "Couldn't read this page",
  UNSUPPORTED_LANGUAGE: 'Language not supported yet',
  PAGE_UNREACHABLE: "Couldn't reach this site",
  PAGE_NOT_FOUND: 'This page no longer exists',
  PAGE_NOT_PUBLIC: "This address isn't on the public web",
  PAGE_TOO_SLOW: 'This page took too long to load',
  PAGE_TOO_LARGE: 'This page is too large',
  PAGE_TOO_COMPLEX: 'This page is too complex to read',
  TOO_MANY_REDIRECTS: 'This address redirects too many times',
  ARTICLE_TOO_LONG: 'This article is too long',

  VOICE_LOCKED: 'This voice needs a subscription',
  VOICE_UNAVAILABLE: "This voice isn't available right now",
  VOICE_LANGUAGE_MISMATCH: "This voice doesn't speak the article's language",
  SPEECH_FAILED: "Couldn't prepare the audio",
  STORAGE_FAILED: "Couldn't store the audio",
  INTERRUPTED: 'Preparing this article was interrupted',
  AUDIO_NOT_READY: 'The audio is still being prepared',

  SIGN_IN_FAILED: "Couldn't sign you in. Please try again",
  SIGN_IN_UNAVAILABLE: "Couldn't reach Google. Please try again in a moment",
  WRONG_CODE: 'That code is wrong or has expired',
  MAIL_UNAVAILABLE: "This server can't send sign-in codes",
  UNAUTHORIZED: 'Please sign in again',
  ACCOUNT_DELETED: 'Your account has been deleted',

  BILLING_UNAVAILABLE: "Subscriptions aren't available right now",
  ALREADY_SUBSCRIBED: 'You already have a subscription',
  NOT_SUBSCRIBED: "You don't have a subscription",
  INVALID_SIGNATURE: 'This link or signature is invalid or has expired',

  INVALID_REQUEST: "That request couldn't be understood",
  NOT_FOUND: 'This item no longer exists',
  RATE_LIMITED: 'Too many requests. Please wait a moment',
  SERVER_FULL: 'The server has run out of space. Please try again later',
  NO_WORKER: 'No worker is running, so new articles have to wait',
  SERVER_ERROR: 'Something went wrong. Please try again',
} as const;

export type ErrorCode = keyof typeof errorMessages;

const statuses: Partial<Record<ErrorCode, number>> = {
  UNAUTHORIZED: 401,
  ACCOUNT_DELETED: 401,
  SIGN_IN_FAILED: 401,
  WRONG_CODE: 401,
  PLAYLIST_FULL: 403,
  QUOTA_EXCEEDED: 403,
  VOICE_LOCKED: 403,
  INVALID_SIGNATURE: 403,
  NOT_FOUND: 404,
  VOICE_UNAVAILABLE: 404,
  AUDIO_NOT_READY: 409,
  ALREADY_SUBSCRIBED: 409,
  NOT_SUBSCRIBED: 409,
  PAGE_TOO_LARGE: 413,
  RATE_LIMITED: 429,
  SERVER_ERROR: 500,
  BILLING_UNAVAILABLE: 503,
  MAIL_UNAVAILABLE: 503,
  SIGN_IN_UNAVAILABLE: 503,
  SERVER_FULL: 503,
  NO_WORKER: 503,
};

export function httpStatusOf(code: ErrorCode): number {
  return statuses[code] ?? 400;
}

export const errorCodeSchema = z.enum(Object.keys(errorMessages) as ErrorCode[]);

export const refusalSchema = z.object({ code: errorCodeSchema, message: z.string() });

export const obstacleSchema = z.object({
  kind: z.enum(['paywall', 'consent-wall', 'bot-check', 'pdf', 'file', 'encoding', 'too-short', 'scripts', 'language']),
  language: z.string().optional().describe('With the kind "language": its BCP-47 tag, if it was recognised'),
});
/** What kept a page that loaded from being read. A sign-in wall counts as a paywall. */
export type Obstacle = z.infer<typeof obstacleSchema>;

/** An expected failure whose cause the listener is told. */
export class Refusal extends Error {
  override readonly name = 'Refusal';
  readonly code: ErrorCode;
  readonly obstacle?: Obstacle;

  constructor(code: ErrorCode, options: { message?: string; cause?: unknown; obstacle?: Obstacle } = {}) {
    super(options.message ?? errorMessages[code], { cause: options.cause });
    this.code = code;
    this.obstacle = options.obstacle;
  }
}

export function obstructedBy(kind: Obstacle['kind'], language?: string): Refusal {
  return new Refusal(kind === 'language' ? 'UNSUPPORTED_LANGUAGE' : 'UNREADABLE_PAGE', {
    obstacle: { kind, language },
  });
}
