import { tags } from '../page/dom';
import { remembering } from '../page/names';
import type { Outline } from '../page/outline';
import type { Region } from '../page/passage';
import { roles, type Roles } from './roles';

/** Three ways to group a page's passages. Each list gives the number of every passage's group. */
export interface Strands {
  /** Passages that sit in the same kinds of wrappers, as an article's paragraphs do even when adverts split them up. */
  strands: number[];
  /** Passages whose own elements are named alike. */
  styles: number[];
  /** Passages whose nearest wrappers are named alike, wherever on the page those are. */
  kin: number[];
}

/** Elements that structure a text, as opposed to laying out a page. */
export const textTags = tags('p li ul ol dl dd dt blockquote pre h1 h2 h3 h4 h5 h6 b i em strong font');

const APART = roles('hidden', 'caption', 'byline', 'comments', 'consent', 'otherStories', 'advert', 'notes');

function numbering(): (key: string) => number {
  let count = 0;
  return remembering(() => (count += 1));
}

function wrapperNames(region: Region | undefined): string {
  if (!region) return '';
  return textTags.has(region.tag) || !region.names ? wrapperNames(region.parent) : region.names;
}

export function sortIntoStrands({ regions, passages }: Outline, regionRoles: Roles[]): Strands {
  const [strandOf, styleOf, kinOf] = [numbering(), numbering(), numbering()];
  const firstNames = remembering((names) => names.split(' ', 4).join());
  const ofRegion: number[] = [];
  for (const { tag, names, parent, index } of regions) {
    const outer = ofRegion[parent?.index ?? 0] ?? 0;
    ofRegion.push(
      textTags.has(tag) && !((regionRoles[index] ?? 0) & APART)
        ? outer
        : strandOf(`${outer} ${tag} ${regionRoles[index]} ${firstNames(names)}`),
    );
  }
  return {
    strands: passages.map(({ region }) => ofRegion[region.index] ?? 0),
    styles: passages.map(({ region }) => styleOf(firstNames(region.names) || region.tag)),
    kin: passages.map(({ region }) => kinOf(wrapperNames(region.parent))),
  };
}
