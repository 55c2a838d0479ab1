import { rule, type Rule } from '../rewrite';

const mathSigns: Record<string, string> = {
  '≠': 'is not',
  '∈': 'in',
  '∉': 'not in',
  '⊂': 'subset of',
  '⊆': 'subset of',
  '∪': 'union',
  '∩': 'intersection',
  '∧': 'and',
  '∨': 'or',
  '¬': 'not',
  '∑': 'the sum of',
};

const periods: Record<string, string> = {
  mo: 'month',
  yr: 'year',
  hr: 'hour',
  wk: 'week',
  lb: 'pound',
  min: 'minute',
  sec: 'second',
  oz: 'ounce',
  gal: 'gallon',
};

function splitCamelCase(name: string): string {
  return name.replace(/(?<=[a-z])(?=[A-Z])/g, ' ');
}

export const symbolRules: Rule[] = [
  rule(/(?<= )@(?= )/u, 'at'),
  rule(/(?<=\b[A-Z])&(?=A\b)|(?<=\bA)&(?=[A-Z]\b)/u, ' and '),
  rule(`[${Object.keys(mathSigns).join('')}]`, ([sign]) => ` ${mathSigns[sign]} `),
  rule(
    /(?<=\w )[<>](?= [A-Za-z])|(?<=\d )[<>](?= \d)|[≤≥](?! ?[\d$£€])/u,
    ([sign]) => ` ${/[<≤]/.test(sign) ? 'less' : 'greater'} than${/[≤≥]/.test(sign) ? ' or equal to' : ''} `,
  ),
  rule(/§ ?(?=\d)/u, 'section '),
  rule(
    /(?<![\w&/])#([A-Za-z]{2}\w{0,60})/u,
    ([, tag = ''], { before }) => `${/hashtag $/i.test(before) ? '' : 'hashtag '}${splitCamelCase(tag)}`,
  ),
  rule(/(?<!\w)@(\w{2,30})/u, ([, name = '']) => `at ${splitCamelCase(name)}`),
  rule(/(?<=\b[A-G])#(?!\w)/u, ' sharp'),
  rule(/\band\/or\b/u, 'and or'),
  rule(
    /\/(?<=\d[kKM]?(?: ?[a-z]{1,10})?\/)(mo|yr|hr|wk|lb|min|sec|oz|gal)\b/u,
    ([, period = '']) => ` per ${periods[period]}`,
  ),
  rule(/(?:[Cc]opyright )?©/u, ' copyright '),
];
