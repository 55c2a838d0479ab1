import { afterAll, describe, expect, it, onTestFinished } from 'vitest';
import { MAX_JOINED_PAGES } from '../../extraction/fetching/limits';
import { HEADLINE, page, paragraphs, refusal, story, URL_OF_PAGE } from '../../extraction/test/pages';
import { replying, startSite } from '../../extraction/test/site';
import { createPageReader } from './pageReader';

const allowedAddresses = [];
const reader = createPageReader({ allowedAddresses, staysWarm: true });
afterAll(() => reader.close());

const read = async (url, html) => (await reader.read({ accountId: 'ann', url, html })).outcome;
const textsOf = ({ blocks }) => blocks.map(({ text }) => text);
const redirecting = (location) => replying('', { location }, 302);

/** Serves HTML or an answer at each path, and reads the first. */
async function readSite(routes) {
  const site = await startSite((request, response) => {
    const route = routes[request.url] ?? replying('', {}, 404);
    (typeof route === 'string' ? replying(route) : route)(request, response);
  });
  allowedAddresses.push(site.address);
  onTestFinished(() => void allowedAddresses.pop());
  return read(new URL(Object.keys(routes)[0], site.url).href);
}

describe('the page reader', () => {
  it('turns an address into an article that is ready to be spoken', async () => {
    expect(await readSite({ '/bridge': page() })).toMatchObject({
      finalUrl: expect.stringMatching(/\/bridge$/),
      title: HEADLINE,
      language: 'en',
      blocks: story.map((text) => ({ kind: 'paragraph', text, bold: [] })),
      wordCount: story.join(' ').split(' ').length,
      ssml: expect.stringContaining('count the ducks'),
    });
  });

  it('reads posted HTML without fetching', async () => {
    const site = await startSite(replying('Sign in first'));
    expect((await read(site.url, page())).title).toBe(HEADLINE);
    expect(site.connections).toBe(0);
  });

  it('gives each of many pages at once its own result or refusal', async () => {
    const pages = [page(), '<p>Too short', '<div>'.repeat(5000), page()];
    expect(await Promise.all(pages.map((html) => read(URL_OF_PAGE, html)))).toMatchObject([
      { title: HEADLINE },
      refusal('UNREADABLE_PAGE'),
      refusal('PAGE_TOO_COMPLEX'),
      { title: HEADLINE },
    ]);
  });

  it('knows a PDF that is served as HTML', async () => {
    expect(await readSite({ '/paper': `%PDF-1.7 ${story}` })).toMatchObject({ obstacle: { kind: 'pdf' } });
  });

  it('stops reading at the deadline', async () => {
    const hasty = createPageReader({ allowedAddresses: [], staysWarm: false, deadlineMs: 1 });
    onTestFinished(() => hasty.close());
    const { outcome } = await hasty.read({
      accountId: 'ann',
      url: URL_OF_PAGE,
      html: page(paragraphs().repeat(10_000)),
    });
    expect(outcome).toEqual(refusal('PAGE_TOO_COMPLEX'));
  });
});

describe.each([
  ['a meta refresh', (to) => `<meta http-equiv="refresh" content="0;url=${to}">`],
  ['a Refresh header', (to) => replying('', { refresh: `0;url=${to}` })],
  ['a wordy notice', (to) => page(paragraphs(story.slice(1)), `<meta http-equiv="refresh" content="5;url=${to}">`)],
  ['a script', (to) => `<script>location.replace("${to}")</script>`],
  ['a lone frame', (to) => `<iframe src="${to}"></iframe>`],
  ['an AMP link', (to) => `<link rel="amphtml" href="${to}"><script src="/app.js"></script><div id="root"></div>`],
])('a page that leads on by %s', (_, leadingTo) => {
  it('is followed to the article', async () => {
    expect(textsOf(await readSite({ '/out': leadingTo('/bridge'), '/bridge': page() }))).toEqual(story);
  });

  it('is not followed to a private address', async () => {
    const inner = await startSite(replying(page()));
    expect(await readSite({ '/out': leadingTo(inner.url) })).toEqual(refusal('PAGE_NOT_PUBLIC'));
    expect(inner.connections).toBe(0);
  });
});

