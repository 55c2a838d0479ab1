import type { Passage } from '../page/passage';
import type { Opinion } from './contextEvidence';
import { featureReaders } from './features';
import { layOut } from './layout';
import { termReader, weigh, type ByLexicon, type Lexicon } from './lexicon';
import type { Survey } from './survey';
import { predict, type Tree } from './trees';

export interface Classifier {
  lexicons: ByLexicon<Lexicon>;
  /** Each pass judges the passages again, knowing what the one before thought of them all. */
  passes: Tree[][];
}

const MIN_BELIEF_TO_REVIEW = 0.01;

export function firstOpinion(survey: Survey, lexicons: Classifier['lexicons']): Opinion {
  const { hunches, candidates, roughLayout: layout } = survey;
  const termsOf = termReader(layout);
  const [wording, naming] = [hunches.map(() => 0), hunches.map(() => 0)];
  for (const passage of candidates) {
    const terms = termsOf(passage);
    wording[passage.index] = weigh(lexicons.wording, terms.wording);
    naming[passage.index] = weigh(lexicons.naming, terms.naming);
  }
  return { beliefs: hunches, layout, wording, naming };
}

/** The passages that a pass looks at. Most of a page is settled by the first. */
export function openPassages({ candidates }: Survey, { beliefs }: Opinion, pass: number): Passage[] {
  return pass === 0 ? candidates : candidates.filter(({ index }) => (beliefs[index] ?? 0) >= MIN_BELIEF_TO_REVIEW);
}

export function revised(
  survey: Survey,
  opinion: Opinion,
  open: Passage[],
  judge: (passage: Passage, nth: number) => number,
): Opinion {
  const beliefs = survey.passages.map(() => 0);
  open.forEach((passage, nth) => (beliefs[passage.index] = judge(passage, nth)));
  return { ...opinion, beliefs, layout: layOut(survey, beliefs) };
}

/** How likely each passage of a page is to belong to its article. */
export function classify(survey: Survey, { lexicons, passes }: Classifier): Opinion {
  const readerFor = featureReaders(survey);
  return passes.reduce(
    (opinion, trees, pass) => {
      const rowOf = readerFor(opinion);
      return revised(survey, opinion, openPassages(survey, opinion, pass), (passage) => predict(trees, rowOf(passage)));
    },
    firstOpinion(survey, lexicons),
  );
}
