import { attribute, hasDescendant, isElement, textOf, type Element } from './dom';
import { tidy } from './text';

/** A table of values. Each row is said as one line, in which a cell follows its column's name. */
export interface DataTable {
  /** Empty when the table is too large to follow by ear, or does not name its columns. */
  rows: { element: Element; cells: { element: Element; column: string }[] }[];
}

const MAX_COLUMNS = 10;
const MAX_CELLS = 200;
const MAX_COLUMN_NAME_LENGTH = 60;
const MAX_VALUE_LENGTH = 200;

const plainText = (cell: Element): string => tidy(cell.childNodes.map(shownText).join('')).trim();

function shownText(node: Element['childNodes'][number]): string {
  if (!isElement(node)) return textOf(node);
  return /^(br|sup|style|script|svg)$/.test(node.tagName) ? ' ' : node.childNodes.map(shownText).join('');
}

function rowsOf(section: Element): Element[] {
  return section.childNodes
    .filter(isElement)
    .flatMap((child) => (child.tagName === 'tr' ? [child] : child.tagName === 'caption' ? [] : rowsOf(child)));
}

const cellsOf = (row: Element): Element[] =>
  row.childNodes.filter(isElement).filter(({ tagName }) => /^t[dh]$/.test(tagName));
const spanOf = (cell: Element, name: string): number =>
  Math.min(Math.max(1, parseInt(attribute(cell, name) ?? '') || 1), MAX_COLUMNS * 2);

/** The cell at each place of the table. One that spans several places stands at them all. */
function gridOf(rows: Element[]): Element[][] {
  const grid = rows.map((): Element[] => []);
  rows.forEach((row, top) => {
    let left = 0;
    for (const cell of cellsOf(row)) {
      while (grid[top]?.[left]) left += 1;
      const right = left + spanOf(cell, 'colspan');
      for (const line of grid.slice(top, top + spanOf(cell, 'rowspan'))) {
        for (let place = left; place < right; place += 1) line[place] = cell;
      }
    }
  });
  return grid;
}

function isHeading(cell: Element): boolean {
  return cell.tagName === 'th' || (cell.parentNode as Element).parentNode?.nodeName === 'thead';
}

/** Many editors cannot mark a header row, and leave it bold or just first. */
function namesColumns(line: Element[]): boolean {
  const filled = line.filter((cell) => plainText(cell));
  if (filled.length < Math.max(1, line.length - 1)) return false;
  if (filled.every(isHeading)) return true;
  if (filled.some((cell) => plainText(cell).length > MAX_COLUMN_NAME_LENGTH)) return false;
  const isBold = filled.every((cell) => hasDescendant(cell, ({ tagName }) => /^(b|strong)$/.test(tagName)));
  return isBold || (line.length > 2 && filled.every((cell) => /\p{L}{2}|^#$/u.test(plainText(cell))));
}

function laysOutPage(table: Element, lines: Element[][]): boolean {
  if (/presentation|none/.test(attribute(table, 'role') ?? '')) return true;
  if (hasDescendant(table, ({ tagName }) => tagName === 'table' || tagName === 'h1')) return true;
  if (lines.filter((line) => line.filter((cell) => plainText(cell)).length > 1).length < 2) return true;
  const isHeaded = lines.slice(0, 2).some((line) => line.length > 1 && namesColumns(line));
  return !isHeaded && lines.flat().some((cell) => plainText(cell).length > MAX_VALUE_LENGTH);
}

/** Undefined for a table that only lays out the page, whose cells are blocks like any other. */
export function readDataTable(table: Element): DataTable | undefined {
  const rows = rowsOf(table);
  const lines = rows.map(cellsOf);
  if (laysOutPage(table, lines)) return undefined;
  if (lines.flat().length > MAX_CELLS || lines.some(({ length }) => length > MAX_COLUMNS)) return { rows: [] };

  const grid = gridOf(rows);
  const top = grid.findIndex((line) => new Set(line).size > 1 && line.some((cell) => plainText(cell)));
  const header = grid
    .slice(top, top + 2)
    .filter((line, nth) => (nth === 0 ? namesColumns(line) : line.every(isHeading)));
  if (header.length === 0 && lines.some(({ length }) => length > 2)) return { rows: [] };

  const columnAt = (place: number): string =>
    [...new Set(header.flatMap((line) => line[place] ?? []))].map(plainText).join(' ').trim();
  return {
    rows: rows.flatMap((element, nth) => {
      const line = grid[nth] ?? [];
      if (header.includes(line)) return [];
      const cells = [...new Set(line)].filter((cell) => cell && plainText(cell));
      return {
        element,
        cells: cells.map((cell) => ({ element: cell, column: cells.length > 1 ? columnAt(line.indexOf(cell)) : '' })),
      };
    }),
  };
}
