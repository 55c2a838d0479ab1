import { rule, type Rule } from '../rewrite';
import { cardinal, ordinal } from './phrases';

const letterValues: Record<string, number> = { I: 1, V: 5, X: 10, L: 50 };

const ROMAN = String.raw`(?=[IVXL])((?:XL|L?X{0,3})(?:IX|IV|V?I{0,3}))\b(?<! )(?!-[A-Za-z]|\.[A-Z]|['’](?:m|d|ve|ll)\b)`;
const RULER =
  'Alexander|Alfonso|Benedict|Carlos|Catherine|Charles|Clement|Constantine|Edward|Elizabeth|Felipe|Ferdinand|Francis|Frederick|George|Gregory|Gustaf|Harald|Henry|Innocent|Ivan|James|John|Leo|Leopold|Louis|Margrethe|Mary|Mehmed|Mohammed|Napoleon|Nicholas|Paul|Peter|Philip|Pius|Rama|Ramesses|Ramses|Richard|Wilhelm|William';
const SERIES =
  'War|Bowl|[Pp]art|[Cc]hapter|[Vv]olume|[Pp]hase|[Ss]tage|[Tt]ype|[Cc]lass|[Gg]rade|[Ll]evel|Act|Book|Episode|Article|Section|Title|Schedule|Division|Mark|Vatican|Fantasy|Saturn';
const reigning =
  /\b(?:King|Queen|Pope|Emperor|Empress|Tsar|Czar|Kaiser|Sultan|Pharaoh|reign of) (?:[A-Z][a-z]+ ){1,2}$/;

function valueOf(roman: string): number {
  const values = Array.from(roman, (letter) => letterValues[letter] ?? 0);
  return values.reduce((sum, value, index) => sum + (value < (values[index + 1] ?? 0) ? -value : value), 0);
}

/** A single letter may be the pronoun or an initial, as in "the part I like" and "John V. Smith". */
export const romanNumeralRules: Rule[] = [
  rule(/\bWW ?(II?|[12])\b/u, ([, war]) => `World War ${war === 'I' || war === '1' ? 'one' : 'two'}`),
  rule(String.raw`(?<=\b(?:${SERIES}) )${ROMAN}`, ([roman], { before, after }) => {
    const isDoubtful =
      roman === 'I'
        ? !/(?:World War|Part|Phase|Act|Title|Division|Schedule|Article) $/.test(before)
        : /^[XL]$/.test(roman);
    return isDoubtful || (roman.length === 1 && /^\. [A-Z]/.test(after) && !before.endsWith('War '))
      ? undefined
      : cardinal(String(valueOf(roman)));
  }),
  rule(String.raw`(?<=\b(?:${RULER}) )${ROMAN}`, ([roman], { before, after }) => {
    const isNumeral =
      roman.length > 1 ||
      reigning.test(before) ||
      (roman === 'I' ? /^(?: of|['’]s|\.?$)/ : /^(?!\. | [A-Z])/).test(after);
    return isNumeral && roman !== 'L' ? `the ${ordinal(valueOf(roman))}` : undefined;
  }),
  rule(/(?<=\b[A-Z][a-z]{1,20} )(?:II|III|VII|VIII)\b/u, ([roman], { before }) => {
    const isHeir = new RegExp(String.raw`\b(?:${RULER}|Robert|Thomas|Joseph|[A-Z]\.) [A-Z][a-z]+ $`).test(before);
    return isHeir || reigning.test(before) ? `the ${ordinal(valueOf(roman))}` : cardinal(String(valueOf(roman)));
  }),
];
