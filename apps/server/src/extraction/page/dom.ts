import { Refusal } from '@earmark/contract';
import { defaultTreeAdapter, parse, type DefaultTreeAdapterTypes } from 'parse5';
import { MAX_ELEMENTS, MAX_NESTING, MAX_TEXT_LENGTH } from '../limits';

export type Element = DefaultTreeAdapterTypes.Element;
export type Node = DefaultTreeAdapterTypes.ChildNode;

export interface Page {
  root: Element;
  /** Every element, in source order. */
  elements: Element[];
}

const HEAVY_PAGE_LENGTH = 300_000;
const scripts = /(<script\b(?<=(?:^|>)\s*<script)[^>]{0,1000}>)[^]*?(?=<\/script|$)/gi;
const inlinedFiles = /;base64,[\w+/=]+/g;

/** The parser spends some thirty bytes on each character, so a heavy page first loses its programs and inlined files. */
function lightened(html: string): string {
  if (html.length < HEAVY_PAGE_LENGTH) return html;
  return html
    .replace(scripts, (script, tag: string) => (/ld\+json/i.test(tag) ? script : tag))
    .replace(inlinedFiles, '');
}

/** Parses as a browser would, and gives up the moment the page passes a limit. */
export function parsePage(html: string): Page {
  const elements: Element[] = [];
  let lastLink: Element['attrs'] | undefined;
  let depth = 0;
  let textLength = 0;
  parse(lightened(html), {
    // Some sites that draw the article with scripts keep a copy in <noscript>.
    scriptingEnabled: false,
    treeAdapter: {
      ...defaultTreeAdapter,
      createElement(tagName, namespace, attributes) {
        // A link left unclosed is reopened in every later paragraph, which would make the article look like a menu.
        const isReopenedLink = tagName === 'a' && attributes === lastLink;
        if (tagName === 'a') lastLink = attributes;
        const element = defaultTreeAdapter.createElement(tagName, namespace, isReopenedLink ? [] : attributes);
        if (elements.push(element) > MAX_ELEMENTS) throw new Refusal('PAGE_TOO_COMPLEX');
        return element;
      },
      insertText(parent, text) {
        if (parent.nodeName !== 'style' && parent.nodeName !== 'script') textLength += text.trim().length;
        if (textLength > MAX_TEXT_LENGTH) throw new Refusal('ARTICLE_TOO_LONG');
        defaultTreeAdapter.insertText(parent, text);
      },
      onItemPush() {
        depth += 1;
        if (depth > MAX_NESTING) throw new Refusal('PAGE_TOO_COMPLEX');
      },
      onItemPop() {
        depth -= 1;
      },
    } satisfies typeof defaultTreeAdapter,
  });
  return { root: elements[0] as Element, elements };
}

export function isElement(node: Node): node is Element {
  return 'tagName' in node;
}

export function attribute(element: Element, name: string): string | undefined {
  return element.attrs.find((candidate) => candidate.name === name)?.value;
}

export function textOf(node: Node): string {
  if (isElement(node)) return node.childNodes.map(textOf).join('');
  return 'value' in node ? node.value : '';
}

export function hasDescendant(element: Element, matches: (descendant: Element) => boolean): boolean {
  return element.childNodes.some((child) => isElement(child) && (matches(child) || hasDescendant(child, matches)));
}

const namingAttributes = new Set(['class', 'id', 'itemprop', 'role', 'data-testid', 'data-component']);
// Such classes describe a state, a topic or a styling variant, not what the element is.
const incidentalClass = /(?<!\S)(?:(?:has|with|without|no|not|tag|category|format|topic)[-_]\S*|[^\s:[]*[:[]\S*)/g;

/** What the site calls an element, as lower-case words between spaces: `postMeta_top` gives " post meta top ". */
export function namesOf(element: Element): string {
  let names = element.tagName.includes('-') ? element.tagName : '';
  for (const { name, value } of element.attrs) {
    // The id of a heading or section is usually made from its words, such as "social-life".
    if (name === 'id' && /^(h\d|section|a|span)$/.test(element.tagName) && value !== 'comments') continue;
    if (namingAttributes.has(name)) names += ` ${value.slice(0, 300)}`;
    else if (/^data-ad(-?(unit|slot|client))?$/.test(name)) names += ' ad';
  }
  if (!names) return '';
  return ` ${names} `
    .replace(incidentalClass, '')
    .replace(/[^A-Za-z]+|(?<=[a-z])(?=[A-Z])/g, ' ')
    .toLowerCase();
}

/** A pattern that finds any of the space-separated words in `namesOf`. A hyphen stands for an optional space. */
export function namedAny(words: string): RegExp {
  return new RegExp(` (?:${words.trim().split(/\s+/).join('|').replaceAll('-', ' ?')}) `);
}

export function tags(list: string): ReadonlySet<string> {
  return new Set(list.trim().split(/\s+/));
}
