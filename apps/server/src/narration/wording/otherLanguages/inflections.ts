import type { Language } from '@earmark/contract';
import { spellDigits, spellNumber } from '../../numbers/spellNumber';
import { WORD_END } from '../patterns';
import { rule, type Rule } from '../rewrite';

/** A pattern in which `#` is a number of up to four digits and `YEAR` a year, and the CLDR form it takes there. */
type Inflection = [pattern: string, form: string];

const HUNDREDS_YEAR: Inflection = [String.raw`(?=1[1-9])YEAR(?! (?:Euro|euro|kro|kró|Meter|meter))`, 'numbering-year'];
const DOTTED = String.raw`(?!\d{4})#\.(?= \p{Ll})`;
const GERMAN_DOTTED = String.raw`(?!\d{4})#\.(?= \p{L})`;
const GERMAN_MONTH = '(?= (?:Jan|Jän|Feb|März|April|Ju[nl]i|August|Sep|Okt|Nov|Dez|Mai\\b))';
const POLISH_MONTH =
  '(?= (?:stycznia|lutego|marca|kwietnia|maja|czerwca|lipca|sierpnia|września|października|listopada|grudnia))';
const RUSSIAN_MONTH = '(?= (?:января|февраля|марта|апреля|мая|июня|июля|августа|сентября|октября|ноября|декабря))';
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
    [GERMAN_DOTTED + GERMAN_MONTH, 'ordinal-r'],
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
  hu: [[DOTTED, 'ordinal']],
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
    [`YEAR(?= roku)|#${POLISH_MONTH}`, 'ordinal-masculine-genitive'],
  ],
  pt: [
    ...ROMANCE_ORDINALS,
    [`#(?= (?:pessoas?|horas?|semanas?|vezes|mulheres|libras?|toneladas?)${WORD_END})`, 'cardinal-feminine'],
  ],
  ru: [
    [`(?<=(?:^| )[Кк] )YEAR(?= году)|#-му${WORD_END}`, 'ordinal-masculine-dative'],
    [`YEAR(?= году)|#-о?м${WORD_END}`, 'ordinal-masculine-prepositional'],
    [`YEAR(?= года)|#${RUSSIAN_MONTH}|#-о?го${WORD_END}`, 'ordinal-masculine-genitive'],
    [`YEAR(?= год${WORD_END})|#-ы?й${WORD_END}`, 'ordinal-masculine'],
    [`#-а?я${WORD_END}`, 'ordinal-feminine'],
    [`#(?<=0)-ы?х${WORD_END}`, 'ordinal-plural-genitive'],
    [`#(?<=0)-ы?е${WORD_END}`, 'ordinal-plural'],
    [`#-о?е${WORD_END}`, 'ordinal-neuter'],
    ['#(?= (?:тысяч|минут|секунд|недел))', 'cardinal-feminine'],
  ],
  sv: [[`#:[ae]${WORD_END}`, 'ordinal-reale'], HUNDREDS_YEAR],
  tr: [[String.raw`(?<!^)(?!\d{4})#\.(?= \p{L})`, 'ordinal']],
  uk: [['#(?= (?:тисяч|хвилин|годин|грив|українськ))', 'cardinal-feminine']],
};

/** Words that no CLDR form gives. */
const irregulars: Partial<Record<Language, Rule[]>> = {
  ko: [rule(/(?<!\d)6월/u, '유월'), rule(/(?<!\d)10월/u, '시월')],
  pl: [rule(/(?<=\d{4}) ?r\b(?:\.(?!$))?(?!\p{L})/u, ' roku')],
  ru: [
    rule(/(?<=\d{4}) ?г(?=\.)(?:\.(?!$))?/u, (_, { before }) =>
      /(?:^| )[ВвКк] \d{4}$/.test(before) ? ' году' : ' года',
    ),
  ],
  zh: [
    rule(/(?<![\d.,])(?:1\d|20)\d\d(?= ?年|到\d{4} ?年)/u, ([year]) => spellDigits(year, 'zh')),
    rule(/(?<![\d.,第])2(?= ?[个個位名种種次天周岁歲家条條只张張本件倍千万萬亿億人])/u, '两'),
  ],
};

/** Numbers whose neighbours make them an ordinal or a year, or give them a gender or a case. */
export function inflectionRules(language: Language): Rule[] {
  const start = String.raw`(?<![A-Za-z\d]|\d[.,]|\d (?=\d{3}(?!\d)))`;
  const end = String.raw`(?!\d|[.,]\d)`;
  const regular = (inflections[language] ?? []).map(([pattern, form]) =>
    rule(
      pattern
        .replaceAll('#', String.raw`${start}\d{1,4}${end}`)
        .replaceAll('YEAR', String.raw`${start}(?:1\d|20)\d\d${end}`),
      ([written]) => spellNumber(parseInt(written, 10), language, form),
    ),
  );
  return [...(irregulars[language] ?? []), ...regular];
}
