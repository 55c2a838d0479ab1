import { displayOf } from './display';
import { attribute, hasDescendant, isElement, tags, textOf, type Element, type Page } from './dom';
import { formulaOf, raised, wrappedMath } from './formulas';
import { nameReader } from './names';
import type { Passage, Region, Setting } from './passage';
import { PassageWriter } from './passageWriter';
import { homeSiteOf, isDropCap, plainSetting, settingWithin } from './setting';
import { readDataTable, type DataTable } from './tables';
import { isCodeListing, isUnspoken } from './unspoken';

/** A page as the lines of text it shows, in order, and the elements that hold them. */
export interface Outline {
  passages: Passage[];
  /** Parents come before their children. */
  regions: Region[];
}

export interface HeadedOutline extends Outline {
  /** The line that shows the title. */
  headline: Passage | undefined;
}

const mediaTags = tags('img picture video audio iframe embed object amp-img');
const inputTags = tags('input textarea select');

/** Text that an element shows without holding it as such: a formula, a pictured initial, or the power of a number. */
function impliedText(element: Element, textBefore: string): string | undefined {
  const formula = formulaOf(wrappedMath(element) ?? element);
  if (formula) return formula;
  if (element.tagName === 'img' && textBefore === '') return /^\p{Lu}$/u.exec(attribute(element, 'alt') ?? '')?.[0];
  const isPower = element.tagName === 'sup' && /\d$/.test(textBefore) && /^[-−]?\d+$/.test(textOf(element));
  return isPower ? raised(textOf(element)) : undefined;
}

export function outlinePage(page: Page, url: string): Outline {
  const site = homeSiteOf(page, url);
  const { isHidden, isBlock } = displayOf(page);
  const namesOf = nameReader();
  const writer = new PassageWriter();
  const regions: Region[] = [];

  function openRegion(tag: string, names: string, parent: Region | undefined, hidden: boolean): Region {
    const from = writer.passages.length;
    const region = {
      index: 0,
      tag,
      names,
      parent,
      hidden,
      hasMedia: false,
      hasInput: false,
      hasButton: false,
      from,
      to: from,
    };
    regions.push(region);
    return region;
  }

  function closeRegion(region: Region, parent: Region): void {
    region.to = writer.passages.length;
    parent.hasMedia ||= region.hasMedia;
    parent.hasInput ||= region.hasInput;
    parent.hasButton ||= region.hasButton || region.tag === 'button';
  }

  function visitChildren(element: Element, region: Region, setting: Setting): void {
    for (const child of element.childNodes) {
      if (isElement(child)) visit(child, region, setting);
      else writer.write(textOf(child), setting);
    }
  }

  function visitTable({ rows }: DataTable, table: Region, outer: Setting): void {
    if (rows.length === 0) writer.omit('table');
    for (const { element, cells } of rows) {
      const region = openRegion('tr', '', table, isHidden(element));
      const setting: Setting = { ...outer, region, kind: 'item', inRow: true };
      cells.forEach((cell, place) => {
        if (cell.column) writer.write(`${cell.column.replace(/:$/, '')}: `, setting);
        visitChildren(cell.element, region, setting);
        writer.endCell(place === cells.length - 1 ? '.' : place > 0 || cell.column ? ';' : ':');
      });
      writer.endPassage();
      closeRegion(region, table);
    }
  }

  /** A row stays one line, whatever its cells hold. */
  function endBlock(setting: Setting): void {
    if (setting.inRow) writer.write(' ', setting);
    else writer.endPassage();
  }

  function visit(element: Element, parent: Region, outer: Setting): void {
    const tag = element.tagName;
    if (tag === 'br') return outer.inRow ? endBlock(outer) : writer.breakLine(outer);
    const names = element.childNodes.length > 0 ? namesOf(element) : '';
    const dropCap = isDropCap(element, names);
    const breaksLine = isBlock(element) && !dropCap;
    const hidden = isHidden(element, names);
    if (hidden && (outer.inRow || (!breaksLine && !hasDescendant(element, isBlock)))) return;

    const implied = impliedText(element, writer.ending);
    if (mediaTags.has(tag) && !implied) {
      parent.hasMedia = true;
      return writer.note('media');
    }
    parent.hasInput ||= inputTags.has(tag) && !/^(hidden|checkbox)$/.test(attribute(element, 'type') ?? '');
    if (breaksLine) endBlock(outer);
    if (tag === 'hr') return writer.note('rule');
    if (!outer.inRow && isCodeListing(element, names)) return hidden ? undefined : writer.omit('code');
    if (isUnspoken(element, names, writer.ending, isHidden)) return;
    if (dropCap) return writer.holdDropCap(textOf(element).trim());

    const region = openRegion(tag, names, parent, hidden);
    const setting = settingWithin(element, outer, site);
    if (breaksLine && !outer.inRow) setting.region = region;
    setting.inlineNames = breaksLine ? '' : outer.inlineNames + names;
    const table = tag === 'table' ? readDataTable(element) : undefined;
    if (implied) writer.write(implied, setting);
    else if (table) visitTable(table, region, setting);
    else visitChildren(element, region, setting);
    if (breaksLine) endBlock(outer);
    closeRegion(region, parent);
  }

  const top = openRegion('', '', undefined, false);
  visit(page.root, top, plainSetting(top));
  top.to = writer.passages.length;
  const filled = regions.filter(({ from, to }) => to > from);
  filled.forEach((region, index) => (region.index = index));
  return { passages: writer.passages, regions: filled };
}
