import { siteOf } from '@earmark/contract';
import { studyPage } from '../../apps/server/src/extraction/article/studyPage';
import { parsePage } from '../../apps/server/src/extraction/page/parsePage';
import { labelPassages, withoutDisputed } from './labels';
import type { MarkedPage } from './markedPages';
import type { Lesson } from './trainClassifier';

/** Blogs far outnumber news pages, and their marks leave out much that a listener would not mind hearing. */
export const weightsOfSets: Record<string, Lesson['weights'] | undefined> = {
  blogs: { kept: 1.4, dropped: 0.6 },
  composed: { kept: 0.8, dropped: 0.8 },
};
export const USUAL_WEIGHTS = { kept: 2, dropped: 3.5 };

export function toLesson(page: MarkedPage): Lesson {
  const { survey } = studyPage(parsePage(page.html), page.url);
  const labels = labelPassages(survey, page);
  return {
    survey,
    labels: page.set === 'composed' ? labels : withoutDisputed(survey, labels),
    site: siteOf(page.url),
    weights: weightsOfSets[page.set] ?? USUAL_WEIGHTS,
  };
}
