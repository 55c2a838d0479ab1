import { articleWithTextSchema, MAX_PAGE_BYTES } from '@earmark/contract';
import { afterAll, describe, expect, it } from 'vitest';
import { startSite, writeArticle } from '../../../../test/support/site';
import { playlistIds, secondsUsed, startTestServer } from '../support/testServer';

const server = await startTestServer();
const { site } = server;
const privateSite = await startSite();
afterAll(privateSite.close);

const servePage = (page: () => string) =>
  site.serve((_, response) => response.writeHead(200, { 'content-type': 'text/html' }).end(page()));
const redirectTo = (location) => site.serve((_, response) => response.writeHead(301, { location }).end());
const redirectingTo = (target: () => string) =>
  site.serve((_, response) => response.writeHead(302, { location: target() }).end());
const claiming = (canonical, html) =>
  servePage(() => html.replace('<title>', `<link rel="canonical" href="${canonical}"><title>`));

describe('saving an address', () => {
  it('queues it, then makes it ready with its title, text and minutes', async () => {
    const listener = await server.listener();
    const page = site.publish({ words: 170, title: `Tides & <break time="9s"/> 'drifts'; DROP TABLE` });

    const saved = await listener.api.post('/articles', { url: `Worth a listen: ${page.url}.`, source: 'share' });
    expect(saved).toMatchObject({ url: page.url, state: 'queued', source: 'share', audio: null });

    expect(articleWithTextSchema.parse(await listener.settled(saved.id))).toMatchObject({
      state: 'ready',
      title: page.title,
      siteName: page.siteName,
      language: 'en',
      estMinutes: 2,
      text: page.paragraphs.join('\n\n'),
      audio: { complete: true },
    });
  });

  it.each(['', 'just some words', 'javascript:alert(1)', 'file:///notes.txt'])('refuses %j', async (url) => {
    const listener = await server.listener();
    await expect(listener.api.post('/articles', { url })).rejects.toThrow(/400.*INVALID_URL/);
    expect(await playlistIds(listener)).toEqual([]);
  });

  it.each([
    ['a short page', site.publish({ paragraphs: ['Too short to be an article.'] }).url, "Couldn't read this page"],
    [
      'a PDF',
      site.serve((_, reply) => reply.writeHead(200, { 'content-type': 'application/pdf' }).end('%PDF')),
      "Couldn't read this page",
    ],
    ['Swahili', site.publish({ language: 'sw' }).url, 'Language not supported yet'],
    ['a missing page', `${site.origin}/missing`, 'This page no longer exists'],
    ['a site that hangs up', site.serve((request) => request.destroy()), "Couldn't reach this site"],
    ['a private address', privateSite.publish().url, "This address isn't on the public web"],
    ['a redirect to a private address', redirectTo(privateSite.publish().url), "This address isn't on the public web"],
  ])('fails on %s with its cause, and charges nothing', async (_, url, error) => {
    const listener = await server.listener();
    expect(await listener.save(url)).toMatchObject({ state: 'failed', error });
    expect(await secondsUsed(listener)).toBe(0);
  });

  it.each([
    ['a page for members', site.serve((_, reply) => reply.writeHead(402).end()), /paywall or sign-in.*extension/],
    ['Swahili', site.publish({ language: 'sw' }).url, /Swahili/],
    ['a missing page', `${site.origin}/missing`, /Check the address/],
  ])('says what helps with %s', async (_, url, advice) => {
    expect((await (await server.listener()).save(url)).advice).toMatch(advice);
  });

  it('ignores a canonical link of 2 MB', async () => {
    const url = claiming(`/${'a'.repeat(2_000_000)}`, writeArticle().html);
    expect(await (await server.listener()).save(url)).toMatchObject({ state: 'ready', canonicalUrl: url });
  });

  it.each([
    ['Retry', ({ id }) => [`/articles/${id}/retry`]],
    ['saving it again', ({ url }) => ['/articles', { url }]],
  ])('reads a failed page afresh on %s', async (_, call) => {
    const listener = await server.listener();
    let html = '<p>Back soon</p>';
    const failed = await listener.save(servePage(() => html));
    html = writeArticle().html;

    expect(await listener.api.post(...call(failed))).toMatchObject({ id: failed.id, state: 'queued', error: null });
    expect(await listener.settled(failed.id)).toMatchObject({ state: 'ready' });
  });
});

