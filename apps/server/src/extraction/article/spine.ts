import { namedAny, tags } from '../page/dom';
import type { Outline } from '../page/outline';
import { ancestry, holds, type Passage, type Region } from '../page/passage';
import { consentNames, isCommentThread } from './clutterRegions';
import { proseIn, totalSize } from './prose';

/** Passages that sit in the same kinds of wrappers, as an article's paragraphs do even when adverts split them up. */
interface Strand {
  trust: number;
  weight: number;
  passages: Passage[];
  branches: Map<string, Strand>;
}

/** Elements that structure a text, as opposed to laying out a page. */
export const textTags = tags('p li ul ol dl dd dt blockquote pre h1 h2 h3 h4 h5 h6 b i em strong font');

const pageTags = tags('html body');

const bodyNames = namedAny('(?:article|entry|post|story)-(?:body|content|text)');
const TRUST = {
  most: 2,
  namedAsBody: 1.5,
  otherStory: 0.25,
  clutter: 0.25,
  hiddenOrComments: 0.04,
  aboveHeadline: 0.3,
};
// Text that comes after this much of a rival's counts half, since an article precedes its comments and teasers.
const HALVING_WEIGHT = 1200;
// What a character lying between two passages of a strand costs, against 1 for a character of prose.
const GAP_COST = 0.1;

const newStrand = (trust: number): Strand => ({ trust, weight: 0, passages: [], branches: new Map() });

/** Makes the judge of how far a region's markup speaks for or against its holding the article. */
function trustJudge({ passages }: Outline, clutter: Set<Region>, headline?: Passage): (region: Region) => number {
  const story = headline && ancestry(headline.region).findLast(({ tag }) => tag === 'article');
  return (region) => {
    const { tag, names, from, to } = region;
    if (clutter.has(region) && !pageTags.has(tag) && !(headline && holds(region, headline))) {
      if (tag === 'footer' || consentNames.test(names)) return 0;
      return region.hidden || isCommentThread(region, passages) ? TRUST.hiddenOrComments : TRUST.clutter;
    }
    if (tag === 'article' && story && (from >= story.to || to <= story.from)) return TRUST.otherStory;
    return bodyNames.test(names) ? TRUST.namedAsBody : 1;
  };
}

function sortIntoStrands(regions: Region[], trustIn: (region: Region) => number): Map<Region | undefined, Strand> {
  const strands = new Map<Region | undefined, Strand>();
  for (const region of regions) {
    const outer = strands.get(region.parent) ?? newStrand(1);
    const trust = trustIn(region);
    if (textTags.has(region.tag) && trust >= 1) {
      strands.set(region, outer);
      continue;
    }
    const likeness = [region.tag, trust, region.names.split(' ', 4)].join();
    const strand = outer.branches.get(likeness) ?? newStrand(Math.min(TRUST.most, outer.trust * trust));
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
export function findSpine(outline: Outline, clutter: Set<Region>, headline?: Passage): Passage[] {
  const { regions, passages } = outline;
  const strands = sortIntoStrands(regions, trustJudge(outline, clutter, headline));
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
