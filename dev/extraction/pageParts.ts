/** Writes the text of a composed page, by chance. */
export interface Pen {
  oneOf: <Choice>(...choices: Choice[]) => Choice;
  some: (least: number, most: number, write: () => string) => string;
  words: (least: number, most: number) => string;
  /** Up to so many sentences. */
  prose: (most?: number) => string;
  /** Marks a text as part of the article. */
  heard: (text: string) => string;
}

export type Part = (pen: Pen) => string;

const paragraph: Part = ({ heard, prose }) => `<p>${heard(prose())}</p>`;
const heading: Part = ({ heard, words, oneOf }) =>
  `<h2>${heard(words(1, 7))}</h2>`.replaceAll('h2>', oneOf('h2>', 'h3>'));
const list: Part = ({ heard, words, prose, some, oneOf }) => {
  const item = oneOf(
    () => words(1, 3),
    () => words(3, 11),
    () => prose(1),
  );
  return `<ul>${some(2, 6, () => `<li>${heard(item())}</li>`)}</ul>`;
};
const link: Part = ({ words }) => `<a href="/other">${words(3, 10)}</a>`;
const links: Part = (pen) => `<ul>${pen.some(2, 4, () => `<li>${link(pen)}</li>`)}</ul>`;
const person: Part = ({ oneOf }) =>
  `${oneOf('Mira', 'Jon', 'Alessandra', 'Wei')} ${oneOf('Holt', 'Okonkwo', 'Lindqvist')}`;
const date: Part = ({ oneOf }) => oneOf('June 12, 2024', '4 October 2019', '21.03.2022', '2023-11-05');
const caption: Part = ({ oneOf, words }) => words(3, 10) + oneOf('.', '');
const picture = '<img src="a.jpg">';

/** Between the headline and the text. */
export const above: Part[] = [
  (pen) => `<p>By ${person(pen)}</p>${pen.oneOf('', `<p>${date(pen)}</p>`)}`,
  (pen) =>
    `<div class="${pen.oneOf('byline', 'meta', 'info')}">${person(pen)}${pen.oneOf('', ` · ${date(pen)}`)}</div>`,
  ({ heard, oneOf, prose, words }) =>
    `<p class="${oneOf('standfirst', 'lead', 'big', 'sub')}">${heard(oneOf(prose(1), words(12, 22)))}</p>`,
  (pen) =>
    `<${pen.oneOf('aside', 'section')} class="${pen.oneOf('summary', 'highlights')}">${heading(pen)}${list(pen)}</aside></section>`,
  (pen) => `<div class="box">${heading(pen)}${list(pen)}</div>`,
  (pen) => `<figure>${picture}<figcaption>${caption(pen)}</figcaption></figure>`,
];

