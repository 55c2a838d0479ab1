import { sql } from 'drizzle-orm';
import { and, eq, gt } from 'drizzle-orm';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { audios } from '../../src/platform/schema';
import { MOST_SETBACKS } from '../../src/preparation/speaking/setbacks';
import { connect } from '../../../../test/support/listener';
import { fetchBytes, secondsUsed, startTestServer } from '../support/testServer';

const REQUESTS_PER_MINUTE = 400;
const server = await startTestServer({ REQUESTS_PER_MINUTE: String(REQUESTS_PER_MINUTE) });
const open = connect(server.origin);

it('publishes the OpenAPI description that the docs hold', async () => {
  const description = `${JSON.stringify(await open.get('/openapi.json'), null, 2)}\n`;
  await expect(description).toMatchFileSnapshot('../../../../docs/openapi.json');
});

it('says so when it has no checkout provider or mail server', async () => {
  const { api, email } = await server.listener();
  expect(await api.get('/entitlement')).toMatchObject({ checkoutAvailable: false });
  await expect(api.post('/billing/checkout', { tier: 'plus', returnUrl: server.origin })).rejects.toThrow(
    'BILLING_UNAVAILABLE',
  );
  await expect(open.post('/auth/code', { email })).rejects.toThrow('MAIL_UNAVAILABLE');
});

it('takes a call that is labelled as JSON and has no body, and names broken JSON', async () => {
  const { token } = await server.listener();
  const headers = { authorization: `Bearer ${token}`, 'content-type': 'application/json' };
  const broken = await fetch(`${server.origin}/articles`, { method: 'POST', headers, body: '{' });
  expect(await broken.json()).toEqual({ code: 'INVALID_REQUEST', message: expect.stringContaining('not valid JSON') });
  expect((await fetch(`${server.origin}/auth/session`, { method: 'DELETE', headers })).status).toBe(204);
});

describe('rate limits', () => {
  it("count all of an account's sessions together, and no other account's", async () => {
    const phone = await server.listener();
    const desktop = await server.listener({ email: phone.email });
    await Promise.allSettled(Array.from({ length: REQUESTS_PER_MINUTE }, () => phone.api.get('/account')));

    const refused = await fetch(`${server.origin}/usage`, { headers: { authorization: `Bearer ${desktop.token}` } });
    expect([refused.status, (await refused.json()).code]).toEqual([429, 'RATE_LIMITED']);
    expect(Number(refused.headers.get('retry-after'))).toBeGreaterThan(0);
    expect(await secondsUsed(await server.listener())).toBe(0);
  });

  it('are twenty times stricter for signing in', async () => {
    const guess = () => open.post('/auth/code/verify', { email: 'nobody@example.com', code: '1' });
    for (let tries = 0; tries < REQUESTS_PER_MINUTE / 20; tries++) await expect(guess()).rejects.toThrow('WRONG_CODE');
    await expect(guess()).rejects.toThrow('RATE_LIMITED');
  });
});

