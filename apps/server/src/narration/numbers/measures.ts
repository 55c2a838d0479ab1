import { createRequire } from 'node:module';
import type { Language } from '@earmark/contract';
import { remember } from '../remember';
import { bySpelling } from '../spellings';
import { pluralCategory } from './cldrSpelling';

/** Written signs and the CLDR unit of each. */
export const unitSigns = bySpelling({
  percent: '% ٪ proc',
  permille: '‰',
  degree: '°',
  celsius: '°C ºC ℃ °С',
  fahrenheit: '°F ºF ℉',
  'kilometer-per-hour': 'km/h km/u km/t kmh kph kmph км/ч км/год',
  'mile-per-hour': 'mph',
  'meter-per-second': 'm/s м/с',
  kilometer: 'km км',
  meter: 'm м',
  centimeter: 'cm см',
  millimeter: 'mm мм',
  micrometer: 'µm',
  nanometer: 'nm',
  'square-kilometer': 'km² km2 км²',
  'square-meter': 'm² m2 sqm м²',
  'square-centimeter': 'cm² см²',
  'cubic-kilometer': 'km³ км³',
  'cubic-meter': 'm³ m3 м³',
  'cubic-centimeter': 'cm³ см³',
  kilogram: 'kg кг',
  gram: 'g',
  milligram: 'mg мг',
  microgram: 'µg mcg мкг',
  liter: 'l л',
  deciliter: 'dl dL',
  milliliter: 'ml mL мл',
  kilobyte: 'kB KB',
  megabyte: 'MB МБ',
  gigabyte: 'GB ГБ',
  terabyte: 'TB ТБ',
  'megabit-per-second': 'Mbps Mbit/s Mb/s',
  'gigabit-per-second': 'Gbps Gbit/s Gb/s',
  'kilobit-per-second': 'kbps Kbps kbit/s',
  hour: 'h',
  millisecond: 'ms',
  volt: 'V',
  watt: 'W Вт',
  kilowatt: 'kW кВт',
  megawatt: 'MW МВт',
  gigawatt: 'GW ГВт',
  'kilowatt-hour': 'kWh',
  kilocalorie: 'kcal ккал',
  hertz: 'Hz Гц',
  kilohertz: 'kHz',
  megahertz: 'MHz',
  gigahertz: 'GHz',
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
  ARS: 'AR$ ARS',
  CLP: 'CL$',
  COP: 'COL$',
  DOP: 'RD$',
  UYU: 'UY$ UYU',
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
  ILS: '₪',
  NGN: '₦',
  PHP: '₱',
  THB: '฿',
  TRY: '₺',
  UAH: '₴ грн UAH',
  VND: '₫ VNĐ VND',
});

type UnitPhrases = Record<string, string | undefined>;

/** Intl knows few of CLDR's units, and no area, power or energy. */
const unitsOf = remember((language: Language): Map<string, UnitPhrases> => {
  const { main } = createRequire(import.meta.url)(`cldr-units-full/main/${language}/units.json`) as {
    main: Record<Language, { units: { long: Record<string, UnitPhrases> } }>;
  };
  return new Map(Object.entries(main[language].units.long).map(([id, phrases]) => [id.replace(/^\w+-/, ''), phrases]));
});

/** Where CLDR gives the sign, or a word that is not the one said. */
const spokenUnits: Partial<Record<Language, UnitPhrases>> = {
  ar: { percent: '{0} في المئة' },
  en: { kilocalorie: '{0} calories', permille: '{0} per mille' },
  hi: { degree: '{0} डिग्री' },
  ja: { celsius: '{0}度' },
  ko: { percent: '{0} 퍼센트', permille: '{0} 퍼밀', celsius: '{0}도' },
  nl: { degree: '{0} graden' },
  ro: { percent: '{0} la sută' },
  tr: { 'kilometer-per-hour': 'saatte {0} kilometre' },
  vi: { percent: '{0} phần trăm', permille: '{0} phần nghìn', 'kilometer-per-hour': '{0} kilômét trên giờ' },
  zh: { percent: '百分之{0}', permille: '千分之{0}' },
};

function unitPhrase(unit: string, count: number, language: Language): string {
  const phrases = unitsOf(language).get(unit);
  const phrase =
    phrases?.[`unitPattern-count-${pluralCategory(count, language)}`] ?? phrases?.['unitPattern-count-other'];
  if (phrase) return spokenUnits[language]?.[unit] ?? phrase.replace('-', ' ');
  const [counted = '', per = ''] = unit.split('-per-');
  return (
    unitsOf(language)
      .get(per)
      ?.perUnitPattern?.replace('{0}', unitPhrase(counted, count, language)) ?? '{0}'
  );
}

const currencyFormat = remember(
  (language: Language, currency: string) =>
    new Intl.NumberFormat(language, {
      style: 'currency',
      currency,
      currencyDisplay: 'name',
      numberingSystem: 'latn',
      useGrouping: false,
      maximumSignificantDigits: 15,
    }),
);

/** Sets `amount` in the phrase for a CLDR unit or a currency code, inflected for `count`. */
export function withMeasure(amount: string, count: number, measure: string, language: Language): string {
  const phrase = /^[A-Z]{3}$/.test(measure)
    ? currencyFormat(language, measure)
        .format(Math.min(count, Number.MAX_SAFE_INTEGER))
        .replace(/\d+(?:[.,]\d+)?/, '{0}')
    : unitPhrase(measure, count, language);
  return phrase.replace(/\s/g, ' ').replace('{0}', () => amount);
}
