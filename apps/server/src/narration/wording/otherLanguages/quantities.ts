import type { Language } from '@earmark/contract';
import { currencySigns, unitSigns, withMeasure } from '../../numbers/measures';
import { numeralPattern, valueOfNumeral } from '../../numbers/numerals';
import { anyOf, bySpelling } from '../../spellings';
import { INNER_STOP, WORD_END, WORD_START } from '../patterns';
import { rule, type Rule } from '../rewrite';
import { scaleAbbreviationRule, scaleWordPattern } from './scales';

/** Signs that mean the local money in one language only. */
const localSigns: Partial<Record<Language, Record<string, string>>> = {
  da: { DKK: 'kr' },
  hu: { HUF: 'Ft' },
  is: { ISK: 'kr' },
  no: { NOK: 'kr' },
  sv: { SEK: 'kr' },
  tr: { TRY: 'TL' },
  vi: { VND: 'đ' },
  zh: { CNY: '¥' },
};

/** Where Intl gives the sign, or a word that is not the one said. */
const percentPhrases: Partial<Record<Language, string>> = {
  ar: '# في المئة',
  ko: '# 퍼센트',
  ro: '# la sută',
  vi: '# phần trăm',
  zh: '百分之#',
};

/** The word in "five million *of* euros". */
const afterMillions: Partial<Record<Language, string>> = { es: ' de', fr: ' de', it: ' di', pt: ' de' };

function moneyRules(language: Language): Rule[] {
  const signs = new Map([...currencySigns, ...bySpelling(localSigns[language] ?? {})]);
  // In Spanish a bare "$" is as likely pesos as dollars.
  if (language === 'es') signs.delete('$');
  const SIGN = anyOf(signs.keys());
  const AMOUNT = `(${numeralPattern(language)})(?:,[-–])?((?: ?${scaleWordPattern(language)}){0,2})`;

  function sayPrice(sign = '', written = '', scale = ''): string {
    const numeral = written.replace(/[.,]00$/, '');
    const link = /(?:ll|lh|li)[ioóõãa]/.test(scale) ? (afterMillions[language] ?? '') : '';
    const count = scale ? 1000 : valueOfNumeral(numeral, language);
    const price = withMeasure(numeral + scale + link, count, signs.get(sign) ?? '', language);
    return language === 'fr' ? price.replace('de euros', 'd’euros').replace(' des États-Unis', '') : price;
  }

  return [
    rule(String.raw`${WORD_START}(?<!\d )(${SIGN})\.? ?${AMOUNT}`, ([, sign, numeral, scale]) =>
      sayPrice(sign, numeral, scale),
    ),
    rule(String.raw`${AMOUNT} ?(?:de |di |d['’])?(${SIGN})${WORD_END}(?:${INNER_STOP})?`, ([, numeral, scale, sign]) =>
      sayPrice(sign, numeral, scale),
    ),
  ];
}

function unitRule(language: Language): Rule {
  const NUMERAL = numeralPattern(language);
  const UNIT = anyOf(unitSigns.keys());
  const signFirst = language === 'tr' || language === 'ar' ? `|[%٪] ?(${NUMERAL})` : '';
  return rule(
    String.raw`(?<![A-Z])(${NUMERAL}) ?(${UNIT})(?:(?<=[%٪])|${WORD_END}(?![²³/]|['’.]\p{Ll}))(?:(?<=proc)${INNER_STOP})?${signFirst}`,
    ([, leading, sign = '%', trailing = '']) => {
      const numeral = leading ?? trailing;
      const unit = unitSigns.get(sign) ?? '';
      const phrase = unit === 'percent' ? percentPhrases[language] : undefined;
      return phrase?.replace('#', numeral) ?? withMeasure(numeral, valueOfNumeral(numeral, language), unit, language);
    },
  );
}

/** Writes out the signs of money, percent and units. Later rules spell the digits. */
export function quantityRules(language: Language): Rule[] {
  return [scaleAbbreviationRule(language), ...moneyRules(language), unitRule(language)];
}
