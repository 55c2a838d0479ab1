import { describe, expect, it } from 'vitest';
import { extract, linkedData, paragraphs } from '../test/pages';

const named = (name) => `<meta property="og:site_name" content="${name}">`;

describe('the title', () => {
  it.each([
    ['<title>Oak: a guide | Some Paper</title>', 'Oak: a guide'],
    ['<title>Oak | The Evening Advertiser</title>', 'Oak'],
    ['<title>Oak: a guide - The Valley Courier</title>', 'Oak: a guide'],
    ['<title>Valley Courier: Oak and iron</title>', 'Oak and iron'],
    [`<title>Oak – and why it lasts — Talbote</title>${named('Talbote')}`, 'Oak – and why it lasts'],
    [`<title>Talbote » Oak and iron</title>${named('Talbote')}<h1>Talbote</h1>`, 'Oak and iron'],
    ['<title>Oak and iron · Ann writes</title><a href="/">Ann writes</a>', 'Oak and iron'],
    ['<title>Oak and iron - Building - Some Paper</title><h1>Oak and iron</h1>', 'Oak and iron'],
    [
      '<title>Oak and iron - why they last</title><h1>Oak and iron - why they last</h1>',
      'Oak and iron - why they last',
    ],
    ['<title>新桥开通_本地_南方网</title><h1>新桥开通</h1>', '新桥开通'],
    ['<title>Valley Courier</title><h1>Oak and iron</h1>', 'Oak and iron'],
    ['<title>Some Paper</title><h1>Oak and iron last longest</h1>', 'Oak and iron last longest'],
    [`<title>Home</title>${linkedData({ headline: 'Oak &amp; iron' })}`, 'Oak & iron'],
    ['', 'valleycourier.example'],
  ])('of %s is “%s”', (head, title) => {
    expect(extract(head + paragraphs()).title).toBe(title);
  });
});

describe('what a page says about itself', () => {
  it('gives its site and its canonical link in full', () => {
    const head = `<link rel="canonical" href="/bridge">${linkedData({ publisher: { name: 'Valley Courier' } })}`;
    expect(extract(head)).toMatchObject({
      siteName: 'Valley Courier',
      canonicalLink: 'https://www.valleycourier.example/bridge',
    });
  });

  it.each(['', 'javascript:void(0)', 'http://'])('ignores the canonical link “%s”', (href) => {
    expect(extract(`<link rel="canonical" href="${href}">`).canonicalLink).toBeNull();
  });
});
