import { expect, it } from 'vitest';
import { extract, linkedData, page, paragraphs } from '../test/pages';

const declared = (head) => page(paragraphs(), head);
const signed = (byline) => page(byline + paragraphs());

it.each([
  ['Ann Pike', declared(linkedData({ author: { '@type': 'Person', name: 'Ann Pike' } }))],
  ['Ann Pike, Tom Reed', declared(linkedData({ author: [{ name: 'Ann Pike' }, 'Tom Reed'] }))],
  ['Ann Pike', declared(linkedData({ author: { '@id': '#ann' }, '@graph': [{ '@id': '#ann', name: 'Ann Pike' }] }))],
  ['Ann Pike', declared('<meta name="author" content="By Ann Pike">')],
  ['Ann Pike', signed('<p>By Ann Pike, March 3, 2021</p>')],
  ['Ann Pike and Tom de Reed', signed('<div class="byline">Ann Pike and Tom de Reed | River desk</div>')],
  ['Anna Hecht', signed('<p>Von <a rel="author" href="/anna">Anna Hecht</a></p>')],
  [null, declared('<meta property="article:author" content="https://social.example/ann">')],
  [
    null,
    declared('<meta name="author" content="Valley Courier"><meta property="og:site_name" content="Valley Courier">'),
  ],
  [null, signed('<p>By Easter Monday the water had gone down again.</p>')],
])('the author is %s: %#', (author, html) => {
  expect(extract(html).author).toBe(author);
});
