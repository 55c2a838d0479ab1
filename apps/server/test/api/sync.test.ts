import { eq } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import { articles, users } from '../../src/platform/schema';
import { startTestServer } from '../support/testServer';

const server = await startTestServer();

/** Follows the playlist as the app does. */
function device({ api }) {
  const items = new Map();
  let cursor = '';
  async function fetchPage() {
    const page = await api.get(`/articles?since=${cursor}`);
    if (page.afresh) items.clear();
    for (const article of page.articles) {
      if (article.deletedAt) items.delete(article.id);
      else items.set(article.id, article);
    }
    cursor = page.cursor;
    return page;
  }
  async function catchUp() {
    while ((await fetchPage()).more);
    return items;
  }
  return { fetchPage, catchUp };
}

const saveMissingPages = (listener, count) =>
  Promise.all(Array.from({ length: count }, (_, index) => listener.save(`${server.site.origin}/${index}`)));

describe('playlist sync', () => {
  it('carries favourites and deletions, and nothing when nothing changed', async () => {
    const listener = await server.listener();
    const [starred, deleted] = await saveMissingPages(listener, 3);
    const phone = device(listener);
    await phone.catchUp();

    await listener.api.patch(`/articles/${starred.id}`, { favourite: true });
    await listener.api.delete(`/articles/${deleted.id}`);

    expect((await phone.fetchPage()).articles).toMatchObject([
      { id: starred.id, favourite: true },
      { id: deleted.id, deletedAt: expect.any(String), url: '', title: '' },
    ]);
    expect((await phone.fetchPage()).articles).toEqual([]);
    await expect(listener.api.get(`/articles/${deleted.id}`)).rejects.toThrow('404');
  });

  it('skips no change that is made between pages or during a poll', async () => {
    const listener = await server.listener({ tier: 'premium' });
    const saved = await saveMissingPages(listener, 60);
    const phone = device(listener);
    expect(await phone.fetchPage()).toMatchObject({ more: true });

    const { api } = listener;
    const changes = [
      ({ url }) => listener.save(url),
      ({ id }) => api.delete(`/articles/${id}`),
      ({ id }) => api.patch(`/articles/${id}`, { favourite: true }),
    ];
    let changing = true;
    const changed = Promise.all(saved.map((article, index) => changes[index % 4]?.(article))).finally(
      () => (changing = false),
    );
    while (changing) await phone.fetchPage();
    await changed;

    const items = await phone.catchUp();
    expect(items.size).toBe(45);
    expect(items).toEqual(await device(listener).catchUp());
  });

  it.each([0, 1, 3])('starts afresh when a backup was restored and %i articles were saved since', async (count) => {
    const { db } = server.platform;
    const listener = await server.listener();
    const isOwner = eq(users.id, listener.account.id);
    await listener.save(`${server.site.origin}/kept`);
    const [backedUp] = await db.select().from(users).where(isOwner);
    const lost = await listener.save(`${server.site.origin}/lost`);
    const phone = device(listener);
    await phone.catchUp();

    await db.delete(articles).where(eq(articles.id, lost.id));
    await db.update(users).set(backedUp).where(isOwner);
    await saveMissingPages(listener, count);

    expect(await phone.catchUp()).toEqual(await device(listener).catchUp());
    expect(await phone.fetchPage()).toMatchObject({ articles: [], afresh: false });
  });

  it('starts afresh, deletions included, from a cursor that is too old to be checked', async () => {
    const listener = await server.listener();
    const [deleted] = await saveMissingPages(listener, 2);
    const phone = device(listener);
    await phone.catchUp();
    await listener.api.delete(`/articles/${deleted.id}`);
    await server.platform.db.update(users).set({ revisionMarks: [] }).where(eq(users.id, listener.account.id));

    expect(await phone.fetchPage()).toMatchObject({
      afresh: true,
      articles: [{ deletedAt: null }, { id: deleted.id }],
    });
  });

  it('names a cursor that it did not give', async () => {
    const { api } = await server.listener();
    await expect(api.get('/articles?since=yesterday')).rejects.toThrow(/400.*since must be the cursor/);
  });
});

it("answers 404 for every one of another account's ids", async () => {
  const [owner, { api }] = [await server.listener(), await server.listener()];
  const article = await owner.save(server.site.publish().url);
  const { id, audio } = article;

  for (const call of [
    () => api.get(`/articles/${id}`),
    () => api.patch(`/articles/${id}`, { favourite: true }),
    () => api.post(`/articles/${id}/retry`),
    () => api.post(`/articles/${id}/audio`, { voiceId: audio.voiceId }),
    () => api.delete(`/articles/${id}`),
    () => api.get(`/audio/${audio.id}`),
    () => api.get(`/audio/${audio.id}/file`),
    () => api.get('/articles/not-an-id'),
  ]) {
    await expect(call()).rejects.toThrow(/404.*NOT_FOUND/);
  }
  expect((await api.get('/articles?since=0')).articles).toEqual([]);
  expect((await owner.settled(id)).updatedAt).toBe(article.updatedAt);
});
