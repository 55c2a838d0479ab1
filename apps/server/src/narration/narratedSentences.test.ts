import fc from 'fast-check';
import { expect, it } from 'vitest';
import { narratedBody, readSentences, sentencePlaces } from './narratedSentences';
import { writeSsml } from './writeSsml';

const ssmlOf = (title: string, texts: string[]) =>
  writeSsml({ title, blocks: texts.map((text) => ({ kind: 'paragraph', text, bold: [] })), language: 'en' });

it('finds the same sentences by their marks as by parsing, whatever the text says', () => {
  const text = fc.string({
    unit: fc.constantFrom('It rained. ', 'and on, '.repeat(30), '<mark name="9:9:9"/>', '<s>', '…'),
  });
  const property = fc.property(text, fc.array(text, { maxLength: 3 }), (title, texts) => {
    const ssml = ssmlOf(title, texts);
    expect(sentencePlaces(ssml)).toEqual(readSentences(ssml).map(([{ place }]) => place));
  });
  fc.assert(property, { seed: 5, numRuns: 40 });
});

it('gives the body as it is said, without the title', () => {
  expect(narratedBody(ssmlOf('Ferry news', ['We had 12 boats.', 'Three sank.'])).trim()).toBe(
    'We had twelve boats. Three sank.',
  );
});
