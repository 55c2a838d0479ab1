import type { HeadedOutline } from '../page/outline';
import { holds, proseIn, type Region } from '../page/passage';
import { roles, type Roles } from './roles';

/** How far a role speaks for a region's holding the article, the least first. */
const TRUST: [Roles, number][] = [
  [roles('consent'), 0.005],
  [roles('hidden', 'comments', 'footer', 'nextStory'), 0.04],
  [roles('navigation', 'aside', 'overlay', 'otherStories', 'caption', 'byline', 'notes'), 0.25],
];
const ABOVE_HEADLINE = 0.15;

/** A first belief in each passage: its share of prose, less as far as its place speaks against it. */
export function formHunches({ passages, regions, headline }: HeadedOutline, regionRoles: Roles[]): number[] {
  const ownTrust = (region: Region): number => {
    if (region.tag === 'body' || region.tag === 'html' || (headline && holds(region, headline))) return 1;
    return TRUST.find(([set]) => set & (regionRoles[region.index] ?? 0))?.[1] ?? 1;
  };
  const trust: number[] = [];
  for (const region of regions) trust.push(Math.min(ownTrust(region), trust[region.parent?.index ?? 0] ?? 1));
  return passages.map((passage) => {
    const { index, size, region } = passage;
    return (
      (proseIn(passage) / size) * (trust[region.index] ?? 1) * (index < (headline?.index ?? 0) ? ABOVE_HEADLINE : 1)
    );
  });
}
