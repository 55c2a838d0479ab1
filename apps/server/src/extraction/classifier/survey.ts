import type { Metadata } from '../page/metadata';
import type { HeadedOutline } from '../page/outline';
import type { Passage } from '../page/passage';
import { cuesIn, type Cues } from './cues';
import { formHunches } from './hunches';
import { layOut, placeOf, type Layout } from './layout';
import { findRoles, roles, type PageRoles } from './roles';
import { sortIntoStrands, type Strands } from './strands';

/** A page, with what it says of itself. */
export interface Subject extends HeadedOutline {
  metadata: Metadata;
}

/** What can be told of a page before any passage has been judged. Lists go by the index of a passage or region. */
export interface Survey extends Subject, PageRoles, Strands {
  /** A rough first belief, from 0 to 1, that each passage belongs to the article. */
  hunches: number[];
  /** Where the article lies, going by those. */
  roughLayout: Layout;
  /** The passages that could belong to the article. */
  candidates: Passage[];
  cues: Cues[];
}

const MAX_MENU_ENTRY_SIZE = 60;
const FOREIGN = roles('comments', 'consent', 'nextStory');

function isMenuEntry(passage: Passage | undefined): boolean {
  return !passage || (passage.shares.inward > 0.99 && passage.size <= MAX_MENU_ENTRY_SIZE);
}

export function surveyPage(subject: Subject): Survey {
  const { passages } = subject;
  const pageRoles = findRoles(subject);
  const structure = { ...subject, ...pageRoles, ...sortIntoStrands(subject, pageRoles.regionRoles) };
  const hunches = formHunches(subject, pageRoles.regionRoles);
  const roughLayout = layOut(structure, hunches);
  const isCandidate = ({ index, region }: Passage): boolean =>
    !(placeOf(roughLayout, region).boxRoles & FOREIGN) &&
    !(isMenuEntry(passages[index]) && isMenuEntry(passages[index - 1]) && isMenuEntry(passages[index + 1]));
  return {
    ...structure,
    hunches,
    roughLayout,
    candidates: passages.filter(isCandidate),
    cues: passages.map((passage) => (isCandidate(passage) ? cuesIn(passage) : 0)),
  };
}
