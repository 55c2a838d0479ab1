import type { Outline } from '../page/outline';
import { ancestry, holds, type Passage, type Region } from '../page/passage';
import { endsSentence } from '../page/text';
import { findFurniture } from './furniture';
import { proseIn, totalSize } from './prose';
import { findSpine, textTags } from './spine';
import { isLink, isSignOff, isStray, opensAppendix } from './strays';

/** In characters of prose: what it takes to outweigh leaving the spine's container, and each line of clutter. */
interface Costs {
  leaving: number;
  clutter: number;
}

const BELOW_HEADLINE: Costs = { leaving: 50, clutter: 2 };
const WITHIN_ARTICLE: Costs = { leaving: 100, clutter: 40 };
const OPEN_PAGE: Costs = { leaving: 400, clutter: 80 };
const MIN_INTRODUCTION_SIZE = 100;

/** The standfirst between headline and body, which many sites mark up as a heading. */
function isIntroduction({ size, text, linked }: Passage): boolean {
  return size >= MIN_INTRODUCTION_SIZE && linked < 0.5 && endsSentence(text);
}

/** The furthest of the passages, walking away from the spine, up to which prose outweighs clutter. */
function reach(
  walk: Passage[],
  container: Region,
  costs: Costs,
  isClutter: (passage: Passage) => boolean,
): Passage | undefined {
  let furthest: Passage | undefined;
  let gain = 0;
  let isOutside = false;
  for (const passage of walk) {
    if (!isOutside && !holds(container, passage)) {
      isOutside = true;
      gain -= costs.leaving;
    }
    if (isClutter(passage)) gain -= isOutside ? costs.clutter : 2;
    else gain += isIntroduction(passage) ? passage.size : proseIn(passage) || (isOutside ? -costs.clutter : 3);
    if (gain > 0) [furthest, gain] = [passage, 0];
  }
  return furthest;
}

function clutterTest({ regions }: Outline, furniture: Set<Region>, spine: Passage[]): (passage: Passage) => boolean {
  const bearing = new Set<Region | undefined>(spine.map(({ region }) => region));
  for (const region of regions.toReversed()) if (bearing.has(region)) bearing.add(region.parent);
  const dropped = new Set<Region | undefined>();
  for (const region of regions) {
    if (dropped.has(region.parent) || (furniture.has(region) && !bearing.has(region))) dropped.add(region);
  }
  return (passage) => dropped.has(passage.region) || isStray(passage);
}

/** Cuts off comments, sources and sign-offs, but never at a heading that much of the spine follows. */
function withoutEnding(body: Passage[], spine: Passage[]): Passage[] {
  let allowance = totalSize(spine) * 0.15;
  const earliest =
    spine.findLast(({ size, kind, linked }) => (allowance -= kind === 'item' || linked > 0.2 ? 0 : size) < 0) ??
    spine.at(-1);
  const lastParagraph = spine.findLast(({ kind, linked }) => kind === 'paragraph' && linked < 0.2);
  const cut = body.findIndex(
    (passage) =>
      passage.index > ((isStray(passage) ? lastParagraph : earliest)?.index ?? Infinity) && opensAppendix(passage),
  );
  return cut < 0 ? body : body.slice(0, cut);
}

/** The passages of a page that make up its article. `headlines` are the lines that show its title, likeliest first. */
export function findBody(outline: Outline, headlines: Passage[]): Passage[] {
  const { passages } = outline;
  const furniture = findFurniture(outline);
  const strand = findSpine(outline, furniture, headlines[0]).filter((passage) => !isStray(passage));
  let lead = totalSize(strand) * 0.2;
  const underWay = strand.find(({ size }) => (lead -= size) < 0)?.index ?? 0;
  const headline = headlines.find(({ index }) => index < underWay);
  const spine = strand.filter(({ index }) => index > (headline?.index ?? -1));
  const [first, last] = [spine[0], spine.at(-1)];
  if (!first || !last) return [];

  const isClutter = clutterTest(outline, furniture, spine);
  const around = ancestry(first.region).filter((region) => holds(region, last) && !textTags.has(region.tag));
  const container = around[0] as Region;
  const fence = around.find(({ tag, parent }) => tag === 'main' || tag === 'article' || !parent) as Region;
  const costs = fence.tag === 'article' ? WITHIN_ARTICLE : OPEN_PAGE;

  const before = passages.slice(headline ? headline.index + 1 : fence.from, first.index).reverse();
  const start = reach(before, container, headline ? BELOW_HEADLINE : costs, isClutter) ?? first;
  const after = passages.slice(last.index + 1, fence.to);
  const end = reach(after, container, costs, isClutter) ?? last;

  const introducesLinks = ({ index, text, size }: Passage): boolean => {
    const next = passages[index + 1];
    return size < 50 && /[:：]$/.test(text) && next !== undefined && isLink(next);
  };
  const isHeader = (passage: Passage): boolean =>
    passage.index < container.from && proseIn(passage) < 40 && !isIntroduction(passage);
  const body = withoutEnding(passages.slice(start.index, end.index + 1), spine).filter(
    (passage) => !isClutter(passage) && !introducesLinks(passage) && !isHeader(passage),
  );
  const opening = body.findIndex((passage) => !isSignOff(passage));
  const closing = body.findLastIndex((passage) => passage.kind !== 'heading' && !isSignOff(passage));
  return body.slice(opening, closing + 1);
}
