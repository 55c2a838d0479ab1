import type { Outline } from '../page/outline';
import { ancestry, holds, type Passage, type Region } from '../page/passage';
import {
  BELOW_HEADLINE,
  isText,
  listAmong,
  OPEN_PAGE,
  furthestText,
  WITHIN_ARTICLE,
  type Costs,
  type Surroundings,
} from './adjoiningText';
import { introducesLink, isClutterLine } from './clutterLines';
import { findClutterRegions, isFoldedText } from './clutterRegions';
import { withoutAppendix, withoutTrimmings } from './edges';
import { totalSize } from './prose';
import { findSpine, textTags } from './spine';

const MAX_SIZE_ABOVE_HEADLINE = 250;

/** Every region inside clutter, except clutter that holds part of the spine or is named like one that does. */
function droppedRegions(
  regions: Region[],
  spine: Passage[],
  isClutterRegion: (region: Region) => boolean,
): Set<Region> {
  const bearing = new Set(spine.map(({ region }) => region));
  for (const { parent } of bearing) if (parent) bearing.add(parent);
  const bearingNames = new Set([...bearing].map(({ names }) => names).filter(Boolean));
  const isExcused = (region: Region): boolean =>
    bearing.has(region) || (bearingNames.has(region.names) && !region.hidden && !region.hasMedia);

  const dropped = new Set<Region>();
  for (const region of regions) {
    const inDropped = region.parent && dropped.has(region.parent);
    if (inDropped || (isClutterRegion(region) && !isExcused(region))) dropped.add(region);
  }
  return dropped;
}

/** A line that looks like the title is the headline only if no more than a label or two of the text precede it. */
function headlineAbove(strand: Passage[], headlines: Passage[]): Passage | undefined {
  let allowance = Math.min(MAX_SIZE_ABOVE_HEADLINE, totalSize(strand) / 5);
  const underWay = strand.find(({ size }) => (allowance -= size) < 0);
  return underWay && headlines.find(({ index }) => index < underWay.index);
}

/** What belongs to the article among the lines above its spine: a standfirst or a list, but no dates or names. */
function openingAmong(above: Passage[], costs: Costs, surroundings: Surroundings): Passage[] {
  const start = furthestText(above.toReversed(), costs, surroundings)?.index ?? Infinity;
  const listStart = (costs === BELOW_HEADLINE ? listAmong(above, surroundings) : undefined)?.index ?? Infinity;
  const isLabel = (line: Passage): boolean =>
    !holds(surroundings.container, line) && line.kind === 'paragraph' && !isText(line);
  return above.filter((line) => line.index >= listStart || (line.index >= start && !isLabel(line)));
}

/** The passages that make up a page's article: its spine, what lies between, and the prose that adjoins it. */
export function findBody(outline: Outline, headlines: Passage[]): Passage[] {
  const { passages, regions } = outline;
  const clutter = findClutterRegions(outline);
  const strand = findSpine(outline, clutter, headlines[0]).filter((passage) => !isClutterLine(passage));
  const headline = headlineAbove(strand, headlines);
  const spine = strand.filter(({ index }) => index > (headline?.index ?? -1));
  const [first, last] = [spine[0], spine.at(-1)];
  if (!first || !last) return [];

  // The page itself closes this list, so both searches succeed.
  const around = ancestry(first.region).filter((region) => holds(region, last) && !textTags.has(region.tag));
  const container = around[0] as Region;
  const fence = around.find(({ tag, parent }) => tag === 'main' || tag === 'article' || !parent) as Region;

  const unfolds = (region: Region): boolean => region.parent === container && isFoldedText(region, passages);
  const dropped = droppedRegions(regions, spine, (region) => clutter.has(region) && !unfolds(region));
  const surroundings: Surroundings = {
    container,
    model: (spine[spine.length >> 1] ?? first).region,
    isClutter: (passage) => dropped.has(passage.region) || isClutterLine(passage),
  };
  const costs = fence.tag === 'article' ? WITHIN_ARTICLE : OPEN_PAGE;
  const above = passages.slice(headline ? headline.index + 1 : fence.from, first.index);
  const end = furthestText(passages.slice(last.index + 1, fence.to), costs, surroundings) ?? last;
  const span = openingAmong(above, headline ? BELOW_HEADLINE : costs, surroundings)
    .concat(passages.slice(first.index, end.index + 1))
    .filter(({ region }) => !dropped.has(region));

  const isSpoken = (passage: Passage): boolean =>
    !isClutterLine(passage) && !introducesLink(passage, passages[passage.index + 1]);
  return withoutTrimmings(withoutAppendix(span, spine).filter(isSpoken));
}
