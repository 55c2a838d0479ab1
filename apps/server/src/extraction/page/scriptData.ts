import { attribute, textOf, type Element, type Page } from './dom';
import { endsSentence, essence, sizeOf } from './text';

const MAX_DEPTH = 40;
const MIN_BODY_SIZE = 200;
const bodyKey = /body|content|html|text|blocks|paragraphs|rendered|story|article|^\d+$/i;
const otherKey =
  /related|recommend|comment|teaser|excerpt|messages|i18n|translations?|locale|consent|cookie|legal|terms|privacy|footer|author/i;
const textKeys = ['html', 'text', 'value', 'children', 'content', 'data'];
const blockMarkup = /<\/(?:p|div|h\d|li)>|<br\b/i;
const inlineMarkup = /<\/(?:a|b|i|em|strong)>/i;

type Data = Record<string, unknown>;

const isData = (value: unknown): value is Data => typeof value === 'object' && value !== null;
const escaped = (text: string): string =>
  blockMarkup.test(text) || inlineMarkup.test(text) ? text : text.replaceAll('<', '&lt;');

/** Sites store a body as plain text, HTML or escaped HTML. */
export function asMarkup(body: string): string {
  const source = body.includes('&lt;/p&gt;') ? body.replaceAll('&lt;', '<').replaceAll('&gt;', '>') : body;
  return blockMarkup.test(source) ? source : `<p>${escaped(source).replace(/[\r\n]+/g, '<p>')}`;
}

/** The JSON that a script holds, or assigns to a variable. */
function dataIn(script: Element): unknown {
  if (attribute(script, 'type')?.includes('ld+json')) return undefined;
  const json = textOf(script)
    .trim()
    .replace(/^[\w$.[\]"' ]{1,80}=\s*|;$/g, '');
  try {
    return /^[[{]/.test(json) ? JSON.parse(json) : undefined;
  } catch {
    return undefined;
  }
}

function textIn(node: unknown, depth: number): string {
  if (typeof node === 'string') return escaped(node);
  if (!isData(node) || depth > MAX_DEPTH) return '';
  if (Array.isArray(node)) return node.map((child) => textIn(child, depth + 1)).join('');
  const kind = [node.type, node._type, node.nodeType, node.style].filter((name) => typeof name === 'string').join();
  if (/image|figure|embed|video|advert|promo|code|\bad\b/i.test(kind)) return '';
  const text = textIn(node[textKeys.find((key) => node[key]) ?? ''], depth + 1);
  if (/head|\bh\d/i.test(kind)) return `<h2>${text}</h2>`;
  return /item/i.test(kind) ? `<li>${text}</li>` : text;
}

/** A value as an article's markup, if it is a long text or a list of blocks of prose, as rich-text editors store them. */
function bodyIn(value: unknown): string | undefined {
  if (typeof value === 'string')
    return sizeOf(value) >= MIN_BODY_SIZE && (blockMarkup.test(value) || endsSentence(value))
      ? asMarkup(value)
      : undefined;
  if (!Array.isArray(value) || value.some((block) => isData(block) && (block.title ?? block.headline)))
    return undefined;
  const blocks = value.map((block) => textIn(block, 0)).filter(Boolean);
  const sentences = blocks.filter((block) => endsSentence(block.replace(/<[^<>]*>/g, '')));
  return sentences.length > Math.max(1, blocks.length / 2) ? `<p>${blocks.join('<p>')}` : undefined;
}

/** The markup of the article in the data that a page's scripts were to draw. One stored beside the page's title comes first. */
export function bodyInScriptData({ elements }: Page, title: string): string {
  const wanted = essence(title);
  let best = { markup: '', worth: 0 };

  function search(data: unknown, depth: number, wasTitled: boolean): void {
    if (!isData(data) || depth > MAX_DEPTH) return;
    const ownTitle = data.title ?? data.headline;
    const isTitled = typeof ownTitle === 'string' ? essence(ownTitle) === wanted : wasTitled;
    for (const [key, value] of Object.entries(data)) {
      if (otherKey.test(key)) continue;
      const markup = bodyKey.test(key) ? bodyIn(value) : undefined;
      const worth = (markup?.length ?? 0) * (isTitled ? 10 : 1);
      if (markup === undefined) search(value, depth + 1, isTitled);
      else if (worth > best.worth) best = { markup, worth };
    }
  }

  for (const script of elements.filter(({ tagName }) => tagName === 'script')) search(dataIn(script), 0, false);
  return best.markup;
}
