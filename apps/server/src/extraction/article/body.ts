import type { Opinion } from '../classifier/contextEvidence';
import { cues } from '../classifier/cues';
import { roles } from '../classifier/roles';
import type { Survey } from '../classifier/survey';
import type { Passage } from '../page/passage';
import { endsSentence } from '../page/text';
import { bylineOpening, date } from '../phrases/clutterPhrases';
import { standingsOf, type Standing } from './standing';

/** How much belief a passage needs. Losing a paragraph is worse than hearing a stray one. */
const NEEDED = { usually: 0.45, ifLikeText: 0.05 };
const MAX_LABEL_SIZE = 50;
const MAX_INGREDIENT_NAME_SIZE = 20;
const MAX_HEADING_SIZE = 100;
const STOCK_LINE = cues('siteLabel', 'pointerHeading');
const POINTER = cues('pointerOpening');
const WORDED_LIKE_PROSE = cues('appeal', 'selfPromotion');
const CLOSING_NOTE = cues('signOff', 'biography', 'disclosure');
const FURNITURE = roles('caption', 'navigation', 'hidden');
const KEY_POINTS = roles('keyPoints');
const SOCIAL_POST = roles('sharing');
const RECIPE = roles('recipe');
const TRANSCRIPT = roles('transcript');
const ELSEWHERE = roles('hidden', 'otherStories', 'advert', 'overlay', 'byline');
const addressOrShortcode = /^(?:(?:https?:\/\/|www\.|pic\.)\S+|\[[a-z_]+ [^\]]*=.*\])$/;

/** A full sentence in italics may be a quotation that happens to follow a picture. */
function isCaption({ region, follows, kind, shares, size, text }: Passage): boolean {
  const isSetApart = follows === 'media' && kind === 'paragraph' && (shares.italic > 0.9 || shares.small > 0.9);
  return region.tag === 'figcaption' || (isSetApart && size <= MAX_LABEL_SIZE * (endsSentence(text) ? 1 : 3));
}

function isDateline({ kind, size, text }: Passage): boolean {
  return (
    kind !== 'heading' && size <= MAX_LABEL_SIZE && !endsSentence(text) && (bylineOpening.test(text) || date.test(text))
  );
}

/** What no listener wants, although the pages that the classifier learned from sometimes mark it as text. */
function isNeverRead({
  passage,
  cues,
  roles,
  inSmallBox,
  inEmbedNotice,
  inBackMatter,
  isAboveText,
}: Standing): boolean {
  // In a main heading, a word such as "Advertising" is a subject and not a label.
  if (cues & STOCK_LINE && passage.region.tag !== 'h2') return true;
  if (cues & POINTER && passage.shares.linked > 0.2) return true;
  if (inBackMatter || (inSmallBox && (inEmbedNotice || roles & FURNITURE))) return true;
  return isCaption(passage) || (isAboveText && isDateline(passage)) || addressOrShortcode.test(passage.text);
}

/** A standfirst, plain list, key point, ingredient, transcript or quoted post, which those pages often leave unmarked. */
function isAlwaysRead({ passage, cues, roles, touchesText, isAmidText, inTextFlow, introduces }: Standing): boolean {
  const { kind, shares, size, text, follows } = passage;
  if (!touchesText || cues || roles & ELSEWHERE) return false;
  if (kind === 'item' && roles & RECIPE) return shares.linked < 0.99 || size <= MAX_INGREDIENT_NAME_SIZE;
  if (shares.linked > 0.3) return false;
  if ((introduces && size > MAX_LABEL_SIZE) || (inTextFlow && isAmidText && follows !== 'media')) return true;
  if (roles & KEY_POINTS) return kind === 'item' || endsSentence(text);
  return Boolean(roles & (kind === 'quote' ? SOCIAL_POST : TRANSCRIPT));
}

/** A section's heading, a quotation or a table's row. */
function isSetPiece({ passage: { kind, shares, setting }, cues, roles, isAmidText, headsText }: Standing): boolean {
  if (kind === 'heading') return headsText && shares.inward < 0.9;
  return isAmidText && !cues && !(roles & ELSEWHERE) && shares.linked < 0.3 && (kind === 'quote' || setting.inRow);
}

/** An author may write what reads like an appeal, so only a link or a change of type gives a real one away. */
function isOrdinaryProse({ passage: { shares, text }, cues, isOrdinary, isAmidText }: Standing): boolean {
  const excused = WORDED_LIKE_PROSE | (isAmidText ? CLOSING_NOTE : 0);
  if (!isOrdinary || cues & ~excused || shares.small > 0.9 || !endsSentence(text)) return false;
  return isAmidText && !cues ? shares.linked < 0.3 : shares.linked === 0 && shares.italic < 0.9 && shares.bold < 0.9;
}

function isRead(standing: Standing): boolean {
  const needed = isOrdinaryProse(standing) || isSetPiece(standing) ? NEEDED.ifLikeText : NEEDED.usually;
  return (standing.belief >= needed || isAlwaysRead(standing)) && !isNeverRead(standing);
}

/** A heading at the very end has lost what it stood over. */
function mayEndText({ kind, size, omittedAfter }: Passage): boolean {
  return kind !== 'heading' || size > MAX_HEADING_SIZE || omittedAfter.length > 0;
}

/** The passages that make up a page's article: those that the classifier believes in, unless the markup settles it. */
export function findBody(survey: Survey, opinion: Pick<Opinion, 'beliefs' | 'layout'>): Passage[] {
  const body = standingsOf(survey, opinion)
    .filter(isRead)
    .map(({ passage }) => passage);
  return body.slice(0, body.findLastIndex(mayEndText) + 1);
}
