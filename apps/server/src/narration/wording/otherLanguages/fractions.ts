import type { Language } from '@earmark/contract';
import { pluralForm } from '../../numbers/cldrSpelling';
import { signWords } from '../../numbers/signWords';
import { spellNumber, wordGap } from '../../numbers/spellNumber';
import { NUMBER_END, NUMBER_START } from '../patterns';
import { rule, type Rule } from '../rewrite';
import { agreeingForm } from './agreement';

interface Fractions {
  /** The CLDR forms of the upper and the lower number. The lower one's may depend on the upper number. */
  forms?: [top: string, bottom: string];
  /** Lower numbers that have a name of their own. */
  names?: Record<number, string>;
  /** The end of the lower number's name, and what replaces it for each count. */
  ending?: [RegExp, string];
  phrase?: (top: string, bottom: string) => string;
  /** One half, and after a slash its feminine. */
  half?: string;
}

const MASCULINE: Fractions['forms'] = ['cardinal-masculine', 'ordinal-masculine'];
const PLURAL_S: Fractions['ending'] = [/(?<!s)$/, 'one{}other{s}'];
const SLAVIC = 'one{ordinal-feminine}other{ordinal-plural-genitive}';

const arabicFractions: Record<string, string> = {
  'واحد ثلاثة': 'ثلث',
  'إثنان ثلاثة': 'ثلثا',
  'واحد أربعة': 'ربع',
  'ثلاثة أربعة': 'ثلاثة أرباع',
};

const turkishLocative = (word: string): string =>
  word + (/[çkşt]$/.test(word) ? 't' : 'd') + (/[eiöü][^aıou]*$/.test(word) ? 'e' : 'a');

const fractions: Record<Exclude<Language, 'en'>, Fractions> = {
  ar: { half: 'نصف', phrase: (top, bottom) => arabicFractions[`${top} ${bottom}`] ?? `${top} على ${bottom}` },
  cs: {
    half: 'půl',
    forms: ['cardinal-feminine', 'numbering'],
    names: { 3: 'třet', 4: 'čtvrt', 9: 'devít', 100: 'set' },
    ending: [/$/, 'one{ina}few{iny}other{in}'],
  },
  da: {
    half: 'en halv',
    forms: ['cardinal-common', 'ordinal-common'],
    names: { 100: 'hundrede' },
    ending: [/$/, 'one{del}other{dele}'],
  },
  de: {
    half: 'einhalb/eine halbe',
    forms: ['cardinal-neuter', 'ordinal'],
    names: { 100: 'hundertste', 1000: 'tausendste' },
    ending: [/$/, 'other{l}'],
  },
  el: { half: 'μισό/μισή', forms: ['numbering', 'ordinal-neuter'], ending: [/ο$/, 'one{ο}other{α}'] },
  es: { half: 'medio/media', forms: MASCULINE, names: { 3: 'tercio' }, ending: PLURAL_S },
  fi: { half: 'puoli', forms: ['numbering', 'ordinal'], ending: [/$/, 'one{osa}other{osaa}'] },
  fr: { half: 'un demi/une demi', forms: MASCULINE, names: { 3: 'tiers', 4: 'quart' }, ending: PLURAL_S },
  hi: { half: 'आधा', phrase: (top, bottom) => `${top} ${{ तीन: 'तिहाई', चार: 'चौथाई' }[bottom] ?? `बटा ${bottom}`}` },
  hu: { half: 'fél', forms: ['cardinal-attributive', 'ordinal'], ending: [/ik$/, 'other{}'] },
  id: { half: 'setengah', phrase: (top, bottom) => `${top} per ${bottom}` },
  is: {
    half: 'hálfur',
    forms: ['numbering', 'ordinal'],
    names: { 100: 'hundraðasta', 1000: 'þúsundasta' },
    ending: [/a$/, 'one{i}other{u}'],
  },
  it: { half: 'mezzo/mezza', forms: MASCULINE, ending: [/o$/, 'one{o}other{i}'] },
  ja: { phrase: (top, bottom) => `${bottom}分の${top}` },
  ko: { phrase: (top, bottom) => `${bottom}분의 ${top}` },
  nl: { half: 'een half', forms: ['numbering', 'ordinal'] },
  no: {
    half: 'en halv',
    forms: MASCULINE,
    names: { 100: 'hundre', 1000: 'tusen' },
    ending: [/$/, 'one{del}other{deler}'],
  },
  pl: { half: 'pół', forms: ['cardinal-feminine', `few{ordinal-plural}${SLAVIC}`] },
  pt: { half: 'meio/meia', forms: MASCULINE, names: { 3: 'terço' }, ending: PLURAL_S },
  ro: {
    half: 'jumătate',
    forms: ['cardinal-feminine', 'numbering'],
    names: { 4: 'pătr', 6: 'șes', 7: 'șept', 9: 'no', 100: 'sut', 1000: 'mii' },
    ending: [/[ei]?$/, 'one{ime}other{imi}'],
  },
  ru: { forms: ['cardinal-feminine', SLAVIC] },
  sk: {
    half: 'pol',
    forms: ['cardinal-feminine', 'numbering'],
    names: { 3: 'tret', 4: 'štvrt', 5: 'pät', 6: 'šest', 7: 'sedm', 8: 'osm', 9: 'devät', 10: 'desat', 100: 'stot' },
    ending: [/$/, 'one{ina}few{iny}other{ín}'],
  },
  sv: {
    half: 'en halv',
    forms: ['cardinal-reale', 'ordinal-reale'],
    names: { 100: 'hundra', 1000: 'tusen' },
    ending: [/(?:(?<=on)de)?$/, 'one{del}other{delar}'],
  },
  tr: { phrase: (top, bottom) => `${turkishLocative(bottom)} ${top}` },
  uk: {
    forms: ['cardinal-feminine', SLAVIC],
    names: { 100: 'сот', 1000: 'тисячн' },
    ending: [/(?<=сот|чн)$/, 'one{а}other{их}'],
  },
  vi: { names: { 4: 'tư', 100: 'trăm', 1000: 'nghìn' }, phrase: (top, bottom) => `${top} phần ${bottom}` },
  zh: { phrase: (top, bottom) => `${bottom}分之${top}` },
};

