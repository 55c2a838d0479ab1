import { randomUUID } from 'node:crypto';
import { errorMessages, findWebAddress, httpStatusOf, tierLimits } from '@earmark/contract';

export const ORIGIN = 'https://earmark.test';
export const SOUND = ['first half of the sound, ', 'and second half of it too'];

const PAGE_SIZE = 50;
const SIGNED_IN_ONLY = /^\/(account|articles|audio|billing|entitlement|usage|voices)/;
let clock = Date.parse('2026-03-01T08:00:00Z');
const now = () => new Date((clock += 1000)).toISOString();

export const newAccount = () => ({
  id: randomUUID(),
  email: 'listener@example.com',
  createdAt: now(),
  theme: 'system',
  defaultSpeed: 1,
  autoDownloadWifi: false,
  voiceGender: 'female',
});

const spoken = (articleId) => ({
  id: randomUUID(),
  articleId,
  voiceId: 'linda',
  complete: true,
  durationSec: 180,
  expectedSec: 180,
  bytes: SOUND.join('').length,
  streamUrl: `${ORIGIN}/stream.m3u8`,
  fileUrl: `${ORIGIN}/file?signature=secret`,
  pace: null,
});

export const answer = (content, status = 200) => ({
  status,
  ok: status < 300,
  headers: new Map(),
  text: async () => (typeof content === 'string' ? content : JSON.stringify(content)),
  json: async () => content,
});

export const refusal = (code) => answer({ code, message: errorMessages[code] }, httpStatusOf(code));

