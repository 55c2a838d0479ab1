import { randomUUID } from 'node:crypto';
import {
  accountSchema,
  articleChangesSchema,
  articleSchema,
  articleWithTextSchema,
  entitlementSchema,
  errorMessages,
  usageSchema,
  voiceListSchema,
  type ErrorCode,
} from '@earmark/contract';
import type * as Vitest from 'vitest';

interface FreeAccount {
  origin: string;
  token: string;
  /** The origin of the pages to save. */
  site: string;
}

type Runner = Pick<typeof Vitest, 'beforeEach' | 'expect' | 'it'>;

/** What the app relies on. Vitest runs these against the real server, and Jest against the app's fake one. */
export function defineApiCases({ beforeEach, expect, it }: Runner, signUp: () => Promise<FreeAccount>) {
  let account: FreeAccount;
  beforeEach(async () => {
    account = await signUp();
  });

  async function call(method: string, path: string, body?: object, token = account.token) {
    const response = await fetch(account.origin + path, {
      method,
      headers: {
        ...(token && { Authorization: `Bearer ${token}` }),
        ...(body && { 'Content-Type': 'application/json' }),
      },
      body: JSON.stringify(body),
    });
    const text = await response.text();
    return { status: response.status, content: text ? JSON.parse(text) : undefined };
  }

  const save = (page: string | number) =>
    call('POST', '/articles', { url: `${account.site}/${page}`, source: 'share' });
  const list = async (query = '') => articleChangesSchema.parse((await call('GET', `/articles${query}`)).content);
  const refusal = (status: number, code: ErrorCode) => ({ status, content: { code, message: errorMessages[code] } });

  it.each([
    ['/account', accountSchema],
    ['/articles', articleChangesSchema],
    ['/entitlement', entitlementSchema],
    ['/usage', usageSchema],
    ['/voices', voiceListSchema],
  ])("answers GET %s in the contract's shape, and only with a token", async (path, schema) => {
    expect(schema.safeParse((await call('GET', path)).content).error).toBeUndefined();
    expect(await call('GET', path, undefined, '')).toEqual(refusal(401, 'UNAUTHORIZED'));
  });

  it('queues a new address, and answers a known one with its article', async () => {
    const { status, content } = await save('tides');
    expect(status).toBe(201);
    expect(articleSchema.parse(content)).toMatchObject({ state: 'queued', source: 'share', audio: null });
    expect(await save('tides')).toMatchObject({ status: 200, content: { id: content.id } });
  });

  it('refuses text without an address', async () => {
    expect(await call('POST', '/articles', { url: 'just some words' })).toEqual(refusal(400, 'INVALID_URL'));
  });

  it('refuses a 21st article, but not a known one', async () => {
    for (let page = 1; page <= 20; page += 1) await save(page);
    expect(await save(21)).toEqual(refusal(403, 'PLAYLIST_FULL'));
    expect((await save(1)).status).toBe(200);
  });

  it('keeps a star', async () => {
    const path = `/articles/${(await save('tides')).content.id}`;
    expect(await call('PATCH', path, { favourite: true })).toMatchObject({ status: 200, content: { favourite: true } });
    expect(articleWithTextSchema.parse((await call('GET', path)).content).favourite).toBe(true);
  });

  it('lists a deletion only after a cursor', async () => {
    const { id } = (await save('tides')).content;
    const { cursor } = await list();
    expect((await call('DELETE', `/articles/${id}`)).status).toBe(204);

    const { articles } = await list(`?since=${encodeURIComponent(cursor)}`);
    expect(articles).toMatchObject([{ id, deletedAt: expect.any(String) }]);
    expect((await list()).articles).toEqual([]);
  });

  it.each([
    { method: 'GET', path: '/articles/:id' },
    { method: 'PATCH', path: '/articles/:id', body: { favourite: true } },
    { method: 'POST', path: '/articles/:id/retry' },
    { method: 'DELETE', path: '/articles/:id' },
    { method: 'GET', path: '/audio/:id' },
  ])('refuses $method $path for an unknown id', async ({ method, path, body }) => {
    expect(await call(method, path.replace(':id', randomUUID()), body)).toEqual(refusal(404, 'NOT_FOUND'));
  });

  it('changes only the preferences that were sent', async () => {
    const { content } = await call('PATCH', '/account', { defaultSpeed: 1.37 });
    expect(accountSchema.parse(content)).toMatchObject({
      defaultSpeed: 1.37,
      theme: 'system',
      autoDownloadWifi: false,
    });
  });

  it.each([
    ['/auth/session', 204],
    ['/account', 202],
  ])('answers DELETE %s with an empty %i', async (path, status) => {
    expect(await call('DELETE', path)).toEqual({ status });
  });
}
