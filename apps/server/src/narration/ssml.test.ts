import { languages, TITLE_BLOCK } from '@earmark/contract';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { readSsml } from './readSsml';
import { writeSsml } from './writeSsml';

const paragraph = (text, bold = []) => ({ kind: 'paragraph', text, bold });
const narrate = (blocks, language = 'en') => readSsml(writeSsml({ title: '', blocks, language }));
const textOf = ({ runs }) => runs.map(({ text }) => text).join('');
const chunksOf = (ssml) => ssml.match(/<p>.*?<\/p>/gs) ?? [];

/** Narrates a paragraph whose bold part is in braces, and shows the emphasis the same way. */
function emphasised(marked, language = 'en') {
  const bold = { from: marked.indexOf('{'), to: marked.indexOf('}') - 1 };
  return narrate([paragraph(marked.replace(/[{}]/g, ''), [bold])], language).map(({ runs }) =>
    runs.map((run) => (run.emphasised ? `{${run.text}}` : run.text)).join(''),
  );
}

describe('an article', () => {
  const article = {
    title: 'Tides',
    language: 'en',
    blocks: [
      { kind: 'heading', text: 'The cost', bold: [] },
      paragraph('It cost $5. Few paid.', [{ from: 12, to: 15 }]),
    ],
  };

  it('is SSML with emphasis on headings and bold, 600 ms after a heading and 400 ms after a paragraph', () => {
    expect(writeSsml(article)).toBe(
      '<speak version="1.1" xmlns="http://www.w3.org/2001/10/synthesis" xml:lang="en">\n<p>' +
        '<s><mark name="-1:0:5"/><emphasis>Tides</emphasis></s><break time="600ms"/>' +
        '<s><mark name="0:0:8"/><emphasis>The cost</emphasis></s><break time="600ms"/>' +
        '<s><mark name="1:0:11"/>It cost five dollars.</s>' +
        '<s><mark name="1:12:21"/><emphasis>Few</emphasis> paid.</s><break time="400ms"/>' +
        '</p>\n</speak>',
    );
  });

  it('reads back as utterances whose places point into the unchanged text', () => {
    expect(readSsml(writeSsml(article)).map((said) => [textOf(said), said.place, said.breakMs])).toEqual([
      ['Tides', { block: TITLE_BLOCK, from: 0, to: 5 }, 600],
      ['The cost', { block: 0, from: 0, to: 8 }, 600],
      ['It cost five dollars.', { block: 1, from: 0, to: 11 }, 0],
      ['Few paid.', { block: 1, from: 12, to: 21 }, 400],
    ]);
  });

  it("names its site after the title, as part of the title's sentence, unless the title does", () => {
    const opening = (siteName) =>
      readSsml(writeSsml({ ...article, blocks: [], siteName })).map((said) => [
        textOf(said),
        said.place.to,
        said.breakMs,
      ]);
    expect(opening('Coast News')).toEqual([
      ['Tides', 5, 250],
      ['Coast News', 5, 600],
    ]);
    expect(opening('Tides')).toEqual([['Tides', 5, 600]]);
  });

  it('is refused when its stored SSML is cut short', () => {
    expect(() => readSsml(writeSsml(article).slice(0, -20))).toThrow();
  });

  it('skips a block that has nothing to say', () => {
    expect(narrate([paragraph('* * *'), paragraph('After.')]).map(({ place }) => place.block)).toEqual([1]);
  });
});

describe('emphasis', () => {
  it.each([
    ['In 1999 it was {very cold}, they say.', ['In nineteen ninety-nine it was {very cold,} they say.']],
    ['It cost ${5} million then.', ['It cost {five million dollars} then.']],
    ['That is {un}fair now.', ['That is {unfair} now.']],
    ['“{Never}!”', ['{“Never!”}']],
    ['Do {not go. Stay} here.', ['Do {not go.}', '{Stay} here.']],
    ['Yes{,} no.', ['Yes, no.']],
  ])('%s', (marked, expected) => expect(emphasised(marked)).toEqual(expected));

  it('goes by characters where words have no spaces', () => {
    expect(emphasised('这是{重要}的事。', 'zh')).toEqual(['这是{重要}的事。']);
  });
});

