import { brotliCompressSync, gzipSync } from 'node:zlib';
import { MAX_PAGE_BYTES } from '@earmark/contract';
import { describe, expect, it, onTestFinished } from 'vitest';
import { MAX_REDIRECTS } from '../limits';
import { refusal } from '../test/pages';
import { replying, startSite } from '../test/site';
import { fetchPage } from './fetchPage';
import { createGuardedAgent } from './guardedAgent';

function fetchFrom(site, { url = site.url, ...options } = {}) {
  const dispatcher = createGuardedAgent([site.address]);
  onTestFinished(() => dispatcher.destroy());
  return fetchPage(url, { dispatcher, deadlineMs: 120_000, ...options });
}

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

  it.each([
    [401, 'UNREADABLE_PAGE'],
    [402, 'UNREADABLE_PAGE'],
    [403, 'UNREADABLE_PAGE'],
    [204, 'UNREADABLE_PAGE'],
    [404, 'PAGE_NOT_FOUND'],
    [410, 'PAGE_NOT_FOUND'],
    [429, 'PAGE_UNREACHABLE'],
    [500, 'PAGE_UNREACHABLE'],
  ])('reports status %i as %s', async (status, code) => {
    await expect(fetchFrom(await startSite(replying('', {}, status)))).rejects.toEqual(refusal(code));
  });

  it.each([
    ['a PDF', 'UNREADABLE_PAGE', replying('%PDF-1.7', { 'content-type': 'application/pdf' })],
    ['a bot check that poses as an outage', 'UNREADABLE_PAGE', replying('<h1>Checking your browser</h1>', {}, 503)],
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
