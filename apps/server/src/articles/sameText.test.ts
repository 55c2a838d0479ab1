import fc from 'fast-check';
import { expect, it } from 'vitest';
import { isRevision, isSameOrGrown } from './sameText';

const word = fc.noBias(fc.stringMatching(/^[a-z]{3,9}$/));
const words = fc.noBias(fc.array(word, { minLength: 300, maxLength: 400 }));
const seeded = { seed: 4, numRuns: 30 };

it('takes an article with a corrected word and an added line for the same', () => {
  const property = fc.property(words, fc.nat(299), (article, place) => {
    const updated = ['Updated at noon.', ...article.with(place, 'corrected')];
    expect(isRevision(article.join(' '), updated.join(' '))).toBe(true);
  });
  fc.assert(property, seeded);
});

it('tells apart articles that share only half their text', () => {
  const property = fc.property(words, words, words, (shared, first, second) => {
    expect(isRevision([...first, ...shared].join(' '), [...second, ...shared].join(' '))).toBe(false);
  });
  fc.assert(property, seeded);
});

it('knows a story that has grown, and tells apart two reports from one template', () => {
  const property = fc.property(words, words, (opening, addition) => {
    const story = opening.join(' ');
    expect(isSameOrGrown(`${addition.join(' ')}\n\n${story}`, story)).toBe(true);

    const reports = [`${story}\n\nThe river stood at 31 cm.`, `${story}\n\nThe river stood at 48 cm.`];
    expect([isSameOrGrown(...reports), isRevision(...reports)]).toEqual([false, false]);
  });
  fc.assert(property, seeded);
});
