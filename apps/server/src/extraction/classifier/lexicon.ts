import { remembering } from '../page/names';
import type { Passage, Region } from '../page/passage';
import type { Layout } from './layout';

/** How much each word speaks for a passage's belonging to the article. */
export type Lexicon = Map<string, number>;

/** There is one lexicon for what a passage says, and one for what the elements around it are called. */
export interface ByLexicon<Value> {
  wording: Value;
  naming: Value;
}

const ENDS = { opening: 200, closing: 60 };
const MAX_WRAPPERS = 12;

function wordsOf({ text }: Passage): string[] {
  const ends =
    text.length > ENDS.opening + ENDS.closing ? `${text.slice(0, ENDS.opening)} ${text.slice(-ENDS.closing)}` : text;
  const words = ends.toLowerCase().match(/[\p{L}\p{M}]+/gu) ?? [];
  return [...new Set(words), `^${words[0] ?? ''}`];
}

/** Makes the reader of the words that each lexicon is asked about. Wrappers of most of the page say nothing of one passage. */
export function termReader({ shareIn }: Layout): (passage: Passage) => ByLexicon<string[]> {
  const split = remembering((names) => names.split(' ').filter(({ length }) => length > 1));
  return (passage) => {
    const names = new Set(split(passage.inlineNames));
    let region: Region | undefined = passage.region;
    for (let count = 0; region && count < MAX_WRAPPERS && shareIn(region) < 0.5; count += 1, region = region.parent) {
      names.add(`<${region.tag}`);
      for (const name of split(region.names)) names.add(name);
    }
    return { wording: wordsOf(passage), naming: [...names] };
  };
}

export function weigh(lexicon: Lexicon, terms: string[]): number {
  return terms.reduce((sum, term) => sum + (lexicon.get(term) ?? 0), 0) / Math.sqrt(terms.length + 1);
}
