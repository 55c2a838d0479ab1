import type { Language } from '@earmark/contract';
import { numeralPattern, valueOfNumeral } from '../../numbers/numerals';
import { remember } from '../../remember';
import { anyOf, bySpelling } from '../../spellings';
import { INNER_STOP, WORD_END } from '../patterns';
import { rule, type Rule } from '../rewrite';
import { governingCount } from './agreement';

/** Abbreviations that mean the same power of ten in every language that uses them. */
const abbreviatedPowers = bySpelling({
  3: 'tys tis тыс тис Tsd',
  6: 'Mio mio mln mill milj млн εκατ',
  9: 'Mrd mrd mia mld Md Mds млрд δισ',
});

const compactFormat = remember(
  (language: Language) =>
    new Intl.NumberFormat(language, { notation: 'compact', compactDisplay: 'long', maximumSignificantDigits: 9 }),
);

/** The word for thousands, millions or billions in the form that `value` takes. */
function scaleWord(value: number, language: Language): string | undefined {
  return compactFormat(language)
    .formatToParts(value)
    .find(({ type }) => type === 'compact')?.value;
}

/** The source of a pattern for the language's words from "thousand" up, with room for a case ending. */
export function scaleWordPattern(language: Language): string {
  const words = [3, 4, 5, 6, 7, 8, 9, 12].flatMap((power) =>
    [1, 2, 5].flatMap((count) => scaleWord(count * 10 ** power, language) ?? []),
  );
  return String.raw`${anyOf(new Set(words))}(?:(?<=\p{L}{6})\p{Ll}{1,3})?(?!\p{Ll})`;
}

export function scaleAbbreviationRule(language: Language): Rule {
  return rule(
    `(${numeralPattern(language)}) ?(${anyOf(abbreviatedPowers.keys())}|M(?= ?[€$])|M(?<=[€$] ?[0-9.,]{1,9} ?M))${WORD_END}(?:${INNER_STOP})?`,
    ([, numeral = '', short = ''], { before }) => {
      const value = governingCount(valueOfNumeral(numeral, language), before, language);
      // Intl would move other counts to another scale, and only their last digits decide the word's form.
      const count = value >= 1 && value < 1000 ? value : 100 + (value % 100);
      const power = Number(abbreviatedPowers.get(short) ?? 6);
      const word = scaleWord(count * 10 ** power, language);
      return word && `${numeral} ${word}`;
    },
  );
}
