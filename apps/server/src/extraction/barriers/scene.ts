import type { Survey } from '../classifier/survey';
import { attribute, type Page } from '../page/dom';
import { ancestry, type Passage } from '../page/passage';

/** A page, and the text that was taken for its article. */
export interface Scene {
  page: Page;
  survey: Survey;
  /** The part of the text that the page displays. */
  shown: Passage[];
  body: Passage[];
}

const MAX_LINE_LENGTH = 1000;
const firstPerson =
  /(?:^|\s)(?:i|my|ich|meine?|je|mon|yo|я)\s(?!am (?:not|human)|agree|accept|bin kein|stimme|ne suis pas|не робот)/g;

export function isSeen({ region }: Passage): boolean {
  return ancestry(region).every(({ hidden }) => !hidden);
}

/** What a line says in its own voice, in lower case: an article about walls may quote them. */
export function ownWords({ text }: Passage): string {
  return text
    .slice(0, MAX_LINE_LENGTH)
    .replace(/["“„«‘][^"“”»]*["“”»’]/g, '')
    .toLowerCase();
}

/** Whether the title or headline, or a part of one, is of some kind. */
export function isTitled({ metadata, headline }: Survey, kind: RegExp): boolean {
  return [...metadata.titles, headline?.text ?? ''].some((title) =>
    title
      .toLowerCase()
      .split(/ [|–—·-] /)
      .some((part) => kind.test(part)),
  );
}

export function asksForPassword({ elements }: Page): boolean {
  return elements.some((element) => element.tagName === 'input' && attribute(element, 'type') === 'password');
}

/** How often the writer speaks of themselves alone, which a site never does. */
export function countSelfMentions(lines: Passage[]): number {
  return lines.map(ownWords).join(' ').match(firstPerson)?.length ?? 0;
}

/** Articles about walls use the same words as walls do. They are marked up as articles, or told in the first person. */
export function passesForArticle({ page, survey, body }: Scene): boolean {
  if (survey.metadata.markedAsArticle || page.elements.some(({ tagName }) => tagName === 'article')) return true;
  const statements = body.slice(0, 20).filter(({ text }) => !text.includes('?'));
  return countSelfMentions(statements) >= 2;
}

export function countSigns(...signs: boolean[]): number {
  return signs.filter(Boolean).length;
}
