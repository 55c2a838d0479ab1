import type { Language } from '@earmark/contract';
import { spellDigits } from '../../numbers/spellNumber';
import { INNER_STOP, WORD_END } from '../patterns';
import { rule, type Rule } from '../rewrite';

const START = String.raw`(?<![\d.,])`;

/** The abbreviation of "year" or "century" after a number, in the case that the preposition before it calls for. */
function periodRule(
  number: string,
  short: string,
  locative: [preposition: string, word: string],
  genitive: string,
): Rule {
  const afterPreposition = new RegExp(String.raw`(?:^| )${locative[0]} \S+$`);
  return rule(String.raw`(?<=${number}) ?${short}${WORD_END}(?=\.|$)(?:${INNER_STOP})?`, (_, { before }) =>
    afterPreposition.test(before) ? ` ${locative[1]}` : ` ${genitive}`,
  );
}

const YEAR = String.raw`(?:1\d|20)\d\d`;
const CENTURY = '[IVXІХ]';

/** Run before anything looks for the noun that an ordinal agrees with. */
export const periodRules: Partial<Record<Language, Rule[]>> = {
  pl: [
    periodRule(CENTURY, 'w', ['w', 'wieku'], 'wieku'),
    rule(String.raw`(?<=\d{4}) ?r${WORD_END}(?:${INNER_STOP})?`, ' roku'),
  ],
  ru: [periodRule(CENTURY, 'вв?', ['[Вв]о?', 'веке'], 'века'), periodRule(YEAR, 'г', ['[ВвКк]', 'году'], 'года')],
  uk: [
    periodRule(CENTURY, 'ст', ['[ВвУу]', 'столітті'], 'століття'),
    periodRule(YEAR, 'р', ['[ВвУу]', 'році'], 'року'),
  ],
};

/** Wordings that no CLDR form gives. */
export const irregularRules: Partial<Record<Language, Rule[]>> = {
  ko: [rule(/(?<!\d)6월/u, '유월'), rule(/(?<!\d)10월/u, '시월')],
  zh: [
    rule(String.raw`${START}(?:1\d|20)\d\d(?= ?年|到\d{4} ?年)`, ([year]) => spellDigits(year, 'zh')),
    rule(`${START}(?<!第)2(?!次方)(?= ?[个個位名种種次天周岁歲家条條只张張本件倍千万萬亿億人])`, '两'),
  ],
};
