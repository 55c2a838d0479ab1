/** Word edges for every alphabet; `\b` knows only ASCII. */
export const WORD_START = String.raw`(?<![\p{Lu}\p{Ll}\d])`;
export const WORD_END = String.raw`(?![\p{Lu}\p{Ll}\d])`;

/** A number starts or ends here, and is no piece of a longer one such as "1.2.3", "1-2-3" or "1/2/3". */
export const NUMBER_START = String.raw`(?<![A-Za-z\d]|\d[.,:/–-])`;
export const NUMBER_END = String.raw`(?!\d|[.,:/–-]\d)`;

const SENTENCE_END = String.raw`["'”’»)\]]{0,4}$`;

/** An abbreviation's full stop, which would make a voice pause. It stays where it also ends the sentence. */
export const INNER_STOP = String.raw`\.(?!\.|${SENTENCE_END})`;
