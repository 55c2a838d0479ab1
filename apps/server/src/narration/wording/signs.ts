import type { Language } from '@earmark/contract';
import { signWords } from '../numbers/signWords';
import { wordGap } from '../numbers/spellNumber';
import { type Context, rule, type Rule } from './rewrite';

const AMOUNT = String.raw`[\p{Sc}%]?\.?\d`;
const SUPERSCRIPT = '[⁰¹²³⁴-⁹ⁿ]';
const belowZero: Partial<Record<Language, string>> = { ko: '영하', zh: '零下' };

/** A hyphen or a dash that touches a number may also join a range, belong to a name or open an aside. */
function isMinus({ before, after }: Context): boolean {
  const isMeasured = /^(?:\p{Sc}|\d+(?:[.,]\d| ?[%°º℃℉度米元分点个万亿円]))/u.test(after);
  if (/[\d%°] ?$/.test(before)) return /[-−]\d[\d.,]*[%°]? $/.test(before);
  if (/[\p{sc=Han}\p{sc=Katakana}]$/u.test(before))
    return isMeasured || /[为為是至到达達在约約低温溫得于於了有从從和]$/.test(before);
  if (!/(?:^|[\s([{（=:：,，、;/<>≤≥≈~"“„«‘\p{sc=Hiragana}])$/u.test(before)) return false;
  return isMeasured || !/^\d+ [^–-]*\p{L}[–-](?:[ ,.;]|$)/u.test(after);
}

function powerRules(language: Language): Rule[] {
  const { power, times, minus } = signWords(language);
  const gap = wordGap(language);

  function sayPower(exponent: string): string {
    if (language === 'en' && /^[23]$/.test(exponent)) return exponent === '2' ? ' squared' : ' cubed';
    return power.replace('#', exponent.replace(/^[-−–]/, minus + gap).replace('+', ''));
  }

  return [
    rule(/(?<=(?<![\w.,])\d(?:[.,]\d{1,9})?)[eE](?=[-−+]?\d{1,3}\b)/u, '×10^'),
    rule(String.raw`(?<=\d) ?[x×*·⋅] ?(?=10(?:[\^⁻]|${SUPERSCRIPT}))`, gap + times + gap),
    rule(/(?<=[\w)])\^(?:[({]([-−–+]?[\w.]{1,9})[)}]|([-−–+]?(?:\d+(?:[.,]\d+)?|[a-z]\b)))/u, ([, inner, bare = '']) =>
      sayPower(inner ?? bare),
    ),
    // After a word or a year, a raised number points to a footnote.
    rule(
      String.raw`(?=[⁻⁺]?${SUPERSCRIPT})(?<=\d(?<!\b(?:19|20)\d\d)|(?<![\p{L}'’])(?:[a-ln-zπ]|mc))[⁻⁺]?${SUPERSCRIPT}+`,
      ([raised]) => sayPower(raised.normalize('NFKC')),
    ),
    rule(String.raw`${SUPERSCRIPT}?([⁺⁻])(${SUPERSCRIPT}?)`, ([raised]) => ` ${raised.normalize('NFKC')} `),
  ];
}

/** Minus signs, powers, and the signs of arithmetic and comparison. */
export function signRules(language: Language): Rule[] {
  const words = signWords(language);
  const gap = wordGap(language);
  const spaced = (said = ''): string => gap + said + gap;
  const comparisons: Record<string, string> = {
    '<': words.lessThan,
    '>': words.moreThan,
    '≤': words.atMost,
    '<=': words.atMost,
    '≥': words.atLeast,
    '>=': words.atLeast,
  };

  return [
    ...powerRules(language),
    rule(/(?:…|[~～〜–-]) ?(?=[-−+]\d)(?<=\d ?[%°℃]?C?. ?)/u, spaced(words.to)),
    rule(/%[-−](?<!\d ?..)(?=\d)/u, '-%'),
    rule(/±|\+\/?[-−]/u, spaced([words.plus, words.minus].join(language === 'en' ? ' or ' : gap))),
    rule(String.raw`[-–−](?=${AMOUNT})`, ([dash], context) => {
      if (dash === '−' ? /\d$/.test(context.before) : !isMinus(context)) return dash === '−' ? '–' : undefined;
      const word = (/^[\d.]+ ?(?:[°℃度도]|摄氏)/.test(context.after) && belowZero[language]) || words.minus;
      return (/\p{L}$/u.test(context.before) ? gap : '') + word + gap;
    }),
    rule(/(?:[<>]=?(?<![\w&"'/<>=-].)|[≤≥]) ?(\p{Sc}?\.?\d+(?:[.,]\d+)*%?)/u, ([written, amount = ''], { after }) => {
      const isHeart = written === '<3' && /^(?: (?:you|u|it|this)\b| ?[^\w.,% ]|$| [A-Z])/.test(after);
      return isHeart ? undefined : gap + comparisons[written.replace(amount, '').trim()]?.replace('#', () => amount);
    }),
    rule(String.raw`(?:≈|[~∼](?<![\p{L}\d%].|\d .)) ?(?=${AMOUNT})`, spaced(words.about)),
    rule(/(?:№|#(?<![\w&].)|\b[Nn]\.?[°º]) ?(?=\d)/u, spaced(words.number)),
    rule(/\+(?:(?<=[\p{L}\d%]\+{1,2})(?![A-Za-z]{2})|(?= ?\p{Sc}?\d)|(?<= .)(?= ))/u, spaced(words.plus)),
    rule(/=(?<=[\d )].|\b[A-Za-z].)(?![="'>])/u, spaced(words.equals)),
    rule(/[−÷]/u, ([sign]) => spaced(sign === '−' ? words.minus : words.dividedBy)),
    // English tells "4 × 4" from "3 × 4 = 12" once it has the numbers, and its voices know "R&D".
    ...(language === 'en'
      ? [rule(/(?<= )&(?= )/u, words.and)]
      : [rule(/&/u, spaced(words.and)), rule(/×|(?<=\d ?)x(?= ?\d)/u, spaced(words.times))]),
  ];
}
