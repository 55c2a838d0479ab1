import type { DefaultTreeAdapterTypes } from 'parse5';

export type Element = DefaultTreeAdapterTypes.Element;
export type Node = DefaultTreeAdapterTypes.ChildNode;

export interface Page {
  root: Element;
  /** Every element, in source order. */
  elements: Element[];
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

/** The elements around a node, innermost first. */
export function ancestorsOf(node: Node): Element[] {
  const ancestors: Element[] = [];
  for (let around = node.parentNode; around && 'tagName' in around; around = around.parentNode) ancestors.push(around);
  return ancestors;
}

export function hasDescendant(element: Element, matches: (descendant: Element) => boolean): boolean {
  return element.childNodes.some((child) => isElement(child) && (matches(child) || hasDescendant(child, matches)));
}

export function tags(list: string): ReadonlySet<string> {
  return new Set(list.trim().split(/\s+/));
}
