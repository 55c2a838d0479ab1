import { siteOf } from '@earmark/contract';
import type { Metadata } from '../page/metadata';
import type { Passage } from '../page/passage';
import { essence } from '../page/text';

const MAX_TITLE_LENGTH = 300;
const separator = /(\s+(?:[-–—·•»«›/~]|::|--)\s+|\s*[|｜]\s*|:\s+|(?<=[\u3040-\u9fff])[-_]+)/;

interface Titling {
  title: string;
  /** Where the page shows the title. */
  headline: Passage | undefined;
}

/** Makes the test for text that is just the site's name, such as "The Harbour Ledger" on harbourledger.com. */
function siteNameTest({ siteName, canonicalLink }: Metadata, url: string): (text: string) => boolean {
  const host = siteOf(canonicalLink ?? url);
  const bare = (name: string): string => essence(name).replace(/^the/, '');
  const names = [siteName ?? '', ...(siteName?.split(separator) ?? []), host, ...host.split('.').slice(0, -1)].map(
    bare,
  );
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
    .reduce((longest, part) => (part.length > longest.length * 1.5 ? part : longest))
    .trim();
}

/** Every run of whole parts of a title: "A | B" may be shown as "A", "B" or "A B". */
function waysToShow(title: string): string[] {
  const parts = title.split(separator, 15).map(essence).filter(Boolean);
  return parts.flatMap((_, from) => parts.slice(from).map((_, more) => parts.slice(from, from + more + 1).join('')));
}

export function findTitle(passages: Passage[], metadata: Metadata, url: string): Titling {
  const isSiteName = siteNameTest(metadata, url);
  const titles = metadata.titles.map((title) => title.slice(0, MAX_TITLE_LENGTH)).filter((title) => !isSiteName(title));
  const declared = titles.map((title) => withoutSiteName(title, isSiteName));
  const shortest = Math.min(...declared.map(({ length }) => length));
  const forms = new Set(titles.flatMap(waysToShow));

  const lines = passages.filter(({ text }) => text.length <= MAX_TITLE_LENGTH);
  const mainHeadings = lines.filter(({ region, text }) => region.tag === 'h1' && !isSiteName(text));
  const shown = lines.filter(
    ({ text, region }) =>
      text.length >= shortest * (region.tag === 'h1' ? 0.2 : 0.5) && forms.has(essence(text)) && !isSiteName(text),
  );
  const prominence = ({ region, kind, linked, text }: Passage): number =>
    text.length * (region.tag === 'h1' ? 3 : kind === 'heading' ? 2 : 1) * (linked > 0.5 ? 0.8 : 1);
  const [match] = shown.sort((first, second) => prominence(second) - prominence(first));

  const headline = match ?? mainHeadings.find(({ linked }) => linked < 0.5);
  const title = match
    ? withoutSiteName(match.text, isSiteName)
    : (declared[0] ?? headline?.text ?? metadata.titles[0] ?? siteOf(url));
  return { title, headline };
}
