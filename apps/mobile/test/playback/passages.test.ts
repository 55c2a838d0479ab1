import fc from 'fast-check';
import { indexOfPassage, sentencesIn, toPassages, toStretches } from '../../src/components/ReadAlong/passages';
import { formatClock, speakClock } from '../../src/utils/clock';

const paragraph = (text, bold = []) => ({ kind: 'paragraph', text, bold });
const textOf = ({ source, from, to }) => source.text.slice(from, to);
const joined = (runs) => runs.map(({ text }) => text).join('');

const orderedRanges = (length) =>
  fc
    .uniqueArray(fc.nat(length), { maxLength: 12 })
    .map((offsets) =>
      offsets.sort((a, b) => a - b).flatMap((to, index) => (index % 2 ? [{ from: offsets[index - 1], to }] : [])),
    );

const markedText = fc
  .tuple(fc.string({ unit: 'grapheme', minLength: 1 }), fc.constantFrom(1, 20, 900))
  .map(([piece, times]) => piece.repeat(times))
  .chain((text) =>
    fc.record({ text: fc.constant(text), bold: orderedRanges(text.length), spoken: orderedRanges(text.length) }),
  );

describe('the read-along text', () => {
  it('shows every character once, with each sentence and bold run in its place', () => {
    const property = fc.property(markedText, ({ text, bold, spoken }) => {
      const sentences = spoken.map((range) => ({ block: 0, ...range }));
      const passages = toPassages('Title', [paragraph(text, bold)]);
      const stretches = passages.slice(1).flatMap((passage) => toStretches(passage, sentencesIn(passage, sentences)));
      const runs = stretches.flatMap((stretch) => stretch.runs);

      expect(joined(runs)).toBe(text);
      expect(joined(runs.filter((run) => run.bold))).toBe(bold.map(({ from, to }) => text.slice(from, to)).join(''));
      for (const sentence of sentences) {
        const own = stretches.filter((stretch) => stretch.sentence === sentence).flatMap((stretch) => stretch.runs);
        expect(joined(own)).toBe(text.slice(sentence.from, sentence.to));
        expect(sentencesIn(passages[indexOfPassage(passages, sentence)], sentences)).toContain(sentence);
      }
    });
    fc.assert(property, { seed: 7 });
  });

  it.each([
    ['after a sentence', 'The tide came in. ', /\. $/],
    ['after a Japanese sentence', '潮が満ちてきた。', /。$/],
    ['between words', 'tideway ', / $/],
    ['between characters', 'a𠮷𠮷𠮷', /(a|𠮷)$/],
  ])('breaks a text with no paragraphs %s', (_, piece, ending) => {
    const parts = toPassages('Title', [paragraph(piece.repeat(2000))])
      .slice(1)
      .map(textOf);
    expect(parts.length).toBeGreaterThan(4);
    for (const part of parts) expect(part).toMatch(ending);
  });
});

it.each([
  [0, '0:00', '0 seconds'],
  [61.9, '1:01', '1 minute 1 second'],
  [3787, '1:03:07', '1 hour 3 minutes 7 seconds'],
  [-1, '0:00', '0 seconds'],
])('shows %d seconds as %s', (seconds, shown, spoken) => {
  expect([formatClock(seconds), speakClock(seconds)]).toEqual([shown, spoken]);
});
