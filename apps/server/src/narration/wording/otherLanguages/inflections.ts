import type { Language } from '@earmark/contract';
import { spellNumber } from '../../numbers/spellNumber';
import { WORD_END } from '../patterns';
import { rule, type Rule } from '../rewrite';
import { beforeMonth } from './calendar';
import { irregularRules } from './irregulars';
import { dottedOrdinalRule } from './ordinals';

/**
 * A pattern and the CLDR form that a number takes there. In the pattern, `#` is a number of up to four digits,
 * `YEAR` is a year, and `MONTH` says that a month's name follows.
 */
type Inflection = [pattern: string, form: string];

// Before what looks like a plural, a number under 1900 is a count, unless a word such as "in" or "since" leads to it.
const HUNDREDS_YEAR: Inflection = [
  String.raw`(?=1[1-9])(?:(?<=(?:^| )(?:[Ii]n?|[Åå]r|árið|Jahre?|[Ss](?:eit|inds|iden|edan)) )|(?=19)|(?!\d+ \p{L}{3,}(?:[aeo]r|e?n|[sea])${WORD_END}))YEAR(?! (?:Euro|euro|kro|kró|Meter|meter))`,
  'numbering-year',
];
const DOTTED = String.raw`(?!\d{4})#\.(?= \p{Ll})`;
const RECENT_YEAR = '(?=19|20(?!00))YEAR(?![-–])';
const DAY = String.raw`#\.MONTH`;
const GERMAN_DOTTED = String.raw`(?!\d{4})#\.(?= \p{L})`;
const KOREAN_COUNTER = '(?= ?(?:명|살|마리|가지|시간|시(?![즌리장])|개(?![월국년])|권|잔|곳|차례|달(?!러)))';

const ROMANCE_ORDINALS: Inflection[] = [
  [String.raw`#\.?º`, 'ordinal-masculine'],
  [String.raw`#\.?ª`, 'ordinal-feminine'],
];

