import type { Opinion } from '../classifier/contextEvidence';
import { cues, type Cues } from '../classifier/cues';
import { placeOf, type Layout } from '../classifier/layout';
import { roles, type Roles } from '../classifier/roles';
import { textTags } from '../classifier/strands';
import type { Survey } from '../classifier/survey';
import { summing, type Passage, type Region } from '../page/passage';
import { essence } from '../page/text';

/** A passage, with what is known of it once the classifier has spoken. */
export interface Standing {
  passage: Passage;
  belief: number;
  cues: Cues;
  /** Of its box: the elements around it that hold no ordinary paragraph. */
  roles: Roles;
  inSmallBox: boolean;
  inEmbedNotice: boolean;
  inBackMatter: boolean;
  /** In a list or a run of lines that stands, with nothing but text, among the ordinary paragraphs. */
  inTextFlow: boolean;
  /** Between the headline, or the first passage that is believed in, and the last. */
  isAmidText: boolean;
  /** There, or in a box just below the last. */
  touchesText: boolean;
  /** Above the first ordinary paragraph. */
  isAboveText: boolean;
  /** Named as the introduction, or worded like the page's description of itself. */
  introduces: boolean;
  /** Styled like the ordinary paragraphs, and wrapped like them or lying next to one. */
  isOrdinary: boolean;
  /** Directly above one of those, in the same wrapper. */
  headsText: boolean;
}

const MAX_SMALL_BOX_SIZE = 600;
const MAX_FOOTER_SIZE = 250;
const MAX_APPENDIX_SHARE = 0.15;
const MAIL_FOOTER = cues('mailFooter');
const APPENDIX = cues('appendixHeading');
const EMBED_NOTICE = cues('embedNotice');
const SITE_LABEL = cues('siteLabel');
const STANDFIRST = roles('standfirst');
const OF_TEXT = roles('body', 'article');

/** Where a newsletter's footer starts, or a list of sources below the last of the ordinary paragraphs. */
function backMatterFrom({ passages, cues }: Survey, { shareIn, mass }: Layout, paragraphs: Passage[]): number {
  const start = passages.find(({ index, kind }) => {
    const [own, shareBelow] = [cues[index] ?? 0, shareIn({ from: index, to: Infinity })];
    if (own & MAIL_FOOTER) return shareBelow < 0.5 && shareBelow * mass <= MAX_FOOTER_SIZE;
    const isBelowText = index > (paragraphs.at(-1)?.index ?? Infinity) && shareBelow <= MAX_APPENDIX_SHARE;
    return own & APPENDIX && kind === 'heading' && isBelowText;
  });
  return start?.index ?? Infinity;
}

export function standingsOf(survey: Survey, { beliefs, layout }: Pick<Opinion, 'beliefs' | 'layout'>): Standing[] {
  const { passages, candidates, headline, strands, styles, regionRoles, inlineRoles, metadata } = survey;
  const cuesAt = (index: number): Cues => survey.cues[index] ?? 0;
  const isBelieved = (belief = 0): boolean => belief >= 0.5;
  const from = Math.min(headline?.index ?? Infinity, beliefs.findIndex(isBelieved));
  const to = beliefs.findLastIndex(isBelieved);
  const paragraphs = layout.spine.filter(({ kind }) => kind === 'paragraph');
  const typical = paragraphs[paragraphs.length >> 1]?.index ?? -1;
  const opening = paragraphs.find(({ index }) => (survey.hunches[index] ?? 0) > 0.5)?.index ?? 0;
  const description = essence(metadata.description);
  const sizeIn = summing(passages, ({ size }) => size);
  const linksIn = summing(passages, ({ links }) => links);
  const embedNoticesIn = summing(passages, ({ index }) => cuesAt(index) & EMBED_NOTICE);
  const ownRoles = ({ index, parent }: Region): Roles =>
    (regionRoles[index] ?? 0) | (parent && parent.to - parent.from === 1 && !parent.hasMedia ? ownRoles(parent) : 0);
  const backMatter = backMatterFrom(survey, layout, paragraphs);
  const isText = (index: number): boolean => styles[index] === styles[typical] && isBelieved(beliefs[index]);
  const adjoinsText = (index: number, step: number): boolean =>
    isText(index + (cuesAt(index + step) & SITE_LABEL ? 2 * step : step));

  return candidates.map((passage) => {
    const { index, region, text } = passage;
    const { box, boxRoles } = placeOf(layout, region);
    const span = box ?? { from: index, to: index + 1 };
    const inline = inlineRoles[index] ?? 0;
    const isWrappedAlike = strands[index] === strands[typical];
    const isBare = !(boxRoles & ~OF_TEXT) && !box?.hasMedia && !box?.hasInput && linksIn(span) === 0;
    const isBareParagraph = isBare && region.tag === 'p' && span.to - span.from === 1;
    return {
      passage,
      belief: beliefs[index] ?? 0,
      cues: cuesAt(index),
      roles: boxRoles | inline,
      inSmallBox: sizeIn(span) <= MAX_SMALL_BOX_SIZE,
      inEmbedNotice: box !== undefined && embedNoticesIn(box) > 0,
      inBackMatter: index >= backMatter,
      inTextFlow:
        isBare &&
        index > opening &&
        box?.parent === passages[typical]?.region.parent &&
        (textTags.has(box?.tag ?? '') || region.tag === 'span'),
      isAmidText: from < index && index < to,
      touchesText: from < index && span.from <= to + 1,
      isAboveText: index < opening,
      introduces:
        index < opening && (Boolean((ownRoles(region) | inline) & STANDFIRST) || essence(text) === description),
      isOrdinary:
        styles[index] === styles[typical] &&
        (isWrappedAlike || (isBareParagraph && (adjoinsText(index, -1) || adjoinsText(index, 1)))),
      headsText: from < index && isWrappedAlike && isText(index + 1),
    };
  });
}
