import { spellDigits } from '../../numbers/spellNumber';
import { NUMBER_END, NUMBER_START } from '../patterns';
import { rule, type Rule } from '../rewrite';
import { cardinal, inPairs } from './phrases';

function sayDigitGroups([written]: RegExpExecArray): string {
  return written
    .split('-')
    .map((digits) => (digits === '800' ? cardinal(digits) : spellDigits(digits, 'en')))
    .join(', ');
}

/** Digits that name something and count nothing. */
export const codeRules: Rule[] = [
  rule(String.raw`${NUMBER_START}(?:1-8\d\d(?:-\d{3})?(?=-[A-Z])|\d\d[1-9]-\d{4}${NUMBER_END})`, sayDigitGroups),
  rule(
    /(?<=\b(?:[Cc]all|[Dd]ial)\w{0,4} )(?:911|999|112)\b|\b(?:911|999)(?= (?:call|dispatch|operator))/u,
    sayDigitGroups,
  ),
  rule(/(?<=, [A-Z]{2} |\bBox )\d{5}(?:-\d{4})?\b/u, sayDigitGroups),
  rule(`${NUMBER_START}(9/11|24/7|50/50|20/20|7/7)${NUMBER_END}`, ([pair]) => pair.split('/').map(cardinal).join(' ')),
  rule(
    /\b(40[13]|501)\(?([kbc])\b\)?/u,
    ([, digits = '', letter = '']) => `${inPairs(digits)} ${letter.toUpperCase()}`,
  ),
  rule(/\bv(?=\d+\.\d)/u, 'version '),
];
