import fc from 'fast-check';
import { expect, it } from 'vitest';
import { isSubstantiallySame } from './sameText';

const word = fc.noBias(fc.stringMatching(/^[a-z]{3,9}$/));
const words = fc.noBias(fc.array(word, { minLength: 300, maxLength: 400 }));
const seeded = { seed: 4, numRuns: 30 };

it('takes an article with a corrected word and an added line for the same', () => {
  const property = fc.property(words, fc.nat(299), (article, place) => {
    const updated = ['Updated at noon.', ...article.with(place, 'corrected')];
    expect(isSubstantiallySame(article.join(' '), updated.join(' '))).toBe(true);
  });
  fc.assert(property, seeded);
});

it('tells apart articles that share only half their text, and an article from its opening', () => {
  const property = fc.property(words, words, words, (shared, first, second) => {
    expect(isSubstantiallySame([...first, ...shared].join(' '), [...second, ...shared].join(' '))).toBe(false);
    expect(isSubstantiallySame(first.join(' '), first.slice(0, 100).join(' '))).toBe(false);
  });
  fc.assert(property, seeded);
});
