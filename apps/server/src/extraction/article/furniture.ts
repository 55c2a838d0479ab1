import { namedAny, tags } from '../page/dom';
import type { Outline } from '../page/outline';
import type { Passage, Region } from '../page/passage';
import { proseIn } from './prose';

const furnitureTags = tags('nav aside footer menu dialog figcaption');
const listingTags = tags('table tbody thead tr ul ol dl');

/** Parts of a site that may hold any amount of text. */
const sectionNames = namedAny(String.raw`
  nav navbar navigation menu sidebar complementary footer contentinfo widget-area infobox navbox
  comments? comment-list commentaires? kommentare? comentarios? disqus respond replies
  related\w* recommend\w* recirc\w* trending popular most-read more-(?:stories|from|on) outbrain taboola
  cookies? consent gdpr modal popup dialog gallery slideshow carousel footnotes? endnotes references reflist
`);

/** Small fittings. Wrappers of whole articles borrow these words too, as in "ad-free" or "share-layout". */
const fittingNames = namedAny(String.raw`
  breadcrumbs? pagination pager toolbar toc table-of-contents masthead banner skip hatnote noprint nocontent
  ads? adv advert\w* ad-(?:slot|unit|box|container|wrapper) adsense dfp sponsor\w* promo\w* anzeige werbung reklama publicidade?
  read-(?:more|next|also) see-also shar(?:e|ing)\w* social\w* follow newsletter\w* subscri(?:be|ption) sign-up login
  cta call-to-action donat(?:e|ion) \w*caption\w* credits? photo-credit copyright cutline bildunterschrift legende didascalia
  byline author\w* bio meta metadata post-(?:meta\w*|info) timestamp date tags tag-list categories rating disclaimer disclosure
`);

const MAX_FITTING_PROSE = 1200;
const MAX_CARD_PROSE = 500;
const MAX_CARD_LINES = 8;

export function isFurnitureName(names: string): boolean {
  return sectionNames.test(names) || fittingNames.test(names);
}

/** Makes a function that sums a measure over the passages of any region at once. */
function summing(passages: Passage[], measure: (passage: Passage) => number): (region: Region) => number {
  let total = 0;
  const upTo = [0, ...passages.map((passage) => (total += measure(passage)))];
  return ({ from, to }) => (upTo[to] ?? 0) - (upTo[from] ?? 0);
}

/** A card that opens with the linked headline of another of the site's pages. */
function isTeaser({ hasMedia, tag }: Region, lines: Passage[]): boolean {
  const opening = lines.find((line) => line.size > 20 || line.kind === 'heading');
  if (!opening || opening.linkedInward < 0.6) return false;
  return opening.kind === 'heading' || (hasMedia && tag !== 'p');
}

/** The regions that look like the site's fittings. Those that prove to hold the article are let off later. */
export function findFurniture({ regions, passages }: Outline): Set<Region> {
  const proseOf = summing(passages, proseIn);
  const sizeOf = summing(passages, ({ size }) => size);
  const linksOf = summing(passages, ({ size, linkedInward }) => size * linkedInward);

  function isFurniture(region: Region): boolean {
    const { tag, names, from, to } = region;
    if (region.hidden || furnitureTags.has(tag) || sectionNames.test(names)) return true;
    if (proseOf(region) > MAX_FITTING_PROSE) return false;
    // An embedded post is a quotation, whatever its wrapper is called.
    if (passages[from]?.kind === 'quote' && (tag === 'figure' || / (embed|social)/.test(names))) return false;
    if (fittingNames.test(names)) return true;

    const lines = to - from;
    if (listingTags.has(tag) && !region.hasMedia) return false;
    const isLinkBox = lines > 1 && proseOf(region) < 40 && linksOf(region) > sizeOf(region) * 0.6;
    const isChart = lines > 15 && sizeOf(region) < lines * 10;
    if (isLinkBox || isChart) return true;

    if (lines > MAX_CARD_LINES || proseOf(region) > MAX_CARD_PROSE) return false;
    return (tag === 'figure' && region.hasMedia) || region.hasInput || isTeaser(region, passages.slice(from, to));
  }

  return new Set(regions.filter(isFurniture));
}
