import type { Language } from '@earmark/contract';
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
  vi: [' giờ', ''],
  zh: ['点', '分'],
};

/** Rewrites numeric dates and times in their long form. Later rules spell the digits. */
export function calendarRules(language: Language): Rule[] {
  const longDate = new Intl.DateTimeFormat(language, {
    dateStyle: 'long',
    calendar: 'gregory',
    numberingSystem: 'latn',
    timeZone: 'UTC',
  });

  function sayDate(year = '', month = '', day = ''): string | undefined {
    const date = new Date(Date.UTC(Number(year), Number(month) - 1, Number(day)));
    return date.getUTCMonth() === Number(month) - 1 ? longDate.format(date).replace(/\s/g, ' ') : undefined;
  }

  function sayTime([, hour, minutes = '00']: string[]): string {
    const [hoursWord, minutesWord] = clockWords[language] ?? ['', ''];
    return `${Number(hour)}${hoursWord}${minutes === '00' ? '' : ` ${Number(minutes)}${minutesWord}`}`;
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
    rule(String.raw`(?<![\d:])${HOUR}:${MINUTES}(?!:?\d)${ownClockWord}`, sayTime),
    rule(String.raw`${BEFORE_TIME}${HOUR}\.${MINUTES}(?!\d)`, sayTime),
    rule(String.raw`(?<![\d.])${HOUR}\.${MINUTES}${AFTER_TIME}${ownClockWord}`, sayTime),
    ...(language === 'fr' ? [rule(String.raw`\b${HOUR} ?h(?: ?${MINUTES})?(?![\p{L}\d])`, sayTime)] : []),
  ];
}
