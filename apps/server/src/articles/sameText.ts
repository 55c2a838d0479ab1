const SHINGLE_LENGTH = 16;

/** Runs of characters rather than words, so that scripts without spaces compare too. */
function shinglesOf(text: string): Set<string> {
  const shingles = new Set<string>();
  for (let start = 0; start + SHINGLE_LENGTH <= text.length; start += 1) {
    // Sampling by content, not by position, picks the same runs in both texts.
    const sampled = (text.charCodeAt(start) + text.charCodeAt(start + 1)) % 4 === 0;
    if (sampled) shingles.add(text.slice(start, start + SHINGLE_LENGTH));
  }
  return shingles;
}

function byLength(first: string, second: string): [shorter: string, longer: string] {
  return first.length <= second.length ? [first, second] : [second, first];
}

/** How much of the shorter text is in the longer one, from 0 to 1. */
export function overlapOf(first: string, second: string): number {
  const [ours, theirs] = [shinglesOf(first), shinglesOf(second)];
  return [...ours].filter((shingle) => theirs.has(shingle)).length / Math.max(1, Math.min(ours.size, theirs.size));
}

function keepsEvery(part: RegExp, first: string, second: string): boolean {
  const [shorter, longer] = byLength(first, second);
  const kept = new Set(longer.match(part));
  return (shorter.match(part) ?? []).every((found) => kept.has(found));
}

/** True for equal texts, and for a story that has gained paragraphs. */
export function isSameOrGrown(first: string, second: string): boolean {
  return keepsEvery(/.+/g, first, second);
}

/** Allows for corrections too. Reports made from one template share as much, but not their figures. */
export function isRevision(first: string, second: string): boolean {
  return keepsEvery(/\d+/g, first, second) && overlapOf(first, second) > 0.8;
}
