import type { SpokenRun } from '../../narration/utterance';

const BRISK_LETTERS_PER_SEC = 19;
const SYLLABIC = /[\p{Script=Han}\p{Script=Hiragana}\p{Script=Katakana}\p{Script=Hangul}]/gu;
const EXTRA_LETTERS_PER_SYLLABLE = 1.5;

/** A low guess at how long the runs take to say, for planning before they are spoken. */
export function shortestSpokenSec(runs: SpokenRun[]): number {
  const text = runs.map((run) => run.text).join('');
  const syllables = text.match(SYLLABIC)?.length ?? 0;
  return (text.length + syllables * EXTRA_LETTERS_PER_SYLLABLE) / BRISK_LETTERS_PER_SEC;
}
