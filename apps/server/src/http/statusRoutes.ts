import { errorMessages, refusalSchema } from '@earmark/contract';
import { z } from 'zod';
import type { Platform } from '../platform/platform';
import { voices } from '../platform/schema';
import type { Api } from './api';

export function statusRoutes(api: Api, { db }: Platform): void {
  const response = { 200: z.object({ status: z.literal('ok') }), 503: refusalSchema };

  api.get(
    '/health',
    {
      logLevel: 'warn',
      config: { rateLimit: false },
      schema: { summary: 'Whether articles can be saved and spoken', response },
    },
    async (_request, reply) => {
      if ((await db.$count(voices)) > 0) return { status: 'ok' } as const;
      return reply.code(503).send({ code: 'VOICE_UNAVAILABLE', message: errorMessages.VOICE_UNAVAILABLE });
    },
  );

  api.get('/openapi.json', { schema: { hide: true } }, () => api.swagger());
}
