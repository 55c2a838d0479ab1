import { readFileSync } from 'node:fs';
import type { FastifyReply } from 'fastify';
import { html } from 'ghtml';
import { type Colors, darkColors, lightColors } from '../../apps/mobile/src/theme/colors';

const variables = (colors: Colors): string =>
  `:root { ${Object.entries(colors)
    .map(([name, value]) => `--${name}: ${value};`)
    .join(' ')} }`;

export const pageCss = [
  variables(lightColors),
  `@media (prefers-color-scheme: dark) { ${variables(darkColors)} }`,
  readFileSync(new URL('page.css', import.meta.url), 'utf8'),
].join('\n');

export interface Page {
  standsInFor: string;
  title: string;
  /** HTML. The form posts back to the page's own address. */
  form: string;
}

export function sendPage(reply: FastifyReply, { standsInFor, title, form }: Page): FastifyReply {
  return reply.type('text/html; charset=utf-8').send(
    html`<!doctype html>
      <html lang="en">
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${title}</title>
        <link rel="stylesheet" href="/dev/page.css" />
        <main>
          <p class="label">Local stand-in for ${standsInFor}</p>
          <h1>${title}</h1>
          <form method="post">!${form}</form>
        </main>
      </html>`,
  );
}
