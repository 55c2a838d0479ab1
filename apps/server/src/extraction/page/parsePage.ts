import { Refusal } from '@earmark/contract';
import { defaultTreeAdapter, parse } from 'parse5';
import { MAX_ELEMENTS, MAX_NESTING, MAX_TEXT_LENGTH, USUAL_ATTRIBUTES } from '../limits';
import { assemble } from './assemble';
import type { Element, Page } from './dom';
import { prescan } from './prescan';

/** Parses as a browser would, and gives up the moment the page passes a limit. */
export function parsePage(source: string): Page {
  const { html, lifted } = prescan(source);
  const elements: Element[] = [];
  let lastLink: Element['attrs'] | undefined;
  let depth = 0;
  let textLength = 0;
  parse(html, {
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
        defaultTreeAdapter.insertText(parent, (text.startsWith('\ue000') ? lifted.get(text) : undefined) ?? text);
      },
      // Each repeated <html> or <body> tag adds to the first one's attributes.
      adoptAttributes(recipient, attributes) {
        if (recipient.attrs.length < USUAL_ATTRIBUTES) defaultTreeAdapter.adoptAttributes(recipient, attributes);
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
  assemble(elements);
  return { root: elements[0] as Element, elements };
}
