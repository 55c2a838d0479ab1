import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import { createServer, type RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';
import fc from 'fast-check';
import { html } from 'ghtml';

/** Earmark does not speak Swahili. */
const samples = { en: 'long', de: 'german', ar: 'arabic', ja: 'japanese', sw: 'swahili' };

export interface ArticleOptions {
  title?: string;
  siteName?: string;
  language?: keyof typeof samples;
  /** The text stops at the first sentence end from this count on. 160 words are estimated as a minute. */
  words?: number;
  /** Your own text, in any language, in place of generated text. */
  paragraphs?: string[];
}

export type Site = Awaited<ReturnType<typeof startSite>>;

/** A loopback web site for the server to fetch pages from. */
export async function startSite() {
  const pages = new Map<string, RequestListener>();
  const server = createServer((request, response) => {
    const answer = pages.get(new URL(request.url ?? '/', origin).pathname);
    if (answer) answer(request, response);
    else response.writeHead(404).end();
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const origin: string = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;

  /** Answers at a new address, which it returns. */
  function serve(answer: RequestListener) {
    const path = `/${randomUUID()}`;
    pages.set(path, answer);
    return origin + path;
  }

  function servePage(page: string) {
    return serve((_, response) => response.writeHead(200, { 'content-type': 'text/html; charset=utf-8' }).end(page));
  }

  function publish(options: ArticleOptions = {}) {
    const article = writeArticle(options);
    return { ...article, url: servePage(article.html) };
  }

  function close() {
    server.close();
    server.closeAllConnections();
  }

  return { origin, serve, servePage, publish, close };
}

let written = 0;

/** Each call gives a different title and text. */
export function writeArticle(options: ArticleOptions = {}) {
  written += 1;
  const { title = `Field notes ${written}`, siteName = 'Harbour Review', language = 'en', words = 60 } = options;
  const { paragraphs = writeParagraphs(language, words, written) } = options;
  const page = html`<!doctype html>
    <meta charset="utf-8" />
    <meta property="og:site_name" content="${siteName}" />
    <title>${title}</title>
    <article>
      <h1>${title}</h1>
      !${paragraphs.map((paragraph) => html`<p>${paragraph}</p>`)}
    </article>`;
  return { title, siteName, paragraphs, html: page };
}

function writeParagraphs(language: keyof typeof samples, words: number, seed: number) {
  const split = (text: string, granularity: 'word' | 'sentence') => [
    ...new Intl.Segmenter(language, { granularity }).segment(text),
  ];
  const sample = readFileSync(new URL(`../../dev/samples/${samples[language]}.html`, import.meta.url), 'utf8');
  const sentences = [...sample.matchAll(/<p>([^<]+)<\/p>/g)]
    .flatMap(([, text = '']) => split(text.replace(/\s+/g, ' ').trim(), 'sentence'))
    .map(({ segment }) => segment.trim());

  const shuffled = fc.noBias(fc.shuffledSubarray(sentences, { minLength: sentences.length }));
  const supply = fc.sample(shuffled, { seed, numRuns: Math.ceil(words / sentences.length) }).flat();
  const paragraphs: string[][] = [];
  let count = 0;
  for (const [index, sentence] of supply.entries()) {
    if (count >= words) break;
    (paragraphs[Math.floor(index / 3)] ??= []).push(sentence);
    count += split(sentence, 'word').filter(({ isWordLike }) => isWordLike).length;
  }
  return paragraphs.map((paragraph) => paragraph.join(language === 'ja' ? '' : ' '));
}
