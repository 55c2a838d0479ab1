import { execFileSync } from 'node:child_process';
import getPort from 'get-port';
import { expect, it } from 'vitest';
import { writeArticle } from '../../../../test/support/site';
import { usesSharedServices } from '../support/backingServices';
import { expectEnded, expectSpokenOnce, LONG_READ_WORDS, spawnServer } from '../support/interruption';
import { streamedMp3 } from '../support/streams';
import { fetchBytes, saveUntilPlayable, startTestServer } from '../support/testServer';

// The production entry has no test login, so the accounts are made first, on the same data.
const setup = await startTestServer();
const listeners = await Promise.all(Array.from({ length: 7 }, () => setup.listener({ tier: 'premium' })));
await setup.close();

const start = () => spawnServer(setup.environment).started();

async function startLongRead(words = LONG_READ_WORDS) {
  const listener = listeners.pop();
  return { listener, audio: await saveUntilPlayable(listener, setup.site.publish({ words }).url) };
}

it('finishes what a killed server was speaking or fetching, whose children die with it', async () => {
  const killed = await start();
  const fetcher = listeners.pop();
  let requests = 0;
  const url = setup.site.serve((_, response) => {
    if (++requests > 1) response.writeHead(200, { 'content-type': 'text/html' }).end(writeArticle().html);
  });
  const fetching = await fetcher.api.post('/articles', { url });
  await expect.poll(() => requests).toBe(1);
  const { listener, audio } = await startLongRead();
  const children = killed.speechProcesses();

  await killed.stop('SIGKILL');
  await expectEnded(children);
  await start();

  await expectSpokenOnce(setup, listener, audio.articleId);
  await expectSpokenOnce(setup, fetcher, fetching.id);
});

it(
  'loses and moves no sentence through ten kills in one article, whose stream goes on',
  { timeout: 600_000 },
  async () => {
    let server = await start();
    const { listener, audio } = await startLongRead(3 * LONG_READ_WORDS);
    const opening = await streamedMp3(audio.streamUrl);
    let kept = { sentences: [], durationSec: 0, complete: false };

    for (let kills = 0; kills < 10; kills++) {
      const { durationSec: resumedSec, sentences } = await listener.api.get(`/audio/${audio.id}`);
      expect(sentences.slice(0, kept.sentences.length)).toEqual(kept.sentences);
      expect(resumedSec).toBeGreaterThanOrEqual(kept.durationSec);
      kept = await listener.api.get(`/audio/${audio.id}?beyondSec=${resumedSec}`);
      expect(kept.complete).toBe(false);
      await server.stop('SIGKILL');
      server = await start();
    }

    const { sentences, fileUrl } = await expectSpokenOnce(setup, listener, audio.articleId);
    const file = await fetchBytes(fileUrl);
    expect(sentences.slice(0, kept.sentences.length)).toEqual(kept.sentences);
    expect(file.subarray(0, opening.length).equals(opening)).toBe(true);
    expect(String(await fetchBytes(audio.streamUrl))).toContain('#EXT-X-ENDLIST');
  },
);

it('carries on in the same stream when a speech process is killed', async () => {
  const server = await start();
  const { listener, audio } = await startLongRead();

  const [speechProcess] = server.speechProcesses();
  process.kill(speechProcess, 'SIGKILL');

  await expectSpokenOnce(setup, listener, audio.articleId);
});

it('drains on SIGTERM, exits cleanly with no child left, and finishes the article after a restart', async () => {
  const stopped = await start();
  const { listener, audio } = await startLongRead(2 * LONG_READ_WORDS);
  const children = stopped.speechProcesses();

  expect(await stopped.stop('SIGTERM')).toBe(0);
  expect(stopped.output()).not.toContain('"level":50');
  await expectEnded(children);
  await start();

  await expectSpokenOnce(setup, listener, audio.articleId);
});

it.skipIf(usesSharedServices)('refuses a second server on the same embedded data', async () => {
  await start();
  const second = spawnServer({ ...setup.environment, PORT: String(await getPort()) });

  expect(await second.exitCode).toBe(1);
  expect(second.output()).toContain('Another Earmark server is using');
  expect(await listeners.pop().save(setup.site.publish().url)).toMatchObject({ state: 'ready' });
});

it.runIf(process.platform === 'linux' && !usesSharedServices)(
  'says so and stops when its database can no longer write, and has lost nothing',
  async () => {
    const server = await start();
    const { listener, audio } = await startLongRead();
    const children = server.speechProcesses();

    execFileSync('prlimit', ['--pid', String(server.pid), '--fsize=0']);

    expect(await server.exitCode).toBe(1);
    expect(server.output()).toMatch(/the database has halted[^]*"msg":"stopped"/);
    await expectEnded(children);
    await start();
    await expectSpokenOnce(setup, listener, audio.articleId);
  },
);

it('refuses to start with bad settings, and names each one', async () => {
  const server = spawnServer({ ...setup.environment, SIGNING_SECRET: '', PORT: 'eighty' });
  expect(await server.exitCode).toBe(1);
  expect(server.output()).toMatch(/PORT: .*\n.*SIGNING_SECRET: is required/);
});
