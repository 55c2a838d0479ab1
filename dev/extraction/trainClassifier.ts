import { createHash } from 'node:crypto';
import {
  firstOpinion,
  openPassages,
  revised,
  type Classifier,
} from '../../apps/server/src/extraction/classifier/classify';
import type { Opinion } from '../../apps/server/src/extraction/classifier/contextEvidence';
import { featureNames, featureReaders } from '../../apps/server/src/extraction/classifier/features';
import { termReader } from '../../apps/server/src/extraction/classifier/lexicon';
import type { Survey } from '../../apps/server/src/extraction/classifier/survey';
import { predict } from '../../apps/server/src/extraction/classifier/trees';
import type { Passage } from '../../apps/server/src/extraction/page/passage';
import { lexiconFitter } from './fitLexicon';
import { treeFitter } from './fitTrees';
import type { Label } from './labels';

/** A page to learn from. */
export interface Lesson {
  survey: Survey;
  labels: Label[];
  site: string;
  /** How much its passages count: those that belong to the article, and the others. */
  weights: { kept: number; dropped: number };
}

const FOLDS = 3;
const TREES_OF_PASSES = [100, 100];
// A lost sentence is as plain to a listener as a lost page, so size counts only up to a point.
const SIZES = { least: 25, usual: 100, most: 250 };
const USUAL_PASSAGES = 100;

const speaksFor =
  /[bB]elief|[wW]ording|[nN]aming|^(?:hunch|shareIn\w+|unlinkedSize|withinSpine|endsSentence|inDeclaredBody|inParagraphTag|inBody|inMain|storyHasHeadline|in:(?:standfirst|keyPoints|recipe|body))$/;
const speaksAgainst =
  /^says:|^in:(?!transcript|folds|article|main|header)|Cues?$|Clutter$|Linked$|HasInput$|^(?:linked\w*|isByline|hasDate|hasHandle|hasAddress|namesNetwork|namesAuthor|namesSite|separators|small|setLikeCaption|isAboveHeadline|inHidden|inComments|wrappers|stepsToSpine)$/;

/** Which way a feature may move a belief, where that is plain. It keeps the trees from learning the quirks of a few pages. */
function directionOf(feature: string): number {
  return speaksFor.test(feature) ? 1 : -Number(speaksAgainst.test(feature));
}

export function foldOf(site: string, folds: number): number {
  return createHash('sha256').update(site).digest().readUInt32BE() % folds;
}

function exampleOf(
  { survey, labels, site, weights }: Lesson,
  { index, size }: Passage,
): { label: boolean; weight: number; site: string }[] {
  const label = labels[index];
  const ofSize = Math.min(Math.max(size, SIZES.least), SIZES.most) / SIZES.usual;
  const ofPage = Math.min(1, (USUAL_PASSAGES / survey.candidates.length) ** 0.7);
  return label === undefined
    ? []
    : [{ label, site, weight: (label ? weights.kept : weights.dropped) * ofSize * ofPage }];
}

/**
 * Each step learns from what the step before says of sites that it was not fitted to, as every site will be in use.
 * `heldOut` has the last such opinion of each lesson.
 */
export function trainClassifier(lessons: Lesson[]): { classifier: Classifier; features: string[]; heldOut: Opinion[] } {
  const folds = new Map(lessons.map(({ site }) => [site, foldOf(site, FOLDS)]));

  /** Fits once to everything, and once without each fold. */
  function fitEach<Fit>(fit: (isUsed: (example: { site: string }) => boolean) => Fit): {
    whole: Fit;
    unseenBy: (lesson: Lesson) => Fit;
  } {
    const without = Array.from({ length: FOLDS }, (_, fold) => fit(({ site }) => folds.get(site) !== fold));
    return { whole: fit(() => true), unseenBy: ({ site }) => without[folds.get(site) ?? 0] as Fit };
  }

  const worded = lessons.flatMap((lesson) => {
    const { survey } = lesson;
    const layout = survey.roughLayout;
    const termsOf = termReader(layout);
    const mainStrand = survey.strands[layout.spine[0]?.index ?? 0];
    return survey.candidates.flatMap((passage) => {
      const group =
        Math.ceil((survey.hunches[passage.index] ?? 0) * 3) * 2 + Number(survey.strands[passage.index] === mainStrand);
      return exampleOf(lesson, passage).map((example) => ({ ...example, group, ...termsOf(passage) }));
    });
  });
  const fitWording = lexiconFitter(
    worded.map(({ site, label, weight, group, wording }) => ({ site, label, weight, group, terms: wording })),
  );
  const fitNaming = lexiconFitter(
    worded.map(({ site, label, weight, group, naming }) => ({ site, label, weight, group, terms: naming })),
  );
  const lexicons = fitEach((isUsed) => ({ wording: fitWording(isUsed), naming: fitNaming(isUsed) }));

  const pages = lessons.map((lesson) => ({
    lesson,
    readerFor: featureReaders(lesson.survey),
    opinion: firstOpinion(lesson.survey, lexicons.unseenBy(lesson)),
  }));
  const features = lessons.slice(0, 1).flatMap(({ survey }) => featureNames(survey));
  const passes = TREES_OF_PASSES.map((count, pass) => {
    const read = pages.map((page) => {
      const rowOf = page.readerFor(page.opinion);
      const open = openPassages(page.lesson.survey, page.opinion, pass);
      return { page, open, rows: open.map((passage) => new Float32Array(rowOf(passage))) };
    });
    const examples = read.flatMap(({ page, open, rows }) =>
      rows.flatMap((row, nth) => exampleOf(page.lesson, open[nth] as Passage).map((example) => ({ row, ...example }))),
    );
    const trees = fitEach(treeFitter(examples, features.map(directionOf), count));
    for (const { page, open, rows } of read) {
      const unseen = trees.unseenBy(page.lesson);
      page.opinion = revised(page.lesson.survey, page.opinion, open, (_, nth) => predict(unseen, rows[nth] ?? []));
    }
    return trees.whole;
  });
  return { classifier: { lexicons: lexicons.whole, passes }, features, heldOut: pages.map(({ opinion }) => opinion) };
}