const text: Part[] = [
  (pen) => heading(pen) + paragraph(pen),
  (pen) => pen.oneOf(heading, () => '')(pen) + list(pen),
  ({ heard, words, oneOf }) => `<p>${heard(words(1, 7) + oneOf('.', '.', '?', '!'))}</p>`,
  ({ heard, words, some }) => some(1, 4, () => `<p>${heard(`“${words(1, 9)}.”`)}</p>`),
  ({ heard, words, prose, oneOf }) =>
    `<p>${heard(`${words(2, 6)} <a href="${oneOf('/other', 'https://else.example')}">${words(1, 4)}</a> ${prose(2)}`)}</p>`,
  ({ heard, prose, oneOf }) => `<p class="${oneOf('large', 'note', 'first')}">${heard(prose(2))}</p>`,
  ({ heard, prose, oneOf }) => `<blockquote>${oneOf('<p>', '')}${heard(prose(2))}</blockquote>`,
  ({ heard, words, some, oneOf }) =>
    `${oneOf('<p>', '<blockquote>')}${some(3, 16, () => `${heard(words(3, 8))}<br>`)}</p></blockquote>`,
  (pen) =>
    `${pen.oneOf(`<figure>${picture}</figure>`, '')}<p><em>${pen.heard(`${pen.words(6, 9)} ${pen.prose(2)}`)}</em></p>${paragraph(pen)}`,
  (pen) => pen.oneOf(`<figure>${picture}</figure>`, `<p>${picture}</p>`) + paragraph(pen),
  ({ heard, words, some }) =>
    `<dl class="facts">${some(2, 4, () => `<dt>${heard(words(1, 4))}</dt><dd>${heard(words(2, 8))}</dd>`)}</dl>`,
  (pen) =>
    `<p>${pen.some(2, 6, () => `<span class="block ${pen.oneOf('line', 'term')}">${pen.heard(pen.words(2, 7))}</span>`)}</p>${paragraph(pen)}`,
  (pen) =>
    pen.some(
      2,
      4,
      () => `<div class="entry"><h2><a href="/other">${pen.heard(pen.words(1, 3))}</a></h2>${paragraph(pen)}</div>`,
    ),
  (pen) =>
    `<div class="${pen.oneOf('accordion', 'parts')}">${pen.some(2, 4, () => `<section>${heading(pen)}<div>${paragraph(pen)}</div></section>`)}</div>`,
  (pen) => pen.some(2, 4, () => `<details><summary>${pen.heard(pen.words(2, 6))}</summary>${paragraph(pen)}</details>`),
  (pen) =>
    pen.some(
      3,
      7,
      () =>
        `<div class="turn"><div class="meta"><span class="${pen.oneOf('speaker', 'name')}">${pen.heard(pen.oneOf('Mira', 'Jon Holt'))}</span></div>${paragraph(pen)}</div>`,
    ),
  (pen) => {
    const amount = (): string =>
      pen.heard(`${pen.oneOf('2', '250 g', '1 cup')} <${pen.oneOf('a href="/other"', 'span')}>${pen.words(1, 3)}</a>`);
    return `<div class="recipe"><a href="/print">Print</a><div class="${pen.oneOf('ingredients', 'needs')}">${heading(pen)}<div><button>2x</button></div><ul>${pen.some(3, 7, () => `<li>${amount()}</li>`)}</ul></div><div class="steps">${heading(pen)}${list(pen)}</div></div>`;
  },
  (pen) =>
    `<table><tr><th>Name<th>Figure${pen.some(2, 5, () => `<tr><td>${pen.words(1, 3)}<td>12`)}</table>${paragraph(pen)}`,
];

const clutter: Part[] = [
  (pen) => `<figure>${picture}<div>${caption(pen)}</div></figure>`,
  (pen) =>
    `<div class="${pen.oneOf('photo', 'wide')}">${picture}${pen.oneOf('<p>', '<span>')}${caption(pen)}${pen.oneOf('', `<p>${person(pen)}`)}</div>`,
  (pen) => `<p>${picture}${pen.oneOf('<br>', '<p>')}${pen.oneOf('<em>', '<small>')}${caption(pen)}</em></small></p>`,
  (pen) => `<p>${pen.oneOf('Photo by', 'Image credit:', 'Foto:')} ${person(pen)}</p>`,
  ({ oneOf, prose }) =>
    `<div class="${oneOf('ad', 'promo', 'share', 'newsletter')}">${oneOf('<p>', '')}${prose(1)}</div>`,
  ({ oneOf, prose }) =>
    `<div><span>${oneOf('Sponsored', 'Advertisement')}</span>${oneOf('', `<p>${prose(1)}</p>`)}</div>`,
  ({ words, prose, oneOf }) =>
    `<div><h3>${words(2, 4)}</h3>${oneOf(`<p>${prose(1)}</p><form><input></form>`, `<p>Sign up for our newsletter ${words(2, 6)}.</p>`)}</div>`,
  ({ words, oneOf }) =>
    `<p>${oneOf('<em>', '')}Subscribe to our newsletter <a href="/letter">${words(1, 4)}</a>.</em></p>`,
  ({ words }) => `<div><p>We use cookies to ${words(3, 12)}.</p><button>OK</button></div>`,
  (pen) => `<h3>Related articles</h3>${links(pen)}`,
  (pen) => `<section><h4>${pen.words(1, 3)}</h4>${links(pen)}</section>`,
  (pen) => `<div>${picture}<h3>${link(pen)}</h3><p>${pen.oneOf(caption(pen), pen.prose(1))}</p></div>`,
  ({ prose, oneOf }) =>
    oneOf('<aside>$</aside>', '<div hidden>$</div>', '<noscript>$</noscript>').replace('$', () => `<p>${prose(1)}</p>`),
];

/** After any paragraph. */
export const amid: Part[] = [...text, ...clutter];

