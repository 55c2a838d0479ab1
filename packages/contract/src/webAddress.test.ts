import fc from 'fast-check';
import { expect, it } from 'vitest';
import { findWebAddress, MAX_ADDRESS_LENGTH } from './webAddress';

it.each([
  'https://example.com/story',
  '  example.com/story\n',
  'HTTPS://Example.COM/story',
  '\u200ehttps://example.com/story\u200b',
  'Read this: https://example.com/story.',
  '(https://example.com/story)',
  '<https://example.com/story>',
  '“https://example.com/story”',
  '[A story](https://example.com/story), via https://example.org',
  'Why Node.js won https://example.com/story',
  '请看https://example.com/story。很好',
  '看看https://example.com/story这篇文章',
  'https://example.com/story를 보세요',
  'So good https://example.com/story😂👍🏽 honestly',
  '👉https://example.com/story❤️',
  'https://example.com/story🇮🇸',
  'See https://example.com/story—it is short',
  'See https://example.com/story…or not',
  'I liked https://example.com/story’s ending',
  'اقرأ https://example.com/story، الآن',
  'See `https://example.com/story`',
  '<https://example.com/story|A story>',
  'https://example.com/story"',
  'https:/example.com/story',
  'https//example.com/story',
  'htps://example.com/story',
  'https://https://example.com/story',
  'https://example.com/storyhttps://example.com/story',
])('finds the address in %j', (text) => {
  expect(findWebAddress(text)).toBe('https://example.com/story');
});

it.each([
  'https://example.com/news/0,1518,42,00.html',
  'https://example.com/wiki/Mercury_(planet)',
  'https://example.com/?tags[]=a&b=1#part',
  "https://example.com/it's-here",
  'https://пример.example/статья/日本語',
  'https://example.com/wiki/2020年',
  'https://example.com/posts/we-did-it-🎉',
  'https://archive.example/2020/https://example.com/story',
])('keeps %s whole', (address) => {
  expect(findWebAddress(`See ${address}, soon`)).toBe(new URL(address).href);
  expect(findWebAddress(`See ${address.replace('https://', '')}, soon`)).toBe(new URL(address).href);
});

it.each([
  'https://example.com/wiki/Washington,_D.C.',
  'https://example.com/wiki/Help!',
  'https://example.com/春（季节）、一',
])('keeps the punctuation of %s when it is shared alone', (address) => {
  expect(findWebAddress(` ${address}\n`)).toBe(new URL(address).href);
  expect(findWebAddress(address.replace('https://', ''))).toBe(new URL(address).href);
});

it.each([
  '',
  'hello',
  'I like Node.js a lot',
  'someone@example.com',
  'https://',
  '3.14',
  'javascript:alert(1)',
  'ftp://example.com/file',
  `https://example.com/${'a'.repeat(MAX_ADDRESS_LENGTH)}`,
])('finds no address in text %#', (text) => {
  expect(findWebAddress(text)).toBeUndefined();
});

it('gives an address that it finds again unchanged, so the app and the server agree', () => {
  const address = fc.webUrl({ withQueryParameters: true, withFragments: true });
  const property = fc.property(fc.string({ unit: 'grapheme' }), address, fc.string(), (before, url, after) => {
    const found = findWebAddress(`${before} ${url} ${after}`);
    expect(new URL(found).host).toBe(new URL(url).host);
    expect(findWebAddress(found)).toBe(found);
  });
  fc.assert(property, { seed: 2, numRuns: 500 });
});
