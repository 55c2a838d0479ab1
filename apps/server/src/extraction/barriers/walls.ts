import { ancestorsOf, attribute, textOf, type Element, type Page } from '../page/dom';
import { totalSize, type Passage } from '../page/passage';
import { consentWall, joiningWall, type WallWording } from '../phrases/wallPhrases';
import { asksForPassword, countSigns, isSeen, isTitled, ownWords, passesForArticle, type Scene } from './scene';

const MAX_WALL_SIZE = 6000;
const MIN_TEXT_SIZE = 250;
const MAX_CONTROL_LENGTH = 60;

function labelOf(element: Element): string {
  if (element.tagName === 'input') return attribute(element, 'value') ?? '';
  return element.tagName === 'a' || element.tagName === 'button' ? textOf(element).trim() : '';
}

/** A site's menus and footer offer to subscribe on every page. */
function liesInMenu(element: Element): boolean {
  return ancestorsOf(element).some(({ tagName }) => /^(nav|header|footer)$/.test(tagName));
}

function hasControl({ elements }: Page, wording: RegExp): boolean {
  return elements.some((element) => {
    const label = labelOf(element);
    return (
      label !== '' && label.length <= MAX_CONTROL_LENGTH && wording.test(label.toLowerCase()) && !liesInMenu(element)
    );
  });
}

/** What the page has to say: its article, or where none was found, all that it shows but links. */
function messageOf({ survey, body }: Scene): Passage[] {
  return totalSize(body) >= MIN_TEXT_SIZE
    ? body
    : survey.candidates.filter((line) => line.shares.linked < 0.5 && isSeen(line));
}

/** A wall talks to the reader of little but its own subject, and has the title and buttons to go with it. */
function isWall(scene: Scene, { subject, heading, control }: WallWording, hasOwnForm: boolean): boolean {
  const message = messageOf(scene);
  if (totalSize(message) > MAX_WALL_SIZE) return false;
  const onSubject = message.filter((line) => ownWords(line).search(subject) >= 0);
  if (totalSize(onSubject) <= totalSize(message) / 2) return false;
  const signs = countSigns(
    new Set(onSubject.map(ownWords).join('\n').match(subject)).size >= 4,
    isTitled(scene.survey, heading),
    hasControl(scene.page, control),
    hasOwnForm || scene.survey.metadata.markedNoIndex,
  );
  return signs >= (passesForArticle(scene) ? 3 : 2);
}

export function isConsentWall(scene: Scene): boolean {
  return isWall(scene, consentWall, false);
}

/** A page of plans or a sign-in form, in place of the article. */
export function isJoiningWall(scene: Scene): boolean {
  return isWall(scene, joiningWall, asksForPassword(scene.page));
}
