import type { Language } from '@earmark/contract';
import { spellByRules } from './cldrSpelling';
import { deriveForm, listedOrdinal } from './derivedForms';

const MAX_SPELLED_DIGITS = 15;

/** Where CLDR's wording is not what people say. */
const corrections: Partial<Record<Language, [RegExp, string][]>> = {
  ar: [[/^إثنان (مليون|مليار)/, '$1ان']],
  cs: [
    [/^jedna tisíc/, 'tisíc'],
    [/dvě (?=tisíc)/g, 'dva '],
  ],
  el: [
    [/χίλιάδες/g, 'χιλιάδες'],
    [/εννενήντα/g, 'ενενήντα'],
    [/όγδο$/, 'όγδοο'],
  ],
  hu: [[/kettő(?=ezer|milli)/g, 'két']],
  is: [
    [/sjó/g, 'sjö'],
    [/milliónur/g, 'milljónir'],
    [/millión/g, 'milljón'],
    [/milliarður/g, 'milljarðar'],
    [/ein milliarð/g, 'einn milljarður'],
    [/(?<!eitt)hundrað/g, 'hundruð'],
  ],
  ja: [[/〇/g, 'ゼロ']],
  ko: [[/^공$/, '영']],
  ro: [
    [/(?<!și )una(?= sută| mie|$)/g, 'o'],
    [/zecilea și/, 'zeci și'],
    [/și un$/, 'și unu'],
    [/(zeci(?: și \S+)?|sut[ăe]) (?=mii|milioane|miliarde)/g, '$1 de '],
  ],
  sk: [
    [/jednasto/g, 'sto'],
    [/^jedna tisíc/, 'tisíc'],
  ],
  zh: [[/〇/g, '零']],
};

/** `form` names one of the language's CLDR rule sets, such as `ordinal` or `cardinal-feminine`. */
export function spellNumber(value: number, language: Language, form = 'numbering'): string {
  const words =
    deriveForm(form, language, (base) => spellNumber(value, language, base)) ??
    (form === 'ordinal' ? listedOrdinal(value, language, (part) => spellNumber(part, language)) : undefined) ??
    spellByRules(value, language, `%spellout-${form}`);
  // CLDR leaves Spanish hundreds of thousands masculine.
  const agreeing = form === 'cardinal-feminine' ? words.replace(/ientos(?!.* [mb]illones)/g, 'ientas') : words;
  return (corrections[language] ?? []).reduce((said, correction) => said.replace(...correction), agreeing);
}

export function wordGap(language: Language): string {
  return language === 'zh' || language === 'ja' ? '' : ' ';
}

export function spellDigits(digits: string, language: Language): string {
  return Array.from(digits, (digit) => spellNumber(Number(digit), language)).join(wordGap(language));
}

/** Spells digits with or without grouping marks. Codes, such as "007" and long ungrouped runs, go digit by digit. */
export function spellWhole(written: string, language: Language, form?: string): string {
  const digits = written.replace(/\D/g, '');
  const isCode = /^0\d/.test(digits) || digits.length > MAX_SPELLED_DIGITS || /^\d{7,}(?<!000)$/.test(written);
  return isCode ? spellDigits(digits, language) : spellNumber(Number(digits), language, form);
}
