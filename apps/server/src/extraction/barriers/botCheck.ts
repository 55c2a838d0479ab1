import { attribute, type Element } from '../page/dom';
import { challengeHeading, challengeWording } from '../phrases/barrierPhrases';
import { countSigns, isTitled, ownWords, passesForArticle, type Scene } from './scene';

const OPENING_LINES = 12;
const MAX_BARE_PAGE_LINKS = 8;

function isChallengeWidget(element: Element): boolean {
  if (!/^(form|div|script|iframe)$/.test(element.tagName)) return false;
  return ['id', 'class', 'src', 'action'].some((name) =>
    /captcha|turnstile|(?:^|\/)challenges?(?:$|[./]|-(?:form|platform|stage))/i.test(attribute(element, name) ?? ''),
  );
}

export function isBotCheck(scene: Scene): boolean {
  const {
    page: { elements },
    survey,
  } = scene;
  const opening = survey.passages.slice(0, OPENING_LINES).map(ownWords);
  const isTitledSo = isTitled(survey, challengeHeading);
  const phrases = new Set(
    opening
      .filter((line) => !isTitledSo || !challengeHeading.test(line))
      .join('\n')
      .match(challengeWording),
  ).size;
  const isBare =
    elements.filter(({ tagName }) => tagName === 'a').length <= MAX_BARE_PAGE_LINKS &&
    elements.every(({ tagName }) => tagName !== 'nav');
  const signs = countSigns(
    isTitledSo,
    phrases >= 1,
    phrases >= 2,
    survey.metadata.markedNoIndex,
    elements.some(isChallengeWidget),
    isBare,
  );
  return signs >= (passesForArticle(scene) ? 5 : 3);
}
