import type { Article } from '@earmark/contract';

// Latin, Greek, Cyrillic and Arabic marks. Those of Hindi and Japanese make other letters, so they stay.
const ACCENTS = /[\u0300-\u036f\u064b-\u065f]/g;
const QUOTES = /\p{Quotation_Mark}/gu;

/** Letters that Unicode does not split into a plain letter and an accent. */
const plainLetters: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  þ: 'th',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ð: 'd',
  ı: 'i',
  ς: 'σ',
};
const UNSPLIT = new RegExp(`[${Object.keys(plainLetters).join('')}]`, 'g');

function toPlain(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(ACCENTS, '')
    .replace(QUOTES, '')
    .replace(UNSPLIT, (letter) => plainLetters[letter] ?? letter);
}

// Parsing thousands of addresses as URLs would hold up the first keystroke.
const HOST = /\/\/(?:www\.)?([^/]+)/;

const plainTexts = new WeakMap<Article, string>();

function plainTextOf(article: Article): string {
  const { title, siteName, url } = article;
  const text = plainTexts.get(article) ?? toPlain([title, siteName, HOST.exec(url)?.[1]].join(' '));
  plainTexts.set(article, text);
  return text;
}

/** Passes the articles whose title and site hold every word of the search, whatever the case and accents. */
export function matching(search: string): (article: Article) => boolean {
  const words = toPlain(search).split(/\s+/).filter(Boolean);
  return (article) => words.every((word) => plainTextOf(article).includes(word));
}
