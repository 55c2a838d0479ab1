import { holds, type Passage, type Region } from '../page/passage';
import { endsSentence } from '../page/text';
import { isStandfirst, proseIn } from './prose';

/** In characters of prose: what it takes to outweigh leaving the spine's container, and each line of clutter there. */
export interface Costs {
  leaving: number;
  clutter: number;
}

export interface Surroundings {
  /** The smallest region that holds the whole spine. */
  container: Region;
  /** The element of a typical paragraph of the spine. */
  model: Region;
  isClutter: (passage: Passage) => boolean;
}

export const BELOW_HEADLINE: Costs = { leaving: 50, clutter: 2 };
export const WITHIN_ARTICLE: Costs = { leaving: 70, clutter: 40 };
export const OPEN_PAGE: Costs = { leaving: 400, clutter: 80 };

/** What a sentence gains by being marked up like the spine's paragraphs, and by being wrapped like them too. */
const BONUS = { sameMarkup: 100, sameWrapper: 600 };
// Text beyond this much clutter is another story, however long it is.
const PATIENCE = 800;
const MIN_UNPUNCTUATED_PROSE = 30;
const MAX_LIST_HEADING_SIZE = 30;
const MIN_LIST_LINES = 4;

/** Whether a passage outside the spine's container reads as text, not as a label, date or name. */
export function isText(passage: Passage): boolean {
  const { kind, text } = passage;
  if (kind === 'heading') return isStandfirst(passage);
  return proseIn(passage) >= (endsSentence(text) && !/\d\s?[ap]\.m\.$/.test(text) ? 1 : MIN_UNPUNCTUATED_PROSE);
}

function worthOf(passage: Passage, model: Region): number {
  const { region, kind, size, text } = passage;
  if (kind === 'heading') return size;
  if (region.tag !== model.tag || region.names !== model.names || !endsSentence(text)) return proseIn(passage);
  const isWrappedAlike = model.parent?.names && region.parent?.names === model.parent.names;
  return proseIn(passage) + (isWrappedAlike ? BONUS.sameWrapper : BONUS.sameMarkup);
}

/** The furthest of the passages, walking away from the spine, up to which text outweighs clutter. */
export function furthestText(
  walk: Passage[],
  costs: Costs,
  { container, model, isClutter }: Surroundings,
): Passage | undefined {
  let furthest: Passage | undefined;
  let gain = 0;
  let isOutside = false;
  let clutterInARow = 0;
  for (const passage of walk) {
    if (!isOutside && !holds(container, passage)) {
      isOutside = true;
      gain -= costs.leaving;
    }
    clutterInARow = isClutter(passage) ? clutterInARow + 1 : 0;
    // A long box of links says little more about where the article ends than a short one.
    if (clutterInARow > 0) gain -= (isOutside ? costs.clutter : 1) / Math.sqrt(clutterInARow);
    else if (isText(passage)) gain += worthOf(passage, model);
    else gain += isOutside ? -costs.clutter : 2;
    if (gain > 0) [furthest, gain] = [passage, 0];
    if (gain < -PATIENCE) break;
  }
  return furthest;
}

/** The heading of the first list, such as a recipe's ingredients, whose lines are too short to count as prose. */
export function listAmong(passages: Passage[], { isClutter }: Surroundings): Passage | undefined {
  return passages.find((heading, place) => {
    if (!/^h[23]$/.test(heading.region.tag) || heading.size > MAX_LIST_HEADING_SIZE || isClutter(heading)) return false;
    const lines = passages.slice(place + 1, place + 1 + MIN_LIST_LINES);
    return lines.filter((line) => line.kind !== 'heading' && !isClutter(line)).length === MIN_LIST_LINES;
  });
}
