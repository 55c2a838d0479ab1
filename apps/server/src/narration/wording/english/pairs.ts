import { valueOfNumeral } from '../../numbers/numerals';
import { NUMBER_END, NUMBER_START } from '../patterns';
import { type Context, rule, type Rule } from '../rewrite';
import { cardinal, inPairs, NUMERAL, ordinal } from './phrases';

const irregularParts: Record<string, [one: string, several: string]> = {
  2: ['half', 'halves'],
  4: ['quarter', 'quarters'],
};

function sayFraction(whole: string | undefined, top: string, bottom: string): string {
  const part = ordinal(bottom).replace(/^one /, '');
  const [one, several] = irregularParts[bottom] ?? [part, `${part}s`];
  if (top !== '1') return `${whole ? `${whole} and ` : ''}${cardinal(top)} ${several}`;
  return whole ? `${whole} and ${bottom === '8' ? 'an' : 'a'} ${one}` : `one ${one}`;
}

/** A dash joins a range, a score, a team's wins and losses, or the parts of a model number. */
function sayDashedPair([, first = '', second = '']: string[], { before, after }: Context): string | undefined {
  if (/^7\d7$/.test(first)) return `${inPairs(first)} ${inPairs(second)}`;
  if (/^0\d/.test(first) || /^0\d/.test(second)) return undefined;
  const isRecord = /^ (?:record|start|overall)\b/.test(after) || (/[a-z]s \($/.test(before) && first.length < 3);
  if (isRecord || /\bbetween $/i.test(before)) return `${cardinal(first)} and ${cardinal(second)}`;
  if (first === second) return first === '0' ? 'nil-nil' : `${cardinal(first)}-${cardinal(second)}`;
  return `${cardinal(first)} to ${second === '0' ? 'nothing' : cardinal(second)}`;
}

/** Two numbers joined by a sign. */
export const pairRules: Rule[] = [
  rule(
    /\b(\d{3,4}) ?[x×] ?(\d{3,4})\b(?! equals)/u,
    ([, width = '', height = '']) => `${inPairs(width)} by ${inPairs(height)}`,
  ),
  rule(/(?<=\d)(?<!\b0) ?[x×*] ?(?=\d)/u, (_, { after }) => (/^[\d.,]+ +equals/.test(after) ? ' times ' : ' by ')),
  rule(/[x×](?<=\b(?:\d\d?|\d{1,5}0).)(?![A-Za-z\d])/u, ' times'),
  rule(/(?:\b(\d{1,4}) )?(\d{1,3})⁄(\d{1,4})/u, ([, whole, top = '', bottom = '']) => sayFraction(whole, top, bottom)),
  rule(
    String.raw`${NUMBER_START}(?:(\d{1,3})[ -])?([1-9]\d?)/([2-46-9]|16|32|64|\d{1,3}(?=(?:ths?)? of\b|ths?\b)|(?<=\b1.)(?:5|[1-9]\d?0{1,3}|125))(?:(?:rd|th)s?)?\b${NUMBER_END}`,
    ([, whole, top = '', bottom = ''], { before }) =>
      Number(top) >= Number(bottom) || /\b(?:on|since|until) $/i.test(before)
        ? undefined
        : sayFraction(whole, top, bottom),
  ),
  rule(String.raw`${NUMBER_START}(${NUMERAL})/(5|10|100)${NUMBER_END}`, ([, score = '', most], { before }) =>
    valueOfNumeral(score, 'en') > Number(most) || /\bon $/i.test(before) ? undefined : `${score} out of ${most}`,
  ),
  rule(
    String.raw`${NUMBER_START}(?<![A-Z]-)(${NUMERAL})(?:[-–]| – (?=\d+ [a-z]))(${NUMERAL})(?!st|nd|rd|th)${NUMBER_END}`,
    sayDashedPair,
  ),
  rule(/(?<=\d(?:st|nd|rd|th)?)[-–](?=\d+(?:st|nd|rd|th)\b)/u, ' to '),
  rule(String.raw`(?<=${NUMBER_START}\d{1,4}):(?=\d${NUMBER_END})`, ' to '),
  rule(/(?<=\d)\/(?=\d)/u, (_, { before }) => (/\b(?:on|since|until) \d+$/i.test(before) ? ', ' : ' over ')),
  // Two spaces keep "1:100" from being taken for one grouped number.
  rule(/(?<=\d):(?=\d)/u, (_, { before }) => (/\b1$/.test(before) ? ' to ' : '  ')),
];
