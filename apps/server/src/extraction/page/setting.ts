import { siteOf, type TextBlock } from '@earmark/contract';
import { attribute, isElement, textOf, type Element, type Page } from './dom';
import { namedAny } from './names';
import type { Region, Setting } from './passage';

const MIN_LINKS_OF_MIRRORED_SITE = 20;
const smallType = /font-size\s*:\s*(?:(?:\d|1[0-2])(?:\.\d+)?px|\d(?:\.\d+)?pt|0?\.[0-8]\d*r?em|[5-8]\d%|x*-?small)/i;
const dropCapNames = namedAny('drop-caps? first-letter initial lettrine versal');

/** A lone capital that is named or floated as an initial, or that a word lacking its own follows. */
export function isDropCap(element: Element, names: string): boolean {
  const only = element.childNodes[0];
  if (element.childNodes.length !== 1 || only?.nodeName !== '#text' || !/^\s*["“‘„«]?\p{Lu}\s*$/u.test(textOf(only)))
    return false;
  if (dropCapNames.test(names) || /float\s*:/.test(attribute(element, 'style') ?? '')) return true;
  if (element.tagName !== 'div') return false;
  const siblings = element.parentNode?.childNodes.slice(0, 10).filter(isElement) ?? [];
  const next = siblings.find((_, place) => siblings[place - 1] === element);
  return next !== undefined && /^\s*\p{Ll}/u.test(textOf(next));
}

function kindOf(tag: string, outer: TextBlock['kind']): TextBlock['kind'] {
  if (/^h\d$/.test(tag)) return 'heading';
  if (tag === 'blockquote') return 'quote';
  if (tag === 'li') return 'item';
  // Only a heading that was never closed holds paragraphs.
  return tag === 'p' && outer === 'heading' ? 'paragraph' : outer;
}

const hostOf = (href: string): string | undefined => /^(?:https?:)?\/\/(?:www\.)?([^/:?#]+)/i.exec(href)?.[1];

/** The host that most of a page's links lead to, which is its own even when it is read from a mirror or an archive. */
export function homeSiteOf({ elements }: Page, url: string): string {
  const servedBy = siteOf(url);
  const counts = new Map([[servedBy, MIN_LINKS_OF_MIRRORED_SITE]]);
  for (const link of elements.filter(({ tagName }) => tagName === 'a')) {
    const host = hostOf(attribute(link, 'href') ?? '') ?? servedBy;
    counts.set(host, (counts.get(host) ?? 0) + 1);
  }
  return [...counts].reduce((most, entry) => (entry[1] > most[1] ? entry : most))[0];
}

function linkOf(element: Element, outer: Setting, site: string): Setting['link'] {
  // A button that unfolds a section is that section's heading.
  const isHeading = outer.kind === 'heading' || attribute(element, 'aria-expanded') !== undefined;
  if (element.tagName === 'button' && !isHeading) return 'inward';
  const href = element.tagName === 'a' ? attribute(element, 'href') : undefined;
  if (href === undefined) return outer.link;
  // A mail address is part of what is said, and a heading links to itself so that it can be cited.
  if (/^(mailto:[^?]|tel:)/.test(href) || (outer.kind === 'heading' && href.startsWith('#'))) return undefined;
  if (href.startsWith('#')) return 'onPage';
  const host = hostOf(href);
  return host && !host.endsWith(site) ? 'outward' : 'inward';
}

export function plainSetting(region: Region): Setting {
  return {
    region,
    kind: 'paragraph',
    bold: false,
    italic: false,
    small: false,
    centred: false,
    preformatted: false,
    inRow: false,
    link: undefined,
    inlineNames: '',
  };
}

/** How text inside an element is set, given how it is set around it. */
export function settingWithin(element: Element, outer: Setting, site: string): Setting {
  const tag = element.tagName;
  const style = attribute(element, 'style') ?? '';
  const weight = /font-weight\s*:\s*(\w+)/i.exec(style)?.[1];
  return {
    region: outer.region,
    kind: kindOf(tag, outer.kind),
    bold: weight ? /^(bold|[6-9]00)/i.test(weight) : outer.bold || tag === 'b' || tag === 'strong',
    italic: outer.italic || tag === 'em' || tag === 'i' || tag === 'cite' || style.includes('italic'),
    small: style.includes('font-size') ? smallType.test(style) : outer.small || tag === 'small',
    centred: style.includes('text-align') ? style.includes('center') : outer.centred || tag === 'center',
    preformatted: outer.preformatted || tag === 'pre',
    inRow: outer.inRow,
    link: linkOf(element, outer, site),
    inlineNames: outer.inlineNames,
  };
}
