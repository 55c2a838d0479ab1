import { siteOf } from '@earmark/contract';
import type { Metadata } from '../page/metadata';
import { proseIn, summing, type Passage } from '../page/passage';
import { essence, sizeOf } from '../page/text';

const MAX_TITLE_LENGTH = 300;
// Text this short is more likely the name of a site or section than a headline.
const MAX_NAME_LENGTH = 24;
const MIN_SHARE_BELOW_HEADLINE = 0.1;
const separator = /(\s+(?:[-–—·•»«›/~]|::|--)\s+|\s*[|｜]\s*|:\s+|(?<=[\u3040-\u9fff])[-_]+)/;

interface Titling {
  title: string;
  /** The line that shows the title. */
  headline: Passage | undefined;
}

/** Makes the test for text that is just the site's name, such as "The Harbour Ledger" on harbourledger.com. */
function siteNameTest({ siteName, canonicalLink, homeLinks }: Metadata, url: string): (text: string) => boolean {
  const host = siteOf(canonicalLink ?? url);
  const bare = (name: string): string => essence(name).replace(/^the/, '');
  const names = [
    siteName ?? '',
    ...(siteName?.split(separator) ?? []),
    ...homeLinks,
    host,
    ...host.split('.').slice(0, -1),
  ].map(bare);
  return (text) => bare(text) !== '' && names.includes(bare(text));
}

function withoutSiteName(title: string, isSiteName: (text: string) => boolean): string {
  // Separators sit at the odd places.
  let pieces = title.split(separator);
  const suffixAt = pieces.findIndex(
    (piece, place) => place > 0 && isSiteName(piece) && !pieces[place - 1]?.startsWith(':'),
  );
  if (suffixAt > 0) pieces = pieces.slice(0, suffixAt - 1);
  else if (pieces.length > 2 && isSiteName(pieces[0] ?? '')) pieces = pieces.slice(2);
  // Headlines hold dashes and colons, but a bar only ever sets off a site or section.
  return pieces
    .join('')
    .split(/[|｜]/)
    .reduce((longest, part) => (part.length > Math.max(MAX_NAME_LENGTH, longest.length * 1.5) ? part : longest))
    .trim();
}

/** Every run of whole parts of a title: "A | B" may be shown as "A", "B" or both. "A: B" is not shown as just "A". */
function waysToShow(title: string): string[] {
  const pieces = title.split(separator, 15);
  const places = [...pieces.keys()].filter((place) => place % 2 === 0);
  const ends = places.filter((place) => !pieces[place + 1]?.startsWith(':'));
  return places.flatMap((from) =>
    ends.filter((to) => to >= from).map((to) => essence(pieces.slice(from, to + 1).join(''))),
  );
}

function prominence({ region, kind, shares, text }: Passage, titleOpening: string): number {
  const rank = region.tag === 'h1' ? 3 : kind === 'heading' ? 2 : 1;
  const opensTitle = titleOpening.startsWith(essence(text));
  return text.length * rank * (opensTitle ? 2 : 1) * (shares.linked > 0.5 ? 0.8 : 1) * (region.hidden ? 0.5 : 1);
}

/** A title is often repeated at the foot of a page, where it heads nothing. */
function firstAboveText(lines: Passage[], passages: Passage[]): Passage | undefined {
  const prose = summing(passages, proseIn);
  const proseFrom = (from: number): number => prose({ from, to: passages.length });
  return lines.find(({ index }) => proseFrom(index) >= proseFrom(0) * MIN_SHARE_BELOW_HEADLINE);
}

/** The title as the page shows it where that agrees with what it declares, else as declared, without the site's name. */
export function findTitle(passages: Passage[], metadata: Metadata, url: string): Titling {
  const isSiteName = siteNameTest(metadata, url);
  const titles = metadata.titles.map((title) => title.slice(0, MAX_TITLE_LENGTH));
  const declared = titles.filter((title) => !isSiteName(title)).map((title) => withoutSiteName(title, isSiteName));
  const shortest = Math.min(...declared.map(({ length }) => length));
  const forms = new Set(titles.flatMap(waysToShow));
  const opening = essence(declared[0] ?? '');

  const lines = passages.filter(({ text }) => text.length <= MAX_TITLE_LENGTH);
  const matches = lines
    .filter(({ text, region }) => text.length >= shortest * (region.tag === 'h1' ? 0.25 : 0.4))
    .filter(({ text }) => forms.has(essence(text)) && !isSiteName(text))
    .sort((first, second) => prominence(second, opening) - prominence(first, opening));
  const mainHeadings = lines.filter(
    ({ region, shares, text }) => region.tag === 'h1' && shares.linked < 0.5 && !isSiteName(text),
  );

  const shown = matches[0] && withoutSiteName(matches[0].text, isSiteName);
  const others = [declared[0], mainHeadings[0]?.text].filter((text) => text !== undefined);
  const title = shown ?? others.find((text) => sizeOf(text) > MAX_NAME_LENGTH) ?? others[0] ?? titles[0];
  return { title: title || siteOf(url), headline: firstAboveText([...matches, ...mainHeadings], passages) };
}
