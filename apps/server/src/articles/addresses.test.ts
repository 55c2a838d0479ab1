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

it('shows an address as people write it', () => {
  expect(readableAddress(new URL('https://www.пример.example/статья%00/?key=1').href)).toBe('пример.example/статья');
});
