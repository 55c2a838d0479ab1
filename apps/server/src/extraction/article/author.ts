import type { Subject } from '../classifier/survey';
import { namedAny } from '../page/names';
import type { Passage } from '../page/passage';
import { essence } from '../page/text';
import { bylineOpening } from '../phrases/clutterPhrases';

const authorNames = namedAny('byline authors? author-name autor');
const MAX_AUTHOR_LENGTH = 120;
const LINES_AROUND_HEADLINE = { above: 2, below: 6 };
const looseBy = /^[Bb]y(?: |(?=\p{Lu}))/u;
const afterName = /\s*(?:[|•·(]|\s[-–—/]\s|,? (?:on|am|le|el|updated|published)\b|,? \p{L}+\.? \d|,? \d).*/iu;
const personalName = /^(?:\p{Lu}[\p{L}\p{M}.'’-]*,?(?: (?:\p{Ll}{1,3}|&)){0,2}(?: |$)){2,12}$/u;
const noName = /^(?:admin\w*|editor|staff|author|user|unknown|anonymous)$|https?:|@|\p{Ll}[._]\p{Ll}{2}|^\P{L}*$/iu;

function nameInByline({ text, region, inlineNames, kind }: Passage): string[] {
  const isNamed = authorNames.test(region.names + inlineNames);
  if (text.length > MAX_AUTHOR_LENGTH || !(isNamed || (kind !== 'heading' && bylineOpening.test(text)))) return [];
  const name = text.replace(bylineOpening, '').replace(looseBy, '').replace(afterName, '');
  return personalName.test(name) ? [name] : [];
}

/** Who wrote the article, as the page declares it, or else as a byline beside the headline shows it. */
export function findAuthor({ metadata, passages, headline }: Subject): string | null {
  const { above, below } = LINES_AROUND_HEADLINE;
  const nearby = headline ? passages.slice(Math.max(0, headline.index - above), headline.index + 1 + below) : [];
  const names = [
    ...metadata.authors.map((name) => name.replace(looseBy, '')),
    ...nearby.filter((line) => line !== headline).flatMap(nameInByline),
  ];
  const site = essence(metadata.siteName ?? '');
  return names.find((name) => name.length <= MAX_AUTHOR_LENGTH && !noName.test(name) && essence(name) !== site) ?? null;
}
