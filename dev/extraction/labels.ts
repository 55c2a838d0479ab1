import { layOut, placeOf } from '../../apps/server/src/extraction/classifier/layout';
import { roles } from '../../apps/server/src/extraction/classifier/roles';
import type { Subject, Survey } from '../../apps/server/src/extraction/classifier/survey';
import { ancestry, totalSize, type Passage } from '../../apps/server/src/extraction/page/passage';
import type { MarkedPage } from './markedPages';
import { runsOf, shareAmong, wordsIn } from './words';

/** Whether a passage belongs to the article. Undefined where the marks do not tell, so nothing is learned from it. */
export type Label = boolean | undefined;

const NEIGHBOURS = [-3, -2, -1, 1, 2, 3];
const MAX_CLUTTER_IN_TEXT = 1500;
const MIN_STANDFIRST_SIZE = 60;
const MIN_TELLING_WORDS = 8;

/** Finds a page's marked text among its passages. Of several copies of a line, the one amid the article is the true one. */
export function labelPassages(
  { passages, headline }: Subject,
  { paragraphs, optional }: Pick<MarkedPage, 'paragraphs' | 'optional'>,
): Label[] {
  const markedLines = [...optional, ...paragraphs].map(wordsIn);
  const markedRuns = runsOf(markedLines.flat());
  const unclaimed = new Map<string, number>();
  const shortLines = markedLines.filter((line) => runsOf(line).length === 0).map((line) => line.join(' '));
  for (const key of [...markedRuns, ...shortLines]) unclaimed.set(key, (unclaimed.get(key) ?? 0) + 1);
  const known = new Set(unclaimed.keys());
  const markedText = ` ${markedLines.flat().join(' ')} `;

  const words = passages.map(({ text }) => wordsIn(text));
  const keys = words.map((line) => (line.length > 3 ? runsOf(line) : [line.join(' ')]));
  const matches = keys.map((own) => shareAmong(own, known));
  const supportOf = ({ index }: Passage): number =>
    NEIGHBOURS.filter((step) => (matches[index + step] ?? 0) > 0.5).length;
  const claimOf = (passage: Passage): number =>
    passage.size *
    (matches[passage.index] ?? 0) *
    (1 + supportOf(passage) / 10) *
    (1 - passage.shares.inward / 2) *
    (ancestry(passage.region).some(({ hidden, tag, names }) => hidden || /caption/.test(tag + names)) ? 0.5 : 1);

  const labels = passages.map((passage): Label => {
    const own = words[passage.index] ?? [];
    const isFragment = own.length <= 3 && markedText.includes(` ${own.join(' ')} `) && supportOf(passage) > 2;
    // Only some of the sets mark tables, and none words a row as it is spoken.
    const isUnsure = isFragment || passage.setting.inRow || (matches[passage.index] ?? 0) > 0.3;
    return isUnsure ? undefined : false;
  });
  const matched = passages
    .filter(({ index }) => (matches[index] ?? 0) > 0.5)
    .map((passage) => ({ passage, claim: claimOf(passage) }));
  for (const { passage } of matched.sort((one, other) => other.claim - one.claim)) {
    const own = keys[passage.index] ?? [];
    const free = own.filter((key) => (unclaimed.get(key) ?? 0) > 0);
    const isStray = supportOf(passage) === 0 && (words[passage.index]?.length ?? 0) < MIN_TELLING_WORDS;
    if (free.length * 2 < own.length)
      labels[passage.index] = supportOf(passage) > 3 && passage.shares.linked < 0.5 ? undefined : false;
    else labels[passage.index] = isStray ? undefined : true;
    for (const key of free) unclaimed.set(key, (unclaimed.get(key) ?? 0) - 1);
  }
  if (headline) labels[headline.index] = undefined;
  return labels;
}

/**
 * Sets aside the labels that a listener would dispute. Marks sometimes stop in mid-article, skip its lists and
 * quotations, or take in a caption or a link to another story.
 */
export function withoutDisputed(survey: Survey, labels: Label[]): Label[] {
  const { passages, strands, cues, headline } = survey;
  const layout = layOut(
    survey,
    labels.map((label) => Number(label === true)),
  );
  const mainStrand = strands[layout.spine[0]?.index ?? 0];
  const opening = labels.indexOf(true);
  const isUnmarkedProse = ({ index, shares }: Passage): boolean =>
    labels[index] === false && strands[index] === mainStrand && shares.linked < 0.3 && !cues[index];
  const stopsShort =
    totalSize(passages.filter((line) => isUnmarkedProse(line) && line.kind === 'paragraph')) > MAX_CLUTTER_IN_TEXT;

  return passages.map((passage) => {
    const { index, kind, shares, size, region } = passage;
    const { boxRoles } = placeOf(layout, region);
    if (labels[index])
      return boxRoles & roles('caption', 'byline') || (shares.inward > 0.9 && kind !== 'heading') ? undefined : true;
    const isBelowHeadline = headline !== undefined && index > headline.index && index < opening && shares.linked < 0.3;
    const mayBeStandfirst =
      isBelowHeadline &&
      (index === headline.index + 1 || boxRoles & roles('standfirst')) &&
      !(boxRoles & roles('caption', 'byline', 'label', 'hidden'));
    if (mayBeStandfirst && size >= MIN_STANDFIRST_SIZE && !/\d{4}|[|•·]/.test(passage.text) && !cues[index])
      return true;
    const isSkipped =
      isUnmarkedProse(passage) && (stopsShort || (kind !== 'paragraph' && index < labels.lastIndexOf(true)));
    return isSkipped ? undefined : labels[index];
  });
}
