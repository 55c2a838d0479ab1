import { namedAny, tags } from '../page/dom';
import type { Outline } from '../page/outline';
import type { Passage, Region } from '../page/passage';
import { endsSentence } from '../page/text';
import { findFurniture } from './furniture';
import { isClosingHeading, isStray } from './strays';

const textTags = tags('p li ul ol dl dd dt blockquote pre h1 h2 h3 h4 h5 h6 tr tbody');
const bodyNames = namedAny('(?:article|entry|post|story)-(?:body|content|text)');

function proseIn({ size, linked, text, kind }: Passage): number {
  if (linked > 0.7 || kind === 'heading') return 0;
  const unlinked = size * (1 - linked);
  return endsSentence(text) ? unlinked : Math.max(0, unlinked - 30) * 0.6;
}

const holds = (region: Region, { index }: Passage): boolean => region.from <= index && index < region.to;

function* ancestry(start: Region | undefined): Generator<Region> {
  for (let region = start; region; region = region.parent) yield region;
}

function findCore({ regions, passages }: Outline, furniture: Set<Region>, headline: Passage | undefined): Passage[] {
  interface Strand {
    trust: number;
    weight: number;
    passages: Passage[];
    branches: Map<unknown, Strand>;
  }
  const all: Strand[] = [];
  const strands = new Map<Region | undefined, Strand>();
  const top: Strand = { trust: 1, weight: 0, passages: [], branches: new Map() };
  for (const region of regions) {
    const outer = strands.get(region.parent) ?? top;
    const suspect = furniture.has(region) && !(headline && holds(region, headline));
    if (textTags.has(region.tag) && !suspect) {
      strands.set(region, outer);
      continue;
    }
    const key = region.tag === 'article' ? region : `${region.tag} ${suspect} ${region.names.split(' ', 3).join()}`;
    let strand = outer.branches.get(key);
    if (!strand) {
      const doubt = !suspect ? 1 : region.hidden || / [ck]omment/.test(region.names) ? 0.05 : 0.25;
      strand = {
        trust: outer.trust * doubt * (bodyNames.test(region.names) ? 1.5 : 1),
        weight: 0,
        passages: [],
        branches: new Map(),
      };
      outer.branches.set(key, strand);
      all.push(strand);
    }
    strands.set(region, strand);
  }
  let passed = 0;
  for (const passage of passages) {
    const strand = strands.get(passage.region);
    const prose = proseIn(passage);
    if (!strand || prose === 0 || passage === headline) continue;
    const before = headline && passage.index < headline.index;
    strand.weight +=
      (prose * strand.trust * (before ? 0.4 : 1)) /
      (1 + (passed - strand.weight > 0 ? (passed - strand.weight) / 2000 : 0));
    if (!before) passed = Math.max(passed, strand.weight);
    strand.passages.push(passage);
  }
  return all.reduce((best, strand) => (strand.weight > best.weight ? strand : best), top).passages;
}

export function findBody(outline: Outline, headline: Passage | undefined): Passage[] {
  const { passages, regions } = outline;
  const furniture = findFurniture(outline);
  const core = findCore(outline, furniture, headline).filter((passage) => !isStray(passage));
  const [first, last] = [core[0], core.at(-1)];
  if (!first || !last) return [];

  for (const passage of core) for (const region of ancestry(passage.region)) furniture.delete(region);
  for (const region of regions) if (region.parent && furniture.has(region.parent)) furniture.add(region);
  const isClutter = (passage: Passage): boolean => furniture.has(passage.region) || isStray(passage);

  const around = [...ancestry(first.region)].filter((region) => holds(region, last) && !textTags.has(region.tag));
  const container = around[0] as Region;
  const fence = around.find(({ tag }) => tag === 'main' || tag === 'article') ?? (around.at(-1) as Region);

  function reach(edge: Passage, beyond: Passage[], toll: number, clutterCost: number): Passage {
    let [best, gain, outside] = [edge, 0, false];
    for (const passage of beyond) {
      if (!outside && !holds(container, passage)) [outside, gain] = [true, gain - toll];
      if (isClutter(passage)) gain -= outside ? clutterCost : 5;
      else gain += proseIn(passage) || (outside ? -clutterCost : 1);
      if (gain > 0) [best, gain] = [passage, 0];
    }
    return best;
  }

  const titled = headline && headline.index < first.index;
  const start = reach(
    first,
    passages.slice(titled ? headline.index + 1 : fence.from, first.index).reverse(),
    titled ? 60 : 200,
    titled ? 3 : 30,
  );
  const after = passages.slice(last.index + 1, fence.to);
  const closing = after.findIndex((passage) => !furniture.has(passage.region) && isClosingHeading(passage));
  const end = reach(last, closing < 0 ? after : after.slice(0, closing), 300, 50);
  return passages
    .slice(start.index, end.index + 1)
    .filter(
      (passage) =>
        !isClutter(passage) && passage !== headline && (passage.index >= container.from || proseIn(passage) > 40),
    );
}
