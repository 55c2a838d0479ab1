import type { TextBlock } from '@earmark/contract';
import { sizeOf, tidy } from './text';

/** An element, with the run of passages that lie in it. */
export interface Region {
  tag: string;
  names: string;
  parent: Region | undefined;
  hidden: boolean;
  hasMedia: boolean;
  hasInput: boolean;
  from: number;
  to: number;
}

/** How the text at some point of the page is set. */
export interface Setting {
  /** The nearest block. */
  region: Region;
  kind: TextBlock['kind'];
  bold: boolean;
  /** In italics or small print. */
  muted: boolean;
  preformatted: boolean;
  /** Inward links and buttons stay on the site. */
  link: 'inward' | 'outward' | undefined;
  /** The names of the inline elements around the text. */
  inlineNames: string;
}

/** A paragraph, heading or line, with what is needed to judge whether it belongs to the article. */
export interface Passage extends TextBlock {
  index: number;
  region: Region;
  size: number;
  /** Shares of the text, from 0 to 1. */
  linked: number;
  linkedInward: number;
  muted: number;
  /** The names of inline elements that wrap most of the text. */
  inlineNames: string;
  followsMedia: boolean;
}

export interface Run {
  text: string;
  setting: Setting;
}

export function holds({ from, to }: Region, { index }: Passage): boolean {
  return from <= index && index < to;
}

/** A region and those around it, innermost first. */
export function ancestry(innermost: Region): Region[] {
  const regions: Region[] = [];
  for (let region: Region | undefined = innermost; region; region = region.parent) regions.push(region);
  return regions;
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

/** Joins runs of text into a passage, unless they hold no letter or digit. */
export function toPassage(raw: Run[], place: Pick<Passage, 'index' | 'followsMedia'>): Passage | undefined {
  const runs = collapse(raw);
  const text = runs
    .map((run) => run.text)
    .join('')
    .trimEnd();
  if (!/[\p{L}\p{N}]/u.test(text)) return undefined;

  const ink = (applies: (setting: Setting) => unknown): number =>
    runs.reduce((sum, run) => sum + (applies(run.setting) ? run.text.trim().length : 0), 0);
  const share = (applies: (setting: Setting) => unknown): number => ink(applies) / ink(() => true);
  const main = runs.reduce((longest, run) => (run.text.length > longest.text.length ? run : longest));
  return {
    index: place.index,
    followsMedia: place.followsMedia,
    kind: main.setting.kind,
    region: main.setting.region,
    text,
    bold: boldRanges(runs),
    size: sizeOf(text),
    linked: share(({ link }) => link),
    linkedInward: share(({ link }) => link === 'inward'),
    muted: share(({ muted }) => muted),
    inlineNames: share(({ inlineNames }) => inlineNames) > 0.7 ? main.setting.inlineNames : '',
  };
}
