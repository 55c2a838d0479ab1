const RUN_LENGTH = 4;
const word =
  /[\p{sc=Han}\p{sc=Hiragana}\p{sc=Katakana}]|(?:(?![\p{sc=Han}\p{sc=Hiragana}\p{sc=Katakana}])[\p{L}\p{M}\p{N}])+/gu;

/** Each Chinese or Japanese character counts as a word. */
export function wordsIn(text: string): string[] {
  return (
    text
      .normalize('NFKC')
      .replace(/\p{Cf}/gu, '')
      .toLowerCase()
      .match(word) ?? []
  );
}

/** Every run of four words, by which a text is recognised in another. */
export function runsOf(words: string[]): string[] {
  return words.slice(RUN_LENGTH - 1).map((_, from) => words.slice(from, from + RUN_LENGTH).join(' '));
}

export function shareAmong(runs: string[], known: Set<string>): number {
  return runs.filter((run) => known.has(run)).length / (runs.length || 1);
}
