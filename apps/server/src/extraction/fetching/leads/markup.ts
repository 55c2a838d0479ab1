import { attribute, type Element, type Page } from '../../page/dom';
import { resolveAddress } from '../resolveAddress';

export function elementsNamed({ elements }: Page, ...tagNames: string[]): Element[] {
  return elements.filter(({ tagName }) => tagNames.includes(tagName));
}

export function isWithin(element: Element, matches: (ancestor: Element) => boolean): boolean {
  const parent = element.parentNode;
  return parent !== null && 'tagName' in parent && (matches(parent) || isWithin(parent, matches));
}

export function isInNoscript(element: Element): boolean {
  return isWithin(element, ({ tagName }) => tagName === 'noscript');
}

export function hasRel(element: Element, relation: string): boolean {
  return attribute(element, 'rel')?.toLowerCase().split(/\s+/).includes(relation) ?? false;
}

/** What the page's relative links start from. */
export function baseOf(page: Page, url: string): string {
  const [href] = elementsNamed(page, 'base').flatMap((base) => attribute(base, 'href') ?? []);
  return resolveAddress(href, url) ?? url;
}
