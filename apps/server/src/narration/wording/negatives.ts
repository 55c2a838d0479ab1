import type { Language } from '@earmark/contract';
import { signWords } from '../numbers/signWords';
import { rule, type Rule } from './rewrite';

/** A dash before a number is often only a dash, so it is a minus just before money, degrees, percent or decimals. */
export function negativeRule(language: Language): Rule {
  const signed = String.raw`[$€£¥]\d|\d{1,9}(?:[.,]\d| ?[%°º℃℉]|[CF]\b| (?:degrees|percent|[Gg]ra+d|deg|град))`;
  return rule(
    String.raw`(?<![\d%°] ?|[\p{Lu}\p{Ll}.)–-])(?:−(?=[$€£¥]?\d)|[-–](?=${signed}))`,
    `${signWords(language).minus} `,
  );
}
