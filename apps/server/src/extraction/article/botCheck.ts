import { attribute, type Element, type Page } from '../page/dom';
import type { Metadata } from '../page/metadata';
import type { Outline } from '../page/outline';
import { challengeHeading, challengeWording } from '../phrases/barrierPhrases';

const OPENING_LINES = 12;
const MAX_BARE_PAGE_LINKS = 8;

function isChallengeWidget(element: Element): boolean {
  if (!/^(form|div|script|iframe)$/.test(element.tagName)) return false;
  return ['id', 'class', 'src', 'action'].some((name) =>
    /captcha|turnstile|(?:^|\/)challenges?(?:$|[./]|-(?:form|platform|stage))/i.test(attribute(element, name) ?? ''),
  );
}

/** Articles about bot checks use the same words, so the wording counts only along with other signs. */
export function isBotCheck({ elements }: Page, { passages }: Outline, metadata: Metadata): boolean {
  const opening = passages
    .slice(0, OPENING_LINES)
    .map(({ text }) => text.slice(0, 1000).replace(/["“„«][^"“”»]*["“”»]/g, ''));
  const phrases = new Set(opening.join('\n').toLowerCase().match(challengeWording)).size;
  const isTitled = metadata.titles.some((title) =>
    title
      .toLowerCase()
      .split(/ [|–-] /)
      .some((part) => challengeHeading.test(part)),
  );

  const signs = [
    isTitled,
    phrases >= 1,
    phrases >= 2,
    metadata.markedNoIndex,
    elements.some(isChallengeWidget),
    elements.filter(({ tagName }) => tagName === 'a').length <= MAX_BARE_PAGE_LINKS,
  ];
  const claimsArticle = metadata.markedAsArticle || elements.some(({ tagName }) => tagName === 'article');
  return signs.filter(Boolean).length >= (claimsArticle ? 5 : 3);
}
