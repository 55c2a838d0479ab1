import { anyOf, bySpelling } from '../../spellings';
import { INNER_STOP, NUMBER_END, NUMBER_START } from '../patterns';
import { rule, type Rule } from '../rewrite';
import { cardinal, DASH, inPairs, ordinal, pluralOf, twoDigits, YEAR } from './phrases';

const months = 'January February March April May June July August September October November December'.split(' ');
const shortMonths = new Map([...months.map((month) => [month.slice(0, 3), month] as const), ['Sept', 'September']]);
const shortWeekdays = bySpelling({
  Monday: 'Mon',
  Tuesday: 'Tue Tues',
  Wednesday: 'Wed',
  Thursday: 'Thu Thur Thurs',
  Friday: 'Fri',
  Saturday: 'Sat',
  Sunday: 'Sun',
});

const MONTH = anyOf(months);
const SHORT_MONTH = anyOf(shortMonths.keys());
const DAY = String.raw`(3[01]|[12]\d|0?[1-9])(?:st|nd|rd|th)?`;
const DAYS = `${DAY}(?:${DASH}${DAY})?`;
const COUNTED = /^ ?(?:%|per ?cent|[mb]illion|thousand|people|years|days|times)/;

function sayDate(year: string, month: string, day: string): string | undefined {
  const name = months[Number(month) - 1];
  if (!name || Number(day) < 1 || Number(day) > 31) return undefined;
  return `${name} ${ordinal(day)}, ${year.length === 2 ? twoDigits(year) : inPairs(year)}`;
}

/** 3/4/2020 is March in one country and April in the next, so it is read as numbers. */
function sayNumericDate([, first = '', , second = '', year = '']: string[]): string | undefined {
  if (Number(first) > 12) return sayDate(year, second, first);
  if (Number(second) > 12 || Number(first) === Number(second)) return sayDate(year, first, second);
  return `${Number(first)}, ${Number(second)}, ${year}`;
}

export const dateRules: Rule[] = [
  rule(String.raw`(?<=${MONTH}(?: ${YEAR})?)[-–](?=\d\d? ${MONTH})|(?<=${MONTH} \d\d?)[-–](?=${MONTH})`, ' to '),
  rule(/\bFY ?(?=\d\d)/u, 'fiscal year '),
  rule(
    String.raw`\b(${SHORT_MONTH})\.?(?= \d)|(?<=\d(?:st|nd|rd|th)? )(${SHORT_MONTH})\b(?:${INNER_STOP})?`,
    ([, first, second]) => shortMonths.get(first ?? second ?? ''),
  ),
  rule(
    String.raw`\b(${anyOf(shortWeekdays.keys())})\.?(?=,? (?:${MONTH} \d|\d\d? ${MONTH}))`,
    ([, day = ''], { before }) => (/\bthe $/i.test(before) ? undefined : shortWeekdays.get(day)),
  ),
  rule(
    String.raw`${NUMBER_START}(${YEAR})([-/.])(\d\d)\2(\d\d)${NUMBER_END}`,
    ([, year = '', , month = '', day = '']) => sayDate(year, month, day),
  ),
  rule(String.raw`${NUMBER_START}(\d\d?)([-/.])(\d\d?)\2(${YEAR}|(?<=/)\d\d)${NUMBER_END}`, sayNumericDate),
  rule(
    String.raw`${NUMBER_START}(?<![A-Z]-)${DAYS} (?:of )?(${MONTH})\b(?! \d\d?\b)`,
    ([, first = '', last, month = ''], { before }) => {
      const article = /\bthe $/i.test(before) ? '' : 'the ';
      return `${article}${ordinal(first)}${last ? ` to the ${ordinal(last)}` : ''} of ${month}`;
    },
  ),
  rule(String.raw`(?<=\b${MONTH} )${DAYS}\b${NUMBER_END}`, ([, first = '', last], { after }) =>
    COUNTED.test(after) ? undefined : ordinal(first) + (last ? ` to ${ordinal(last)}` : ''),
  ),
  rule(/(?<![\w$£€.,])(?:['’‘]?([1-9]0)|((?:1\d|20)\d0))['’]?s\b/u, ([, short, long]) =>
    pluralOf(inPairs(short ?? long ?? '')),
  ),
  rule(/(?<=^| )['’](\d\d)(?![\w'’%]|[.,]\d)/u, ([, year = '']) => twoDigits(year)),
  rule(
    String.raw`${NUMBER_START}(?<![$£€])(${YEAR})(?:${DASH}(${YEAR})|[-–/](\d\d|${YEAR}))\b${NUMBER_END}`,
    ([written, first = '', long, short]) => {
      const last = long ?? short ?? '';
      if (/\/\d{4}/.test(written) && Number(last) !== Number(first) + 1)
        return `${cardinal(first)} over ${cardinal(last)}`;
      return `${inPairs(first)} to ${last.length === 2 ? twoDigits(last) : inPairs(last)}`;
    },
  ),
  rule(/\b(\d{1,4}) ?(BCE?|AD|CE)\b/u, ([, year = '', era = ''], { before }) =>
    /\d,$/.test(before)
      ? undefined
      : `${year.length === 4 ? inPairs(year) : cardinal(year)} ${Array.from(era).join('.')}`,
  ),
];
