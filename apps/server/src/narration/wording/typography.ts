import { rule, type Rule } from './rewrite';

/** Run first, so that later rules meet one spelling of each digit, letter and space. */
export const typographyRules: Rule[] = [
  rule(/(?![©↔])[\p{Extended_Pictographic}\p{Emoji_Modifier}\p{Regional_Indicator}]/u, ' '),
  rule(/(?!\s)[\p{C}\p{Variation_Selector}\p{Me}\ufffc\ufffd]/u, ''),
  // Ligatures, subscripts, squared units, and full-width and mathematical letters and digits.
  rule(
    /[ﬀ-ﬆ₀-₉㎎-㎦＄％＆＋／０-９＠-Ｚａ-ｚ￡￥￦\u{1d400}-\u{1d7ff}]|(?<=[０-９])[．，](?=[０-９])/u,
    ([character]) => character.normalize('NFKC'),
  ),
  rule(/.[\u0300-\u036f]{1,3}/u, ([letter]) => letter.normalize('NFC')),
  rule(/[٠-٩۰-۹]/u, ([digit]) => String(digit.charCodeAt(0) % 16)),
  rule(/[०-९]/u, ([digit]) => String(digit.charCodeAt(0) - '०'.charCodeAt(0))),
  rule(/[٫٬]/u, ([mark]) => (mark === '٫' ? '.' : ',')),
  rule(/[\u2010\u2011]/u, '-'),
  rule(/\s{2,}|[^\S ]/u, ' '),
];

/** Run last: ornaments are not spoken, and those that divide the text become a pause. */
export const ornamentRules: Rule[] = [
  rule(/ ?[|•→] ?| · /u, (_, { before, after }) =>
    /[\p{L}\p{M})]$/u.test(before) && /^\p{L}/u.test(after) ? ', ' : ' ',
  ),
  rule(/[*_|•†‡¶^`\\←-⇿─-➿⬀-⯿]/u, ' '),
  rule(/([^\p{L}\p{M}\p{N} ])\1{3,}/u, ([, mark = '']) => mark.repeat(3)),
  rule(/ {2,}/u, ' '),
  rule(/^ | $|\.(?=[,;:])(?<!\.\.)| (?=[.,!?](?: \p{L}|$))(?<!\. )/u, ''),
];
