import { obstructedBy, type TextBlock } from '@earmark/contract';
import { findBarrier } from '../barriers/findBarrier';
import { classify } from '../classifier/classify';
import { trainedClassifier } from '../classifier/model';
import type { Page } from '../page/dom';
import { findAuthor } from './author';
import { toBlocks } from './blocks';
import { findBody } from './body';
import { findEmbeddedBody } from './embeddedBody';
import { withoutCopies, withoutPullQuotes, withoutTitle } from './repeats';
import { studyPage } from './studyPage';

export interface ExtractedArticle {
  title: string;
  author: string | null;
  siteName: string | null;
  /** The page's own canonical link, which is a claim and not to be trusted alone. */
  canonicalLink: string | null;
  /** The body without the title. */
  blocks: TextBlock[];
}

/** Finds the article in a page, however short. Throws a Refusal where a wall or a bot check stands in its place. */
export function extractArticle(page: Page, url: string, classifier = trainedClassifier): ExtractedArticle {
  const { title, survey } = studyPage(page, url);
  const { metadata } = survey;
  const shown = findBody(survey, classify(survey, classifier));
  const { body, passages } = findEmbeddedBody(page, shown, { metadata, title, url }) ?? {
    body: shown,
    passages: survey.passages,
  };

  const barrier = findBarrier({ page, survey, shown, body });
  if (barrier) throw obstructedBy(barrier);
  return {
    title,
    author: findAuthor(survey),
    siteName: metadata.siteName,
    canonicalLink: metadata.canonicalLink,
    blocks: toBlocks(withoutCopies(withoutPullQuotes(withoutTitle(body, title))), passages),
  };
}
