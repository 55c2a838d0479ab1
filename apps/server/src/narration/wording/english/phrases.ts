import { numeralPattern, spellNumeral } from '../../numbers/numerals';
import { spellNumber } from '../../numbers/spellNumber';
import type { Context } from '../rewrite';

export const NUMERAL = numeralPattern('en');
export const YEAR = String.raw`(?:1\d|20)\d\d`;
export const DASH = '(?:[-–]| [-–] )';

export function cardinal(numeral: string): string {
  return spellNumeral(numeral, 'en');
}

export function ordinal(digits: string | number): string {
  return spellNumber(Number(digits), 'en', 'ordinal');
}

/** The minutes of a time or the end of a year: "oh five", "forty-two". */
export function twoDigits(digits: string): string {
  return `${digits.startsWith('0') ? 'oh ' : ''}${spellNumber(Number(digits), 'en')}`;
}

/** How years, flights and models are said: "nineteen oh five", "seven forty-seven". */
export function inPairs(digits: string): string {
  if (/^[1-9]\d{3}$/.test(digits)) return spellNumber(Number(digits), 'en', 'numbering-year').replace('oh-', 'oh ');
  return /^[1-9](?!00)\d\d$/.test(digits)
    ? `${cardinal(digits.charAt(0))} ${twoDigits(digits.slice(1))}`
    : cardinal(digits);
}

export function pluralOf(words: string): string {
  return words.replace(/y$/, 'ie').replace(/x$/, 'xe') + 's';
}

const determiner =
  /\b(?:an?|the|this|its|his|her|their|our|my|your|\w+['’]s)(?: (?:new|record|massive|huge|[a-z]+ed|annual|initial))? $/i;
const notANoun =
  /^ (?:a|an|the|and|or|but|to|in|on|at|of|for|from|by|with|into|over|per|each|as|that|which|it|he|she|they|we|you|is|are|was|were|has|had|will|would|last|this|next|after|before|since|if|when|more|less|worth|away|\w+ed|\w+ly)\b/;

/** Whether an amount describes the noun after it, which keeps its unit singular: "a five million dollar deal". */
export function describesNoun({ before, after }: Context): boolean {
  return (
    /^-(?!an?-|per-|plus)[a-z]/.test(after) ||
    (determiner.test(before) && /^ [A-Za-z]/.test(after) && !notANoun.test(after))
  );
}
