import formBody from '@fastify/formbody';
import fastifyStatic from '@fastify/static';
import { z } from 'zod';
import type { Api } from '../../apps/server/src/http/api';
import type { Platform } from '../../apps/server/src/platform/platform';
import { sampleRoutes } from '../samples/samples';
import { checkoutProvider } from '../standIns/checkoutProvider';
import { onlyFromOwnPages } from '../standIns/guards';
import type { CaughtMail } from '../standIns/mailCatcher';
import { openIdProvider } from '../standIns/openIdProvider';
import { pageCss } from '../standIns/page';
import { testLogin } from '../standIns/testLogin';

export interface LocalParts {
  webBuild?: string;
  accessCode?: string;
  /** Given only while nobody else can reach the server. */
  mail?: CaughtMail[];
}

// The API's own headers would cut a sign-in popup off from its opener, and forbid blob audio and plain HTTP.
const pageHeaders = {
  'content-security-policy': "base-uri 'self'; object-src 'none'; frame-ancestors 'self'",
  'cross-origin-opener-policy': 'unsafe-none',
  'referrer-policy': 'same-origin',
};

/** Everything that the launcher serves beside the API. */
export async function mountLocalRoutes(root: Api, platform: Platform, parts: LocalParts): Promise<void> {
  await root.register(async (api: Api) => {
    api.addHook('onRoute', (route) => {
      route.schema = { ...route.schema, hide: true };
    });
    api.addHook('onRequest', (_, reply, done) => {
      reply.headers(pageHeaders);
      done();
    });
    api.get('/dev/page.css', (_, reply) => reply.type('text/css').send(pageCss));
    sampleRoutes(api);
    await api.register((guarded: Api) => standInRoutes(guarded, platform, parts));
    if (parts.webBuild) await webAppRoutes(api, parts.webBuild);
  });
}

async function standInRoutes(api: Api, platform: Platform, { accessCode, mail }: LocalParts): Promise<void> {
  const publicUrl = platform.settings.PUBLIC_URL;
  api.addHook('onRequest', onlyFromOwnPages(publicUrl));
  await api.register(formBody);
  await openIdProvider(api, { publicUrl, accessCode });
  checkoutProvider(api, platform);
  testLogin(api, platform);
  if (mail) {
    const schema = { querystring: z.object({ to: z.string() }) };
    api.get('/dev/mail', { schema }, ({ query }) => mail.filter(({ to }) => to === query.to));
  }
}

async function webAppRoutes(api: Api, folder: string): Promise<void> {
  await api.register(fastifyStatic, { root: folder, wildcard: false });
  // The app routes its own addresses. Anything else that is missing stays a 404.
  api.get('/*', ({ headers }, reply) =>
    headers.accept?.includes('text/html') ? reply.sendFile('index.html') : reply.callNotFound(),
  );
}