/** After the text, and often in its container. */
export const below: Part[] = [
  (pen) =>
    pen.some(
      1,
      2,
      () =>
        `<p>${pen.oneOf(`${person(pen)} contributed reporting.`, `Follow ${person(pen)} on Instagram.`, '© 2024. All rights reserved.')}</p>`,
    ),
  (pen) =>
    `<h2>${pen.oneOf('References', 'Sources')}</h2><ol>${pen.some(1, 4, () => `<li>${person(pen)} (2011). ${pen.words(4, 9)}.</li>`)}</ol>`,
  (pen) => `<div class="${pen.oneOf('author-bio', 'promo')}">${pen.oneOf('<p>', '')}${pen.prose(2)}</div>`,
  ({ oneOf, words }) =>
    `<div>${oneOf('Tags:', 'Pages: 1')} <a href="/2">${oneOf('2', words(1, 1))}</a> <a href="/3">3</a></div>`,
  ({ words, oneOf }) =>
    `<div${oneOf('', ' style="font-size:11px"')}><p>You received this email ${words(6, 14)}.</p><p>${words(4, 12)}.</p><p>${words(2, 8)} or <a href="/leave">unsubscribe</a>.</p></div>`,
  (pen) =>
    `<button>Read more</button><div hidden>${pen.some(1, 3, () => `<p>${pen.heard(pen.some(5, 7, () => `${pen.prose()} `))}</p>`)}</div>`,
  (pen) => `<aside><h2>${pen.words(2, 3)}</h2>${links(pen)}</aside>`,
];

/** Outside the article. */
export const beside: Part[] = [
  (pen) =>
    pen.some(
      1,
      3,
      () =>
        `<article class="post"><h2>${pen.oneOf(link(pen), pen.words(1, 7))}</h2><div class="${pen.oneOf('entry-content', '')}">${pen.some(1, 3, () => `<p>${pen.prose(5)}</p>`)}</div></article>`,
    ),
  (pen) =>
    `<article class="post"><h1>${pen.words(3, 7)}</h1><div class="entry-content">${pen.some(2, 5, () => `<p>${pen.prose()}</p>`)}</div></article>`,
  (pen) => `<div class="sidebar"><h3>${pen.words(1, 2)}</h3><p>${pen.prose(2)}</p>${links(pen)}</div>`,
];

interface Contents {
  headline: string;
  /** Each paragraph, with any part that follows it. */
  pieces: string[];
  closing: string;
  sidebar: string;
}

function site(pen: Pen, main: string): string {
  const menu = pen.some(2, 5, () => `<a href="/other">${pen.words(1, 1)}</a> `);
  const footer = pen.oneOf(menu, `<p>${pen.prose(1)}</p>`, `<p>© ${pen.words(2, 4)}</p>`);
  return `<header><a href="/">${pen.words(2, 2)}</a><nav>${menu}</nav></header>${pen.oneOf(`<main>${main}</main>`, main)}<footer>${footer}</footer>`;
}

export const layouts: ((pen: Pen, contents: Contents) => string)[] = [
  (pen, { headline, pieces, closing }) =>
    pen.oneOf('', '<article>', '<div class="page">', '<form><input>') + headline + pieces.join('') + closing,
  (pen, { headline, pieces, closing, sidebar }) =>
    site(pen, `<article>${headline}${pieces.join('')}${closing}</article>${sidebar}`),
  (pen, { headline, pieces, closing, sidebar }) =>
    site(pen, `<article>${headline}${pieces.join('')}</article>${closing}${sidebar}`),
  (pen, { headline, pieces, closing, sidebar }) =>
    site(
      pen,
      `<article class="post"><header>${headline}</header><div class="${pen.oneOf('entry-content', 'copy', '')}">${pieces.join('')}</div>${closing}</article>${sidebar}`,
    ),
  (pen, { headline, pieces, closing }) => {
    const wrap = pen.oneOf(
      (piece: string) => `<article>${piece}</article>`,
      (piece: string) =>
        `<div class="${pen.oneOf('one', 'two', '')}">${pen.oneOf(piece, `<div>${piece}</div>`)}</div>${pen.oneOf('', '<div class="ad">Advertisement</div>')}`,
    );
    return site(pen, `<article>${headline}${pieces.map(wrap).join('')}${closing}</article>`);
  },
  (pen, { headline, pieces, closing }) =>
    pen.oneOf(
      `<table>${[headline, ...pieces, closing].map((piece) => `<tr><td>${piece}`).join('')}</table>`,
      `${headline}<table><tr><td>${links(pen)}<td>${pieces.join('').replaceAll('<p>', '<br><br>')}${closing}</table>`,
    ),
];
