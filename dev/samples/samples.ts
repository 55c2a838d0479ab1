import { createReadStream } from 'node:fs';
import type { Api } from '../../apps/server/src/http/api';

export const samples = {
  short: 'English, short',
  long: 'English, long',
  german: 'German',
  arabic: 'Arabic',
  japanese: 'Japanese',
  swahili: 'Swahili, not supported',
};

export function sampleRoutes(api: Api): void {
  for (const name of Object.keys(samples)) {
    const file = new URL(`${name}.html`, import.meta.url);
    api.get(`/samples/${name}`, (_, reply) => reply.type('text/html').send(createReadStream(file)));
  }
}
