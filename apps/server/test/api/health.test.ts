import { randomUUID } from 'node:crypto';
import { statfsSync } from 'node:fs';
import { ne, sql } from 'drizzle-orm';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { connect } from '../../../../test/support/listener';
import { workers } from '../../src/platform/schema';
import { catalogue } from '../../src/speech/catalogue/catalogue';
import { offerVoices } from '../../src/speech/catalogue/offer';
import { joinWorkers } from '../../src/voices/liveWorkers';
import { offeredVoices } from '../../src/voices/offeredVoices';
import { fetchBytes, saveUntilPlayable, secondsUsed, startTestServer } from '../support/testServer';

vi.mock('node:fs', async (original) => {
  const fs = await original();
  return { ...fs, statfsSync: vi.fn(fs.statfsSync) };
});

const REQUESTS_PER_MINUTE = 2000;
const server = await startTestServer({ REQUESTS_PER_MINUTE: String(REQUESTS_PER_MINUTE) });
const { db, settings } = server.platform;
const open = connect(server.origin);

it('limits calls with dead tokens, and not those of a live session from the same address', async () => {
  const { api, account } = await server.listener();
  const paths = ['/articles', `/audio/${randomUUID()}/file`];
  const callDead = (path) => fetch(server.origin + path, { headers: { authorization: `Bearer ${randomUUID()}` } });
  for (let call = 0; call < REQUESTS_PER_MINUTE / 20; call++)
    expect((await callDead(paths[call % 2])).status).toBe(401);

  for (const path of paths) {
    const refused = await callDead(path);
    expect([refused.status, refused.headers.has('retry-after')]).toEqual([429, true]);
  }
  expect(await api.get('/account')).toEqual(account);
});

it('lets no cache keep an account, its text or its audio', async () => {
  const { save, token } = await server.listener();
  const { id, audio } = await save(server.site.publish().url);
  for (const address of ['/account', '/articles', `/articles/${id}`, `/audio/${audio.id}/file`, audio.fileUrl]) {
    const answer = await fetch(new URL(address, server.origin), { headers: { authorization: `Bearer ${token}` } });
    await answer.arrayBuffer();
    expect([answer.status, answer.headers.get('cache-control')], address).toEqual([200, 'no-store']);
  }
});

it.skipIf(settings.S3_ENDPOINT)('on a full disk, says so and refuses saves, while audio plays or waits', async () => {
  const [listener, waiting] = [await server.listener(), await server.listener()];
  const finished = await listener.save(server.site.publish().url);
  const { articleId } = await saveUntilPlayable(waiting, server.site.publish({ words: 600 }).url);
  vi.mocked(statfsSync).mockReturnValue({ bavail: 1000, bsize: 4096 });

  await expect(open.get('/health')).rejects.toThrow(/503.*SERVER_FULL/);
  await expect(listener.api.post('/articles', { url: server.site.publish().url })).rejects.toThrow(/503.*SERVER_FULL/);
  expect(await open.get('/health/api')).toEqual({ status: 'ok' });
  expect(await fetchBytes(finished.audio.fileUrl)).toHaveLength(finished.audio.bytes);
  await listener.api.delete(`/articles/${finished.id}`);
  expect(server.logLines.filter((line) => line.includes('the disk under DATA_DIR is full'))).toHaveLength(1);

  vi.mocked(statfsSync).mockReset();
  expect(await open.get('/health')).toEqual({ status: 'ok' });
  const { audio } = await waiting.settled(articleId);
  expect(await secondsUsed(waiting)).toBe(audio.durationSec);
});

describe('the voices on offer', () => {
  const LINDA = 'en_US-ljspeech-medium';
  const englishFemales = async () =>
    (await offeredVoices(db, 'en')).filter(({ gender }) => gender === 'female').map(({ id }) => id);

  async function addWorker(...models) {
    const voices = () =>
      offerVoices(catalogue.filter(({ kind, details }) => kind === 'espeak' || models.includes(details.id)));
    const inCluster = { ...server.platform, settings: { ...settings, DATABASE_URL: 'postgres://shared' } };
    const worker = await joinWorkers(inCluster, { voices, onVoicesChanged: vi.fn() });
    onTestFinished(worker.close);
    return worker;
  }

  it('stay when a worker with fewer models starts, and go when the last one that has them stops', async () => {
    const equipped = await addWorker(LINDA);
    await addWorker();
    expect(await englishFemales()).toEqual([LINDA]);
    await equipped.close();
    expect(await englishFemales()).toEqual(['espeak-en-female']);
  });

  it('go when the worker that has them falls silent', async () => {
    const [survivor] = await db.select().from(workers);
    vi.useFakeTimers({ toFake: ['setInterval'] });
    await addWorker(LINDA).finally(vi.useRealTimers);
    await db
      .update(workers)
      .set({ seenAt: sql`now() - interval '1 minute'` })
      .where(ne(workers.id, survivor.id));
    await expect.poll(englishFemales).toEqual(['espeak-en-female']);
  });
});
