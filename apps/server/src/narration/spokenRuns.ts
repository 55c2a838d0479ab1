import type { SpokenRun } from './utterance';
import { BOLD, type Script } from './wording/rewrite';

const UNSPACED = String.raw`[\p{sc=Han}\p{sc=Hiragana}\p{sc=Katakana}]`;
const LETTERS = String.raw`\p{L}\p{M}\p{N}`;
const wordAndGap = new RegExp(
  String.raw`([^\p{L}\p{N}]*(${UNSPACED}|(?:(?!${UNSPACED})[${LETTERS}]['’]?)+)[^${LETTERS} ]*)([^\p{L}\p{N}]*)`,
  'dgu',
);

/** Emphasis takes whole words along with their punctuation, so no run is part of a word or punctuation alone. */
export function toSpokenRuns({ text, weights }: Script): SpokenRun[] {
  if (!weights.includes(BOLD)) return [{ text, emphasised: false }];

  const runs: SpokenRun[] = [];
  let gapBefore = '';
  for (const match of text.matchAll(wordAndGap)) {
    const [, word = '', , gap = ''] = match;
    const emphasised = weights.slice(...(match.indices?.[2] ?? [])).includes(BOLD);
    const previous = runs.at(-1);
    if (previous?.emphasised === emphasised) previous.text += gapBefore + word;
    else if (previous && emphasised) {
      previous.text += gapBefore;
      runs.push({ text: word, emphasised });
    } else runs.push({ text: gapBefore + word, emphasised });
    gapBefore = gap;
  }
  return runs.map((run, index) => (index === runs.length - 1 ? { ...run, text: run.text + gapBefore } : run));
}
