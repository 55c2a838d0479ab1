import { randomUUID } from 'node:crypto';
import { setTimeout as pause } from 'node:timers/promises';
import type { Account, ArticleWithText, Tier } from '@earmark/contract';

export interface ListenerOptions {
  email?: string;
  tier?: Tier;
  secondsUsed?: number;
}

export const newEmail = () => `listener-${randomUUID().slice(0, 8)}@example.com`;

/** Each call gives the parsed answer, and rejects on a refusal. */
export function connect(origin: string, token?: string) {
  const call = (method: string) => async (path: string, body?: object) => {
    const response = await fetch(new URL(path, origin), {
      method,
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(body && { 'content-type': 'application/json' }),
      },
      body: JSON.stringify(body),
    });
    const text = await response.text();
    if (!response.ok) throw new Error(`${method} ${path} answered ${response.status}: ${text}`);
    return text ? JSON.parse(text) : undefined;
  };
  return { get: call('GET'), post: call('POST'), put: call('PUT'), patch: call('PATCH'), delete: call('DELETE') };
}

export type Listener = Awaited<ReturnType<typeof createListener>>;

/** An account made through the launcher's test login. */
export async function createListener(origin: string, options: ListenerOptions = {}) {
  const { token } = await connect(origin).post('/dev/session', { email: newEmail(), ...options });
  const api = connect(origin, token);
  const account: Account = await api.get('/account');

  /** Waits until the article is ready or has failed. */
  async function settled(articleId: string): Promise<ArticleWithText> {
    for (;;) {
      const article = await api.get(`/articles/${articleId}`);
      if (article.state === 'ready' || article.state === 'failed') return article;
      await pause(200);
    }
  }

  /** Saves an address and waits for the outcome. */
  async function save(url: string) {
    const { id } = await api.post('/articles', { url });
    return settled(id);
  }

  return { token, account, email: account.email, api, save, settled };
}
