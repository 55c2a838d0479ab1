import { tagsOf } from '../../lexicon';
import { ROMAN, seldomNumeral, valueOfRoman } from '../../numbers/roman';
import { rule, type Rule } from '../rewrite';
import { cardinal, ordinal } from './phrases';

const NUMERAL = String.raw`${ROMAN}\b(?!-[A-Za-z]|\.[A-Z]|['’](?:m|d|ve|ll)\b)`;
const RULER =
  'Alexander|Alfonso|Benedict|Carlos|Catherine|Charles|Clement|Constantine|Edward|Elizabeth|Felipe|Ferdinand|Francis|Frederick|George|Gregory|Gustaf|Harald|Henry|Innocent|Ivan|James|John|Leo|Leopold|Louis|Margrethe|Mary|Mehmed|Mohammed|Napoleon|Nicholas|Paul|Peter|Philip|Pius|Rama|Ramesses|Ramses|Richard|Wilhelm|William';
const SERIES =
  '[Ww]ar|Bowl|[Pp]art|[Cc]hapter|[Vv]olume|[Pp]hase|[Ss]tage|[Tt]ype|[Cc]lass|[Gg]rade|[Ll]evel|Act|Book|Episode|Article|Section|Title|Schedule|Division|Mark|Vatican|Fantasy|Saturn';
const reigning =
  /\b(?:King|Queen|Pope|Emperor|Empress|Tsar|Czar|Kaiser|Sultan|Pharaoh|reign of) (?:[A-Z][a-z]+ ){1,2}$/;
const heir = new RegExp(String.raw`\b(?:${RULER}|Robert|Thomas|Joseph|[A-Z]\.) [A-Z][a-z]+ $`);

/** A single letter may be the pronoun or an initial, as in "the part I like" and "John V. Smith". */
export const romanNumeralRules: Rule[] = [
  rule(/\bWW ?(II?|[12])\b/u, ([, war]) => `World War ${war === 'I' || war === '1' ? 'one' : 'two'}`),
  rule(String.raw`(?=[IVXL])(?<=\b(?:${SERIES}) )${NUMERAL}`, ([roman], { before, after }) => {
    const isDoubtful =
      roman === 'I'
        ? !/(?:[Ww]orld [Ww]ar|Part|Phase|Act|Title|Division|Schedule|Article) $/.test(before)
        : /^[XL]$/.test(roman);
    return isDoubtful || (roman.length === 1 && /^\. [A-Z]/.test(after) && !before.endsWith('War '))
      ? undefined
      : cardinal(String(valueOfRoman(roman)));
  }),
  rule(String.raw`(?=[IVXL])(?<=\b(?:${RULER}) )${NUMERAL}`, ([roman], { before, after }) => {
    const isNumeral =
      roman.length > 1 ||
      reigning.test(before) ||
      (roman === 'I' ? /^(?: of|['’]s|\.?$)/ : /^(?!\. | [A-Z])/).test(after);
    return isNumeral && roman !== 'L' ? `the ${ordinal(valueOfRoman(roman))}` : undefined;
  }),
  rule(String.raw`\b(?=[A-Z]{2})${ROMAN}\b`, ([roman], { before, after }) => {
    if (heir.test(before) || reigning.test(before)) return `the ${ordinal(valueOfRoman(roman))}`;
    // "Rocky IV" and the heading "IV. Results", but "an IV drip".
    const name = /\b[A-Z]\w+(?= $)/.exec(before)?.[0];
    const isNumbered = name
      ? /^(?:NN|$)/.test(tagsOf(name)?.[0] ?? '')
      : /^\(?$/.test(before) && /^(?:[.):]|$)/.test(after);
    const isLetters = seldomNumeral.test(roman) || (/^(?:IV|XX)$/.test(roman) && !isNumbered);
    return isLetters ? undefined : String(valueOfRoman(roman));
  }),
  // Items of a list, and pages of a preface.
  rule(/\b(?=[ivx]{2})(?!xx+\b)x{0,3}(?:i[vx]|v?i{0,3})\b(?<=[ivx])/u, ([small], { before, after }) =>
    /^(?:iv|vi|xi)$/.test(small) && !/^[.)]/.test(after) && !/(?:page|p\.) $/.test(before)
      ? small.toUpperCase()
      : String(valueOfRoman(small.toUpperCase())),
  ),
];