/** The word between the whole and the fraction, where it is not "and". */
const afterWhole: Partial<Record<Language, string>> = { ja: 'と', ko: '과', zh: '又' };

/** Fractions, alone or after a whole number. Any other slash between numbers is said by its name. */
export function fractionRules(language: Exclude<Language, 'en'>): Rule[] {
  const {
    forms = ['numbering', 'numbering'],
    names,
    ending,
    half,
    phrase = (...words) => words.join(' '),
  } = fractions[language];
  const { and, slash } = signWords(language);
  const gap = wordGap(language);

  function sayFraction(top: number, bottom: number, after: string): string {
    if (bottom === 2 && half) {
      const isFeminine = agreeingForm(1, { before: '', after }, language).includes('feminine');
      return half.split('/').at(isFeminine ? -1 : 0) ?? half;
    }
    const name = names?.[bottom] ?? spellNumber(bottom, language, pluralForm(forms[1], top, language) || forms[1]);
    const parts = ending ? name.replace(ending[0], pluralForm(ending[1], top, language)) : name;
    return phrase(spellNumber(top, language, forms[0]), parts);
  }

  return [
    rule(
      String.raw`${NUMBER_START}(?:(\d{1,3}) )?([1-9]\d?)[/⁄]([1-9]\d{0,2}|1\.?000)${NUMBER_END}`,
      ([, whole, upper, lower = ''], { after }) => {
        const [top, bottom] = [Number(upper), Number(lower.replace('.', ''))];
        if (top >= bottom || (top > 1 && !/^(?:\d|1[026]|10+)$/.test(String(bottom)))) return undefined;
        return (whole ? whole + gap + (afterWhole[language] ?? and) + gap : '') + sayFraction(top, bottom, after);
      },
    ),
    // Seasons and set phrases are said as two numbers. Two spaces keep them from being taken for one.
    rule(/(?<=\d)[/⁄](?=\d)/u, (_, { before, after }) =>
      /\b(?:(?:19|20)\d\d\/\d+|24\/7|50\/50)\b/.test(`${before.slice(-5)}/${after.slice(0, 5)}`)
        ? '  '
        : gap + slash + gap,
    ),
  ];
}
