const segmenter = new Intl.Segmenter('und', { granularity: 'word' });

// The segmenter's time grows with the square of its input, so it is given short runs only.
const runs = /[^\s。、，]{1,500}/gu;
const plainWord = /^[("“‘«]?[A-Za-zÀ-ÖØ-öø-žА-я]+[.,;:!?)"”’»]*$/;

/** Counts words in any script. It stops as soon as the count has passed `limit`. */
export function countWords(text: string, limit = Infinity): number {
  let count = 0;
  for (const [run] of text.matchAll(runs)) {
    if (plainWord.test(run)) count += 1;
    else for (const { isWordLike } of segmenter.segment(run)) count += Number(isWordLike);
    if (count > limit) break;
  }
  return count;
}
