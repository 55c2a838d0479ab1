import { likeliestTag } from '../../lexicon';
import { spellDigits } from '../../numbers/spellNumber';
import { type Context, rule, type Rule } from '../rewrite';
import { cardinal, inPairs, NUMERAL, ordinal, pluralOf, YEAR } from './phrases';

const year = new RegExp(`^${YEAR}$`);
const beforeCount =
  /\b(?:(?:more|fewer|less) than|nearly|almost|some|approximately|roughly|estimated|total of|another) $/i;
const beforeObject = /\b(?:least|up to|only|just|all|has|have|had|with|about|over|are|were|employs|\w+ed) $/i;
const beforeYear =
  /(?:\b(?:in|since|until|till|by|from|to|of|the|between|and|before|after|around|during|year|circa|early|late|[A-Z]\w+,?) |[(–-]|(?:st|nd|rd|th), )$/;
const surelyBeforeYear = /\b(?:in|since|until|by|\w+(?:uary|ember)|March|April|May|June|July|August|October) $/i;
const counted =
  /^[ -](?:people|men|women|children|years?|days|hours|times|words|miles|feet|acres|tons|tonnes|points)\b/;
const label =
  /(?:\b(?:Boeing|Airbus|[Ff]light|[Rr]oom|Route|Highway|Interstate|Xbox|Porsche|Suite) |[A-Z]-?|\b[A-Z]{3} )$/;

/** Four digits before a plural count it, except in "the 2020 elections" and "in 1990 prices rose". */
function isYear(numeral: string, { before, after }: Context): boolean {
  if (surelyBeforeYear.test(before)) return true;
  if (counted.test(after) || beforeCount.test(before)) return false;
  const tags = /^(?: [a-z-]+){1,2}/.exec(after)?.[0].trim().split(' ').map(likeliestTag).join(' ') ?? '';
  const isBeforePlural = /^(?:(?:JJ|NN) )?NNS/.test(tags);
  if (Number(numeral) >= 1900) return !(isBeforePlural && beforeObject.test(before));
  return isBeforePlural ? /\bthe $/i.test(before) : Number(numeral) >= 1400 || beforeYear.test(before);
}

function isSaidInPairs(numeral: string, context: Context): boolean {
  if (label.test(context.before) || /^(?:[pi]| M(?:ax|AX))\b/.test(context.after)) return true;
  return year.test(numeral) && isYear(numeral, context);
}

/** Parts a number from the letters around it. A hyphen shows that "A" is a letter and not the article. */
function setApart(words: string, { before, after }: Context): string {
  const lead = /\bA$/.test(before) ? '-' : ' ';
  return `${/\p{L}$/u.test(before) ? lead : ''}${words}${/^\p{L}/u.test(after) ? ' ' : ''}`;
}

export const numberRules: Rule[] = [
  rule(/(?<![\w.,])(\d{1,3}(?:,\d{3}){1,3}|\d{1,9})(?:st|nd|rd|th|ST|ND|RD|TH)\b/u, ([, digits = '']) =>
    ordinal(digits.replaceAll(',', '')),
  ),
  rule(/\b(100|1,?000)['’]?s\b/u, ([, numeral = '']) => pluralOf(cardinal(numeral).replace('one ', ''))),
  rule(/(?<=^|[ (])\.(\d+)/u, ([, digits = ''], context) => setApart(`point ${spellDigits(digits, 'en')}`, context)),
  rule(/(?<=[A-Z]-?|\b(?=7\d7))(\d{1,3})s\b/u, ([, digits = ''], context) =>
    setApart(pluralOf(inPairs(digits)), context),
  ),
  rule(/(?<=\d),(?=\d\d?(?![\d,])|\d,|\d{4})/u, ', '),
  rule(NUMERAL, ([numeral], context) =>
    setApart(isSaidInPairs(numeral, context) ? inPairs(numeral) : cardinal(numeral), context),
  ),
];
