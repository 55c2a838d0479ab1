import { MAX_PAGE_BYTES } from '@earmark/contract';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { writeSsml } from '../narration/writeSsml';
import { countWords } from './countWords';
import { MAX_ELEMENTS, MAX_NESTING, MAX_TEXT_LENGTH, MAX_WORDS } from './limits';
import { readPage } from './readPage';
import { page, paragraphs, refusal, story, URL_OF_PAGE } from './test/pages';

const read = (html) => readPage({ url: URL_OF_PAGE, html });
const tenWords = 'The old bridge stood over the river for many years. ';

describe('decoding', () => {
  const said = 'The café’s “toll” was €2.';
  const asWindows1252 = (head) =>
    Buffer.from(page(paragraphs(['The caf\xe9\x92s \x93toll\x94 was \x802.', ...story]), head), 'latin1');
  const unicode = page(paragraphs([said, ...story]));

  it.each([
    ['undeclared UTF-8', { bytes: Buffer.from(unicode) }],
    ['UTF-16 with a byte order mark', { bytes: Buffer.from(`\ufeff${unicode}`, 'utf16le') }],
    ['an encoding named in the page', { bytes: asWindows1252('<meta charset="iso-8859-1">') }],
    ['an encoding named in the header', { bytes: asWindows1252('<meta charset="utf-8">'), charset: 'windows-1252' }],
  ])('reads %s', (_, fetched) => {
    expect(readPage({ url: URL_OF_PAGE, ...fetched }).blocks[0].text).toBe(said);
  });

  it('keeps text that looks like markup as text', () => {
    const article = read(page(paragraphs(['Pike &amp; Reed typed &lt;break time="9s"/&gt; by mistake.', ...story])));
    expect(article.blocks[0].text).toBe('Pike & Reed typed <break time="9s"/> by mistake.');
    expect(writeSsml(article)).not.toContain('<break time="9s"');
  });
});

describe('limits', () => {
  it('accepts 50 words and a 30,000-word long read', () => {
    expect(read(page(`<p>${tenWords.repeat(5)}`)).wordCount).toBe(50);
    expect(read(page(`<p>${tenWords.repeat(6)}`.repeat(500))).wordCount).toBe(30_000);
  });

  it('reads an article beside megabytes of scripts and inlined pictures', () => {
    const bulk = 'A'.repeat(4_000_000);
    const html = page(`<img src="data:image/png;base64,${bulk}">${paragraphs()}`, `<script>${bulk}</script>`);
    expect(read(html).blocks.map(({ text }) => text)).toEqual(story);
  });

  it('reads an article nested almost as deep as allowed', () => {
    expect(read(page('<div>'.repeat(MAX_NESTING - 10) + paragraphs())).blocks).toHaveLength(3);
  });

  it.each([
    ['an empty page', 'UNREADABLE_PAGE', () => ''],
    ['a PDF served as HTML', 'UNREADABLE_PAGE', () => `%PDF-1.7 ${tenWords.repeat(9)}`],
    ['49 words', 'UNREADABLE_PAGE', () => page(`<p>${tenWords.repeat(5).replace('old ', '')}`)],
    ['too many words', 'ARTICLE_TOO_LONG', () => page(`<p>${tenWords.repeat(MAX_WORDS / 10 + 1)}`)],
    ['one endless word', 'ARTICLE_TOO_LONG', () => page(paragraphs([...story, 'a'.repeat(MAX_TEXT_LENGTH)]))],
    ['too many bytes', 'PAGE_TOO_LARGE', () => 'é'.repeat(MAX_PAGE_BYTES / 2 + 1)],
    ['too deep nesting', 'PAGE_TOO_COMPLEX', () => page('<div>'.repeat(MAX_NESTING))],
    ['too many elements', 'PAGE_TOO_COMPLEX', () => page('<br>'.repeat(MAX_ELEMENTS))],
  ])('refuses %s as %s', (_, code, html) => {
    expect(() => read(html())).toThrow(refusal(code));
  });
});

describe('counting words', () => {
  it('agrees with Intl.Segmenter', () => {
    const segmenter = new Intl.Segmenter('und', { granularity: 'word' });
    const piece = fc.constantFrom(
      'oak',
      'été',
      'мост',
      'don’t',
      '3.5',
      '新しい橋',
      '图书馆',
      'جسر',
      ' ',
      ' ',
      '-',
      '.',
      '。',
      '“',
      ')',
    );
    fc.assert(
      fc.property(fc.string({ unit: piece, maxLength: 40 }), (text) => {
        expect(countWords(text)).toBe([...segmenter.segment(text)].filter(({ isWordLike }) => isWordLike).length);
      }),
      { seed: 7 },
    );
  });
});
