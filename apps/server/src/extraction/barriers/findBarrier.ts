import type { Obstacle } from '@earmark/contract';
import type { Survey } from '../classifier/survey';
import { attribute, textOf, type Element, type Page } from '../page/dom';
import { isBotCheck } from './botCheck';
import { isPrompt, isTeaser } from './paywall';
import { asksForPassword, isSeen, type Scene } from './scene';
import { isConsentWall, isJoiningWall } from './walls';

const MAX_SHELL_SIZE = 50;
const mountIds = /^(?:_*(?:app|root|next|nuxt|gatsby|svelte)|.*-(?:root|app))$/;

/** What stands in place of a page's article, if anything does. */
export function findBarrier(scene: Scene): Obstacle['kind'] | undefined {
  if (isBotCheck(scene)) return 'bot-check';
  if (isConsentWall(scene)) return 'consent-wall';
  return isTeaser(scene) || isJoiningWall(scene) ? 'paywall' : undefined;
}

const isProgram = (element: Element): boolean =>
  element.tagName === 'script' && !attribute(element, 'type')?.includes('json');
const isEmptyMount = (element: Element): boolean =>
  mountIds.test(attribute(element, 'id') ?? element.tagName) && textOf(element).trim().length <= MAX_SHELL_SIZE;

/** Why a page gave too little text to be an article. */
export function explainShortfall(page: Page, { candidates, metadata, roughLayout }: Survey): Obstacle['kind'] {
  if (metadata.markedNotFree || candidates.some((line) => isPrompt(line) && isSeen(line))) return 'paywall';
  if (asksForPassword(page) && !metadata.markedAsArticle) return 'paywall';
  const asksForScripts = candidates.some((line) => /javascript/i.test(line.text) && isSeen(line));
  const isShell = roughLayout.mass <= MAX_SHELL_SIZE || asksForScripts || page.elements.some(isEmptyMount);
  return isShell && page.elements.some(isProgram) ? 'scripts' : 'too-short';
}
