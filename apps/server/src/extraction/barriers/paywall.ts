import { countWords } from '../countWords';
import { namedAny } from '../page/names';
import type { Metadata } from '../page/metadata';
import type { Survey } from '../classifier/survey';
import { ancestry, holds, totalSize, type Passage } from '../page/passage';
import { joiningOffer, paywallPrompt } from '../phrases/barrierPhrases';
import { countSelfMentions, ownWords, type Scene } from './scene';

const gateNames = namedAny('(?:pay|reg|registration|login|subscriber?)-wall (?:content|article|paid)-gate barrier');
const elsewhereNames = namedAny(String.raw`modal dialog popup comments? related\w* recommend\w* sidebar`);
const MAX_PROMPT_SIZE = 300;
const MAX_BUTTON_SIZE = 50;
const MAX_USUAL_TEASER_SIZE = 2000;
const AROUND_DEMAND = { before: 20, inAll: 45 };
/** How many lines around the end of the text are searched for a prompt. */
const LINES = { before: 6, afterLongText: 4, afterShortText: 10 };

/** A sentence that is little else than the wording of a paywall. One in an article about paywalls says more around it. */
function isBareDemand(sentence: string): boolean {
  const demand = paywallPrompt.exec(sentence);
  return (
    demand !== null && demand.index <= AROUND_DEMAND.before && sentence.length - demand[0].length <= AROUND_DEMAND.inAll
  );
}

export function isPrompt(line: Passage): boolean {
  return (
    line.size <= (line.shares.linked > 0.5 ? MAX_BUTTON_SIZE : MAX_PROMPT_SIZE) && paywallPrompt.test(ownWords(line))
  );
}

/** Whether a line is set like the article's other paragraphs, beside them, and reads as a part of it. */
function isToldByAuthor(line: Passage, body: Passage[]): boolean {
  const { parent, tag, names } = line.region;
  const isAlike = body.some(
    (other) =>
      other !== line && other.region.parent === parent && other.region.tag === tag && other.region.names === names,
  );
  if (!isAlike || line.shares.linked > 0) return false;
  return countSelfMentions([line]) > 0 || !ownWords(line).split(/[.!] /).some(isBareDemand);
}

/** A link or offer in a box that is named as a gate. Sites give that name to the paid text itself, too. */
function isOffer({ region, shares, text }: Passage, body: Passage[]): boolean {
  const gate = ancestry(region).find(({ tag, names }) => tag !== 'p' && gateNames.test(names));
  if (!gate || totalSize(body.filter((passage) => holds(gate, passage))) > MAX_PROMPT_SIZE) return false;
  return shares.linked > 0.9 || joiningOffer.test(text.toLowerCase());
}

/** Metered sites send every reader the prompt, hidden or in an overlay. Others gate only comments or other stories. */
function barsTheWay({ region }: Passage, end: Passage): boolean {
  return ancestry(region)
    .filter((wrapper) => !holds(wrapper, end))
    .every(({ hidden, tag, names }) => !hidden && tag !== 'dialog' && tag !== 'nav' && !elsewhereNames.test(names));
}

/** Whether the text stops at a demand to subscribe or sign in. */
function endsAtGate(body: Passage[], { passages, metadata }: Survey): boolean {
  const end = body.at(-1);
  if (!end) return false;
  const isShort = totalSize(body) <= MAX_USUAL_TEASER_SIZE;
  const isDemand = (line: Passage): boolean =>
    (isPrompt(line) && !isToldByAuthor(line, body)) || ((isShort || metadata.markedNotFree) && isOffer(line, body));

  const ending = body.slice(-LINES.before);
  const place = ending.findLastIndex(isDemand);
  if (place >= 0 && totalSize(ending.slice(place + 1)) <= MAX_PROMPT_SIZE) return true;
  const following = passages.slice(
    end.index + 1,
    end.index + 1 + (isShort ? LINES.afterShortText : LINES.afterLongText),
  );
  return following.some((line) => barsTheWay(line, end) && isDemand(line));
}

/** The share of its declared words that the text has, if the page declares a count. */
function completeness(body: Passage[], { declaredWords }: Metadata): number | undefined {
  return declaredWords && countWords(body.map(({ text }) => text).join(' '), declaredWords) / declaredWords;
}

/** Whether a short text trails off, or lacks the part that the page says is for subscribers. */
function breaksOff(body: Passage[], { lacksPaidPart }: Metadata): boolean {
  return (
    totalSize(body) <= MAX_USUAL_TEASER_SIZE && (lacksPaidPart || /(…|\.{3})[\])]?$/.test(body.at(-1)?.text ?? ''))
  );
}

/** Whether the text is only the opening of a withheld article. */
export function isTeaser({ body, shown, survey }: Scene): boolean {
  const { metadata } = survey;
  if (endsAtGate(shown, survey)) return (completeness(shown, metadata) ?? 0) < 0.9;
  if (!metadata.markedNotFree) return false;
  const share = completeness(body, metadata);
  return share === undefined ? breaksOff(body, metadata) : share < 0.5;
}