describe('when storage fails', () => {
  function breakWriting(broken) {
    const { files } = server.platform;
    const { write } = files;
    const failing = vi.spyOn(files, 'write').mockImplementation(async (path, content) => {
      await write(path, content);
      if (path.includes(broken)) throw new Error('Storage is down');
    });
    onTestFinished(() => failing.mockRestore());
    return failing;
  }

  it.each(['sentences/3-', 'whole'])('for a while on %s, the article waits and loses nothing', async (broken) => {
    const failing = breakWriting(broken);
    const listener = await server.listener();
    const { id } = await listener.api.post('/articles', { url: server.site.publish().url });
    const writesOf = (name) => failing.mock.calls.filter(([path]) => path.includes(name)).length;
    await expect.poll(() => writesOf(broken)).toBeGreaterThan(1);
    expect(writesOf('sentences/0-')).toBe(1);
    failing.mockRestore();

    const { audio } = await listener.settled(id);
    expect(await secondsUsed(listener)).toBe(audio.durationSec);
    await expect.poll(() => server.filesOf(listener)).toEqual([`${audio.id}/whole.mp3`]);
  });

  it.each(['sentences', 'whole'])('for a day on %s, the article fails at no cost, and Retry works', async (broken) => {
    const failing = breakWriting(broken);
    const listener = await server.listener();
    const { id } = await listener.api.post('/articles', { url: server.site.publish().url });
    const hasMetIt = and(eq(audios.articleId, id), gt(audios.setbacks, 0));
    const passADay = () =>
      server.platform.db.update(audios).set({ setbacks: MOST_SETBACKS }).where(hasMetIt).returning();
    await expect.poll(passADay).toHaveLength(1);

    expect(await listener.settled(id)).toMatchObject({ state: 'failed', errorCode: 'STORAGE_FAILED', audio: null });
    expect(await secondsUsed(listener)).toBe(0);

    failing.mockRestore();
    await listener.api.post(`/articles/${id}/retry`);
    const { audio } = await listener.settled(id);
    await expect.poll(() => server.filesOf(listener)).toEqual([`${audio.id}/whole.mp3`]);
  });

  it('because the article was deleted as its file was written, nothing is left behind', async () => {
    const { files } = server.platform;
    const { write } = files;
    const listener = await server.listener();
    const { id } = await listener.api.post('/articles', { url: server.site.publish().url });
    await new Promise((resolve) => {
      const failing = vi.spyOn(files, 'write').mockImplementation(async (path, content) => {
        if (!path.includes('whole')) return write(path, content);
        failing.mockRestore();
        await listener.api.delete(`/articles/${id}`);
        await vi.waitUntil(async () => (await server.filesOf(listener)).length === 0, 60_000);
        await write(path, content).finally(resolve);
      });
    });
    await expect.poll(() => server.filesOf(listener)).toEqual([]);
  });

  it('on a deletion, the files go once it works again', async () => {
    const listener = await server.listener();
    const { id } = await listener.save(server.site.publish().url);
    const failing = vi.spyOn(server.platform.files, 'removeFolder').mockRejectedValue(new Error('Storage is down'));
    await listener.api.delete(`/articles/${id}`);
    await expect.poll(() => failing.mock.calls.flat()).toContainEqual(expect.not.stringContaining('sentences'));
    failing.mockRestore();

    await expect.poll(() => server.filesOf(listener)).toEqual([]);
  });
});

it('gives up with a cause, at no cost, when reading breaks on every try', async () => {
  const { jobs } = server.platform;
  const { send } = jobs;
  const breaking = vi.spyOn(jobs, 'send').mockImplementation((db, name, data, options) => {
    return name === 'speak-opening'
      ? Promise.reject(new Error('The database went away'))
      : send(db, name, data, options);
  });
  const listener = await server.listener();
  const article = await listener.save(server.site.publish().url);
  breaking.mockRestore();

  expect(article).toMatchObject({ state: 'failed', errorCode: 'INTERRUPTED' });
  expect(await secondsUsed(listener)).toBe(0);
  await expect.poll(() => server.filesOf(listener)).toEqual([]);
});

it('logs JSON with no token, signature, address, e-mail or article text', async () => {
  const { db, log } = server.platform;
  const listener = await server.listener();
  const { audio, url, title } = await listener.save(server.site.publish().url);
  await Promise.all([fetchBytes(audio.fileUrl), fetchBytes(audio.streamUrl), fetch(`${audio.streamUrl}/unknown`)]);
  await db.execute(sql`select ${title} from nowhere`).catch((err) => log.error({ err }, 'query failed'));
  log.error({ err: new Error('outer', { cause: new Error(`${url} refused ${listener.email}`) }) }, 'call failed');

  expect(server.logLines.map((line) => JSON.parse(line))).toContainEqual(
    expect.objectContaining({ req: { method: 'GET', route: '/audio/:id/file' } }),
  );
  const signatures = [audio.fileUrl.split('=')[1], audio.streamUrl.split('/').at(-2)];
  for (const secret of [listener.token, listener.email, url, title, ...signatures])
    expect(server.logLines.join('')).not.toContain(secret);
});
