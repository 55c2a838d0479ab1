import { holds, summing, type Passage, type Region, type Span } from '../page/passage';
import { cues } from './cues';
import { placeOf, sumsByGroup, type Layout } from './layout';
import type { ByLexicon } from './lexicon';
import type { Evidence } from './lineEvidence';
import { roles } from './roles';
import type { Survey } from './survey';

/** What is thought of every passage so far, and the layout that follows from it. */
export interface Opinion extends ByLexicon<number[]> {
  beliefs: number[];
  layout: Layout;
}

type Gatherer = (survey: Survey, opinion: Opinion) => (passage: Passage) => Evidence;

const NONE = -1;
const FAR = 1000;
const CLOSING_CUES = cues('appendixHeading', 'pointerHeading');
const CLUTTER_ROLES = roles(
  'navigation',
  'aside',
  'footer',
  'overlay',
  'consent',
  'comments',
  'otherStories',
  'advert',
  'appeal',
  'sharing',
  'caption',
  'byline',
  'label',
  'notes',
  'hidden',
);
const [BODY, MAIN, HIDDEN, COMMENTS] = [
  roles('body'),
  roles('main'),
  roles('hidden'),
  roles('comments', 'consent', 'footer'),
];

/** Makes a function that averages a score over the rest of a span, in which long passages count for more. */
function averaging(passages: Passage[], scores: number[]): (span: Span | undefined, apart: Passage) => number {
  const weight = ({ size }: Passage): number => Math.sqrt(size);
  const weighted = (passage: Passage): number => weight(passage) * (scores[passage.index] ?? 0);
  const [weightIn, scoreIn] = [summing(passages, weight), summing(passages, weighted)];
  return (span, apart) => {
    if (!span) return NONE;
    const inside = Number(span.from <= apart.index && apart.index < span.to);
    const rest = weightIn(span) - inside * weight(apart);
    return rest < 0.5 ? NONE : (scoreIn(span) - inside * weighted(apart)) / rest;
  };
}

/** For each passage, the nearest one before it in the given order that passes a test. */
function nearest(passages: Passage[], test: (passage: Passage) => boolean): (passage: Passage) => Passage | undefined {
  const found = new Array<Passage | undefined>(passages.length).fill(undefined);
  let last: Passage | undefined;
  for (const passage of passages) {
    found[passage.index] = last;
    if (test(passage)) last = passage;
  }
  return ({ index }) => found[index];
}

/** How many elements must be left, from one passage, to reach another. */
function stepsUp(from: Passage, to: Passage | undefined): number {
  let steps = 0;
  for (let region: Region | undefined = from.region; to && region && !holds(region, to); region = region.parent)
    steps += 1;
  return to ? steps : FAR;
}

const neighbours: Gatherer = ({ passages, cues, hunches }, { beliefs, wording, naming }) => {
  const [beliefIn, wordingIn] = [averaging(passages, beliefs), averaging(passages, wording)];
  return (passage) => {
    const { index } = passage;
    const [previous, next] = [passages[index - 1], passages[index + 1]];
    return {
      belief: beliefs[index] ?? 0,
      hunch: hunches[index] ?? 0,
      wording: wording[index] ?? 0,
      naming: naming[index] ?? 0,
      hasCue: Boolean(cues[index]),
      previousBelief: beliefs[index - 1] ?? 0,
      previousWording: wording[index - 1] ?? 0,
      previousSize: previous?.size ?? 0,
      previousLinked: previous?.shares.linked ?? 1,
      previousIsHeading: previous?.kind === 'heading',
      previousIntroduces: previous?.text.endsWith(':') ?? false,
      previousHasCue: Boolean(cues[index - 1]),
      stepsToPrevious: stepsUp(passage, previous),
      nextBelief: beliefs[index + 1] ?? 0,
      nextWording: wording[index + 1] ?? 0,
      nextNaming: naming[index + 1] ?? 0,
      nextSize: next?.size ?? 0,
      nextLinked: next?.shares.linked ?? 1,
      nextIsHeading: next?.kind === 'heading',
      nextHasCue: Boolean(cues[index + 1]),
      stepsToNext: stepsUp(passage, next),
      beliefJustAbove: beliefIn({ from: index - 3, to: index }, passage),
      beliefJustBelow: beliefIn({ from: index, to: index + 4 }, passage),
      beliefAbove: beliefIn({ from: index - 10, to: index }, passage),
      beliefBelow: beliefIn({ from: index, to: index + 11 }, passage),
      wordingBelow: wordingIn({ from: index, to: index + 5 }, passage),
    };
  };
};