/** Answers the app's calls in place of `fetch`. The cases in test/support/apiCases.ts hold it to the real server. */
export function startFakeServer() {
  const articles = new Map();
  const live = () => [...articles.values()].filter(({ deletedAt }) => !deletedAt);

  function change(id, fields) {
    articles.set(id, { ...articles.get(id), ...fields, updatedAt: now() });
    return articles.get(id);
  }

  function add(title, fields = {}) {
    const id = randomUUID();
    const url = `https://harbour.example/${id}`;
    return change(id, {
      ...{ id, userId: server.account.id, url, canonicalUrl: url, title, siteName: 'Harbour Review', language: 'en' },
      ...{ wordCount: 480, estMinutes: 3, state: 'ready', error: null, errorCode: null, favourite: false },
      ...{ author: null, obstacle: null, advice: null },
      ...{ source: 'manual', createdAt: now(), savedAt: now(), deletedAt: null, mergedInto: null, audio: spoken(id) },
      ...fields,
    });
  }

  function list(since) {
    if (since && !since.includes('|')) {
      return {
        articles: [...articles.values()].filter(({ updatedAt }) => updatedAt > since),
        cursor: now(),
        more: false,
      };
    }
    const [began, from] = since?.split('|') ?? [now(), 0];
    const to = Number(from) + PAGE_SIZE;
    const more = to < live().length;
    return { articles: live().reverse().slice(Number(from), to), cursor: more ? `${began}|${to}` : began, more };
  }

  function save({ url: text, source }) {
    const url = findWebAddress(text);
    if (!url) return refusal('INVALID_URL');
    const known = live().find((article) => article.url === url);
    if (known) return answer(change(known.id, { savedAt: now() }));
    if (live().length >= server.playlistLimit) return refusal('PLAYLIST_FULL');
    return answer(add(url, { url, source, state: 'queued', siteName: null, estMinutes: 0, audio: null }), 201);
  }

  const ifLive = (act) => (call) => (live().some(({ id }) => id === call.id) ? act(call) : refusal('NOT_FOUND'));
  const blocks = [{ kind: 'paragraph', text: 'The tide came in.', bold: [] }];
  const sentences = [{ block: 0, from: 0, to: 17, startSec: 0, endSec: 180 }];

  const routes = {
    'POST /auth/google': () => answer({ token: randomUUID(), account: server.account }),
    'DELETE /auth/session': () => answer('', 204),
    'GET /account': () => answer(server.account),
    'PATCH /account': ({ body }) => answer({ ...Object.assign(server.account, body) }),
    'DELETE /account': () => answer('', 202),
    'GET /articles': ({ query }) => answer(list(query.get('since'))),
    'POST /articles': ({ body }) => save(body),
    'GET /articles/:id': ifLive(({ id }) =>
      answer({ ...articles.get(id), text: blocks[0].text, blocks, sentences, audios: [], spokenVoiceIds: ['linda'] }),
    ),
    'PATCH /articles/:id': ifLive(({ id, body }) => answer(change(id, body))),
    'POST /articles/:id/retry': ifLive(({ id }) =>
      answer(change(id, { state: 'queued', error: null, errorCode: null })),
    ),
    'DELETE /articles/:id': ifLive(({ id }) => server.remove(id) && answer('', 204)),
    'GET /audio/:id': ({ id }) => {
      const article = live().find(({ audio }) => audio?.id === id);
      return article ? answer({ ...article.audio, sentences }) : refusal('NOT_FOUND');
    },
    'PUT /audio/:id/listener': ({ id }) => {
      const audio = live().find((article) => article.audio?.id === id)?.audio;
      return audio ? answer({ url: audio.fileUrl, startSec: 0, lengthsSec: [180], audio }) : refusal('NOT_FOUND');
    },
    'GET /file': ({ headers }) => {
      const from = /\d+/.exec(headers.Range)?.[0];
      return from
        ? { ok: true, status: 206, body: [SOUND.join('').slice(from)] }
        : { ok: true, status: 200, body: SOUND };
    },
    'GET /voices': () => answer({ voices: [] }),
    'GET /usage': () =>
      answer({ userId: server.account.id, periodStart: '2026-03-01', secondsSynthesized: 0, resetsAt: now() }),
    'GET /entitlement': () =>
      answer({
        ...{ ...tierLimits.free, userId: server.account.id, tier: 'free', status: 'none' },
        ...{
          trialEndsAt: null,
          periodEnd: null,
          trialAvailable: true,
          checkoutAvailable: true,
          payment: null,
          prices: {},
        },
      }),
  };

  const server = {
    account: newAccount(),
    playlistLimit: 20,
    reach: 'answers' as 'answers' | 'down' | 'silent',
    fetch,
    routes,
    log: [],
    live,
    add,
    change,
    remove: (id, fields = {}) => change(id, { deletedAt: now(), ...fields }),
    speakAgain: (id) => change(id, { audio: spoken(id) }),
    calls: (route) => server.log.filter((call) => call.route === route),

    /** The next call of this route takes effect at once, but its answer waits for the returned function. */
    delayNextAnswer(route) {
      const usual = routes[route];
      let release;
      const released = new Promise((resolve) => (release = resolve));
      routes[route] = (call) => {
        routes[route] = usual;
        const given = usual(call);
        return released.then(() => given);
      };
      return release;
    },
  };

  async function fetch(address, { method = 'GET', headers = {}, body, signal } = {}) {
    if (server.reach === 'down') throw new TypeError('Network request failed');
    const { pathname, searchParams: query } = new URL(address);
    const id = /[\da-f-]{36}/.exec(pathname)?.[0];
    const route = `${method} ${pathname.replace(id, ':id')}`;
    const call = { route, id, query, headers, signal, body: body?.startsWith('{') ? JSON.parse(body) : body };
    server.log.push(call);
    if (server.reach === 'silent') await aborted(signal);
    if (SIGNED_IN_ONLY.test(pathname) && !headers.Authorization) return refusal('UNAUTHORIZED');
    return routes[route](call);
  }

  process.env.EXPO_PUBLIC_API_URL = ORIGIN;
  globalThis.fetch = fetch;
  return server;
}

export const aborted = (signal) =>
  new Promise((_, reject) => signal?.addEventListener('abort', () => reject(signal.reason)));