describe('posted HTML', () => {
  const membersOnly = site.serve((_, response) => response.writeHead(403).end());

  it('is read in place of the page, for that account alone', async () => {
    const [member, other] = [await server.listener(), await server.listener()];
    const { html, title } = writeArticle();
    const { id } = await member.save(membersOnly);

    await member.api.post('/articles', { url: membersOnly, html: html.replace('<p>', '<p>\0\ud800&#0;&#xD800;') });

    expect(await member.settled(id)).toMatchObject({ state: 'ready', title });
    expect(await other.save(membersOnly)).toMatchObject({ state: 'failed', text: '' });
  });

  it('wins over a fetch that is still under way', async () => {
    const listener = await server.listener();
    const { html, title } = writeArticle();
    let heldReply;
    const url = site.serve((_, response) => (heldReply = response));
    const { id } = await listener.api.post('/articles', { url });
    await expect.poll(() => heldReply).toBeDefined();

    await listener.api.post('/articles', { url, html });
    heldReply.writeHead(403).end();

    expect(await listener.settled(id)).toMatchObject({ state: 'ready', title });
  });

  it('is dropped when it fails, so that Retry fetches the address', async () => {
    const listener = await server.listener();
    const { url, title } = site.publish();
    const { id } = await listener.api.post('/articles', { url, html: '<p>Loading' });
    expect(await listener.settled(id)).toMatchObject({ state: 'failed' });

    await listener.api.post(`/articles/${id}/retry`);
    expect(await listener.settled(id)).toMatchObject({ state: 'ready', title });
  });

  it('replaces a teaser, and costs nothing when it brings no more than is saved', async () => {
    const listener = await server.listener();
    const full = writeArticle({ words: 200 });
    const { url, html: teaserHtml } = site.publish({ title: full.title, paragraphs: full.paragraphs.slice(0, 2) });
    const teaser = await listener.save(url);

    await listener.api.post('/articles', { url, html: full.html });
    const { text, audio } = await listener.settled(teaser.id);
    expect(text).toBe(full.paragraphs.join('\n\n'));
    expect(audio.durationSec).toBeGreaterThan(teaser.audio.durationSec);

    const charged = await secondsUsed(listener);
    for (const html of [full.html, teaserHtml, '<p>Signed out']) {
      expect(await listener.api.post('/articles', { url, html })).toMatchObject({
        state: 'ready',
        audio: { id: audio.id },
      });
    }
    expect(await secondsUsed(listener)).toBe(charged);
  });

  it('of another page that differs only in its fragment is another article', async () => {
    const listener = await server.listener();
    for (const words of [60, 120]) {
      const { html } = writeArticle({ title: 'Inbox', words });
      await listener.settled((await listener.api.post('/articles', { url: `${membersOnly}#inbox/${words}`, html })).id);
    }
    expect(await playlistIds(listener)).toHaveLength(2);
  });

  it('is refused past the size limit', async () => {
    const listener = await server.listener();
    const oversized = { url: membersOnly, html: 'é'.repeat(MAX_PAGE_BYTES / 2 + 1) };
    await expect(listener.api.post('/articles', oversized)).rejects.toThrow(/413.*PAGE_TOO_LARGE/);
    expect(await playlistIds(listener)).toEqual([]);
  });
});