describe('a link that leads astray', () => {
  it('ends when two pages send the browser to each other', async () => {
    const routes = { '/a': replying('', { refresh: '0;url=/b' }), '/b': '<script>location = "/a"</script>' };
    expect(await readSite(routes)).toEqual(refusal('TOO_MANY_REDIRECTS'));
  });

  it('is loaded again for its cookie, but not for ever', async () => {
    const reloading = replying('', { refresh: '0', 'set-cookie': 'seen=1' });
    const wantingCookie = (request, response) =>
      (request.headers.cookie ? replying(page()) : reloading)(request, response);
    expect((await readSite({ '/bridge': wantingCookie })).title).toBe(HEADLINE);
    expect(await readSite({ '/bridge': reloading })).toEqual(refusal('UNREADABLE_PAGE'));
  });

  it.each([
    ['/consent', { obstacle: { kind: 'consent-wall' } }],
    ['/account/sign-in/', { obstacle: { kind: 'paywall' } }],
    ['/tilaa?returnUrl=%2Fthe-bridge-opens', { obstacle: { kind: 'paywall' } }],
    ['/', { code: 'PAGE_NOT_FOUND' }],
    ['/why-consent-matters?redirected_from=/the-bridge-opens', { title: HEADLINE }],
  ])('to %s is judged by that address', async (target, outcome) => {
    expect(await readSite({ '/the-bridge-opens': redirecting(target), [target]: page() })).toMatchObject(outcome);
  });
});

describe('an article of several pages', () => {
  const dayOf = (number) =>
    `On day ${number} the carpenters laid more planks, and half of the village came down to the weir to watch them at work.`;
  const pageOf = (number, texts) =>
    page(`${paragraphs(texts)}<nav><a href="?page=${number + 1}">${number + 1}</a></nav>`);

  it('is joined, without the opening that each page repeats', async () => {
    const article = await readSite({
      '/bridge': pageOf(1, story),
      '/bridge?page=2': pageOf(2, [story[0], dayOf(2)]),
      '/bridge?page=3': page(paragraphs([dayOf(3)])),
    });
    const whole = [...story, dayOf(2), dayOf(3)];
    expect(article.blocks).toEqual(whole.map((text) => ({ kind: 'paragraph', text, bold: [] })));
    expect(article.wordCount).toBe(whole.join(' ').split(' ').length);
  });

  it.each([
    ['is missing', replying('', {}, 404)],
    ['is for subscribers', redirecting('/subscribe')],
  ])('says where it ends when the next page %s', async (_, second) => {
    const article = await readSite({
      '/bridge': pageOf(1, story),
      '/bridge?page=2': second,
      '/subscribe': pageOf(2, [dayOf(2)]),
    });
    expect(article.blocks.at(-1)).toMatchObject({ text: story[2], omittedAfter: ['pages'] });
  });

  it('is read from its start when the link is to a later page', async () => {
    const days = [2, 3, 4].map(dayOf);
    const second = page(`${paragraphs(days)}<nav><a href="/bridge">1</a></nav>`);
    expect(textsOf(await readSite({ '/bridge?page=2': second, '/bridge': pageOf(1, story) }))).toEqual([
      ...story,
      ...days,
    ]);
  });

  it('says where it ends at the limit of pages', async () => {
    const numbers = Array.from({ length: MAX_JOINED_PAGES }, (_, index) => index + 2);
    const further = numbers.map((number) => [`/bridge?page=${number}`, pageOf(number, [dayOf(number)])]);
    const article = await readSite({ '/bridge': pageOf(1, story), ...Object.fromEntries(further) });
    expect(article.blocks.at(-1)).toMatchObject({ text: dayOf(MAX_JOINED_PAGES), omittedAfter: ['pages'] });
  });

  it('is not made of two numbered posts', async () => {
    const article = await readSite({
      '/posts/7': page(paragraphs(), '<link rel="next" href="/posts/8">'),
      '/posts/8': page(paragraphs([dayOf(2)])).replaceAll(HEADLINE, 'The ferry is sold'),
    });
    expect(article.blocks).toEqual(story.map((text) => ({ kind: 'paragraph', text, bold: [] })));
  });
});
