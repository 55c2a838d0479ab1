import type { Language } from '@earmark/contract';
import { numeralPattern, spellNumeral, valueOfNumeral } from '../../numbers/numerals';
import { signWords } from '../../numbers/signWords';
import { wordGap } from '../../numbers/spellNumber';
import { NUMBER_END, NUMBER_START } from '../patterns';
import { rule, type Rule } from '../rewrite';
import { agreeingForm } from './agreement';

/** Only a rising pair is a range; "3-1" is a score. */
export function rangeRule(language: Language): Rule {
  const NUMERAL = numeralPattern(language);
  const gap = wordGap(language);
  return rule(
    `${NUMBER_START}(${NUMERAL})(%|°C?|℃|)(?:[-–~∼〜～]| [-–~] )(?=(${NUMERAL})${NUMBER_END})`,
    ([, low = '', percent, high = '']) =>
      !/^0\d/.test(low) && valueOfNumeral(low, language) < valueOfNumeral(high, language)
        ? `${low}${percent}${gap}${signWords(language).to}${gap}`
        : undefined,
  );
}

export function plainNumberRules(language: Language): Rule[] {
  return [
    // A voice would pause at the sign in a score, and at the full stop of an ordinal.
    rule(/(?<=\d)(?::(?=\d)|\. (?=\p{Ll}))/u, '  '),
    // Finnish and Hungarian write a hyphen before an ending that is said as part of the number.
    ...(language === 'fi' || language === 'hu' ? [rule(/(?<=\d|százalék)-(?=\p{Ll})/u, '')] : []),
    rule(numeralPattern(language), ([numeral], { before, after }) => {
      // A short run of small letters is an ending that belongs to the number, as in "80er".
      const lead = /[\p{Lu}\p{Ll}]$/u.test(before) ? ' ' : '';
      const trail = /^(?:\p{Lu}|\p{Ll}{4}|\p{Ll}(?!\p{Ll}))/u.test(after) ? ' ' : '';
      const form = agreeingForm(valueOfNumeral(numeral, language), { before, after }, language);
      return lead + spellNumeral(numeral, language, form) + trail;
    }),
  ];
}