describe('duplicates', () => {
  it('match at once when only tracking parameters or the fragment differ', async () => {
    const listener = await server.listener();
    const { url } = site.publish();
    const [first, later] = [await listener.save(url), await listener.save(site.publish().url)];

    expect(await listener.api.post('/articles', { url: ` ${url}?utm_source=x&fbclid=1#top ` })).toMatchObject({
      id: first.id,
      state: 'ready',
    });
    expect(await playlistIds(listener)).toEqual([first.id, later.id]);
  });

  it.each([
    ['a short link', ({ url }) => redirectTo(url)],
    ['a canonical link', ({ url, html }) => claiming(url, html)],
    ['an unknown parameter', ({ url }) => `${url}?ref=friend`],
    ['another address with the same title and text', ({ html }) => servePage(() => html)],
  ])('merge through %s into one item, on top, charged once', async (_, aliasOf) => {
    const listener = await server.listener();
    const page = site.publish();
    const [first, later] = [await listener.save(page.url), await listener.save(site.publish().url)];
    const charged = await secondsUsed(listener);
    const alias = aliasOf(page);

    expect((await listener.save(alias)).id).toBe(first.id);
    expect(await playlistIds(listener)).toEqual([first.id, later.id]);
    expect(await secondsUsed(listener)).toBe(charged);
    expect((await listener.api.post('/articles', { url: alias })).id).toBe(first.id);
  });

  it('merge when every form is saved at the same moment', async () => {
    const listener = await server.listener();
    const { url, html } = site.publish();
    const [{ id, audio }] = await Promise.all([claiming(url, html), redirectTo(url), url, url].map(listener.save));

    expect(await playlistIds(listener)).toEqual([id]);
    expect(await secondsUsed(listener)).toBe(audio.durationSec);
  });

  it('are not made of different articles that claim one canonical address', async () => {
    const listener = await server.listener();
    const home = site.publish().url;
    for (const url of [claiming(home, writeArticle().html), claiming(home, writeArticle().html), home])
      await listener.save(url);
    expect(await playlistIds(listener)).toHaveLength(3);
  });

  it('are not made of two reports from one template', async () => {
    const listener = await server.listener();
    const { paragraphs } = writeArticle();
    for (const level of [31, 48]) {
      const { html } = writeArticle({
        title: 'River report',
        paragraphs: [`The river stood at ${level} cm at the weir this morning.`, ...paragraphs],
      });
      await listener.save(claiming('/reports', html));
    }
    expect(await playlistIds(listener)).toHaveLength(2);
  });

  it('merge when the story has grown since it was saved', async () => {
    const listener = await server.listener();
    let story = writeArticle();
    const { id, url } = await listener.save(servePage(() => story.html));
    story = writeArticle({ paragraphs: [...writeArticle({ words: 200 }).paragraphs, ...story.paragraphs] });

    await listener.save(redirectTo(url));
    expect(await playlistIds(listener)).toEqual([id]);
  });

  it('merge into a failed item, whether or not the page can be read by then', async () => {
    const listener = await server.listener();
    let html = '<p>Back soon';
    const { id, url } = await listener.save(servePage(() => html));
    expect(await listener.save(redirectTo(url))).toMatchObject({ id, state: 'failed' });
    html = writeArticle().html;
    expect(await listener.save(redirectTo(url))).toMatchObject({ id, state: 'ready' });
  });

  it('mend a failed short link when its page is posted', async () => {
    const listener = await server.listener();
    const url = site.serve((_, response) => response.writeHead(402).end());
    const { id } = await listener.save(redirectTo(url));
    await listener.api.post('/articles', { url, html: writeArticle().html });
    expect(await listener.settled(id)).toMatchObject({ state: 'ready' });
    expect(await playlistIds(listener)).toEqual([id]);
  });

  it('are not made of two articles that redirect to one wall', async () => {
    const listener = await server.listener();
    const wall = site.serve((_, response) => response.writeHead(402).end());
    for (const url of [redirectTo(wall), redirectTo(wall)]) {
      expect(await listener.save(url)).toMatchObject({ url, obstacle: { kind: 'paywall' } });
    }
  });

  it('are not made of a link that has come to point at another article', async () => {
    const listener = await server.listener();
    let newest = site.publish();
    const latest = redirectingTo(() => newest.url);
    const first = await listener.save(latest);
    newest = site.publish();

    const second = await listener.save(latest);
    expect(second.title).toBe(newest.title);
    expect((await listener.save(latest)).id).toBe(second.id);
    expect(await playlistIds(listener)).toEqual([second.id, first.id]);

    newest = { url: site.serve((_, response) => response.writeHead(402).end()) };
    expect(await listener.save(latest)).toMatchObject({ obstacle: { kind: 'paywall' } });
  });

  it('start afresh after a deletion', async () => {
    const listener = await server.listener();
    const { id, url } = await listener.save(site.publish().url);
    await listener.api.delete(`/articles/${id}`);
    expect((await listener.save(url)).id).not.toBe(id);
  });
});

describe('the free playlist', () => {
  it('keeps exactly 20 of 30 simultaneous saves, still takes a duplicate, and has room after a deletion', async () => {
    const listener = await server.listener();
    const save = (url) => listener.api.post('/articles', { url });
    const outcomes = await Promise.allSettled(
      Array.from({ length: 30 }, (_, index) => save(`${site.origin}/${index}`)),
    );

    const refusals = outcomes.filter(({ status }) => status === 'rejected').map(({ reason }) => reason.message);
    expect(refusals).toEqual(Array(10).fill(expect.stringContaining('PLAYLIST_FULL')));
    expect(await playlistIds(listener)).toHaveLength(20);

    const { id, url } = outcomes.find(({ status }) => status === 'fulfilled').value;
    expect(await save(url)).toMatchObject({ id });
    expect(await save(redirectTo(url))).toMatchObject({ id });
    await listener.api.delete(`/articles/${id}`);
    expect(await save(`${site.origin}/another`)).toMatchObject({ state: 'queued' });
  });
});
