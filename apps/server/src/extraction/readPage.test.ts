import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { writeSsml } from '../narration/writeSsml';
import { countWords } from './countWords';
import { MAX_ELEMENTS, MAX_NESTING, MAX_PASSAGES, MAX_TEXT_LENGTH, MAX_WORDS } from './limits';
import { parsePage } from './page/parsePage';
import { readPage } from './readPage';
import { first, linkedData, obstacle, page, paragraphs, refusal, story, URL_OF_PAGE } from './test/pages';

const read = (html) => readPage(parsePage(html), URL_OF_PAGE);
const attributes = (count, value = '') => Array.from({ length: count }, (_, nth) => `a${nth}${value}`).join(' ');
const tenWords = 'The old bridge stood over the river for many years. ';

describe('text', () => {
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

  it('reads an article whose description a stray quote has turned into attributes', () => {
    const head = `<meta name="description" content="A 5" ${attributes(400)}><script>if (a<b) { ${attributes(3000)} }</script>`;
    expect(read(page(paragraphs(), head)).blocks).toHaveLength(3);
  });

  it('reads an article nested almost as deep as allowed', () => {
    expect(read(page('<div>'.repeat(MAX_NESTING - 10) + paragraphs())).blocks).toHaveLength(3);
  });

  it.each([
    ['an empty page', 'UNREADABLE_PAGE', () => ''],
    ['49 words', 'UNREADABLE_PAGE', () => page(`<p>${tenWords.repeat(5).replace('old ', '')}`)],
    ['too many words', 'ARTICLE_TOO_LONG', () => page(`<p>${tenWords.repeat(MAX_WORDS / 10 + 1)}`)],
    ['one endless word', 'ARTICLE_TOO_LONG', () => page(paragraphs([...story, 'a'.repeat(MAX_TEXT_LENGTH)]))],
    ['too deep nesting', 'PAGE_TOO_COMPLEX', () => page('<div>'.repeat(MAX_NESTING))],
    ['too many elements', 'PAGE_TOO_COMPLEX', () => page('<br>'.repeat(MAX_ELEMENTS))],
    ['too many lines', 'ARTICLE_TOO_LONG', () => page('<p>No'.repeat(MAX_PASSAGES))],
    ['many elements deep inside others', 'PAGE_TOO_COMPLEX', () => page('<sup>'.repeat(400) + '<br>'.repeat(20_000))],
    ['many misplaced elements', 'PAGE_TOO_COMPLEX', () => page(`<table>${'<br>'.repeat(20_000)}`)],
    ['thousands of attributes on a tag', 'PAGE_TOO_COMPLEX', () => page(`<p ${attributes(3000, '=">"')}>`)],
    ['thousands on a closing tag', 'PAGE_TOO_COMPLEX', () => page(`<!-- <a b=" --></p ${attributes(3000)}>`)],
    ['hundreds of attributes on many tags', 'PAGE_TOO_COMPLEX', () => page(`<p ${attributes(500)}>`.repeat(10))],
    ['a pile of accents', 'PAGE_TOO_COMPLEX', () => page(`<p>a${'\u0301\u0316'.repeat(500)}`)],
    ['a pile of escaped accents', 'PAGE_TOO_COMPLEX', () => page(`<p>a${'&#769;&shy;&#790;'.repeat(500)}`)],
    ['a pile of accents across elements', 'PAGE_TOO_COMPLEX', () => page(`<p>a${'<b>\u0301\u0316</b>'.repeat(500)}`)],
  ])('refuses %s as %s', (_, code, html) => {
    expect(() => read(html())).toThrow(refusal(code));
  });
});

describe('a page with too little text', () => {
  const script = '<script src="/app.js"></script>';

  it.each([
    ['too-short', page(`<p>${first}</p>`, script)],
    ['too-short', '<title>Soon</title><p>Nothing here yet.</p>'],
    ['scripts', `<title>News</title>${script}<div id="root"></div>`],
    ['scripts', page('<p>Loading…</p>', script)],
    [
      'scripts',
      `<meta name="robots" content="noindex">${script}<noscript>You need to enable JavaScript to run this app.</noscript>`,
    ],
    ['paywall', page(`<p>${first}</p>`, linkedData({ isAccessibleForFree: false }))],
    ['paywall', '<title>Courier</title><form><input name="email"><input type="password"></form>'],
    ['consent-wall', '<title>Your privacy</title><p>We use cookies.</p><button>Accept</button>'],
    ['bot-check', '<title>Just a moment...</title><p>Enable JavaScript and cookies to continue</p>'],
  ])('is put down to %s: %#', (cause, html) => {
    expect(() => read(html)).toThrow(obstacle(cause));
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
