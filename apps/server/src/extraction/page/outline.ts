import { siteOf } from '@earmark/contract';
import { attribute, hasDescendant, isElement, namesOf, tags, textOf, type Element, type Page } from './dom';
import { hiddenTestFor } from './hidden';
import { toPassage, type Passage, type Region, type Run, type Setting } from './passage';
import { isUnspoken } from './unspoken';

/** A page as the lines of text it shows, in order, and the elements that hold them. */
export interface Outline {
  passages: Passage[];
  /** Parents come before their children. */
  regions: Region[];
}

const blockTags = tags(`
  address article aside blockquote body caption center dd details dialog div dl dt fieldset figcaption figure footer
  form h1 h2 h3 h4 h5 h6 header hgroup hr legend li main menu nav ol p pre section summary table tbody td tfoot th
  thead tr ul
`);
const mediaTags = tags('img picture video audio iframe embed object amp-img');
const inputTags = tags('input textarea select');
const MAX_DATA_ROW_LENGTH = 400;

const isBlock = (element: Element): boolean => blockTags.has(element.tagName);

/** A row of values is read as one line, while the cells of a layout table are blocks of their own. */
function isDataRow(element: Element): boolean {
  if (element.tagName !== 'tr' || element.childNodes.filter(isElement).length < 2) return false;
  const holdsBlocks = element.childNodes.some((cell) => isElement(cell) && hasDescendant(cell, isBlock));
  return !holdsBlocks && textOf(element).trim().length < MAX_DATA_ROW_LENGTH;
}

function kindOf(tag: string, outer: Setting['kind']): Setting['kind'] {
  if (/^h\d$/.test(tag)) return 'heading';
  if (tag === 'blockquote') return 'quote';
  return tag === 'li' ? 'item' : outer === 'heading' && tag === 'p' ? 'paragraph' : outer;
}

function linkOf(element: Element, site: string, kind: Setting['kind']): Setting['link'] {
  if (element.tagName === 'button' && kind !== 'heading') return 'inward';
  const href = element.tagName === 'a' ? attribute(element, 'href') : undefined;
  // A heading links to itself so that it can be cited, and a mail address is part of what is said.
  if (href === undefined || /^(mailto|tel):/.test(href) || (kind === 'heading' && href.startsWith('#')))
    return undefined;
  const host = /^(?:https?:)?\/\/([^/:?#]+)/i.exec(href)?.[1];
  return host && !host.endsWith(site) ? 'outward' : 'inward';
}

function isBold(element: Element, outer: Setting): boolean | undefined {
  const weight = /font-weight\s*:\s*(\w+)/i.exec(attribute(element, 'style') ?? '')?.[1];
  if (weight) return /^(bold|[6-9]00)/i.test(weight);
  return element.tagName === 'b' || element.tagName === 'strong' || outer.bold;
}

export function outlinePage(page: Page, url: string): Outline {
  const site = siteOf(url);
  const isHidden = hiddenTestFor(page);
  const passages: Passage[] = [];
  const regions: Region[] = [];
  let runs: Run[] = [];
  let lineBreaks = 0;
  let followsMedia = false;
  let mediaSeen = 0;
  let inputsSeen = 0;

  const textBefore = (): string => runs.at(-1)?.text.slice(-8) ?? '';

  function endPassage(): void {
    const passage = runs.length > 0 && toPassage(runs, { index: passages.length, followsMedia });
    if (passage) passages.push(passage);
    followsMedia &&= !passage;
    runs = [];
  }

  function write(text: string, setting: Setting): void {
    if (text.trim()) {
      const wrapsSentence = lineBreaks === 1 && /^\s*\p{Ll}/u.test(text) && !setting.link;
      if (lineBreaks > 0 && !wrapsSentence) endPassage();
      lineBreaks = 0;
    } else if (runs.length === 0) return;
    runs.push({ text, setting });
  }

  function writeText(text: string, setting: Setting): void {
    if (!setting.preformatted) return write(text, setting);
    text.split(/\n[^\S\n]*\n/).forEach((paragraph, nth) => {
      if (nth > 0) endPassage();
      write(paragraph, setting);
    });
  }

  function visit(element: Element, parent: Region, outer: Setting, inDataRow = false): void {
    const tag = element.tagName;
    if (mediaTags.has(tag)) {
      mediaSeen += 1;
      followsMedia ||= runs.length === 0;
    }
    if (inputTags.has(tag) && !/^(hidden|checkbox)$/.test(attribute(element, 'type') ?? '')) inputsSeen += 1;
    if (tag === 'br') {
      write(' ', outer);
      lineBreaks += 1;
    }
    const breaksLine = isBlock(element) && !inDataRow;
    if (breaksLine) endPassage();
    if (element.childNodes.length === 0) return;

    const names = namesOf(element);
    if (isUnspoken(element, names, textBefore(), isHidden)) return;
    const hidden = isHidden(element) || (breaksLine && attribute(element, 'aria-hidden') === 'true');
    if (hidden && !breaksLine && !hasDescendant(element, isBlock)) return;
    if (inDataRow && runs.length > 0 && textOf(element).trim()) {
      while (runs.at(-1)?.text.trim() === '') runs.pop();
      const last = runs.at(-1);
      if (last) last.text = last.text.trimEnd().replace(/[^,.:;]$/, '$&,') + ' ';
    }

    const from = passages.length;
    const region: Region = { tag, names, parent, hidden, hasMedia: false, hasInput: false, from, to: from };
    const isRow = isDataRow(element);
    const setting: Setting = {
      region: breaksLine ? region : outer.region,
      kind: isRow ? 'item' : kindOf(tag, outer.kind),
      bold: isBold(element, outer),
      muted: outer.muted || /^(em|i|small|cite)$/.test(tag),
      preformatted: outer.preformatted || tag === 'pre',
      link: linkOf(element, site, outer.kind) ?? outer.link,
      inlineNames: breaksLine ? '' : outer.inlineNames + names,
    };
    const [mediaBefore, inputsBefore] = [mediaSeen, inputsSeen];
    regions.push(region);
    for (const child of element.childNodes) {
      if (isElement(child)) visit(child, region, setting, isRow);
      else if ('value' in child) writeText(child.value, setting);
    }
    if (breaksLine) endPassage();
    region.to = passages.length;
    region.hasMedia = mediaSeen > mediaBefore;
    region.hasInput = inputsSeen > inputsBefore;
  }

  const top: Region = {
    tag: '',
    names: '',
    parent: undefined,
    hidden: false,
    hasMedia: false,
    hasInput: false,
    from: 0,
    to: 0,
  };
  regions.push(top);
  visit(page.root, top, { region: top, kind: 'paragraph', inlineNames: '' });
  top.to = passages.length;
  return { passages, regions: regions.filter(({ from, to }) => to > from) };
}
