import { attribute, isElement, textOf, type Element, type Node, type Page } from '../../page/dom';
import { resolveAddress } from '../resolveAddress';
import { baseOf, elementsNamed, hasRel, isInNoscript } from './markup';
import { findRefreshWithoutScripts } from './refresh';

/** Beside more text than this, a frame is something embedded and not the page itself. */
const MAX_TEXT_AROUND_FRAME = 200;

function shownLength(node: Node): number {
  if (!isElement(node)) return textOf(node).trim().length;
  if (/^(head|script|style|noscript|noframes|iframe|header|nav|footer|a)$/.test(node.tagName)) return 0;
  return node.childNodes.reduce((sum, child) => sum + shownLength(child), 0);
}

function isUnseen(frame: Element): boolean {
  return (
    /^(about:|javascript:|$)/.test(attribute(frame, 'src') ?? '') ||
    isInNoscript(frame) ||
    attribute(frame, 'hidden') !== undefined ||
    ['width', 'height'].some((side) => /^[01](px)?$/.test(attribute(frame, side) ?? '')) ||
    /display:\s*none|visibility:\s*hidden/.test(attribute(frame, 'style') ?? '')
  );
}

function findMainFrame(page: Page): Element | undefined {
  if (shownLength(page.root) > MAX_TEXT_AROUND_FRAME) return undefined;
  const frames = elementsNamed(page, 'iframe', 'frame').filter((frame) => !isUnseen(frame));
  if (frames.length === 1) return frames[0];
  return frames.find((frame) =>
    ['name', 'id'].some((name) => /main|content|body|article/i.test(attribute(frame, name) ?? '')),
  );
}

/** Where the text of an empty shell may be: in its frame, its AMP copy, or its version for browsers without scripts. */
export function findCopies(page: Page, url: string): string[] {
  const frame = findMainFrame(page);
  const amp = elementsNamed(page, 'link').find((link) => hasRel(link, 'amphtml'));
  return [frame && attribute(frame, 'src'), amp && attribute(amp, 'href'), findRefreshWithoutScripts(page, url)]
    .flatMap((link) => resolveAddress(link, baseOf(page, url)) ?? [])
    .filter((address) => address !== url);
}
