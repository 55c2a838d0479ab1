import type { Language } from '@earmark/contract';
import { currencySigns, unitSigns, withMeasure } from '../../numbers/measures';
import { numeralPattern, valueOfNumeral } from '../../numbers/numerals';
import { anyOf, bySpelling } from '../../spellings';
import { INNER_STOP, WORD_END, WORD_START } from '../patterns';
import { rule, type Rule } from '../rewrite';
import { governingCount } from './agreement';
import { rangeRule } from './plainNumbers';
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

/** The word in "five million *of* euros". */
const afterMillions: Partial<Record<Language, string>> = { es: ' de', fr: ' de', it: ' di', pt: ' de' };

function moneyRules(language: Language): Rule[] {
  const signs = new Map([...currencySigns, ...bySpelling(localSigns[language] ?? {})]);
  const SIGN = anyOf(signs.keys());
  const AMOUNT = `(${numeralPattern(language)})(?:,[-–])?((?: ?${scaleWordPattern(language)}){0,2})`;
  // Latin America writes both pesos and dollars as "$500", so only the amount is certain. Spain writes "500 $".
  const ifCertain = (leadingSign?: string): string | undefined =>
    language === 'es' && leadingSign === '$' ? undefined : leadingSign;

  function sayPrice(before: string, sign = '', written = '', scale = ''): string {
    const numeral = written.replace(/[.,]00$/, '');
    if (!sign) return numeral + scale;
    const link = /(?:ll|lh|li)[ioóõãa]|000.?000$/.test(numeral + scale) ? (afterMillions[language] ?? '') : '';
    const count = scale ? 1000 : governingCount(valueOfNumeral(numeral, language), before, language);
    const price = withMeasure(numeral + scale + link, count, signs.get(sign) ?? '', language);
    // A bare sign names no country.
    if (language === 'es' && sign === '$') return price.replace(/ estadounidenses?/, '');
    return language === 'fr' ? price.replace('de euros', 'd’euros').replace(' des États-Unis', '') : price;
  }

  // A range names its currency once, at the end.
  const sayRange = (low = '', high = '', sign = ''): string =>
    `${low.replace(/[.,]00$/, '')}–${high} ${sign}`.trimEnd();
  const NUMERAL = `(${numeralPattern(language)})`;

  return [
    rule(String.raw`${WORD_START}(${SIGN}) ?${NUMERAL} ?[-–~] ?\1? ?${AMOUNT}`, ([, sign, low, high = '', scale]) =>
      sayRange(low, high + scale, ifCertain(sign)),
    ),
    rule(String.raw`${NUMERAL}(?: ?${SIGN})? ?[-–~] ?${NUMERAL} ?(${SIGN})`, ([, low, high, sign]) =>
      sayRange(low, high, sign),
    ),
    rangeRule(language),
    rule(
      String.raw`${WORD_START}(?:(?<!\d )|(?=${SIGN}\d))(${SIGN})\.? ?${AMOUNT}`,
      ([, sign, numeral, scale], { before }) => sayPrice(before, ifCertain(sign), numeral, scale),
    ),
    rule(
      String.raw`${AMOUNT} ?(?:de |di |d['’])?(${SIGN})${WORD_END}(?:${INNER_STOP})?`,
      ([, numeral, scale, sign], { before }) => sayPrice(before, sign, numeral, scale),
    ),
  ];
}

function unitRule(language: Language): Rule {
  const NUMERAL = numeralPattern(language);
  const UNIT = anyOf(unitSigns.keys());
  const signFirst = language === 'tr' || language === 'ar' ? `|[%٪] ?(${NUMERAL})` : '';
  return rule(
    String.raw`(?<![A-Z])(${NUMERAL}) ?(${UNIT})(?:(?<=[%٪‰])|${WORD_END}(?![²³]|['’.]\p{Ll}))(?:(?<=proc)${INNER_STOP})?${signFirst}`,
    ([, leading, sign = '%', trailing = ''], { before }) => {
      const numeral = leading ?? trailing;
      const count = governingCount(valueOfNumeral(numeral, language), before, language);
      return withMeasure(numeral, count, unitSigns.get(sign) ?? '', language);
    },
  );
}

/** Writes out ranges and the signs of money, percent and units. Later rules spell the digits. */
export function quantityRules(language: Language): Rule[] {
  // Spanish, Italian and Portuguese ordinals are often typed with a degree sign.
  const ordinals = /^(?:es|it|pt)$/.test(language)
    ? [rule(/(?<=\b(?:el|il|[dn]?o|[dns]?[aeu]l|su) \d{1,3})°(?= \p{L}{3})/u, 'º')]
    : [];
  return [...ordinals, scaleAbbreviationRule(language), ...moneyRules(language), unitRule(language)];
}
