import type { Language } from '@earmark/contract';
import { signWords } from '../../numbers/signWords';
import { wordGap } from '../../numbers/spellNumber';
import { remember } from '../../remember';
import { anyOf } from '../../spellings';
import { NUMBER_END, NUMBER_START } from '../patterns';
import { rule, type Rule } from '../rewrite';

const HOUR = String.raw`([01]?\d|2[0-4])`;
const MINUTES = String.raw`([0-5]\d)`;
// With one of these words beside it, "18.30" is a time and not a decimal.
const BEFORE_TIME = String.raw`(?<=\b(?:[Kk]l\.?|klo|kello|klokken|klockan|godz\.|pukul|ore|alle|saat) ?)`;
const AFTER_TIME = '(?= (?:Uhr|uur|hod|horas|WIB))';

/** What follows the hours and the minutes. Other languages say the two numbers alone. */
const clockWords: Partial<Record<Language, [hours: string, minutes: string]>> = {
  de: [' Uhr', ''],
  fr: [' heures', ''],
  ja: ['時', '分'],
  ko: ['시', '분'],
  nl: [' uur', ''],
  pt: [' horas', ''],
  vi: [' giờ', ''],
  zh: ['点', '分'],
};

/** After one of these words, "2/3" is a day and no fraction. */
const beforeDay =
  /(?:^| )(?:d[ií]a|den|ngày|sáng|trưa|chiều|tối|đêm|hôm|senin|selasa|rabu|kamis|jumat|sabtu|minggu|\S+-feira|sábado|domingo) \(?$/i;

const LEAP_YEAR = 2000;

const dateFormat = remember(
  (language: Language, length: 'withYear' | 'withoutYear') =>
    new Intl.DateTimeFormat(language, {
      day: 'numeric',
      month: 'long',
      year: length === 'withYear' ? 'numeric' : undefined,
      calendar: 'gregory',
      numberingSystem: 'latn',
      timeZone: 'UTC',
    }),
);

/** The source of a pattern that looks ahead for a month's name, in the form it has after a day. */
export function beforeMonth(language: Language): string {
  const names = Array.from({ length: 12 }, (_, month) => Date.UTC(LEAP_YEAR, month))
    .flatMap((date) => dateFormat(language, 'withoutYear').formatToParts(date))
    .flatMap(({ type, value }) => (type === 'month' ? value : []));
  return String.raw`(?= ${anyOf(names)}(?!\p{L}))`;
}

/** Rewrites numeric dates and times in their long form. Later rules spell the digits. */
export function calendarRules(language: Language): Rule[] {
  function sayDate(year: string | undefined, month = '', day = ''): string | undefined {
    const date = new Date(Date.UTC(Number(year ?? LEAP_YEAR), Number(month) - 1, Number(day)));
    if (date.getUTCMonth() !== Number(month) - 1) return undefined;
    return dateFormat(language, year ? 'withYear' : 'withoutYear')
      .format(date)
      .replace(/\s/g, ' ');
  }

  function sayTime([, hour, minutes = '00']: string[]): string {
    const [hoursWord, minutesWord] = clockWords[language] ?? ['', ''];
    // With no word between them, "20:03" needs its zero or it would be twenty-three.
    const rest = hoursWord ? `${Number(minutes)}${minutesWord}` : minutes;
    return `${Number(hour)}${hoursWord}${minutes === '00' ? '' : wordGap(language) + rest}`;
  }

  const ownClockWord = `(?:${clockWords[language]?.[0] ?? ''})?`;
  return [
    rule(
      String.raw`${NUMBER_START}(\d\d?)(\. ?|[/-])(\d\d?)\2([12]\d{3})${NUMBER_END}(?: ?[rгр]\.)?`,
      ([, day, , month, year]) => sayDate(year, month, day),
    ),
    rule(String.raw`${NUMBER_START}([12]\d{3})(\. ?|[/-])(\d\d?)\2(\d\d?)${NUMBER_END}`, ([, year, , month, day]) =>
      sayDate(year, month, day),
    ),
    rule(/(?<=\p{Ll} )(\d\d?)\.(\d\d?)\.(?=[ ,])/u, ([, day, month]) => sayDate(undefined, month, day)),
    rule(String.raw`${NUMBER_START}(\d\d?)/(\d\d?)${NUMBER_END}`, ([, day, month], { before }) =>
      beforeDay.test(before) ? sayDate(undefined, month, day) : undefined,
    ),
    rule(/(?<=(?<![\w.])\d\d?)\.(?=\p{Ll}{3})/u, '. '),
    rule(/(?<![\d.,])0(?=[1-9][月日時时点分월일시분])/u, ''),
    rule(
      String.raw`(?<![\d.:])${HOUR}([.:])${MINUTES} ?[-–] ?(?=${HOUR}(?::${MINUTES}|\.${MINUTES}${AFTER_TIME}))`,
      ([, hour, , minutes]) => `${hour}:${minutes} ${signWords(language).to} `,
    ),
    rule(String.raw`(?<![\d:])${HOUR}:${MINUTES}(?![:.,]?\d)${ownClockWord}`, sayTime),
    rule(String.raw`${BEFORE_TIME}${HOUR}\.${MINUTES}(?!\d)`, sayTime),
    rule(String.raw`(?<![\d.])${HOUR}\.${MINUTES}${AFTER_TIME}${ownClockWord}`, sayTime),
    ...(language === 'fr' || language === 'pt'
      ? [rule(String.raw`\b${HOUR} ?h(?: ?${MINUTES})?(?![\p{L}\d])`, sayTime)]
      : []),
  ];
}