const position: Gatherer = ({ passages, headline }, { layout }) => {
  const { shareIn, spine, mass } = layout;
  const onSpine = new Set(spine);
  const spineAbove = nearest(passages, (passage) => onSpine.has(passage));
  const spineBelow = nearest(passages.toReversed(), (passage) => onSpine.has(passage));
  const typical = spine[spine.length >> 1];
  const usualDepth = typical ? placeOf(layout, typical.region).depth : 0;
  return (passage) => {
    const { index } = passage;
    const { depth, story } = placeOf(layout, passage.region);
    const [above, below] = [spineAbove(passage), spineBelow(passage)];
    const [shareAbove, shareBelow] = [shareIn({ from: 0, to: index }), shareIn({ from: index + 1, to: Infinity })];
    return {
      shareAbove,
      shareBelow,
      massAbove: shareAbove * mass,
      massBelow: shareBelow * mass,
      isAboveHeadline: index < (headline?.index ?? 0),
      linesFromHeadline: headline ? index - headline.index : FAR,
      stepsToHeadline: stepsUp(passage, headline),
      linesFromSpine: above ? index - above.index : FAR,
      linesToSpine: below ? below.index - index : FAR,
      withinSpine: above !== undefined && below !== undefined,
      stepsToSpine: Math.min(stepsUp(passage, above), stepsUp(passage, below)),
      depthFromUsual: depth - usualDepth,
      shareInStory: story ? shareIn(story) : 2,
      storyHasHeadline: story && headline ? holds(story, headline) : 0.5,
    };
  };
};

const likeness: Gatherer = ({ passages, strands, styles, kin }, { beliefs, layout }) => {
  const massOf = ({ index, size }: Passage): number => (beliefs[index] ?? 0) * size;
  const measuring = (groups: number[]): Record<'share' | 'belief' | 'lines' | 'size', (passage: Passage) => number> => {
    const [mass, size] = [sumsByGroup(passages, groups, massOf), sumsByGroup(passages, groups, ({ size }) => size)];
    return {
      size,
      lines: sumsByGroup(passages, groups, () => 1),
      share: (passage) => mass(passage) / layout.mass,
      belief: (passage) =>
        size(passage) > passage.size ? (mass(passage) - massOf(passage)) / (size(passage) - passage.size) : NONE,
    };
  };
  const [strand, style, kindred] = [measuring(strands), measuring(styles), measuring(kin)];
  return (passage) => ({
    shareInStrand: strand.share(passage),
    beliefInStrand: strand.belief(passage),
    linesInStrand: strand.lines(passage),
    lineSizeInStrand: strand.size(passage) / strand.lines(passage),
    shareInStyle: style.share(passage),
    beliefInStyle: style.belief(passage),
    linesInStyle: style.lines(passage),
    shareInKin: kindred.share(passage),
    beliefInKin: kindred.belief(passage),
  });
};