describe('chunks', () => {
  it('end at sentence boundaries, also when a sentence is several utterances', () => {
    const sentence = `Rain fell${', and then more rain fell'.repeat(20)}. `;
    const chunks = chunksOf(writeSsml({ title: '', language: 'en', blocks: [paragraph(sentence.repeat(40))] }));

    expect(chunks.length).toBeGreaterThan(4);
    for (const chunk of chunks) expect(chunk).toMatch(/\.<\/s>(<break [^>]+>)?<\/p>$/);
  });

  it('divide a sentence that is longer than a chunk and lose none of it', () => {
    const text = 'on and on '.repeat(1500).trim();
    const ssml = writeSsml({ title: '', language: 'en', blocks: [paragraph(text)] });

    expect(Math.max(...chunksOf(ssml).map(({ length }) => length))).toBeLessThanOrEqual(4500);
    expect(readSsml(ssml).map(textOf).join(' ')).toBe(text);
  });
});

describe('for any text', () => {
  const language = fc.constantFrom(...languages);
  const textFrom = (piece, maxLength) => fc.array(piece, { maxLength, size: 'max' }).map((pieces) => pieces.join(''));
  const withBold = (text) =>
    fc.uniqueArray(fc.nat(text.length), { maxLength: Math.min(text.length, 80), size: 'max' }).map((offsets) => {
      const edges = offsets.toSorted((first, second) => first - second);
      return paragraph(
        text,
        edges.flatMap((to, index) => (index % 2 ? [{ from: edges[index - 1], to }] : [])),
      );
    });

  it('no word is lost, added or moved', () => {
    const piece = fc.constantFrom('river ', 'Stone ', 'they live ', 'long'.repeat(40), ', ', '. ', '。', '—', '“');
    const letters = (text) => text.replace(/\P{L}/gu, '');
    fc.assert(
      fc.property(textFrom(piece, 200).chain(withBold), language, (block, language) => {
        expect(letters(narrate([block], language).map(textOf).join(''))).toBe(letters(block.text));
      }),
      { seed: 1 },
    );
  });

  it('the SSML is well-formed, the limits hold and nothing is punctuation alone', () => {
    const awkward = fc.constantFrom(
      '$777,777.77 ',
      '&<'.repeat(90),
      'WWWWWW US '.repeat(40),
      '?!'.repeat(200),
      '\ud800',
      '\0',
      '\uffff',
      '. ',
      ' ',
    );
    const piece = fc.oneof(fc.string({ unit: 'binary' }), fc.string({ unit: 'grapheme' }), fc.string(), awkward);
    fc.assert(
      fc.property(textFrom(piece, 120).chain(withBold), language, (block, language) => {
        const ssml = writeSsml({ title: block.text, blocks: [block], language });

        for (const chunk of chunksOf(ssml)) expect(chunk.length).toBeLessThanOrEqual(4500);
        for (const utterance of readSsml(ssml)) {
          expect(textOf(utterance).length).toBeLessThanOrEqual(['zh', 'ja', 'ko'].includes(language) ? 120 : 300);
          expect(textOf(utterance)).toMatch(/[\p{L}\p{N}]/u);
        }
      }),
      { seed: 2 },
    );
  });

  it('what looks like markup is spoken as text', () => {
    const markup = fc.constantFrom(
      '<break time="long"/>',
      '</s>',
      '</speak>',
      '<emphasis>',
      '&amp;',
      '<!--',
      ']]>',
      'so',
    );
    fc.assert(
      fc.property(textFrom(markup, 12), (tags) => {
        const text = `Type ${tags}here`;
        expect(narrate([paragraph(text)])).toEqual([
          { place: { block: 0, from: 0, to: text.length }, runs: [{ text, emphasised: false }], breakMs: 400 },
        ]);
      }),
      { seed: 4 },
    );
  });
});
