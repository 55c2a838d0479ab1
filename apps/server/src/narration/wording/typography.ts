import anyAscii from 'any-ascii';
import { rule, type Rule } from './rewrite';

/** Run first, so that later rules meet one spelling of each digit, letter and space. */
export const typographyRules: Rule[] = [
  rule(/(?![©↔])[\p{Extended_Pictographic}\p{Emoji_Modifier}\p{Regional_Indicator}]/u, ' '),
  rule(/(?!\s)[\p{C}\p{Variation_Selector}\p{Me}\ufffc\ufffd]/u, ''),
  // Ligatures, subscripts, Roman numerals, enclosed letters, squared units, and full-width and mathematical letters and digits.
  rule(
    /[ﬀ-ﬆ₀-₎Ⅰ-ⅿⒶ-ⓩ㈀-㏿₨＄％＆＋－／＜＝＞０-９＠-Ｚａ-ｚ￡￥￦\u{1d400}-\u{1d7ff}]|(?<=[０-９])[．，](?=[０-９])/u,
    ([character]) => character.normalize('NFKC'),
  ),
  rule(/.[\u0300-\u036f]{1,3}/u, ([letter]) => letter.normalize('NFC')),
  rule(/[^\P{Nd}0-9]/u, ([digit]) => anyAscii(digit)),
  rule(/[٫٬]/u, ([mark]) => (mark === '٫' ? '.' : ',')),
  rule(/[ｦ-ﾟ\ufb50-\ufefc\u1100-\u11ff]+/u, ([letters]) => letters.normalize('NFKC')),
  rule(/[①-⒛]/u, ([enclosed]) => ` ${enclosed.normalize('NFKC').replace(/\D/g, '')}, `),
  rule(
    /[¼-¾⅐-⅞]|[⁰¹²³⁴-⁹]+⁄/u,
    ([fraction], { before }) => (/\d$/.test(before) ? ' ' : '') + fraction.normalize('NFKC'),
  ),
  rule(/[\u2010-\u2012]/u, '-'),
  // The dollar signs around a formula in TeX.
  rule(/\$(?<![\w$].)\$?([A-Za-z\\](?:[^$]{0,80}[^$ ])?)\$\$?(?!\w)/u, ([, formula]) => formula),
  rule(/\s{2,}|[^\S ]/u, ' '),
  rule(/ ?(?:\.(?: ?\.){2,}|[…⋯]+|[。・]{3,})/u, (_, { after }) => (/^[\p{L}\d]/u.test(after) ? '… ' : '…')),
];

// A voice would name any other mark or symbol by its script or its code.
const PUNCTUATION = '¡¿«»·\u037e\u0387–—‘’‚“”„‹›…،؛؟।॥、。〈-】・！（），．：；？';
const SPOKEN_SIGNS = '¢£¥€₹₩§°×∂√∛∝∞∫∴≈≡';

/** Run last: ornaments are not spoken, and those that divide the text become a pause. */
export const ornamentRules: Rule[] = [
  rule(/ ?[|•→] ?| [·/] /u, (_, { before, after }) =>
    /[\p{L}\p{M})]$/u.test(before) && /^\p{L}/u.test(after) ? ', ' : ' ',
  ),
  rule(
    / -{1,3} |(?<=[\p{L}.,?"”’]) ?-{2,3} ?(?=[\p{L}"“‘])| [-–](?=\p{L}{2}(?<!\b(?:und|oder|en|of|og|och|ja) ...))/u,
    ' – ',
  ),
  // The hyphen that closes an aside, as Spanish writes it.
  rule(/[-–](?<= – [^–]{1,200}\p{L}.)(?=[ ,.])/u, ' –'),
  rule(/\/(?:(?<=\p{L}.)(?=\p{L})|-(?!\p{L}))/u, ' '),
  rule(/[—―─]{2,}|―/u, '—'),
  // Raised numbers that were no power or unit point to footnotes.
  rule(/[⁰¹²³⁴-⁹]+/u, ''),
  rule(String.raw`[*_|^\x60\\~#]|[^ -~\p{L}\p{M}${PUNCTUATION}${SPOKEN_SIGNS}]`, ' '),
  rule(/([^\p{L}\p{M}\p{N} ])\1{3,}/u, ([, mark = '']) => mark.repeat(3)),
  rule(/ {2,}/u, ' '),
  rule(/^ | $|\.(?=[,;:])(?<!\.\.)| (?=[.,!?](?: \p{L}|$))(?<!\. )/u, ''),
];
