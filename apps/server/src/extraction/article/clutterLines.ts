import type { Passage } from '../page/passage';
import { endsSentence } from '../page/text';
import { appealToReader, creditLine, pointerHeading, pointerOpening, siteLabel } from '../phrases/clutterPhrases';
import { namesListEntry } from './cards';
import { isClutterName } from './clutterRegions';

const MAX_CLUTTER_SIZE = 350;
const MAX_LINE_SIZE = 140;
const MAX_LABEL_SIZE = 50;
const bareAddress = /^(?:https?:\/\/|www\.|pic\.)\S+$/;
const ownVoice = /\b(our|us|cookies|unser\w*|uns|notre|nuestr[oa])\b/i;
const unexpandedShortcode = /^\[[a-z_]+ [^\]]*=.*\]$/;

/** A line that only leads to another page. */
function isLink(passage: Passage): boolean {
  const { linked, linkedInward, kind, text, size } = passage;
  if (namesListEntry(passage)) return false;
  if (kind === 'heading' || kind === 'item' || kind === 'quote') return linkedInward > 0.85;
  if (endsSentence(text)) return linkedInward > 0.99;
  // A round-up is made of long links to other sites.
  return (size > MAX_LINE_SIZE ? linkedInward : linked) > 0.75;
}

/** A line under a picture that is set apart by its type, or shares a wrapper with nothing but the picture. */
function isCaption({ followsMedia, kind, muted, region, text }: Passage): boolean {
  if (!followsMedia || kind !== 'paragraph') return false;
  const isFramed = [region, region.parent].some((frame) => frame?.hasMedia && frame.to - frame.from === 1);
  return muted > 0.9 || (isFramed && !endsSentence(text) && !text.endsWith(':')) || /\b(ph|f)oto\w*\s?[:/]/i.test(text);
}

function isCredit({ size, text }: Passage): boolean {
  const isSentence = endsSentence(text) && /( \p{Ll}+){5}/u.test(text);
  return size <= MAX_LINE_SIZE && !isSentence && creditLine.test(text.toLowerCase());
}

function isSiteLabel({ text, region, inlineNames }: Passage): boolean {
  if (isClutterName(inlineNames) || unexpandedShortcode.test(text)) return true;
  // In a main heading, a word such as "Advertising" is a subject and not a label.
  return region.tag !== 'h2' && siteLabel.test(text.toLowerCase());
}

function isPointer({ text, linked }: Passage): boolean {
  const words = text.toLowerCase();
  return bareAddress.test(words) || pointerHeading.test(words) || (linked > 0.2 && pointerOpening.test(words));
}

/** The site speaking for itself, as opposed to someone in the story being quoted. */
function isAppeal({ text, kind, linked, muted }: Passage): boolean {
  if (kind === 'quote' || /["”»]/.test(text)) return false;
  return (linked > 0.3 || muted > 0.9 || ownVoice.test(text)) && appealToReader.test(text.toLowerCase());
}

/** Whether a line belongs to the site rather than to the article, wherever it stands. */
export function isClutterLine(passage: Passage): boolean {
  if (passage.size > MAX_CLUTTER_SIZE) return passage.linkedInward > 0.9;
  return [isLink, isCaption, isCredit, isSiteLabel, isPointer, isAppeal].some((isOfKind) => isOfKind(passage));
}

/** A short label, such as "Catch up:", for a link that is not read. */
export function introducesLink({ text, size }: Passage, next: Passage | undefined): boolean {
  return size < MAX_LABEL_SIZE && /[:：]$/.test(text) && next !== undefined && isLink(next);
}
