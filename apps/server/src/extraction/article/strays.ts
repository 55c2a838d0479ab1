import type { Passage } from '../page/passage';
import { endsSentence } from '../page/text';
import { appealToReader, creditLine, pointerHeading, pointerOpening, siteLabel } from '../phrases/clutterPhrases';
import { isFurnitureName } from './furniture';

const MAX_STRAY_SIZE = 350;
const MAX_CREDIT_SIZE = 140;
const MAX_LABEL_SIZE = 50;
const bareAddress = /^(?:https?:\/\/|www\.|pic\.)\S+$/;
const unexpandedShortcode = /^\[[a-z_]+ [^\]]*=.*\]$/;

/** A line that only leads to another page. */
function isLink({ linked, linkedInward, kind, text }: Passage): boolean {
  if (kind === 'heading' || kind === 'item' || kind === 'quote') return linkedInward > 0.85;
  return endsSentence(text) ? linkedInward > 0.99 : linked > 0.75;
}

/** A line under a picture that is set apart by its type, or shares a wrapper with nothing but the picture. */
function isCaption({ followsMedia, kind, muted, region, text }: Passage): boolean {
  if (!followsMedia || kind !== 'paragraph') return false;
  const isFramed = [region, region.parent].some((frame) => frame?.hasMedia && frame.to - frame.from === 1);
  return muted > 0.9 || (isFramed && !endsSentence(text) && !text.endsWith(':')) || /\b(ph|f)oto\w*\s?[:/]/i.test(text);
}

/** Whether a line belongs to the site rather than to the article, wherever it stands. */
export function isStray(passage: Passage): boolean {
  const { size, linked, muted, kind } = passage;
  if (size > MAX_STRAY_SIZE) return linked > 0.9;
  if (isLink(passage) || isCaption(passage) || isFurnitureName(passage.inlineNames)) return true;
  const text = passage.text.toLowerCase();
  // In a main heading, a word such as "Advertising" is a subject and not a label.
  if (siteLabel.test(text) && passage.region.tag !== 'h2') return true;
  if (pointerHeading.test(text) || bareAddress.test(text) || unexpandedShortcode.test(text)) return true;
  if (size <= MAX_CREDIT_SIZE && creditLine.test(text)) return true;
  if (linked > 0.2 && pointerOpening.test(text)) return true;
  const isPitch = linked > 0.3 || muted > 0.9 || /\b(our|us|cookies|unser\w*|uns|notre|nuestr[oa])\b/.test(text);
  return kind !== 'quote' && isPitch && !/["”»]/.test(text) && appealToReader.test(text);
}

/** A short label, such as "Catch up:", for a link that is not read. */
export function introducesLink({ text, size }: Passage, next: Passage | undefined): boolean {
  return size < MAX_LABEL_SIZE && /[:：]$/.test(text) && next !== undefined && isLink(next);
}
