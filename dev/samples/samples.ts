import { readFile } from 'node:fs/promises';
import { html } from 'ghtml';
import type { Api } from '../../apps/server/src/http/api';

export const samples = [
  { name: 'short', label: 'English, short', language: 'en', title: 'Why bread goes stale' },
  { name: 'long', label: 'English, long', language: 'en', title: 'How lighthouses learned to speak' },
  { name: 'german', label: 'German', language: 'de', title: 'Warum der Wald nach Regen duftet' },
  { name: 'arabic', label: 'Arabic', language: 'ar', title: 'كيف تجد الطيور طريقها' },
  { name: 'japanese', label: 'Japanese', language: 'ja', title: 'お茶の味と湯の温度' },
  { name: 'swahili', label: 'Swahili, not supported', language: 'sw', title: 'Mti wa mbuyu na maji yake' },
];

export function sampleRoutes(api: Api): void {
  for (const { name, language, title } of samples) {
    api.get(`/samples/${name}`, async (_, reply) => {
      const body = await readFile(new URL(`${name}.html`, import.meta.url), 'utf8');
      return reply.type('text/html; charset=utf-8').send(
        html`<!doctype html>
          <html lang="${language}">
            <meta name="viewport" content="width=device-width, initial-scale=1" />
            <meta property="og:site_name" content="Earmark Samples" />
            <title>${title}</title>
            <link rel="stylesheet" href="/dev/page.css" />
            <nav class="label">Earmark Samples</nav>
            <article dir="auto">
              <h1>${title}</h1>
              !${body}
            </article>
          </html>`,
      );
    });
  }
}
