import type { Passage } from '../page/passage';
import { endsSentence } from '../page/text';
import {
  appealToReader,
  appendixHeading,
  pointerHeading,
  pointerOpening,
  signOffLine,
} from '../phrases/clutterPhrases';
import { totalSize } from './prose';

const MAX_APPENDIX_SHARE = 0.15;
const MAX_LABEL_SIZE = 100;
const MAX_SIGN_OFF_SIZE = 300;
const byline = /^(?:[Bb]y|BY|[Vv]on|[Pp][ao]r|[Dd]i|[Dd]oor|[Aa][fv]|Autor(?:in)?:|Text:) \p{Lu}\S* \p{Lu}/u;
const timestamp =
  /\b\d{1,2}[./]\d{1,2}[./]\d{4}\b|\b\d{4}[-年/.]\d{1,2}[-月/.]\d|\b\d{1,2}\.? \p{L}+\.? \d{4}\b|\p{L}\.? \d{1,2}, \d{4}\b/u;

// A mail address or a list of social networks looks the same in any language.
const contactDetails = /\w@[\w-]+\.\w|\b(Facebook|Twitter|Instagram)\b.{1,20}\b(Facebook|Twitter|Instagram|YouTube)\b/;

function isOrdinaryParagraph({ kind, linked, text }: Passage): boolean {
  const isCitation = /^[[(]?\p{N}|https?:|\(\d{4}\)/u.test(text);
  return kind === 'paragraph' && linked < 0.3 && !isCitation;
}

/** Cuts at a line that announces comments, sources or other stories, unless the article goes on below it. */
export function withoutAppendix(body: Passage[], spine: Passage[]): Passage[] {
  const paragraphs = new Set(spine.filter(isOrdinaryParagraph));
  const whole = totalSize([...paragraphs]);
  let toCome = whole;
  const cut = body.findIndex((passage) => {
    if (paragraphs.has(passage)) toCome -= passage.size;
    if (toCome >= whole * MAX_APPENDIX_SHARE || passage.size > MAX_LABEL_SIZE || passage.linked > 0.5) return false;
    const text = passage.text.toLowerCase();
    return (passage.kind !== 'item' && appendixHeading.test(text)) || (toCome === 0 && pointerHeading.test(text));
  });
  return cut < 0 ? body : body.slice(0, cut);
}

/** A plug, credit or date of the kind that opens or closes a page. In mid-article it could be part of the story. */
function isTrimming({ text, size, kind, linked }: Passage): boolean {
  if (size > MAX_SIGN_OFF_SIZE || kind === 'quote' || /^["“„«]/.test(text)) return false;
  const isLabel = kind === 'paragraph' && size < MAX_LABEL_SIZE / 2 && !endsSentence(text);
  if (isLabel && (byline.test(text) || timestamp.test(text))) return true;
  if (kind === 'paragraph' && linked > 0.1 && contactDetails.test(text)) return true;
  return [signOffLine, appealToReader, pointerOpening].some((pattern) => pattern.test(text.toLowerCase()));
}

/** A heading or label whose content has been dropped. */
function leadsNowhere({ kind, size, text }: Passage): boolean {
  return size < MAX_LABEL_SIZE && (kind === 'heading' || (size < MAX_LABEL_SIZE / 3 && text.endsWith(':')));
}

export function withoutTrimmings(body: Passage[]): Passage[] {
  const opening = body.findIndex((passage) => !isTrimming(passage));
  const closing = body.findLastIndex((passage) => !isTrimming(passage) && !leadsNowhere(passage));
  return body.slice(opening, closing + 1);
}
