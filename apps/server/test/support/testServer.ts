import getPort from 'get-port';
import { afterAll, afterEach, expect } from 'vitest';
import { testLogin } from '../../../../dev/standIns/testLogin';
import { createListener, type Listener, type ListenerOptions } from '../../../../test/support/listener';
import { startSite } from '../../../../test/support/site';
import { createLog } from '../../src/platform/log';
import { parseSettings } from '../../src/platform/settings';
import { startServer } from '../../src/server';
import { createBackingServices } from './backingServices';

/** The real server, speaking with eSpeak, on empty storage and a clock that tests can move. One per test file. */
export async function startTestServer(extraSettings: Record<string, string> = {}) {
  const [backing, site, port] = await Promise.all([
    createBackingServices(extraSettings.DATA_DIR),
    startSite(),
    getPort(),
  ]);
  const origin = `http://127.0.0.1:${port}`;
  const environment = {
    ...backing.environment,
    PORT: String(port),
    PUBLIC_URL: origin,
    SIGNING_SECRET: 'a secret that only these tests use',
    GOOGLE_CLIENT_IDS: 'web-client, ios-client',
    GOOGLE_KEYS_URL: site.origin,
    FETCH_ALLOW: new URL(site.origin).host,
    MODEL_HUB_URL: 'off',
    SPEECH_PROCESSES: '1',
    REQUESTS_PER_MINUTE: '100000',
    ...extraSettings,
  };

  let clockLeadMs = 0;
  const clock = () => new Date(Date.now() + clockLeadMs);
  const logLines: string[] = [];
  const log = createLog('debug', { write: (line) => logLines.push(line) });
  const server = await startServer(parseSettings(environment), { extend: testLogin, clock, log });

  afterEach(() => {
    clockLeadMs = 0;
  });
  afterAll(async () => {
    site.close();
    await server.close();
    backing.remove();
  });

  return {
    ...server,
    origin,
    environment,
    site,
    logLines,
    clock,
    filesOf: ({ account }: Listener) => backing.filesOf(account.id),
    listener: (options?: ListenerOptions) => createListener(origin, options),
    advanceClock: (milliseconds: number) => (clockLeadMs += milliseconds),
  };
}

export async function secondsUsed({ api }: Listener): Promise<number> {
  return (await api.get('/usage')).secondsSynthesized;
}

export async function playlistIds({ api }: Listener): Promise<string[]> {
  return (await api.get('/articles')).articles.map(({ id }) => id);
}

/** Saves a page and gives its audio as soon as it can be played. */
export async function saveUntilPlayable({ api }: Listener, url: string) {
  const { id } = await api.post('/articles', { url });
  const audioNow = async () => (await api.get('/articles')).articles.find((article) => article.id === id).audio;
  let audio;
  await expect.poll(async () => (audio = await audioNow())?.streamUrl, { interval: 10 }).toBeTruthy();
  return audio;
}

export async function fetchBytes(url: string | URL, headers?: HeadersInit) {
  const response = await fetch(url, { headers });
  if (!response.ok) throw new Error(`${response.status}: ${await response.text()}`);
  return Buffer.from(await response.arrayBuffer());
}
