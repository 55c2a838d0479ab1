import type { Outline } from '../page/outline';
import { summing, type Passage, type Region, type Span } from '../page/passage';
import type { PageRoles, Roles } from './roles';
import { textTags, type Strands } from './strands';

type Structure = Outline & PageRoles & Strands;

/** Where a region stands with respect to the article's ordinary paragraphs. */
export interface Place {
  /** The outermost region around it that holds none of them. */
  box: Region | undefined;
  /** How many layout elements lie between it and a region that holds one. */
  wrappers: number;
  /** The roles of the regions around it: of those in its box, of those that hold less than half the article, and of all. */
  boxRoles: Roles;
  nearRoles: Roles;
  allRoles: Roles;
  /** The nearest region around it that holds more passages. */
  frame: Region | undefined;
  /** The nearest <article> element. */
  story: Region | undefined;
  depth: number;
}

/** Where the article lies on a page, going by some beliefs about its passages. */
export interface Layout {
  /** The article's size, with each passage counted as far as it is believed in. */
  mass: number;
  /** The share of that mass which lies in a span. */
  shareIn: (span: Span) => number;
  /** The passages of the strand with the most mass that are believed in: the ordinary paragraphs. */
  spine: Passage[];
  places: Place[];
}

const OUTSIDE: Place = {
  box: undefined,
  wrappers: 0,
  boxRoles: 0,
  nearRoles: 0,
  allRoles: 0,
  frame: undefined,
  story: undefined,
  depth: 0,
};

/** Sums a measure over each group of passages. */
export function sumsByGroup(
  passages: Passage[],
  groups: number[],
  measure: (passage: Passage) => number,
): (passage: Passage) => number {
  const sums = new Float64Array(groups.reduce((last, group) => Math.max(last, group), 0) + 1);
  for (const passage of passages) {
    const group = groups[passage.index] ?? 0;
    sums[group] = (sums[group] ?? 0) + measure(passage);
  }
  return ({ index }) => sums[groups[index] ?? 0] ?? 0;
}

function findSpine({ passages, strands }: Structure, beliefs: number[]): Passage[] {
  const beliefIn = ({ index }: Passage): number => beliefs[index] ?? 0;
  const strandMass = sumsByGroup(passages, strands, (passage) => beliefIn(passage) * passage.size);
  const most = passages.reduce((mass, passage) => Math.max(mass, strandMass(passage)), 0);
  const strand = passages.filter((passage) => strandMass(passage) === most);
  const firmest = strand.reduce((belief, passage) => Math.max(belief, beliefIn(passage)), 0);
  return strand.filter((passage) => beliefIn(passage) > firmest / 2);
}

export function layOut(structure: Structure, beliefs: number[]): Layout {
  const { passages, regions, regionRoles } = structure;
  const massIn = summing(passages, ({ index, size }) => (beliefs[index] ?? 0) * size);
  const mass = massIn({ from: 0, to: passages.length }) || 1;
  const shareIn = (span: Span): number => massIn(span) / mass;
  const spine = findSpine(structure, beliefs);
  const onSpine = new Set(spine);
  const spineIn = summing(passages, (passage) => Number(onSpine.has(passage)));

  const places: Place[] = [];
  for (const region of regions) {
    const { parent, index, tag, from, to } = region;
    const outer = places[parent?.index ?? 0] ?? OUTSIDE;
    const own = regionRoles[index] ?? 0;
    const bears = spineIn(region) > 0;
    places.push({
      box: bears ? undefined : (outer.box ?? region),
      wrappers: bears ? 0 : outer.wrappers + Number(!textTags.has(tag)),
      boxRoles: bears ? 0 : outer.boxRoles | own,
      nearRoles: shareIn(region) < 0.5 ? outer.nearRoles | own : 0,
      allRoles: outer.allRoles | own,
      frame: parent && parent.to - parent.from > to - from ? parent : outer.frame,
      story: tag === 'article' ? region : outer.story,
      depth: outer.depth + 1,
    });
  }
  return { mass, shareIn, spine, places };
}

export function placeOf({ places }: Layout, { index }: Region): Place {
  return places[index] ?? OUTSIDE;
}
