import { rule, type Rule } from '../rewrite';

const spacedSigns: Record<string, string> = {
  '&': 'and',
  '+': 'plus',
  '=': 'equals',
  '@': 'at',
  '÷': 'divided by',
  '−': 'minus',
  '≠': 'is not',
};

const signsBeforeNumbers: Record<string, string> = {
  '#': 'number',
  '№': 'number',
  '§': 'section',
  '~': 'about',
  '≈': 'about',
  '±': 'plus or minus',
  '+/-': 'plus or minus',
  '<': 'less than',
  '>': 'more than',
  '≤': 'at most',
  '≥': 'at least',
};

const periods: Record<string, string> = {
  mo: 'month',
  yr: 'year',
  hr: 'hour',
  wk: 'week',
  lb: 'pound',
  kg: 'kilogram',
};

function splitCamelCase(name: string): string {
  return name.replace(/(?<=[a-z])(?=[A-Z])/g, ' ');
}

export const symbolRules: Rule[] = [
  rule(/(?<= )[&+=@÷−≠](?= )/u, ([sign]) => spacedSigns[sign]),
  rule(/(?:(?<![\w&"'/<>=-])([#~<>])|([№§≈±≤≥]|\+\/-)) ?(?=[$£€]?\.?\d)/u, ([, first, second], { after }) =>
    first === '<' && /^3(?: (?:you|u|it|this)\b| ?[^\w.,% ]|$| [A-Z])/.test(after)
      ? undefined
      : ` ${signsBeforeNumbers[first ?? second ?? '']} `,
  ),
  rule(
    /(?<![\w&/])#([A-Za-z]{2}\w{0,60})/u,
    ([, tag = ''], { before }) => `${/hashtag $/i.test(before) ? '' : 'hashtag '}${splitCamelCase(tag)}`,
  ),
  rule(/(?<!\w)@(\w{2,30})/u, ([, name = '']) => `at ${splitCamelCase(name)}`),
  rule(/(?<=\b[A-G])#(?!\w)/u, ' sharp'),
  rule(/(?<=[\w%]\+?)\+(?![A-Za-z])|\+(?=[\d.]{1,6}%)/u, ' plus '),
  rule(/[²³](?<=\b(?:[rxyz]|mc).)/u, ([power]) => (power === '²' ? ' squared' : ' cubed')),
  rule(/\band\/or\b/u, 'and or'),
  rule(
    /\/(?<=\d[kKM]?(?: ?[a-z]{1,10})?\/)(mo|yr|hr|wk|lb|kg|[Mm]onth|[Yy]ear|hour|week|day|night|person|user|share|barrel|gallon)\b/u,
    ([, period = '']) => ` per ${periods[period] ?? period}`,
  ),
  rule(/(?:[Cc]opyright )?©/u, ' copyright '),
];
