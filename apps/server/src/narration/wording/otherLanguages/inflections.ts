import type { Language } from '@earmark/contract';
import { spellNumber } from '../../numbers/spellNumber';
import { WORD_END } from '../patterns';
import { rule, type Rule } from '../rewrite';
import { beforeMonth } from './calendar';
import { irregularRules } from './irregulars';

/**
 * A pattern and the CLDR form that a number takes there. In the pattern, `#` is a number of up to four digits,
 * `YEAR` is a year, and `MONTH` says that a month's name follows.
 */
type Inflection = [pattern: string, form: string];

const HUNDREDS_YEAR: Inflection = [String.raw`(?=1[1-9])YEAR(?! (?:Euro|euro|kro|kró|Meter|meter))`, 'numbering-year'];
const DOTTED = String.raw`(?!\d{4})#\.(?= \p{Ll})`;
const GERMAN_DOTTED = String.raw`(?!\d{4})#\.(?= \p{L})`;
const KOREAN_COUNTER = '(?= ?(?:명|살|마리|가지|시간|시(?![즌리장])|개(?![월국년])|권|잔|곳|차례|달(?!러)))';

const ROMANCE_ORDINALS: Inflection[] = [
  [String.raw`#\.?º`, 'ordinal-masculine'],
  [String.raw`#\.?ª`, 'ordinal-feminine'],
];

const inflections: Partial<Record<Language, Inflection[]>> = {
  da: [[DOTTED, 'ordinal-common'], HUNDREDS_YEAR],
  de: [
    [
      String.raw`(?<=\b(?:[Aa]m|[Ii]m|[Vv]om|[Zz]u[mr]|[Bb]eim|[Dd]e[mns]|(?:sein|ihr)e[mnrs]|(?:[Ii]n|[Aa]n|[Aa]uf|[Bb]ei|[Mm]it|[Vv]o[nr]|[Nn]ach|[Aa]us|[Aa]b|[Ss]eit) der) )${GERMAN_DOTTED}`,
      'ordinal-n',
    ],
    [String.raw`(?<=\b(?:[Dd](?:er|ie|as)|seine|ihre) )${GERMAN_DOTTED}`, 'ordinal'],
    [String.raw`(?<=\b(?:bis|und|[Aa]b|[Ss]eit) )${GERMAN_DOTTED}`, 'ordinal-n'],
    [`${GERMAN_DOTTED}MONTH`, 'ordinal-r'],
    ['#(?= (?:Million|Milliarde|Stunde|Minute|Sekunde|Woche)\\b)', 'cardinal-feminine'],
    [
      '(?=1 )#(?= (?:Uhr|Prozent|Euro|US-Dollar|Grad|Jahr|Monat|Tag|\\p{L}*(?:[Mm]eter|[Gg]ramm|byte))\\b)',
      'cardinal-masculine',
    ],
    HUNDREDS_YEAR,
  ],
  el: [
    [`#ος${WORD_END}`, 'ordinal-masculine'],
    [`#η${WORD_END}`, 'ordinal-feminine'],
    [`#ο${WORD_END}`, 'ordinal-neuter'],
  ],
  es: [
    ...ROMANCE_ORDINALS,
    [`#(?= (?:personas?|horas?|semanas?|veces|mujeres|libras?|toneladas?)${WORD_END})`, 'cardinal-feminine'],
    [
      `(?!\\d{4})#(?= (?:mil|millón|millones|años?|días?|mes|meses|euros?|dólar|dólares|grados?|\\p{L}*(?:metro|gramo)s?)${WORD_END})`,
      'cardinal-masculine',
    ],
  ],
  fi: [[DOTTED, 'ordinal']],
  fr: [
    [`#(?:er|e|è|ème|eme|ᵉ)${WORD_END}`, 'ordinal-masculine'],
    [`#(?:re|ère)${WORD_END}`, 'ordinal-feminine'],
    ['#(?= (?:heure|minute|seconde|semaine|personne|fois))', 'cardinal-feminine'],
  ],
  hu: [[`${DOTTED}|(?!1-|\\d{3})#-(?=(?:[áé]n|i)${WORD_END})`, 'ordinal']],
  is: [HUNDREDS_YEAR],
  it: [
    ...ROMANCE_ORDINALS,
    [
      `(?=1 )#(?= (?:milione|miliardo|euro|dollaro|anno|giorno|mese|grado|\\p{L}*metro)${WORD_END})`,
      'cardinal-masculine',
    ],
  ],
  ko: [[String.raw`(?<!제 ?)(?!0|\d{3}|(?:1[3-9]|2\d)시(?!간))#${KOREAN_COUNTER}`, 'cardinal-native-attributive']],
  nl: [[`#(?:e|de|ste)${WORD_END}`, 'ordinal'], HUNDREDS_YEAR],
  no: [[DOTTED, 'ordinal-masculine'], HUNDREDS_YEAR],
  pl: [
    [String.raw`(?<=\b[Ww] )YEAR(?= roku)|(?<=\b[Ww] roku )YEAR`, 'ordinal-masculine-locative'],
    [`YEAR(?= roku)|#MONTH`, 'ordinal-masculine-genitive'],
  ],
  pt: [
    ...ROMANCE_ORDINALS,
    [`#(?= (?:pessoas?|horas?|semanas?|vezes|mulheres|libras?|toneladas?)${WORD_END})`, 'cardinal-feminine'],
  ],
  ru: [
    [`(?<=(?:^| )[Кк] )YEAR(?= году)|#-му${WORD_END}`, 'ordinal-masculine-dative'],
    [`YEAR(?= году)|#-о?м${WORD_END}`, 'ordinal-masculine-prepositional'],
    [`YEAR(?= года)|#MONTH|#-о?го${WORD_END}`, 'ordinal-masculine-genitive'],
    [`YEAR(?= год${WORD_END})|#-ы?й${WORD_END}`, 'ordinal-masculine'],
    [`#-а?я${WORD_END}`, 'ordinal-feminine'],
    [`#(?<=0)-ы?х${WORD_END}`, 'ordinal-plural-genitive'],
    [`#(?<=0)-ы?е${WORD_END}`, 'ordinal-plural'],
    [`#-о?е${WORD_END}`, 'ordinal-neuter'],
    [`#-(?:ти|ми|х)${WORD_END}`, 'cardinal-masculine-genitive'],
    ['#(?= (?:тысяч|минут|секунд|недел))', 'cardinal-feminine'],
  ],
  sv: [[`#:[ae]${WORD_END}`, 'ordinal-reale'], HUNDREDS_YEAR],
  tr: [[String.raw`(?<!^)(?!\d{4})#\.(?= \p{L})`, 'ordinal']],
  uk: [['#(?= (?:тисяч|хвилин|годин|грив|українськ))', 'cardinal-feminine']],
};

/** Numbers whose neighbours make them an ordinal or a year, or give them a gender or a case. */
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
  return [...(irregularRules[language]?.() ?? []), ...regular];
}
