import { Refusal, refusalSchema } from '@earmark/contract';
import { sql } from 'drizzle-orm';
import { z } from 'zod';
import { demandRoom } from '../platform/dataDisk';
import { hasPulse } from '../platform/heartbeat';
import type { Platform } from '../platform/platform';
import { workers } from '../platform/schema';
import type { Api } from './api';

export function statusRoutes(api: Api, { db, disk }: Platform): void {
  function healthCheck(path: string, summary: string, check: () => Promise<unknown>): void {
    const response = { 200: z.object({ status: z.literal('ok') }), 503: refusalSchema };
    api.get(path, { logLevel: 'warn', config: { rateLimit: false }, schema: { summary, response } }, async () => {
      await check();
      return { status: 'ok' } as const;
    });
  }

  healthCheck('/health', 'Whether articles can be saved and spoken', async () => {
    demandRoom(disk);
    if ((await db.$count(workers, hasPulse)) === 0) throw new Refusal('NO_WORKER');
  });
  healthCheck('/health/api', 'Whether this process can answer calls', () => db.execute(sql`select 1`));

  api.get('/openapi.json', { schema: { hide: true } }, () => api.swagger());
}
