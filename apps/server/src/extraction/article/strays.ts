import type { Passage } from '../page/passage';
import { endsSentence } from '../page/text';
import {
  appealToReader,
  appendixHeading,
  creditLine,
  pointerHeading,
  pointerOpening,
  signOffLine,
  siteLabel,
} from '../phrases/clutterPhrases';
import { isFurnitureName } from './furniture';

const MAX_STRAY_SIZE = 350;
const MAX_CREDIT_SIZE = 140;
const bareAddress = /^(?:https?:\/\/|www\.|pic\.)\S+$/;
const unexpandedShortcode = /^\[[a-z_]+ [^\]]*=.*\]$/;

/** A line that only leads to another page. */
export function isLink({ linked, linkedInward, kind, text }: Passage): boolean {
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
  if (siteLabel.test(text) || pointerHeading.test(text) || bareAddress.test(text) || unexpandedShortcode.test(text))
    return true;
  if (size <= MAX_CREDIT_SIZE && creditLine.test(text)) return true;
  if (linked > 0.2 && pointerOpening.test(text)) return true;
  const isPitch = linked > 0.3 || muted > 0.9 || /\b(our|us|cookies|unser\w*|uns|notre|nuestr[oa])\b/.test(text);
  return kind !== 'quote' && isPitch && !/["”»]/.test(text) && appealToReader.test(text);
}

/** Whether a line is the kind of plug or credit that opens or closes a page. In mid-article it could be the story. */
export function isSignOff({ text, size, kind }: Passage): boolean {
  if (size > MAX_STRAY_SIZE || kind === 'quote' || /^["“„«]/.test(text)) return false;
  return [signOffLine, appealToReader, pointerOpening].some((pattern) => pattern.test(text.toLowerCase()));
}

/** Whether a line announces what follows an article: comments, sources or other stories. */
export function opensAppendix({ text, size, linked, kind }: Passage): boolean {
  if (size > 120 || linked > 0.5 || kind === 'item') return false;
  return appendixHeading.test(text.toLowerCase()) || (kind === 'heading' && pointerHeading.test(text.toLowerCase()));
}
