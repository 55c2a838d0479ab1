import { createRequire } from 'node:module';
import { remember } from './remember';

const loadLexicon = remember(
  () => createRequire(import.meta.url)('wink-lexicon/src/lexicon.js') as Record<string, string[] | undefined>,
);

/**
 * The parts of speech that a common English word can be, commonest first, as Penn Treebank tags: NN is a noun, NNS a
 * plural, NNP a name, JJ an adjective, RB an adverb, VB a verb, VBZ its form in -s, and VBD and VBN its past forms.
 */
export function tagsOf(word: string): string[] | undefined {
  return loadLexicon()[word.toLowerCase()];
}

const endings: [RegExp, string][] = [
  [/ly$/, 'RB'],
  [/ed$/, 'VBN'],
  [/ing$/, 'VBG'],
  [/(?:ous|al|ic|ive|ble|ful|less|ary|ish)$/, 'JJ'],
  [/[^su]s$/, 'NNS'],
];

/** A rarer word is judged by its ending. */
export function likeliestTag(word: string): string {
  if (/^(?:police|staff)$/.test(word)) return 'NNS';
  return tagsOf(word)?.[0] ?? endings.find(([ending]) => ending.test(word))?.[1] ?? 'NN';
}
