import { Refusal } from '@earmark/contract';
import { defaultTreeAdapter as tree, parse } from 'parse5';
import { MAX_ELEMENTS, MAX_NESTING, MAX_TEXT_LENGTH, MAX_TREE_STEPS, USUAL_ATTRIBUTES } from '../limits';
import { assemble } from './assemble';
import type { Element, Page } from './dom';
import { prescan } from './prescan';

/** So many characters or siblings are passed in the time that visiting one element takes. */
const SKIMMED_IN_A_STEP = 30;

/** Parses as a browser would, and gives up the moment the page passes a limit. */
export function parsePage(source: string): Page {
  const { html, restore } = prescan(source);
  const elements: Element[] = [];
  let lastLink: Element['attrs'] | undefined;
  let [depth, textLength, steps] = [0, 0, 0];

  function spend(count: number): void {
    steps += count;
    if (steps > MAX_TREE_STEPS || depth > MAX_NESTING || elements.length > MAX_ELEMENTS)
      throw new Refusal('PAGE_TOO_COMPLEX');
  }

  function admit(text: string): string {
    textLength += text.trim().length;
    if (textLength > MAX_TEXT_LENGTH) throw new Refusal('ARTICLE_TOO_LONG');
    spend((depth * text.length) / SKIMMED_IN_A_STEP);
    return restore(text);
  }

  parse(html, {
    // Some sites that draw the article with scripts keep a copy in <noscript>.
    scriptingEnabled: false,
    treeAdapter: {
      ...tree,
      createElement(tagName, namespace, attributes) {
        // A link left unclosed is reopened in every later paragraph, which would make the article look like a menu.
        const isReopenedLink = tagName === 'a' && attributes === lastLink;
        if (tagName === 'a') lastLink = attributes;
        const element = tree.createElement(tagName, namespace, isReopenedLink ? [] : attributes);
        elements.push(element);
        spend(depth);
        return element;
      },
      insertText: (parent, text) => tree.insertText(parent, admit(text)),
      // Mending misplaced markup searches a node's siblings each time.
      insertTextBefore(parent, text, next) {
        spend(parent.childNodes.length / SKIMMED_IN_A_STEP);
        tree.insertTextBefore(parent, admit(text), next);
      },
      insertBefore(parent, node, next) {
        spend(parent.childNodes.length / SKIMMED_IN_A_STEP);
        tree.insertBefore(parent, node, next);
      },
      detachNode(node) {
        spend((node.parentNode?.childNodes.length ?? 0) / SKIMMED_IN_A_STEP);
        tree.detachNode(node);
      },
      // Each repeated <html> or <body> tag adds to the first one's attributes.
      adoptAttributes(recipient, attributes) {
        if (recipient.attrs.length < USUAL_ATTRIBUTES) tree.adoptAttributes(recipient, attributes);
      },
      onItemPush() {
        depth += 1;
        spend(0);
      },
      onItemPop() {
        depth -= 1;
      },
    } satisfies typeof tree,
  });
  assemble(elements);
  return { root: elements[0] as Element, elements };
}
