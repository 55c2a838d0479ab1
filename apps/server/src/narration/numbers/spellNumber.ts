import type { Language } from '@earmark/contract';
import { spellByRules } from './cldrSpelling';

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
    [/(?<!și )una (?=sută|mie)/g, 'o '],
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
  return (corrections[language] ?? []).reduce(
    (words, [written, said]) => words.replace(written, said),
    spellByRules(value, language, `%spellout-${form}`),
  );
}

export function wordGap(language: Language): string {
  return language === 'zh' || language === 'ja' ? '' : ' ';
}

export function spellDigits(digits: string, language: Language): string {
  return Array.from(digits, (digit) => spellNumber(Number(digit), language)).join(wordGap(language));
}

/** Spells digits with or without grouping marks. Codes, such as "007" and long ungrouped runs, go digit by digit. */
export function spellWhole(written: string, language: Language): string {
  const digits = written.replace(/\D/g, '');
  const isCode = /^0\d/.test(digits) || digits.length > MAX_SPELLED_DIGITS || /^\d{7,}(?<!000)$/.test(written);
  return isCode ? spellDigits(digits, language) : spellNumber(Number(digits), language);
}
