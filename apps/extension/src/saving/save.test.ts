import { MAX_PAGE_BYTES } from '@earmark/contract';
import { beforeEach, expect, it, vi } from 'vitest';
import { fakeBrowser } from 'wxt/testing/fake-browser';
import { serverAnswering } from '../../test/fakeServer';
import { session } from '../stored';
import { save } from './save';

await vi.hoisted(async () => vi.stubGlobal('chrome', (await import('wxt/testing/fake-browser')).fakeBrowser));

const url = 'https://example.com/story';
const full = { code: 'PLAYLIST_FULL', message: 'Playlist full' };

beforeEach(() => session.setValue({ token: 'the-token', email: 'listener@example.com' }));

it("posts the open page's HTML with the session", async () => {
  const { requests } = await serverAnswering(403, full);
  fakeBrowser.scripting.executeScript = async () => [{ result: '<p>Story</p>' }];

  await save({ url, tabId: 1 });

  expect(requests).toEqual([
    { call: 'POST /articles', bearer: 'Bearer the-token', body: { url, source: 'extension', html: '<p>Story</p>' } },
  ]);
});

it('posts the address alone when the browser will not let the page be read', async () => {
  const { requests } = await serverAnswering(403, full);
  fakeBrowser.scripting.executeScript = () => Promise.reject(new Error('This page cannot be scripted'));
  vi.spyOn(console, 'warn').mockReturnValue();

  await save({ url, tabId: 1 });

  expect(requests[0].body).toEqual({ url, source: 'extension' });
});

it('refuses a page over the size limit, counted in bytes, without uploading it', async () => {
  const { requests } = await serverAnswering(403, full);
  fakeBrowser.scripting.executeScript = async () => [{ result: 'é'.repeat(MAX_PAGE_BYTES / 2 + 1) }];

  expect(await save({ url, tabId: 1 })).toEqual({ kind: 'unsavable', reason: 'This page is too large' });
  expect(requests).toEqual([]);
});

it.each([
  ['a full playlist', 403, full, { kind: 'playlistFull' }],
  ["a proxy's error page as unreachable", 502, '<h1>Bad gateway</h1>', { kind: 'unreachable' }],
  [
    'a refusal it does not know in the words of the server',
    409,
    { code: 'NEW', message: 'Not today' },
    { kind: 'failed', reason: 'Not today' },
  ],
])('reports %s', async (_, status, answer, outcome) => {
  await serverAnswering(status, answer);
  expect(await save({ url })).toEqual(outcome);
});

it('stays signed in when the server is unreachable', async () => {
  (await serverAnswering(200)).stop();

  expect(await save({ url })).toEqual({ kind: 'unreachable' });
  expect(await session.getValue()).not.toBeNull();
});

it('forgets a session that the server refuses', async () => {
  await serverAnswering(401, { code: 'UNAUTHORIZED', message: 'Please sign in again' });

  expect(await save({ url })).toEqual({ kind: 'signedOut' });
  expect(await session.getValue()).toBeNull();
});
