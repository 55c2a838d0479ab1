import { countWords } from '../countWords';
import { namedAny } from '../page/dom';
import type { Metadata } from '../page/metadata';
import type { Outline } from '../page/outline';
import { ancestry, type Passage } from '../page/passage';
import { joiningOffer, paywallPrompt } from '../phrases/barrierPhrases';
import { totalSize } from './prose';

const gateNames = namedAny(
  '(?:pay|reg|registration|login|subscriber?)-wall (?:content|article|paid)-gate gated? barrier locked',
);
const overlayNames = namedAny('modal dialog popup');
const MAX_PROMPT_SIZE = 300;
const MAX_USUAL_TEASER_SIZE = 2000;

const says = ({ text, size }: Passage, wording: RegExp): boolean =>
  size <= MAX_PROMPT_SIZE && wording.test(text.toLowerCase());
const isGated = ({ region }: Passage): boolean =>
  ancestry(region)
    .slice(0, 5)
    .some(({ names, from, to }) => to - from < 200 && gateNames.test(names));

/** Metered sites send every reader the prompt, hidden or in an overlay, along with the whole article. */
function isInView({ region }: Passage): boolean {
  return !ancestry(region).some(
    ({ hidden, tag, names }) => hidden || /^(dialog|nav)$/.test(tag) || (tag !== 'body' && overlayNames.test(names)),
  );
}

/** Whether the text stops at a demand to subscribe or sign in. */
export function endsAtGate(body: Passage[], { passages }: Outline, { markedNotFree }: Metadata): boolean {
  // An article about paywalls may quote their wording.
  const isPrompt = (passage: Passage): boolean => says(passage, paywallPrompt) && !/["“„«]/.test(passage.text);
  const isOffer = (passage: Passage): boolean => says(passage, joiningOffer) && isGated(passage);
  const ending = body.slice(-6);
  const gate = ending.find((passage) => isPrompt(passage) || isOffer(passage));
  const from = gate?.index ?? (body.at(-1)?.index ?? Infinity) + 1;
  if (totalSize(ending.filter(({ index }) => index > from)) > MAX_PROMPT_SIZE) return false;

  const isShort = totalSize(body) <= MAX_USUAL_TEASER_SIZE;
  const following = passages.slice(from, from + (isShort ? 10 : 4)).filter(isInView);
  return following.some((passage) => isPrompt(passage) || ((isShort || markedNotFree) && isOffer(passage)));
}

/** Whether an article that is marked as not free is visibly less than whole. */
export function isCutShort(body: Passage[], { markedNotFree, declaredWords }: Metadata): boolean {
  if (!markedNotFree) return false;
  if (declaredWords) return countWords(body.map(({ text }) => text).join(' '), declaredWords) < declaredWords / 2;
  return totalSize(body) <= MAX_USUAL_TEASER_SIZE && /(…|\.{3})[\])]?$/.test(body.at(-1)?.text ?? '');
}
