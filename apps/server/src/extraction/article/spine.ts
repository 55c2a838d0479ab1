import { namedAny, tags } from '../page/dom';
import type { Outline } from '../page/outline';
import { holds, type Passage, type Region } from '../page/passage';
import { proseIn, totalSize } from './prose';

/** Passages that sit in the same kinds of wrappers, as an article's paragraphs do even when adverts split them up. */
interface Strand {
  trust: number;
  weight: number;
  passages: Passage[];
  branches: Map<Region | string, Strand>;
}

/** Elements that structure a text, as opposed to laying out a page. */
export const textTags = tags('p li ul ol dl dd dt blockquote pre h1 h2 h3 h4 h5 h6 b i em strong font');

const bodyNames = namedAny('(?:article|entry|post|story)-(?:body|content|text)');
const TRUST = { namedAsBody: 1.5, furniture: 0.25, hiddenOrComments: 0.04, aboveHeadline: 0.3 };
// Text that comes after this much of a rival's counts half, since an article precedes its comments and teasers.
const HALVING_WEIGHT = 1200;
// What a character lying between two passages of a strand costs, against 1 for a character of prose.
const GAP_COST = 0.1;

const newStrand = (trust: number): Strand => ({ trust, weight: 0, passages: [], branches: new Map() });

function trustIn(region: Region, isSuspect: boolean): number {
  if (!isSuspect) return bodyNames.test(region.names) ? TRUST.namedAsBody : 1;
  return region.hidden || / [ck]omm?ent/.test(region.names) ? TRUST.hiddenOrComments : TRUST.furniture;
}

function sortIntoStrands(regions: Region[], isSuspect: (region: Region) => boolean): Map<Region | undefined, Strand> {
  const strands = new Map<Region | undefined, Strand>();
  for (const region of regions) {
    const outer = strands.get(region.parent) ?? newStrand(1);
    const suspect = isSuspect(region);
    if (textTags.has(region.tag) && !suspect) {
      strands.set(region, outer);
      continue;
    }
    const likeness = region.tag === 'article' ? region : [region.tag, suspect, region.names.split(' ', 4)].join();
    const strand = outer.branches.get(likeness) ?? newStrand(Math.min(2, outer.trust * trustIn(region, suspect)));
    outer.branches.set(likeness, strand);
    strands.set(region, strand);
  }
  return strands;
}

/** Leaves out far-off lines that only happen to be wrapped like the article, as in a layout of bare tables. */
function densestStretch(strand: Passage[], passages: Passage[]): Passage[] {
  let best = { gain: 0, from: 0, to: 0 };
  let [gain, from] = [0, 0];
  strand.forEach((passage, place) => {
    const gap = passages.slice((strand[place - 1] ?? passage).index + 1, passage.index);
    const prose = proseIn(passage);
    gain -= totalSize(gap.filter(({ linked }) => linked > 0.5)) * GAP_COST;
    if (gain < 0) [gain, from] = [0, place];
    gain += prose;
    if (gain > best.gain) best = { gain, from, to: place + 1 };
  });
  return strand.slice(best.from, best.to);
}

/** The article's ordinary paragraphs: the strand with the most prose, allowing for where it sits. */
export function findSpine({ regions, passages }: Outline, furniture: Set<Region>, headline?: Passage): Passage[] {
  const strands = sortIntoStrands(regions, (region) => furniture.has(region) && !(headline && holds(region, headline)));
  let leader = newStrand(1);
  for (const passage of passages) {
    const strand = strands.get(passage.region);
    const prose = proseIn(passage);
    if (!strand || prose === 0 || passage === headline) continue;
    const place = headline && passage.index < headline.index ? TRUST.aboveHeadline : 1;
    strand.weight += (prose * strand.trust * place) / (1 + (leader.weight - strand.weight) / HALVING_WEIGHT);
    strand.passages.push(passage);
    if (strand.weight > leader.weight) leader = strand;
  }
  return densestStretch(leader.passages, passages);
}
