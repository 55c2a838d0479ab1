import type { Language } from '@earmark/contract';
import { remember } from '../remember';
import { bySpelling } from '../spellings';

/** Written signs and the Intl unit of each. */
export const unitSigns = bySpelling({
  percent: '% ٪ proc',
  celsius: '°C ºC ℃ °С',
  fahrenheit: '°F ºF ℉',
  'kilometer-per-hour': 'km/h km/u km/t kmh kph kmph км/ч км/год',
  'mile-per-hour': 'mph',
  'meter-per-second': 'm/s м/с',
  kilometer: 'km км',
  meter: 'm м',
  centimeter: 'cm см',
  millimeter: 'mm мм',
  kilogram: 'kg кг',
  gram: 'g',
  milliliter: 'ml mL мл',
  kilobyte: 'kB KB',
  megabyte: 'MB МБ',
  gigabyte: 'GB ГБ',
  terabyte: 'TB ТБ',
  'megabit-per-second': 'Mbps Mbit/s Mb/s',
  'gigabit-per-second': 'Gbps Gbit/s Gb/s',
  millisecond: 'ms',
});

/** Written signs and the ISO 4217 code of each. */
export const currencySigns = bySpelling({
  USD: '$ US$ $US U$S USD',
  EUR: '€ EUR',
  GBP: '£ GBP',
  JPY: '¥ JPY',
  CNY: 'CN¥ CNY RMB',
  INR: '₹ Rs Rs. INR',
  KRW: '₩ KRW',
  AUD: 'A$ AU$ AUD',
  CAD: 'C$ CA$ CAD',
  NZD: 'NZ$ NZD',
  HKD: 'HK$ HKD',
  SGD: 'S$ SGD',
  TWD: 'NT$',
  MXN: 'MX$ MXN',
  BRL: 'R$ BRL',
  CHF: 'CHF',
  CZK: 'Kč CZK',
  DKK: 'DKK',
  HUF: 'HUF',
  IDR: 'Rp IDR',
  ISK: 'ISK',
  NOK: 'NOK',
  PLN: 'zł PLN',
  RUB: '₽ руб RUB',
  SEK: 'SEK',
  TRY: '₺',
  UAH: '₴ грн UAH',
  VND: '₫ VNĐ VND',
});

const plainDigits = { numberingSystem: 'latn', useGrouping: false, maximumSignificantDigits: 15 };

const measureFormat = remember(
  (language: Language, measure: string) =>
    new Intl.NumberFormat(
      language,
      /^[A-Z]{3}$/.test(measure)
        ? { ...plainDigits, style: 'currency', currency: measure, currencyDisplay: 'name' }
        : { ...plainDigits, style: 'unit', unit: measure, unitDisplay: 'long' },
    ),
);

/** Sets `amount` in the phrase for an Intl unit or a currency code, inflected for `count`. */
export function withMeasure(amount: string, count: number, measure: string, language: Language): string {
  return measureFormat(language, measure)
    .format(Math.min(count, Number.MAX_SAFE_INTEGER))
    .replace(/\s/g, ' ')
    .replace(/\d+(?:[.,]\d+)?/, () => amount);
}
