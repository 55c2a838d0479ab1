import type { Omission, TextBlock } from '@earmark/contract';
import { endsSentence, refusePiledMarks, sizeOf, tidy } from './text';

/** An element, with the run of passages that lie in it. */
export interface Region {
  index: number;
  tag: string;
  names: string;
  parent: Region | undefined;
  hidden: boolean;
  hasMedia: boolean;
  hasInput: boolean;
  hasButton: boolean;
  from: number;
  to: number;
}

export type Span = Pick<Region, 'from' | 'to'>;

/** How the text at some point of the page is set. */
export interface Setting {
  /** The nearest block. */
  region: Region;
  kind: TextBlock['kind'];
  bold: boolean;
  italic: boolean;
  small: boolean;
  centred: boolean;
  preformatted: boolean;
  /** In a row of a table of values. */
  inRow: boolean;
  /** Inward links and buttons stay on the site. */
  link: 'onPage' | 'inward' | 'outward' | undefined;
  /** The names of the inline elements around the text. */
  inlineNames: string;
}

/** Parts of a passage's text, from 0 to 1. Links within the page count as inward too. */
type Shares = Record<'linked' | 'inward' | 'onPage' | 'bold' | 'italic' | 'small' | 'named', number>;

/** A paragraph, heading or line, with what is needed to judge whether it belongs to the article. */
export interface Passage extends TextBlock {
  index: number;
  region: Region;
  size: number;
  shares: Shares;
  /** How the longest run of its text is set. */
  setting: Setting;
  links: number;
  opensWithLink: boolean;
  endsWithLink: boolean;
  /** The names of inline elements that wrap most of the text. */
  inlineNames: string;
  /** The picture or dividing line just above it. */
  follows: 'media' | 'rule' | undefined;
  omittedAfter: Omission[];
}

export interface Run {
  text: string;
  setting: Setting;
}

const LABEL_SIZE = 30;

export function holds({ from, to }: Region, { index }: Passage): boolean {
  return from <= index && index < to;
}

/** A region and those around it, innermost first. */
export function ancestry(innermost: Region): Region[] {
  const regions: Region[] = [];
  for (let region: Region | undefined = innermost; region; region = region.parent) regions.push(region);
  return regions;
}

/** How much of a passage is running text. Unpunctuated lines count a little, or a poem would count for nothing. */
export function proseIn({ size, shares, text, kind }: Passage): number {
  if (shares.linked > 0.7 || kind === 'heading') return 0;
  return (1 - shares.linked) * (endsSentence(text) ? size : Math.max(size * 0.15, (size - LABEL_SIZE) * 0.6));
}

export function totalSize(passages: Passage[]): number {
  return passages.reduce((sum, { size }) => sum + size, 0);
}

/** Makes a function that sums a measure over any span of passages at once. */
export function summing(passages: Passage[], measure: (passage: Passage) => number): (span: Span) => number {
  const upTo = new Float64Array(passages.length + 1);
  let total = 0;
  for (const passage of passages) upTo[passage.index + 1] = total += measure(passage);
  return ({ from, to }) => (upTo[Math.min(to, passages.length)] ?? 0) - (upTo[Math.max(from, 0)] ?? total);
}

function boldRanges(runs: Run[]): TextBlock['bold'] {
  const ranges: TextBlock['bold'] = [];
  let offset = 0;
  let continues = false;
  for (const { text, setting } of runs) {
    if (text !== ' ') {
      const to = offset + text.trimEnd().length;
      const last = ranges.at(-1);
      if (setting.bold && continues && last) last.to = to;
      else if (setting.bold) ranges.push({ from: offset + Number(text.startsWith(' ')), to });
      continues = setting.bold === true;
    }
    offset += text.length;
  }
  return ranges;
}

/** Collapses white space across the runs as a browser does. */
function collapse(raw: Run[]): Run[] {
  const runs: Run[] = [];
  for (const { text, setting } of raw) {
    const afterSpace = runs.at(-1)?.text.endsWith(' ') ?? true;
    const clean = afterSpace ? tidy(text).trimStart() : tidy(text);
    if (clean) runs.push({ text: clean, setting });
  }
  return runs;
}

function sharesOf(runs: Run[]): Shares {
  const shares = { linked: 0, inward: 0, onPage: 0, bold: 0, italic: 0, small: 0, named: 0 };
  const ink = runs.reduce((sum, { text }) => sum + text.trim().length, 0);
  for (const { text, setting } of runs) {
    const share = text.trim().length / ink;
    if (setting.link) shares.linked += share;
    if (setting.link && setting.link !== 'outward') shares.inward += share;
    if (setting.link === 'onPage') shares.onPage += share;
    if (setting.bold) shares.bold += share;
    if (setting.italic) shares.italic += share;
    if (setting.small) shares.small += share;
    if (setting.inlineNames) shares.named += share;
  }
  return shares;
}

/** Joins runs of text into a passage, unless they hold no letter or digit. */
export function toPassage(raw: Run[], { index, follows }: Pick<Passage, 'index' | 'follows'>): Passage | undefined {
  const runs = collapse(raw);
  const worded = runs.filter((run) => /[\p{L}\p{N}]/u.test(run.text));
  if (worded.length === 0) return undefined;

  const text = refusePiledMarks(runs.map((run) => run.text).join('')).trimEnd();
  const { setting } = runs.reduce((longest, run) => (run.text.length > longest.text.length ? run : longest));
  const shares = sharesOf(runs);
  return {
    index,
    follows,
    kind: setting.kind,
    region: setting.region,
    text,
    bold: boldRanges(runs),
    size: sizeOf(text),
    shares,
    setting,
    links: worded.filter((run, place) => run.setting.link && !worded[place - 1]?.setting.link).length,
    opensWithLink: worded[0]?.setting.link !== undefined,
    endsWithLink: worded.at(-1)?.setting.link !== undefined,
    inlineNames: shares.named > 0.7 ? setting.inlineNames : '',
    omittedAfter: [],
  };
}
