import type { Passage } from '../page/passage';
import { endsSentence } from '../page/text';

const LABEL_SIZE = 30;
const MIN_VERSE_SIZE = 15;
const MIN_STANDFIRST_SIZE = 100;

/** How much of a passage is running text. Links, headings and short labels are not. */
export function proseIn({ size, linked, text, kind }: Passage): number {
  if (linked > 0.7 || kind === 'heading') return 0;
  const unlinked = size * (1 - linked);
  // Unpunctuated lines count a little, or a poem would count for nothing.
  return endsSentence(text)
    ? unlinked
    : Math.max(size > MIN_VERSE_SIZE ? unlinked * 0.15 : 0, (unlinked - LABEL_SIZE) * 0.6);
}

/** Many sites mark up the introduction below the headline as a heading. */
export function isStandfirst({ kind, size, text }: Passage): boolean {
  return kind === 'heading' && size >= MIN_STANDFIRST_SIZE && endsSentence(text);
}

export function totalSize(passages: Passage[]): number {
  return passages.reduce((sum, { size }) => sum + size, 0);
}
