import { brotliCompressSync, gzipSync } from 'node:zlib';
import { MAX_PAGE_BYTES } from '@earmark/contract';
import { describe, expect, it, onTestFinished } from 'vitest';
import { refusal } from '../test/pages';
import { replying, startSite } from '../test/site';
import { createGuardedAgent } from './guardedAgent';
import { MAX_REDIRECTS } from './limits';
import { Visit } from './visit';

function visitTo(site, options = {}) {
  const dispatcher = createGuardedAgent([site.address]);
  const visit = new Visit(dispatcher, { deadlineMs: 120_000, ...options });
  onTestFinished(() => visit.end());
  onTestFinished(() => dispatcher.destroy());
  return visit;
}

const fetchFrom = (site, { url = site.url, ...options } = {}) => visitTo(site, options).open(url);
const redirecting = (location, headers = {}) => replying('', { location, ...headers }, 302);

describe('fetching a page', () => {
  it.each([
    ['gzip', gzipSync],
    ['br', brotliCompressSync],
  ])('unpacks %s and passes on the declared encoding', async (encoding, pack) => {
    const site = await startSite(
      replying(pack('<p>Hello'), { 'content-encoding': encoding, 'content-type': 'Text/HTML; charset="koi8-r"' }),
    );
    expect(await fetchFrom(site)).toEqual({ url: site.url, bytes: Buffer.from('<p>Hello'), charset: 'koi8-r' });
  });

  it('takes 100 KB of headers', async () => {
    const site = await startSite(replying('Here', { 'content-security-policy': 'a'.repeat(100_000) }));
    expect(String((await fetchFrom(site)).bytes)).toBe('Here');
  });

  it.each([
    ['status 401', 'paywall', replying('', {}, 401)],
    ['status 402', 'paywall', replying('', {}, 402)],
    ['a page for members', 'paywall', replying('Sign in to read on', {}, 403)],
    ['a bare 403', 'bot-check', replying('', {}, 403)],
    ['a bot check that poses as an outage', 'bot-check', replying('<h1>Checking your browser</h1>', {}, 503)],
    ['a PDF', 'pdf', replying('%PDF-1.7', { 'content-type': 'application/pdf' })],
    ['a picture', 'file', replying('GIF89a', { 'content-type': 'image/gif' })],
  ])('names the obstacle of %s as %s', async (_, kind, answer) => {
    await expect(fetchFrom(await startSite(answer))).rejects.toMatchObject({
      code: 'UNREADABLE_PAGE',
      obstacle: { kind },
    });
  });

  it.each([
    ['status 404', 'PAGE_NOT_FOUND', replying('', {}, 404)],
    ['status 410', 'PAGE_NOT_FOUND', replying('', {}, 410)],
    ['status 500', 'PAGE_UNREACHABLE', replying('', {}, 500)],
    ['a site that is busy for an hour', 'PAGE_UNREACHABLE', replying('', { 'retry-after': '3600' }, 429)],
    ['a dropped connection', 'PAGE_UNREACHABLE', (request) => request.socket.destroy()],
    ['a redirect away from the web', 'UNREADABLE_PAGE', redirecting('data:text/html,Hello')],
    [
      'a page that unpacks past the limit',
      'PAGE_TOO_LARGE',
      replying(gzipSync(Buffer.alloc(MAX_PAGE_BYTES + 1)), { 'content-encoding': 'gzip' }),
    ],
  ])('reports %s as %s', async (_, code, answer) => {
    await expect(fetchFrom(await startSite(answer))).rejects.toEqual(refusal(code));
  });

  it('counts the bytes of all its pages together', async () => {
    const site = await startSite(replying(Buffer.alloc(MAX_PAGE_BYTES * 0.6)));
    const visit = visitTo(site);
    await visit.open(site.url);
    await expect(visit.open(site.url)).rejects.toEqual(refusal('PAGE_TOO_LARGE'));
  });

  it('gives up on a body that never ends', async () => {
    const site = await startSite((_, response) => response.write('<p>'));
    await expect(fetchFrom(site, { deadlineMs: 100 })).rejects.toEqual(refusal('PAGE_TOO_SLOW'));
  });

  it("stops with the caller's own reason", async () => {
    const caller = new AbortController();
    const site = await startSite(() => caller.abort(new Error('Deleted')));
    await expect(fetchFrom(site, { signal: caller.signal })).rejects.toThrow('Deleted');
  });
});

