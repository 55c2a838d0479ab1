import { attribute, hasDescendant, isElement, namesOf, tags, textOf, type Element, type Page } from './dom';
import { hiddenTestFor } from './hidden';
import type { Passage, Region, Setting } from './passage';
import { PassageWriter } from './passageWriter';
import { homeSiteOf, isDropCap, settingWithin } from './setting';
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

function isBlock(element: Element): boolean {
  return blockTags.has(element.tagName) || /display\s*:\s*block/i.test(attribute(element, 'style') ?? '');
}

/** A row of values is read as one line, while the cells of a layout table are blocks of their own. */
function isDataRow(element: Element): boolean {
  if (element.tagName !== 'tr') return false;
  const cells = element.childNodes.filter(isElement);
  if (cells.length < 2 || cells.some((cell) => hasDescendant(cell, isBlock))) return false;
  return textOf(element).replace(/\s+/g, ' ').length < MAX_DATA_ROW_LENGTH;
}

/** Text that an element shows without holding it as such: a pictured initial, or the power of a number. */
function impliedText(element: Element, textBefore: string): string | undefined {
  if (element.tagName === 'img' && textBefore === '') return /^\p{Lu}$/u.exec(attribute(element, 'alt') ?? '')?.[0];
  if (element.tagName !== 'sup' || !/\d$/.test(textBefore) || !/^[-−]?\d+$/.test(textOf(element))) return undefined;
  return textOf(element).replace(/./g, (character) => '⁰¹²³⁴⁵⁶⁷⁸⁹'[Number(character)] ?? '⁻');
}

export function outlinePage(page: Page, url: string): Outline {
  const site = homeSiteOf(page, url);
  const isHidden = hiddenTestFor(page);
  const writer = new PassageWriter();
  const regions: Region[] = [];

  function openRegion(tag: string, names: string, parent: Region | undefined, hidden: boolean): Region {
    const from = writer.passages.length;
    const region = { tag, names, parent, hidden, hasMedia: false, hasInput: false, from, to: from };
    regions.push(region);
    return region;
  }

  function visitChildren(element: Element, region: Region, setting: Setting): void {
    const isRow = isDataRow(element);
    for (const child of element.childNodes) {
      if (!isElement(child)) writer.write(textOf(child), setting);
      else if (!isRow) visit(child, region, setting);
      else if (textOf(child).trim() && !isHidden(child)) {
        writer.endCell();
        visitChildren(child, region, { ...setting, kind: 'item' });
      }
    }
  }

  function visit(element: Element, parent: Region, outer: Setting): void {
    const tag = element.tagName;
    if (tag === 'br') return writer.breakLine(outer);
    const names = element.childNodes.length > 0 ? namesOf(element) : '';
    const dropCap = isDropCap(element, names);
    const breaksLine = isBlock(element) && !dropCap;
    const hidden = isHidden(element) || (breaksLine && attribute(element, 'aria-hidden') === 'true');
    if (hidden && !breaksLine && !hasDescendant(element, isBlock)) return;

    const implied = impliedText(element, writer.ending);
    if (mediaTags.has(tag) && !implied) {
      parent.hasMedia = true;
      writer.noteMedia();
    }
    parent.hasInput ||= inputTags.has(tag) && !/^(hidden|checkbox)$/.test(attribute(element, 'type') ?? '');
    if (breaksLine) writer.endPassage();
    if (isUnspoken(element, names, writer.ending, isHidden)) return;
    if (implied) return writer.write(implied, outer);
    if (dropCap) return writer.holdDropCap(textOf(element).trim());

    const region = openRegion(tag, names, parent, hidden);
    const setting = settingWithin(element, outer, site);
    if (breaksLine) setting.region = region;
    setting.inlineNames = breaksLine ? '' : outer.inlineNames + names;
    visitChildren(element, region, setting);
    if (breaksLine) writer.endPassage();
    region.to = writer.passages.length;
    parent.hasMedia ||= region.hasMedia;
    parent.hasInput ||= region.hasInput;
  }

  const top = openRegion('', '', undefined, false);
  visit(page.root, top, {
    region: top,
    kind: 'paragraph',
    bold: false,
    muted: false,
    preformatted: false,
    link: undefined,
    inlineNames: '',
  });
  top.to = writer.passages.length;
  return { passages: writer.passages, regions: regions.filter(({ from, to }) => to > from) };
}
