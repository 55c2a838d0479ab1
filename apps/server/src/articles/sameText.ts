const SHINGLE_LENGTH = 16;
const SHARED_ENOUGH = 0.8;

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

/** True for two readings of one article, even with a correction or a changed line between them. */
export function isSubstantiallySame(first: string, second: string): boolean {
  if (first === second) return true;
  const [ours, theirs] = [shinglesOf(first), shinglesOf(second)];
  const shared = [...ours].filter((shingle) => theirs.has(shingle)).length;
  return shared > SHARED_ENOUGH * Math.max(ours.size, theirs.size);
}
