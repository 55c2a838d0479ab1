import { namedAny } from '../page/names';
import { ancestry, type Passage } from '../page/passage';
import { essence } from '../page/text';

const displayNames = namedAny(String.raw`pull\w* \w*quote\w* call-out highlight lift-out zitat exergue`);
const MIN_REPEAT_SIZE = 20;
const MAX_PULL_QUOTE_SIZE = 400;
const MIN_COPY_SIZE = 60;
const WRAPPERS_COMPARED = 6;
const MAX_PULL_QUOTES = 200;
const MAX_ATTRIBUTION_SIZE = 80;

function isDisplayed({ kind, text, size, region, inlineNames, shares }: Passage): boolean {
  if (size < MIN_REPEAT_SIZE || size > MAX_PULL_QUOTE_SIZE) return false;
  const isQuoted = /^["“‘„«»「].*["”’“«»」]$/.test(text);
  if (kind === 'heading' || kind === 'item') return isQuoted || displayNames.test(region.names);
  return (
    kind === 'quote' ||
    isQuoted ||
    (size > 40 &&
      (shares.italic > 0.9 || shares.bold > 0.99 || (region.tag !== 'p' && region.to - region.from === 1))) ||
    displayNames.test(inlineNames + region.names + region.parent?.names)
  );
}

/** The quoted words, without a closing attribution and in pieces where an ellipsis shortens them. */
function quotedPieces(text: string): string[] {
  return text
    .replace(/(?<=[.!?"”“»])\s*[-–—―].{1,60}$/, '')
    .split(/…|\.{3}/)
    .map(essence);
}

/** Drops pull quotes, which display words that the article also says, along with their attributions. */
export function withoutPullQuotes(body: Passage[]): Passage[] {
  const displayed = new Set(body.filter(isDisplayed).slice(0, MAX_PULL_QUOTES));
  if (displayed.size === 0) return body;
  const essences = new Map(body.map((passage) => [passage, essence(passage.text)]));
  const isPlain = (passage: Passage): boolean =>
    passage.kind === 'paragraph' && !displayNames.test(passage.region.names + passage.region.parent?.names);

  for (const quote of displayed) {
    const pieces = quotedPieces(quote.text);
    const own = essences.get(quote) ?? '';
    // An identical line that is set the same way is a refrain.
    const isSource = ([other, words]: [Passage, string]): boolean =>
      other !== quote &&
      (words !== own || (isPlain(other) && !isPlain(quote))) &&
      pieces.every((piece) => words.includes(piece));
    if (![...essences].some(isSource)) continue;
    essences.delete(quote);
    const next = body[body.indexOf(quote) + 1];
    const frame = [quote.region, quote.region.parent, quote.region.parent?.parent].findLast(
      (region) => region && region.to - region.from <= 2,
    );
    if (next && frame && next.index < frame.to && next.size <= MAX_ATTRIBUTION_SIZE) essences.delete(next);
  }
  return [...essences.keys()];
}

/** Drops the second copy of text that a page holds once for each screen size. A refrain stays in one container. */
export function withoutCopies(body: Passage[]): Passage[] {
  const firstCopies = new Map(body.toReversed().map((passage) => [passage.text, passage]));
  const wrapping = ({ region }: Passage): string =>
    ancestry(region)
      .slice(0, WRAPPERS_COMPARED)
      .map(({ names }) => names)
      .join();
  return body.filter((passage) => {
    const first = firstCopies.get(passage.text) ?? passage;
    return first === passage || passage.size < MIN_COPY_SIZE || wrapping(first) === wrapping(passage);
  });
}

/** The title is spoken on its own, so the body must not open with it. */
export function withoutTitle(body: Passage[], title: string): Passage[] {
  const words = essence(title);
  return body.filter(({ text, kind }, place) => (place > 3 && kind !== 'heading') || essence(text) !== words);
}
