/** Counted from when a thread takes the page up, so waiting in line costs nothing. */
export const READING_DEADLINE_MS = 10_000;
export const READING_HEAP_MB = 256;
/** Browsers stop nesting elements at the same depth. */
export const MAX_NESTING = 512;
export const MAX_ELEMENTS = 150_000;
/** The work of walking a page, in which an element counts once for each element around it. */
export const MAX_TREE_STEPS = 4_000_000;
/** Paragraphs, list items and other lines on the whole page. */
export const MAX_PASSAGES = 25_000;
/** What one tag may have, and how many a whole page may have beyond that, as when a stray quote breaks a tag. */
export const USUAL_ATTRIBUTES = 64;
export const MAX_SURPLUS_ATTRIBUTES = 1500;
/** In a row, on one letter. */
export const MAX_COMBINING_MARKS = 100;
/** Characters of text on the whole page, spaces aside. */
export const MAX_TEXT_LENGTH = 1_200_000;
export const MIN_WORDS = 50;
export const MAX_WORDS = 100_000;
