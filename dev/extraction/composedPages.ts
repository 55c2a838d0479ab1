import { endsSentence, sizeOf } from '../../apps/server/src/extraction/page/text';
import type { MarkedPage } from './markedPages';
import { above, amid, below, beside, layouts, type Part, type Pen } from './pageParts';
import { seededRandom } from './random';

const MIN_SENTENCES = 40;

function sentencesOf({ paragraphs }: MarkedPage): string[] {
  return paragraphs
    .filter((paragraph) => sizeOf(paragraph) > 100)
    .flatMap((paragraph) => paragraph.replace(/[<&]/g, '').split(/(?<=\p{L}{3}[.!?।]["”]?) |(?<=。)/u))
    .filter((sentence) => endsSentence(sentence) && sizeOf(sentence) > 30 && sizeOf(sentence) < 300);
}

/** Makes a text's words unknown, as they are in most languages. */
function scrambled(text: string): string {
  return text.replace(/[a-y]/gi, (letter) => String.fromCharCode(letter.charCodeAt(0) + 1));
}

function composePage(url: string, sentences: string[], random: () => number): MarkedPage {
  const paragraphs: string[] = [];
  const between = (least: number, most: number): number => least + Math.floor(random() * (most - least + 1));
  let used = between(0, sentences.length);
  const sentence = (): string => sentences[(used += 1) % sentences.length] ?? '';
  const pen: Pen = {
    oneOf: (...choices) => choices[between(0, choices.length - 1)] as (typeof choices)[number],
    some: (least, most, write) => Array.from({ length: between(least, most) }, write).join(''),
    words: (least, most) =>
      (sentence().match(/[\u3040-\u9fff]{2}|[^\s.,!?:"“”]+ ?/g) ?? []).slice(0, between(least, most)).join(' ').trim(),
    prose: (most = 3) => Array.from({ length: between(1, most) }, sentence).join(' '),
    heard: (text) => (paragraphs.push(text.replace(/<[^>]*>/g, '')), text),
  };
  const sometimes = (chance: number, parts: Part[]): string => (random() < chance ? pen.oneOf(...parts)(pen) : '');

  const title = pen.words(3, 9);
  const opening = sometimes(0.4, above) + sometimes(0.15, above);
  const busy = pen.oneOf(0, 0.2, 0.3, 0.5);
  const pieces = Array.from(
    { length: pen.oneOf(1, 2, 3, 3, 3, 4, 4, 6, 10) },
    () => `<p>${pen.heard(random() < 0.15 ? `${pen.words(3, 8)}.` : pen.prose())}</p>${sometimes(busy, amid)}`,
  );
  const body = pen.oneOf(...layouts)(pen, {
    headline:
      pen.oneOf(
        `<h1>${title}</h1>`,
        `<h1>${title}</h1>`,
        `<h1 class="entry-title">${title}</h1>`,
        `<h2>${title}</h2>`,
        opening ? `<h1>${title}</h1>` : '',
      ) + opening,
    pieces,
    closing: sometimes(0.5, below),
    sidebar: sometimes(0.4, beside),
  });
  return { set: 'composed', url, html: `<!doctype html><title>${title}</title>${body}`, paragraphs, optional: [title] };
}

/**
 * Saved pages are nearly all long and elaborate. These are short and plain: the sentences of a marked article,
 * set in simple markup among parts whose place is known.
 */
export function composePages(sources: MarkedPage[], count: number): MarkedPage[] {
  const random = seededRandom(1);
  const texts = sources
    .map((page) => ({ url: page.url, sentences: sentencesOf(page) }))
    .filter(({ sentences }) => sentences.length >= MIN_SENTENCES);
  return Array.from({ length: count }, (_, nth) => texts[nth % texts.length] ?? [])
    .flat()
    .map(({ url, sentences }) => composePage(url, random() < 0.3 ? sentences.map(scrambled) : sentences, random));
}
