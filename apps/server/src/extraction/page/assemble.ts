import { defaultTreeAdapter as tree, type DefaultTreeAdapterTypes } from 'parse5';
import { ancestorsOf, attribute, isElement, textOf, type Element, type Node } from './dom';

type Parent = DefaultTreeAdapterTypes.ParentNode;

const MAX_STREAMED_PARTS = 500;
const swapCalls = /\(\s*["']([^"']{1,60})["']\s*,\s*["']([^"']{1,60})["']/g;

function adopt(parent: Parent, nodes: Node[]): void {
  parent.childNodes = nodes;
  for (const node of nodes) node.parentNode = parent;
}

function slotsIn({ childNodes }: Parent): Element[] {
  return childNodes.filter(isElement).flatMap((child) => (child.tagName === 'slot' ? [child] : slotsIn(child)));
}

/** Shows a declared shadow tree in place of its host's children, which go to its slots. */
function attachShadow(template: Element): void {
  const host = template.parentNode;
  const shadow = (template as Partial<DefaultTreeAdapterTypes.Template>).content;
  if (!host?.childNodes.includes(template) || !shadow) return;
  const slots = new Map(slotsIn(shadow).map((slot) => [attribute(slot, 'name') ?? '', { slot, nodes: [] as Node[] }]));
  for (const node of host.childNodes) {
    if (node !== template) slots.get((isElement(node) && attribute(node, 'slot')) || '')?.nodes.push(node);
  }
  for (const { slot, nodes } of slots.values()) if (nodes.length > 0) adopt(slot, nodes);
  adopt(host, shadow.childNodes);
}

/** Puts a part in place of its marker, and of the stand-in that follows the marker up to a closing comment. */
function swapIn(marker: Element, part: Element): void {
  const parent = marker.parentNode;
  if (!parent || ancestorsOf(marker).includes(part)) return;
  const siblings = parent.childNodes;
  const from = siblings.indexOf(marker);
  const comment = (node: Node | undefined): string => (node && tree.isCommentNode(node) ? node.data : '');
  const hasStandIn = comment(siblings[from - 1]) === '$?';
  const end = hasStandIn ? siblings.findIndex((node, place) => place > from && comment(node) === '/$') : from;
  adopt(parent, [...siblings.slice(0, from), ...part.childNodes, ...siblings.slice(Math.max(from, end) + 1)]);
  marker.parentNode = null;
  part.childNodes = [];
}

/** A server that streams a page sends its slow parts last and hidden, each with a call that names it and its place. */
function placeStreamedParts(elements: Element[]): void {
  const isPart = (element: Element): boolean => attribute(element, 'hidden') !== undefined;
  const byId = new Map(elements.map((element) => [attribute(element, 'id'), element]));
  const calls = elements
    .filter(({ tagName }) => tagName === 'script')
    .flatMap((script) => [...textOf(script).slice(-500).matchAll(swapCalls)]);
  for (const [, ...ids] of calls.slice(0, MAX_STREAMED_PARTS)) {
    const pair = ids.flatMap((id) => byId.get(id) ?? []);
    const [marker, part] = [pair.find((element) => !isPart(element)), pair.find(isPart)];
    if (marker && part) swapIn(marker, part);
  }
}

/** Moves the parts of a page to where a browser shows them once it has loaded. */
export function assemble(elements: Element[]): void {
  for (const template of elements.filter(({ tagName }) => tagName === 'template')) {
    if (attribute(template, 'shadowrootmode') ?? attribute(template, 'shadowroot')) attachShadow(template);
  }
  placeStreamedParts(elements);
}
