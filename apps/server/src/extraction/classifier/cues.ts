import type { Passage } from '../page/passage';
import { clutterPhrases } from '../phrases/clutterPhrases';

export type Cue = keyof typeof clutterPhrases;
/** The kinds of stock wording found in a text, one bit each. */
export type Cues = number;

export const allCues = Object.keys(clutterPhrases) as Cue[];
const patterns = Object.values(clutterPhrases);
const MAX_STOCK_SIZE = 500;

export function cues(...list: Cue[]): Cues {
  return list.reduce((set, cue) => set | (1 << allCues.indexOf(cue)), 0);
}

export function cuesIn({ text, size }: Passage): Cues {
  if (size > MAX_STOCK_SIZE) return 0;
  const words = text.toLowerCase();
  return patterns.reduce((set, pattern, bit) => set | (Number(pattern.test(words)) << bit), 0);
}
