import { createHash } from 'node:crypto';
import {
  firstOpinion,
  openPassages,
  revised,
  type Classifier,
} from '../../apps/server/src/extraction/classifier/classify';
import { featureNames, featureReaders } from '../../apps/server/src/extraction/classifier/features';
import { termReader, type ByLexicon } from '../../apps/server/src/extraction/classifier/lexicon';
import { predict } from '../../apps/server/src/extraction/classifier/trees';
import type { Passage } from '../../apps/server/src/extraction/page/passage';
import { directionOf } from './directions';
import { lexiconFitter, type TermExample } from './fitLexicon';
import { treeFitter } from './fitTrees';
import { exampleOf, type Fitter, type Lesson } from './lessons';

const FOLDS = 3;
const PASSES = 2;

export function foldOf(site: string, folds: number): number {
  return createHash('sha256').update(site).digest().readUInt32BE() % folds;
}

function termExamples(lesson: Lesson): ByLexicon<TermExample>[] {
  const { candidates, hunches, strands, roughLayout } = lesson.survey;
  const termsOf = termReader(roughLayout);
  const mainStrand = strands[roughLayout.spine[0]?.index ?? 0];
  return candidates.flatMap((passage) => {
    const example = exampleOf(lesson, passage);
    if (!example) return [];
    const group = Math.ceil((hunches[passage.index] ?? 0) * 3) * 2 + Number(strands[passage.index] === mainStrand);
    const { wording, naming } = termsOf(passage);
    return { wording: { group, terms: wording, ...example }, naming: { group, terms: naming, ...example } };
  });
}

function lexiconsFitter(lessons: Lesson[]): Fitter<Classifier['lexicons']> {
  const examples = lessons.flatMap(termExamples);
  const fitWording = lexiconFitter(examples.map(({ wording }) => wording));
  const fitNaming = lexiconFitter(examples.map(({ naming }) => naming));
  return (isUsed) => ({ wording: fitWording(isUsed), naming: fitNaming(isUsed) });
}

/** Each step learns from what the step before says of sites that it was not fitted to, as all sites will be in use. */
export function trainClassifier(lessons: Lesson[]): { classifier: Classifier; features: string[] } {
  const features = lessons.slice(0, 1).flatMap(({ survey }) => featureNames(survey));
  const folds = new Map(lessons.map(({ site }) => [site, foldOf(site, FOLDS)]));

  function fitWithoutEach<Fit>(fit: Fitter<Fit>): (lesson: Lesson) => Fit {
    const fits = Array.from({ length: FOLDS }, (_, fold) => fit(({ site }) => folds.get(site) !== fold));
    return ({ site }) => fits[folds.get(site) ?? 0] as Fit;
  }

  const fitLexicons = lexiconsFitter(lessons);
  const lexiconsWithout = fitWithoutEach(fitLexicons);
  const pages = lessons.map((lesson) => ({
    lesson,
    readerFor: featureReaders(lesson.survey),
    opinion: firstOpinion(lesson.survey, lexiconsWithout(lesson)),
  }));

  const passes = Array.from({ length: PASSES }, (_, pass) => {
    const read = pages.map((page) => {
      const rowOf = page.readerFor(page.opinion);
      const open = openPassages(page.lesson.survey, page.opinion, pass);
      return { page, open, rows: open.map((passage) => new Float32Array(rowOf(passage))) };
    });
    const examples = read.flatMap(({ page, open, rows }) =>
      rows.flatMap((row, nth) => {
        const example = exampleOf(page.lesson, open[nth] as Passage);
        return example ? { row, ...example } : [];
      }),
    );
    const fitTrees = treeFitter(examples, features.map(directionOf));
    if (pass < PASSES - 1) {
      const treesWithout = fitWithoutEach(fitTrees);
      for (const { page, open, rows } of read) {
        const trees = treesWithout(page.lesson);
        page.opinion = revised(page.lesson.survey, page.opinion, open, (_, nth) => predict(trees, rows[nth] ?? []));
      }
    }
    return fitTrees(() => true);
  });
  return { classifier: { lexicons: fitLexicons(() => true), passes }, features };
}
