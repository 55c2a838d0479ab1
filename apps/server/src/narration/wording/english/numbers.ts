import { spellDigits } from '../../numbers/spellNumber';
import { type Context, rule, type Rule } from '../rewrite';
import { cardinal, inPairs, NUMERAL, ordinal, pluralOf, YEAR } from './phrases';

const year = new RegExp(`^${YEAR}$`);
const beforeCount = /\b(?:than|nearly|almost|least|some|approximately|roughly|estimated|total of|up to) $/i;
const counted =
  /^[ -](?:people|men|women|children|years?|days|hours|times|words|miles|feet|acres|tons|tonnes|points)\b/;
const beforeYear = /\b(?:in|since|until|by) $/i;
const label =
  /(?:\b(?:Boeing|Airbus|[Ff]light|[Rr]oom|Route|Highway|Interstate|Xbox|Porsche|Suite) |[A-Z]-?|\b[A-Z]{3} )$/;

function isSaidInPairs(numeral: string, { before, after }: Context): boolean {
  if (label.test(before) || /^(?:[pi]| M(?:ax|AX))\b/.test(after)) return true;
  return (
    year.test(numeral) &&
    (beforeYear.test(before) || !(counted.test(after) || (beforeCount.test(before) && /^ [a-z]+s\b/.test(after))))
  );
}

/** Parts a number from the letters around it. A hyphen keeps "A" the name of a letter and not the article. */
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
