import { obstructedBy, Refusal } from '@earmark/contract';

/** A page of more words than this is taken for an article, whatever its address. */
const MAX_WORDS_OF_A_WALL = 400;

const wallNames =
  'consent|cookies?|cookie-?(wall|consent)|gdpr|privacy-?(gate|wall)|log-?in|sign-?(in|up)|register|subscribe|subscriptions?|paywall|abo|abonnement|captcha|challenge';
const wallAddress = new RegExp(`^(${wallNames}|accounts?|auth)\\.[^/]+\\.|/(${wallNames})(\\.\\w+)?/?$`, 'i');
const wayBack = /^(continue|return|redirect|next|dest|goto|done|back|callback)/i;

/** A wall is known by its name, or by carrying the way back to the page that it stands before. */
function isWall(url: URL, before: URL[]): boolean {
  if (before.some(({ host, pathname }) => host === url.host && pathname === url.pathname)) return false;
  const ways = [...url.searchParams].filter(([name]) => wayBack.test(name) && !/from/i.test(name));
  return (
    wallAddress.test(url.hostname + url.pathname) ||
    ways.some(([, way]) => before.some(({ pathname }) => pathname.length > 1 && way.includes(pathname)))
  );
}

/** Many sites answer for an article that is gone with their home page. */
function isHomeInPlaceOfArticle(url: URL, before: URL[]): boolean {
  const isHome = url.pathname === '/' && !url.search && !url.hash;
  return isHome && before.some(({ host, pathname }) => host === url.host && /\w-\w+-\w|\d{4}/.test(pathname));
}

function refusalAt({ hostname, pathname }: URL): Refusal {
  if (/consent|cookie|gdpr|privacy/i.test(hostname + pathname)) return obstructedBy('consent-wall');
  return obstructedBy(/captcha|challenge|sorry/i.test(hostname + pathname) ? 'bot-check' : 'paywall');
}

/**
 * Tells from the addresses alone, in any language, that a site redirected to something other than the article.
 * Gives the cause, and the route up to the last address that was the article's own.
 */
export function findDetour(route: string[], wordCount: number): { refusal: Refusal; route: string[] } | undefined {
  const urls = route.map((address) => new URL(address));
  const walls = urls.map((url, place) => place > 0 && isWall(url, urls.slice(0, place)));
  const last = urls.at(-1) as URL;
  if (walls.at(-1) && wordCount <= MAX_WORDS_OF_A_WALL) {
    return { refusal: refusalAt(last), route: route.slice(0, walls.lastIndexOf(false) + 1) };
  }
  if (!isHomeInPlaceOfArticle(last, urls)) return undefined;
  return { refusal: new Refusal('PAGE_NOT_FOUND'), route: route.slice(0, -1) };
}
