import type { Language } from '@earmark/contract';
import { remember } from '../remember';
import { addressRules } from './addresses';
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
import { negativeRule } from './negatives';
import { calendarRules } from './otherLanguages/calendar';
import { inflectionRules } from './otherLanguages/inflections';
import { plainNumberRules, rangeRule } from './otherLanguages/plainNumbers';
import { quantityRules } from './otherLanguages/quantities';
import { shortFormRules } from './otherLanguages/shortForms';
import { rewrite, type Rule, type Script } from './rewrite';
import { ornamentRules, typographyRules } from './typography';

// In both lists the particular comes before the general, and the last rule spells whatever digits are left.
const digitRulesOf = remember((language: Language): Rule[] => [
  negativeRule(language),
  ...(language === 'en'
    ? [codeRules, timeRules, dateRules, moneyRules, unitRules, pairRules, numberRules]
    : [
        calendarRules(language),
        rangeRule(language),
        quantityRules(language),
        inflectionRules(language),
        plainNumberRules(language),
      ]
  ).flat(),
]);

const wordRulesOf = remember((language: Language): Rule[] => [
  ...typographyRules,
  ...addressRules(language),
  ...(language === 'en'
    ? [...romanNumeralRules, ...stateRules, ...abbreviationRules, ...symbolRules]
    : shortFormRules(language)),
]);

/** Rewrites one sentence as a newsreader would say it. What is ambiguous stays as written. */
export function putIntoWords(sentence: Script, language: Language): Script {
  const worded = wordRulesOf(language).reduce(rewrite, sentence);
  const spelled = /[\d¼-¾⅐-⅞]/.test(worded.text) ? digitRulesOf(language).reduce(rewrite, worded) : worded;
  return ornamentRules.reduce(rewrite, spelled);
}
