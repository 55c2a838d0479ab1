import { siteOf } from '@earmark/contract';
import { studyPage } from '../../apps/server/src/extraction/article/studyPage';
import type { Survey } from '../../apps/server/src/extraction/classifier/survey';
import { parsePage } from '../../apps/server/src/extraction/page/parsePage';
import type { Passage } from '../../apps/server/src/extraction/page/passage';
import { labelPassages, withoutDisputed, type Label } from './labels';
import type { MarkedPage } from './markedPages';

/** A page to learn from. */
export interface Lesson {
  set: string;
  site: string;
  survey: Survey;
  labels: Label[];
}

/** A passage to learn from. */
export interface Example {
  site: string;
  label: boolean;
  weight: number;
}

/** Fits a part of the classifier to some of its examples. */
export type Fitter<Fit> = (isUsed: (example: Example) => boolean) => Fit;

const USUAL_WEIGHTS = { kept: 2, dropped: 3.5 };
/** Blogs far outnumber news pages, and their marks leave out much that a listener would not mind hearing. */
const weightsOfSets: Record<string, typeof USUAL_WEIGHTS | undefined> = {
  blogs: { kept: 1.6, dropped: 0.5 },
  composed: { kept: 0.8, dropped: 0.8 },
};
// A listener notices a lost sentence as surely as a lost page, so size counts only up to a point.
const SIZES = { least: 25, usual: 100, most: 250 };
const USUAL_PASSAGES = 100;

export function toLesson(page: MarkedPage): Lesson {
  const { set, url, html } = page;
  const { survey } = studyPage(parsePage(html), url);
  const labels = labelPassages(survey, page);
  return { set, site: siteOf(url), survey, labels: set === 'composed' ? labels : withoutDisputed(survey, labels) };
}

export function exampleOf({ set, site, survey, labels }: Lesson, { index, size }: Passage): Example | undefined {
  const label = labels[index];
  if (label === undefined) return undefined;
  const { kept, dropped } = weightsOfSets[set] ?? USUAL_WEIGHTS;
  const ofSize = Math.min(Math.max(size, SIZES.least), SIZES.most) / SIZES.usual;
  const ofPage = Math.min(1, (USUAL_PASSAGES / survey.candidates.length) ** 0.7);
  return { site, label, weight: (label ? kept : dropped) * ofSize * ofPage };
}