describe('a passing fault', () => {
  const html = `<body>${Array.from({ length: 500 }, (_, line) => `<p>Line ${line ** 3}`).join('')}</body>`;
  const firstHalf = (bytes) => bytes.slice(0, bytes.length / 2);
  const hangingUp = (headers) => (request) =>
    request.socket.end(`HTTP/1.1 200 OK\r\n${headers}\r\n\r\n${firstHalf(html)}`);

  async function afterOnce(fault) {
    const times = [];
    const site = await startSite((...call) => (times.push(Date.now()) === 1 ? fault : replying(html))(...call));
    return { body: String((await fetchFrom(site)).bytes), times };
  }

  it.each([
    ['status 429', replying('', {}, 429)],
    ['status 503', replying('', {}, 503)],
    ['a reset', (request) => request.socket.resetAndDestroy()],
    ['half of a gzip body', replying(firstHalf(gzipSync(html)), { 'content-encoding': 'gzip' })],
    ['half of a Brotli body', replying(firstHalf(brotliCompressSync(html)), { 'content-encoding': 'br' })],
    ['half of the promised length', hangingUp(`content-length: ${html.length}`)],
    ['the same on a closing connection', hangingUp(`connection: close\r\ncontent-length: ${html.length}`)],
    ['half of a body with no length', hangingUp('connection: close')],
  ])('such as %s is retried', async (_, fault) => {
    expect((await afterOnce(fault)).body).toBe(html);
  });

  it.each([
    ['seconds', () => '1'],
    ['a date', () => new Date(Date.now() + 2000).toUTCString()],
  ])('is waited out for as long as Retry-After says in %s', async (_, wait) => {
    const { times } = await afterOnce((...call) => replying('', { 'retry-after': wait() }, 503)(...call));
    expect(times[1] - times[0]).toBeGreaterThan(950);
  });

  it('is not a whole page that only lacks the checksum of its gzip stream', async () => {
    const { body, times } = await afterOnce(replying(gzipSync(html).subarray(0, -8), { 'content-encoding': 'gzip' }));
    expect([body, times.length]).toEqual([html, 1]);
  });
});

describe('redirects', () => {
  it('are followed up to the limit', async () => {
    const site = await startSite((request, response) => {
      const left = Number(request.url.slice(1));
      (left > 0 ? redirecting(`/${left - 1}`) : replying('Here'))(request, response);
    });
    expect((await fetchFrom(site, { url: site.url + MAX_REDIRECTS })).url).toBe(`${site.url}0`);
    await expect(fetchFrom(site, { url: site.url + (MAX_REDIRECTS + 1) })).rejects.toEqual(
      refusal('TOO_MANY_REDIRECTS'),
    );
  });

  it('carry back a cookie that the site has just set, and keep non-Latin letters', async () => {
    const toBridge = redirecting(Buffer.from('/мост').toString('latin1'), { 'set-cookie': 'seen=1; Path=/' });
    const site = await startSite((request, response) =>
      (request.headers.cookie === 'seen=1' ? replying('Here') : toBridge)(request, response),
    );
    expect(decodeURI((await fetchFrom(site)).url)).toBe(`${site.url}мост`);
  });

  it('send a cookie only within its domain, path and lifetime', async () => {
    const cookies = ['kept=1; Domain=127.0.0.1', 'a=1; Domain=other.example', 'b=1; Path=/shop', 'c=1; Max-Age=0'];
    const site = await startSite((request, response) =>
      (request.url === '/' ? redirecting('/story', { 'set-cookie': cookies }) : replying(request.headers.cookie))(
        request,
        response,
      ),
    );
    expect(String((await fetchFrom(site)).bytes)).toBe('kept=1');
  });

  it.each(['127.0.0.1', 'localhost', '[::ffff:127.0.0.1]'])(
    'never reach a private server written as %s',
    async (host) => {
      const inner = await startSite(replying('Private'));
      const outer = await startSite(redirecting(inner.url.replace('127.0.0.1', host)));
      await expect(fetchFrom(outer)).rejects.toEqual(refusal('PAGE_NOT_PUBLIC'));
      expect(inner.connections).toBe(0);
    },
  );
});
