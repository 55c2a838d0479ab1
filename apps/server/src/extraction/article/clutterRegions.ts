import { namedAny, tags } from '../page/dom';
import type { Outline } from '../page/outline';
import type { Passage, Region } from '../page/passage';
import { commentCount } from '../phrases/clutterPhrases';
import { isCard } from './cards';
import { proseIn } from './prose';

const clutterTags = tags('nav aside footer menu dialog figcaption');
const listingTags = tags('table tbody thead tr ul ol dl');

export const consentNames = namedAny('consent gdpr cookies?-(?:notice|banner|bar|law|settings)');
const commentNames = namedAny('comments? comment-list commentaires? kommentare? comentarios? disqus respond replies');

/** Parts of a site that may hold any amount of text. */
const sectionNames = namedAny(String.raw`
  nav navbar navigation menu sidebar complementary footer contentinfo widget-area infobox navbox
  related\w* recommend\w* recirc\w* trending popular most-read more-(?:stories|from|on) outbrain taboola
  modal popup dialog gallery slideshow carousel footnotes? endnotes references reflist
`);

/** Small fittings. Wrappers of whole articles borrow these words too, as in "ad-free" or "share-layout". */
const fittingNames = namedAny(String.raw`
  breadcrumbs? pagination pager toolbar toc table-of-contents masthead banner skip hatnote fn ftn noprint nocontent
  ads? adv advert\w* ad-(?:slot|unit|box|container|wrapper) adsense adsbygoogle dfp sponsor\w* promo\w* anzeige werbung reklama publicidade?
  read-(?:more|next|also) see-also shar(?:e|ing)\w* social\w* follow newsletter\w* subscri(?:be|ption) sign-up login
  cookies? cta call-to-action donat(?:e|ion) \w*caption\w* credits? photo-credit copyright cutline bildunterschrift legende didascalia
  byline author\w* bio meta metadata post-(?:meta\w*|info) timestamp date tags tag-list categories rating disclaimer disclosure
`);

const MAX_FITTING_PROSE = 1200;
const MAX_CARD_PROSE = 500;
const MAX_CARD_LINES = 8;

export function isClutterName(names: string): boolean {
  return sectionNames.test(names) || fittingNames.test(names);
}

/** A long hidden stretch of prose, such as a "Read more" button unfolds. */
export function isFoldedText({ hidden, names, from, to }: Region, passages: Passage[]): boolean {
  if (!hidden || sectionNames.test(names) || commentNames.test(names)) return false;
  return passages.slice(from, to).reduce((sum, passage) => sum + proseIn(passage), 0) > MAX_FITTING_PROSE;
}

/** Makes a function that sums a measure over the passages of any region at once. */
function summing(passages: Passage[], measure: (passage: Passage) => number): (region: Region) => number {
  let total = 0;
  const upTo = [0, ...passages.map((passage) => (total += measure(passage)))];
  return ({ from, to }) => (upTo[to] ?? 0) - (upTo[from] ?? 0);
}

export function isCommentThread({ names, from, to }: Region, passages: Passage[]): boolean {
  const heading = to - from > 2 && passages[from]?.kind === 'heading' ? passages[from].text : '';
  return commentNames.test(names) || commentCount.test(heading.slice(0, 200).toLowerCase());
}

/** The regions that look like the site's fittings. Those that prove to hold the article are let off later. */
export function findClutterRegions({ regions, passages }: Outline): Set<Region> {
  const proseOf = summing(passages, proseIn);
  const sizeOf = summing(passages, ({ size }) => size);
  const figuresOf = summing(passages, ({ text }) => Number(!/\p{L}/u.test(text)));
  const linksOf = summing(passages, ({ size, linkedInward }) => size * linkedInward);

  function isClutterRegion(region: Region): boolean {
    const { tag, names, from, to } = region;
    if (region.hidden || clutterTags.has(tag) || sectionNames.test(names)) return true;
    if (consentNames.test(names) || isCommentThread(region, passages)) return true;
    if (proseOf(region) > MAX_FITTING_PROSE) return false;
    // An embedded post is a quotation, whatever its wrapper is called.
    if (passages[from]?.kind === 'quote' && (tag === 'figure' || / (embed|social)/.test(names))) return false;
    if (fittingNames.test(names)) return true;

    const lines = to - from;
    if (listingTags.has(tag) && !region.hasMedia) return false;
    const isLinkBox = lines > 1 && proseOf(region) < 40 && linksOf(region) > sizeOf(region) * 0.6;
    const isChart = lines > 15 && figuresOf(region) > lines / 3;
    if (isLinkBox || isChart) return true;

    if (lines > MAX_CARD_LINES || proseOf(region) > MAX_CARD_PROSE) return false;
    return isCard(region, passages.slice(from, to));
  }

  return new Set(regions.filter(isClutterRegion));
}
