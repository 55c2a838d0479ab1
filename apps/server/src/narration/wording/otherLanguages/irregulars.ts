import type { Language } from '@earmark/contract';
import { spellDigits, spellNumber } from '../../numbers/spellNumber';
import { INNER_STOP, WORD_END } from '../patterns';
import { rule, type Rule } from '../rewrite';
import { beforeMonth } from './calendar';

/** CLDR has no ordinals for these languages. Their stems run from 1 to 19, then by tens. */
const ordinalStems = {
  cs: 'první druhé třetí čtvrté páté šesté sedmé osmé deváté desáté jedenácté dvanácté třinácté čtrnácté patnácté šestnácté sedmnácté osmnácté devatenácté dvacáté třicáté',
  is: 'fyrsta annan þriðja fjórða fimmta sjötta sjöunda áttunda níunda tíunda ellefta tólfta þrettánda fjórtánda fimmtánda sextánda sautjánda átjánda nítjánda tuttugasta þrítugasta',
  sk: 'prvé druhé tretie štvrté piate šieste siedme ôsme deviate desiate jedenáste dvanáste trináste štrnáste pätnáste šestnáste sedemnáste osemnáste devätnáste dvadsiate tridsiate',
  uk: 'перш друг треть четверт пʼят шост сьом восьм девʼят десят одинадцят дванадцят тринадцят чотирнадцят пʼятнадцят шістнадцят сімнадцят вісімнадцят девʼятнадцят двадцят тридцят сороков пʼятдесят шістдесят сімдесят вісімдесят девʼяност',
};

const START = String.raw`(?<![\d.,])`;
const DAY = String.raw`${START}(3[01]|[12]\d|0?[1-9])`;

/** The stems of the tens and the units of a number below a hundred. */
function stemsOf(value: number, language: keyof typeof ordinalStems): string[] {
  const stems = ordinalStems[language].split(' ');
  const positions = value < 20 ? [value] : [18 + Math.floor(value / 10), value % 10];
  return positions.flatMap((position) => stems[position - 1] ?? []);
}

function dayRule(language: 'cs' | 'is' | 'sk', ending: string, link: string): Rule {
  return rule(String.raw`${DAY}\.${beforeMonth(language)}`, ([, day]) =>
    stemsOf(Number(day), language)
      .map((stem) => stem + ending)
      .join(link),
  );
}

/** Only the last word of a Ukrainian ordinal differs from the cardinal. */
function ukrainianOrdinalRule(pattern: string, ending: string): Rule {
  return rule(pattern, ([written]) => {
    const value = parseInt(written, 10);
    const stem = stemsOf(value % 100, 'uk').at(-1);
    return stem && spellNumber(value, 'uk').replace(/\S+$/, stem + ending);
  });
}

/** Wordings that no CLDR form gives. */
export const irregularRules: Partial<Record<Language, () => Rule[]>> = {
  cs: () => [dayRule('cs', 'ho', ' ')],
  is: () => [dayRule('is', '', ' og ')],
  ko: () => [rule(/(?<!\d)6월/u, '유월'), rule(/(?<!\d)10월/u, '시월')],
  pl: () => [rule(String.raw`(?<=\d{4}) ?r${WORD_END}(?:${INNER_STOP})?`, ' roku')],
  ru: () => [
    rule(String.raw`(?<=(?:1\d|20)\d\d) ?г(?=\.)(?:${INNER_STOP})?`, (_, { before }) =>
      /(?:^| )[ВвКк] \d{4}$/.test(before) ? ' году' : ' года',
    ),
  ],
  sk: () => [dayRule('sk', 'ho', ' ')],
  uk: () => [
    rule(String.raw`(?<=(?:1\d|20)\d\d) ?р(?=\.)(?:${INNER_STOP})?`, (_, { before }) =>
      /(?:^| )[ВвУу] \d{4}$/.test(before) ? ' році' : ' року',
    ),
    ukrainianOrdinalRule(
      String.raw`${DAY}${beforeMonth('uk')}|${START}(?:\d{4}(?= року)|\d{1,4}-го${WORD_END})`,
      'ого',
    ),
    ukrainianOrdinalRule(String.raw`${START}(?:\d{4}(?= році)|\d{1,4}-му${WORD_END})`, 'ому'),
    ukrainianOrdinalRule(String.raw`${START}\d{1,3}0-х${WORD_END}`, 'их'),
  ],
  zh: () => [
    rule(String.raw`${START}(?:1\d|20)\d\d(?= ?年|到\d{4} ?年)`, ([year]) => spellDigits(year, 'zh')),
    rule(`${START}(?<!第)2(?= ?[个個位名种種次天周岁歲家条條只张張本件倍千万萬亿億人])`, '两'),
  ],
};
