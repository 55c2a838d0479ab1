import { Refusal } from '@earmark/contract';
import { extractArticle } from '../../apps/server/src/extraction/article/extractArticle';
import type { Classifier } from '../../apps/server/src/extraction/classifier/classify';
import { parsePage } from '../../apps/server/src/extraction/page/parsePage';
import type { MarkedPage } from './markedPages';
import { runsOf, shareAmong, wordsIn } from './words';

export interface Accuracy {
  set: string;
  f1: number;
  /** No paragraph is lost. */
  whole: boolean;
  /** Whole, and with hardly a stray word. */
  flawless: boolean;
  refused: boolean;
}

const MIN_PARAGRAPH_WORDS = 12;
const MAX_STRAY_WORDS = 15;

function heardWords({ html, url }: MarkedPage, classifier: Classifier): string[] {
  try {
    return extractArticle(parsePage(html), url, classifier).blocks.flatMap(({ text }) => wordsIn(text));
  } catch (error) {
    if (error instanceof Refusal) return [];
    throw error;
  }
}

function countShared(words: string[], others: string[]): number {
  const left = new Map<string, number>();
  for (const word of others) left.set(word, (left.get(word) ?? 0) + 1);
  return words.filter((word) => (left.set(word, (left.get(word) ?? 0) - 1).get(word) ?? 0) >= 0).length;
}

export function measureAccuracy(page: MarkedPage, classifier: Classifier): Accuracy {
  const heard = heardWords(page, classifier);
  const paragraphs = page.paragraphs.map(wordsIn);
  const wanted = paragraphs.flat();
  const found = countShared(heard, wanted);
  const stray = heard.length - countShared(heard, [...wanted, ...page.optional.flatMap(wordsIn)]);
  const runs = new Set(runsOf(heard));
  const whole = paragraphs.every(
    (words) => words.length < MIN_PARAGRAPH_WORDS || shareAmong(runsOf(words), runs) >= 0.5,
  );
  return {
    set: page.set,
    f1: (2 * found) / (found + stray + wanted.length),
    whole,
    flawless: whole && stray <= MAX_STRAY_WORDS,
    refused: heard.length === 0,
  };
}

/** A table with a row for each set of pages. */
export function summarise(results: Accuracy[]): Record<string, unknown>[] {
  return [...new Set(results.map(({ set }) => set))].map((set) => {
    const own = results.filter((result) => result.set === set);
    const sum = (key: Exclude<keyof Accuracy, 'set'>): number =>
      own.reduce((total, result) => total + Number(result[key]), 0);
    const mean = (key: Exclude<keyof Accuracy, 'set'>): number => Number((sum(key) / own.length).toFixed(3));
    return {
      set,
      pages: own.length,
      f1: mean('f1'),
      whole: mean('whole'),
      flawless: mean('flawless'),
      refused: sum('refused'),
    };
  });
}
