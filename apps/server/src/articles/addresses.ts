import { unescape } from 'node:querystring';
import { domainToUnicode } from 'node:url';
import { digest } from '../platform/digests';

const trackingParameters = [
  /^(utm|mtm|hsa|oly|vero)_/i,
  /^((pk|at|itm|ns)_(campaign|source|medium|content|kwd)|mc_[ce]id|wt[_.]mc(_id)?)$/i,
  /^(fb|g|d|ms|tw|tt|y|ys|ir)clk?id$/i,
  /^(gbraid|wbraid|gclsrc|gad_source|gad_campaignid|srsltid|_ga|_gl|_hsenc|_hsmi|mkt_tok|li_fat_id|igshid|igsh|mibextid)$/i,
  /^(ref_src|ref_url|cmpid|intcmp|icid|ncid|ocid|smid|smtyp|xtor|s_cid|sr_share|ck_subscriber_id|guccounter|guce_referrer\w*)$/i,
];

function isTracker(pair: string): boolean {
  const [name = ''] = pair.split('=');
  return trackingParameters.some((pattern) => pattern.test(name));
}

/** An address without tracking parameters, fragment, credentials or upper case in the host. */
export function plainAddress(address: string): string {
  const { origin, pathname, search, hash } = new URL(address);
  // The pairs stay encoded, since decoding would make all text in a legacy encoding look alike.
  const pairs = search
    .slice(1)
    .split('&')
    .filter((pair) => pair && !isTracker(pair));
  const query = pairs.length > 0 ? `?${pairs.sort().join('&')}` : '';
  // A fragment that is a path, as in example.com/#/story, picks the page.
  const route = /^#!?\/./.test(hash) ? hash : '';
  return (origin + pathname + query + route).replace(/%[\da-f]{2}/gi, (escape) => escape.toUpperCase());
}

/** Equal for addresses that are certainly the same page, and short enough to index. */
export function addressKey(address: string): string {
  return digest(plainAddress(address));
}

/** The host, without the prefix of its desktop, mobile or AMP edition. */
export function hostOf(address: string): string {
  return new URL(address).host.replace(/^(www|m|mobile|amp)\./, '');
}

/** Whether an address is a page's own, give or take the scheme, a last slash and added parameters. */
export function isOwnAddress(address: string, pageAddress: string): boolean {
  const [given, own] = [new URL(plainAddress(address)), new URL(plainAddress(pageAddress))];
  const placeOf = ({ href, pathname, hash }: URL): string => hostOf(href) + pathname.replace(/\/$/, '') + hash;
  return placeOf(given) === placeOf(own) && [...own.searchParams].every((pair) => given.searchParams.has(...pair));
}

/** Stands in for the title until the page has been read. */
export function readableAddress(address: string): string {
  const { hostname, pathname } = new URL(address);
  const path = unescape(pathname).replace(/\p{C}|\/$/gu, '');
  return domainToUnicode(hostname).replace(/^www\./, '') + path;
}
