import type { Language } from '@earmark/contract';
import { numeralPattern, spellNumeral, valueOfNumeral } from '../../numbers/numerals';
import { signWords } from '../../numbers/signWords';
import { spellWhole, wordGap } from '../../numbers/spellNumber';
import { NUMBER_END, NUMBER_START } from '../patterns';
import { rule, type Rule } from '../rewrite';

/** Only a rising pair is a range; "3-1" is a score. */
export function rangeRule(language: Language): Rule {
  const NUMERAL = numeralPattern(language);
  const gap = wordGap(language);
  return rule(
    `${NUMBER_START}(${NUMERAL})(%?)[-–~∼〜～](?=(${NUMERAL})${NUMBER_END})`,
    ([, low = '', percent, high = '']) =>
      !/^0\d/.test(low) && valueOfNumeral(low, language) < valueOfNumeral(high, language)
        ? `${low}${percent}${gap}${signWords(language).to}${gap}`
        : undefined,
  );
}

export function plainNumberRules(language: Language): Rule[] {
  return [
    // Sections and versions, such as 3.4.1.
    rule(/(?<![\d.])\d{1,3}(?:\.\d{1,2}){2,6}(?!\d)/u, ([written]) =>
      written
        .split('.')
        .map((part) => spellWhole(part, language))
        .join(` ${signWords(language).dot} `),
    ),
    // A voice would pause at the sign in a score, and at the full stop of an ordinal.
    rule(/(?<=\d)(?:[/:](?=\d)|\. (?=\p{Ll}))/u, ' '),
    // Finnish and Hungarian write a hyphen before an ending that is said as part of the number.
    ...(language === 'fi' || language === 'hu' ? [rule(/(?<=\d|százalék)-(?=\p{Ll})/u, '')] : []),
    rule(numeralPattern(language), ([numeral], { before, after }) => {
      // A short run of small letters is an ending that belongs to the number, as in "80er".
      const lead = /[\p{Lu}\p{Ll}]$/u.test(before) ? ' ' : '';
      const trail = /^(?:\p{Lu}|\p{Ll}{4}|\p{Ll}(?!\p{Ll}))/u.test(after) ? ' ' : '';
      return lead + spellNumeral(numeral, language) + trail;
    }),
  ];
}
