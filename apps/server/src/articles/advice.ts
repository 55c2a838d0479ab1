import type { ErrorCode, Obstacle } from '@earmark/contract';
import type { ArticleRow } from '../platform/schema';

const USE_EXTENSION = 'save it with the Earmark browser extension.';

const byObstacle: Record<Obstacle['kind'], string> = {
  paywall: `It's behind a paywall or sign-in. Sign in to the site and ${USE_EXTENSION}`,
  'consent-wall': `The site asks for cookie consent first. Answer it there and ${USE_EXTENSION}`,
  'bot-check': `The site turned Earmark away with a bot check. Open the page and ${USE_EXTENSION}`,
  scripts: `Its text is drawn by scripts. Open the page and ${USE_EXTENSION}`,
  pdf: "It's a PDF, and Earmark reads web pages. Look for a web version.",
  file: "It's a file, not a web page. Save the page that it came from.",
  encoding: "It's in a text encoding that browsers no longer read.",
  'too-short': "It's too short to be an article. Check that the link leads to the article itself.",
  language: "Earmark doesn't recognise its language.",
};

const byCode: Partial<Record<ErrorCode, string>> = {
  UNREADABLE_PAGE: `If you can open the page, ${USE_EXTENSION}`,
  PAGE_NOT_FOUND: 'Check the address: it may be mistyped or cut short.',
  PAGE_UNREACHABLE: 'The site may be down or busy, or the address mistyped.',
  PAGE_NOT_PUBLIC: `If you can open the page, ${USE_EXTENSION}`,
  TOO_MANY_REDIRECTS: `If you can open the page, ${USE_EXTENSION}`,
};

const languageNames = new Intl.DisplayNames('en', { type: 'language', fallback: 'none' });

/** The line under a failure's message: why it happened, and what helps. */
export function adviceFor({ errorCode, obstacle }: Pick<ArticleRow, 'errorCode' | 'obstacle'>): string | null {
  const language = obstacle?.language && languageNames.of(obstacle.language);
  if (language) return `It seems to be in ${language}, which Earmark has no voice for.`;
  return (obstacle ? byObstacle[obstacle.kind] : errorCode && byCode[errorCode]) ?? null;
}
