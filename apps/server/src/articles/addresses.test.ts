import { expect, it } from 'vitest';
import { addressKey, readableAddress } from './addresses';

const story = 'https://example.com/Story?id=7&page=2';

it.each([
  'https://EXAMPLE.com:443/Story?page=2&id=7#comments',
  'https://example.com/Story?utm_source=mail&id=7&UTM_Medium=x&page=2',
  'https://example.com/Story?id=7&page=2&fbclid=a&gclid=b&msclkid=c&mc_cid=d&igshid=e&_ga=f',
])('%s is the same page', (address) => {
  expect(addressKey(address)).toBe(addressKey(story));
});

it.each([
  'https://example.com/story?id=7&page=2',
  'https://example.com/Story?id=8&page=2',
  'https://example.com/Story?id=7&page=2&pk_id=3',
  'https://example.com/Story?id=7&page=2#/another',
])('%s may be another page', (address) => {
  expect(addressKey(address)).not.toBe(addressKey(story));
});

it('tells apart queries in a legacy encoding, but not the case of their escapes', () => {
  const keyOf = (title) => addressKey(`https://example.com/?title=${title}`);
  expect(keyOf('%D6%D0%CE%C4')).not.toBe(keyOf('%C8%D5%CE%C4'));
  expect(keyOf('%D6%D0%CE%C4')).toBe(keyOf('%d6%d0%ce%c4'));
});

it('matches a home page with and without trackers', () => {
  expect(addressKey('https://example.com/?utm_source=mail#top')).toBe(addressKey('https://example.com'));
});

it('shows an address as people write it', () => {
  expect(readableAddress(new URL('https://www.пример.example/статья%00/?key=1').href)).toBe('пример.example/статья');
});
