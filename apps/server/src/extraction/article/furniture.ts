import { namedAny, tags } from '../page/dom';
import type { Outline } from '../page/outline';
import type { Passage, Region } from '../page/passage';

const furnitureTags = tags('nav aside footer menu dialog figcaption address');

const furnitureNames = namedAny(String.raw`
  nav navbar navigation menu breadcrumbs? pagination pager toolbar toc table-of-contents masthead banner skip
  sidebar complementary footer contentinfo widget-area infobox navbox hatnote
  comments? comment-list commentaires? kommentare? comentarios? disqus respond replies
  ads? adv advert\w* ad-(?:slot|unit|box|container|wrapper) adsense dfp sponsor\w* promo\w* anzeige werbung outbrain taboola
  related\w* recommend\w* recirc\w* trending popular most-read read-(?:more|next|also) more-(?:stories|from|on) see-also
  shar(?:e|ing)\w* social\w* follow newsletter\w* subscri(?:be|ption) sign-up login cta call-to-action donat(?:e|ion)
  cookies? consent gdpr modal popup dialog tooltip
  \w*caption\w* credits? copyright cutline bildunterschrift gallery slideshow carousel
  byline author\w* bio meta metadata post-(?:meta\w*|info) timestamp date tags categories rating disclaimer disclosure
  footnotes? endnotes sidenote marginnote references reflist
`);

const MAX_CARD_SIZE = 600;

export function isFurnitureName(names: string): boolean {
  return furnitureNames.test(names);
}

function smallContent({ from, to }: Region, passages: Passage[]): Passage[] {
  const content = to - from <= 8 ? passages.slice(from, to) : [];
  return content.reduce((sum, { size }) => sum + size, 0) <= MAX_CARD_SIZE ? content : [];
}

/** A linked headline with a picture or a few lines, which advertises another page. */
function isTeaser(region: Region, content: Passage[]): boolean {
  return content.some(
    ({ linkedInward, kind, size }) =>
      linkedInward > 0.9 && size > 15 && (kind === 'heading' || (region.hasMedia && region.tag !== 'p')),
  );
}

function isFurniture(region: Region, passages: Passage[]): boolean {
  if (region.hidden || furnitureTags.has(region.tag)) return true;
  const content = smallContent(region, passages);
  // An embedded post is a quotation, whatever its wrapper is called.
  if (content.length > 0 && content.every(({ kind }) => kind === 'quote') && / (embed|social)/.test(region.names))
    return false;
  if (isFurnitureName(region.names)) return true;
  if (content.length === 0) return false;
  if (region.tag === 'figure' && region.hasMedia) return true;
  return region.hasInput || isTeaser(region, content);
}

/** The regions that look like the site's fittings. The ones that prove to hold the article are let off later. */
export function findFurniture({ regions, passages }: Outline): Set<Region> {
  return new Set(regions.filter((region) => isFurniture(region, passages)));
}