const inflections: Partial<Record<Language, Inflection[]>> = {
  cs: [[DAY, 'ordinal-masculine-genitive']],
  da: [[DOTTED, 'ordinal-common'], HUNDREDS_YEAR],
  de: [
    [
      String.raw`(?<=\b(?:[Aa]m|[Ii]m|[Vv]om|[Zz]u[mr]|[Bb]eim|[Dd]e[mns]|(?:sein|ihr)e[mnrs]|(?:[Ii]n|[Aa]n|[Aa]uf|[Bb]ei|[Mm]it|[Vv]o[nr]|[Nn]ach|[Aa]us|[Aa]b|[Ss]eit) der) )${GERMAN_DOTTED}`,
      'ordinal-n',
    ],
    [String.raw`(?<=\b(?:[Dd](?:er|ie|as)|seine|ihre) )${GERMAN_DOTTED}`, 'ordinal'],
    [String.raw`(?<=\b(?:bis|und|[Aa]b|[Ss]eit) )${GERMAN_DOTTED}`, 'ordinal-n'],
    [`${GERMAN_DOTTED}MONTH`, 'ordinal-r'],
    HUNDREDS_YEAR,
  ],
  el: [
    [`#ος${WORD_END}`, 'ordinal-masculine'],
    [`#η${WORD_END}`, 'ordinal-feminine'],
    [`#ο${WORD_END}`, 'ordinal-neuter'],
  ],
  es: [...ROMANCE_ORDINALS, [String.raw`#\.?er${WORD_END}`, 'ordinal-masculine-adjective']],
  fi: [[DOTTED, 'ordinal']],
  fr: [
    [`#(?:er|e|è|ème|eme|ᵉ)${WORD_END}`, 'ordinal-masculine'],
    [`#(?:re|ère)${WORD_END}`, 'ordinal-feminine'],
  ],
  hu: [[`${DOTTED}|(?!1-|\\d{3})#-(?=(?:[áé]n|i)${WORD_END})`, 'ordinal']],
  is: [[DAY, 'ordinal'], HUNDREDS_YEAR],
  it: ROMANCE_ORDINALS,
  ko: [[String.raw`(?<!제 ?)(?!0|\d{3}|(?:1[3-9]|2\d)시(?!간))#${KOREAN_COUNTER}`, 'cardinal-native-attributive']],
  nl: [[`#(?:e|de|ste)${WORD_END}`, 'ordinal'], HUNDREDS_YEAR],
  no: [[DOTTED, 'ordinal-masculine'], HUNDREDS_YEAR],
  pl: [
    [String.raw`(?<=\b[Ww] )(?:YEAR(?= roku)|${RECENT_YEAR})|(?<=\b[Ww] roku )YEAR`, 'ordinal-masculine-locative'],
    [`YEAR(?= roku)|#MONTH|(?<=(?:^| )(?:[Oo]d|[Dd]o|z) )${RECENT_YEAR}`, 'ordinal-masculine-genitive'],
  ],
  pt: ROMANCE_ORDINALS,
  ro: [
    [`#-lea${WORD_END}`, 'ordinal-masculine'],
    [`#-a${WORD_END}`, 'ordinal-feminine'],
  ],
  ru: [
    [`(?<=(?:^| )[Кк] )YEAR(?= году)|#-му${WORD_END}`, 'ordinal-masculine-dative'],
    [`YEAR(?= году)|(?<=(?:^| )[Вв] )${RECENT_YEAR}|#-о?м${WORD_END}`, 'ordinal-masculine-prepositional'],
    ['(?<=(?:^| )[Сс]о? )#(?= по [0-9])', 'ordinal-masculine-genitive'],
    ['(?<=(?:^| )(?:по|на) )#MONTH', 'ordinal-neuter'],
    [`YEAR(?= года)|#MONTH|#-о?го${WORD_END}`, 'ordinal-masculine-genitive'],
    [`YEAR(?= год${WORD_END})|#-ы?й${WORD_END}`, 'ordinal-masculine'],
    [`#-а?я${WORD_END}`, 'ordinal-feminine'],
    [`#(?<=0)-ы?х${WORD_END}`, 'ordinal-plural-genitive'],
    [`#(?<=0)-ы?е${WORD_END}`, 'ordinal-plural'],
    [`#-о?е${WORD_END}`, 'ordinal-neuter'],
    [`#-(?:ти|ми|х)${WORD_END}`, 'cardinal-masculine-genitive'],
  ],
  sk: [[DAY, 'ordinal-masculine-genitive']],
  sv: [[`#:[ae]${WORD_END}`, 'ordinal-reale'], HUNDREDS_YEAR],
  tr: [[String.raw`(?<!^)(?!\d{4})#\.(?= \p{L})`, 'ordinal']],
  uk: [
    [`YEAR(?= року)|#MONTH|#-го${WORD_END}`, 'ordinal-masculine-genitive'],
    [`YEAR(?= році)|#-му${WORD_END}`, 'ordinal-masculine-locative'],
    [`YEAR(?= рік${WORD_END})|#-и?й${WORD_END}`, 'ordinal-masculine'],
    [`#-[тмшг]?а${WORD_END}`, 'ordinal-feminine'],
    [`#-о?ї${WORD_END}`, 'ordinal-feminine-genitive'],
    [`#(?<=0)-х${WORD_END}`, 'ordinal-plural-genitive'],
  ],
};

/** Numbers whose neighbours make them an ordinal or a year. */
export function inflectionRules(language: Language): Rule[] {
  const start = String.raw`(?<![A-Za-z\d]|\d[.,]|\d (?=\d{3}(?!\d)))`;
  const end = String.raw`(?!\d|[.,]\d)`;
  const regular = (inflections[language] ?? []).map(([pattern, form]) =>
    rule(
      pattern
        .replaceAll('#', String.raw`${start}\d{1,4}${end}`)
        .replaceAll('MONTH', () => beforeMonth(language))
        .replaceAll('YEAR', String.raw`${start}(?:1\d|20)\d\d${end}`),
      ([written]) => spellNumber(parseInt(written, 10), language, form),
    ),
  );
  const dotted = language === 'cs' || language === 'sk' ? [dottedOrdinalRule(language)] : [];
  return [...(irregularRules[language] ?? []), ...regular, ...dotted];
}
