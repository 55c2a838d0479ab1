import type { Language } from '@earmark/contract';
import { remember } from '../remember';
import { pluralForm } from './cldrSpelling';
import { signWords } from './signWords';
import { spellDigits, spellNumber, spellWhole, wordGap } from './spellNumber';

/** Marks that group thousands. Any other comma or point in a number is a decimal mark, as writers use both. */
const groupingMarks = remember((language: Language): string => {
  if (language === 'es') return '., ';
  if (language === 'de') return ". '’";
  return new Intl.NumberFormat(language).format(0.5).includes(',') ? '. ' : ',';
});

/** Two groups, or one group and then the other mark, are unmistakable in any language. */
function wholePattern(language: Language): string {
  const marks = groupingMarks(language);
  const groups = [
    String.raw`(?:,\d\d){1,3},\d{3}`,
    String.raw`(?:,\d{3}){2,6}|(?: \d{3}){2,6}|(?:\.\d{3}){2,6}|,\d{3}(?=\.\d)|\.\d{3}(?=,\d)`,
    ...Array.from(marks, (mark) => String.raw`(?:[${mark}]\d{3}){1,6}`),
    String.raw`(?: \d{3})?(?: 000){1,4}`,
  ];
  return String.raw`[1-9]\d{0,2}(?:${groups.join('|')})(?!\d)|\d+`;
}

/** The source of a pattern that matches a number as the language writes it, with no capturing groups. */
export function numeralPattern(language: Language): string {
  return String.raw`(?<!\d)(?:${wholePattern(language)})(?:[.,]\d+)?(?!\d)`;
}

const numeralParts = remember(
  (language: Language) => new RegExp(String.raw`^(${wholePattern(language)})(?:[.,](\d+))?$`),
);

function splitNumeral(numeral: string, language: Language): { whole: string; fraction: string } {
  const [, whole = numeral, fraction = ''] = numeralParts(language).exec(numeral) ?? [];
  return { whole, fraction };
}

export function valueOfNumeral(numeral: string, language: Language): number {
  const { whole, fraction } = splitNumeral(numeral, language);
  return Number(`${whole.replace(/\D/g, '')}.${fraction}`);
}

/** Languages that say "two wholes, five tenths": the forms of "whole", then of tenths, hundredths and thousandths. */
const countedDecimals: Partial<Record<Language, string[]>> = {
  cs: ['one{celá}few{celé}other{celých}'],
  sk: ['one{celá}few{celé}other{celých}'],
  ru: ['цел', 'десят', 'сот', 'тысячн'].map((stem) => `one{${stem}ая}other{${stem}ых}`),
  uk: ['ціл', 'десят', 'сот', 'тисячн'].map((stem) => `one{${stem}а}other{${stem}их}`),
};

const saysDecimalsOneByOne = new Set<Language>(['en', 'de', 'hi', 'id', 'ja', 'ko', 'zh']);

function spellFraction(digits: string, language: Language): string {
  return saysDecimalsOneByOne.has(language) || digits.length > 3
    ? spellDigits(digits, language)
    : spellWhole(digits, language);
}

function spellCounted(count: number, forms: string, language: Language, form: string): string {
  const noun = pluralForm(forms, count, language);
  return form.endsWith('genitive') && (language === 'ru' || language === 'uk')
    ? `${spellNumber(count, language, 'cardinal-feminine-genitive')} ${noun.replace(/ая$/, 'ой').replace(/а$/, 'ої')}`
    : `${spellNumber(count, language, 'cardinal-feminine')} ${noun}`;
}

/** Spells what `numeralPattern` matched, in one of the forms that `spellNumber` takes. */
export function spellNumeral(numeral: string, language: Language, form = 'numbering'): string {
  const { whole, fraction } = splitNumeral(numeral, language);
  if (!fraction) return spellWhole(whole, language, form);

  const wholes = countedDecimals[language]?.[0];
  const wholeCount = valueOfNumeral(whole, language);
  if (!wholes || !Number.isSafeInteger(wholeCount)) {
    const words = [spellWhole(whole, language), signWords(language).decimal, spellFraction(fraction, language)];
    return words.join(wordGap(language));
  }
  const parts = countedDecimals[language]?.[fraction.length];
  const rest = parts ? spellCounted(Number(fraction), parts, language, form) : spellFraction(fraction, language);
  return `${spellCounted(wholeCount, wholes, language, form)} ${rest}`;
}
