import type { Language } from '@earmark/contract';
import { remember } from '../remember';
import { hasWords, type Span, trimSpan } from '../span';

/** Voices skip or garble words in longer input. A character of these three scripts is a whole syllable. */
function maxBreathLength(language: Language): number {
  return ['zh', 'ja', 'ko'].includes(language) ? 120 : 300;
}

/** Where a reader could draw breath, and how natural it is there. The cut comes after the match. */
const pauses: [pattern: RegExp, merit: number][] = [
  [/[.!?…;:؛]["'”’»)]? |[；：]|— ?| [–-] /g, 1],
  [/, (?=(?:and|but|or|so|yet|which|who|while|because|although|though|when|where|with)\b)/g, 0.95],
  [/[,،]["'”’»]? |[，、]|\) | (?=\()/g, 0.8],
  [/ (?=(?:and|but|or|that|which|who|while|because|although|when|where|if|after|before)\b)/g, 0.45],
  [/ /g, 0.2],
];

const wordSegmenter = remember((language: Language) => new Intl.Segmenter(language, { granularity: 'word' }));

function lastWordStart(text: string, language: Language): number {
  const start =
    wordSegmenter(language)
      .segment(text)
      .containing(text.length - 1)?.index ?? 0;
  // One endless word is cut between characters, never inside a surrogate pair.
  return start > 0 ? start : text.replace(/[\ud800-\udbff]$/, '').length;
}

/** Weighs how natural each pause is against how far it lies from the length that would make the parts even. */
function bestCut(reach: string, evenLength: number, language: Language): number {
  const cuts = pauses.flatMap(([pattern, merit]) =>
    [...reach.matchAll(pattern)].map((pause) => {
      const at = pause.index + pause[0].length;
      return { at, score: merit - Math.abs(at - evenLength) / reach.length };
    }),
  );
  return cuts.sort((first, second) => second.score - first.score)[0]?.at ?? lastWordStart(reach, language);
}

/** Divides a sentence that is already in words into parts that a voice can say in one go. */
export function splitBreaths(text: string, language: Language): Span[] {
  const limit = maxBreathLength(language);
  const breaths: Span[] = [];
  for (let from = 0; from < text.length;) {
    const left = text.length - from;
    const length =
      left <= limit ? left : bestCut(text.slice(from, from + limit), left / Math.ceil(left / limit), language);
    breaths.push(trimSpan(text, { from, to: from + length }));
    from += length;
  }
  return breaths.filter(({ from, to }) => hasWords(text.slice(from, to)));
}
