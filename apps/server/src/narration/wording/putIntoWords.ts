import type { Language } from '@earmark/contract';
import { remember } from '../remember';
import { addressRules } from './addresses';
import { capitalsRule, initialismRule } from './capitals';
import { dollarSignRules } from './dollarSigns';
import { abbreviationRules } from './english/abbreviations';
import { codeRules } from './english/codes';
import { dateRules } from './english/dates';
import { moneyRules } from './english/money';
import { numberRules } from './english/numbers';
import { pairRules } from './english/pairs';
import { romanNumeralRules } from './english/romanNumerals';
import { stateRules } from './english/states';
import { symbolRules } from './english/symbols';
import { timeRules } from './english/times';
import { unitRules } from './english/units';
import { digitGroupRule, versionRules } from './identifiers';
import { calendarRules } from './otherLanguages/calendar';
import { fractionRules } from './otherLanguages/fractions';
import { inflectionRules } from './otherLanguages/inflections';
import { periodRules } from './otherLanguages/irregulars';
import { plainNumberRules } from './otherLanguages/plainNumbers';
import { quantityRules } from './otherLanguages/quantities';
import { romanOrdinalRules } from './otherLanguages/romanNumerals';
import { shortFormRules } from './otherLanguages/shortForms';
import { rateRules } from './rates';
import { rewrite, type Rule, type Script } from './rewrite';
import { markedLetterRule, scriptRules } from './scripts';
import { signRules } from './signs';
import { ornamentRules, typographyRules } from './typography';

// In each list the particular comes before the general.
const wordRulesOf = remember((language: Language): Rule[] =>
  [
    typographyRules,
    addressRules(language),
    scriptRules(language),
    dollarSignRules(language),
    capitalsRule(language),
    ...(language === 'en'
      ? [romanNumeralRules, stateRules, abbreviationRules, symbolRules]
      : [periodRules[language] ?? [], romanOrdinalRules(language), shortFormRules(language)]),
  ].flat(),
);

const numberRulesOf = remember((language: Language): Rule[] =>
  [
    digitGroupRule(language),
    signRules(language),
    rateRules(language),
    ...(language === 'en'
      ? [codeRules, timeRules, dateRules, moneyRules, unitRules, versionRules(language), pairRules, numberRules]
      : [
          calendarRules(language),
          periodRules[language] ?? [],
          versionRules(language),
          quantityRules(language),
          fractionRules(language),
          inflectionRules(language),
          plainNumberRules(language),
        ]),
  ].flat(),
);

const closingRulesOf = remember((language: Language): Rule[] =>
  [language === 'en' ? [] : initialismRule(language), markedLetterRule(language), ornamentRules].flat(),
);

/** Most sentences have neither, and skip half of the rules. */
const digitOrSign = /[\d\p{Sm}\p{No}&^ⁿ]/u;

/** Rewrites one sentence as a newsreader would say it. What is ambiguous stays as written. */
export function putIntoWords(sentence: Script, language: Language): Script {
  const worded = wordRulesOf(language).reduce(rewrite, sentence);
  const spelled = digitOrSign.test(worded.text) ? numberRulesOf(language).reduce(rewrite, worded) : worded;
  return closingRulesOf(language).reduce(rewrite, spelled);
}
