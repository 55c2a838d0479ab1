import type { Language } from '@earmark/contract';
import { unitSigns, withMeasure } from '../numbers/measures';
import { signWords } from '../numbers/signWords';
import { wordGap } from '../numbers/spellNumber';
import { anyOf } from '../spellings';
import { WORD_END, WORD_START } from './patterns';
import { rule, type Rule } from './rewrite';

const afterSlash = new Map([...unitSigns, ['s', 'second'], ['L', 'liter'], ['min', 'minute']]);

/** A slash after an amount, as in "$2/day" and "5 mg/kg", and units that follow no number, as in "per m²". */
export function rateRules(language: Language): Rule[] {
  const gap = wordGap(language);
  const nameOf = (sign: string, count = 1): string =>
    withMeasure('', count, afterSlash.get(sign) ?? '', language).trim();
  const ownPhrase = anyOf([...unitSigns.keys()].filter((sign) => sign.includes('/')));

  return [
    rule(
      String.raw`/(?<=\d ?(?!${ownPhrase})(?:[\p{L}\p{Sc}%²³]{1,12} ?){0,2}/)(?<!(?:^|[ -])\d+ /|\(\d+/|\b(?:19|20)\d\d/) ?(?=\p{L})(?:(${anyOf(afterSlash.keys())})${WORD_END})?`,
      ([, sign], { after }) =>
        !sign && language !== 'de' && /^\p{Lu}(?!onth|ear)/u.test(after)
          ? undefined
          : gap + signWords(language).per + gap + (sign ? nameOf(sign) : ''),
    ),
    rule(String.raw`(?=[kcкс]?[mм][²³])${WORD_START}(?<!\d )[kcкс]?[mм][²³]`, ([sign], { before }) =>
      nameOf(sign, /\d \S+ (?:de )?$/.test(before) ? 100 : 1),
    ),
  ];
}