const surroundings: Gatherer = ({ passages, cues, headline, inlineRoles }, { beliefs, wording, layout }) => {
  const [beliefIn, wordingIn] = [averaging(passages, beliefs), averaging(passages, wording)];
  const sizeIn = summing(passages, ({ size }) => size);
  const linksIn = summing(passages, ({ size, shares }) => size * shares.inward);
  const cuesIn = summing(passages, ({ index }) => Number(Boolean(cues[index])));
  return (passage) => {
    const place = placeOf(layout, passage.region);
    const { box = passage.region, frame = passage.region } = place;
    const outerFrame = placeOf(layout, frame).frame ?? frame;
    return {
      wrappers: place.wrappers,
      boxIsClutter: Boolean((place.boxRoles | (inlineRoles[passage.index] ?? 0)) & CLUTTER_ROLES),
      nearClutter: Boolean(place.nearRoles & CLUTTER_ROLES),
      inBody: Boolean(place.allRoles & BODY),
      inMain: Boolean(place.allRoles & MAIN),
      inHidden: Boolean(place.allRoles & HIDDEN),
      inComments: Boolean(place.allRoles & COMMENTS),
      boxLines: box.to - box.from,
      boxSize: sizeIn(box),
      boxLinked: linksIn(box) / sizeIn(box),
      boxCues: cuesIn(box) / (box.to - box.from),
      boxBelief: beliefIn(box, passage),
      boxWording: wordingIn(box, passage),
      boxHasMedia: box.hasMedia,
      boxHasInput: box.hasInput,
      boxHasButton: box.hasButton,
      boxHasHeadline: headline !== undefined && holds(box, headline),
      shareAroundBox: layout.shareIn(box.parent ?? box),
      frameLines: frame.to - frame.from,
      frameShare: layout.shareIn(frame),
      frameLinked: linksIn(frame) / sizeIn(frame),
      frameCues: cuesIn(frame) / (frame.to - frame.from),
      frameBelief: beliefIn(frame, passage),
      frameWording: wordingIn(frame, passage),
      frameHasMedia: frame.hasMedia,
      frameHasInput: frame.hasInput,
      frameOpensWithLink: passages[frame.from]?.shares.inward ?? 0,
      linesAboveInFrame: passage.index - frame.from,
      linesBelowInFrame: frame.to - passage.index - 1,
      outerFrameShare: layout.shareIn(outerFrame),
      outerFrameLinked: linksIn(outerFrame) / sizeIn(outerFrame),
      outerFrameBelief: beliefIn(outerFrame, passage),
    };
  };
};

const section: Gatherer = ({ passages, cues }, { beliefs, wording, layout }) => {
  const opensSection = ({ kind, shares, size, index }: Passage): boolean =>
    kind === 'heading' || (shares.bold > 0.99 && size < 80) || Boolean((cues[index] ?? 0) & CLOSING_CUES);
  const [headingAbove, headingBelow] = [nearest(passages, opensSection), nearest(passages.toReversed(), opensSection)];
  const ruleAbove = nearest(passages, ({ follows }) => follows === 'rule');
  const [beliefIn, wordingIn] = [averaging(passages, beliefs), averaging(passages, wording)];
  return (passage) => {
    const heading = opensSection(passage) ? passage : headingAbove(passage);
    const from = heading?.index ?? NONE;
    const span = { from: from + 1, to: headingBelow(passage)?.index ?? passages.length };
    const rule = passage.follows === 'rule' ? passage : ruleAbove(passage);
    return {
      linesFromHeading: passage.index - from,
      linesFromRule: rule ? passage.index - rule.index : FAR,
      shareAboveSection: layout.shareIn({ from: 0, to: from }),
      headingBelief: beliefs[from] ?? NONE,
      headingWording: wording[from] ?? 0,
      headingLinked: heading?.shares.inward ?? 0,
      headingCloses: Boolean((cues[from] ?? 0) & CLOSING_CUES),
      stepsToHeading: stepsUp(passage, heading),
      sectionBelief: beliefIn(span, passage),
      sectionWording: wordingIn(span, passage),
      shareBelowSection: layout.shareIn({ from: span.to, to: Infinity }),
    };
  };
};

/** Makes the gatherer of what the rest of the page says about a passage. */
export function contextEvidence(survey: Survey, opinion: Opinion): (passage: Passage) => Evidence[] {
  const gatherers = [neighbours, position, likeness, surroundings, section].map((make) => make(survey, opinion));
  return (passage) => gatherers.map((gather) => gather(passage));
}
