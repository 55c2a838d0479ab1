import { expect } from 'vitest';
import { extractArticle } from '../article/extractArticle';
import { parsePage } from '../page/parsePage';

export const URL_OF_PAGE = 'https://www.valleycourier.example/news/bridge';
export const HEADLINE = 'The footbridge opens again';

export const story = [
  'The footbridge over the weir opened again on Saturday, eighteen months after a flood carried away its middle span and left the two halves of the village a long drive apart.',
  'Carpenters built the new deck from oak that had fallen in the same storm. They raised it by half a metre, which the river authority believes is enough for the worst winter on record.',
  'Children from the primary school were the first to cross. Their teacher said that several of them had never walked to lessons before, and that two had stopped to count the ducks.',
];
export const [first, second, third] = story;

export const paragraphs = (texts = story) => texts.map((text) => `<p>${text}</p>`).join('');

export const linkedData = (fields) =>
  `<script type="application/ld+json">${JSON.stringify({ '@type': 'NewsArticle', ...fields }).replaceAll('</', '<\\/')}</script>`;

/** A small news page around the given article markup. */
export function page(body = paragraphs(), head = '') {
  return `<!doctype html><html lang="en"><head><title>${HEADLINE} | Valley Courier</title>${head}</head><body>
    <header><a href="/">Valley Courier</a><nav><a href="/news">News</a> <a href="/sport">Sport</a></nav></header>
    <main><article><h1>${HEADLINE}</h1>${body}</article></main>
    <footer><p>The Valley Courier has been printed in the valley every week since 1902.</p></footer></body></html>`;
}

/** The story with some markup after its first paragraph. */
export const interruptedBy = (markup) => page(`<p>${first}</p>${markup}${paragraphs([second, third])}`);

export const extract = (html) => extractArticle(parsePage(html), URL_OF_PAGE);
export const heard = (html) => extract(html).blocks.map(({ text }) => text);

export const refusal = (code) => expect.objectContaining({ name: 'Refusal', code });
export const obstacle = (kind, language) => expect.objectContaining({ obstacle: { kind, language } });
