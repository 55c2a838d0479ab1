import { describe, expect, it } from 'vitest';
import { parsePage } from '../../page/parsePage';
import { findCopies } from './copies';
import { findOtherPages } from './otherPages';
import { findRefresh } from './refresh';
import { findScriptRedirect } from './scriptRedirect';

const SITE = 'https://valley.example';
const [here, there] = [`${SITE}/out`, `${SITE}/story?a=1&b=2`];

describe('a refresh', () => {
  it.each([
    ['0; url=/story?a=1&amp;b=2', there],
    [" 3 ,URL = 'story?a=1&b=2' ", there],
    ['0.5;/story?a=1&b=2', there],
    ['1', here],
    ['300; url=/story', undefined],
    ['0; url=app://story', undefined],
  ])('of "%s" leads to %s', (content, target) => {
    expect(findRefresh(parsePage(`<META HTTP-EQUIV="Refresh" content="${content}">`), here)?.target).toBe(target);
  });
});

describe('a script', () => {
  const targetOf = (script) => findScriptRedirect(parsePage(`<script>${script}</script>`), here);

  it.each([
    `location = '/story?a=1&b=2'`,
    String.raw`window.opener = null; document.location.replace("\/story?a=1\u0026b=2");`,
    'const to = `/story` + "?a=1&b=2"; top.location.href = to',
    `setTimeout(function () { window.location.assign('${there}') }, 1500)`,
    `setTimeout("location.href = '${there}'", 0)`,
    `function go() { location = '${there}' + location.hash } setTimeout(go, 100)`,
    `location = decodeURIComponent('${encodeURIComponent(there)}')`,
    `window.onload = () => location.replace('${there}')`,
    `(function () { /* location = '/old' */ location = '${there}' })()`,
  ])('redirects with %s', (script) => {
    expect(targetOf(script)).toBe(there);
  });

  it.each([
    `if (isOld) location = '/upgrade'`,
    `function signOut() { location = '/login' }`,
    `button.onclick = () => { location = '/shop' }`,
    `(() => { if (isAllowed) return; location = '/blocked' })()`,
    `setTimeout(() => { location = '/' }, 600000)`,
    `location = '/search?' + query`,
    `geo.location = 'valley'`,
    `location = {`,
  ])('does not redirect with %s', (script) => {
    expect(targetOf(script)).toBeUndefined();
  });
});

describe('an empty shell', () => {
  it.each([
    `<iframe src="${there}"></iframe><iframe src="/counter" width="1"></iframe>`,
    `<frameset><frame src="${there}"><frame src="about:blank"></frameset>`,
    `<frameset><frame name="menu" src="/menu"><frame name="main" src="${there}"></frameset>`,
    `<base href="/story"><link rel="amphtml" href="?a=1&b=2"><body><noscript><iframe src="/tags"></iframe></noscript>`,
    `<noscript><meta http-equiv="refresh" content="0;url=${there}"></noscript>`,
  ])('has its copy found in %s', (html) => {
    expect(findCopies(parsePage(html), here)).toEqual([there]);
  });

  it('is not a short post with a video', () => {
    expect(findCopies(parsePage(`<p>${'Watch this. '.repeat(20)}<iframe src="/video"></iframe>`), here)).toEqual([]);
  });
});

describe('the next page', () => {
  const nextOf = (path, html) => findOtherPages(parsePage(html), SITE + path).next;

  it.each([
    ['/bridge/', '/bridge/2/'],
    ['/bridge/2/', '/bridge/3/'],
    ['/bridge', '/bridge/page/2'],
    ['/bridge?utm_source=mail', '/bridge?page=2'],
    ['/read.php?id=7&seite=2', '/read.php?seite=3&id=7'],
    ['/bridge-4711.html', '/bridge-4711-2.html'],
    ['/bridge/index.html', '/bridge/page2.html'],
    ['/bridge.htm', '/bridge2.htm'],
  ])('of %s is %s', (path, next) => {
    for (const html of [
      `<link rel="next" href="${next}">`,
      `<a href="${next}">Nächste Seite</a>`,
      `<a href="${next}">»</a>`,
    ]) {
      expect(nextOf(path, html)?.url).toBe(SITE + next);
    }
  });

  it.each([
    ['/bridge/', '<link rel="next" href="/ferry/">'],
    ['/bridge/', '<a href="/bridge/3/">3</a>'],
    ['/bridge/', '<a href="/bridge/comment-page-2/">2</a>'],
    ['/bridge/', '<a href="/news/page/2">Next page</a>'],
    ['/bridge/', '<link rel="next" href="/bridge-2/"><a href="/bridge-2/">Next post</a>'],
    ['/bridge/', '<a href="https://other.example/bridge/2/">2</a>'],
    ['/', '<a href="/page/2">2</a>'],
  ])('of %s is not %s', (path, html) => {
    expect(nextOf(path, html)).toBeUndefined();
  });
});
