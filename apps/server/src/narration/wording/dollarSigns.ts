import type { Language } from '@earmark/contract';
import { currencySigns } from '../numbers/measures';
import { anyOf } from '../spellings';
import { scaleWordPattern } from './otherLanguages/scales';
import { WORD_END, WORD_START } from './patterns';
import { rule, type Rule } from './rewrite';

/** From "MXN" to "MX$", for each currency that is written with "$". */
const fullSigns = new Map(
  [...currencySigns].filter(([sign]) => /^[A-Z]+\$$/.test(sign)).map(([sign, code]) => [code, sign]),
);

/** Beside millions in English, COP is more often the climate summit than Colombia's peso. */
const SUMMIT = String.raw`(?<=(?:illion|bn) )COP|COP \$[\d.,]+(?:bn| \w+illion)`;

/** Many currencies share "$", so one that the text names beside the price wins: "$500 MXN", "$500 pesos". */
export function dollarSignRules(language: Language): Rule[] {
  const CODE = `(?!${SUMMIT})(${anyOf(fullSigns.keys())})`;
  const NUMERAL = String.raw`\d(?:[\d., ]{0,20}\d)?`;
  const AMOUNT = String.raw` ?${NUMERAL}(?:(?: ?[-–] ?| to )\$?${NUMERAL})?(?: ${scaleWordPattern(language)}){0,2}`;
  const withSign = (price = '', sign = ''): string => price.replaceAll('$', () => sign);

  return [
    rule(String.raw`${WORD_START}(?:${CODE}|US) ?\$(?= ?\d)`, ([, code = 'USD']) => fullSigns.get(code)),
    rule(
      String.raw`(?=\$)${WORD_START}(\$${AMOUNT}(?: ?[kKmMB]|bn)?)(?: de)? ?${CODE}${WORD_END}`,
      ([, price, code = '']) => withSign(price, fullSigns.get(code)),
    ),
    rule(String.raw`\$(?<=\d ?\$) ?${CODE}${WORD_END}`, ([, code = '']) => fullSigns.get(code)),
    rule(String.raw`(?=\$)${WORD_START}\$${AMOUNT}(?=(?: de)? [Pp]esos?\b)|\$(?<=\d ?\$)(?= [Pp]esos?\b)`, ([price]) =>
      withSign(price.replace(/[.,]00$/, '')),
    ),
  ];
}
