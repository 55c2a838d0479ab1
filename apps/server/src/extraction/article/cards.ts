import { namedAny } from '../page/dom';
import type { Passage, Region } from '../page/passage';
import { appealToReader, pointerHeading, siteLabel } from '../phrases/clutterPhrases';
import { totalSize } from './prose';

const pictureNames = namedAny('images? img photo foto picture figure bild video');
const MAX_CAPTION_SIZE = 250;
const MAX_PLUG_SIZE = 150;
const MIN_HEADLINE_SIZE = 25;

function isCaptionedPicture({ tag, names, hasMedia }: Region, lines: Passage[]): boolean {
  if (tag === 'figure') return hasMedia;
  const isNamedAsPicture = pictureNames.test(names) && !names.includes(' text ');
  return hasMedia && isNamedAsPicture && lines[0]?.followsMedia === true && totalSize(lines) <= MAX_CAPTION_SIZE;
}

/** A heading that is numbered, or too short for a headline. In a list article it may link to its subject. */
export function namesListEntry({ region, size, text }: Passage): boolean {
  return /^h[23]$/.test(region.tag) && (size < MIN_HEADLINE_SIZE || /^\d+[.)] /.test(text));
}

/** Opens with the linked headline of another of the site's pages. */
function isOtherStory({ hasMedia, tag }: Region, lines: Passage[]): boolean {
  const opening = lines.find(
    ({ size, kind, region }) => size > 20 || kind === 'heading' || region.names.includes(' title '),
  );
  if (!opening || opening.linkedInward < 0.6 || (namesListEntry(opening) && !opening.followsMedia)) return false;
  return opening.kind === 'heading' || (hasMedia && tag !== 'p');
}

function isPlug(lines: Passage[]): boolean {
  const [label = '', ...rest] = lines.map(({ text }) => text.toLowerCase());
  if (rest.length === 0 || rest.length > 3) return false;
  if (lines[0]?.kind === 'heading' && [label, rest[0] ?? ''].some((text) => appealToReader.test(text))) return true;
  return totalSize(lines) <= MAX_PLUG_SIZE && (siteLabel.test(label) || pointerHeading.test(label));
}

/** Whether a small box is, by its shape alone, a captioned picture, a form, an advert or a pointer to another story. */
export function isCard(region: Region, lines: Passage[]): boolean {
  return region.hasInput || isCaptionedPicture(region, lines) || isOtherStory(region, lines) || isPlug(lines);
}
