const LETTER_WIDTH = 17;
const LONGEST_AT_FULL_SIZE = 50;
const SMALLEST = 0.68;

// Latin, Greek and Cyrillic. Other scripts have short words, or break anywhere.
const WORD = /[a-z\u00c0-\u052f]+/gi;

/** How far to shrink the display type for a long title, or for a word that would be broken at this width. */
export function headlineScale(title: string, width: number): number {
  const longestWord = Math.max(1, ...(title.match(WORD) ?? []).map(({ length }) => length));
  return Math.max(
    SMALLEST,
    Math.min(1, Math.sqrt(LONGEST_AT_FULL_SIZE / title.length), width / (longestWord * LETTER_WIDTH)),
  );
}
