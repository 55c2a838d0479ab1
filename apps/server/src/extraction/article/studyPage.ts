import { surveyPage, type Survey } from '../classifier/survey';
import type { Page } from '../page/dom';
import { readMetadata } from '../page/metadata';
import { outlinePage } from '../page/outline';
import { findTitle } from './title';

/** All that is known of a page before the classifier is asked. Training starts from the same. */
export interface Study {
  title: string;
  survey: Survey;
}

export function studyPage(page: Page, url: string): Study {
  const metadata = readMetadata(page, url);
  const outline = outlinePage(page, metadata.canonicalLink ?? url);
  const { title, headline } = findTitle(outline.passages, metadata, url);
  return { title, survey: surveyPage({ ...outline, metadata, headline }) };
}
